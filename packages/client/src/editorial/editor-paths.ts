import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import type {
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'

/** Rate entries are generated from rate versions, which have their own screen. */
export const EDITABLE_TYPES = RESOURCE_TYPES.filter(
  (type) => type !== 'rate_entry',
)

export const NEW_RESOURCE_ID = 'new'

export function buildEditorPath({
  id,
  type,
}: Pick<ResourceSummary, 'id' | 'type'>): string {
  return type === 'rate_entry' ? '/editor/rates' : `/editor/resources/${id}`
}

export function buildNewResourcePath(type: ResourceType): string {
  return `/editor/resources/${NEW_RESOURCE_ID}?type=${type}`
}
