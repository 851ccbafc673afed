import { readFileSync } from 'node:fs'
import wordListPath from 'word-list'
import { CONCEPT_ENTRIES } from '@kardhara/core/search/concepts.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { TOPICS } from './topics.ts'

// Searched as one string, which takes a tenth of the memory of a set.
const ENGLISH_WORDS = `\n${readFileSync(wordListPath, 'latin1')}\n`

const GLOSSARY_WORDS = new Set(
  [...CONCEPT_ENTRIES, ...TOPICS.flatMap(({ phrases }) => phrases)]
    .flatMap(tokenizeText)
    .map(({ word }) => word),
)

export function isGlossaryWord(word: string): boolean {
  return GLOSSARY_WORDS.has(word)
}

export function isEnglishWord(word: string): boolean {
  return ENGLISH_WORDS.includes(`\n${word}\n`)
}
