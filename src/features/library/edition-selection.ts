import { formatDate } from '@kardhara/core/format/dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { detectTextLoss } from '#/features/importing/statutes/text-loss.ts'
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

function extractLetters(content: ResourceContent): string {
  return formatBody(content.blocks)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
}

/** Older wording never stands in: a provision that the statute's newest edition lacks has no text. */
function buildCurrentContent(
  newest: ProvisionContent,
  previous: ProvisionContent | undefined,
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
  if (previous && provision.textLoss === 'none')
    provision.textLoss = detectTextLoss(newest, previous)
  return { ...newest, provision }
}

function describeTextLoss({
  textLoss,
  editionDate,
}: ProvisionDetail): string | null {
  if (textLoss === 'none') return null
  return `The edition of ${formatDate(editionDate)} lacks ${textLoss === 'total' ? 'all' : 'part'} of the text, with no note of omission.`
}

/** Makes the newest of a provision's `editions` its content. `statuteDate` is the date of the statute's newest edition. */
export function applyNewestEdition(
  stored: StoredResource,
  editions: Array<ProvisionEdition>,
  statuteDate: IsoDate,
): StoredResource {
  const [newest, previous] = editions.toSorted((first, second) =>
    second.content.provision.editionDate.localeCompare(
      first.content.provision.editionDate,
    ),
  )
  if (!newest) return stored
  const content = buildCurrentContent(
    newest.content,
    previous?.content,
    statuteDate,
  )
  const incoming = {
    content,
    sourceFileId: newest.sourceFileId,
    reviewReason: describeTextLoss(content.provision),
  }

  const editedFields = stored.overrides?.fields ?? []
  const editedProvision = stored.content.provision
  if (!editedProvision || editedFields.length === 0)
    return mergeImport(stored, incoming)
  if (!editedFields.includes('blocks')) {
    const merged = mergeImport(stored, incoming)
    if (editedProvision.editionDate >= statuteDate) return merged
    // The date and the flags describe the text, so they follow it even where an editor had set them.
    const { chapterLabel, chapterTitle } =
      merged.content.provision ?? content.provision
    return {
      ...merged,
      content: {
        ...merged.content,
        provision: { ...content.provision, chapterLabel, chapterTitle },
      },
    }
  }
  if (editedProvision.editionDate >= statuteDate) return stored

  // An editor's text survives, but takes the new date only if the official wording has not changed under it.
  const editedEdition = editions.find(
    (edition) =>
      edition.content.provision.editionDate === editedProvision.editionDate,
  )
  if (
    editedEdition &&
    extractLetters(editedEdition.content) === extractLetters(content)
  ) {
    return {
      ...stored,
      content: {
        ...stored.content,
        provision: { ...editedProvision, editionDate: statuteDate },
      },
    }
  }
  return {
    ...stored,
    reviewReason: `The edition of ${formatDate(statuteDate)} changes wording that an editor has edited.`,
  }
}
