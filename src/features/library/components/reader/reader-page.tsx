import { useState } from 'react'
import { formatBlock } from '@kardhara/core/library/blocks.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { createLazyOverlay } from '#/components/ui/lazy-overlay.tsx'
import { OutlinePanel } from '../browser/outline-panel.tsx'
import { ReaderArticle } from './reader-article.tsx'
import { useReaderLayout } from './use-reader-layout.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const OutlineDrawer = createLazyOverlay(
  async () => (await import('../browser/outline-drawer.tsx')).OutlineDrawer,
)

const DESCRIPTION_LENGTH = 200
const DESCRIPTION_BLOCK_COUNT = 3

function ResourceHead({ resource }: { resource: ResourceDetail }) {
  const { title, number, type, blocks } = resource
  const opening = blocks
    .slice(0, DESCRIPTION_BLOCK_COUNT)
    .map(formatBlock)
    .join(' ')
  return (
    <PageHead
      title={
        number && type !== 'case_law'
          ? `${formatResourceHeading(resource)}: ${title}`
          : title
      }
      description={opening.slice(0, DESCRIPTION_LENGTH) || title}
    />
  )
}

export function ReaderPage({ resource }: { resource: ResourceDetail }) {
  const { hasOutline } = useReaderLayout()
  const [isDrawerOpen, setIsDrawerOpen] = useState(false)
  const statute = findStatute(resource.path)

  return (
    <div className="flex grow justify-center gap-4 sm:p-4 print:block print:p-0">
      <ResourceHead resource={resource} />
      <ReaderArticle
        key={resource.path}
        resource={resource}
        onOpenOutline={statute && (() => setIsDrawerOpen(true))}
      />
      {statute && (
        <div className="side-panel order-first hidden w-64 shrink-0 flex-col not-print:outline:flex">
          {hasOutline && (
            <OutlinePanel
              key={statute.path}
              statute={statute}
              currentPath={resource.path}
            />
          )}
          {isDrawerOpen && (
            <OutlineDrawer
              statute={statute}
              currentPath={resource.path}
              onClose={() => setIsDrawerOpen(false)}
            />
          )}
        </div>
      )}
    </div>
  )
}
