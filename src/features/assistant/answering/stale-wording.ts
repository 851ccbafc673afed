import { isStaleBlock } from '@kardhara/core/library/blocks.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

/** Finds the note of the amendment that the official text of `block` does not reflect. */
export function findUnappliedNote(
  { amendmentNotes }: ResourceDetail,
  block: Block,
): AmendmentNote | undefined {
  if (!isStaleBlock(block)) return undefined
  return amendmentNotes.findLast(
    ({ action, anchors }) =>
      (action === 'omitted' || action === 'substituted') &&
      anchors.includes(block.anchor ?? ''),
  )
}

/** Cuts the omitted words out of a stale `block`. Any other block is returned unchanged, and may still be stale. */
export function cutOmittedWords(resource: ResourceDetail, block: Block): Block {
  const note = findUnappliedNote(resource, block)
  const omitted = note?.action === 'omitted' && note.formerWording
  return omitted && block.kind !== 'table' && block.text.includes(omitted)
    ? {
        ...block,
        text: block.text.replace(omitted, '…'),
        hasStaleWording: false,
      }
    : block
}
