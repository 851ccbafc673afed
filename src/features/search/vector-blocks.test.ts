import { expect, it } from 'vitest'
import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'
import { decodeVectorBlock, scanVectorBlocks } from './vector-blocks.ts'

function createUnitVector(seed) {
  const vector = Float32Array.from(
    { length: EMBEDDING_DIMENSIONS },
    (_, index) => Math.sin(seed * (index + 1) ** 2),
  )
  const norm = Math.hypot(...vector)
  return vector.map((value) => value / norm)
}

function createBlock(firstPassageId) {
  const passageIds = Array.from(
    { length: 200 },
    (_, index) => firstPassageId + index,
  )
  const floats = Buffer.concat(
    passageIds.map((passageId) =>
      Buffer.from(createUnitVector(passageId).buffer).swap32(),
    ),
  )
  return decodeVectorBlock({ type: 'faq', passageIds, floats })
}

it.each([1, 200, 5000, 5199])(
  'finds passage %i by its own vector',
  (passageId) => {
    const blocks = [createBlock(1), createBlock(5000)]
    expect(scanVectorBlocks(blocks, createUnitVector(passageId), 1)).toEqual([
      passageId,
    ])
  },
)
