export const homeStrings = {
  headline: 'Indian GST law, free and in one place',
  introduction:
    'Ask in your own words, or type a section, rule, notification number or HSN code.',
  openSearch: 'Open search',
  browse: 'Browse the library',
  tileCaption: {
    acts: 'Section by section',
    rules: 'The CGST Rules',
    rates: 'Today or any date',
    codes: 'Goods and services',
    cases: 'Courts and rulings',
    notifications: 'By series and year',
    circulars: 'CBIC clarifications',
    orders: 'Under the Acts',
    faqs: 'Official answers',
    deadlines: 'What is due next',
    news: 'Council and CBIC',
    discussions: 'Ask other readers',
  },
  news: { title: 'Latest news', all: 'All news', empty: 'No news yet' },
  empty: {
    title: 'No content published yet',
    body: 'Acts, rates and news will appear here as soon as they are published.',
  },
  more: {
    signInBenefit: 'Sync your bookmarks and join discussions',
    appearance: 'Theme and text size',
  },
  sources: 'About our sources',
} as const
