import { ArrowRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useResource } from '@kardhara/client/library/use-resource.ts'
import { useResourceHeader } from '@kardhara/client/library/use-resource-header.ts'
import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import { getResultHref } from '@kardhara/core/search/search-results.ts'
import { Badge } from '#/components/ui/badge.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { ResourcePreview } from '#/features/library/components/reader/resource-preview.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { SearchResult } from '@kardhara/core/search/search-results.ts'

/** The date and warnings of the full page, in brief, so that a preview never passes old law off as current. */
function PreviewCaveats({ resource }: { resource: ResourceDetail }) {
  const { editionLabel, notices } = useResourceHeader(resource)
  return (
    <p className="flex grow flex-wrap items-center gap-x-2 gap-y-1 text-xs text-muted">
      {editionLabel ?? formatResourceByline(resource)}
      {notices.map(({ title, tone }) => (
        <Badge key={title} tone={tone} className="whitespace-normal">
          {title}
        </Badge>
      ))}
    </p>
  )
}

export function ResultPreview({ result }: { result: SearchResult }) {
  const { t } = useTranslation('search')
  const href = getResultHref(result)
  const state = useResource(splitAnchor(href).path)
  return (
    <section
      aria-label={t('preview.label')}
      className="side-panel flex min-w-0 flex-col rounded-card bg-card shadow-card"
    >
      <div className="flex items-center justify-end gap-3 border-b px-5 py-2.5">
        {state.status === 'ready' && <PreviewCaveats resource={state.data} />}
        <ButtonLink variant="secondary" size="sm" path={href}>
          {t('preview.open')}
          <ArrowRight />
        </ButtonLink>
      </div>
      <ResourcePreview path={href} className="px-5 py-4" />
    </section>
  )
}
