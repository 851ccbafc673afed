import { MARKER, findMarkerIds, formatMarker } from './raw-statute.ts'
import type { RawProvision } from './raw-statute.ts'

const ACTION_NOTE =
  /^(\d{1,2}) ?\.? ?(?=inserted|subs?titu|o ?mitted|re-?numbered|vide notif)/i
const NUMBERED_NOTE = /^(\d{1,2}) ?\. /
const ASTERISK_NOTE = /^(\*{1,2}) ?(?=[a-z]{2})/i
const ASTERISK_MARKER = /^(\*{1,2}) ?/
const ANY_MARKER = new RegExp(MARKER, 'g')
/** A marker with no bracket of its own: "[***] 2", or "within 1 three months". */
const BARE_MARKER =
  / (\d{1,2})(?:(?<=\] \d+)$|(?= (?:one|two|three|six|[a-z]{3,5}ty) (?:day|month|year)))/

/** Splits the lines under a heading into the provision's paragraphs and the notes after them. */
export function splitNotes(
  heading: string,
  lines: Array<string>,
): Pick<RawProvision, 'paragraphs' | 'notes'> {
  const actionIds = new Set(lines.map((line) => ACTION_NOTE.exec(line)?.[1]))
  const markerIds = new Set(findMarkerIds([heading, ...lines].join('')))
  const paragraphs: Array<string> = []
  const notes = new Map<string, string>()
  let noteId: string | undefined

  // A numbered line with no verb may be a schedule's paragraph or quoted former wording.
  function readOtherNote(line: string) {
    const match = NUMBERED_NOTE.exec(line)
    const id = match?.[1]
    if (!id || actionIds.has(id) || notes.has(id)) return null
    const isNext = Number(id) === (Number(noteId) || 0) + 1
    return isNext && (noteId !== undefined || markerIds.has(id)) ? match : null
  }

  for (const line of lines) {
    const start =
      ACTION_NOTE.exec(line) ?? ASTERISK_NOTE.exec(line) ?? readOtherNote(line)
    const text = line.slice(start?.[0].length).replace(ANY_MARKER, '')
    if (start?.[1]) {
      noteId = notes.has(start[1]) ? `${start[1]}.${notes.size}` : start[1]
      notes.set(noteId, text)
    } else if (noteId) {
      notes.set(noteId, `${notes.get(noteId) ?? ''}\n${text}`)
    } else {
      paragraphs.push(line)
    }
  }

  return {
    notes,
    paragraphs: paragraphs.map((paragraph) =>
      paragraph
        .replace(ASTERISK_MARKER, (_, id: string) => formatMarker(id))
        .replace(BARE_MARKER, (matched, id: string) =>
          notes.has(id) ? formatMarker(id) : matched,
        ),
    ),
  }
}
