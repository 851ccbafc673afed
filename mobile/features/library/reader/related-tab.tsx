import { useRelatedResources } from '@kardhara/client/library/use-related-resources.ts'
import { RESOURCE_TYPES } from '@kardhara/core/library/resource.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { ResourceDiscussions } from '@/features/discussions/resource-discussions.tsx'
import type { ReaderTab } from '@kardhara/client/library/use-reader-tabs.ts'
import type {
  RelatedResource,
  ResourceDetail,
} from '@kardhara/core/library/resource-detail.ts'

export function useRelatedTab(resource: ResourceDetail, tab: ReaderTab) {
  const type = RESOURCE_TYPES.find((resourceType) => resourceType === tab)
  const related = useRelatedResources(
    resource.path,
    type ?? resource.type,
    type !== undefined,
  )
  return {
    ...related,
    items: type && related.state.status === 'ready' ? related.state.data : [],
  }
}

export function RelatedRow({ resource }: { resource: RelatedResource }) {
  const { t } = useTranslation()
  return (
    <View className="px-4 pt-2">
      <ResourceRow
        resource={resource}
        isTypeHidden
        leadingBadge={
          <Badge
            label={t(`relation.${resource.direction}.${resource.relation}`)}
          />
        }
      />
    </View>
  )
}

interface RelatedFooterProps {
  resource: ResourceDetail
  tab: ReaderTab
  related: ReturnType<typeof useRelatedTab>
}

export function RelatedFooter({ resource, tab, related }: RelatedFooterProps) {
  const { t } = useTranslation()
  if (tab === 'discussions')
    return (
      <View className="p-4">
        <ResourceDiscussions resource={resource} />
      </View>
    )
  return (
    <View className="gap-3 p-4">
      <StatePlaceholder state={related.state} />
      {related.loadMoreError ? (
        <Notice role="alert" tone="danger" message={related.loadMoreError} />
      ) : null}
      {related.hasMore && (
        <Button
          variant="secondary"
          label={t('actions.showMore')}
          isPending={related.isLoadingMore}
          onPress={related.loadMore}
        />
      )}
    </View>
  )
}
