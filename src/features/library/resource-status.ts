import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { AppealOutcome } from '@kardhara/core/library/cases.ts'
import type { ProvisionDetail } from '@kardhara/core/library/resource-content.ts'
import type { StatusCause } from '@kardhara/core/library/resource-detail.ts'
import type {
  DisplayStatus,
  ResourceStatus,
  ResourceType,
} from '@kardhara/core/library/resource.ts'

export interface StatusFacts {
  type: ResourceType
  isPublished: boolean
  isReferenceOnly: boolean
  isWithdrawn: boolean
  effectiveFrom: IsoDate | null
  effectiveTo: IsoDate | null
  provision: ProvisionDetail | null
  newestEditionDate: IsoDate | null
  statusCauses: Array<StatusCause>
  /** The outcome of the latest appeal from this decision that still stands. */
  appealOutcome: AppealOutcome | null
}

const DATED_TYPES: ReadonlyArray<ResourceType> = ['faq', 'case_law', 'news']

function deriveStatus(facts: StatusFacts, today: IsoDate): ResourceStatus {
  if (!facts.isPublished) return 'draft'
  const relations = facts.statusCauses
    .filter((cause) => (cause.effectiveFrom ?? today) <= today)
    .map((cause) => cause.relation)
  if (relations.includes('supersedes')) return 'superseded'
  if (
    relations.includes('rescinds') ||
    facts.isWithdrawn ||
    hasEnded(facts, today)
  )
    return 'withdrawn'
  return relations.includes('amends') ? 'amended' : 'in_force'
}

function hasEnded({ effectiveTo }: StatusFacts, today: IsoDate): boolean {
  return effectiveTo !== null && effectiveTo < today
}

function deriveDisplayStatus(
  facts: StatusFacts,
  status: ResourceStatus,
  today: IsoDate,
): DisplayStatus {
  const { provision, appealOutcome, effectiveFrom, newestEditionDate } = facts
  if (status === 'withdrawn' && hasEnded(facts, today)) return 'ended'
  if (status !== 'in_force') return status
  if (appealOutcome && appealOutcome !== 'affirmed') return appealOutcome
  if (facts.isReferenceOnly) return 'unverified'
  if (provision && provision.editionDate < (newestEditionDate ?? ''))
    return 'unverified'
  if (provision?.isOmitted) return 'omitted'
  if (provision?.textLoss === 'total') return 'unverified'
  if (provision?.isNotInForce || (effectiveFrom ?? today) > today)
    return 'not_in_force'
  return DATED_TYPES.includes(facts.type) ? 'dated' : 'in_force'
}

export function deriveStatuses(facts: StatusFacts, today: IsoDate) {
  const status = deriveStatus(facts, today)
  return { status, displayStatus: deriveDisplayStatus(facts, status, today) }
}
