import { findCitations } from '@kardhara/core/citations/find-citations.ts'
import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { countDaysBetween, formatDate } from '@kardhara/core/format/dates.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { listExcerpts } from './excerpts.ts'
import { findUnappliedNote } from './stale-wording.ts'
import { createCaveat, referTo } from './statements.ts'
import type { Evidence } from '@kardhara/core/assistant/evidence.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { DisplayStatus } from '@kardhara/core/library/resource.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'
import type { RankedExcerpt } from './excerpt-ranking.ts'
import type { Figure } from './figures.ts'

const CURRENT_STATUSES: ReadonlyArray<DisplayStatus> = [
  'in_force',
  'amended',
  'dated',
]
const SAME_TOPIC_RELEVANCE = 0.7
const COUNTERPART_MARGIN = 3
const OLD_FAQ_AGE_DAYS = 3 * 365
/** The Council reset most rates at its meeting on this day, so a rate stated earlier cannot be relied on. */
const RATE_RESET_DATE = '2025-09-03'
const STATES_RATE =
  /\b(?:attract\w*|i?gst (?:rate|at|@|of)|rate of i?gst|taxable (?:at|@)|taxed at).{0,160}\d ?%|\d ?% i?gst/i
const TAX_PERIOD = /\b(?:tax periods?|months? of|quarter)\b/i
const SUBSTITUTION = /\bfor the (?:words?|figures?)\b.*\bshall be substituted/i
const RATE_CEILING =
  /\brate,? not exceeding .{3,30}per ?cent\W+as may be (?:notified|specified)/

const isAmount = ({ kind }: Figure) => kind !== 'form' && kind !== 'officer'

export function hasCurrentStatus({ displayStatus }: ResourceDetail): boolean {
  return CURRENT_STATUSES.includes(displayStatus)
}

export function isOldFaq(
  { type, issuedOn }: ResourceDetail,
  today: IsoDate,
): boolean {
  return (
    type === 'faq' &&
    issuedOn !== null &&
    countDaysBetween(issuedOn, today) > OLD_FAQ_AGE_DAYS
  )
}

export function wasAmendedAfter(
  { source, excerpt }: RankedExcerpt,
  date: IsoDate,
): boolean {
  const subSection = /^\(\d+\w?\)/.exec(excerpt.clauseRef)?.[0] ?? ''
  return source.resource.amendmentNotes.some(
    ({ clauseRef, madeOn, effectiveFrom, isNotInForce }) =>
      madeOn !== null &&
      !isNotInForce &&
      (madeOn > date || (effectiveFrom ?? '') > date) &&
      (clauseRef === '' || clauseRef.startsWith(subSection)),
  )
}

/** Tests whether `candidate` still gives a figure that an amendment removed from a clause of the Act. */
function statesFormerFigure(
  candidate: RankedExcerpt,
  { source, excerpt, answers, score }: RankedExcerpt,
): boolean {
  const isRival =
    source !== candidate.source &&
    source.resource.type === 'act_section' &&
    score > candidate.score - COUNTERPART_MARGIN
  if (!isRival || answers.length === 0) return false
  const formerTerms = source.resource.amendmentNotes
    .filter(({ anchors }) => anchors.includes(excerpt.anchor))
    .flatMap(({ formerWording }) => extractTerms(formerWording ?? ''))
  return candidate.answers.some(({ key }) => {
    const [, number = ''] = key.split(' ')
    return formerTerms.includes(number) && !excerpt.terms.has(number)
  })
}

function citesAmendedClause({ source, excerpt }: RankedExcerpt): boolean {
  const citations = findCitations(excerpt.text, { statutePath: '/acts/cgst' })
  return source.resource.laterAmendments.some(({ provision, clauseRefs }) =>
    citations.some(
      ({ paths, clauseRef }) =>
        paths[0] === provision.path &&
        (clauseRefs.length === 0 ||
          clauseRefs.some(
            (amended) =>
              amended.startsWith(clauseRef) || clauseRef.startsWith(amended),
          )),
    ),
  )
}

/**
 * Decides whether a document's excerpt may be given as today's law. `provisions` are
 * the best-ranked excerpts of the Acts and Rules, against which older documents are checked.
 */
export function isCurrentLaw(
  candidate: RankedExcerpt,
  provisions: Array<RankedExcerpt>,
  { today, sources }: Evidence,
): boolean {
  const { resource, citation } = candidate.source
  if (!hasCurrentStatus(resource)) return false
  if (
    !citation &&
    provisions.some((provision) => statesFormerFigure(candidate, provision))
  )
    return false
  if (resource.provision || citation || !resource.issuedOn) return true

  if (
    resource.issuedOn < RATE_RESET_DATE &&
    STATES_RATE.test(candidate.excerpt.text)
  )
    return false

  // A waiver or extension for a past tax period has run out, although nothing rescinds it.
  if (
    resource.type === 'notification' &&
    candidate.features.isForOtherYear &&
    TAX_PERIOD.test(candidate.excerpt.text)
  )
    return false

  const currentKeys = provisions.flatMap(({ excerpt }) =>
    excerpt.figures.map(({ key }) => key),
  )
  const areConfirmed = (figures: Array<Figure>) =>
    figures.filter(isAmount).every(({ key }) => currentKeys.includes(key))
  const [governing] = provisions
  const isOvertaken =
    governing !== undefined && wasAmendedAfter(governing, resource.issuedOn)

  if (isOldFaq(resource, today)) {
    const { issuedOn } = resource
    const sharesAmendedTopic = sources.some(
      (source) =>
        source.relevance > SAME_TOPIC_RELEVANCE &&
        source.resource.amendmentNotes.some(
          ({ action, madeOn }) =>
            action === 'omitted' && (madeOn ?? '') > issuedOn,
        ),
    )
    // An omitted clause has no excerpt to compare the FAQ with.
    if (sharesAmendedTopic) return false
    // With no provision near it, the FAQ is about something else, such as the Council or the portal.
    const hasCounterpart =
      governing !== undefined &&
      governing.score > candidate.score - COUNTERPART_MARGIN
    const figures = candidate.excerpt.figures.filter(
      ({ kind }) => hasCounterpart || kind !== 'date',
    )
    return (
      !(hasCounterpart && isOvertaken) &&
      resource.laterAmendments.length === 0 &&
      areConfirmed(figures)
    )
  }
  const mayRestateOldLaw =
    citesAmendedClause(candidate) ||
    (resource.type === 'circular' &&
      isOvertaken &&
      governing.score > candidate.score - 1)
  return !mayRestateOldLaw || areConfirmed(candidate.answers)
}

/** Finds the latest notification that substituted another figure for one in `candidate`. */
export function findReplacement({ source, excerpt }: RankedExcerpt) {
  const kinds = excerpt.figures
    .map(({ kind }) => kind)
    .filter(
      (kind) => kind === 'money' || kind === 'percent' || kind === 'duration',
    )
  for (const resource of source.laterNotifications) {
    for (const replacement of listExcerpts(resource)) {
      const kind = kinds.find((each) =>
        replacement.figures.some((figure) => figure.kind === each),
      )
      if (kind && SUBSTITUTION.test(replacement.text))
        return { resource, excerpt: replacement, kind }
    }
  }
  return undefined
}

export function isSubstitution({ excerpt }: RankedExcerpt): boolean {
  return SUBSTITUTION.test(excerpt.text)
}

/** Returns what a reader must know before relying on `quotedText`. */
export function findCaveat(
  { source, excerpt }: RankedExcerpt,
  quotedText: string,
  today: IsoDate,
): SourcedStatement | undefined {
  const { resource } = source
  const name = formatShortCitation(resource)
  const amendment = [
    ...resource.unconsolidatedAmendments,
    ...resource.statusCauses.map((cause) => cause.resource),
  ]
    .sort((left, right) =>
      (left.issuedOn ?? '').localeCompare(right.issuedOn ?? ''),
    )
    .at(-1)
  const hasPendingWords = resource.amendmentNotes.some(
    (note) => note.isNotInForce && note.anchors.includes(excerpt.anchor),
  )
  const [subSection] = excerpt.anchor.split('-')
  const [unappliedNote] = resource.blocks
    .filter(({ anchor }) => anchor?.split('-')[0] === subSection)
    .flatMap((block) => findUnappliedNote(resource, block) ?? [])

  if (unappliedNote)
    return createCaveat(
      `The official text of ${name} still prints wording that has been ${unappliedNote.action}. That wording is not quoted here.`,
    )
  if (hasPendingWords && /[[\]]/.test(quotedText))
    return createCaveat('The words in square brackets are not yet in force.')
  if (amendment)
    return createCaveat(
      `${name} has since been amended.`,
      referTo(amendment.path),
    )
  if (RATE_CEILING.test(quotedText))
    return createCaveat(
      'This is the upper limit. A notification sets the rate that applies.',
    )
  if (resource.provision?.textLoss === 'partial')
    return createCaveat(`The library's text of ${name} is incomplete.`)
  if (isOldFaq(resource, today) && resource.issuedOn) {
    return createCaveat(
      `This FAQ gives the law as on ${formatDate(resource.issuedOn)}.`,
    )
  }
  return undefined
}
