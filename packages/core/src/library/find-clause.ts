import { getBlockAnchor } from './blocks.ts'
import type { Block } from './blocks.ts'

const UNNUMBERED_PART = /(?:proviso|explanation|illustration)-\d+-/g

/**
 * Finds the block that a cited `anchor` means, or -1. People cite an item of a
 * proviso as if it were a clause ("54(3)(ii)"), and a clause that the text lacks
 * resolves to the nearest one above it.
 */
export function findClauseBlockIndex(
  blocks: ReadonlyArray<Block>,
  anchor: string,
): number {
  const anchors = blocks.map(getBlockAnchor)
  const citedAnchors = anchors.map((each) => each.replace(UNNUMBERED_PART, ''))
  const parts = anchor.toLowerCase().split('-', 12)
  for (let length = parts.length; length > 0; length--) {
    const prefix = parts.slice(0, length).join('-')
    const index = anchors.includes(prefix)
      ? anchors.indexOf(prefix)
      : citedAnchors.indexOf(prefix)
    if (index >= 0) return index
  }
  return -1
}
