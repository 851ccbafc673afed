import { NOT_FOUND_TEXT } from '@kardhara/core/assistant/answers.ts'

export const assistantStrings = {
  title: 'Assistant',
  description: 'Short answers quoted from the library, each with its source.',
  notAdvice: 'Not legal advice',
  notAdviceDetail: 'Read the source before you rely on it.',
  empty: {
    title: 'Ask about GST in your own words',
    body: 'Every answer is quoted from the law, a rate table or the deadlines.',
  },
  examples: {
    appeal: 'How long do I have to appeal against an order?',
    rate: 'What is the GST rate on cement?',
    deadline: 'When is the next GSTR-3B due?',
  },
  conversation: 'Conversation',
  question: 'Your question',
  placeholder: 'Ask a GST question',
  send: 'Send',
  remaining: '{{remaining}} of {{limit}} questions left today',
  tooLong: 'Please shorten your question to {{limit}} characters.',
  searching: 'Searching the library',
  edit: 'Edit question',
  offlineBody: 'The assistant needs a connection.',
  notFound: NOT_FOUND_TEXT,
  notFoundAction: 'Search the library',
  answeredOn: 'Answered on {{date}}. The law may have changed since.',
  sources: 'Sources',
  source: 'Source {{number}}: {{label}}',
  openSource: 'Open full page',
  copy: 'Copy with citations',
  clear: {
    action: 'Clear history',
    title: 'Clear this conversation?',
    body: "Its questions and answers will be deleted. Today's count stays as it is.",
    confirm: 'Clear',
  },
  report: {
    action: 'Report',
    title: 'Report this answer',
    body: 'The editors will see the question, the answer and your comment, but not who you are.',
    comment: 'What is wrong? (optional)',
    confirm: 'Send report',
    sent: 'Thank you. The editors will look at it.',
  },
  reports: {
    title: 'Reported answers',
    empty: 'No answers have been reported',
    comment: "Reader's comment",
    resolve: 'Mark as resolved',
  },
  check: {
    title: 'Check citations',
    description:
      'Paste a notice, order or draft reply to see whether the law it cites still stands.',
    text: 'Text to check',
    placeholder:
      'For example: credit is denied under section 16(4) of the CGST Act, read with rule 36(4) and Circular No. 183/15/2022-GST.',
    privacy:
      'Your text is checked and forgotten. It is never stored or logged.',
    submit: 'Check citations',
    results: 'Results',
    summary_one: '{{count}} citation found',
    summary_other: '{{count}} citations found',
    tally: '{{verdict}}: {{total}}',
    outdated:
      'You have changed the text. Check it again to update these results.',
    empty: {
      title: 'No citations found',
      body: 'Kardhara looks for sections, rules, schedules, notifications, circulars and orders cited by number.',
    },
    occurrences: 'Cited {{total}} times',
    edition: 'As amended up to {{date}}',
    copy: 'Copy results',
    verdict: {
      ambiguous: 'Ambiguous',
      not_in_library: 'Not in the library',
      clause_not_found: 'Clause not found',
      outside_gst: 'Other law',
    },
    advice: {
      ambiguous:
        'The text does not say which Act or series it means. It may be:',
      not_in_library: 'Check the number against an official source.',
      clause_not_found:
        'The current text has no such clause. It may be mistyped, or have been omitted.',
      outside_gst: 'The library does not hold this law, so it was not checked.',
      unverified:
        'The library does not hold the full text. Check an official source.',
    },
    change: {
      amended: 'Last amended by',
      omitted: 'Omitted by',
      superseded: 'Superseded by',
      withdrawn: 'Withdrawn by',
    },
    validation: {
      empty: 'Paste the text that you want to check.',
      tooLong: 'The limit is 50,000 characters. Check a longer text in parts.',
    },
  },
  errors: {
    dailyLimit:
      "You've asked today's {{limit}} questions. You can ask again after midnight, Indian time.",
    addressLimit:
      'Too many questions have come from your network today. You can ask again after midnight, Indian time.',
  },
} as const
