import { readFileSync } from 'node:fs'
import wordListPath from 'word-list'
import { CONCEPT_ENTRIES } from '@kardhara/core/search/concepts.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { TOPICS } from './topics.ts'

const PREFIX_LENGTH = 2

/** Joins the words of each prefix into one string, which takes a tenth of the memory of a set. */
function readEnglishWords(): Map<string, string> {
  const wordsByPrefix = new Map<string, Array<string>>()
  for (const word of readFileSync(wordListPath, 'latin1').split('\n')) {
    const prefix = word.slice(0, PREFIX_LENGTH)
    const words = wordsByPrefix.get(prefix) ?? []
    wordsByPrefix.set(prefix, words)
    words.push(word)
  }
  return new Map(
    [...wordsByPrefix].map(([prefix, words]) => [
      prefix,
      ` ${words.join(' ')} `,
    ]),
  )
}

const ENGLISH_WORDS_BY_PREFIX = readEnglishWords()

const GLOSSARY_WORDS = new Set(
  [...CONCEPT_ENTRIES, ...TOPICS.flatMap(({ phrases }) => phrases)]
    .flatMap(tokenizeText)
    .map(({ word }) => word),
)

export function isGlossaryWord(word: string): boolean {
  return GLOSSARY_WORDS.has(word)
}

export function isEnglishWord(word: string): boolean {
  const words = ENGLISH_WORDS_BY_PREFIX.get(word.slice(0, PREFIX_LENGTH))
  return words?.includes(` ${word} `) ?? false
}
