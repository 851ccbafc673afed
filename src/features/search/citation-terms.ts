import { appendAnchor } from '@kardhara/core/citations/paths.ts'
import type { CitationCandidate } from '@kardhara/core/citations/parse-citation-query.ts'

/** The index term for a citation of `path`, however the citation is spelled. */
export function getCitationTerm(path: string): string {
  return `@${path}`
}

/** A citation of 16(2)(aa) is also one of 16(2) and of 16. */
export function listCitationTerms({
  path,
  anchor,
}: CitationCandidate): Array<string> {
  const levels = anchor?.split('-') ?? []
  const clauseAddresses = levels.map((_, depth) =>
    appendAnchor(path, levels.slice(0, depth + 1).join('-')),
  )
  return [path, ...clauseAddresses].map(getCitationTerm)
}
