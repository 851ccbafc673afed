import { useBookmark } from '@kardhara/client/bookmarks/use-bookmark.ts'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { IconButton } from '@/components/ui/icon-button.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export function BookmarkButton({ resource }: { resource: ResourceSummary }) {
  const { isBookmarked, label, toggleBookmark } = useBookmark(resource)
  const color = isBookmarked ? 'accent' : undefined
  return (
    <IconButton
      icon={Bookmark}
      label={label}
      color={color}
      fill={color}
      onPress={toggleBookmark}
    />
  )
}
