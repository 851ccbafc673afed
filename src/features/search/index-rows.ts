import { setImmediate } from 'node:timers/promises'
import {
  ANALYZER_VERSION,
  computeImpacts,
  listSearchablePassages,
} from './document-analysis.ts'
import { formatVector } from './index-store.ts'
import { appendPosting, getSegment } from './postings.ts'
import type { Embedder } from '@kardhara/core/ports/embedder.ts'
import type {
  IndexableResource,
  SearchablePassage,
} from './document-analysis.ts'
import type { IndexRows, PostingRow } from './index-store.ts'

/** A few milliseconds of analysis, after which waiting requests get the event loop. */
const PASSAGES_PER_TURN = 16

/** The text that is embedded for a passage, in the index and in training. */
export function getEmbeddingText({ fields }: SearchablePassage): string {
  return `${fields.title}\n${fields.context}\n${fields.body}`
}

/** Analyses and embeds `resources`, numbering their passages from `nextPassageId`. */
export async function buildIndexRows(
  resources: ReadonlyArray<IndexableResource>,
  embedder: Embedder | null,
  nextPassageId: number,
): Promise<IndexRows> {
  const rows: Omit<IndexRows, 'postings'> = {
    documents: [],
    passages: [],
    vectors: [],
    termsByWord: new Map(),
  }
  const postingsByKey = new Map<
    string,
    Omit<PostingRow, 'entries'> & { bytes: Array<number> }
  >()

  for (const resource of resources) {
    const { id: resourceId, type, contentHash } = resource
    const firstPassageId = nextPassageId + rows.passages.length
    const segment = getSegment(firstPassageId)
    const terms = new Set<string>()

    for (const [ordinal, passage] of listSearchablePassages(
      resource,
    ).entries()) {
      const passageId = firstPassageId + ordinal
      rows.passages.push({ ...passage, id: passageId, resourceId })
      const vector = embedder?.embedText(getEmbeddingText(passage))
      if (vector)
        rows.vectors.push({ passageId, type, embedding: formatVector(vector) })

      for (const [term, impact] of computeImpacts(passage, rows.termsByWord)) {
        const key = `${segment} ${type} ${term}`
        const posting = postingsByKey.get(key) ?? {
          term,
          type,
          segment,
          bytes: [],
        }
        postingsByKey.set(key, posting)
        appendPosting(posting.bytes, firstPassageId, ordinal, impact)
        terms.add(term)
      }
      if (passageId % PASSAGES_PER_TURN === 0) await setImmediate()
    }

    rows.documents.push({
      resourceId,
      type,
      contentHash,
      analyzerVersion: ANALYZER_VERSION,
      modelId: embedder?.modelId ?? null,
      firstPassageId,
      passageCount: nextPassageId + rows.passages.length - firstPassageId,
      terms: [...terms],
    })
  }

  const postings = [...postingsByKey.values()].map(({ bytes, ...key }) => ({
    ...key,
    entries: Buffer.from(bytes),
  }))
  return { ...rows, postings }
}
