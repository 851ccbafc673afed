export function createSlug(text: string, maxWordCount: number): string {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(/(\d),/g, '$1')
      .match(/[a-z0-9]+/g) ?? []
  return words.slice(0, maxWordCount).join('-')
}
