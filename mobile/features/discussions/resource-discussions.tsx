import { useDiscussionList } from '@kardhara/client/discussions/use-discussion-list.ts'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { DiscussionRow } from './discussion-row.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

/** Does not scroll by itself, because it is part of the reader's list. */
export function ResourceDiscussions({
  resource,
}: {
  resource: ResourceSummary
}) {
  const { t } = useTranslation(['discussions', 'common'])
  const list = useDiscussionList(resource.id)

  return (
    <View className="gap-2">
      <ScreenStateView
        state={list.state}
        empty={
          <EmptyState icon={MessagesSquare} title={t('noneForResource')} />
        }
      >
        {(discussions) =>
          discussions.map((discussion) => (
            <DiscussionRow key={discussion.id} discussion={discussion} />
          ))
        }
      </ScreenStateView>
      <FormError message={list.loadMoreError ?? undefined} />
      {list.hasMore && (
        <Button
          variant="ghost"
          label={t('common:actions.showMore')}
          isPending={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
      <Button
        role="link"
        variant="secondary"
        icon={Plus}
        label={t('start')}
        onPress={() => openPath(list.newDiscussionPath)}
      />
    </View>
  )
}
