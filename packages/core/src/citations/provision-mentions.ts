import { getLabelReadings } from '../library/clause-labels.ts'
import { matchAt, matchBefore } from './match-at.ts'
import type { ProvisionKind } from './citation.ts'

/** A provision's number as written, before its statute is known. */
export interface ProvisionMention {
  kind: ProvisionKind
  start: number
  end: number
  /** "74A", or a schedule's ordinal in digits. */
  number: string
  clauseRef: string
  isImplied: boolean
}

const MAX_RANGE_LENGTH = 30

const KEYWORD =
  /(?<![a-z]|sub\s?[-–]?\s?)(?:(sections?|secs?\b\.?|sec(?=\d)|u\/ss?\.?|§§?)|(rules?|u\/r\.?)|(schedules?))\s{0,3}(?:[-–:]\s?|no\.?\s?)?/gi
const LABEL = String.raw`\(\s?(?:\d{1,3}[a-z]?|[a-z]{1,2}|[ivx]{3,5}a?)\s?\)`
const NUMBER = new RegExp(
  String.raw`(\d{1,3}(?:-?(?!of|to|or|in|is)[a-z]{1,2}(?![a-z]))?)(?!\d|[./]\d|,\d{3})((?:\s?${LABEL}){0,5})`,
  'iy',
)
const SPACED_SUFFIX = /^(\d{1,3}) ([A-H])(?=\s?\(|\s(?:of|and|or)\b|[,;]|$)/
const SCHEDULE_NUMBER = /([ivx]{1,4}|\d{1,2})(?![a-z0-9]|\.\w)()/iy
const ORDINAL_SCHEDULE = /\b(first|second|third)\sschedule\b/gi
const SEPARATOR =
  /\s{0,2}(?:,\s{0,2}(?:and\s|or\s)?|(?:and\/or|and|or|&)\s{1,2}|(to)\s{1,2})/iy
const SIBLING_LABELS = new RegExp(
  String.raw`(?:\s?(?:,|and|or|&|to|\/)\s?(?:${LABEL}){1,3}){1,8}(?=\s{1,2}of\s)`,
  'iy',
)
const QUANTITY =
  /\s?(?:%|per\s?cent|days?|months?|years?|lakhs?|crores?|rupees|(?:st|nd|rd|th)\b)/iy
const PART_PREFIX = new RegExp(
  String.raw`\b(?:sub\s?[-–]?\s?(?:section|rule|clause)|clause|item)s?\s?((?:${LABEL}\s?){1,3})((?:(?:,|and|or|to|&)\s?${LABEL}\s?){0,8})\s?(?:of|to|in)\s{1,2}(?:the\s)?$`,
  'i',
)

const SCHEDULE_ORDINALS = ['first', 'second', 'third']

const removeSpaces = (text: string) => text.replace(/\s/g, '')

function readMention(
  text: string,
  index: number,
  kind: ProvisionKind,
): ProvisionMention | undefined {
  // "168 A" and "168-A" have the same length, so offsets are unaffected.
  const window = text.slice(index, index + 60).replace(SPACED_SUFFIX, '$1-$2')
  const pattern = kind === 'schedule' ? SCHEDULE_NUMBER : NUMBER
  const [matched, number = '', labels = ''] = matchAt(pattern, window, 0) ?? []
  if (!matched || Number.parseInt(number) === 0) return undefined
  return {
    kind,
    start: index,
    end: index + matched.length,
    number:
      kind === 'schedule'
        ? String(getLabelReadings(number)[0]?.ordinal ?? 0)
        : number,
    clauseRef: removeSpaces(labels),
    isImplied: false,
  }
}

/** Extends `mention` backwards over "clause (d) of sub-section (5) of". */
function includePartPrefixes(
  text: string,
  mention: ProvisionMention,
): ProvisionMention {
  let { start, clauseRef } = mention
  let isSinglePart = true
  for (let depth = 0; depth < 4; depth++) {
    const prefix = matchBefore(PART_PREFIX, text, start, 100)
    if (!prefix) break
    start -= prefix[0].length
    isSinglePart &&= !prefix[2]
    if (isSinglePart) clauseRef += removeSpaces(prefix[1] ?? '')
  }
  return { ...mention, start, clauseRef }
}

function expandRange(
  first: ProvisionMention,
  last: ProvisionMention,
): Array<ProvisionMention> {
  const firstNumber = Number.parseInt(first.number)
  const length = Number.parseInt(last.number) - firstNumber - 1
  if (length < 1 || length > MAX_RANGE_LENGTH) return []
  return Array.from({ length }, (_, offset) => ({
    kind: first.kind,
    start: first.end,
    end: last.start,
    number: String(firstNumber + offset + 1),
    clauseRef: '',
    isImplied: true,
  }))
}

/** Reads ", 74 and 76" after `first`. */
function readListTail(
  text: string,
  first: ProvisionMention,
): Array<ProvisionMention> {
  const mentions: Array<ProvisionMention> = []
  let previous = first
  for (;;) {
    const separator = matchAt(SEPARATOR, text, previous.end)
    if (!separator) return mentions
    const next = readMention(
      text,
      previous.end + separator[0].length,
      first.kind,
    )
    if (!next || matchAt(QUANTITY, text, next.end)) return mentions
    if (/\d(?:st|nd|rd|th)$/.test(next.number)) return mentions
    if (separator[1]) mentions.push(...expandRange(previous, next))
    mentions.push(next)
    previous = next
  }
}

function readMentionList(
  text: string,
  keyword: RegExpExecArray,
): Array<ProvisionMention> {
  const kind = keyword[1] ? 'section' : keyword[2] ? 'rule' : 'schedule'
  const first = readMention(text, keyword.index + keyword[0].length, kind)
  if (!first) return []
  first.start = keyword.index
  first.end += matchAt(SIBLING_LABELS, text, first.end)?.[0].length ?? 0

  const tail = readListTail(text, first)
  // After a singular keyword, a number is a list member only if a statute or nothing follows.
  const isList =
    /(?:[nec]s|ss|§§)\b|§§/i.test(keyword[0]) ||
    matchAt(
      /\s{1,2}(?:of|read|[a-z]{1,2}gst)\b|\??$/iy,
      text,
      tail.at(-1)?.end ?? 0,
    )
  return [includePartPrefixes(text, first), ...(isList ? tail : [])]
}

export function findProvisionMentions(text: string): Array<ProvisionMention> {
  const numbered = [...text.matchAll(KEYWORD)].flatMap((keyword) =>
    readMentionList(text, keyword),
  )
  const ordinals = [...text.matchAll(ORDINAL_SCHEDULE)].map(
    (match): ProvisionMention => ({
      kind: 'schedule',
      start: match.index,
      end: match.index + match[0].length,
      number: String(
        SCHEDULE_ORDINALS.indexOf(match[1]?.toLowerCase() ?? '') + 1,
      ),
      clauseRef: '',
      isImplied: false,
    }),
  )
  return [...numbered, ...ordinals].sort(
    (left, right) => left.start - right.start,
  )
}
