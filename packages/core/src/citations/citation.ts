import type { StatutePath } from '../library/statutes.ts'

export type ProvisionKind = 'section' | 'rule' | 'schedule'
export type DocumentKind = 'notification' | 'circular' | 'order'
export type CitationKind = ProvisionKind | DocumentKind

export interface CitationTarget {
  /**
   * `matched`: `paths` holds the one target. `ambiguous`: `paths` holds the
   * candidates, likeliest first. `outside`: not central GST law, so no paths.
   */
  resolution: 'matched' | 'ambiguous' | 'outside'
  /** Without anchors. A path is well formed, but the library need not hold it. */
  paths: Array<string>
}

export interface Citation extends CitationTarget {
  kind: CitationKind
  start: number
  end: number
  /** The end of the statute or series name that qualifies the citation, else `end`. */
  qualifiedEnd: number
  /** "(2)(aa)", or "" for the whole target. */
  clauseRef: string
  /** True for the unwritten members of a range, which share the span of its "to". */
  isImplied: boolean
}

export interface CitationContext {
  /** The statute that a bare "section N", "rule N" or "the Act" belongs to. */
  statutePath?: StatutePath
  /** True for a text, such as a rate notification, whose "Schedule I" is its own. */
  hasOwnSchedules?: boolean
}

export const OUTSIDE_TARGET: CitationTarget = {
  resolution: 'outside',
  paths: [],
}
