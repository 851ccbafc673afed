import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Footnotes, useInlineNotes } from './amendment-notes.tsx'
import { TextRow } from './text-row.tsx'
import type { ReaderText } from '@kardhara/client/library/reader-rows.ts'
import type { Find } from '@kardhara/client/library/use-find.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { TextSelection } from './text-row.tsx'
import { createLazyOverlay } from '#/components/ui/lazy-overlay.tsx'

const SelectionPopover = createLazyOverlay(
  async () => (await import('./reader-popovers.tsx')).SelectionPopover,
)

interface ResourceTextProps {
  resource: ResourceDetail
  text: ReaderText
  find?: Pick<Find, 'pattern' | 'activeMatch'>
}

/** The wording of a resource, followed by its amendment notes. */
export function ResourceText({ resource, text, find }: ResourceTextProps) {
  const { t } = useTranslation('reader')
  const [selection, setSelection] = useState<TextSelection>()
  const { markers, expandedNote } = useInlineNotes(text.headingNotes)
  const { pattern = null, activeMatch } = find ?? {}

  return (
    <>
      <div className="law-text empty:hidden">
        {markers.length > 0 && (
          <div className="mb-3">
            <p className="font-sans text-sm text-muted [&>a]:top-0">
              {t('notes.onWhole', { count: markers.length })} {markers}
            </p>
            {expandedNote}
          </div>
        )}
        {text.rows.map((row, rowIndex) => (
          <TextRow
            key={row.anchor}
            row={row}
            pattern={pattern}
            activeMatchIndex={
              activeMatch?.rowIndex === rowIndex
                ? activeMatch.matchIndex
                : undefined
            }
            onSelect={setSelection}
          />
        ))}
      </div>
      <Footnotes notes={text.notes} />
      {selection && (
        <SelectionPopover
          resource={resource}
          rows={text.rows}
          selection={selection}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  )
}
