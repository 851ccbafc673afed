import {
  ALargeSmall,
  ChevronDown,
  ChevronUp,
  ListTree,
  Printer,
  Quote,
  Share2,
  TextSearch,
  X,
} from 'lucide-react'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatPosition } from '@kardhara/client/library/reader-rows.ts'
import { useCitationActions } from '@kardhara/client/library/use-citation-actions.ts'
import { MAX_FIND_LENGTH } from '@kardhara/client/library/use-find.ts'
import { IconButton } from '#/components/ui/button.tsx'
import { Input } from '#/components/ui/input.tsx'
import { createLazyOverlay } from '#/components/ui/lazy-overlay.tsx'
import { BookmarkButton } from '#/features/bookmarks/components/bookmark-button.tsx'
import { useCurrentRow } from './use-reading-position.ts'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { Find } from '@kardhara/client/library/use-find.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const AppearancePopover = createLazyOverlay(
  async () => (await import('./reader-popovers.tsx')).AppearancePopover,
)

interface ReaderToolbarProps {
  resource: ResourceDetail
  rows: Array<ReaderRow>
  find: Find
  onOpenFind: () => void
  onOpenOutline?: () => void
}

function Position({
  resource,
  rows,
}: Pick<ReaderToolbarProps, 'resource' | 'rows'>) {
  return (
    <p className="min-w-0 grow truncate px-2 font-medium">
      {formatPosition(resource, useCurrentRow(rows))}
    </p>
  )
}

function FindBar({ find, onClose }: { find: Find; onClose: () => void }) {
  const { t } = useTranslation('reader')
  return (
    <div className="absolute inset-x-0 top-full flex animate-fade-in items-center gap-1 border-y bg-card px-2 py-1.5">
      <Input
        autoFocus
        aria-label={t('find.label')}
        placeholder={t('find.label')}
        maxLength={MAX_FIND_LENGTH}
        value={find.query}
        onChange={(event) => find.changeQuery(event.target.value)}
        onKeyDown={(event) => {
          if (event.key === 'Enter') find.moveBy(event.shiftKey ? -1 : 1)
          if (event.key === 'Escape') onClose()
        }}
      />
      <output className="shrink-0 px-1.5 text-muted tabular-nums">
        {find.summary}
      </output>
      <IconButton
        label={t('find.previous')}
        icon={ChevronUp}
        disabled={!find.hasMatches}
        onClick={() => find.moveBy(-1)}
      />
      <IconButton
        label={t('find.next')}
        icon={ChevronDown}
        disabled={!find.hasMatches}
        onClick={() => find.moveBy(1)}
      />
      <IconButton label={t('find.close')} icon={X} onClick={onClose} />
    </div>
  )
}

export function ReaderToolbar({
  resource,
  rows,
  find,
  onOpenFind,
  onOpenOutline,
}: ReaderToolbarProps) {
  const { t } = useTranslation(['reader', 'common'])
  const { copyCitation, shareLink } = useCitationActions(resource)
  const [appearanceAnchor, setAppearanceAnchor] = useState<HTMLElement>()
  const findButtonRef = useRef<HTMLButtonElement>(null)

  function closeFind() {
    find.setIsOpen(false)
    findButtonRef.current?.focus({ preventScroll: true })
  }

  return (
    <div className="sticky top-header z-20 flex h-12 items-center border-b bg-card px-2 [--sticky-height:0] sm:rounded-t-card print:hidden">
      {onOpenOutline && (
        <IconButton
          label={t('browser.contents')}
          icon={ListTree}
          onClick={onOpenOutline}
          className="outline:hidden"
        />
      )}
      <Position resource={resource} rows={rows} />
      {rows.length > 0 && (
        <IconButton
          ref={findButtonRef}
          label={t('find.label')}
          icon={TextSearch}
          aria-expanded={find.isOpen}
          onClick={find.isOpen ? closeFind : onOpenFind}
        />
      )}
      <IconButton
        label={t('actions.appearance')}
        icon={ALargeSmall}
        aria-haspopup="dialog"
        onClick={(event) => setAppearanceAnchor(event.currentTarget)}
        className="[&>svg]:size-5"
      />
      <IconButton
        label={copyCitation.label}
        icon={Quote}
        onClick={copyCitation.run}
        className="max-sm:hidden"
      />
      <IconButton
        label={t('actions.print')}
        icon={Printer}
        onClick={() => print()}
        className="max-sm:hidden"
      />
      <IconButton
        label={t('common:actions.share')}
        icon={Share2}
        onClick={shareLink.run}
      />
      <BookmarkButton resource={resource} />
      {find.isOpen && <FindBar find={find} onClose={closeFind} />}
      {appearanceAnchor && (
        <AppearancePopover
          anchor={appearanceAnchor}
          onClose={() => setAppearanceAnchor(undefined)}
        />
      )}
    </div>
  )
}
