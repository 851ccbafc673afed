import type { ResourceSummary } from '../library/resource.ts'

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

/** For a typed citation of a clause, `path` ends in that clause's anchor. */
export interface SearchResult extends ResourceSummary {
  snippet: string
  /** Sorted, non-overlapping ranges of `snippet`. */
  snippetHighlights: Array<TextRange>
  titleHighlights: Array<TextRange>
  /** The URL fragment of the matching passage, or null for the top of the page. */
  anchor: string | null
  /** True when the query cites this resource by number. */
  isCited: boolean
}

export interface SearchResponse {
  results: Array<SearchResult>
  /** The number of relevant results over all pages. */
  totalCount: number
  nextPage: number | null
  /** The query that was searched, when spelling correction changed it. */
  correctedQuery: string | null
  /** The candidates of an ambiguous citation such as "19/2025". They also lead `results`. */
  citationChoices: Array<ResourceSummary>
}

export interface SearchSuggestions {
  /** Whole queries that complete the typed text. */
  completions: Array<string>
  results: Array<SearchResult>
}

/** Returns the address that opens `result` at its matching passage. */
export function getResultHref(
  result: Pick<SearchResult, 'path' | 'anchor'>,
): string {
  return result.anchor === null || result.path.includes('#')
    ? result.path
    : `${result.path}#${result.anchor}`
}

export interface TextSegment {
  text: string
  isHighlighted: boolean
}

/** Splits `text` at the boundaries of `highlights`, for rendering. */
export function splitHighlights(
  text: string,
  highlights: ReadonlyArray<TextRange>,
): Array<TextSegment> {
  const segments: Array<TextSegment> = []
  let offset = 0
  for (const { start, end } of highlights) {
    segments.push(
      { text: text.slice(offset, start), isHighlighted: false },
      { text: text.slice(start, end), isHighlighted: true },
    )
    offset = end
  }
  segments.push({ text: text.slice(offset), isHighlighted: false })
  return segments.filter((segment) => segment.text !== '')
}
