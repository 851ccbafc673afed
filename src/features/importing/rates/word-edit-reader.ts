import type { WordEdit } from '#/features/rates/word-edits.ts'
import type { MaskedText } from './instruction-quotations.ts'

const NOUN = String.raw`(?:words?|figures?|brackets?|letters?|symbols?|commas?|phrases?|numbers?|expressions?|entry|entries)`
/** "the words, brackets and figures" before a quotation. */
const QUOTATION_PREFIX = new RegExp(
  String.raw`(?:the )?(?:end of )?(?:${NOUN} (?:and )?(?:the )?){0,7}(?:in the brackets )?(?=\{\d)`,
  'g',
)
const EVERYWHERE =
  / (?:wherever|at (?:both|all) (?:the )?places(?: where)?)(?: (?:it|they) (?:occurs?|appears?)| occurring)?/

/** Lower-cases `wording` and removes punctuation and the nouns that introduce quotations. */
export function simplifyWording(wording: string): string {
  return wording
    .toLowerCase()
    .replace(/\{\d+\}/g, ' $& ')
    .replace(/(?:[\s,;:’\p{Pd}]|\.(?!\d)|(?<!\d)\.)+/gu, ' ')
    .replace(QUOTATION_PREFIX, '')
    .trim()
}

/**
 * Reads an instruction that edits quoted words, and ignores where it says they are.
 * Returns undefined unless the instruction's every quotation is accounted for.
 */
export function readWordEdits({
  wording,
  quotations,
  insertion,
}: MaskedText): Array<WordEdit> | undefined {
  const simplified = simplifyWording(wording)
  const isEverywhere = EVERYWHERE.test(simplified)
  const phrase = simplified
    .replace(EVERYWHERE, '')
    .replace(/(?<=\}) in column \(?\d\)?/, '')
  const operands = insertion === '' ? quotations : [...quotations, insertion]
  const [first = '', second = '', third = ''] = operands
  const matches = (operandCount: number, pattern: RegExp) =>
    operands.length === operandCount && pattern.test(phrase)
  const createSubstitution = (
    words: string,
    replacement: string,
  ): WordEdit => ({
    type: 'substitute',
    words,
    replacement,
    isEverywhere,
  })

  if (
    matches(
      3,
      /for the portion beginning with \{0\} and ending with \{1\} .*substituted/,
    )
  ) {
    return [
      {
        type: 'substitutePortion',
        firstWords: first,
        lastWords: second,
        replacement: third,
      },
    ]
  }
  if (
    matches(
      3,
      /for \{0\} and \{1\} \{2\} shall (?:respectively )?be substituted/,
    )
  ) {
    return [createSubstitution(first, third), createSubstitution(second, third)]
  }
  // The preposition decides: "for X, Y shall be added" is printed for a substitution.
  if (
    matches(
      2,
      /for \{0\} (?:read \{1\}|(?:\{1\}|the following.*) shall be (?:substituted|added))/,
    )
  ) {
    return [createSubstitution(first, second)]
  }
  if (
    matches(
      2,
      /(?:after|before) \{0\} (?:insert \{1\}|(?:\{1\}|the following.*) shall (?:respectively )?be (?:inserted|added))/,
    )
  ) {
    const side = phrase.includes('before {0}') ? 'before' : 'after'
    return [
      { type: 'insert', side, words: first, insertion: second, isEverywhere },
    ]
  }
  if (matches(1, /\{0\} shall be (?:omitted|deleted)|omit \{0\}/)) {
    return [createSubstitution(first, '')]
  }
  if (
    matches(
      1,
      /(?:at|in) the end.* (?:inserted|added)|(?:inserted|added) (?:at|in) the end/,
    )
  ) {
    return [{ type: 'append', insertion: first }]
  }
  return undefined
}
