import { createHash, randomUUID } from 'node:crypto'
import stringify from 'safe-stable-stringify'
import type {
  EditorOverrides,
  ResourceContent,
} from '@kardhara/core/library/resource-content.ts'

/** A resource as writers see it: its content, and the state that imports and editors keep about it. */
export interface StoredResource {
  id: string
  content: ResourceContent
  /** The hash of the content as last written; "" before the first write. */
  contentHash: string
  listedTitle: string | null
  sourceFileId: string | null
  reviewReason: string | null
  overrides: EditorOverrides | null
  /** 0 before the first write. */
  revision: number
  publishedAt: Date | null
}

export function createDraftResource(content: ResourceContent): StoredResource {
  return {
    id: randomUUID(),
    content,
    contentHash: '',
    listedTitle: null,
    sourceFileId: null,
    reviewReason: null,
    overrides: null,
    revision: 0,
    publishedAt: null,
  }
}

/** Drops values that mean "not set", so that content hashes alike before and after a trip through the database. */
function dropUnsetValue(_key: string, value: unknown): unknown {
  const isUnset =
    value === null ||
    value === false ||
    (Array.isArray(value) && value.length === 0)
  return isUnset ? undefined : value
}

export function hashValue(value: unknown): string {
  return createHash('sha256')
    .update(stringify(value, dropUnsetValue) ?? '')
    .digest('base64url')
}

export function isSameValue(first: unknown, second: unknown): boolean {
  return hashValue(first) === hashValue(second)
}

export function hasPublishedText(stored: StoredResource | undefined): boolean {
  return Boolean(stored?.publishedAt && !stored.content.isReferenceOnly)
}
