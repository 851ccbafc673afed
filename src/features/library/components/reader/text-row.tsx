import { Link2 } from 'lucide-react'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { getRowCaveat } from '@kardhara/client/library/reader-rows.ts'
import { segmentParagraph } from '@kardhara/client/library/text-segments.ts'
import { Badge } from '#/components/ui/badge.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { useInlineNotes } from './amendment-notes.tsx'
import { LawTable } from './law-table.tsx'
import { TextRuns, interceptClick } from './text-runs.tsx'
import type { CSSProperties, ReactNode } from 'react'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { ParagraphBlock } from '@kardhara/core/library/blocks.ts'

/** What the reader clicked: a citation, or the number of a clause. */
export type TextSelection = { anchor: HTMLElement } & (
  { path: string } | { row: ReaderRow }
)

interface TextRowProps {
  row: ReaderRow
  pattern: RegExp | null
  activeMatchIndex?: number
  onSelect: (selection: TextSelection) => void
}

export function getDepthStyle(depth: number | undefined) {
  return depth ? ({ '--depth': depth } as CSSProperties) : undefined
}

function Paragraph({
  row,
  block,
  pattern,
  activeMatchIndex,
  onSelect,
  children,
}: TextRowProps & { block: ParagraphBlock; children: ReactNode }) {
  const { t } = useTranslation('reader')
  const { kind, label, depth = 0 } = block
  const Wording = kind === 'heading' ? 'h2' : 'p'
  const isUnnumbered =
    !label &&
    (kind === 'proviso' || kind === 'explanation' || kind === 'illustration')
  const actionProps = {
    href: `#${row.anchor}`,
    'aria-haspopup': 'dialog' as const,
    onClick: interceptClick((anchor) => onSelect({ anchor, row })),
  }

  return (
    <Wording
      className={cn(
        'group relative',
        label && 'pl-(--gutter)',
        kind === 'heading' && 'mt-3 font-semibold',
        depth > 3 && 'max-sm:border-l',
      )}
    >
      {label && (
        <>
          <a
            {...actionProps}
            className="-ml-(--gutter) inline-block min-w-[calc(var(--gutter)-0.25em)] text-muted transition-colors hover:text-accent hover:underline"
          >
            {label}
          </a>{' '}
        </>
      )}
      {isUnnumbered && (
        <a
          {...actionProps}
          aria-label={t('actions.forClause', {
            clause: t(`text.unnumbered.${kind}`),
          })}
          className="absolute right-full grid h-lh w-6 place-items-center text-muted opacity-0 transition-opacity group-hover:opacity-100 hover:text-accent focus-visible:opacity-100 print:hidden"
        >
          <Link2 className="size-3.5" />
        </a>
      )}
      <TextRuns
        runs={segmentParagraph(block, pattern)}
        activeMatchIndex={activeMatchIndex}
        onOpenCitation={(path, anchor) => onSelect({ anchor, path })}
      />
      {children}
    </Wording>
  )
}

function Caveat({
  name,
}: {
  name: NonNullable<ReturnType<typeof getRowCaveat>>
}) {
  const { t } = useTranslation('reader')
  return (
    <Badge
      tone={name === 'omitted' ? 'neutral' : 'warning'}
      className="ml-2 align-middle whitespace-normal print:border"
    >
      {t(`text.caveat.${name}`)}
    </Badge>
  )
}

function TextRowContent(props: TextRowProps) {
  const { anchor, block, notes, isAmended } = props.row
  const { markers, expandedNote } = useInlineNotes(notes)
  const caveat = getRowCaveat(props.row)
  const annotations = (
    <>
      {markers}
      {caveat && <Caveat name={caveat} />}
    </>
  )

  return (
    <div
      id={anchor}
      data-amended={isAmended || undefined}
      className="law-row"
      style={getDepthStyle(block.kind === 'table' ? 0 : block.depth)}
    >
      {block.kind === 'table' ? (
        <>
          <LawTable {...props} block={block} />
          {annotations}
        </>
      ) : (
        <Paragraph {...props} block={block}>
          {annotations}
        </Paragraph>
      )}
      {expandedNote}
    </div>
  )
}

export const TextRow = memo(TextRowContent)
