import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'

export interface ImportedResource extends ResourceContent {
  /** Lists the resource for an editor. `blocksPublishing` keeps it a draft until then. */
  review?: { reason: string; blocksPublishing: boolean }
}

/** Thrown by a decoder or reader to refuse a file. The message names the cause. */
export class FileRefusedError extends Error {
  override name = 'FileRefusedError'
}
