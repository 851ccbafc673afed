import { isNextLabel } from '../clause-labels.ts'
import { EditMismatchError } from '../table-kind.ts'
import { applyWordEdit } from '../word-edits.ts'
import type { TextSpan, WordEdit } from '../word-edits.ts'

/** A word edit, confined to the numbered item that `itemLabels` leads to: ["ii", "b"]. */
export interface TextEdit {
  itemLabels: Array<string>
  wordEdit: WordEdit
}

interface ItemMarker {
  label: string
  start: number
}

/** "(a)", "a)" or "ii." where it numbers an item and does not refer to one. */
const MARKER =
  /(?<!(?:clauses?|section|rule|item|column|paragraph|Explanation|Explanation \(\w+\)|\bat|\d) ?)(?<=^|[\s,;:)\p{Pd}])(?:\(([a-zA-Z]|[ivx]{1,5}|\d{1,3})\)|([a-h])\)|([ivx]{1,4}|[a-i])\.(?= ))(?! ?(?:,|of |and |or |to |above))/gu
/** A numeral in a list such as "i. IFO 180 CST ii. IFO 380 CST" may follow a figure. */
const MARKER_AFTER_FIGURE =
  /(?<=\d )\((\d{1,3}|[a-zA-Z]|[ivx]{1,5})\)(?= [A-Za-z])(?! (?:of|and|or|to) )/g

function findMarkers(text: string): Array<ItemMarker> {
  return [...text.matchAll(MARKER), ...text.matchAll(MARKER_AFTER_FIGURE)]
    .map((match) => ({
      label: match[1] ?? match[2] ?? match[3] ?? '',
      start: match.index,
    }))
    .sort((a, b) => a.start - b.start)
}

export function applyTextEdit(
  text: string,
  { itemLabels, wordEdit }: TextEdit,
): string {
  const [label, ...innerLabels] = itemLabels
  if (label === undefined) return applyWordEdit(text, wordEdit)
  const span = listItems(text).find((item) => item.label === label)
  if (!span) throw new EditMismatchError(`There is no item (${label}).`)
  const item = text.slice(span.start, span.end).trim()
  return [
    text.slice(0, span.start).trim(),
    applyTextEdit(item, { itemLabels: innerLabels, wordEdit }),
    text.slice(span.end),
  ]
    .filter((part) => part !== '')
    .join(' ')
}

/** Lists the numbered items of `text` at every depth. An item runs to the next label of its own or an outer list. */
export function listItems(text: string): Array<ItemMarker & TextSpan> {
  const items = findMarkers(text).map((marker) => ({
    ...marker,
    end: text.length,
  }))
  const openItems: typeof items = []
  for (const item of items) {
    const depth = openItems.findLastIndex(({ label }) =>
      isNextLabel(label, item.label),
    )
    for (const closed of depth === -1 ? [] : openItems.splice(depth))
      closed.end = item.start
    openItems.push(item)
  }
  return items
}

/** Starts a line at each numbered item, proviso and Explanation. */
export function breakIntoLines(text: string): string {
  const markers = findMarkers(text)
  const starts = markers.length > 1 ? markers.map(({ start }) => start) : []
  return [0, ...starts]
    .map((start, index) => text.slice(start, starts[index]).trim())
    .join('\n')
    .replace(/(?<=^\(\w{1,5}\))\n/gm, ' ')
    .replace(
      /(?<!\bin|\bthe) (?=Explanation ?\d? ?[.:\p{Pd}]|Provided )/gu,
      '\n',
    )
    .trim()
}
