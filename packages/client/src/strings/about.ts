export const aboutStrings = {
  title: 'About',
  version: 'Version {{version}}',
  introduction:
    'A free library of Indian GST law for accountants, practitioners, businesses and students. Kar is tax, and dhara is both a stream and a section of an Act.',
  independenceTitle: 'Not a government service',
  disclaimer: {
    title: 'Disclaimer',
    paragraphs: [
      'Kardhara is for reference. It is not legal or tax advice.',
      'The library can lag behind the law, and its text is read from official files by software, which can make mistakes. Every Act and Rule shows the date up to which it is amended. Before you file or advise, check the official copy: the Gazette of India prevails.',
    ],
  },
  sources: {
    title: 'Sources',
    portal: {
      name: 'CBIC Tax Information Portal',
      content: 'Acts, Rules, notifications, circulars and orders',
    },
    indiaCode: {
      name: 'India Code',
      content: 'Acts as published by the Legislative Department',
    },
    cbic: { name: 'CBIC GST', content: 'FAQs and guidance' },
    council: {
      name: 'GST Council',
      content: 'Advance rulings and recommendations',
    },
    gstPortal: {
      name: 'GST portal',
      content: 'HSN and SAC codes, and FAQs on returns',
    },
    supremeCourt: { name: 'Supreme Court of India', content: 'Judgments' },
    highCourts: { name: 'eCourts', content: 'Judgments of the High Courts' },
    press: { name: 'Press Information Bureau', content: 'Press releases' },
  },
  website: {
    title: 'Companion website',
    body: 'The same library and features in your browser. Sign in to share bookmarks between the two.',
  },
  phoneApp: {
    title: 'On your phone',
    body: 'This is the companion website of the Kardhara app for Android and iPhone, with the same library and features. You can also install this site from your browser’s menu and read saved items offline.',
  },

  licences: {
    title: 'Licences',
    body: 'Set in IBM Plex and JetBrains Mono, under the SIL Open Font License 1.1. Icons are from Lucide, under the ISC License. Built with React, Expo and TanStack, under the MIT License.',
  },
} as const
