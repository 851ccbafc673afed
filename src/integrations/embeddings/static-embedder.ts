import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { readModel } from './model-files.ts'
import { createTermBag, poolTermBag } from './static-model.ts'
import type { Embedder } from '@kardhara/core/ports/embedder.ts'

/** Returns null when `modelDirectory` holds no model. */
export async function loadEmbedder(
  modelDirectory: string,
): Promise<Embedder | null> {
  const model = await readModel(modelDirectory)
  if (!model) return null
  return {
    modelId: model.modelId,
    embedText(text) {
      const termBag = createTermBag(model.rowsByTerm, extractTerms(text))
      const { vector, norm } = poolTermBag(model.weights, termBag)
      return norm > 0 ? vector : null
    },
  }
}
