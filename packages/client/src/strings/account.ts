export const accountStrings = {
  signIn: {
    title: 'Sign in',
    email: {
      heading: 'Sign in or join',
      body: 'Keep your bookmarks and alerts on every device, and take part in discussions. It is free, and there is no password.',
      label: 'E-mail address',
      action: 'Send code',
    },
    code: {
      heading: 'Check your e-mail',
      body: 'We sent a 6-digit code to {{email}}. It works for 10 minutes.',
      label: 'Code',
      action: 'Sign in',
    },
    name: {
      heading: 'Choose a display name',
      body: 'It appears beside what you post. Your e-mail address is never shown to anyone.',
      label: 'Display name',
      action: 'Continue',
    },
    resend: 'Resend code',
    resendIn: 'Resend in {{seconds}} s',
    changeEmail: 'Change e-mail',
  },
  title: 'Account',
  guest: {
    title: "You're not signed in",
    body: 'Sign in to sync bookmarks and alerts, join discussions, or delete an account.',
  },
  editor: 'Editor',
  emailHint: 'Only you can see your e-mail address.',
  nameHint: 'Shown beside what you post.',
  saveName: 'Save name',
  nameSaved: 'Display name saved',
  signOut: 'Sign out',
  signedOut: "You're signed out",
  localSignOut: {
    title: 'Sign out without a connection?',
    message:
      "Kardhara can't be reached. Your bookmarks are safe in your account, and will be removed from this device.",
    confirmLabel: 'Sign out anyway',
  },
  unsyncedSignOut: {
    title: 'Sign out and lose bookmark changes?',
    message_one:
      "1 bookmark change hasn't reached your account. To keep it, stay signed in and try again later.",
    message_other:
      "{{count}} bookmark changes haven't reached your account. To keep them, stay signed in and try again later.",
  },
  deleteAccount: 'Delete account',
  deleteHint:
    'Erases your e-mail address, bookmarks, settings, posts and votes.',
  deletion: {
    title: 'Delete your account?',
    message:
      "Your e-mail address, bookmarks, settings, posts and votes will be erased, and every device will be signed out. This can't be undone.",
    confirmLabel: 'Delete for good',
  },
  deleted: 'Your account has been deleted',
  validation: {
    email: 'Enter an e-mail address such as name@example.com.',
    code: 'Enter the 6 digits from the e-mail.',
    displayName: 'Use 2 to 40 characters.',
    nameIsEmail: "Everyone can see this name, so it can't contain @.",
  },
  errors: {
    wrongCode: "That code isn't right. Check the latest e-mail and try again.",
    expiredCode: 'That code has expired. Ask for a new one.',
    tooManyAttempts: 'Too many wrong tries. Ask for a new code.',
    tooManyCodes:
      'Too many codes have been requested. Try again in {{minutes}} min.',
    mailUnavailable:
      "We couldn't send the e-mail. Check the address, or try again in a few minutes.",
  },
} as const
