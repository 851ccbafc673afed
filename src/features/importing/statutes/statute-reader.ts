import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { STATUTES } from '@kardhara/core/library/statutes.ts'
import { FileRefusedError } from '../imported-resource.ts'
import { groupIntoLines } from '../source/pdf-lines.ts'
import { readIndiaCodeLayout } from './india-code-layout.ts'
import { readPortalLayout } from './portal-layout.ts'
import { readPortalPdfLines, readPortalTextLines } from './portal-lines.ts'
import { buildProvision } from './provision-builder.ts'
import { findMarkerIds, normalizeLine } from './raw-statute.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { SourceFile } from '../source/source-file.ts'
import type { AmendingAct } from './amending-acts.ts'

type StatuteFile = Exclude<SourceFile, { format: 'workbook' }>

const PORTAL_URL = 'https://taxinformation.cbic.gov.in/'
const INDIA_CODE_URL = 'https://www.indiacode.nic.in/'
/** Each marker is compared with each block of its provision. */
const MAX_MARKER_COUNT = 500
const TITLE_LINE_COUNT = 4
const EDITION_PHRASE = /(?:as on|last updated|as amended up ?to)(.{1,30})/i
const INDIA_CODE_COVER = /^\(act no\. \d+ of \d{4}\)$/i

const toLetters = (text: string) =>
  text.toLowerCase().replace(/^the |[^a-z0-9]/g, '')

function readTitleLines(source: StatuteFile): Array<string> {
  const lines =
    source.format === 'text'
      ? source.text.slice(0, 2000).split('\n')
      : groupIntoLines(source.pages[0]?.items ?? []).map((line) => line.text)
  return lines.map(normalizeLine).filter(Boolean).slice(0, TITLE_LINE_COUNT)
}

function readLayout(source: StatuteFile, titleLines: Array<string>) {
  const hasCover = titleLines.some((line) => INDIA_CODE_COVER.test(line))
  if (source.format === 'pdf' && hasCover) {
    return {
      officialUrl: INDIA_CODE_URL,
      provisions: readIndiaCodeLayout(source.pages),
    }
  }
  const lines =
    source.format === 'text'
      ? readPortalTextLines(source.text)
      : readPortalPdfLines(source.pages)
  return { officialUrl: PORTAL_URL, provisions: readPortalLayout(lines) }
}

function buildActRecord(act: AmendingAct): ImportedResource {
  return {
    path: act.path,
    type: 'act_section',
    number: act.number && `Act ${act.number}`,
    title: act.title,
    blocks: [],
    issuedOn: act.assentedOn,
    issuer: 'Parliament of India',
    links: [],
    amendmentNotes: [],
    officialUrl: INDIA_CODE_URL,
    isReferenceOnly: true,
  }
}

/**
 * Reads an edition of one of the Acts or of the CGST Rules: its provisions in
 * order, then a reference-only record for each amending Act that its notes name.
 */
export function readStatute(
  source: SourceFile,
): Array<ImportedResource> | undefined {
  if (source.format === 'workbook') return undefined
  const titleLines = readTitleLines(source)
  const statute = STATUTES.find(
    ({ title }) => toLetters(title) === toLetters(titleLines[0] ?? ''),
  )
  if (!statute) return undefined

  const editionDate = parseDate(
    EDITION_PHRASE.exec(titleLines.join('\n'))?.[1] ?? '',
  )
  if (!editionDate) {
    throw new FileRefusedError(
      `This text of the ${statute.shortTitle} has no "as on" or "Last Updated" date under its title, so its edition is unknown.`,
    )
  }
  const { provisions, officialUrl } = readLayout(source, titleLines)
  if (provisions.length === 0) {
    throw new FileRefusedError(
      `This text of the ${statute.shortTitle} has no section or rule headings.`,
    )
  }

  const overmarked = provisions.find(
    ({ heading, paragraphs }) =>
      findMarkerIds(heading + paragraphs.join('')).length > MAX_MARKER_COUNT,
  )
  if (overmarked) {
    throw new FileRefusedError(
      `Provision ${overmarked.number} has more than ${MAX_MARKER_COUNT} footnote markers, which is the limit.`,
    )
  }

  const built = provisions.map((provision, index) =>
    buildProvision(provision, index, { statute, editionDate, officialUrl }),
  )
  const actsByPath = new Map(
    built.flatMap((each) => each.amendingActs).map((act) => [act.path, act]),
  )
  return [
    ...built.map(({ resource }) => resource),
    ...[...actsByPath.values()].map(buildActRecord),
  ]
}
