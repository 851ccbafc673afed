import { POSTING_BYTE_LENGTH } from './postings.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { PostingRow } from './index-store.ts'

/** The posting lists share one buffer, since a buffer for each would take more memory than the postings. */
export interface PostingBlock {
  segment: number
  type: ResourceType
  entries: Buffer
  byteRangesByTerm: Map<string, { start: number; end: number }>
}

export interface TermFrequency {
  term: string
  type: ResourceType
  passageCount: number
}

export function decodePostingBlock(
  segment: number,
  row: {
    type: ResourceType
    terms: Array<string>
    byteLengths: Array<number>
    entries: Buffer
  },
): PostingBlock {
  const byteRangesByTerm: PostingBlock['byteRangesByTerm'] = new Map()
  let start = 0
  for (const [index, term] of row.terms.entries()) {
    const end = start + (row.byteLengths[index] ?? 0)
    byteRangesByTerm.set(term, { start, end })
    start = end
  }
  return { segment, type: row.type, entries: row.entries, byteRangesByTerm }
}

export function listTermFrequencies(
  blocks: ReadonlyArray<PostingBlock>,
  terms: ReadonlyArray<string>,
): Array<TermFrequency> {
  return [...new Set(terms)].flatMap((term) => {
    const countsByType = new Map<ResourceType, number>()
    for (const { type, byteRangesByTerm } of blocks) {
      const range = byteRangesByTerm.get(term)
      if (!range) continue
      const postingCount = (range.end - range.start) / POSTING_BYTE_LENGTH
      countsByType.set(type, (countsByType.get(type) ?? 0) + postingCount)
    }
    return [...countsByType].map(([type, passageCount]) => ({
      term,
      type,
      passageCount,
    }))
  })
}

export function listPostings(
  blocks: ReadonlyArray<PostingBlock>,
  terms: ReadonlyArray<string>,
  types: ReadonlyArray<ResourceType>,
): Array<PostingRow> {
  const rows: Array<PostingRow> = []
  for (const { segment, type, entries, byteRangesByTerm } of blocks) {
    if (!types.includes(type)) continue
    for (const term of terms) {
      const range = byteRangesByTerm.get(term)
      if (range)
        rows.push({
          term,
          type,
          segment,
          entries: entries.subarray(range.start, range.end),
        })
    }
  }
  return rows
}
