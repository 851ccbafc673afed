import type { IsoDate } from '../format/dates.ts'
import type { AmendmentNote } from './amendment-notes.ts'
import type { Block } from './blocks.ts'
import type { CaseDetail } from './cases.ts'
import type { OutgoingLink } from './links.ts'
import type { ResourceType } from './resource.ts'

export interface ProvisionDetail {
  /** The edition's "as amended up to" date. */
  editionDate: IsoDate
  /** "Chapter V"; "Schedules" for a schedule. */
  chapterLabel: string
  chapterTitle: string
  isOmitted: boolean
  /** True when the whole provision awaits commencement. */
  isNotInForce: boolean
  /** How much text this edition has lost without a note of omission. */
  textLoss: 'none' | 'partial' | 'total'
}

/** Everything that an importer or an editor supplies for one resource. */
export interface ResourceContent {
  path: string
  type: ResourceType
  number: string | null
  title: string
  blocks: Array<Block>
  issuedOn: IsoDate | null
  issuer: string | null
  links: Array<OutgoingLink>
  amendmentNotes: Array<AmendmentNote>
  /** The list filter's value: a notification or circular series, or the name of an FAQ book or kind of order. */
  series?: string
  /** The statute of a provision, or the nearest code above a code. */
  parentPath?: string
  /** Position among the children of `parentPath`, or within `series`. */
  sortOrder?: number
  /** Headings above the resource, outermost first: an FAQ's chapter, a code's parents. */
  contextHeadings?: Array<string>
  officialUrl?: string
  /** The day a notification or order starts, where it is not the day of issue. */
  effectiveFrom?: IsoDate
  /** The last day of a rate entry, or of a document that lapses by its own terms. */
  effectiveTo?: IsoDate
  /** Set by an editor when no held document withdraws the resource. */
  isWithdrawn?: boolean
  /** True for a record whose text is not held. */
  isReferenceOnly?: boolean
  /** True when the text came from OCR. */
  isMachineRead?: boolean
  provision?: ProvisionDetail
  caseDetail?: CaseDetail
}

/** What editors changed by hand. A later import leaves all of it in place. */
export interface EditorOverrides {
  fields: Array<Exclude<keyof ResourceContent, 'links'>>
  addedLinks: Array<OutgoingLink>
  removedLinks: Array<OutgoingLink>
  isUnpublished: boolean
}
