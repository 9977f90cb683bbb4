export const location = {
  locating: 'Finding your location…',
  explanationTitle: 'See what’s around you',
  currentLocation: 'Use my current location',
  picker: {
    title: 'Choose a neighborhood',
    alternative: 'Or choose a neighborhood',
    search: 'Search neighborhoods',
    emptyTitle: 'No neighborhood found',
    emptyMessage: 'Check the spelling, or try one close by.',
    showAll: 'Show all neighborhoods',
  },
  issues: {
    unrequested: {
      message: 'Dorobar uses your location to find places nearby. Other members never see it.',
      summary: 'Allow location to find places near you. Other members never see it.',
      action: 'Use my location',
      shortAction: 'Allow',
    },
    denied: {
      message: 'Location is off, so tell us where to look. You can change this at any time.',
      summary: 'Location access is off.',
      action: 'Allow location access',
      shortAction: 'Allow',
    },
    blocked: {
      message: 'Location is off, so tell us where to look. You can change this at any time.',
      summary: 'Location access is off in Settings.',
      action: 'Turn on location in Settings',
      shortAction: 'Settings',
    },
    servicesOff: {
      message: 'Your phone’s location services are off. Turn them on, or tell us where to look.',
      summary: 'Location services are off.',
      action: 'Turn on location services',
      shortAction: 'Turn on',
    },
    timeout: {
      message: 'We couldn’t find your location. Try again outdoors, or tell us where to look.',
      summary: 'We couldn’t update your location.',
      action: 'Try again',
      shortAction: 'Try again',
    },
    outsideCoverage: {
      message: 'Dorobar doesn’t cover where you are yet. Pick a neighborhood to look around.',
      summary: 'Dorobar doesn’t cover where you are yet.',
      action: 'Check my location again',
      shortAction: 'Try again',
    },
    approximate: {
      message: 'Your location is approximate. Turn on precise location, or tell us where to look.',
      summary: 'Precise location is off, so distances are approximate.',
      action: 'Turn on precise location',
      shortAction: 'Settings',
    },
  },
};
