import { useMemo } from 'react'
import { buildReaderText } from '@kardhara/client/library/reader-rows.ts'
import { AppealTreeView } from './appeal-tree-view.tsx'
import { ResourceHeader } from './resource-header.tsx'
import { ResourceText } from './resource-text.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

/** A resource as the reader shows it, without toolbar or tabs, for previews inside other screens. */
export function ResourceBody({ resource }: { resource: ResourceDetail }) {
  const text = useMemo(() => buildReaderText(resource), [resource])

  return (
    <article className="flex min-w-0 flex-col gap-6">
      <ResourceHeader resource={resource} titleElement="h2" />
      {resource.appealTree && (
        <AppealTreeView
          tree={resource.appealTree}
          currentPath={resource.path}
        />
      )}
      <ResourceText key={resource.path} resource={resource} text={text} />
    </article>
  )
}
