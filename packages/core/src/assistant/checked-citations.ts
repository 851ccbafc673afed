import type { IsoDate } from '../format/dates.ts'
import type { DisplayStatus, ResourceSummary } from '../library/resource.ts'

export type CitationVerdict =
  | DisplayStatus
  | 'ambiguous'
  | 'not_in_library'
  | 'clause_not_found'
  | 'outside_gst'

/** The latest document that changed what is cited. */
export interface CitationChange {
  label: string
  /** Null when the library has no page for it. */
  path: string | null
  date: IsoDate | null
}

export interface CheckedCitation {
  key: string
  /** The words of the first occurrence. */
  citedText: string
  occurrenceCount: number
  verdict: CitationVerdict
  clauseRef: string
  /** The target, or the candidates of an ambiguous citation. Each `path` ends in the clause's anchor. */
  resources: Array<ResourceSummary>
  change: CitationChange | null
  /** A provision's "as amended up to" date. */
  editionDate: IsoDate | null
}
