export const app = {
  tabs: {
    explore: 'Explore',
    map: 'Map',
    neighborhood: 'Neighborhood',
    inbox: 'Inbox',
    inboxUnread: 'Inbox, {{unreadCount}} unread',
    profile: 'Profile',
  },
  offline: {
    cached: 'You’re offline. Showing what’s saved on this phone.',
    queued: 'You’re offline. We’ll send this when you’re back.',
    required: 'You’re offline. Connect to continue.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your drafts and unsent messages are safe. Restart to continue.',
    restart: 'Restart Dorobar',
  },
  unsaved: { title: 'Discard your changes?', message: 'What you entered here hasn’t been saved.' },
  photos: {
    library: 'Choose from library',
    camera: 'Take a photo',
    failed: 'We couldn’t use that photo. Try another one.',
    deniedTitle: { library: 'Photo access is off', camera: 'Camera access is off' },
    deniedMessage: 'Allow it for Dorobar in Settings to add photos.',
  },
  awardedPoints: '+{{points}} points',
  onMenu: 'On the menu: {{dish}}',
  sessionExpired: 'You’ve been signed out. Sign in again to continue.',
  storageFailed: 'We couldn’t save to this phone. Free up some space.',
};
