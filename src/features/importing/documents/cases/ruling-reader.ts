import { createSlug } from '@kardhara/core/format/slug.ts'
import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { joinLines } from '../../source/pdf-lines.ts'
import { createTextDigest } from '../document-paths.ts'
import { buildBlocks } from '../layout/block-builder.ts'
import { findLineIndex, joinLineTexts } from '../layout/document-layout.ts'
import { findMode } from '../layout/statistics.ts'
import {
  UNREADABLE_DATE,
  UNREADABLE_NUMBER,
  createReview,
} from '../review-reasons.ts'
import { readAppealOutcome } from './appeal-outcome.ts'
import { findCaseLinks } from './case-links.ts'
import { createNumberSlug, createPartySlug } from './case-paths.ts'
import {
  findState,
  normalizeRulingNumber,
  readApplicant,
  readRulingDate,
  readRulingNumber,
} from './ruling-heading.ts'
import type { State } from '@kardhara/core/deadlines/states.ts'
import type { LowerDecision } from '@kardhara/core/library/cases.ts'
import type { ImportedResource } from '../../imported-resource.ts'
import type { DocumentLayout } from '../layout/document-layout.ts'

const TITLE_LINE_COUNT = 8
const MAX_HEADING_LINE_COUNT = 90
const CLOSING_LINE_COUNT = 5
const STATE_SLUG_WORD_COUNT = 4

const OPENING_LINE =
  /^(?:\d\W{1,3})?(?:at the outset|the (?:present|instant) (?:appeal|application|order))/i
const RULING_MENTION =
  /(?:[Rr]uling|[Oo]rder|Advance|filed)(?: [Bb]earing)?(?: ?N[Oo]\.?)?(?: and(?: Date)?)?\W{0,6}([A-Z\d][A-Z\d /.–—-]{2,36}?\d) ?,? (?:[Dd]ated|DATED|dt\.?) ?(.{8,24})/g
/** Sections 96 to 106 constitute the authorities and govern every application and appeal. */
const PROCEDURAL_PATHS = /^\/acts\/cgst\/(?:9[6-9]|10[0-6])$/

function getForum(state: State | undefined, isAppellate: boolean) {
  const name = `${isAppellate ? 'Appellate ' : ''}Authority for Advance Ruling`
  const slug = createSlug(
    `${isAppellate ? 'aaar' : 'aar'} ${state ?? ''}`,
    STATE_SLUG_WORD_COUNT,
  )
  return { name: state ? `${name}, ${state}` : name, path: `/cases/${slug}` }
}

function findRulingMentions(text: string) {
  return [...text.matchAll(RULING_MENTION)]
    .map(([, number = '', dateText = '']) => ({
      number: normalizeRulingNumber(number).replace(/(?<=\d) (?=\d)/g, ''),
      decidedOn: parseDate(dateText),
    }))
    .filter(
      ({ number }) => /[A-Z]/.test(number) && !/AAAR|APPEAL|\d{5}/.test(number),
    )
}

/** The first ruling cited is the one under appeal. Its repeated mentions outvote OCR errors. */
function findLowerRuling(
  text: string,
  state: State | undefined,
): Omit<LowerDecision, 'outcome'> | undefined {
  const allMentions = findRulingMentions(text)
  const slug = createNumberSlug(allMentions[0]?.number ?? '')
  if (!slug) return undefined
  const mentions = allMentions.filter(
    ({ number }) => createNumberSlug(number) === slug,
  )
  const forum = getForum(state, false)
  return {
    path: `${forum.path}/${slug}`,
    forum: forum.name,
    number: findMode(mentions.map(({ number }) => number)) ?? null,
    decidedOn:
      findMode(mentions.flatMap(({ decidedOn }) => decidedOn ?? [])) ?? null,
  }
}

/** Reads a decision of a State's Authority, or Appellate Authority, for Advance Ruling. */
export function readRuling({
  parts,
  isMachineRead,
}: DocumentLayout): ImportedResource | undefined {
  const title = /(pellate )?authority (?:for|on|of) advance ruling/i.exec(
    joinLineTexts(parts.slice(0, TITLE_LINE_COUNT)),
  )
  if (!title) return undefined
  const isAppellate = Boolean(title[1])
  const openingIndex = findLineIndex(
    parts,
    OPENING_LINE,
    MAX_HEADING_LINE_COUNT,
  )
  const heading = joinLineTexts(
    parts.slice(0, openingIndex > 0 ? openingIndex : MAX_HEADING_LINE_COUNT),
    '\n',
  )
  const blocks = buildBlocks(parts.slice(Math.max(0, openingIndex)))
  const body = formatBody(blocks)
  const runningText = joinLines(parts.filter((part) => part.kind === 'line'))

  const state = findState(heading)
  const forum = getForum(state, isAppellate)
  const applicant = readApplicant(runningText)
  const number = readRulingNumber(heading)
  const lowerRuling = isAppellate
    ? findLowerRuling(runningText, state)
    : undefined
  const printedDate =
    readRulingDate(heading) ??
    readRulingDate(joinLineTexts(parts.slice(-CLOSING_LINE_COUNT), '\n'))
  const issuedOn =
    printedDate && printedDate > (lowerRuling?.decidedOn ?? '')
      ? printedDate
      : null

  // An appeal's own number is often handwritten, and a misread one could be another case's.
  const numberSlug = createNumberSlug(
    (isAppellate ? lowerRuling?.number : number) ?? '',
  )
  const slug =
    numberSlug && !isAppellate
      ? numberSlug
      : `${createPartySlug(applicant ?? 'ruling')}-${numberSlug || createTextDigest(body)}`
  const path = `${forum.path}/${slug}`
  return {
    path,
    type: 'case_law',
    number: number ?? null,
    title: applicant ? `In re ${applicant}` : forum.name,
    blocks,
    issuedOn,
    issuer: forum.name,
    links: findCaseLinks(path, body, PROCEDURAL_PATHS),
    amendmentNotes: [],
    isMachineRead,
    caseDetail: {
      category: isAppellate ? 'appellate_advance_ruling' : 'advance_ruling',
      forum: forum.name,
      partiesLabel: applicant ?? '',
      appealedFrom: lowerRuling
        ? [{ ...lowerRuling, outcome: readAppealOutcome(body) }]
        : [],
    },
    review: createReview({
      blocking: [
        !applicant && 'The applicant could not be read.',
        !state && 'The State could not be read.',
      ],
      advisory: [!number && UNREADABLE_NUMBER, !issuedOn && UNREADABLE_DATE],
    }),
  }
}
