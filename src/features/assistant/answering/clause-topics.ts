import { LRUCache } from 'lru-cache'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import {
  extractTerms,
  findTermOccurrences,
} from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import topicsByStatute from './clause-topics.json' with { type: 'json' }
import { measureCoverage } from './coverage.ts'
import type { QuestionWord } from '@kardhara/core/assistant/evidence.ts'
import type { TermOccurrence } from '@kardhara/core/search/text-analysis.ts'

/** Search's topics find a provision. These say, in everyday words, what each of its clauses settles. */
const PHRASES_BY_ADDRESS = new Map(
  Object.entries(topicsByStatute).flatMap(([statutePath, topics]) =>
    Object.entries<string>(topics).map(([segment, phrases]) => [
      `${statutePath}/${segment}`,
      phrases.split('; '),
    ]),
  ),
)

const MIN_TOPIC_FIT = 0.4
const TOPIC_MATCH_COUNT = 5

const occurrencesByPhrase = new LRUCache<string, Array<TermOccurrence>>({
  max: 10_000,
  memoMethod: (phrase) => findTermOccurrences(tokenizeText(phrase)),
})

/** A question asks for these by its form ("how long", "by when") and seldom by the word. */
const IMPLIED_TERMS = new Set(
  extractTerms('time limit number amount long last date'),
)

/** A list item inherits the phrases of its clause. A proviso or Explanation does not. */
export function findClausePhrases(path: string, anchor: string): Array<string> {
  const phrases = PHRASES_BY_ADDRESS.get(`${path}#${anchor}`)
  const parentAnchor = anchor.replace(/-[a-z]{1,4}$/, '')
  return (
    phrases ??
    (parentAnchor === anchor ? [] : findClausePhrases(path, parentAnchor))
  )
}

/** Returns the geometric mean of how much of the question `phrase` holds, and how much of `phrase` the question holds. */
export function measurePhraseFit(
  words: Array<QuestionWord>,
  phrase: string,
): number {
  const occurrences = occurrencesByPhrase.memo(phrase)
  const matched = occurrences.filter(({ term }) =>
    words.some(({ terms }) => terms.includes(term)),
  )
  const phraseWords = occurrences.filter(
    ({ term }) => !isConceptTerm(term) && !IMPLIED_TERMS.has(term),
  )
  const matchedCount = phraseWords.filter((word) =>
    matched.some(({ start, end }) => start <= word.start && word.end <= end),
  ).length
  const coverage = measureCoverage(
    words,
    new Set(matched.map(({ term }) => term)),
  )
  return Math.sqrt((coverage * matchedCount) / (phraseWords.length || 1))
}

/** Returns the paths of the provisions whose clause phrases fit `words` best, which search may have ranked low. */
export function findPathsByClauseTopic(
  words: Array<QuestionWord>,
): Array<string> {
  return [...PHRASES_BY_ADDRESS]
    .map(([address, phrases]) => ({
      path: splitAnchor(address).path,
      fit: Math.max(
        ...phrases.map((phrase) => measurePhraseFit(words, phrase)),
      ),
    }))
    .filter(({ fit }) => fit >= MIN_TOPIC_FIT)
    .sort((left, right) => right.fit - left.fit)
    .slice(0, TOPIC_MATCH_COUNT)
    .map(({ path }) => path)
}
