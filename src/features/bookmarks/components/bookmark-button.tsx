import { Bookmark } from 'lucide-react'
import { useBookmark } from '@kardhara/client/bookmarks/use-bookmark.ts'
import { IconButton } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export function BookmarkButton({ resource }: { resource: ResourceSummary }) {
  const { isBookmarked, label, toggleBookmark } = useBookmark(resource)
  return (
    <IconButton
      icon={Bookmark}
      label={label}
      onClick={toggleBookmark}
      className={cn(isBookmarked && '*:fill-current *:text-accent')}
    />
  )
}
