import { BookOpen, SearchX } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { SkeletonLines } from '#/components/ui/skeleton.tsx'
import { OutlineTree } from './outline-tree.tsx'
import type { OutlineOptions } from './outline-tree.tsx'
import type { StatuteOutlineView } from '@kardhara/client/library/use-statute-outline.ts'

export function OutlineResults({
  outline,
  ...options
}: OutlineOptions & { outline: StatuteOutlineView }) {
  const { t } = useTranslation('reader')
  const searchLink = outline.isSearching && (
    <ButtonLink path={outline.librarySearchPath} variant="secondary">
      {t('browser.searchLibrary')}
    </ButtonLink>
  )

  return (
    <>
      {outline.isTitleOnly && (
        <Notice className="mb-2">{t('browser.titlesOnly')}</Notice>
      )}
      <ScreenStateView
        state={outline.state}
        loading={<SkeletonLines className="p-2" />}
        empty={
          <EmptyState
            icon={outline.isSearching ? SearchX : BookOpen}
            title={outline.emptyTitle}
            action={searchLink}
            className="px-3"
          />
        }
      >
        {(rows) => (
          <OutlineTree rows={rows} onToggle={outline.toggleRow} {...options} />
        )}
      </ScreenStateView>
      <ShowMore {...outline.paging} className="mt-2" />
    </>
  )
}
