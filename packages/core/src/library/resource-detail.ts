import type { IsoDate } from '../format/dates.ts'
import type { AmendmentNote } from './amendment-notes.ts'
import type { Block } from './blocks.ts'
import type { AppealTree, CaseDetail } from './cases.ts'
import type { LinkRelation } from './links.ts'
import type { ProvisionDetail } from './resource-content.ts'
import type { ResourceSummary, ResourceType } from './resource.ts'

/** A document that amends, supersedes or rescinds the open one. */
export interface StatusCause {
  relation: 'amends' | 'supersedes' | 'rescinds'
  effectiveFrom: IsoDate | null
  resource: ResourceSummary
}

/** A provision that the open FAQ, circular or case relies on, amended after its date. */
export interface LaterAmendment {
  provision: ResourceSummary
  clauseRefs: Array<string>
  changedOn: IsoDate
}

export interface RelatedResource extends ResourceSummary {
  relation: LinkRelation
  /** `outgoing` when the open resource is the link's source. */
  direction: 'outgoing' | 'incoming'
}

export interface ResourceDetail extends ResourceSummary {
  /** Citation spans are limited to published targets. */
  blocks: Array<Block>
  /** `sourcePath` is null unless the source is published. */
  amendmentNotes: Array<AmendmentNote>
  contextHeadings: Array<string>
  series: string | null
  effectiveFrom: IsoDate | null
  officialUrl: string | null
  /** Server-relative URL of the original file. */
  officialCopyUrl: string | null
  isReferenceOnly: boolean
  isMachineRead: boolean
  provision: ProvisionDetail | null
  /** Newest first. */
  editionDates: Array<IsoDate>
  caseDetail: Omit<CaseDetail, 'appealedFrom'> | null
  appealTree: AppealTree | null
  statusCauses: Array<StatusCause>
  laterAmendments: Array<LaterAmendment>
  /** Notifications that changed the Rules after this rule's edition date, and so are not in its text. */
  unconsolidatedAmendments: Array<ResourceSummary>
  relatedCounts: Partial<Record<ResourceType, number>>
  previous: ResourceSummary | null
  next: ResourceSummary | null
  updatedAt: string
}

export interface OutlineProvision extends ResourceSummary {
  clauses: Array<{ anchor: string; label: string; excerpt: string }>
}

export interface OutlineChapter {
  label: string
  title: string
  provisions: Array<OutlineProvision>
}

export interface StatuteOutline {
  editionDate: IsoDate | null
  chapters: Array<OutlineChapter>
}
