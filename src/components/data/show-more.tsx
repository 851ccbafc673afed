import { useTranslation } from 'react-i18next'
import { Button } from '../ui/button.tsx'
import { cn } from '../ui/class-names.ts'

interface ShowMoreProps {
  hasMore: boolean
  isLoadingMore: boolean
  loadMore: () => void
  loadMoreError: string | null
  className?: string
}

/** The foot of a list that is loaded with `usePagedQuery`. */
export function ShowMore({
  hasMore,
  isLoadingMore,
  loadMore,
  loadMoreError,
  className,
}: ShowMoreProps) {
  const { t } = useTranslation('common')
  if (!hasMore) return null

  return (
    <div className={cn('flex flex-col gap-2 print:hidden', className)}>
      {loadMoreError && (
        <p role="alert" className="text-center text-danger">
          {loadMoreError}
        </p>
      )}
      <Button variant="secondary" isLoading={isLoadingMore} onClick={loadMore}>
        {t('actions.showMore')}
      </Button>
    </div>
  )
}
