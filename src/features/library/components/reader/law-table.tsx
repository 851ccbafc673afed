import { useTranslation } from 'react-i18next'
import { segmentTable } from '@kardhara/client/library/text-segments.ts'
import { TextRuns } from './text-runs.tsx'
import type { TableBlock } from '@kardhara/core/library/blocks.ts'

/** Cells longer than this keep a readable width, so that the table scrolls instead of squeezing them. */
const LONG_CELL_LENGTH = 60

interface LawTableProps {
  block: TableBlock
  pattern: RegExp | null
  activeMatchIndex?: number
}

export function LawTable({ block, pattern, activeMatchIndex }: LawTableProps) {
  const { t } = useTranslation('reader')
  const columnCount = block.rows.reduce(
    (count, cells) => Math.max(count, cells.length),
    0,
  )

  const rows = segmentTable(block, pattern).map((cells, rowIndex) => (
    <tr key={rowIndex}>
      {cells.map((runs, columnIndex) => {
        const textLength = block.rows[rowIndex]?.[columnIndex]?.length ?? 0
        const Cell =
          rowIndex < block.headerRowCount && textLength > 0 ? 'th' : 'td'
        const isShortRowEnd =
          cells.length < columnCount && columnIndex === cells.length - 1
        return (
          <Cell
            key={columnIndex}
            colSpan={isShortRowEnd ? columnCount - columnIndex : undefined}
            className={
              textLength > LONG_CELL_LENGTH
                ? 'not-print:not-first:min-w-52'
                : undefined
            }
          >
            <TextRuns runs={runs} activeMatchIndex={activeMatchIndex} />
          </Cell>
        )
      })}
    </tr>
  ))

  return (
    <div
      role="group"
      aria-label={t('text.table')}
      tabIndex={0}
      className="overflow-x-auto rounded-card border print:overflow-visible"
    >
      <table className="law-table">
        {block.headerRowCount > 0 && (
          <thead>{rows.slice(0, block.headerRowCount)}</thead>
        )}
        <tbody>{rows.slice(block.headerRowCount)}</tbody>
      </table>
    </div>
  )
}
