export const alertsStrings = {
  title: 'Notification settings',
  description: 'Choose what you want to hear about as soon as it is published.',
  channelName: 'GST updates',
  topics: 'Topics',
  topic: {
    news: 'GST Council decisions, advisories and announcements',
    rates: 'New and changed rates for goods and services',
    acts_rules: 'Amendments to the GST Acts and the CGST Rules',
    case_law: 'New judgments and advance rulings',
    notifications_circulars: 'Each new notification and circular from CBIC',
    orders: 'Removal-of-difficulty and other orders',
    faqs: 'New and revised answers',
    deadlines:
      'Changed due dates, and reminders three days before and on the day',
  },
  denied: {
    title: 'Notifications are turned off',
    phone:
      'Allow notifications for Kardhara in your system settings to get these alerts.',
    browser:
      "This browser blocks notifications from Kardhara. You can allow them in the browser's site settings.",
    action: 'Open system settings',
    steps: {
      title: 'Allow notifications',
      intro:
        "A website can't open these settings for you, but they are three steps away.",
      open: 'Select the icon at the left of the address bar.',
      allow:
        'Open Site settings or Permissions, and set Notifications to Allow.',
      system:
        'If nothing arrives, also allow this browser under Notifications in your system settings.',
    },
  },
  undetermined: {
    title: 'Allow notifications on this device',
    body: "Your topics are saved, but this device can't show them until you allow it.",
    action: 'Allow notifications',
  },
  unsupported: {
    title: "This browser can't show notifications",
    body: 'On an iPhone or iPad, add Kardhara to your Home Screen or use the phone app.',
  },
  unavailable: {
    title: "Notifications aren't available on this device yet",
    body: 'Your topics are saved. Meanwhile, everything new is listed in Updates.',
  },
  offline: "You're offline. Reconnect to change your topics.",
  saveFailed: "That change wasn't saved",
  synced: 'These topics apply to every device where you are signed in.',
  signInToSync: 'Sign in to use the same topics on all your devices.',
  errors: {
    unsupportedToken: "Notifications aren't available on this device yet.",
  },
} as const
