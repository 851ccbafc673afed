import { useTranslation } from 'react-i18next'
import { useSavedResources } from '@kardhara/client/offline/use-saved-resources.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ResourceRow } from '#/components/data/resource-row.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Card } from '#/components/ui/card.tsx'
import type { SavedResourceFilter } from '@kardhara/client/offline/use-saved-resources.ts'

/** Replaces a list from the server while offline. */
export function SavedResourceList(filter: SavedResourceFilter) {
  const { t } = useTranslation('lists')
  return (
    <ScreenStateView
      state={useSavedResources(filter)}
      empty={
        <EmptyState
          title={t('nothingSaved.title')}
          description={t('nothingSaved.body')}
        />
      }
    >
      {(resources) => (
        <Card variant="list">
          {resources.map((resource) => (
            <ResourceRow key={resource.id} resource={resource} />
          ))}
        </Card>
      )}
    </ScreenStateView>
  )
}
