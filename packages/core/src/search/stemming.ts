import { stemmer } from 'stemmer'

/**
 * Each group shares one stem, its first word. The groups separate words that the
 * Porter stemmer conflates and GST law does not (composite and composition,
 * customs and customer), and join inflections that it misses.
 */
const STEM_GROUPS = [
  'composition compositions',
  'use uses used using',
  'customs',
  'customer customers',
  'officer officers',
  'securities',
  'generator generators',
  'general generally',
  'university universities',
  'organic',
  'animation',
  'accountant accountants',
  'engine engines',
  'department departments departmental',
  'container containers',
  'computer computers',
  'battery batteries',
  'provisional provisionally',
  'revisional revisionary',
  'personal',
  'information',
  'important importance',
  'news',
  'available availability',
  'community communities',
  'liquidate liquidation liquidator liquidators',
  'utility utilities',
  'production',
  'respondent respondents',
  'commissioning',
  'secondment seconded',
  'servicing serviced',
  'bearings',
  'coaching',
  'advertise advertised advertising advertisement advertisements',
  'ites',
  'add adds added adding',
  'parking',
  'catering caterer caterers',
  'pay pays paid paying payment payments payable',
  'sell sells sold selling sale sales',
  'buy buys bought buying',
  'take takes took taken taking',
  'give gives gave given giving',
  'send sends sent sending',
  'lose loses losing',
  'keep keeps kept keeping',
  'steal stole stolen',
  'die dies died',
  'write writes wrote written writing',
  'withdraw withdraws withdrew withdrawn withdrawing withdrawal',
  'withhold withholds withheld withholding',
  'register registers registered registering registration registrations',
  'recover recovers recovered recovering recovery recoverable',
  'deliver delivers delivered delivering delivery deliveries',
  'revoke revoked revoking revocation',
  'rectify rectified rectifying rectification',
  'verify verified verifying verification',
  'classify classified classifiable classification',
  'clarify clarifies clarified clarifying clarification clarifications',
  'apply applies applied applying application applications',
  'extend extends extended extending extension extensions',
  'suspend suspends suspended suspension',
  'detain detains detained detaining detention',
  'seize seizes seized seizing seizure',
  'waive waives waived waiving waiver',
  'liable liability liabilities',
  'fail fails failed failing failure',
  'instalment instalments installment installments',
  'jewellery jewelry jewelery',
  'licence licences license licenses licensing licensed',
  'tyre tyres tire tires',
  'fibre fibres fiber fibers',
  'colour colours color colors coloured colored',
  'aluminium aluminum',
  'child children kids kid',
  'woman women ladies',
  'man men gents',
  'knife knives',
  'leaf leaves',
  'bus buses',
  'gas gases',
  'lakh lakhs lacs',
  'crore crores cr',
  'not no non never cannot cant dont didnt doesnt hasnt havent isnt wasnt wont',
]

const STEM_OVERRIDES = new Map(
  STEM_GROUPS.flatMap((group) => {
    const [stem = '', ...inflections] = group.split(' ')
    return [stem, ...inflections].map((word) => [word, stem] as const)
  }),
)

/** Removes only a plural, "-ed" or "-ing" ending. */
function removeInflection(word: string): string {
  if (word.length <= 3) return word
  return word
    .replace(/(?<=..)ie[sd]$/, 'y')
    .replace(/(?<=[^su])s$/, '')
    .replace(/(?<=^[^aeiou][aeiou][^aeiouwxy])(?:ed|ing)$/, 'e')
    .replace(/(?<=[aeiou].*[^e])(?:ed|ing)$/, '')
    .replace(/(?<=..([bdglmnprt]))\1$|(?<=....|x)e$/, '')
}

export interface WordStems {
  /** The Porter stem, under which the word is indexed. */
  stem: string
  /** A lighter stem for glossary phrases, which must not take "liquid" for "liquidation". */
  lemma: string
}

// An LRU cache's bookkeeping would cost more than the lookup, on every word of the library.
const stemCache = new Map<string, WordStems>()
const MAX_CACHED_WORD_COUNT = 50_000

function computeStems(word: string): WordStems {
  const override = STEM_OVERRIDES.get(word)
  if (override) return { stem: override, lemma: override }
  // The Porter rules know only the American "-ize" suffixes.
  const spelling = word.replace(
    /(?<=...)is(?=(?:e|es|ed|er|ers|ing|ations?)$)/,
    'iz',
  )
  return { stem: stemmer(spelling), lemma: removeInflection(spelling) }
}

export function stemWord(word: string): WordStems {
  const cached = stemCache.get(word)
  if (cached) return cached
  const stems = computeStems(word)
  if (stemCache.size >= MAX_CACHED_WORD_COUNT) stemCache.clear()
  stemCache.set(word, stems)
  return stems
}
