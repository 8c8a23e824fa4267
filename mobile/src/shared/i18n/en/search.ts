export const search = {
  fieldLabel: 'Search the map',
  placeholder: 'Spot, place or coordinates',
  sections: {
    coordinates: 'Coordinates',
    ownSpots: 'Your spots',
    friendSpots: 'Friends’ spots',
    places: 'Places',
    recent: 'Recent searches',
  },
  showMore: 'Show more',
  pasteHint: 'You can also paste coordinates or a map link.',
  credit: 'Places from GeoNames (CC BY 4.0) and © OpenStreetMap contributors',
  start: {
    title: 'Where to?',
    message: 'Type one of your spots, a town or a mountain, or paste coordinates or a map link.',
  },
  nothingFound: {
    title: 'Nothing found',
    message: 'Check the spelling, try the nearest town, or paste coordinates.',
    action: 'Clear search',
  },
  offlineHint: 'Your spots and coordinates still work. Places will appear when you have signal.',
  placesFailed: 'Places couldn’t be searched',
  point: {
    goTo: 'Go to this point',
    east: 'If O means east',
    west: 'If O means west',
  },
  problems: {
    out_of_range: {
      title: 'Those coordinates are out of range',
      message:
        'Latitude comes first and runs from −90 to 90, longitude from −180 to 180. Minutes and seconds stay below 60.',
    },
    shortened_link: {
      title: 'This shortened link holds no coordinates',
      message: 'Open it in your maps app, copy the coordinates of the pin and paste them here.',
    },
    link_without_point: {
      title: 'No single point found in this link',
      message: 'Open it in your maps app, copy the coordinates of the pin and paste them here.',
    },
    incomplete: {
      title: 'Typing coordinates?',
      message: 'Enter the latitude, then the longitude, like 42.1, -3.5.',
    },
  },
  distanceAway: '{{distance}} away',
  sharedBy: 'From {{name}}',
  clearRecent: {
    action: 'Clear all',
    title: 'Clear recent searches?',
    message: 'This empties the list on this phone. Your spots stay as they are.',
    confirm: 'Clear searches',
    success: 'Recent searches cleared',
  },
  kinds: {
    city: 'City',
    town: 'Town',
    village: 'Village',
    hamlet: 'Hamlet',
    district: 'District',
    mountain: 'Mountain',
    pass: 'Pass',
    valley: 'Valley',
    forest: 'Forest',
    park: 'Park',
    lake: 'Lake',
    spring: 'Spring',
  },
} as const;
