import { matchAt, matchBefore } from './match-at.ts'
import type { StatutePath } from '../library/statutes.ts'

/**
 * What the words beside a provision's number say about its statute: `own` is
 * "this Act" or "the Act", and `antecedent` is "the said Act" or "ibid".
 */
export type StatuteReference = StatutePath | 'outside' | 'own' | 'antecedent'

export interface Qualifier {
  reference: StatuteReference
  end: number
  /** True when it reaches the citation across "read with", which may join two statutes. */
  isDoubtful?: boolean
}

const GST = String.raw`(?:goods?\s{0,3}(?:(?:and|&)\s{0,3})?services?(?:\s{0,3}tax(?:es)?)?|gst)`
const STATE_GST = String.raw`[a-z]{1,3}gst`
const CGST = String.raw`central\s*${GST}|(?:${STATE_GST}\s?(?:\/|&|and)\s?)?c\.?g\.?s\.?t\.?(?:\s?(?:\/|&|and)\s?${STATE_GST})?`
const ABBREVIATION = String.raw`(?:\s?\([a-z]{3,5}\))?`
const YEAR = String.raw`(?:\s?[,'’-]?\s?2017)?`

const TAX_NAMES: ReadonlyArray<[StatutePath, string]> = [
  [
    '/acts/igst',
    String.raw`integrated\s*(?:${GST}|tax(?=\sact))|i\.?g\.?s\.?t\.?`,
  ],
  ['/acts/utgst', String.raw`union\s*territory\s*${GST}|ut\s?gst`],
  [
    '/acts/compensation',
    String.raw`(?:${GST}\s*)?\(?\s?compensation(?:\s*to\s*(?:the\s)?states?|\s*cess)?\s?\)?|cess(?=\sact)`,
  ],
  ['/acts/cgst', `${CGST}|${GST}`],
]

const TAX_NAME_GROUPS = TAX_NAMES.map(([, name]) => `(${name})`).join('|')
const GST_STATUTE = String.raw`(?:${TAX_NAME_GROUPS})${ABBREVIATION}(?:\s*(acts?|rules?))?(?![a-z])${YEAR}`

const GST_STATUTE_AT = new RegExp(GST_STATUTE, 'iy')
const GST_STATUTE_ANYWHERE = new RegExp(`(?<![a-z])${GST_STATUTE}`, 'gi')
const GST_STATUTE_BEFORE = new RegExp(`(?<![a-z])${GST_STATUTE}$`, 'i')

const PREPOSITION =
  /\s{0,3},?\s{0,3}(?:(of|under|to|in)\s{1,3})?(the\s{1,3})?["“'‘]?/iy
const ANTECEDENT =
  /(?:(?:said|aforesaid|above|that|same)\s{1,3}(?:act|rules)|ibid|thereof)\b/iy
const OWN = /(?:(?:this|these|principal)\s{1,3})?(?:act|rules)\b/iy
/** In "interest under section 50 of such tax", no statute follows "of". */
const ORDINARY_WORD = /(?:such|any|an?|his|its|which|tax|goods|rs)\b(?! act)/iy
const SAID = /(?:said|aforesaid)\s{1,3}/iy
const AMENDING_TITLE = /\s?\([a-z ]{0,30}(?:amendment|extension)/iy
const OTHER_INSTRUMENT =
  /(?:[\w().&'’,/-]{1,30}\s{1,3}){0,12}?(?:act|rules|code|regulations?|constitution|ordinance|bill|policy|tariff|agreement|contract|notification|circular|scheme|order)\b(?:,?\s?\d{4})?/iy
const OTHER_SHORT_TITLE =
  /(?:[A-Z][\w-]{1,20}\s){1,4}(?:Act|Rules)\b(?:,?\s?\d{4})?/y

function getReference(match: RegExpMatchArray): StatutePath | 'outside' {
  const actPath = TAX_NAMES.find((_, index) => match[index + 1])?.[0]
  if (!/^rules/i.test(match[TAX_NAMES.length + 1] ?? '')) {
    return actPath ?? 'outside'
  }
  return actPath === '/acts/cgst' ? '/rules/cgst' : 'outside'
}

/** "IGST" alone names the Act, but "GST" or "compensation cess" alone names a tax. */
function namesStatute(match: RegExpMatchArray): boolean {
  return (
    Boolean(match[TAX_NAMES.length + 1]) || !/^(?:g|\(?\s?comp)/i.test(match[0])
  )
}

/** Reads the statute named directly after a provision's number, which ends at `index`. */
export function readQualifier(
  text: string,
  index: number,
): Qualifier | undefined {
  const [lead = '', preposition, article] =
    matchAt(PREPOSITION, text, index) ?? []
  const start = index + lead.length
  const readAs = (pattern: RegExp, reference: StatuteReference) => {
    const match = matchAt(pattern, text, start)
    return match ? { reference, end: start + match[0].length } : undefined
  }

  const nameStart = start + (matchAt(SAID, text, start)?.[0].length ?? 0)
  const name = matchAt(GST_STATUTE_AT, text, nameStart)
  if (name && namesStatute(name)) {
    const end = nameStart + name[0].length
    const isAmending = matchAt(AMENDING_TITLE, text, end)
    return { reference: isAmending ? 'outside' : getReference(name), end }
  }
  if (!preposition) {
    if (article) return undefined
    return (
      readAs(ANTECEDENT, 'antecedent') ?? readAs(OTHER_SHORT_TITLE, 'outside')
    )
  }
  const relative = readAs(ANTECEDENT, 'antecedent') ?? readAs(OWN, 'own')
  if (relative) return relative
  if (matchAt(ORDINARY_WORD, text, start)) return undefined
  if (preposition.toLowerCase() !== 'of') {
    return readAs(OTHER_SHORT_TITLE, 'outside')
  }
  return (
    readAs(OTHER_INSTRUMENT, 'outside') ?? { reference: 'outside', end: index }
  )
}

/** Reads the statute whose name ends at `index`. */
function readNameBefore(
  text: string,
  index: number,
): StatutePath | 'outside' | undefined {
  const match = matchBefore(GST_STATUTE_BEFORE, text, index, 80)
  if (!match || !namesStatute(match)) return undefined
  const isStateAct =
    /^g/i.test(match[0]) &&
    matchBefore(/\b(?!The)[A-Z][a-z]+\s$/, text, index - match[0].length, 20)
  return isStateAct ? 'outside' : getReference(match)
}

/** Reads a statute named directly before `index`, as in "IGST Act section 5". */
export function readLeadingName(
  text: string,
  index: number,
): StatutePath | 'outside' | undefined {
  if (text[index - 1] !== ' ') return undefined
  return (
    readNameBefore(text, index - 1) ??
    (matchBefore(/\b(?!Th)[A-Z][\w-]+ Act $/, text, index, 40)
      ? 'outside'
      : undefined)
  )
}

export interface NamedStatute {
  index: number
  isRules: boolean
  reference: StatutePath | 'outside'
  /** True when the text goes on to define "the said Act" or "the Act" as this statute. */
  isDefined: boolean
}

const TITLE_END = /(?<=[A-Za-z)]\s{1,3})(Act|Rules)\b/g
const RELATIVE_WORD =
  /\b(?:the|this|these|that|said|aforesaid|an?|any|such|other|same|or|and|principal)\s+$/i
const DEFINITION =
  /[^.]{0,40}?(?:herein\s?after|hereafter|for short|in short)[^.)]{0,70}?(?:the|said|["“‘'])\s?(?:act|rules)\b/iy

/** Lists the statutes that `text` names by title, in order. */
export function findNamedStatutes(text: string): Array<NamedStatute> {
  return [...text.matchAll(TITLE_END)]
    .filter((match) => !matchBefore(RELATIVE_WORD, text, match.index, 14))
    .map((match) => {
      const end = match.index + match[0].length
      return {
        index: match.index,
        isRules: match[1] === 'Rules',
        reference: readNameBefore(text, end) ?? 'outside',
        isDefined: matchAt(DEFINITION, text, end) !== null,
      }
    })
}

/** Finds the first GST statute that a typed query names, in any position. */
export function findStatuteName(
  query: string,
): { statutePath: StatutePath; name: string } | undefined {
  for (const match of query.matchAll(GST_STATUTE_ANYWHERE)) {
    const reference = getReference(match)
    if (reference !== 'outside' && namesStatute(match)) {
      return { statutePath: reference, name: match[0] }
    }
  }
  return undefined
}
