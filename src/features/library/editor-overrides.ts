import { getLinkKey } from './content-normalization.ts'
import { isSameValue } from './stored-resource.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type {
  EditorOverrides,
  ResourceContent,
} from '@kardhara/core/library/resource-content.ts'
import type { StoredResource } from './stored-resource.ts'

export const NO_OVERRIDES: EditorOverrides = {
  fields: [],
  addedLinks: [],
  removedLinks: [],
  isUnpublished: false,
}

function excludeLinks(
  links: Array<OutgoingLink>,
  excludedLinks: Array<OutgoingLink>,
) {
  const excludedKeys = new Set(excludedLinks.map(getLinkKey))
  return links.filter((link) => !excludedKeys.has(getLinkKey(link)))
}

export function listChangedFields(
  before: ResourceContent,
  after: ResourceContent,
) {
  const fields = Object.keys({ ...before, ...after }) as Array<
    keyof ResourceContent
  >
  return fields.filter((field) => !isSameValue(before[field], after[field]))
}

/** Gives `stored` the content that an editor wrote, and remembers what differs. */
export function recordEditorChange(
  stored: StoredResource,
  content: ResourceContent,
): StoredResource {
  const overrides = stored.overrides ?? NO_OVERRIDES
  const changedFields = listChangedFields(stored.content, content).filter(
    (field) => field !== 'links',
  )
  const previousLinks = new Map(
    stored.content.links.map((link) => [getLinkKey(link), link]),
  )
  const addedLinks = content.links.filter(
    (link) => !isSameValue(link, previousLinks.get(getLinkKey(link))),
  )
  const removedLinks = excludeLinks(stored.content.links, content.links)
  const changedLinks = [...addedLinks, ...removedLinks]
  return {
    ...stored,
    content,
    overrides: {
      ...overrides,
      fields: [...new Set([...overrides.fields, ...changedFields])],
      addedLinks: [
        ...excludeLinks(overrides.addedLinks, changedLinks),
        ...addedLinks,
      ],
      removedLinks: [
        ...excludeLinks(overrides.removedLinks, changedLinks),
        ...removedLinks,
      ],
    },
  }
}

/** Lays the editors' changes to `stored` over newly imported content. */
export function applyEditorOverrides(
  stored: StoredResource,
  imported: ResourceContent,
): ResourceContent {
  const { fields, addedLinks, removedLinks } = stored.overrides ?? NO_OVERRIDES
  return {
    ...imported,
    ...Object.fromEntries(
      fields.map((field) => [field, stored.content[field]]),
    ),
    links: [
      ...excludeLinks(imported.links, [...addedLinks, ...removedLinks]),
      ...addedLinks,
    ],
  }
}
