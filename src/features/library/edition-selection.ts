import { formatDate } from '@kardhara/core/format/dates.ts'
import { isStaleBlock } from '@kardhara/core/library/blocks.ts'
import { markStaleWording } from '#/features/importing/statutes/stale-wording.ts'
import { detectTextLoss } from '#/features/importing/statutes/text-loss.ts'
import { mergeEditedProvision } from './edited-provision-merge.ts'
import { mergeImport } from './import-merge.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type {
  ProvisionDetail,
  ResourceContent,
} from '@kardhara/core/library/resource-content.ts'
import type { StoredResource } from './stored-resource.ts'

export type ProvisionContent = ResourceContent & { provision: ProvisionDetail }

export interface ProvisionEdition {
  content: ProvisionContent
  sourceFileId: string | null
}

export function isProvisionContent(
  content: ResourceContent,
): content is ProvisionContent {
  return content.provision !== undefined
}

/** Older wording never stands in: a provision that the statute's newest edition lacks has no text. */
function buildCurrentContent(
  newest: ProvisionContent,
  olderEditions: Array<ProvisionContent>,
  statuteDate: IsoDate,
): ProvisionContent {
  const provision = { ...newest.provision, editionDate: statuteDate }
  if (newest.provision.editionDate < statuteDate && !provision.isOmitted) {
    return {
      ...newest,
      blocks: [],
      amendmentNotes: [],
      provision: { ...provision, textLoss: 'total' },
    }
  }
  const [previous] = olderEditions
  if (previous && provision.textLoss === 'none')
    provision.textLoss = detectTextLoss(newest, previous)
  return { ...newest, ...markStaleWording(newest, olderEditions), provision }
}

function describeTextLoss({
  textLoss,
  editionDate,
}: ProvisionDetail): string | null {
  if (textLoss === 'none') return null
  return `The edition of ${formatDate(editionDate)} lacks ${textLoss === 'total' ? 'all' : 'part'} of the text, with no note of omission.`
}

function describeStaleWording({
  blocks,
  provision,
}: ProvisionContent): string | null {
  if (!blocks.some(isStaleBlock)) return null
  return `The edition of ${formatDate(provision.editionDate)} still prints wording that a note records as omitted or substituted.`
}

/** Makes the newest of a provision's `editions` its content. `statuteDate` is the date of the statute's newest edition. */
export function applyNewestEdition(
  stored: StoredResource,
  editions: Array<ProvisionEdition>,
  statuteDate: IsoDate,
): StoredResource {
  const sortedEditions = editions.toSorted((first, second) =>
    second.content.provision.editionDate.localeCompare(
      first.content.provision.editionDate,
    ),
  )
  const [newest, ...olderEditions] = sortedEditions
  if (!newest) return stored
  const content = buildCurrentContent(
    newest.content,
    olderEditions.map((edition) => edition.content),
    statuteDate,
  )
  const incoming = {
    content,
    sourceFileId: newest.sourceFileId,
    reviewReason:
      [describeTextLoss(content.provision), describeStaleWording(content)]
        .filter(Boolean)
        .join(' ') || null,
  }

  const editedFields = stored.overrides?.fields ?? []
  const editedDate = stored.content.provision?.editionDate
  if (!editedDate || editedFields.length === 0)
    return mergeImport(stored, incoming)
  if (editedDate >= statuteDate)
    return editedFields.includes('blocks')
      ? stored
      : mergeImport(stored, incoming)

  const baseEdition = sortedEditions.find(
    (edition) => edition.content.provision.editionDate <= editedDate,
  )
  return mergeEditedProvision(stored, baseEdition?.content, incoming)
}
