/** The app's main pages, keyed by their `shell:nav` string. */
export const DESTINATION_PATHS = {
  home: '/',
  search: '/search',
  assistant: '/assistant',
  checkCitations: '/check-citations',
  acts: '/acts',
  rules: '/rules/cgst',
  rates: '/rates',
  codes: '/codes',
  cases: '/cases',
  notifications: '/notifications',
  circulars: '/circulars',
  orders: '/orders',
  faqs: '/faqs',
  news: '/news',
  updates: '/updates',
  deadlines: '/deadlines',
  bookmarks: '/bookmarks',
  discussions: '/discussions',
  editor: '/editor',
  notificationSettings: '/settings/notifications',
  about: '/about',
  account: '/account',
  signIn: '/sign-in',
} as const

export type DestinationName = keyof typeof DESTINATION_PATHS
