import { distance } from 'fastest-levenshtein'
import { isContentToken } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { isEnglishWord, isGlossaryWord } from './known-words.ts'
import { listTermFrequencies } from './posting-blocks.ts'
import { listWords } from './search-store.ts'
import { loadSearchIndex } from './segment-service.ts'
import { countPassages } from './term-statistics.ts'
import type { Database } from '#/db/database.ts'
import type { TermFrequency } from './posting-blocks.ts'
import type { SearchIndex } from './segment-service.ts'

const MAX_CORRECTION_COUNT = 4
const MAX_WORD_LENGTH = 24
/** Scanned documents hold typing errors of their own, so a word this rare may still be one. */
const MAX_MISSPELLING_PASSAGE_COUNT = 3
/** How many times more common than such a word its correction must be. */
const MIN_FREQUENCY_RATIO = 50
const TWO_EDIT_WORD_LENGTH = 8

function isTransposition(typed: string, word: string): boolean {
  const index = [...typed].findIndex(
    (letter, position) => letter !== word[position],
  )
  return (
    word ===
    `${typed.slice(0, index)}${typed[index + 1]}${typed[index]}${typed.slice(index + 2)}`
  )
}

function countEdits(typed: string, word: string): number {
  const editCount = distance(typed, word)
  return editCount === 2 && isTransposition(typed, word) ? 1 : editCount
}

function collapseDoubledLetters(word: string): string {
  return word.replace(/(.)\1/g, '$1')
}

function sortByFrequency(
  { postingBlocks }: SearchIndex,
  words: Array<{ word: string; term: string }>,
) {
  const frequencies = listTermFrequencies(
    postingBlocks,
    words.map(({ term }) => term),
  )
  return words
    .map(({ word, term }) => ({
      word,
      passageCount: countPassages(frequencies, term),
    }))
    .filter(({ passageCount }) => passageCount > 0)
    .sort(
      (left, right) =>
        right.passageCount - left.passageCount ||
        left.word.length - right.word.length,
    )
}

async function findCorrection(
  database: Database,
  index: SearchIndex,
  typed: string,
  typedPassageCount: number,
): Promise<string | undefined> {
  const maxEditCount = typed.length >= TWO_EDIT_WORD_LENGTH ? 2 : 1
  const words = await listWords(database, {
    prefix: typed.slice(0, 1),
    minLength: typed.length - maxEditCount,
    maxLength: typed.length + maxEditCount,
  })
  // An English word is taken as meant, unless it only doubles the wrong letter: "panner" for "paneer".
  const isEnglish = isEnglishWord(typed)
  const candidates = sortByFrequency(
    index,
    words.filter(
      ({ word }) =>
        countEdits(typed, word) <= maxEditCount &&
        (!isEnglish ||
          collapseDoubledLetters(word) === collapseDoubledLetters(typed)),
    ),
  )
  return candidates
    .filter(
      ({ passageCount }) =>
        passageCount > typedPassageCount * MIN_FREQUENCY_RATIO,
    )
    .sort(
      (left, right) =>
        countEdits(typed, left.word) - countEdits(typed, right.word),
    )[0]?.word
}

/** Replaces each word that the library lacks with the commonest one that is an edit or two away. */
export async function correctSpelling(
  database: Database,
  index: SearchIndex,
  query: string,
  frequencies: ReadonlyArray<TermFrequency>,
): Promise<string> {
  const suspects = tokenizeText(query)
    .filter(
      (token) =>
        /^[a-z]{5,24}$/.test(token.word) &&
        isContentToken(token) &&
        countPassages(frequencies, token.stem) <=
          MAX_MISSPELLING_PASSAGE_COUNT &&
        !isGlossaryWord(token.word),
    )
    .slice(0, MAX_CORRECTION_COUNT)

  let corrected = query
  for (const { word, stem, start, end } of suspects.toReversed()) {
    const correction = await findCorrection(
      database,
      index,
      word,
      countPassages(frequencies, stem),
    )
    if (correction)
      corrected = corrected.slice(0, start) + correction + corrected.slice(end)
  }
  return corrected
}

/** Completes the last word of `query`, unless it is already a word of the library. */
export async function completeLastWord(
  database: Database,
  query: string,
): Promise<string> {
  const token = tokenizeText(query).at(-1)
  if (
    token?.end !== query.length ||
    !/^[a-z]{3,24}$/.test(token.word) ||
    !isContentToken(token)
  )
    return query
  const words = await listWords(database, {
    prefix: token.word,
    minLength: token.word.length,
    maxLength: MAX_WORD_LENGTH,
  })
  const candidates = sortByFrequency(await loadSearchIndex(database), words)
  const typedPassageCount =
    candidates.find(({ word }) => word === token.word)?.passageCount ?? 0
  const [commonest] = candidates
  return commonest &&
    commonest.passageCount > typedPassageCount * MIN_FREQUENCY_RATIO &&
    !(
      typedPassageCount > 0 &&
      (isGlossaryWord(token.word) || isEnglishWord(token.word))
    )
    ? query.slice(0, token.start) + commonest.word
    : query
}
