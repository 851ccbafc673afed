import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

/** A shorter word, like any number, must match whole: "16" does not find section 160. */
const MIN_PREFIX_LENGTH = 3

function splitWords(text: string): Array<string> {
  return text.toLowerCase().match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? []
}

function matchWord(titleWord: string, queryWord: string): boolean {
  if (/^\d/.test(queryWord)) return Number(titleWord) === Number(queryWord)
  return queryWord.length < MIN_PREFIX_LENGTH
    ? titleWord === queryWord
    : titleWord.startsWith(queryWord)
}

/** Returns the resources whose number and title hold the most words of `query`, and more than half of them. */
export function searchTitles<TResource extends ResourceSummary>(
  resources: ReadonlyArray<TResource>,
  query: string,
): Array<TResource> {
  // Single letters are abbreviations, as in "u/s 16".
  const queryWords = [...new Set(splitWords(query))].filter(
    (word) => !/^[a-z]$/.test(word),
  )
  const matchCounts = resources.map((resource) => {
    const titleWords = splitWords(
      `${formatResourceHeading(resource)} ${resource.title}`,
    )
    return queryWords.filter((queryWord) =>
      titleWords.some((titleWord) => matchWord(titleWord, queryWord)),
    ).length
  })
  const requiredCount = Math.max(
    Math.floor(queryWords.length / 2) + 1,
    ...matchCounts,
  )
  return resources.filter((_, index) => matchCounts[index] === requiredCount)
}
