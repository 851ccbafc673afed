import { STATES } from '@kardhara/core/deadlines/states.ts'
import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { findMode } from '../layout/statistics.ts'
import type { State } from '@kardhara/core/deadlines/states.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

const FIRST_GST_DATE = '2017-07-01'
const MAX_NAME_WORD_COUNT = 10

const NUMBER_LABEL =
  /^\W?(?:advance ruling ?(?:\(appeal\))? ?no|(?:appeal )?o?rder(?:-in-appeal)?(?: no)?)[ .:/-]{0,4}(.{0,60}?\d.{0,60}?)(?: ?\b[dg]ated?\b.*)?$/im
/** A handwritten serial leaves stray symbols, an empty part or a broken year in the OCR text. */
const LEGIBLE_NUMBER =
  /^[A-Za-z\d][A-Za-z\d .-]*(?: ?\([A-Z]+\))?(?:\/[A-Za-z\d][A-Za-z\d -]*(?: ?\([A-Z]+\))?)+$/
const DATE_LABEL =
  /(?:\b[dg]ated? ?[:–-][ :–-]{0,3}|^(?:dated |the (?=\d)))(.{6,32})/gim
const COMPANY_SUFFIX = /^(?:limited|ltd|llp)\b/i

/** Finds the State named most often. Spaces are ignored, as in "TAMILNADU". */
export function findState(heading: string): State | undefined {
  const letters = heading.toLowerCase().replace(/[^a-z]/g, '')
  return findMode(
    STATES.flatMap((state) =>
      letters
        .split(state.toLowerCase().replaceAll(' ', ''))
        .slice(1)
        .map(() => state),
    ),
  )
}

export function normalizeRulingNumber(text: string): string {
  return text
    .replace(/[–—]/g, '-')
    .replace(/ ?([/-]) ?/g, '$1')
    .trim()
    .toUpperCase()
}

export function readRulingNumber(heading: string): string | undefined {
  const number = normalizeRulingNumber(NUMBER_LABEL.exec(heading)?.[1] ?? '')
  const hasYearAndSerial =
    /\b20\d\d\b/.test(number) && /(?:^|\/)(?:[A-Z-]+-)?\d{1,3}\b/.test(number)
  return hasYearAndSerial && LEGIBLE_NUMBER.test(number) ? number : undefined
}

/** Accepts only a date that starts right after its label, so that a half-legible day is not misread. */
export function readRulingDate(text: string): IsoDate | undefined {
  return [...text.matchAll(DATE_LABEL)]
    .flatMap(([, dateText = '']) =>
      findDates(dateText.replace('_', '')).slice(0, 1),
    )
    .find(({ start, date }) => start === 0 && date >= FIRST_GST_DATE)?.date
}

function takeName(text: string): string {
  const words: Array<string> = []
  for (const word of text.split(' ').slice(0, MAX_NAME_WORD_COUNT)) {
    if (/^(?:[–—]|Appellant:?|Applicant:?)$/.test(word)) continue
    if (!/^(?:[A-Z]|\([A-Z][a-z]+\)|&$|and$)/.test(word)) break
    words.push(word.replace(/[,’]+$/, ''))
    if (COMPANY_SUFFIX.test(word) || word.endsWith(',')) break
  }
  return words.join(' ').replace(/(?: and| &|\.)$/, '')
}

/** Takes the most frequent name and, since OCR loses spaces, its spelling with the most words. */
function chooseSpelling(names: Array<string>): string | undefined {
  const removeSpaces = (name: string) => name.replaceAll(' ', '')
  const letters = findMode(names.map(removeSpaces))
  return names
    .filter((name) => removeSpaces(name) === letters)
    .sort((a, b) => b.length - a.length)[0]
}

/** The heading's table interleaves the name with its labels, so every mention in `text` is compared. */
export function readApplicant(text: string): string | undefined {
  const names = [
    ...text.matchAll(
      /(?:\bM\/[sS]|(?<=[Aa]ppellant |[Aa]pplicant )Ms)\.? ?(?=(.{3,120}))/g,
    ),
  ]
    .map(([, rest = '']) => takeName(rest))
    .filter((name) => name.length > 2 && !/^M\/s/.test(name))
  const firstWord = names[0]?.replace(/^The /, '').slice(0, 5)
  if (firstWord)
    return chooseSpelling(names.filter((name) => name.includes(firstWord)))
  const labelled =
    /name (?:and address )?of (?:the )?(?:appellant|applicant)\W{1,5}(.{3,120})/i.exec(
      text,
    )
  return takeName(labelled?.[1] ?? '') || undefined
}
