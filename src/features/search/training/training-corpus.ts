import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { CONCEPT_ENTRIES } from '@kardhara/core/search/concepts.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { listSearchablePassages } from '../document-analysis.ts'
import { getEmbeddingText } from '../index-rows.ts'
import type { ResourceType } from '@kardhara/core/library/resource.ts'
import type { IndexableResource } from '../document-analysis.ts'

export type Terms = ReadonlyArray<string>

export interface TrainingDocument {
  path: string
  type: ResourceType
  title: Terms
  passages: Array<{ body: Terms; whole: Terms }>
  /** `whole` is the topic as indexed, and `clause` the wording that it describes. */
  topics: Array<{ phrases: Array<Terms>; whole: Terms; clause: Terms }>
  citations: Array<{ context: Terms; path: string }>
}

const CITATION_CONTEXT_LENGTH = 150
/** Rarer terms are mostly names and OCR errors, which keyword search already finds. */
const MIN_DOCUMENT_COUNT = 2
const MAX_VOCABULARY_SIZE = 30_000

export function createTrainingDocument(
  resource: IndexableResource,
): TrainingDocument {
  const passages = listSearchablePassages(resource)
  return {
    path: resource.path,
    type: resource.type,
    title: extractTerms(resource.title),
    passages: passages
      .filter(({ isTopic }) => !isTopic)
      .map((passage) => ({
        body: extractTerms(passage.fields.body || passage.fields.context),
        whole: extractTerms(getEmbeddingText(passage)),
      })),
    topics: passages
      .filter(({ isTopic }) => isTopic && resource.type !== 'rate_entry')
      .map((passage) => ({
        phrases: passage.fields.body
          .split(resource.type === 'hsn_sac' ? /[;,] / : '; ')
          .map(extractTerms),
        whole: extractTerms(getEmbeddingText(passage)),
        clause: extractTerms(`${resource.title}\n${passage.text}`),
      })),
    citations: resource.blocks.flatMap((block) =>
      block.kind === 'table'
        ? []
        : (block.citations ?? []).map(({ start, end, path }) => ({
            path: splitAnchor(path).path,
            context: extractTerms(
              block.text.slice(
                Math.max(start - CITATION_CONTEXT_LENGTH, 0),
                end + CITATION_CONTEXT_LENGTH,
              ),
            ),
          })),
    ),
  }
}

/** Chooses the vocabulary. A term's importance is its inverse passage frequency, scaled to at most 1. */
export function computeTermImportance(
  documents: ReadonlyArray<TrainingDocument>,
): Map<string, number> {
  const glossaryTerms = new Set([
    ...CONCEPT_ENTRIES.flatMap(extractTerms),
    ...documents.flatMap(({ topics }) => topics.flatMap(({ whole }) => whole)),
  ])
  const counts = new Map(
    [...glossaryTerms].map((term) => [
      term,
      { passageCount: 1, documentCount: Infinity },
    ]),
  )
  let totalPassageCount = 0
  for (const { passages } of documents) {
    const seenTerms = new Set<string>()
    totalPassageCount += passages.length
    for (const term of passages.flatMap(({ whole }) => [...new Set(whole)])) {
      const count = counts.get(term) ?? { passageCount: 0, documentCount: 0 }
      counts.set(term, count)
      count.passageCount += 1
      if (!seenTerms.has(term)) count.documentCount += 1
      seenTerms.add(term)
    }
  }
  return new Map(
    [...counts]
      .filter(([, { documentCount }]) => documentCount >= MIN_DOCUMENT_COUNT)
      .sort(
        ([, left], [, right]) =>
          Number(right.documentCount > left.documentCount) -
          Number(right.documentCount < left.documentCount),
      )
      .slice(0, MAX_VOCABULARY_SIZE)
      .map(([term, { passageCount }]) => [
        term,
        Math.log(1 + totalPassageCount / passageCount) /
          Math.log(1 + totalPassageCount),
      ]),
  )
}
