/** Returns undefined when `text` is absent or damaged. */
export function parseStoredJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text)
  } catch {
    return undefined
  }
}

/** Parses a stored JSON array, keeping the items that pass `isValid`. */
export function parseStoredList<TItem>(
  text: string | null,
  isValid: (item: Partial<TItem>) => boolean,
): Array<TItem> {
  const items = parseStoredJson(text)
  return Array.isArray(items)
    ? items.filter((item) => item !== null && isValid(item))
    : []
}
