import { useSavedResources } from '@kardhara/client/offline/use-saved-resources.ts'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import type { SavedResourceFilter } from '@kardhara/client/offline/use-saved-resources.ts'
import type { ReactNode } from 'react'

/** Replaces a list from the server while offline. */
export function SavedResourceList({
  notice,
  ...filter
}: SavedResourceFilter & { notice: ReactNode }) {
  const { t } = useTranslation('lists')
  return (
    <PagedList
      state={useSavedResources(filter)}
      header={notice}
      getKey={(resource) => resource.id}
      renderItem={(resource) => <ResourceRow resource={resource} />}
      empty={
        <EmptyState
          title={t('nothingSaved.title')}
          message={t('nothingSaved.body')}
        />
      }
    />
  )
}
