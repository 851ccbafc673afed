import { useBookmark } from '@kardhara/client/bookmarks/use-bookmark.ts'
import BookmarkX from 'lucide-react-native/icons/bookmark-x'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { ResourceRow } from '@/components/data/resource-row.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

const REMOVE_SWIPE_DISTANCE = 110

export function BookmarkRow({ resource }: { resource: ResourceSummary }) {
  const { t } = useTranslation(['bookmarks', 'common'])
  const { toggleBookmark } = useBookmark(resource)
  // The row moves with the finger, so releasing a swipe would also count as a press.
  const isSwipingRef = useRef(false)
  return (
    <Swipeable
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={toggleBookmark}
      renderRightActions={() => (
        <View
          aria-hidden
          className="flex-1 flex-row items-center justify-end gap-2 rounded-card bg-danger px-5"
        >
          <Icon icon={BookmarkX} color="inverse" />
          <Text variant="label" className="text-inverse">
            {t('common:actions.remove')}
          </Text>
        </View>
      )}
    >
      <ResourceRow
        resource={resource}
        onPress={() => {
          if (!isSwipingRef.current) openPath(resource.path)
        }}
        actions={
          <IconButton
            icon={BookmarkX}
            color="muted"
            className="mr-1"
            label={t('removeNamed', { title: resource.title })}
            onPress={toggleBookmark}
          />
        }
      />
    </Swipeable>
  )
}
