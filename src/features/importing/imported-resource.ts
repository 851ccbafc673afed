import type { ReviewedContent } from '#/features/library/resource-save-service.ts'

export type ImportedResource = ReviewedContent

/** Thrown by a decoder or reader to refuse a file. The message names the cause. */
export class FileRefusedError extends Error {
  override name = 'FileRefusedError'
}
