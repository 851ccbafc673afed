/** The width of the `halfvec` column. Changing it needs a migration. */
export const EMBEDDING_DIMENSIONS = 128

export interface Embedder {
  /** Recorded with every indexed resource, so that a different model re-embeds the library. */
  modelId: string
  /** Returns a unit vector, or null when the model knows no term of `text`. */
  embedText: (text: string) => Float32Array | null
}
