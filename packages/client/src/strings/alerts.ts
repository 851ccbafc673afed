export const alertsStrings = {
  title: 'Notification settings',
  description: 'Choose what you want to hear about as soon as it is published.',
  channelName: 'GST updates',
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
  problem: {
    denied: {
      title: 'Notifications are turned off',
      body: 'Allow notifications for Kardhara in your settings to get these alerts.',
    },
    undetermined: {
      title: 'Allow notifications on this device',
      body: "Your topics are saved, but this device can't show them until you allow it.",
    },
    unsupported: {
      title: "This browser can't show notifications",
      body: 'On an iPhone or iPad, add Kardhara to your Home Screen or use the phone app.',
    },
    unavailable: {
      title: "Notifications aren't available on this device yet",
      body: 'Your topics are saved. Meanwhile, everything new is listed in Updates.',
    },
    failed: {
      title: 'This device may miss alerts',
      body: "Your topics are saved, but we couldn't set up notifications here.",
    },
  },
  allow: 'Allow notifications',
  openSettings: 'Open system settings',
  browserSteps: {
    title: 'Allow notifications',
    intro:
      "A website can't open these settings for you, but they are three steps away.",
    steps: [
      'Select the icon at the left of the address bar.',
      'Open Site settings or Permissions, and set Notifications to Allow.',
      'If nothing arrives, also allow this browser under Notifications in your system settings.',
    ],
  },
  offline: "You're offline. Reconnect to change your topics.",
  saveFailed: "That change wasn't saved. {{reason}}",
  synced: 'These topics apply to every device where you are signed in.',
  signInToSync: 'Sign in to use the same topics on all your devices.',
  errors: {
    unsupportedToken: "Notifications aren't available on this device yet.",
  },
} as const
