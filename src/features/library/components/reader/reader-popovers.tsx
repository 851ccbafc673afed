import { ArrowRight, Copy, Quote, Share2 } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useCitationActions } from '@kardhara/client/library/use-citation-actions.ts'
import { useCitationPreview } from '@kardhara/client/library/use-resource.ts'
import { useAppearanceChoices } from '@kardhara/client/shell/use-appearance-choices.ts'
import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { AnchoredPopover } from '#/components/ui/popover.tsx'
import { Skeleton } from '#/components/ui/skeleton.tsx'
import type { TextSelection } from './text-row.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'

interface PopoverProps {
  anchor: HTMLElement
  onClose: () => void
}

function CitationPopover({
  path,
  ...popoverProps
}: PopoverProps & { path: string }) {
  const { t } = useTranslation('reader')
  const state = useCitationPreview(path)

  return (
    <AnchoredPopover
      label={t('preview.label')}
      className="flex w-104 flex-col gap-2"
      {...popoverProps}
    >
      <ScreenStateView state={state} loading={<Skeleton className="h-36" />}>
        {(preview) => (
          <>
            <p className="flex items-start justify-between gap-3">
              <span className="eyebrow">{formatResourceHeading(preview)}</span>
              <StatusBadge status={preview.displayStatus} />
            </p>
            <p className="line-clamp-3 font-semibold">{preview.title}</p>
            <p className="line-clamp-8 font-serif text-[0.9375rem] leading-relaxed whitespace-pre-line empty:hidden">
              {preview.excerpt}
            </p>
          </>
        )}
      </ScreenStateView>
      <ButtonLink
        path={path}
        onClick={popoverProps.onClose}
        className="mt-1 self-end"
      >
        {t('preview.open')}
        <ArrowRight />
      </ButtonLink>
    </AnchoredPopover>
  )
}

interface ClauseProps {
  resource: ResourceDetail
  rows: Array<ReaderRow>
}

function ClausePopover({
  resource,
  rows,
  row,
  ...popoverProps
}: PopoverProps & ClauseProps & { row: ReaderRow }) {
  const { t } = useTranslation('reader')
  const { copyCitation, copyText, shareLink } = useCitationActions(resource, {
    row,
    rows,
  })
  const citation = formatShortCitation(resource, row.clauseRef)
  const actions = [
    { ...copyCitation, icon: Quote },
    { ...copyText, icon: Copy },
    { ...shareLink, icon: Share2 },
  ]

  return (
    <AnchoredPopover
      label={t('actions.forClause', { clause: citation })}
      align="start"
      className="w-64 p-1"
      {...popoverProps}
    >
      <p className="truncate px-2.5 py-2 text-xs font-medium text-muted">
        {citation}
      </p>
      {actions.map(({ label, icon: Icon, run }) => (
        <button
          key={label}
          type="button"
          className="menu-item"
          onClick={() => {
            void run()
            popoverProps.onClose()
          }}
        >
          <Icon />
          {label}
        </button>
      ))}
    </AnchoredPopover>
  )
}

export function SelectionPopover({
  selection,
  onClose,
  ...clauseProps
}: ClauseProps & { selection: TextSelection; onClose: () => void }) {
  return 'path' in selection ? (
    <CitationPopover {...selection} onClose={onClose} />
  ) : (
    <ClausePopover {...clauseProps} {...selection} onClose={onClose} />
  )
}

export function AppearancePopover(popoverProps: PopoverProps) {
  const { t } = useTranslation('reader')
  const settings = useAppearanceChoices()

  return (
    <AnchoredPopover
      label={t('actions.appearance')}
      align="end"
      className="flex w-auto flex-col gap-4"
      {...popoverProps}
    >
      {settings.map((setting) => (
        <div key={setting.label} className="flex flex-col gap-2">
          <p className="text-xs font-medium text-muted">{setting.label}</p>
          <Chips {...setting} className="flex-wrap" />
        </div>
      ))}
    </AnchoredPopover>
  )
}
