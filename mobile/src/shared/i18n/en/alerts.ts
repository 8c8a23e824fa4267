export const alerts = {
  settings: {
    title: 'Alerts',
    switch: 'Saffron milk cap alerts',
    switchHint: 'On autumn evenings before a promising day',
    unavailable: 'Alerts are unavailable at the moment',
    footnote:
      'Alerts are estimates, not guarantees. Your position is shared only while they are on, rounded to about 1 km.',
    conditionsHint: 'See why an alert comes, or why not',
    notificationsOff: {
      title: 'Notifications are off',
      message: 'Alerts can’t reach you until you allow notifications for Pinecap.',
      allow: 'Allow notifications',
    },
    registrationFailed: {
      title: 'This phone isn’t set up for alerts yet',
      message: 'Check your signal and try again.',
    },
  },
  area: {
    watching: 'Watching {{name}}',
    watchingPosition: 'Watching your last position',
    spotHint: 'About {{radius}} around your newest spot',
    positionName: 'Your last position',
    positionHint: 'About {{radius}} around {{coordinates}}',
    locating: 'Finding your position…',
    allowLocation: 'Allow location',
    missing: {
      title: 'Alerts need an area to watch',
      message: 'Turn on location for Pinecap, or save a spot.',
    },
    outdated: {
      title: 'Pinecap can’t get your position',
      message: 'The area stays where you last were. Turn on location or save a spot to move it.',
    },
  },
  conditions: {
    title: 'Conditions',
    favorable: 'Saffron milk caps may be out tomorrow',
    unfavorable: 'Saffron milk caps are unlikely tomorrow',
    incomplete: 'Not enough weather data to tell',
    metCount: '{{metCount}} of {{totalCount}} conditions met',
    outdated: 'These conditions are from {{date}}. They update when you have signal.',
    footnote:
      'This is an estimate from the weather, not a guarantee. Weather data by Open-Meteo.com, for a point within {{radius}}.',
    noArea: {
      title: 'No area to watch yet',
      message: 'Save a spot, or switch alerts on with location, to see its rain and forecast.',
      action: 'Open the map',
    },
    unavailable: {
      title: 'Weather is unavailable',
      message: 'Pinecap has no weather data at the moment, so alerts are unavailable too.',
    },
    chart: {
      title: 'Rain in the last 10 days',
      threshold: '{{rain}} needed',
      daily: 'That day',
      earlier: 'Days before',
      dayDescription: '{{date}}: {{rain}}',
    },
    tomorrow: 'Tomorrow, {{date}}',
    unknown: 'unknown',
    met: 'Met',
    notMet: 'Not met',
    noData: 'No data',
    season: {
      in: 'In season',
      out: 'Out of season',
      north: 'September to December',
      south: 'March to June',
    },
    recentRain: { title: 'Total {{value}}', hint: 'Needs {{min}}' },
    low: { title: 'Low {{value}}', hint: 'Needs over {{min}}' },
    high: { title: 'High {{value}}', hint: 'Needs {{min}} to {{max}}' },
    tomorrowRain: { title: 'Rain {{value}}', hint: 'Needs under {{max}}' },
    interval_zero: 'You had an alert today. You get at most one in any 3 days.',
    interval_one: 'No alert today: you had one yesterday, and get at most one in any 3 days.',
    interval_other:
      'No alert today: you had one {{count}} days ago, and get at most one in any 3 days.',
  },
} as const;
