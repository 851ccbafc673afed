export const bookmarksStrings = {
  title: 'Bookmarks',
  description: 'Saved on this device, so you can read them offline.',
  add: 'Bookmark',
  remove: 'Remove bookmark',
  removeNamed: 'Remove bookmark: {{title}}',
  added: 'Bookmarked',
  removed: 'Bookmark removed',
  saveFailed:
    "That couldn't be saved. Your device's storage is full or blocked.",
  limitReached:
    'You have {{limit, number}} bookmarks. Remove one to add another.',
  typeFilter: 'Type',
  empty: {
    title: 'Bookmark items from any page',
    body: 'They stay on this device and open even when you are offline.',
    action: 'Search the library',
  },
  invitation: 'Want the same bookmarks on all your devices?',
  offline:
    "You're offline. Statuses may have changed, and will update when you reconnect.",
  syncFailed:
    "Your bookmarks are safe on this device, but they couldn't be brought up to date.",
  unavailable_one:
    '1 bookmarked item is no longer published. It will return here if it is published again.',
  unavailable_other:
    '{{count}} bookmarked items are no longer published. They will return here if they are published again.',
  savedCopy: {
    serverFailed: "Kardhara isn't answering",
    resource:
      'This copy was saved on {{time}}. Its text or status may have changed since.',
    rate: "This copy was saved on {{time}}. Don't rely on it for today's rate.",
    list: 'Saved on {{time}}. It may have changed since.',
  },
} as const
