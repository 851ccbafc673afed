import { findTermOccurrences } from '@kardhara/core/search/text-analysis.ts'
import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import { CONVERSATIONAL_WORDS } from '@kardhara/core/search/stop-words.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { computeIdf, countPassages } from './term-statistics.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { TermOccurrence } from '@kardhara/core/search/text-analysis.ts'
import type { TermFrequency } from './posting-blocks.ts'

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
/** Bounds the work of a query of common words in a large library. */
const MAX_POSTING_COUNT = 120_000

const TERM_WEIGHTS = {
  citation: 1.5,
  word: 1,
  /** A word that belongs to a glossary synonym shares its weight with the concept. */
  glossaryWord: 0.5,
  phraseConcept: 1,
  phraseHint: 0.8,
  concept: 0.7,
  hint: 0.5,
}
const CONVERSATIONAL_SALIENCE = 0.4
/** The share of a term's IDF that is measured within the searched types. */
const LOCAL_IDF_SHARE = 0.5

function containsOccurrence(
  outer: TermOccurrence,
  inner: TermOccurrence,
): boolean {
  return outer.start <= inner.start && inner.end <= outer.end
}

function weighOccurrence(
  query: string,
  occurrence: TermOccurrence,
  concepts: ReadonlyArray<TermOccurrence>,
): number {
  const isPhrase = ({ start, end }: TermOccurrence) =>
    /\W/.test(query.slice(start, end))
  if (isConceptTerm(occurrence.term)) {
    if (isPhrase(occurrence))
      return occurrence.isHint
        ? TERM_WEIGHTS.phraseHint
        : TERM_WEIGHTS.phraseConcept
    return occurrence.isHint ? TERM_WEIGHTS.hint : TERM_WEIGHTS.concept
  }
  const isGlossaryWord = concepts.some(
    (concept) => !concept.isHint && containsOccurrence(concept, occurrence),
  )
  return isGlossaryWord ? TERM_WEIGHTS.glossaryWord : TERM_WEIGHTS.word
}

export function analyzeQuery(
  query: string,
  frequencies: ReadonlyArray<TermFrequency>,
  types: ReadonlyArray<ResourceType>,
  citationTerms: ReadonlyArray<string>,
): Omit<QueryAnalysis, 'correctedQuery'> {
  const occurrences = findTermOccurrences(tokenizeText(query))
  const concepts = occurrences.filter(({ term }) => isConceptTerm(term))
  const isKnown = (term: string) => countPassages(frequencies, term) > 0
  const getIdf = (term: string) =>
    LOCAL_IDF_SHARE * computeIdf(frequencies, term, types) +
    (1 - LOCAL_IDF_SHARE) * computeIdf(frequencies, term)

  const weightsByTerm = new Map(
    citationTerms.map((term) => [term, TERM_WEIGHTS.citation]),
  )
  const unitsByStem = new Map<string, QueryUnit>()
  for (const occurrence of occurrences) {
    const { term, start, end } = occurrence
    const salience = CONVERSATIONAL_WORDS.has(
      query.slice(start, end).toLowerCase(),
    )
      ? CONVERSATIONAL_SALIENCE
      : 1
    weightsByTerm.set(
      term,
      Math.max(
        weightsByTerm.get(term) ?? 0,
        salience * weighOccurrence(query, occurrence, concepts),
      ),
    )
    if (isConceptTerm(term)) continue
    const conceptTerms = concepts
      .filter((concept) => containsOccurrence(concept, occurrence))
      .map((concept) => concept.term)
    unitsByStem.set(term, {
      text: query.slice(start, end),
      terms: [term, ...conceptTerms],
      idf: salience * getIdf(term),
    })
  }

  const knownTerms = [...weightsByTerm]
    .filter(([term]) => isKnown(term))
    .map(([term, weight]) => ({ term, weight, idf: getIdf(term) }))
    .sort((left, right) => right.weight * right.idf - left.weight * left.idf)
  const scoredTerms: Array<QueryTerm> = []
  let postingCount = 0
  for (const queryTerm of knownTerms.slice(0, MAX_TERM_COUNT)) {
    postingCount += countPassages(frequencies, queryTerm.term, types)
    if (postingCount > MAX_POSTING_COUNT && scoredTerms.length > 0) break
    scoredTerms.push(queryTerm)
  }

  const units = [...unitsByStem.values()]
  return {
    units,
    unknownWords: units
      .filter(({ terms }) => !terms.some(isKnown))
      .map(({ text }) => text),
    terms: scoredTerms,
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
