/** Collects the `limit` ids with the highest scores, since sorting every match would take most of a query's time. */
export class TopScores {
  private readonly ids: Int32Array
  /** Descending. */
  private readonly scores: Float64Array
  private count = 0
  private minScore = -Infinity

  constructor(private readonly limit: number) {
    this.ids = new Int32Array(limit)
    this.scores = new Float64Array(limit).fill(-Infinity)
  }

  addScore(id: number, score: number): void {
    if (score > this.minScore) this.insertEntry(id, score)
  }

  /** Best first, and in order of addition where scores tie. */
  listIds(): Array<number> {
    return [...this.ids.subarray(0, this.count)]
  }

  private findInsertionIndex(score: number): number {
    let low = 0
    let high = this.count
    while (low < high) {
      const middle = (low + high) >> 1
      if ((this.scores[middle] ?? 0) >= score) low = middle + 1
      else high = middle
    }
    return low
  }

  private insertEntry(id: number, score: number): void {
    const index = this.findInsertionIndex(score)
    this.ids.copyWithin(index + 1, index, this.count)
    this.scores.copyWithin(index + 1, index, this.count)
    this.ids[index] = id
    this.scores[index] = score
    this.count = Math.min(this.count + 1, this.limit)
    this.minScore = this.scores[this.limit - 1] ?? -Infinity
  }
}
