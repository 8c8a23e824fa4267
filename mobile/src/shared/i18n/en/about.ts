export const about = {
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your spots are secret',
        text: 'Other foragers see a spot or a find only when you share it. Spots are also stored on our server, so that you can get them back on a new phone.',
      },
      {
        heading: 'What we keep',
        text: 'Your name, time zone, spots, finds, analysed photos, friends, blocks, reports and subscription status. We never ask for an e-mail address or a phone number. Your network address is kept for a few hours to limit abuse.',
      },
      {
        heading: 'Photos',
        text: 'Photos are analysed on our own server. The position and other details hidden in a photo are removed before it is stored.',
      },
      {
        heading: 'Your position',
        text: 'While alerts are on, we keep your position to about 1 km, and erase it when you switch them off. The weather service only learns an area of about 10 km. Nearby finds, search, map layers and the terrain readout send us a position that is not kept with your account.',
      },
      {
        heading: 'Other companies',
        text: 'Google supplies the satellite map and sees which area you view. Apple or Google delivers alerts and handles payments. Ads come from our own server and do not track you.',
      },
      {
        heading: 'Your choices',
        text: 'In Settings you can export everything we hold about you, or delete it for good.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        heading: 'Pinecap can be wrong',
        text: 'Results and species descriptions are made by AI and have not been reviewed by a mycologist. Never eat a mushroom on the app’s word alone. Alerts, map layers and directions are estimates.',
      },
      {
        heading: 'Forage responsibly',
        text: 'A spot or a trail on the map does not mean that you may enter or pick there. Follow local rules.',
      },
      {
        heading: 'What you share',
        text: 'Post only your own photos, and nothing abusive, unlawful or misleading. We remove such content. You can report a post and block its author.',
      },
      {
        heading: 'Pinecap Pro',
        text: 'Pro is charged to your store account and renews until you cancel it there, at least 24 hours before the period ends. A free trial turns into a paid plan unless you cancel it first.',
      },
    ],
  },
  credits: {
    title: 'Data credits',
    sections: [
      {
        heading: 'Map',
        text: 'Satellite imagery by Google. Roads, trails, water and peaks © OpenStreetMap contributors, under the Open Database License.',
      },
      {
        heading: 'Terrain and forests',
        text: 'Elevation from the Copernicus DEM (© DLR e.V. and Airbus Defence and Space GmbH, provided by the European Union and ESA) and NASA SRTM. Conifer cover from the Copernicus Land Monitoring Service.',
      },
      { heading: 'Places', text: 'Place names from GeoNames, CC BY 4.0.' },
      { heading: 'Weather', text: 'Weather data by Open-Meteo, CC BY 4.0.' },
      {
        heading: 'Identification',
        text: 'DINOv2 by Meta AI, Apache 2.0. Our classifier learned from photos shared under Creative Commons licences by the photographers of iNaturalist, Wikimedia Commons and Mushroom Observer.',
      },
      {
        heading: 'Edibility',
        text: 'Checked against Spain’s Real Decreto 30/2009, the lists of the Deutsche Gesellschaft für Mykologie, Wikipedia and Wikidata.',
      },
      {
        heading: 'Type and icons',
        text: 'Raleway and Inter, SIL Open Font License. Material Design Icons, Apache 2.0.',
      },
    ],
  },
} as const;
