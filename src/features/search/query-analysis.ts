import { findTermOccurrences } from '@kardhara/core/search/text-analysis.ts'
import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { computeIdf, countPassages } from './term-statistics.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { TermOccurrence } from '@kardhara/core/search/text-analysis.ts'
import type { TermFrequency } from './search-store.ts'

export interface QueryTerm {
  term: string
  weight: number
  idf: number
}

/** A typed word, with its stem and the glossary concepts that may stand for it. */
export interface QueryUnit {
  text: string
  terms: Array<string>
  idf: number
}

export interface QueryAnalysis {
  correctedQuery: string | null
  /** Typed words that the library holds neither literally nor as a concept. */
  unknownWords: Array<string>
  /** The terms that the library holds, most informative first. */
  terms: Array<QueryTerm>
  units: Array<QueryUnit>
}

/** Matched terms are recorded in the bits of one integer. */
const MAX_TERM_COUNT = 31

export const TERM_WEIGHTS = {
  word: 1,
  /** A word inside a glossary phrase shares its weight with the concept. */
  phraseWord: 0.5,
  concept: 0.7,
  hint: 0.5,
  /** The share of a term's IDF that is measured within the searched types. */
  localIdf: 0.5,
}

function contains(outer: TermOccurrence, inner: TermOccurrence): boolean {
  return outer.start <= inner.start && inner.end <= outer.end
}

function weighOccurrence(
  occurrence: TermOccurrence,
  concepts: ReadonlyArray<TermOccurrence>,
): number {
  if (isConceptTerm(occurrence.term))
    return occurrence.isHint ? TERM_WEIGHTS.hint : TERM_WEIGHTS.concept
  const isPhraseWord = concepts.some(
    (concept) => !concept.isHint && contains(concept, occurrence),
  )
  return isPhraseWord ? TERM_WEIGHTS.phraseWord : TERM_WEIGHTS.word
}

export function analyzeQuery(
  query: string,
  frequencies: ReadonlyArray<TermFrequency>,
  types: ReadonlyArray<ResourceType>,
): Omit<QueryAnalysis, 'correctedQuery'> {
  const occurrences = findTermOccurrences(tokenizeText(query))
  const concepts = occurrences.filter(({ term }) => isConceptTerm(term))
  const isKnown = (term: string) => countPassages(frequencies, term) > 0
  const getIdf = (term: string) =>
    TERM_WEIGHTS.localIdf * computeIdf(frequencies, term, types) +
    (1 - TERM_WEIGHTS.localIdf) * computeIdf(frequencies, term)

  const weightsByTerm = new Map<string, number>()
  const unitsByStem = new Map<string, QueryUnit>()
  for (const occurrence of occurrences) {
    const { term, start, end } = occurrence
    weightsByTerm.set(
      term,
      Math.max(
        weightsByTerm.get(term) ?? 0,
        weighOccurrence(occurrence, concepts),
      ),
    )
    if (isConceptTerm(term)) continue
    const conceptTerms = concepts
      .filter((concept) => contains(concept, occurrence))
      .map((concept) => concept.term)
    unitsByStem.set(term, {
      text: query.slice(start, end),
      terms: [term, ...conceptTerms],
      idf: getIdf(term),
    })
  }

  const units = [...unitsByStem.values()]
  return {
    units,
    unknownWords: units
      .filter(({ terms }) => !terms.some(isKnown))
      .map(({ text }) => text),
    terms: [...weightsByTerm]
      .filter(([term]) => isKnown(term))
      .map(([term, weight]) => ({ term, weight, idf: getIdf(term) }))
      .sort((left, right) => right.weight * right.idf - left.weight * left.idf)
      .slice(0, MAX_TERM_COUNT),
  }
}

/** Returns the IDF-weighted share of `units` for which `hasTerm` holds, from 0 to 1. */
export function computeCoverage(
  units: ReadonlyArray<QueryUnit>,
  hasTerm: (term: string) => boolean,
): number {
  let matchedIdf = 0
  let totalIdf = 0
  for (const { terms, idf } of units) {
    totalIdf += idf
    if (terms.some(hasTerm)) matchedIdf += idf
  }
  return totalIdf > 0 ? matchedIdf / totalIdf : 0
}
