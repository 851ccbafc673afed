/** The accumulators of one search, indexed by passage. A resource's values are at the index of its first passage. */
export type ScoreArrays = ReturnType<typeof createScoreArrays>

const MAX_IDLE_COUNT = 4

// Pooled, because allocating several megabytes takes longer than scoring a query.
const idleArrays: Array<ScoreArrays> = []

function createScoreArrays(length: number) {
  return {
    passageScores: new Float32Array(length),
    passageMasks: new Int32Array(length),
    resourceScores: new Float32Array(length),
    resourceMasks: new Int32Array(length),
    bestPassageScores: new Float32Array(length),
    lastOrdinals: new Uint16Array(length),
  }
}

/** Returns zeroed arrays of at least `length` elements. */
export function acquireScoreArrays(length: number): ScoreArrays {
  const arrays = idleArrays.pop()
  if (!arrays || arrays.passageScores.length < length)
    return createScoreArrays(length)
  for (const array of Object.values(arrays)) array.fill(0)
  return arrays
}

export function releaseScoreArrays(arrays: ScoreArrays): void {
  if (idleArrays.length < MAX_IDLE_COUNT) idleArrays.push(arrays)
}
