export const messaging = {
  inbox: {
    title: 'Inbox',
    emptyTitle: 'No messages yet',
    emptyMessage: 'Have a question for a business? Open its page and tap “Message business”.',
    explore: 'Explore places',
    ownMessage: 'You: {{body}}',
    unreadCount: '{{unreadCount}} unread',
  },
  business: {
    title: 'Messages',
    emptyMessage: 'When a customer writes to your business, you can answer here.',
    viewPlace: 'See what customers see',
  },
  signedOut: {
    title: 'Talk to local businesses',
    message: 'Sign in to ask about a table, a price or an appointment, and read the replies here.',
  },
  conversation: {
    emptyTitle: 'Start the conversation',
    emptyMessage: 'Ask about prices, bookings or anything else. Your messages aren’t public.',
    viewPlace: 'View business',
    removed: 'A moderator removed this message.',
    loadFailed: 'Some messages didn’t load.',
    blocked: 'You blocked {{name}}.',
  },
  composer: { label: 'Message', send: 'Send', counter: '{{length}} of {{limit}}' },
  delivery: { queued: 'Queued', sending: 'Sending…', sent: 'Sent', failed: 'Not sent' },
  discard: { title: 'Discard this message?', message: 'It hasn’t been sent and will be deleted.' },
  report: {
    action: 'Report a message',
    instruction: 'Tap the flag beside the message.',
    select: 'Report this message',
  },
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'You won’t get their messages or see their reviews and activity. They won’t be told. You can unblock them in Settings.',
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  unblock: { action: 'Unblock', done: '{{name}} is unblocked' },
  blockedList: {
    title: 'Blocked',
    since: 'Blocked on {{date}}',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'You can block a member or a business from a conversation, a review or a reply.',
    signedOut: 'Sign in to see who you’ve blocked.',
  },
};
