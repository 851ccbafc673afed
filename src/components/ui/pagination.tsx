import { ChevronLeft, ChevronRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { Button } from './button.tsx'

interface PaginationProps {
  page: number
  hasNextPage: boolean
  /** The number of items on all pages, where it is known. */
  totalCount?: number
  onChange: (page: number) => void
}

export function Pagination({
  page,
  hasNextPage,
  totalCount,
  onChange,
}: PaginationProps) {
  const { t } = useTranslation(['shell', 'common'])
  if (page === 1 && !hasNextPage) return null

  return (
    <nav
      aria-label={t('pagination.label')}
      className="flex items-center justify-between gap-3 print:hidden"
    >
      <Button
        variant="secondary"
        icon={ChevronLeft}
        disabled={page === 1}
        onClick={() => onChange(page - 1)}
      >
        {t('common:actions.previous')}
      </Button>
      <p aria-live="polite" className="text-muted tabular-nums">
        {totalCount === undefined
          ? t('pagination.page', { page })
          : t('pagination.pageOf', {
              page,
              pageCount: Math.ceil(totalCount / PAGE_SIZE),
            })}
      </p>
      <Button
        variant="secondary"
        disabled={!hasNextPage}
        onClick={() => onChange(page + 1)}
      >
        {t('common:actions.next')}
        <ChevronRight />
      </Button>
    </nav>
  )
}
