import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import {
  groupIntoLines,
  isSuperscript,
  joinItems,
  joinLines,
} from '../source/pdf-lines.ts'
import { isPageNumber } from '../source/pdf-tables.ts'
import { groupIntoParagraphs } from './pdf-paragraphs.ts'
import {
  MARKER,
  findMarkerIds,
  formatMarker,
  normalizeLine,
} from './raw-statute.ts'
import { splitProvisions } from './split-provisions.ts'
import type { TextLine } from '../source/pdf-lines.ts'
import type { PageLine } from '../source/pdf-tables.ts'
import type { PdfPage } from '../source/source-file.ts'
import type { RawProvision } from './raw-statute.ts'
import type { ProvisionHeading } from './split-provisions.ts'

const MAX_LINE_SPACING = 1.42
const MAX_NOTE_FONT_SIZE = 9.5
const NOTE_START = /^(\d{1,2}|\*)\. ?/
const ENACTING_FORMULA = /^be it enacted/i
const HEADING = new RegExp(
  String.raw`^((?:${MARKER}\[)*)(\d{1,3}[A-Z]{0,2})\. ?(.{3,300}?[.\]]) ?(?:[—―–]{1,2}|-{1,2}) ?`,
)
const OMITTED_SECTION = /^omitted by /i

function readHeading(line: string): ProvisionHeading | undefined {
  const [matched, markers = '', number = '', heading = ''] =
    HEADING.exec(line) ?? []
  if (!matched) return undefined
  return {
    number,
    heading: markers + heading,
    text: line.slice(matched.length),
  }
}

/** Returns a function that replaces "ibid." with the Act named by the text before. */
function createIbidResolver(): (text: string) => string {
  let lastAct: string | undefined
  return (text) => {
    const resolved = lastAct ? text.replace(/\bibid\b\.?/, lastAct) : text
    const number = /(?:Act |\()(\d{1,3} of \d{4})/.exec(resolved)?.[1]
    if (number) lastAct = `Act ${number}`
    return resolved
  }
}

/** Notes restart on each page, so a marker's id includes `pageIndex`. */
function markLine(line: TextLine, pageIndex: number): PageLine {
  const items = line.items.map((item) =>
    /^\d{1,2} ?$/.test(item.text) && isSuperscript(item, line)
      ? {
          ...item,
          text: item.text.replace(/\d+/, (id) =>
            formatMarker(`${pageIndex}:${id}`),
          ),
        }
      : item,
  )
  const text = joinItems(items).replace(
    /(?<=[a-z])\*(?!\*)/g,
    formatMarker(`${pageIndex}:*`),
  )
  return { ...line, kind: 'line', pageIndex, text }
}

function readPages(pages: Array<PdfPage>) {
  const bodyLines: Array<Array<PageLine>> = []
  const noteLines = new Map<string, Array<TextLine>>()
  let openNote: Array<TextLine> = []

  pages.forEach((page, pageIndex) => {
    const lines = groupIntoLines(page.items).filter(
      (line) => !isPageNumber(line, page),
    )
    const noteStart =
      lines.findLastIndex((line) => line.fontSize > MAX_NOTE_FONT_SIZE) + 1
    bodyLines.push(
      lines.slice(0, noteStart).map((line) => markLine(line, pageIndex)),
    )
    for (const line of lines.slice(noteStart)) {
      const [matched = '', id] = NOTE_START.exec(line.text) ?? []
      if (id) {
        openNote = []
        noteLines.set(`${pageIndex}:${id}`, openNote)
      }
      openNote.push({ ...line, text: line.text.slice(matched.length) })
    }
  })

  const resolveIbid = createIbidResolver()
  const notes = new Map(
    [...noteLines].map(([id, lines]) => [id, resolveIbid(joinLines(lines))]),
  )
  return { bodyLines: bodyLines.flat(), notes }
}

/** Reads India Code's layout, in which notes stand at the foot of each page. */
export function readIndiaCodeLayout(
  pages: Array<PdfPage>,
): Array<RawProvision> {
  const { bodyLines, notes } = readPages(pages)
  const lines = groupIntoParagraphs(bodyLines, MAX_LINE_SPACING).map(
    normalizeLine,
  )
  const firstIndex = lines.findIndex((line) => ENACTING_FORMULA.test(line)) + 1
  const resolveIbid = createIbidResolver()

  return splitProvisions(lines.slice(firstIndex), readHeading).map(
    (provision) => {
      const text = provision.paragraphs.join(' ')
      if (OMITTED_SECTION.test(text)) {
        return {
          ...provision,
          heading: provision.heading.replace(/[[\]]/g, ''),
          paragraphs: [OMISSION],
          notes: new Map([['omission', resolveIbid(text)]]),
        }
      }
      for (const id of findMarkerIds(provision.heading + text)) {
        const note = notes.get(id)
        if (note) provision.notes.set(id, note)
      }
      return provision
    },
  )
}
