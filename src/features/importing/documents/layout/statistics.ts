export function countValues<TValue>(
  values: Iterable<TValue>,
): Map<TValue, number> {
  const counts = new Map<TValue, number>()
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
  return counts
}

/** Returns the most frequent value. The earliest wins a tie. */
export function findMode<TValue>(values: Iterable<TValue>): TValue | undefined {
  return [...countValues(values)].sort((a, b) => b[1] - a[1])[0]?.[0]
}

/** `fraction` is from 0 (the minimum) to 1 (the maximum). */
export function getQuantile(values: Array<number>, fraction: number): number {
  const sorted = values.toSorted((a, b) => a - b)
  return sorted[Math.round((sorted.length - 1) * fraction)] ?? 0
}
