import type { IsoDate } from '../format/dates.ts'

export const LINK_RELATIONS = [
  'related',
  'issued_under',
  'interprets',
  'amends',
  'supersedes',
  'rescinds',
] as const
export type LinkRelation = (typeof LINK_RELATIONS)[number]

/** A link names its target by path, so it resolves whenever the target arrives. */
export interface OutgoingLink {
  relation: LinkRelation
  /** Without an anchor. */
  path: string
  /** The cited clauses of the target, such as "(5)(d)". Empty or absent means the whole target. */
  clauseRefs?: Array<string>
  /** The day an amendment, supersession or rescission starts, where it is not the day of issue. */
  effectiveFrom?: IsoDate | null
}
