import everydayConcepts from './glossary/everyday.json' with { type: 'json' }
import legalConcepts from './glossary/law.json' with { type: 'json' }
import tradeConcepts from './glossary/trade.json' with { type: 'json' }
import { DETERMINERS } from './stop-words.ts'
import { tokenizeText } from './tokenizer.ts'
import type { Token } from './tokenizer.ts'

/**
 * An entry reads "name, synonym, synonym < hint, hint". Synonyms mean the same
 * as the name. A hint only suggests the concept: "raid" suggests search and
 * seizure, and "bike" a motor vehicle.
 */
export const CONCEPT_ENTRIES: ReadonlyArray<string> = [
  legalConcepts,
  tradeConcepts,
  everydayConcepts,
].flatMap((entriesByTopic) => Object.values(entriesByTopic).flat())

const CONCEPT_PREFIX = '#'

export interface ConceptMatch {
  term: string
  isHint: boolean
  /** Token indexes; `tokenEnd` is exclusive. */
  tokenStart: number
  tokenEnd: number
}

interface TrieNode {
  children: Map<string, TrieNode>
  isHintByTerm: Map<string, boolean>
}

function parseEntry(entry: string) {
  const [synonyms = [], hints = []] = entry
    .split(' < ')
    .map((phrases) => phrases.split(', '))
  return { term: `${CONCEPT_PREFIX}${synonyms[0]}`, synonyms, hints }
}

export const CONCEPTS = CONCEPT_ENTRIES.map(parseEntry)

function createNode(): TrieNode {
  return { children: new Map(), isHintByTerm: new Map() }
}

function insertPhrase(root: TrieNode, phrase: string): TrieNode {
  let node = root
  for (const { word, lemma } of tokenizeText(phrase)) {
    if (DETERMINERS.has(word)) continue
    const child = node.children.get(lemma) ?? createNode()
    node.children.set(lemma, child)
    node = child
  }
  return node
}

function buildTrie(): TrieNode {
  const root = createNode()
  for (const { term, synonyms, hints } of CONCEPTS) {
    for (const hint of hints)
      insertPhrase(root, hint).isHintByTerm.set(term, true)
    for (const synonym of synonyms) {
      insertPhrase(root, synonym).isHintByTerm.set(term, false)
    }
  }
  return root
}

const PHRASE_TRIE = buildTrie()

export function isConceptTerm(term: string): boolean {
  return term.startsWith(CONCEPT_PREFIX)
}

/** Finds every glossary phrase in `tokens`, nested and overlapping ones included. */
export function findConcepts(
  tokens: ReadonlyArray<Token>,
): Array<ConceptMatch> {
  const matches: Array<ConceptMatch> = []
  tokens.forEach((firstToken, tokenStart) => {
    let node = PHRASE_TRIE.children.get(firstToken.lemma)
    let tokenEnd = tokenStart + 1
    while (node) {
      for (const [term, isHint] of node.isHintByTerm) {
        matches.push({ term, isHint, tokenStart, tokenEnd })
      }
      if (node.children.size === 0) break
      if (DETERMINERS.has(tokens[tokenEnd]?.word ?? '')) tokenEnd += 1
      node = node.children.get(tokens[tokenEnd]?.lemma ?? '')
      tokenEnd += 1
    }
  })
  return matches
}
