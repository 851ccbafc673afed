import {
  buildProvisionPath,
  buildSchedulePath,
} from '@kardhara/core/citations/paths.ts'
import { getLabelReadings } from '@kardhara/core/library/clause-labels.ts'
import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import { extractMarkers } from './markers.ts'
import { parseNote } from './note-parser.ts'
import { tidySpacing } from './paragraph-breaks.ts'
import { readProvisionText } from './provision-text.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ProvisionDetail } from '@kardhara/core/library/resource-content.ts'
import type { Statute } from '@kardhara/core/library/statutes.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { AmendingAct } from './amending-acts.ts'
import type { ProvisionText } from './provision-text.ts'
import type { RawProvision } from './raw-statute.ts'

export interface Edition {
  statute: Statute
  editionDate: IsoDate
  officialUrl: string
}

const FORMER_HEADING = /^(?:section|rule) ?\w{1,5} ?\. ?([^\n]{3,200})/i

const REVIEW_REASONS = {
  partial:
    'Part of the text is missing in this edition, with no note of omission.',
  total: 'This edition has only the heading, with no note of omission.',
}

function cleanHeading(heading: string): string {
  const words = tidySpacing(heading.replaceAll(OMISSION, ''))
  const title = words.replace(/[ .:*—–-]{1,10}$/, '')
  return title.endsWith(' etc') ? `${title}.` : title
}

/** Headings in capitals become "Input tax credit". */
function toSentenceCase(heading: string): string {
  const text = cleanHeading(extractMarkers(heading).text)
  return text.charAt(0).toUpperCase() + text.slice(1).toLowerCase()
}

function identifyProvision(
  raw: RawProvision,
  statute: Statute,
  text: ProvisionText,
) {
  if (raw.kind === 'chapter_explanation') {
    return {
      path: `${statute.path}/chapter-${raw.number.toLowerCase()}-explanation`,
      number: `Explanation to Chapter ${raw.number}`,
      title: toSentenceCase(raw.chapter.title),
    }
  }
  if (raw.kind === 'schedule') {
    const ordinal = raw.number
      ? getLabelReadings(raw.number)[0]?.ordinal
      : undefined
    const number = `Schedule ${raw.number}`.trim()
    const path = buildSchedulePath(statute.path, ordinal)
    const title =
      toSentenceCase(text.heading) || SCHEDULE_TITLES[path] || number
    return { path, number, title }
  }
  const [formerHeading] = text.amendmentNotes.flatMap(
    (note) => FORMER_HEADING.exec(note.formerWording ?? '')?.[1] ?? [],
  )
  return {
    path: buildProvisionPath(statute.path, raw.number),
    number: `${statute.provisionType === 'rule' ? 'Rule' : 'Section'} ${raw.number}`,
    title:
      cleanHeading(text.heading) || cleanHeading(formerHeading ?? 'Omitted'),
  }
}

/** For schedules that an edition prints with no title. */
const SCHEDULE_TITLES: Record<string, string> = {
  '/acts/cgst/schedule-3':
    'Activities or transactions which shall be treated neither as a supply of goods nor a supply of services',
  '/acts/compensation/schedule': 'Maximum rates of compensation cess',
}

function readTextLoss({
  blocks,
  hasLabelGap,
}: ProvisionText): ProvisionDetail['textLoss'] {
  const [first] = blocks
  if (!first) return 'total'
  const startsMidSentence =
    first.kind === 'paragraph' && /^[a-z]/.test(first.text)
  return hasLabelGap || startsMidSentence ? 'partial' : 'none'
}

/** Whatever an omitted provision prints under its heading is its former wording. */
function moveFormerWording(raw: RawProvision): RawProvision {
  const notes = new Map(raw.notes)
  if (raw.paragraphs.length > 0) {
    notes.set('omission', ['Omitted', ...raw.paragraphs].join('\n'))
  }
  return { ...raw, notes, paragraphs: [OMISSION] }
}

export function buildProvision(
  source: RawProvision,
  sortOrder: number,
  { statute, editionDate, officialUrl }: Edition,
): { resource: ImportedResource; amendingActs: Array<AmendingAct> } {
  const hasOmittedHeading =
    source.heading.includes(OMISSION) && toSentenceCase(source.heading) === ''
  const raw = hasOmittedHeading ? moveFormerWording(source) : source
  const notes = new Map(
    [...raw.notes].map(([id, note]) => [id, parseNote(note, editionDate)]),
  )
  const text = readProvisionText(raw, notes)
  const textLoss = readTextLoss(text)
  const isSchedule = raw.kind === 'schedule'
  const chapterLabel = raw.chapter.numeral && `Chapter ${raw.chapter.numeral}`

  return {
    amendingActs: [...notes.values()].flatMap((note) => note.amendingAct ?? []),
    resource: {
      ...identifyProvision(raw, statute, text),
      type: statute.provisionType,
      blocks: text.blocks,
      issuedOn: null,
      issuer: statute.shortTitle,
      links: [],
      amendmentNotes: text.amendmentNotes,
      parentPath: statute.path,
      sortOrder,
      officialUrl,
      provision: {
        editionDate,
        chapterLabel: isSchedule ? 'Schedules' : chapterLabel,
        chapterTitle: isSchedule ? '' : toSentenceCase(raw.chapter.title),
        isOmitted: raw.paragraphs.join('') === OMISSION,
        isNotInForce: text.isNotInForce,
        textLoss,
      },
      ...(textLoss !== 'none' && {
        review: { reason: REVIEW_REASONS[textLoss], blocksPublishing: false },
      }),
    },
  }
}
