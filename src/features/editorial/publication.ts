import { formatBody, isStaleBlock } from '@kardhara/core/library/blocks.ts'
import { hasPublishedText } from '#/features/library/stored-resource.ts'
import type { StoredResource } from '#/features/library/stored-resource.ts'
import type { ResourceChange } from '#/features/library/update-summary.ts'

/** Publishing settles a review, except that lost or stale text stays listed until someone corrects it. */
export function markPublished<TResource extends StoredResource>(
  resource: TResource,
  now: Date,
): TResource {
  const { provision, blocks } = resource.content
  const hasFaultyText =
    (provision?.textLoss ?? 'none') !== 'none' || blocks.some(isStaleBlock)
  return {
    ...resource,
    publishedAt: resource.publishedAt ?? now,
    reviewReason: hasFaultyText ? resource.reviewReason : null,
    overrides: resource.overrides && {
      ...resource.overrides,
      isUnpublished: false,
    },
  }
}

/** Subscribers hear of a first publication and of a changed body, and of nothing else. */
export function findVisibleChange(
  before: StoredResource,
  after: StoredResource,
): ResourceChange | null {
  if (!after.publishedAt) return null
  const resource = { ...after.content, id: after.id }
  if (
    !before.publishedAt ||
    (hasPublishedText(after) && !hasPublishedText(before))
  )
    return { resource, kind: 'added' }
  return formatBody(before.content.blocks) === formatBody(after.content.blocks)
    ? null
    : { resource, kind: 'changed' }
}
