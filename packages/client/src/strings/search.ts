export const searchStrings = {
  title: 'Search',
  field: 'Search the library',
  placeholder: 'A question, a section or a code',
  typeFilter: 'Type',
  validation: {
    empty: 'Type something to search for.',
    tooLong: 'Shorten your search to {{limit}} characters.',
  },
  suggestions: 'Suggestions',
  searchFor: 'Search for “{{query}}”',
  recent: { title: 'Recent searches', clear: 'Clear recent searches' },
  examplesTitle: 'Try searching for',
  examples: [
    {
      query: 'supplier not paid within 180 days',
      hint: 'A situation, in your own words',
    },
    { query: 'u/s 17(5)', hint: 'A section or rule, as you would cite it' },
    { query: 'GST on paneer', hint: 'Goods or services by name' },
    { query: 'Circular 183', hint: 'A circular or notification by number' },
  ],
  results: 'Results',
  count_one: '1 result',
  count_other: '{{count, number}} results',
  corrected: 'Showing results for “{{query}}”.',
  searchAsTyped: 'Search instead for “{{query}}”',
  ambiguous:
    'More than one document has this number. Check the series before you rely on one.',
  exactMatch: 'Exact match',
  noMatches: {
    title: 'No results for “{{query}}”',
    body: 'Try fewer or different words.',
    allTypes: 'Search all types',
    assistant: 'Ask the Assistant',
  },
  offline: {
    title: 'Offline results',
    body: "You're offline, so only the titles of items saved on this device are searched.",
  },
  preview: { label: 'Preview', open: 'Open in full' },
} as const
