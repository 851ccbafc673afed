import { createHash } from 'node:crypto'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import {
  CONCEPT_ENTRIES,
  isConceptTerm,
} from '@kardhara/core/search/concepts.ts'
import {
  findTermOccurrences,
  isContentToken,
} from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import { listCitationTerms } from './citation-terms.ts'
import { splitIntoPassages } from './passages.ts'
import {
  EVERY_PASSAGE_TERM,
  MAX_IMPACT,
  MAX_PASSAGES_PER_RESOURCE,
} from './postings.ts'
import { getHeadingPath, listCodeAncestors } from './tariff.ts'
import { TOPICS, findTopics } from './topics.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { Passage } from './passages.ts'

/** Increment after a change to the tokenizer, passages or field weights. */
const ANALYZER_REVISION = 5

/** Recorded with each indexed resource, so that a changed analyzer or glossary re-indexes the library. */
export const ANALYZER_VERSION = createHash('sha256')
  .update(JSON.stringify([ANALYZER_REVISION, CONCEPT_ENTRIES, TOPICS]))
  .digest('hex')
  .slice(0, 12)

const BM25_K1 = 1.2
const BM25_B = 0.5
/** Fixed, so that a posting's impact does not depend on the rest of the library. */
const AVERAGE_PASSAGE_TERM_COUNT = 55
const FIELD_WEIGHTS = { title: 2, context: 0.4, body: 1 }

export interface IndexableResource {
  id: string
  path: string
  type: ResourceType
  number: string | null
  title: string
  contextHeadings: Array<string>
  blocks: Array<Block>
  contentHash: string
  linkedPaths: Array<string>
}

export interface SearchablePassage extends Passage {
  fields: Record<keyof typeof FIELD_WEIGHTS, string>
  /** True when `fields.body` holds topic phrases in place of `text`. */
  isTopic: boolean
}

/** A rate entry borrows the everyday names of the headings that it covers. */
function findResourceTopics({ path, type, linkedPaths }: IndexableResource) {
  if (type !== 'rate_entry') return findTopics(path)
  const headingPaths = linkedPaths.flatMap(
    (linkedPath) => getHeadingPath(linkedPath) ?? [],
  )
  return [...new Set(headingPaths)].flatMap(findTopics)
}

/** Lists the passages of `resource`, then one for each of its topics, which displays as the clause it describes. */
export function listSearchablePassages(
  resource: IndexableResource,
): Array<SearchablePassage> {
  const { path, number, title, contextHeadings, blocks } = resource
  const resourceContext = [
    number,
    findStatute(path)?.shortTitle,
    ...contextHeadings,
  ].join('\n')
  const textPassages = splitIntoPassages(blocks)
  const citedPaths = new Set(
    textPassages.flatMap(({ citedAddresses }) =>
      citedAddresses.map((address) => splitAnchor(address).path),
    ),
  )
  // A link that the text does not spell out belongs to the opening passage.
  textPassages[0]?.citedAddresses.push(
    ...resource.linkedPaths.filter((linkedPath) => !citedPaths.has(linkedPath)),
    ...listCodeAncestors(path),
  )
  const passages = textPassages.map((passage) => ({
    ...passage,
    isTopic: false,
    fields: {
      title,
      context: `${resourceContext}\n${passage.heading}`,
      body: passage.text === title ? '' : passage.text,
    },
  }))
  const topicPassages = findResourceTopics(resource).flatMap(
    ({ anchor, phrases }) => {
      const blockIndex =
        anchor === null
          ? -1
          : blocks.findIndex((block) => block.anchor === anchor)
      const [passage] =
        blockIndex < 0 ? passages : splitIntoPassages(blocks.slice(blockIndex))
      if (!passage) return []
      const blockOffset = Math.max(blockIndex, 0)
      return {
        ...passage,
        blockStart: passage.blockStart + blockOffset,
        blockEnd: passage.blockEnd + blockOffset,
        anchor: blockIndex < 0 ? null : anchor,
        citedAddresses: [],
        isTopic: true,
        fields: { title: '', context: title, body: phrases.join('; ') },
      }
    },
  )
  return [...passages, ...topicPassages].slice(0, MAX_PASSAGES_PER_RESOURCE)
}

/** Returns each term's quantised BM25 term-frequency factor, and adds the passage's spellings to `termsByWord`. */
export function computeImpacts(
  { fields, citedAddresses }: SearchablePassage,
  termsByWord: Map<string, string>,
): Map<string, number> {
  const frequencies = new Map<string, number>()
  let termCount = 0
  for (const field of ['title', 'context', 'body'] as const) {
    const tokens = tokenizeText(fields[field])
    for (const token of tokens) {
      if (isContentToken(token)) termsByWord.set(token.word, token.stem)
    }
    for (const { term, isHint } of findTermOccurrences(tokens)) {
      if (isHint) continue
      frequencies.set(term, (frequencies.get(term) ?? 0) + FIELD_WEIGHTS[field])
      if (!isConceptTerm(term)) termCount += FIELD_WEIGHTS[field]
    }
  }
  for (const term of citedAddresses
    .map(splitAnchor)
    .flatMap(listCitationTerms)) {
    frequencies.set(term, (frequencies.get(term) ?? 0) + FIELD_WEIGHTS.body)
  }
  const saturation =
    BM25_K1 * (1 - BM25_B + (BM25_B * termCount) / AVERAGE_PASSAGE_TERM_COUNT)
  for (const [term, frequency] of frequencies) {
    frequencies.set(
      term,
      Math.ceil((MAX_IMPACT * frequency) / (frequency + saturation)),
    )
  }
  return frequencies.set(EVERY_PASSAGE_TERM, 0)
}
