import { CONCEPTS } from '@kardhara/core/search/concepts.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { getHeadingPath, isTariffType } from '../tariff.ts'
import type { TrainingPair } from '#/integrations/embeddings/contrastive-trainer.ts'
import type { Random } from '#/integrations/embeddings/seeded-random.ts'
import type { Terms, TrainingDocument } from './training-corpus.ts'

interface PairSource {
  share: number
  samplePair: () => TrainingPair
}

const PAIR_SHARES = {
  topic: 3,
  title: 2,
  excerpt: 4,
  citation: 1,
  synonym: 0.5,
}
const BATCH_SIZE = 192
const TARIFF_BATCH_SHARE = 0.3
const DROPOUT_RATE = 0.2
const MASKING_RATE = 0.4
const MIN_QUERY_LENGTH = 3
const MAX_QUERY_LENGTH = 14

/** Returns a function that draws batches. A batch is all law or all tariff, which makes its negatives harder. */
export function createBatchSampler(
  documents: ReadonlyArray<TrainingDocument>,
  random: Random,
): () => Array<TrainingPair> {
  const documentsByPath = new Map(
    documents.map((document) => [document.path, document]),
  )

  /** Dropping terms keeps the model from relying on any single one. */
  function dropTerms(terms: Terms): Terms {
    const kept = terms.filter(() => random.nextFloat() >= DROPOUT_RATE)
    return kept.length > 0 ? kept : terms
  }

  function pickExcerpt(terms: Terms): Terms {
    const length =
      MIN_QUERY_LENGTH + random.nextInteger(MAX_QUERY_LENGTH - MIN_QUERY_LENGTH)
    const start = random.nextInteger(Math.max(terms.length - length, 0) + 1)
    return terms.slice(start, start + length)
  }

  /** The passage loses some of the query's own terms, so that related terms must match instead. */
  function createPair(
    group: string,
    query: Terms,
    passage: Terms,
  ): TrainingPair {
    const queryTerms = dropTerms(query)
    const hiddenTerms = new Set(
      queryTerms.filter(() => random.nextFloat() < MASKING_RATE),
    )
    return {
      group: getHeadingPath(group) ?? group,
      queryTerms,
      passageTerms: dropTerms(passage.filter((term) => !hiddenTerms.has(term))),
    }
  }

  function createSource<TItem>(
    share: number,
    items: ReadonlyArray<TItem>,
    toPair: (item: TItem) => TrainingPair,
  ): Array<PairSource> {
    return items.length > 0
      ? [{ share, samplePair: () => toPair(random.pickItem(items)) }]
      : []
  }

  function createSources(
    subset: ReadonlyArray<TrainingDocument>,
  ): Array<PairSource> {
    // Long documents are drawn more often, but far less than in proportion.
    const weighted = subset.flatMap((document) =>
      Array<TrainingDocument>(Math.ceil(document.passages.length ** 0.6)).fill(
        document,
      ),
    )
    const phrases = subset.flatMap(({ path, topics }) =>
      topics.flatMap((topic) =>
        topic.phrases.map((phrase) => ({ path, topic, phrase })),
      ),
    )
    const citations = subset.flatMap(
      ({ type, title, citations: documentCitations }) =>
        documentCitations.flatMap(({ path, context }) => {
          const cited = documentsByPath.get(path)
          return cited
            ? { cited, context: type === 'faq' ? title : context }
            : []
        }),
    )
    return [
      ...createSource(PAIR_SHARES.topic, phrases, ({ path, topic, phrase }) =>
        createPair(path, phrase, random.pickItem([topic.clause, topic.whole])),
      ),
      ...createSource(
        PAIR_SHARES.title,
        weighted,
        ({ path, title, passages }) =>
          createPair(path, title, random.pickItem(passages).body),
      ),
      ...createSource(PAIR_SHARES.excerpt, weighted, ({ path, passages }) => {
        const { whole } = random.pickItem(passages)
        return createPair(path, pickExcerpt(whole), whole)
      }),
      ...createSource(PAIR_SHARES.citation, citations, ({ cited, context }) =>
        createPair(cited.path, context, random.pickItem(cited.passages).whole),
      ),
      ...createSource(
        PAIR_SHARES.synonym,
        CONCEPTS,
        ({ term, synonyms, hints }) =>
          createPair(
            term,
            extractTerms(random.pickItem([...synonyms, ...hints])),
            extractTerms(random.pickItem(synonyms)),
          ),
      ),
    ]
  }

  const tariffSources = createSources(
    documents.filter(({ type }) => isTariffType(type)),
  )
  const lawSources = createSources(
    documents.filter(({ type }) => !isTariffType(type)),
  )
  return () => {
    const sources =
      random.nextFloat() < TARIFF_BATCH_SHARE ? tariffSources : lawSources
    const totalShare = sources.reduce((total, { share }) => total + share, 0)
    return sources.flatMap(({ share, samplePair }) =>
      Array.from(
        { length: Math.round((BATCH_SIZE * share) / totalShare) },
        samplePair,
      ),
    )
  }
}
