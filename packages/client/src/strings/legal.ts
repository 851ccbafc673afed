export const legalStrings = {
  privacy: {
    title: 'Privacy policy',
    summary:
      'What {{publisher}} keeps about you when you use this app and website, and why.',
    sections: [
      {
        heading: 'Reading needs no account',
        paragraphs: [
          'There is no advertising and no tracking, and we never sell your data. The website sets no cookies.',
          'Your device keeps a random identifier, your bookmarks, recent searches, settings and copies of what you have opened. The identifier is sent with each request, so that we can deliver notifications and count questions to the Assistant. Your network address is used for a short time to limit abuse.',
          'We do not keep your searches, or text that you paste into Check citations.',
        ],
      },
      {
        heading: 'If you sign in',
        paragraphs: [
          'We keep your e-mail address, display name, bookmarks, notification topics, reading settings and the members you have blocked. We use the address only to send sign-in codes, and never show it to other members.',
          'Discussions and replies are public, under your display name. Votes are shown only as totals. When a post is reported, editors see a copy of it until they have decided.',
        ],
      },
      {
        heading: 'The Assistant',
        paragraphs: [
          "Questions and answers are stored with your device's identifier for 90 days, or until you clear the conversation. They are answered on our own server and are not sent to an outside AI service. If you report an answer, editors see it with its question.",
        ],
      },
      {
        heading: 'Who else handles your data',
        paragraphs: [
          "Our mail provider delivers sign-in codes. If you turn on notifications, we keep a push token for your device, and Apple, Google or your browser's maker delivers each alert. We disclose nothing else unless the law requires it.",
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can change your display name, edit or delete your posts, and turn notifications off at any time.',
          'Delete account, on the Account page of the app or the website, erases your address, bookmarks, settings, posts and votes at once. Copies in backups remain until those backups are replaced. For a copy of your data, or to complain, use the Contact page.',
        ],
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary:
      '{{publisher}} offers this library free of charge, on these terms.',
    sections: [
      {
        heading: 'Information, not advice',
        paragraphs: [
          "Kardhara is independent and does not represent any government body. Its texts, rates, due dates and the Assistant's answers are for reference, and are not legal or tax advice.",
          'The library may be incomplete or behind the law. The Gazette of India and the issuing authority prevail, so check the official source before you act. As far as the law allows, the service comes without warranty, and we are not liable for loss from relying on it.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 18 or older to have an account. Use your own e-mail address, and a display name that does not pass you off as another person, an official or our staff.',
        ],
      },
      {
        heading: 'What you may post',
        paragraphs: [
          'Keep to GST and be civil. We do not tolerate abuse, harassment, hateful or obscene content, spam, advertising, help with evading tax, or anything else that is unlawful or knowingly false.',
          "Do not post anyone's private or confidential information, or material that you have no right to share.",
          'What you post stays yours, and you are responsible for it. You allow us to store and show it in the app and on the website until it is deleted.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          "Each post's menu lets you report it or block its author. Editors review reports, and may remove posts and suspend members who break these terms. To appeal, use the Contact page.",
        ],
      },
      {
        heading: 'Changes and law',
        paragraphs: [
          'We may change the service or these terms, and the current terms are always on this page. The laws of India govern them.',
        ],
      },
    ],
  },
  contact: {
    title: 'Contact',
    summary: 'This library is published by {{publisher}}.',
    sections: [
      {
        heading: 'A mistake in the library',
        paragraphs: [
          'Send the link to the page, what is wrong, and the official document that shows it.',
        ],
      },
      {
        heading: 'A post or a member',
        paragraphs: [
          "The quickest way is Report, in the post's menu. Write to us to make a formal complaint or to appeal a suspension.",
        ],
      },
      {
        heading: 'Your own returns or notices',
        paragraphs: [
          "We can't advise on them. Ask your tax adviser, or the help desk of the GST portal.",
        ],
      },
    ],
  },
  publisher: 'Publisher',
} as const
