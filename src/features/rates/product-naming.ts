import { findConcepts } from '@kardhara/core/search/concepts.ts'
import { EXCLUSION } from '@kardhara/core/search/exclusions.ts'
import { isContentToken } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'

/** A content word, as its stem and the glossary concepts that span it. */
export type WordTerms = Array<string>

const ITEM_SEPARATOR = /[,;:\n()[\]—]|\b(?:including|such as)\b/i
/** In "diesel or semi-diesel engines", "or" joins two modifiers of one product. */
const CONJUNCTION = / and | or (?=other |\w+ ?$)/
const SERVICE_WORDS =
  /\b(?:(?:composite )?supply of|services? (?:by way )?of|services?|fees?|charges)\b/gi
/** What follows a product's noun: "Beverages containing milk", "Tyre for tractors". */
const COMPLEMENT =
  /(?:^|\s)(?:of|for|with|in|on|by|to|from|not|whether|containing|having|made|used|provided|(?:listed|specified) in)\s.*/i
const NARROWING = /\s(?:of|for|listed|specified)\s/i
const NARROWED_SHARE = 0.7

/** Lists the words of `query` with its noun last: "rent of shop" as "shop rent". */
export function listQueryWords(query: string): Array<WordTerms> {
  const complement = COMPLEMENT.exec(query)?.[0] ?? ''
  return [complement, query.replace(COMPLEMENT, '')].flatMap((text) =>
    listWordTerms(text, { includeHints: true }),
  )
}

export function listWordTerms(
  text: string,
  { includeHints = false } = {},
): Array<WordTerms> {
  const tokens = tokenizeText(text.replace(SERVICE_WORDS, ' '))
  const concepts = findConcepts(tokens).filter(
    ({ isHint }) => includeHints || !isHint,
  )
  return tokens.flatMap((token, index) => {
    if (!isContentToken(token)) return []
    // A shared stem does not make paintings paint, or pickled skins pickle.
    const suffix = /(?:ed|ing)(?=s?$)/.exec(token.word)?.[0] ?? ''
    const conceptTerms = concepts
      .filter(
        ({ tokenStart, tokenEnd }) => tokenStart <= index && index < tokenEnd,
      )
      .map(({ term }) => term)
    // Tables write "Tooth brushes" and "Pappad" for toothbrush and papad.
    const spellings = ['', tokens[index - 1]?.word ?? ''].map((prefix) =>
      `${prefix}${token.stem}${suffix}`.replace(/(.)\1/g, '$1'),
    )
    return [[...spellings, ...conceptTerms]]
  })
}

/**
 * Returns how far, from 0 to 1, one of the products listed in `description` is
 * the one that `queryWords` name. A product is its last noun, so "Fresh milk"
 * names milk, and "Milk cans" does not.
 */
export function measureNaming(
  description: string,
  queryWords: ReadonlyArray<WordTerms>,
): number {
  const scores = description
    .replace(/\nExplanation[^]*/, '')
    .replace(EXCLUSION, ' ')
    .replace(SERVICE_WORDS, ' ')
    .split(ITEM_SEPARATOR)
    .flatMap((item) =>
      item
        .replace(COMPLEMENT, '')
        .split(CONJUNCTION)
        .map(
          (product) =>
            scoreProduct(listWordTerms(product), queryWords) *
            (NARROWING.test(item) ? NARROWED_SHARE : 1),
        ),
    )
  return Math.max(0, ...scores)
}

function scoreProduct(
  words: ReadonlyArray<WordTerms>,
  queryWords: ReadonlyArray<WordTerms>,
): number {
  if (measureShare(words.slice(-1), queryWords.slice(-1)) === 0) return 0
  const exactness = (1 + measureShare(words, queryWords)) / 2
  return measureShare(queryWords, words) * exactness
}

/** Returns the share of `words` that `others` also have. */
export function measureShare(
  words: ReadonlyArray<WordTerms>,
  others: ReadonlyArray<WordTerms>,
): number {
  const otherTerms = new Set(others.flat())
  const shared = words.filter((terms) =>
    terms.some((term) => otherTerms.has(term)),
  )
  return shared.length / (words.length || 1)
}
