import { normalizeWords } from '../word-edits.ts'
import { EXPLANATION, OPENING_PARAGRAPH } from './goods-table.ts'
import { breakIntoLines, listItems } from './item-edits.ts'
import type { EntryNote } from '@kardhara/core/rates/rate-version.ts'
import type { Cells, GoodsPassage } from './goods-table.ts'

const PACKAGING =
  /(?<!whether or not )(?:other than (?:those )?)?pre-? ?packaged and labell?ed(?=\.?$)/i
const PRICE_THRESHOLD =
  /(?:retail )?sale (?:value|price) (?:not )?exceeding Rs\.? ?[\d,]+ per (?:piece|pair)/i
const DEFINED_TERM =
  /^\(\w+\) ?(?:For the purposes of this notification, )?(?:the (?:phrase|expression|words?) )?[“"‘]([^”"’]{1,40})[”"’](?!,)/i
const INLINE_TERM =
  /the expression [“"]([^”"]{1,40})[”"] means|the value that represents the (margin)/

export function getPassageText(
  passages: Array<GoodsPassage>,
  name: string,
): string {
  return passages.find((passage) => passage.name === name)?.text ?? ''
}

/** Returns the conditions of a row in the notification's own words. */
export function readCondition(
  passages: Array<GoodsPassage>,
  cells: Cells,
): string | null {
  const { condition = '', description = '', recipient } = cells
  const valuation = /on the value that represents? [^,]+/.exec(
    getPassageText(passages, OPENING_PARAGRAPH),
  )?.[0]
  const provisos = passages.filter(
    ({ name, text }) =>
      name.startsWith('Paragraph') && /shall not apply/.test(text),
  )
  const parts = [
    findQualifier(description),
    valuation,
    recipient && `when supplied to: ${recipient}`,
    getPassageText(passages, `Condition ${condition}`) ||
      condition.replace(/^(?:-|nil)$/i, ''),
    ...provisos.map(({ text }) => text),
  ].flatMap((part) =>
    part ? part.charAt(0).toUpperCase() + part.slice(1) : [],
  )
  return (
    parts
      .map((part) => breakIntoLines(part.replace(/^I\./, 'i.')))
      .join('\n') || null
  )
}

/**
 * Finds a packaging or price test that governs the whole description. One that
 * stands in an exclusion, or in one of several limbs, does not.
 */
function findQualifier(description: string): string | undefined {
  const mainText = description
    .replace(/\([^()]*\)/g, '')
    .replace(/\[[^[\]]*\]/g, '')
    .trim()
  if (/[;[(]/.test(mainText)) return undefined
  const threshold = PRICE_THRESHOLD.exec(mainText)
  if (threshold) {
    return /other than|except/i.test(mainText.slice(0, threshold.index))
      ? undefined
      : threshold[0]
  }
  return PACKAGING.exec(mainText)?.[0]
}

/** Returns a function that selects the definitions and lists on which a row depends. */
export function createNoteSelector(
  passages: Array<GoodsPassage>,
): (cells: Cells) => Array<EntryNote> {
  const opening = normalizeWords(getPassageText(passages, OPENING_PARAGRAPH))
  const definitions = listDefinitions(getPassageText(passages, EXPLANATION))
  const attachments = passages
    .filter(({ name }) => /^(?:List|Annexure)/.test(name))
    .map(({ name, text }) => ({
      reference: new RegExp(
        String.raw`\b${name.replace(' ', '[ -]*')}\b(?![ -]*(?:\d|[IV]+\b))`,
        'i',
      ),
      note: { label: name, text: breakIntoLines(text) },
    }))

  return ({ description = '', rate = '' }) => {
    const words = normalizeWords(description) + opening
    // A one-letter term is a symbol in the rate: "0.32R per unit".
    const usesTerm = ({ label }: EntryNote) =>
      label.length === 1
        ? rate.includes(`${label} per`)
        : words.includes(normalizeWords(label))
    return [
      ...definitions.filter(usesTerm),
      ...attachments
        .filter(({ reference }) => reference.test(description))
        .map(({ note }) => note),
    ]
  }
}

function listDefinitions(explanation: string): Array<EntryNote> {
  const createNote = (term: string | undefined, text: string) =>
    term
      ? [
          {
            label: term.charAt(0).toUpperCase() + term.slice(1).trimEnd(),
            text: breakIntoLines(text),
          },
        ]
      : []
  const definitions = listItems(explanation).flatMap(({ start, end }) => {
    const text = explanation.slice(start, end)
    return createNote(DEFINED_TERM.exec(text)?.[1], text)
  })
  if (definitions.length > 0) return definitions
  return createNote(
    INLINE_TERM.exec(explanation)?.slice(1).find(Boolean),
    explanation,
  )
}
