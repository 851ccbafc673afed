import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { findConcepts } from '@kardhara/core/search/concepts.ts'
import { isContentToken } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { findQuotedPhrases } from './quoted-phrases.ts'
import addressesByConcept from './topics/governing-law.json' with { type: 'json' }
import type { CitationCandidate } from '@kardhara/core/citations/parse-citation-query.ts'

export const GOVERNING_LAW = new Map(
  Object.entries(addressesByConcept).map(([name, addresses]) => [
    `#${name}`,
    addresses.map(splitAnchor),
  ]),
)

/** Hundreds of passages match a bare subject such as "e-way bill" equally well, so its governing provisions are listed. */
export function findGoverningLaw(query: string): Array<CitationCandidate> {
  if (findQuotedPhrases(query).length > 0) return []
  const tokens = tokenizeText(query)
  const subject = findConcepts(tokens).find(
    ({ term, isHint, tokenStart, tokenEnd }) =>
      !isHint &&
      GOVERNING_LAW.has(term) &&
      [...tokens.slice(0, tokenStart), ...tokens.slice(tokenEnd)]
        .filter(isContentToken)
        .every(({ word }) => word === 'gst' || word === 'under'),
  )
  return GOVERNING_LAW.get(subject?.term ?? '') ?? []
}
