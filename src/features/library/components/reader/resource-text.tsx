import { useState } from 'react'
import { createLazyOverlay } from '#/components/ui/lazy-overlay.tsx'
import { Footnotes, HeadingNote } from './amendment-notes.tsx'
import { TextRow } from './text-row.tsx'
import type { ReaderText } from '@kardhara/client/library/reader-rows.ts'
import type { Find } from '@kardhara/client/library/use-find.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { TextSelection } from './text-row.tsx'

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
  const [selection, setSelection] = useState<TextSelection>()
  const { pattern = null, activeMatch } = find ?? {}

  return (
    <>
      <div className="law-text empty:hidden">
        {text.headingNotes.map((note) => (
          <HeadingNote key={note.number} note={note} />
        ))}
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
