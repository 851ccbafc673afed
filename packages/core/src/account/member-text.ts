import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme'
import { z } from 'zod'

export interface LengthRange {
  min: number
  max: number
}

// The longest emoji sequences take 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16

// Control characters other than tab and newline, bidirectional overrides and lone surrogates.
const UNSAFE_CHARACTERS = /[^\P{Cc}\t\n]|[\u202a-\u202e\u2066-\u2069]|\p{Cs}/gu
const VISIBLE_CHARACTER = /[\p{L}\p{N}\p{P}\p{S}]/u

/** Counts characters as people do: "क्षि" and a family emoji are one each. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim())
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = splitGraphemes(name)
  return firstCharacter.toUpperCase()
}

/** Builds the `counter` of a text field. */
export function buildCounter(text: string, { max }: LengthRange) {
  return { count: countCharacters(text), limit: max }
}

function normalizeParagraphs(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSAFE_CHARACTERS, '').trim()
}

function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\s+/g, ' ')
}

function createTextSchema(
  normalize: (text: string) => string,
  { min, max }: LengthRange,
  error: string,
) {
  return z
    .string()
    .overwrite(normalize)
    .refine((text) => {
      if (text.length > max * MAX_CODE_UNITS_PER_CHARACTER) return false
      const length = countCharacters(text)
      return length >= min && length <= max && VISIBLE_CHARACTER.test(text)
    }, error)
}

/** Validates one line of a member's plain text. */
export function createLineSchema(range: LengthRange, error: string) {
  return createTextSchema(normalizeLine, range, error)
}

/** Validates a member's plain text, keeping its line breaks. */
export function createParagraphsSchema(range: LengthRange, error: string) {
  return createTextSchema(normalizeParagraphs, range, error)
}
