import { diffArrays } from 'diff'
import { buildClauseAnchor } from '@kardhara/core/citations/paths.ts'
import { isProvisionType } from '@kardhara/core/editorial/resource-form.ts'
import { formatBlock, formatBody } from '@kardhara/core/library/blocks.ts'
import { parseBody } from '@kardhara/core/library/parse-body.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'

type ResourceText = Pick<ResourceContent, 'blocks' | 'amendmentNotes'>

/** Bounds the quadratic diff. A body with more added and removed blocks counts as rewritten. */
const MAX_EDIT_LENGTH = 2000

/** Compares text, because importers read labels that the body parser does not, such as a bullet. */
function hasSameLabel(original: Block, block: Block): boolean {
  if (original.kind === 'table' || block.kind === 'table')
    return original.kind === block.kind
  return original.label
    ? `${formatBlock(block)} `.startsWith(`${original.label} `)
    : !block.label
}

/** Returns, for each of `editedBlocks`, the stored block that it repeats or rewords. */
function findOriginalBlocks(
  storedBlocks: Array<Block>,
  editedBlocks: Array<Block>,
): Array<Block | undefined> {
  const changes =
    diffArrays(storedBlocks.map(formatBlock), editedBlocks.map(formatBlock), {
      maxEditLength: MAX_EDIT_LENGTH,
    }) ?? []
  const remainingStored = [...storedBlocks]
  const remainingEdited = [...editedBlocks]
  let removedBlocks: Array<Block> = []

  return changes.flatMap(({ added, removed, count }) => {
    if (removed) {
      removedBlocks = remainingStored.splice(0, count)
      return []
    }
    const blocks = remainingEdited.splice(0, count)
    if (!added) {
      removedBlocks = []
      return remainingStored.splice(0, count)
    }
    return blocks.map((block) => {
      const index = removedBlocks.findIndex((candidate) =>
        hasSameLabel(candidate, block),
      )
      return index < 0 ? undefined : removedBlocks.splice(index, 1)[0]
    })
  })
}

/** A provision is parsed whole, because its anchors depend on one another. A document's untouched paragraphs are not parsed again. */
function parseEditedBlocks(
  body: string,
  type: ResourceType,
  storedBlocks: Array<Block>,
): Array<Block> {
  if (isProvisionType(type)) return parseBody(body, type)
  const storedByText = new Map(
    storedBlocks.map((block) => [formatBlock(block), block]),
  )
  return body
    .split(/\r?\n\r?\n/)
    .flatMap((text) => storedByText.get(text) ?? parseBody(text, type))
}

function inheritAttributes(
  block: Block,
  original: Block | undefined,
  type: ResourceType,
): Block {
  if (block.kind === 'table')
    return original?.kind === 'table'
      ? { ...block, headerRowCount: original.headerRowCount }
      : block
  if (!original || original.kind === 'table') return block
  if (isProvisionType(type))
    return {
      ...block,
      isNotInForce: original.isNotInForce,
      // Rewording a clause is how an editor corrects stale wording.
      hasStaleWording: original.hasStaleWording && original.text === block.text,
    }
  return {
    ...original,
    text: formatBlock(block).slice(original.label?.length).trimStart(),
  }
}

/**
 * Replaces the stored text with the `body` that an editor typed. Plain text cannot say that a block is a heading,
 * is not yet in force or has an amendment note, so those follow each block through the edit.
 */
export function applyBodyEdit(
  stored: ResourceText,
  body: string,
  type: ResourceType,
): ResourceText {
  if (body === formatBody(stored.blocks)) return stored
  const editedBlocks = parseEditedBlocks(body, type, stored.blocks)
  const originalBlocks = findOriginalBlocks(stored.blocks, editedBlocks)
  const newAnchors = new Map(
    editedBlocks.map((block, index) => [
      originalBlocks[index]?.anchor,
      block.anchor,
    ]),
  )

  return {
    blocks: editedBlocks.map((block, index) =>
      inheritAttributes(block, originalBlocks[index], type),
    ),
    amendmentNotes: stored.amendmentNotes.map((note) => {
      const anchors = note.anchors.map(
        (anchor) => newAnchors.get(anchor) ?? buildClauseAnchor(note.clauseRef),
      )
      return { ...note, anchors: [...new Set(anchors)].filter(Boolean) }
    }),
  }
}
