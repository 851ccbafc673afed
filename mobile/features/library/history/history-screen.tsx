import { useHistory } from '@kardhara/client/library/use-history.ts'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen.tsx'
import { TabStrip } from '@/components/ui/tab-strip.tsx'
import { NotFoundScreen, ResourceRoute } from '../reader/resource-route.tsx'
import { AmendmentTimeline } from './amendment-timeline.tsx'
import { EditionComparisonView, EditionReader } from './edition-views.tsx'
import type { HistoryParams } from '@kardhara/client/library/use-history.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const setParams = (params: HistoryParams) => router.setParams(params)

function History({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation('reader')
  const history = useHistory(resource, useLocalSearchParams<HistoryParams>())
  const viewProps = { resource, history, onChange: setParams }
  if (!resource.provision) return <NotFoundScreen />

  return (
    <Screen title={history.title} isScrollable={false}>
      <TabStrip
        label={t('history.heading')}
        options={history.viewOptions}
        value={history.view}
        onChange={(view) => setParams({ view })}
      />
      {history.view === 'timeline' && <AmendmentTimeline resource={resource} />}
      {history.view === 'editions' && <EditionReader {...viewProps} />}
      {history.view === 'compare' && <EditionComparisonView {...viewProps} />}
    </Screen>
  )
}

export function HistoryScreen() {
  return <ResourceRoute screen={History} />
}
