import { getBlockAnchor } from './blocks.ts'
import type { Block } from './blocks.ts'

const UNNUMBERED_PART = /(?:proviso|explanation|illustration)-\d+-/g

/** Finds the block with `anchor`, or -1. People cite an item of a proviso as if it were a clause: "54(3)(ii)". */
export function findCitedBlockIndex(
  blocks: ReadonlyArray<Block>,
  anchor: string,
): number {
  const anchors = blocks.map(getBlockAnchor)
  return anchors.includes(anchor)
    ? anchors.indexOf(anchor)
    : anchors.findIndex((each) => each.replace(UNNUMBERED_PART, '') === anchor)
}

/** Like `findCitedBlockIndex`, but a clause that the text lacks resolves to the nearest one above it. */
export function findClauseBlockIndex(
  blocks: ReadonlyArray<Block>,
  anchor: string,
): number {
  const parts = anchor.toLowerCase().split('-', 12)
  for (let length = parts.length; length > 0; length--) {
    const index = findCitedBlockIndex(blocks, parts.slice(0, length).join('-'))
    if (index >= 0) return index
  }
  return -1
}
