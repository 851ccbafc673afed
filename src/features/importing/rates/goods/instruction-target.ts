import { findDates } from '@kardhara/core/format/parse-dates.ts'
import {
  EXPLANATION,
  OPENING_PARAGRAPH,
} from '#/features/rates/goods/goods-table.ts'
import { simplifyWording } from '../word-edit-reader.ts'
import { SERIAL_PATTERN, normalizeSerial } from './goods-rows.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { SerialRange } from '#/features/rates/goods/goods-table.ts'

/** The place that an instruction names, and what is left of its words. */
export interface InstructionTarget {
  effectiveFrom: IsoDate | null
  schedule: string | null
  /** Each list of serials that the instruction mentions, in order. */
  serialLists: Array<Array<SerialRange>>
  columns: Array<number>
  passageName: string | null
  itemLabels: Array<string>
  /** The action in canonical form, such as "after serial inserted" or "in serial for entry {0} substituted". */
  action: string
}

const SERIAL_LIST = new RegExp(
  String.raw`(?:S[lr]?\.? ?Nos?\b\.?|[Ss]erial (?:[Nn]umbers?|[Nn]os?\.?)) ?(${SERIAL_PATTERN}(?:(?:,? ?(?:and|to|&) | ?, ?| )${SERIAL_PATTERN})*)(?: in column \(1\))?`,
  'g',
)
const SERIAL_RANGE = new RegExp(
  `(${SERIAL_PATTERN})(?: to (${SERIAL_PATTERN}))?`,
  'g',
)
const SCHEDULE =
  /\b(in|after|for|before)? ?(?:the )?Schedule[\s\p{Pd}]*([IVX]+)\b(?:[\s\p{Pd}]*[\d.]+ ?%)?/giu
const COLUMNS =
  /\b(?:in|under) columns? (?:no\. )?\(?(\d)\)?(?: and \((\d)\))?/gi
const ITEM =
  /\b(?:the )?(?:entry against )?(?:sub-?)?(?:clause|item|point|entry(?= \())(?: number)? ((?:\(\w{1,5}\) ?)+|\d+|[ivx]+\b)/g
const PASSAGE =
  /\b(?:in|against) (?:the )?(opening paragraph|explanation|(?:list|condition|paragraph) (?:No\. )?\d|annexure(?:[ -][IVX]+\b)?)/gi
const START_DATE = /with effect from (?:the )?[^,]{4,25},? ?20\d\d/i

/** Words that add nothing once the place is known. */
const FILLERS = [
  /(?:at|on) page \d+(?: (?:in |after )?line \d+)?/g,
  /in the said notification|(?:in|after) (?:the )?(?:schedule|table)\b/g,
  /(?:and|after) (?:the )?(?:corresponding )?entries (?:(?:relating|related) )?(?:thereto|thereof|the\b)|and the proviso appended to it/g,
  /(?:the )?following(?: (?:sl? nos?|serial|numbers?|and|the|corresponding|entry|entries|thereto|items?|sub|clauses?|proviso|explanation|annexures?))*/g,
  /shall (?:respectively )?be (?:deemed to have been )?|namely|\bthe\b/g,
]

export function readTarget(wording: string): InstructionTarget {
  const target: InstructionTarget = {
    effectiveFrom: null,
    schedule: null,
    serialLists: [],
    columns: [],
    passageName: null,
    itemLabels: [],
    action: '',
  }
  const remainder = wording
    .replace(START_DATE, (match) => {
      target.effectiveFrom = findDates(match)[0]?.date ?? null
      return target.effectiveFrom ? ' ' : match
    })
    .replace(PASSAGE, (_, name: string) => {
      target.passageName = formatPassageName(name)
      return ' '
    })
    .replace(SERIAL_LIST, (_, list: string) => {
      target.serialLists.push(parseSerialList(list))
      return ' serial '
    })
    .replace(SCHEDULE, (_, preposition: string | undefined, name: string) => {
      if (/after|before/i.test(preposition ?? '')) return ' '
      target.schedule = name.toUpperCase()
      return /in/i.test(preposition ?? '')
        ? ' '
        : ` ${preposition ?? ''} whole schedule `
    })
    .replace(COLUMNS, (_, first: string, second: string | undefined) => {
      target.columns.push(Number(first), ...(second ? [Number(second)] : []))
      return ' '
    })
    .replace(ITEM, (_, labels: string) => {
      target.itemLabels.push(...(labels.match(/\w+/g) ?? []))
      return ' item '
    })
    .replace(/for (?:the )?entr(?:y|ies)\b(?! ?\{)/gi, 'for cell')
    .replace(/in the entry\b/gi, ' ')

  target.action = FILLERS.reduce(
    (action, filler) => action.replace(filler, ' '),
    simplifyWording(remainder),
  )
    .replace(/\bagainst\b/g, 'in')
    .replace(/\badded\b/g, 'inserted')
    .replace(/\bdeleted\b/g, 'omitted')
    .replace(/\s+/g, ' ')
    .trim()
  return target
}

function parseSerialList(list: string): Array<SerialRange> {
  return [...list.matchAll(SERIAL_RANGE)].map(
    ([, first = '', last = first]) => ({
      first: normalizeSerial(first),
      last: normalizeSerial(last),
    }),
  )
}

function formatPassageName(name: string): string {
  if (/^opening/i.test(name)) return OPENING_PARAGRAPH
  if (/^explanation/i.test(name)) return EXPLANATION
  const [word = '', number] = name.replace('No. ', '').split(/[ -]/)
  const title = word.charAt(0).toUpperCase() + word.slice(1).toLowerCase()
  return number ? `${title} ${number}` : title
}
