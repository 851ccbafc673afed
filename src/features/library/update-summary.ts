import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { TOPICS_BY_TYPE } from '@kardhara/core/library/topics.ts'
import type {
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'
import type { Update } from './update-store.ts'

export interface ResourceChange {
  resource: Pick<ResourceSummary, 'id' | 'path' | 'type' | 'number' | 'title'>
  kind: Update['kind']
}

const LISTS_BY_TYPE: Record<
  ResourceType,
  { pluralLabel: string; path: string }
> = {
  act_section: { pluralLabel: 'sections', path: '/acts' },
  rule: { pluralLabel: 'rules', path: '/rules/cgst' },
  rate_entry: { pluralLabel: 'rates', path: '/rates' },
  hsn_sac: { pluralLabel: 'HSN/SAC codes', path: '/codes' },
  case_law: { pluralLabel: 'cases', path: '/cases' },
  notification: { pluralLabel: 'notifications', path: '/notifications' },
  circular: { pluralLabel: 'circulars', path: '/circulars' },
  order: { pluralLabel: 'orders', path: '/orders' },
  faq: { pluralLabel: 'FAQs', path: '/faqs' },
  news: { pluralLabel: 'news items', path: '/news' },
}

export function buildResourceUpdate({
  resource,
  kind,
}: ResourceChange): Update {
  const { id, path, type, title } = resource
  return {
    topic: TOPICS_BY_TYPE[type],
    kind,
    resourceId: id,
    path,
    heading: formatResourceHeading(resource),
    title,
  }
}

/** A summary names no resource, because it stays listed after any of them is unpublished. */
function summarizeTopic([first, ...others]: [
  ResourceChange,
  ...Array<ResourceChange>,
]): Update {
  if (others.length === 0) return buildResourceUpdate(first)
  const resources = [first, ...others].map((change) => change.resource)
  const types = [...new Set(resources.map((resource) => resource.type))]
  const statute = findStatute(first.resource.path)
  const isOneStatute =
    statute &&
    resources.every((resource) => findStatute(resource.path) === statute)
  const countLabel = `${resources.length.toLocaleString('en-IN')} ${types.map((type) => LISTS_BY_TYPE[type].pluralLabel).join(' and ')}`
  const listPath =
    types.length === 1 ? LISTS_BY_TYPE[first.resource.type].path : '/updates'
  return {
    topic: TOPICS_BY_TYPE[first.resource.type],
    kind: [first, ...others].every((change) => change.kind === 'added')
      ? 'added'
      : 'changed',
    resourceId: null,
    path: isOneStatute ? statute.path : listPath,
    heading: isOneStatute ? statute.shortTitle : 'Library update',
    title: countLabel,
  }
}

/** Returns one update for each topic that `changes` touch. */
export function summarizeUpdates(
  changes: Array<ResourceChange>,
): Array<Update> {
  const changesByTopic = new Map<
    string,
    [ResourceChange, ...Array<ResourceChange>]
  >()
  for (const change of changes) {
    const topic = TOPICS_BY_TYPE[change.resource.type]
    const topicChanges = changesByTopic.get(topic)
    if (topicChanges) topicChanges.push(change)
    else changesByTopic.set(topic, [change])
  }
  return [...changesByTopic.values()].map(summarizeTopic)
}
