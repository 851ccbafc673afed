import { findClauseEnd } from './passage-edits.ts'
import { formatPassage } from './service-table.ts'
import type { EntryNote } from '@kardhara/core/rates/rate-version.ts'
import type { ServiceRow } from './service-table.ts'

/** A note applies to an entry whose wording contains one of `phrases`. */
export interface NoteSource {
  note: EntryNote
  phrases: Array<string>
}

const DEFINED_TERM = /^\(\w+\) ?(?:the term )?[“‘„"']([^”’‟"']{3,80})[”’‟"']/i

function normalizePhrase(text: string): string {
  return ` ${text
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()} `.replaceAll('s ', ' ')
}

function createNoteSource(
  label: string,
  text: string,
  phrases: Array<string>,
): NoteSource {
  return {
    note: { label: label.charAt(0).toUpperCase() + label.slice(1), text },
    phrases: phrases.map(normalizePhrase),
  }
}

function listClauseNotes({ serial, cells }: ServiceRow): Array<NoteSource> {
  const passage = cells.description ?? []
  const topDepth = passage.find((clause) => clause.text.startsWith('('))?.depth
  return passage.flatMap(({ key, depth, text }, index) => {
    const term = DEFINED_TERM.exec(text)?.[1]
    if (depth !== topDepth) return []
    const wording = formatPassage(
      passage.slice(index, findClauseEnd(passage, index, true)),
    )
    const references = [
      `explanation no ${key}`,
      `refer to explanation ${key}`,
      `clause ${key} of ${serial}`,
      `clause ${key} in ${serial.replace('graph', '')}`,
    ]
    return createNoteSource(term ?? `${serial}(${key})`, wording, [
      ...(term?.split('(') ?? []),
      ...references,
    ])
  })
}

/** Lists the definitions and valuation rules in the paragraphs after a table. */
export function listNoteSources(
  paragraphs: ReadonlyArray<ServiceRow>,
): Array<NoteSource> {
  return paragraphs.flatMap((paragraph) => [
    createNoteSource(
      paragraph.serial,
      formatPassage(paragraph.cells.description),
      [`${paragraph.serial} of this notification`],
    ),
    ...listClauseNotes(paragraph),
  ])
}

/** Returns the notes that `wording` refers to or whose defined term it uses. */
export function selectNotes(
  sources: ReadonlyArray<NoteSource>,
  wording: string,
): Array<EntryNote> {
  const normalizedWording = normalizePhrase(wording)
  return sources
    .filter(({ phrases }) =>
      phrases.some((phrase) => normalizedWording.includes(phrase)),
    )
    .map(({ note }) => note)
}
