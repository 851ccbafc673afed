/** True when `matches` are those of the reader, which is the catch-all route. */
export function isReaderRoute(
  matches: ReadonlyArray<{ routeId: string }>,
): boolean {
  return matches.at(-1)?.routeId === '/$'
}
