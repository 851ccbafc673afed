import { formatDate } from '@kardhara/core/format/dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { NO_OVERRIDES } from './editor-overrides.ts'
import { mergeImport } from './import-merge.ts'
import { hashValue } from './stored-resource.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { ProvisionContent } from './edition-selection.ts'
import type { IncomingResource } from './import-merge.ts'
import type { StoredResource } from './stored-resource.ts'

function extractLetters(content: ResourceContent): string {
  return formatBody(content.blocks)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '')
}

function excludeNotes(
  notes: Array<AmendmentNote>,
  excludedNotes: Array<AmendmentNote>,
) {
  const excludedHashes = new Set(excludedNotes.map(hashValue))
  return notes.filter((note) => !excludedHashes.has(hashValue(note)))
}

/** Repeats on `newNotes` the additions and removals that turned `baseNotes` into `editedNotes`. */
function mergeNotes(
  baseNotes: Array<AmendmentNote>,
  editedNotes: Array<AmendmentNote>,
  newNotes: Array<AmendmentNote>,
) {
  const addedNotes = excludeNotes(editedNotes, baseNotes)
  const removedNotes = excludeNotes(baseNotes, editedNotes)
  return [
    ...excludeNotes(newNotes, [...addedNotes, ...removedNotes]),
    ...addedNotes,
  ]
}

/** Brings a newer edition to a provision that an editor has changed. `base` is the edition that the editor started from. */
export function mergeEditedProvision(
  stored: StoredResource,
  base: ProvisionContent | undefined,
  incoming: IncomingResource & { content: ProvisionContent },
): StoredResource {
  const { provision, sortOrder, amendmentNotes } = incoming.content
  const overrides = stored.overrides ?? NO_OVERRIDES
  const isTextAsImported =
    base && formatBody(base.blocks) === formatBody(stored.content.blocks)
  const fields = overrides.fields.filter(
    (field) => field !== 'blocks' || !isTextAsImported,
  )

  // An editor's text survives, but takes the new date only if the new edition confirms its wording.
  const isWordingConfirmed =
    provision.textLoss === 'none' &&
    [base, stored.content].some(
      (content) =>
        content && extractLetters(content) === extractLetters(incoming.content),
    )
  if (fields.includes('blocks') && !isWordingConfirmed) {
    return {
      ...stored,
      content:
        sortOrder === stored.content.sortOrder
          ? stored.content
          : { ...stored.content, sortOrder },
      reviewReason:
        incoming.reviewReason ??
        `The edition of ${formatDate(provision.editionDate)} changes wording that an editor has edited.`,
    }
  }

  const merged = mergeImport(
    { ...stored, overrides: { ...overrides, fields } },
    incoming,
  )
  const { chapterLabel, chapterTitle } = merged.content.provision ?? provision
  return {
    ...merged,
    content: {
      ...merged.content,
      // The date and the flags describe the text, so they follow it even where an editor had set them.
      provision: { ...provision, chapterLabel, chapterTitle },
      amendmentNotes: fields.includes('amendmentNotes')
        ? mergeNotes(
            base?.amendmentNotes ?? [],
            stored.content.amendmentNotes,
            amendmentNotes,
          )
        : amendmentNotes,
    },
  }
}
