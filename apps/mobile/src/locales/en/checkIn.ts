export const checkIn = {
  action: 'Check in',
  locationPurpose:
    'Checking in needs your location, to confirm that you’re here. We don’t store it.',
  tooFar: 'You need to be at the place to check in.',
  distance: 'You’re about {{distance}} away.',
  failed: 'We couldn’t check you in',
  title: 'You’re checked in',
  visits: {
    first: 'Your first visit to {{name}}',
    second: 'Your second visit to {{name}}',
    third: 'Your third visit to {{name}}',
    later: 'That’s {{visitCount}} visits to {{name}}',
  },
  repeatTitle: 'Already checked in today',
  repeatMessage:
    'Today’s visit to {{name}} is in your diary. Come back another day for more points.',
  share: 'Show in the neighborhood feed',
  shareHint: 'Neighbors see the day, not the time',
  alwaysPrivate: 'Visits to clinics and pharmacies always stay private.',
  writeReview: 'Write a review',
};
