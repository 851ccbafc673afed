import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { namesHeading } from '#/features/rates/entry-ranking.ts'
import { measureCoverage } from './coverage.ts'
import { compareWithThreshold } from './rate-thresholds.ts'
import type { RateEvidence } from '@kardhara/core/assistant/evidence.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

export interface RateSelection {
  entries: Array<RateVersion>
  /** The share of the subject that the best entry or its codes name, from 0 to 1. */
  coverage: number
}

const CONTENDER_COUNT = 6
const WEIGHTS = {
  rank: -0.1,
  first: 0.25,
  ownFit: 0.6,
  naming: 0.6,
  opening: 0.25,
  topCode: 0.3,
  goods: 0.7,
  narrow: -1.2,
}
const EXCLUSION =
  /[[(](?:other than|except|excluding)[^\])]*|\b(?:other than|excluding)\b[^;]*|\nExplanation[^]*/gi
const SECOND_HAND = /\b(?:old and used|used (?:car|vehicle)|second[- ]hand)/i
const SERVICE_WORDS =
  /\b(?:services?|fares?|rides?|tickets?|rent\w*|hir(?:e|ing)|repairs?|fees?|charges|premium|job work|transport\w*)\b/i
const WHOLE_HEADING = /^all goods\b/i
const RESTRICTION =
  /\b(?:(?:listed|specified) in (?:annexure|list)|wholly made of|^(?:handmade )?imitation)/i
/** Many unrelated entries open with these. */
const GENERIC_TERMS = new Set(
  extractTerms('other; services; supply; way; provided'),
)
/** These end a subject without changing the product: "cement bags" are cement. */
const PACKAGING_TERMS = new Set(
  extractTerms(
    'packet; pack; bag; bottle; box; tin; pouch; item; product; goods; unit; set; piece; sale; shop',
  ),
)
/** One service heading holds many unrelated entries, so an alternative must name this share of the subject. */
const MIN_SERVICE_FIT = 0.7

const getOwnTerms = ({ description }: RateVersion) =>
  extractTerms(description.replace(EXCLUSION, ' '))

const getOpening = (entry: RateVersion) =>
  getOwnTerms(entry).find((term) => !GENERIC_TERMS.has(term))

export function sharesCode(entry: RateVersion, other: RateVersion): boolean {
  return other.codes.some((code) => namesCode(entry, code))
}

/** Tests whether the "other than" words of `entry` hold the first two of `terms`. */
function excludesTerms(
  { description }: RateVersion,
  terms: Array<string>,
): boolean {
  const excluded = extractTerms(description.match(EXCLUSION)?.join('; ') ?? '')
  const opening = terms.filter((term) => !isConceptTerm(term)).slice(0, 2)
  return (
    opening.length === 2 && opening.every((term) => excluded.includes(term))
  )
}

/** Tests for a concession, a sub-heading or another entry's exception, whose own words are not the asker's. */
function isNarrowerThanAsked(entry: RateVersion, rates: RateEvidence): boolean {
  const { description, codes, kind } = entry
  const ownFit = measureOwnFit(entry, rates)
  if (RESTRICTION.test(description.replace(EXCLUSION, ' ')))
    return ownFit < 1 || /\b(?:annexure|list)\b/i.test(description)
  if (kind === 'sac')
    return ownFit > 0 && ownFit < MIN_SERVICE_FIT && entry !== rates.entries[0]
  // "All goods other than" what the heading is named for leaves only a remainder.
  if (WHOLE_HEADING.test(description))
    return rates.codes.some(
      (code) =>
        namesCode(entry, code.code) &&
        excludesTerms(entry, extractTerms(code.description)),
    )
  const isException = rates.entries.some((other) =>
    other.description
      .toLowerCase()
      .includes(`other than ${description.toLowerCase()}`),
  )
  return isException
    ? ownFit < 1
    : ownFit === 0 && codes.every((code) => code.length >= 6)
}

function measureNaming(
  entry: RateVersion,
  { subjectWords, codes, namesByCode }: RateEvidence,
): number {
  const coveredCodes = codes.filter(({ code }) => namesCode(entry, code))
  const names = [
    entry.description,
    ...coveredCodes.map(({ description }) => description),
    ...[...entry.codes, ...coveredCodes.map(({ code }) => code)].flatMap(
      (code) => namesByCode[code] ?? [],
    ),
  ]
  return measureCoverage(subjectWords, new Set(extractTerms(names.join('; '))))
}

/** Also reads each pair of the entry's words as one, since tables write "Tooth brushes". */
function measureOwnFit(
  { description }: RateVersion,
  { subjectWords }: RateEvidence,
): number {
  const wording = description.replace(EXCLUSION, ' ')
  const compounds = wording.replace(/(\w+) (?=(\w+))/g, '$1$2 ')
  return measureCoverage(
    subjectWords,
    new Set(extractTerms(`${wording} ${compounds}`)),
  )
}

/** Tests for an entry that names only the modifier of a two-word subject: silver, for "silver anklets". */
function namesOnlyModifier(entry: RateVersion, rates: RateEvidence): boolean {
  const [, head, ...others] = rates.subjectWords
  return (
    entry.kind === 'hsn' &&
    head !== undefined &&
    others.length === 0 &&
    !head.terms.some((term) => PACKAGING_TERMS.has(term)) &&
    measureNaming(entry, { ...rates, subjectWords: [head] }) === 0
  )
}

/** Tests whether `entry` covers the same supplies as `best` under another condition, or another variety of them. */
function isAlternative(
  entry: RateVersion,
  best: RateVersion,
  rates: RateEvidence,
): boolean {
  const fit = measureOwnFit(entry, rates)
  const bestFit = measureOwnFit(best, rates)
  const fitsAsWell = fit >= bestFit
  const opensAlike = getOpening(entry) === getOpening(best)
  if (!sharesCode(entry, best))
    return namesVariety(best, rates) && namesVariety(entry, rates)
  if (entry.kind === 'sac')
    return fitsAsWell && (opensAlike || fit >= MIN_SERVICE_FIT)
  if (opensAlike || (fitsAsWell && bestFit > 0)) return true
  if (isNarrowerThanAsked(entry, rates)) return false
  // Where only the code names the subject, it may lie on either side of an "other than".
  const isUndecided = excludesTerms(best, getOwnTerms(entry))
  return fitsAsWell && (fit > 0 || isUndecided)
}

/** Tests for goods that open with one qualifier and then the subject: "Refractory bricks", for "bricks". */
function namesVariety(
  { kind, description }: RateVersion,
  { subjectWords }: RateEvidence,
): boolean {
  const [, noun = ''] = /^[\w-]+ (\w+)/.exec(description) ?? []
  return (
    kind === 'hsn' &&
    measureCoverage(subjectWords, new Set(extractTerms(noun))) === 1
  )
}

/** The rate search lists every entry that may apply. An answer must lead with one, so it weighs their wording again. */
function pickBestEntry(
  contenders: Array<RateVersion>,
  rates: RateEvidence,
  question: string,
): RateVersion | undefined {
  const [topCode] = rates.codes
    .slice(0, 2)
    .sort((left, right) => right.code.length - left.code.length)
  const scores = contenders.map(
    (entry, rank) =>
      WEIGHTS.rank * rank +
      WEIGHTS.first * Number(rank === 0) +
      WEIGHTS.narrow * Number(isNarrowerThanAsked(entry, rates)) +
      WEIGHTS.ownFit *
        (WHOLE_HEADING.test(entry.description) ? measureNaming : measureOwnFit)(
          entry,
          rates,
        ) +
      WEIGHTS.naming * measureNaming(entry, rates) +
      WEIGHTS.opening *
        measureCoverage(
          rates.subjectWords,
          new Set(getOwnTerms(entry).slice(0, 3)),
        ) +
      WEIGHTS.topCode *
        Number(topCode !== undefined && namesCode(entry, topCode.code)) +
      // "Auto rickshaws" are goods, although an entry for transport services names them too.
      WEIGHTS.goods *
        Number(entry.kind === 'hsn' && !SERVICE_WORDS.test(question)) *
        measureNaming(entry, rates) ** 2 -
      Number(
        SECOND_HAND.test(entry.description) && !SECOND_HAND.test(question),
      ),
  )
  return contenders[scores.indexOf(Math.max(...scores))]
}

/** Picks the entry that best names the subject, and those for the same supplies under another condition. */
export function selectEntries(
  rates: RateEvidence,
  question: string,
): RateSelection {
  const { subjectWords } = rates
  const ranked = rates.asksWhoPays ? rates.reverseCharge : rates.entries
  if (subjectWords.length === 0) {
    // Most chapter-wide entries name one narrow product, so they follow only their own kind.
    const [first] = ranked
    const entries = ranked.filter(
      (entry) =>
        namesHeading(entry) ||
        (first && getOpening(entry) === getOpening(first)),
    )
    return { entries, coverage: 1 }
  }

  const best = pickBestEntry(ranked.slice(0, CONTENDER_COUNT), rates, question)
  if (!best || namesOnlyModifier(best, rates))
    return { entries: [], coverage: 0 }

  const alternatives = ranked.filter(
    (entry) =>
      best.treatment !== 'outside' &&
      (!SECOND_HAND.test(entry.description) || SECOND_HAND.test(question)) &&
      isAlternative(entry, best, rates),
  )
  const hasSameRate = (entry: RateVersion, other: RateVersion) =>
    entry.treatment === other.treatment && entry.ratePct === other.ratePct
  return {
    coverage: measureNaming(best, rates),
    entries: [best, ...alternatives]
      .filter(
        (entry, index, all) =>
          all.findIndex((other) => hasSameRate(entry, other)) === index,
      )
      .sort(
        (left, right) =>
          compareWithThreshold(right, question) -
          compareWithThreshold(left, question),
      ),
  }
}
