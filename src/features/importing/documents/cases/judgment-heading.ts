import { createSlug } from '@kardhara/core/format/slug.ts'
import { findDates, parseDate } from '@kardhara/core/format/parse-dates.ts'
import { convertToTitleCase } from '../layout/text-cleaning.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { CaseCategory } from '@kardhara/core/library/cases.ts'

export interface Court {
  name: string
  category: CaseCategory
}

const HIGH_COURT_NAMES = [
  'Allahabad',
  'Andhra Pradesh',
  'Bombay',
  'Calcutta',
  'Chhattisgarh',
  'Delhi',
  'Gauhati',
  'Gujarat',
  'Himachal Pradesh',
  'Jammu and Kashmir',
  'Jharkhand',
  'Karnataka',
  'Kerala',
  'Madhya Pradesh',
  'Madras',
  'Manipur',
  'Meghalaya',
  'Orissa',
  'Patna',
  'Punjab and Haryana',
  'Rajasthan',
  'Sikkim',
  'Telangana',
  'Tripura',
  'Uttarakhand',
]
const HIGH_COURT_NAME = `(${HIGH_COURT_NAMES.join('|')})`
const HIGH_COURT = new RegExp(
  `high court (?:(?:of|for|at|the|state|judicature) ){1,5}${HIGH_COURT_NAME}|${HIGH_COURT_NAME} high court`,
  'i',
)

const NATIONAL_COURTS: ReadonlyArray<[RegExp, Court]> = [
  [
    /supreme court of india/i,
    { name: 'Supreme Court of India', category: 'supreme_court' },
  ],
  [
    /national anti-? ?profiteering authority/i,
    {
      name: 'National Anti-profiteering Authority',
      category: 'anti_profiteering',
    },
  ],
  [
    /competition commission of india/i,
    { name: 'Competition Commission of India', category: 'anti_profiteering' },
  ],
  [
    /(?:goods (?:and|&) services? tax|\bgst) appellate tribunal|\bgstat\b/i,
    { name: 'GST Appellate Tribunal', category: 'tribunal' },
  ],
]

export const CASE_NUMBER =
  /\b(?:(?:special )?(?:civil|criminal|writ|tax|leave) (?:appeal|petition|application|tax)|W\.? ?[PA]\.?|C\.?W\.?P\.?|(?:case|appeal)(?= no)|SLP)(?: ?\(\w{1,8}\.?\))? ?(?:nos?\.?(?:\(s\)\.?)? ?)?\d{1,6} ?(?:\/|of) ?20\d\d/i

const VERSUS = /^\W{0,2}(?:versus|vs?|v\/s)\W{0,2}$/i
const PARTY_ROLE =
  /[ .…-]{0,12}\b(?:petitioner|appellant|applicant|respondent|opposite part)(?:s|y|ies|\(s\))?\.?$/i
const MAX_PARTY_LINE_COUNT = 4
const DECISION_DATE_LABEL =
  /(?:(?:pronounced|delivered|decided) on|date of (?:decision|judge?ment|order|pronouncement)|^dated?\b)(.{6,40})/im

export function findHighCourt(text: string): Court | undefined {
  const [, nameAfter, nameBefore] =
    HIGH_COURT.exec(text.replaceAll('&', 'and')) ?? []
  const printedName = (nameAfter ?? nameBefore)?.toLowerCase()
  const name = HIGH_COURT_NAMES.find(
    (each) => each.toLowerCase() === printedName,
  )
  return name
    ? { name: `${name} High Court`, category: 'writ_petition' }
    : undefined
}

export function findCourt(title: string): Court | undefined {
  return (
    NATIONAL_COURTS.find(([pattern]) => pattern.test(title))?.[1] ??
    findHighCourt(title)
  )
}

export function buildCourtPath({ name }: Court): string {
  return `/cases/${createSlug(name.replace(' of India', ''), name.length)}`
}

export function findCaseNumber(text: string): string | undefined {
  return CASE_NUMBER.exec(text)?.[0].replace(
    /\b(?!SLP|CWP|WP)[A-Z]{2,}/g,
    (word) =>
      word === 'OF' ? 'of' : word.charAt(0) + word.slice(1).toLowerCase(),
  )
}

function formatParty(lines: Array<string>): string {
  const name = lines
    .join(' ')
    .replace(PARTY_ROLE, '')
    .replace(/^(?:1\. ?)?(?:M\/s\.? ?)?/i, '')
  return convertToTitleCase(name.trim()).replace(/\b(Ors|Anr)$/, '$1.')
}

/** Reads "A v. B" from the first cause title, where each name ends in its role. */
export function readParties(lines: Array<string>): string | undefined {
  const versusIndex = lines.findIndex((line) => VERSUS.test(line))
  if (versusIndex < 1) return undefined
  const before = lines.slice(0, versusIndex)
  const roleIndex = before.findIndex((line) => PARTY_ROLE.test(line))
  const candidates = before
    .slice(0, roleIndex === -1 ? undefined : roleIndex + 1)
    .slice(-MAX_PARTY_LINE_COUNT)
  const firstIndex =
    candidates.findLastIndex((line) =>
      /20\d\d|court|jurisdiction|between|matter of/i.test(line),
    ) + 1
  const after = lines.slice(
    versusIndex + 1,
    versusIndex + 1 + MAX_PARTY_LINE_COUNT,
  )
  const lastIndex = Math.max(
    0,
    after.findIndex((line) => PARTY_ROLE.test(line)),
  )
  const parties = [
    formatParty(candidates.slice(firstIndex)),
    formatParty(after.slice(0, lastIndex + 1)),
  ]
  return parties.every(Boolean) ? parties.join(' v. ') : undefined
}

/** The day of pronouncement is labelled in the heading, or stands alone under the judges' names. */
export function readDecisionDate(
  heading: string,
  closingLines: Array<string>,
): IsoDate | undefined {
  return (
    parseDate(DECISION_DATE_LABEL.exec(heading)?.[1] ?? '') ??
    closingLines
      .flatMap((line) =>
        findDates(line.replace(/^(?:new delhi|dated?)\W{1,3}/i, '')),
      )
      .find(({ start }) => start === 0)?.date
  )
}
