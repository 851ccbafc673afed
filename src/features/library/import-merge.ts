import { applyEditorOverrides } from './editor-overrides.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { StoredResource } from './stored-resource.ts'

export interface IncomingResource {
  content: ResourceContent
  sourceFileId: string | null
  reviewReason: string | null
}

/** True when `content` only refers to a resource whose text is already held. */
export function isReferenceToHeldText(
  stored: StoredResource,
  content: ResourceContent,
): boolean {
  return Boolean(content.isReferenceOnly) && !stored.content.isReferenceOnly
}

/** Combines an import with what is stored. A document and its index row give the same result in either order. */
export function mergeImport(
  stored: StoredResource,
  incoming: IncomingResource,
): StoredResource {
  const listedTitle = incoming.content.isReferenceOnly
    ? incoming.content.title
    : stored.listedTitle
  const [primary, secondary] = isReferenceToHeldText(stored, incoming.content)
    ? [stored, incoming]
    : [incoming, stored]
  const reference = secondary.content.isReferenceOnly
    ? secondary.content
    : undefined
  const hasOwnTitle = primary.content.type !== 'notification'

  return {
    ...stored,
    listedTitle,
    sourceFileId: primary.sourceFileId,
    reviewReason: primary.reviewReason,
    content: applyEditorOverrides(stored, {
      ...primary.content,
      title: hasOwnTitle
        ? primary.content.title
        : (listedTitle ?? primary.content.title),
      issuedOn: primary.content.issuedOn ?? reference?.issuedOn ?? null,
      officialUrl: primary.content.officialUrl ?? secondary.content.officialUrl,
    }),
  }
}
