export const listsStrings = {
  notification: {
    description:
      'What the Central Government and CBIC have notified under the GST Acts, newest first.',
    search: 'Search notifications',
    count_one: '1 notification',
    count_other: '{{count, number}} notifications',
  },
  circular: {
    description:
      "CBIC's clarifications of how its officers apply the law, newest first.",
    search: 'Search circulars',
    count_one: '1 circular',
    count_other: '{{count, number}} circulars',
  },
  order: {
    description:
      'Removal of difficulty orders and other orders under the GST Acts, newest first.',
    search: 'Search orders',
    count_one: '1 order',
    count_other: '{{count, number}} orders',
  },
  faq: {
    description:
      'Official answers to common questions. Each states the law as it stood on its date.',
    search: 'Search FAQs',
    count_one: '1 question',
    count_other: '{{count, number}} questions',
  },
  news: {
    description:
      'Announcements and GST Council recommendations. A recommendation is not law until it is notified.',
    search: 'Search news',
    count_one: '1 item',
    count_other: '{{count, number}} items',
  },
  case_law: {
    description: 'Judgments and rulings on GST, newest first.',
    search: 'Search case law',
    count_one: '1 decision',
    count_other: '{{count, number}} decisions',
  },
  filter: {
    series: { label: 'Series', all: 'All series' },
    year: { label: 'Year', all: 'All years' },
    status: { label: 'Status', all: 'Any status' },
    category: { label: 'Category', all: 'All' },
    forum: { label: 'Forum', all: 'All forums' },
    topic: { label: 'Topic', all: 'All' },
  },
  circularSeries: { cgst: 'CGST', igst: 'IGST', cess: 'Compensation Cess' },
  column: {
    number: 'Number',
    subject: 'Subject',
    date: 'Date',
    status: 'Status',
    parties: 'Parties',
    forum: 'Forum',
    decided: 'Decided',
  },
  undated: 'Undated',
  hasAppeal: 'Appeal history',
  noMatches: {
    title: 'Nothing matches',
    body: 'Try other words, or remove a filter.',
  },
  nothingPublished: {
    title: 'Nothing published here yet',
    action: 'Get notified',
  },
  offline:
    'These are the items saved on this device. Their status may have changed.',
  nothingSaved: {
    title: 'No saved items match',
    body: 'Items you open or bookmark are kept for reading offline.',
  },
  answer: {
    outdated: 'The law this answer relies on was amended after its date.',
    open: 'Open with sources',
    openRest: 'Read the whole answer',
  },
  updates: {
    title: 'Updates',
    description:
      'What was added to the library or changed in it, newest first.',
    subscribe: 'Get notified',
    kind: { added: 'Added', changed: 'Changed' },
    empty: {
      title: 'No updates yet',
      body: 'New and changed items appear here when they are published.',
    },
  },
} as const
