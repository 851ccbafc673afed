import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useNoteLabels } from '@kardhara/client/library/use-note-labels.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { interceptClick } from './text-runs.tsx'
import type { NumberedNote } from '@kardhara/client/library/reader-rows.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'

export function NoteDetails({ note }: { note: AmendmentNote }) {
  const { t } = useTranslation('reader')
  const labels = useNoteLabels(note)

  return (
    <div className="flex min-w-0 flex-col gap-1.5 font-sans text-sm">
      <p>
        <b className="font-semibold">{labels.action}</b> {labels.effectiveFrom}{' '}
        {labels.warnings.map((warning) => (
          <Badge key={warning} tone="warning" className="ml-1">
            {warning}
          </Badge>
        ))}
      </p>
      <p className="text-muted">{note.text}</p>
      {note.formerWording && (
        <figure className="border-l-2 pl-3">
          <figcaption className="text-xs font-medium text-muted">
            {t('notes.formerWording')}
          </figcaption>
          <blockquote className="font-serif leading-relaxed whitespace-pre-line">
            {note.formerWording}
          </blockquote>
        </figure>
      )}
      <p className="flex flex-wrap gap-x-3 empty:hidden">
        {note.sourcePath ? (
          <PathLink path={note.sourcePath} className="link">
            {note.sourceLabel ?? t('source.heading')}
          </PathLink>
        ) : (
          note.sourceLabel
        )}
        {labels.madeOn && <span className="text-muted">{labels.madeOn}</span>}
      </p>
    </div>
  )
}

function NoteItem({ note }: { note: NumberedNote }) {
  return (
    <div className="flex items-start gap-3">
      <Badge tone="warning" className="min-w-5 justify-center px-1">
        {note.number}
      </Badge>
      <NoteDetails note={note} />
    </div>
  )
}

function NoteMarker({
  note,
  isOpen,
  onToggle,
}: {
  note: NumberedNote
  isOpen: boolean
  onToggle: () => void
}) {
  const { t } = useTranslation('reader')
  return (
    // Without JavaScript the marker leads to the same note at the foot of the page.
    <a
      href={`#note-${note.number}`}
      aria-label={t('notes.marker', { number: note.number })}
      aria-expanded={isOpen}
      onClick={interceptClick(onToggle)}
      className="relative -top-[0.35em] ml-1 inline-grid h-5 min-w-5 place-items-center rounded-full bg-warning-tint px-1 font-sans text-xs font-medium text-warning transition-colors select-none after:absolute after:-inset-x-0.5 after:-inset-y-2 hover:bg-warning/25 aria-expanded:bg-warning aria-expanded:text-inverse"
    >
      {note.number}
    </a>
  )
}

/** Returns the numbered markers of `notes`, and the note that the reader has expanded. */
export function useInlineNotes(notes: Array<NumberedNote>) {
  const [openNumber, setOpenNumber] = useState<number>()
  const openNote = notes.find((note) => note.number === openNumber)

  return {
    markers: notes.map((note) => (
      <NoteMarker
        key={note.number}
        note={note}
        isOpen={note === openNote}
        onToggle={() =>
          setOpenNumber(note === openNote ? undefined : note.number)
        }
      />
    )),
    expandedNote: openNote && (
      <div
        role="note"
        className="mt-2 animate-fade-in rounded-card border bg-canvas p-3 print:hidden"
      >
        <NoteItem note={openNote} />
      </div>
    ),
  }
}

/** A note on the whole provision, as one line that expands. */
export function HeadingNote({ note }: { note: NumberedNote }) {
  const { action, effectiveFrom } = useNoteLabels(note)
  const { markers, expandedNote } = useInlineNotes([note])
  return (
    <div className="mb-2">
      <p className="font-sans text-sm text-muted [&>a]:top-0">
        {action} {effectiveFrom} {markers}
      </p>
      {expandedNote}
    </div>
  )
}

export function Footnotes({ notes }: { notes: Array<NumberedNote> }) {
  const { t } = useTranslation('reader')
  if (notes.length === 0) return null

  return (
    <section className="flex flex-col gap-4 border-t pt-6">
      <h2 className="text-base font-semibold">{t('notes.heading')}</h2>
      <ol className="flex flex-col gap-5">
        {notes.map((note) => (
          <li
            key={note.number}
            id={`note-${note.number}`}
            className="break-inside-avoid"
          >
            <NoteItem note={note} />
          </li>
        ))}
      </ol>
    </section>
  )
}
