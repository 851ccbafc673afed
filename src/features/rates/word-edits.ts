import { EditMismatchError } from './table-kind.ts'

/** With `isEverywhere` ("wherever they occur"), every occurrence is edited. Otherwise there must be one. */
export type WordEdit =
  /** An empty `replacement` omits the words. */
  | {
      type: 'substitute'
      words: string
      replacement: string
      isEverywhere?: boolean
      /** Selects one of several occurrences, counted from 1. */
      occurrence?: number
    }
  | {
      type: 'insert'
      side: 'before' | 'after'
      words: string
      insertion: string
      isEverywhere?: boolean
    }
  | {
      type: 'substitutePortion'
      firstWords: string
      lastWords: string
      replacement: string
    }
  | { type: 'append'; insertion: string }
  | { type: 'replaceAll'; replacement: string }

export interface TextSpan {
  start: number
  end: number
}

/** Returns `text` with the edit made, or throws `EditMismatchError`. */
export function applyWordEdit(text: string, edit: WordEdit): string {
  switch (edit.type) {
    case 'replaceAll':
      return edit.replacement
    case 'append':
      return joinFragments([text, edit.insertion])
    case 'substitute':
      return locateWords(
        text,
        edit.words,
        edit.isEverywhere || edit.occurrence !== undefined,
      )
        .filter((_, index) => (edit.occurrence ?? index + 1) === index + 1)
        .reduceRight(
          (edited, span) => replaceSpan(edited, span, edit.replacement),
          text,
        )
    case 'insert':
      return locateWords(text, edit.words, edit.isEverywhere).reduceRight(
        (edited, span) => {
          const offset = edit.side === 'before' ? span.start : span.end
          return replaceSpan(
            edited,
            { start: offset, end: offset },
            edit.insertion,
          )
        },
        text,
      )
    case 'substitutePortion': {
      const [first] = locateWords(text, edit.firstWords, true)
      const rest = text.slice(first.start)
      const [last] = locateWords(rest, edit.lastWords)
      const span = { start: first.start, end: first.start + last.end }
      return replaceSpan(text, span, edit.replacement)
    }
  }
}

/**
 * Finds whole-word occurrences of `words`, ignoring case, spacing and punctuation,
 * which notifications rarely quote exactly. A span includes the punctuation at
 * either end that `words` also has.
 */
export function findWords(text: string, words: string): Array<TextSpan> {
  const characters = [...text.matchAll(/[a-z0-9]/gi)]
  const haystack = normalizeWords(text)
  const needle = normalizeWords(words)
  if (needle === '')
    return text === words ? [{ start: 0, end: text.length }] : []
  const marks = words.replace(/\s/g, '').split(/[a-z0-9]/i)
  const leadingMarks = [...(marks[0] ?? '')].reverse()
  const trailingMarks = [...(marks.at(-1) ?? '')]

  const spans: Array<TextSpan> = []
  let index = haystack.indexOf(needle)
  while (index !== -1) {
    const first = characters[index]?.index ?? 0
    const last = characters[index + needle.length - 1]?.index ?? 0
    const isWhole = isBoundary(text, first) && isBoundary(text, last + 1)
    if (isWhole) {
      spans.push({
        start: extendOverMarks(text, first, leadingMarks, -1),
        end: extendOverMarks(text, last, trailingMarks, 1) + 1,
      })
    }
    index = haystack.indexOf(needle, index + (isWhole ? needle.length : 1))
  }
  return spans
}

/** Reduces `text` to its lower-case letters and digits, for comparison. */
export function normalizeWords(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toLowerCase()
}

function locateWords(
  text: string,
  words: string,
  isEverywhere = false,
): [TextSpan, ...Array<TextSpan>] {
  const spans = findWords(text, words)
  // Case and punctuation tell "(a)" from the article, and "Parts" from "parts".
  const exactSpans = spans.filter(
    ({ start, end }) =>
      text.slice(start, end).replace(/\s/g, '') === words.replace(/\s/g, ''),
  )
  const isLabel = /^\(\w+\)/.test(words)
  const [first, ...others] =
    exactSpans.length > 0 && (isLabel || !isEverywhere) ? exactSpans : spans
  if (!first) {
    throw new EditMismatchError(`The words "${words}" are not in the entry.`)
  }
  if (others.length > 0 && !isEverywhere) {
    throw new EditMismatchError(
      `The words "${words}" occur ${others.length + 1} times in the entry.`,
    )
  }
  return [first, ...others]
}

function isBoundary(text: string, offset: number): boolean {
  const pair = text.slice(Math.max(offset - 1, 0), offset + 1)
  return !/^(?:[a-z]{2}|\d{2})$/i.test(pair)
}

function extendOverMarks(
  text: string,
  offset: number,
  marks: Array<string>,
  step: 1 | -1,
): number {
  let extent = offset
  for (const mark of marks) {
    const next = extent + (text[extent + step] === ' ' ? 2 * step : step)
    if (normalizeMark(text[next] ?? '') === normalizeMark(mark)) extent = next
  }
  return extent
}

function normalizeMark(mark: string): string {
  return mark
    .replace(/[[{]/, '(')
    .replace(/[\]}]/, ')')
    .replace(/[‘’“”']/, '"')
    .replace(/\p{Pd}/u, '-')
}

function replaceSpan(
  text: string,
  span: TextSpan,
  replacement: string,
): string {
  return joinFragments([
    text.slice(0, span.start),
    replacement,
    text.slice(span.end),
  ])
}

function joinFragments(fragments: Array<string>): string {
  return fragments
    .map((fragment) => fragment.trim())
    .filter((fragment) => fragment !== '')
    .reduce((joined, fragment) => {
      if (/(?:^|[([])$/.test(joined.slice(-1)))
        return joined + fragment.replace(/^[,;] ?/, '')
      if (/^[,;.:)\]]/.test(fragment))
        return joined.replace(/[,;]$/, '') + fragment
      return `${joined} ${fragment}`
    }, '')
}
