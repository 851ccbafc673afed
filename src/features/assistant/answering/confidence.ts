import { measureCoverage } from './coverage.ts'
import { readExpectedKinds } from './figures.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'

/** Laws that the library mentions in passing and does not hold. */
const OTHER_LAW =
  /\b(?:income[- ]tax|itr|capital gains?|advance tax|stamp duty|property tax|professional tax|(?:road|carbon|wealth|corporate|inheritance) tax|standard deduction|(?:customs?|import|excise|anti-dumping) duty|bcd|vat|sales tax|provident fund|e?pf|esic?|gratuity|companies act|roc|sebi|fema|rera|labour (?:law|code)|pan card|passport|visa|trademark)\b/i
/** Fields that have their own fees, penalties, refunds, registrations and appeals. */
const OTHER_FIELD =
  /\b(?:(?:electricity|water|gas|phone|mobile|broadband|credit card) (?:bill|connection)|(?:school|college|exam|tuition) fees?|driving|traffic|fastag|(?:car|vehicle|bike|marriage|birth|property) registration|(?:train|flight|bus|movie) tickets?|(?:home|car|personal|education|gold) loan|fixed deposit|savings account|mutual funds?|insurance claim|cheque bounce|consumer (?:court|complaint|forum)|divorce|rti|fssai|udyam|voter|ration card|(?:register|incorporate|form) an? (?:partnership|company|llp|trust|society|ngo))\b/i
const MENTIONS_TAX =
  /\b(?:tax\w*|credit(?! card)|invoices?|suppl(?:y|ies)|valu\w+|exempt\w*)\b/i
/** The library records what was decided, and cannot say what will be. */
const ASKS_FORECAST =
  /\b(?:next|upcoming|coming) (?:union |gst )?(?:budget|council)|\b(?:government|govt|council|cbic) (?:\w+ )?(?:planning|plan|going|likely|expected) to\b|\b(?:predict|forecast)\b/i
/** "What is the X?", where X is a name of three or more words. */
const ASKS_NAMED_THING =
  /^(?:what is|what's|explain|who is eligible for|how (?:do i|to) (?:claim|get|apply for)) (?:the|an?) (?:(?!(?:of|for|on|in|to|under|if|when|and|between|that)\b)[\w-]+ ){2,5}(?:scheme|levy|rebate|ledger|card|surcharge|holiday|bonus|subsidy|allowance|programme)(?: (?:under|in) (?:the )?\w*gst(?: act| law)?)?\W*$/i
const MIN_NAME_COVERAGE = 0.9
const OTHER_COUNTRY = new RegExp(
  String.raw`\b(?:in|of) (?:the )?(?:uk|usa?|uae|eu|dubai|europe|${listForeignCountries().join('|')})\b|\b(?:australian?|canad(?:a|ian)|singapore|new zealand|malaysian?)(?:'s)? gst\b`,
  'i',
)
const GST_VOCABULARY =
  /\b(?:[a-z]{0,2}gst[a-z]{0,2}|gstr\w*|[23]b|(?:drc|asmt|rfd|reg)-\d+|itc|input (?:tax|credit)|e-?way|e-?invoic\w*|reverse charge|rcm|composition|hsn|lut|qrmp|isd|aa?ar|scn|sez|(?:place|time|value) of supply|taxable|advance ruling|tax invoices?|challan|show cause|pre-?deposit|blocked credit|credit blocked|job ?work\w*)\b/i
const CROSS_BORDER =
  /\b(?:export\w*|import\w*|client|customer|supply|parent|subsidiary|branch)\b/i

const FORM_NAME = /^(?:gstr|drc|reg|rfd|cmp|pmt|apl|asmt|itc|ewb)\W{0,3}\d/i

/** Fitted by logistic regression to tell right answers from wrong ones and from questions that have none. */
export const CONFIDENCE_WEIGHTS = {
  bias: -6.9,
  contextCoverage: 1.9,
  topicFit: 4.2,
  similarity: 3.9,
  usesGstVocabulary: 1.2,
  isGstFigure: 0.9,
  clauseTopicFit: 0.7,
  unknownShare: -3.7,
  hasFigure: 0.1,
  lacksFigure: -2.2,
  matchedWordCount: 3.4,
}

function listForeignCountries(): Array<string> {
  const names = new Intl.DisplayNames('en', {
    type: 'region',
    fallback: 'none',
  })
  const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ']
  return letters
    .flatMap((first) =>
      letters.flatMap((second) => names.of(first + second) ?? []),
    )
    .filter((name) => name !== 'India' && /^[\w ]+$/.test(name))
}

export function isOutsideGst({
  question,
  words,
  deadlines,
}: Evidence): boolean {
  return (
    (OTHER_LAW.test(question) && !GST_VOCABULARY.test(question)) ||
    (OTHER_FIELD.test(question) &&
      !GST_VOCABULARY.test(question) &&
      !MENTIONS_TAX.test(question)) ||
    ASKS_FORECAST.test(question) ||
    (OTHER_COUNTRY.test(question) && !CROSS_BORDER.test(question)) ||
    (deadlines.length === 0 &&
      words.some(({ text, isKnown }) => !isKnown && FORM_NAME.test(text)))
  )
}

export function measureConfidence(
  { source, features }: RankedExcerpt,
  { question, words }: Evidence,
): typeof CONFIDENCE_WEIGHTS {
  const unknownStems = words.flatMap(({ terms, isKnown }) =>
    isKnown ? [] : terms,
  )
  return {
    bias: 1,
    contextCoverage: features.contextCoverage,
    topicFit: Math.max(
      features.topicFit,
      features.titleFit,
      Math.sqrt(features.clauseTopicFit),
      features.definesSubject,
      features.isCited,
    ),
    similarity: source.similarity,
    usesGstVocabulary: Number(
      GST_VOCABULARY.test(question) || features.isCited === 1,
    ),
    isGstFigure:
      Number(GST_VOCABULARY.test(question)) * features.hasExpectedFigure,
    clauseTopicFit: Math.sqrt(features.clauseTopicFit),
    unknownShare: measureCoverage(words, new Set(unknownStems)),
    hasFigure: features.hasExpectedFigure,
    lacksFigure:
      Number(readExpectedKinds(question).length > 0) -
      features.hasExpectedFigure,
    // A long question holds words that no source needs to match.
    matchedWordCount: Math.min(
      (features.contextCoverage * words.length) / 6,
      1,
    ),
  }
}

export function isConfident(
  chosen: Array<RankedExcerpt>,
  evidence: Evidence,
): boolean {
  const names = Object.keys(CONFIDENCE_WEIGHTS) as Array<
    keyof typeof CONFIDENCE_WEIGHTS
  >
  return chosen.some((candidate) => {
    const signals = measureConfidence(candidate, evidence)
    // An invented scheme shares some of its words with a real one, but not all.
    if (
      ASKS_NAMED_THING.test(evidence.question) &&
      signals.contextCoverage < MIN_NAME_COVERAGE
    )
      return false
    return (
      names.reduce(
        (total, name) => total + CONFIDENCE_WEIGHTS[name] * signals[name],
        0,
      ) > 0
    )
  })
}
