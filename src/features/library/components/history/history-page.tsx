import { BookOpen } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useHistory } from '@kardhara/client/library/use-history.ts'
import { Page } from '#/components/data/page.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Tabs } from '#/components/ui/tabs.tsx'
import { NotFoundPage } from '#/features/shell/components/not-found-page.tsx'
import { EditionComparisonView, EditionReader } from './edition-views.tsx'
import { AmendmentTimeline } from './amendment-timeline.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

export function HistoryPage({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const [params, setParams] = useQueryParams()
  const history = useHistory(resource, params)
  const viewProps = { resource, history, onChange: setParams }
  if (!resource.provision) return <NotFoundPage />

  return (
    <Page
      title={history.title}
      description={resource.title}
      className="max-w-195"
      actions={
        <ButtonLink path={resource.path} variant="secondary" icon={BookOpen}>
          {t('history.backToText')}
        </ButtonLink>
      }
    >
      <Tabs
        label={t('history.heading')}
        options={history.viewOptions}
        value={history.view}
        onChange={(view) => setParams({ view })}
      >
        {history.view === 'timeline' && (
          <AmendmentTimeline resource={resource} />
        )}
        {history.view === 'editions' && <EditionReader {...viewProps} />}
        {history.view === 'compare' && <EditionComparisonView {...viewProps} />}
      </Tabs>
    </Page>
  )
}
