import { ChevronRight } from 'lucide-react'
import { Fragment } from 'react'
import { useTranslation } from 'react-i18next'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type {
  ChapterRow,
  OutlineRow,
  ProvisionRow,
} from '@kardhara/client/library/outline-rows.ts'
import type { KeyboardEvent } from 'react'

export interface OutlineOptions {
  currentPath?: string
  /** Called when a row is hovered or focused. */
  onPreview?: (path: string) => void
  onNavigate?: () => void
}

interface OutlineTreeProps extends OutlineOptions {
  rows: Array<OutlineRow>
  onToggle: (row: OutlineRow) => void
}

const ROW_CLASSES =
  'flex min-w-0 grow gap-2 rounded-control px-2 py-1.5 text-left -outline-offset-2 pointer-coarse:py-3'

function Chevron({ isExpanded }: { isExpanded: boolean }) {
  return (
    <ChevronRight
      className={cn(
        'text-muted transition-transform',
        isExpanded && 'rotate-90',
      )}
    />
  )
}

function Chapter({ row, onToggle }: { row: ChapterRow; onToggle: () => void }) {
  const heading = (
    <span className="flex min-w-0 grow flex-col">
      <span className="flex justify-between gap-2 text-xs text-muted tabular-nums">
        <span>{row.label}</span> <span>{row.range}</span>
      </span>
      <span className="font-medium">{row.title}</span>
    </span>
  )
  if (row.isExpanded === undefined)
    return <div className={cn(ROW_CLASSES, 'mt-1 bg-ink/4')}>{heading}</div>

  return (
    <button
      type="button"
      data-row
      aria-expanded={row.isExpanded}
      onClick={onToggle}
      className={cn(ROW_CLASSES, 'items-center py-2 hover:bg-ink/5')}
    >
      {heading}
      <Chevron isExpanded={row.isExpanded} />
    </button>
  )
}

/** Centres the open provision in the outline's own scroll container, leaving the page where it is. */
function revealCurrentRow(element: HTMLElement | null) {
  const container = element?.closest('[data-outline-scroller]')
  if (!element || !container) return
  const offset =
    element.getBoundingClientRect().top - container.getBoundingClientRect().top
  if (offset < 0 || offset > container.clientHeight - element.clientHeight)
    container.scrollTop += offset - container.clientHeight / 2
}

function Provision({
  row,
  onToggle,
  currentPath,
  onPreview,
  onNavigate,
}: OutlineOptions & { row: ProvisionRow; onToggle: () => void }) {
  const { t } = useTranslation('reader')
  const isCurrent = row.key === currentPath
  const isClause = row.kind === 'clause'

  return (
    <div
      ref={isCurrent ? revealCurrentRow : undefined}
      className={cn(
        'flex min-w-0 grow items-start rounded-control',
        isCurrent ? 'bg-accent-tint' : 'hover:bg-ink/5',
        isClause && 'ml-6',
      )}
    >
      <PathLink
        data-row
        path={row.path}
        onClick={onNavigate}
        onFocus={() => onPreview?.(row.path)}
        onPointerMove={() => onPreview?.(row.path)}
        className={ROW_CLASSES}
      >
        <span
          className={cn(
            'min-w-7 shrink-0 tabular-nums',
            isCurrent ? 'font-medium text-accent' : 'text-muted',
          )}
        >
          {row.label}
        </span>{' '}
        <span className="flex min-w-0 flex-col gap-1">
          <span
            className={cn(
              isClause ? 'line-clamp-2 text-muted' : 'line-clamp-3',
            )}
          >
            {row.title}
          </span>
          {row.snippet && (
            <span className="line-clamp-2 text-xs leading-4.5 text-muted">
              {row.snippet.map(({ text, isHighlighted }, index) => (
                <Fragment key={index}>
                  {isHighlighted ? <mark>{text}</mark> : text}
                </Fragment>
              ))}
            </span>
          )}
          {row.status && <StatusBadge status={row.status} />}
        </span>
      </PathLink>
      {row.isExpanded !== undefined && (
        <button
          type="button"
          aria-label={t('browser.subsections', { number: row.label })}
          aria-expanded={row.isExpanded}
          onClick={onToggle}
          className="grid size-8 shrink-0 place-items-center rounded-control -outline-offset-2 hover:bg-ink/8 pointer-coarse:size-11"
        >
          <Chevron isExpanded={row.isExpanded} />
        </button>
      )}
    </div>
  )
}

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const elements = [
    ...event.currentTarget.querySelectorAll<HTMLElement>('[data-row]'),
  ]
  const focusedIndex = elements.findIndex((element) =>
    element.closest('li')?.contains(document.activeElement),
  )
  const targetIndex = {
    ArrowDown: focusedIndex + 1,
    ArrowUp: focusedIndex - 1,
    Home: 0,
    End: elements.length - 1,
  }[event.key]
  if (targetIndex === undefined) return
  event.preventDefault()
  elements[targetIndex]?.focus()
}

/** Up and Down move between rows; Right and Left expand and collapse. */
export function OutlineTree({ rows, onToggle, ...options }: OutlineTreeProps) {
  return (
    <ul onKeyDown={moveFocus}>
      {rows.map((row) => (
        <li
          key={row.key}
          className="flex"
          onKeyDown={(event) => {
            const toggleKey = row.isExpanded ? 'ArrowLeft' : 'ArrowRight'
            if (row.isExpanded !== undefined && event.key === toggleKey)
              onToggle(row)
          }}
        >
          {row.kind === 'chapter' ? (
            <Chapter row={row} onToggle={() => onToggle(row)} />
          ) : (
            <Provision row={row} onToggle={() => onToggle(row)} {...options} />
          )}
        </li>
      ))}
    </ul>
  )
}
