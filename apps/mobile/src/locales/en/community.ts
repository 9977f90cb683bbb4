export const community = {
  homeNeighborhood: 'Your neighborhood',
  changeNeighborhood: '{{name}}, change neighborhood',
  explore: 'Find places nearby',
  prompt: {
    title: 'See where your neighbors go',
    message: 'Every neighborhood has its own feed and a monthly leaderboard.',
  },
  feed: {
    title: 'Feed',
    filters: { all: 'All', places: 'Places here', residents: 'Where residents go' },
    headlines: { review: '<author/> reviewed <place/>', checkin: '<author/> checked in' },
    emptyTitle: 'Nothing here yet',
    emptyMessages: {
      all: 'Write a review or share a check-in to start this neighborhood’s feed.',
      places: 'Reviews and shared check-ins at this neighborhood’s places appear here.',
      residents: 'Reviews and shared check-ins by the people who live here appear in this list.',
    },
  },
  leaderboard: {
    title: 'Leaderboard',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    lastDay: 'Last day',
    openRank: 'Up for grabs',
    emptyTitle: 'No points yet this month',
    shortTitle: 'There’s room for more',
    emptyMessage: 'Reviews, photos and check-ins here earn points.',
  },
  ownRank: {
    title: 'You',
    first: 'You’re in the lead',
    oneReviewToPass: 'One review passes number {{rank}}',
    pointsToPass: '{{points}} points to pass number {{rank}}',
    unranked: 'Review or check in here to join',
    visitorTitle: 'Sign in to see your rank',
    visitorHint: 'Earn points for helping your neighbors',
  },
};
