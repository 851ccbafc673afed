import type { IsoDate } from '../format/dates.ts'

export const CASE_CATEGORIES = [
  'advance_ruling',
  'appellate_advance_ruling',
  'writ_petition',
  'anti_profiteering',
  'tribunal',
  'supreme_court',
  'other',
] as const
export type CaseCategory = (typeof CASE_CATEGORIES)[number]

export const APPEAL_OUTCOMES = [
  'affirmed',
  'reversed',
  'modified',
  'remanded',
] as const
export type AppealOutcome = (typeof APPEAL_OUTCOMES)[number]

/** A decision that a case was appealed from. It need not be held. */
export interface LowerDecision {
  /** The path that the decision has, or would have if it were imported. */
  path: string
  forum: string
  number: string | null
  decidedOn: IsoDate | null
  outcome: AppealOutcome | null
}

/** The day of decision is the resource's `issuedOn`. */
export interface CaseDetail {
  category: CaseCategory
  forum: string
  partiesLabel: string
  appealedFrom: Array<LowerDecision>
}

export interface AppealTreeNode {
  path: string
  /** False for a decision known only by citation, which has no page. */
  isHeld: boolean
  title: string | null
  forum: string
  number: string | null
  decidedOn: IsoDate | null
}

export interface AppealTree {
  nodes: Array<AppealTreeNode>
  edges: Array<{
    higherPath: string
    lowerPath: string
    outcome: AppealOutcome | null
  }>
}
