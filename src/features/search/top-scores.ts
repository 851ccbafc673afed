/** Collects the `limit` ids with the highest scores, since sorting every match would take most of a query's time. */
export class TopScores {
  private readonly entries: Array<{ id: number; score: number }> = []
  private minScore = -Infinity

  constructor(private readonly limit: number) {}

  addScore(id: number, score: number): void {
    if (score > this.minScore) this.insertEntry(id, score)
  }

  /** Best first, and in order of addition where scores tie. */
  listIds(): Array<number> {
    return this.entries.map(({ id }) => id)
  }

  private insertEntry(id: number, score: number): void {
    const index = this.entries.findLastIndex((entry) => entry.score >= score)
    this.entries.splice(index + 1, 0, { id, score })
    if (this.entries.length > this.limit) this.entries.pop()
    this.minScore = this.entries[this.limit - 1]?.score ?? -Infinity
  }
}
