import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { createTextDigest } from '../document-paths.ts'
import { buildBlocks } from '../layout/block-builder.ts'
import {
  findLineIndex,
  getLineText,
  joinLineTexts,
} from '../layout/document-layout.ts'
import { getTextBefore } from '../links/cited-text.ts'
import {
  UNREADABLE_DATE,
  UNREADABLE_NUMBER,
  createReview,
} from '../review-reasons.ts'
import { readAppealOutcome } from './appeal-outcome.ts'
import { findCaseLinks } from './case-links.ts'
import { createNumberSlug } from './case-paths.ts'
import {
  buildCourtPath,
  findCaseNumber,
  findCourt,
  findHighCourt,
  readDecisionDate,
  readParties,
} from './judgment-heading.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { LowerDecision } from '@kardhara/core/library/cases.ts'
import type { ImportedResource } from '../../imported-resource.ts'
import type { DocumentLayout } from '../layout/document-layout.ts'
import type { Court } from './judgment-heading.ts'

const TITLE_LINE_COUNT = 8
const MAX_HEADING_LINE_COUNT = 400
const FALLBACK_HEADING_LINE_COUNT = 60

const OPENING_LINE =
  /^(?:oral |common )?(?:j ?u ?d ?g ?e? ?m ?e ?n ?t|o ?r ?d ?e ?r)\W?$/i
const JUDGE_SIGNATURE = /[,.…] ?C?J\.?[)\]]?$/
const NEUTRAL_CITATION = /\b20\d\d INSC \d+/
const LOWER_DECISION_DATE =
  /(?:impugned (?:\w+ ){0,3}?(?:judge?ment|order)|\d ?(?:\/|of) ?20\d\d, (?:judge?ment|order)) dated (.{8,24})/i

/** One case has interim orders and a judgment, so the date is part of the path. */
function buildJudgmentPath(
  court: Court,
  decidedOn: IsoDate | undefined,
  slug: string,
): string {
  return `${buildCourtPath(court)}/${decidedOn ?? 'undated'}/${slug}`
}

/** `fallbackSlug` identifies the High Court's decision where the judgment does not give its number. */
function findLowerJudgment(
  text: string,
  fallbackSlug: string,
): Omit<LowerDecision, 'outcome'> | undefined {
  const court = findHighCourt(text)
  if (!court) return undefined
  const mention = LOWER_DECISION_DATE.exec(text)
  const decidedOn = parseDate(mention?.[1] ?? '')
  const number =
    mention &&
    findCaseNumber(getTextBefore(text, mention.index, 60) + mention[0])
  return {
    path: buildJudgmentPath(
      court,
      decidedOn,
      number ? createNumberSlug(number) : fallbackSlug,
    ),
    forum: court.name,
    number: number ?? null,
    decidedOn: decidedOn ?? null,
  }
}

/** Reads a decision of the Supreme Court, a High Court, the Tribunal or an anti-profiteering authority. */
export function readJudgment({
  parts,
  isMachineRead,
}: DocumentLayout): ImportedResource | undefined {
  const court = findCourt(joinLineTexts(parts.slice(0, TITLE_LINE_COUNT)))
  if (!court) return undefined
  const openingIndex = findLineIndex(
    parts,
    OPENING_LINE,
    MAX_HEADING_LINE_COUNT,
  )
  const lines = parts.map(getLineText)
  const headingLines = lines.slice(
    0,
    openingIndex > 0 ? openingIndex : FALLBACK_HEADING_LINE_COUNT,
  )
  const heading = headingLines.join('\n')
  const parties = readParties(headingLines)
  if (!parties && openingIndex === -1) return undefined

  const blocks = buildBlocks(parts.slice(openingIndex + 1))
  const body = formatBody(blocks)
  const signatureIndex = lines.findLastIndex((line) =>
    JUDGE_SIGNATURE.test(line),
  )
  const closingIndex =
    signatureIndex > lines.length / 2 ? signatureIndex : lines.length
  const issuedOn = readDecisionDate(heading, lines.slice(closingIndex))
  const neutralCitation = NEUTRAL_CITATION.exec(heading)?.[0]
  const number = neutralCitation ?? findCaseNumber(heading)
  const slug =
    neutralCitation?.toLowerCase().replaceAll(' ', '-') ??
    (number ? createNumberSlug(number) : createTextDigest(body))
  const path = buildJudgmentPath(court, issuedOn, slug)

  const isAppeal =
    court.category === 'supreme_court' && /appeal|appellate/i.test(heading)
  const lowerJudgment = isAppeal
    ? findLowerJudgment(body, `appealed-in-${slug}`)
    : undefined
  const outcome = readAppealOutcome(
    formatBody(buildBlocks(parts.slice(0, closingIndex))),
  )
  return {
    path,
    type: 'case_law',
    number: number ?? null,
    title: parties ?? court.name,
    blocks,
    issuedOn: issuedOn ?? null,
    issuer: court.name,
    links: findCaseLinks(path, body),
    amendmentNotes: [],
    isMachineRead,
    caseDetail: {
      category: court.category,
      forum: court.name,
      partiesLabel: parties ?? '',
      appealedFrom: lowerJudgment ? [{ ...lowerJudgment, outcome }] : [],
    },
    review: createReview({
      blocking: [!parties && 'The parties could not be read.'],
      advisory: [!number && UNREADABLE_NUMBER, !issuedOn && UNREADABLE_DATE],
    }),
  }
}
