import { formatBody } from '@kardhara/core/library/blocks.ts'
import type { SavedResource } from '#/features/library/resource-save-service.ts'
import type { FileReading } from './file-reading.ts'

export function formatJsonReport(
  file: string,
  { outcome, reason, resources }: FileReading,
): string {
  return JSON.stringify({
    file,
    outcome,
    reason,
    resources: resources.map(({ blocks, ...fields }) => ({
      ...fields,
      body: formatBody(blocks),
    })),
  })
}

function formatChangeCounts(savedResources: Array<SavedResource>): string {
  const countsByChange = new Map<string, number>()
  for (const { change } of savedResources)
    countsByChange.set(change, (countsByChange.get(change) ?? 0) + 1)
  return [...countsByChange]
    .map(([change, count]) => `${count} ${change}`)
    .join(', ')
}

export function formatTextReport(
  file: string,
  result: FileReading & { savedResources?: Array<SavedResource> },
): string {
  const { outcome, reason, resources, savedResources } = result
  if (outcome === 'refused') return `${file}: refused. ${reason}`
  const contents =
    resources.length === 1
      ? resources[0]?.path
      : `${resources.length} resources`
  const changes = savedResources
    ? ` (${formatChangeCounts(savedResources)})`
    : ''
  return `${file}: ${contents}${changes}${reason ? `. Needs review: ${reason}` : ''}`
}
