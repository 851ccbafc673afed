import { getHeadingPath } from './tariff.ts'
import type {
  DisplayStatus,
  ResourceSummary,
  ResourceType,
} from '@kardhara/core/library/resource.ts'

/** Each signal runs from 0 to 1. */
export const SIGNAL_WEIGHTS = {
  passageScore: 0.35,
  resourceScore: 0.4,
  passageCoverage: 0.7,
  resourceCoverage: 0.4,
  titleCoverage: 0.5,
  titlePrecision: 0.2,
  similarity: 1.2,
  titleExclusion: -0.8,
  topicMatch: 0.2,
  typeCue: 0.3,
  resourceLength: -0.35,
}

export type RankingSignals = Record<keyof typeof SIGNAL_WEIGHTS, number>

const TYPE_AUTHORITY: Record<ResourceType, number> = {
  act_section: 1.1,
  rule: 1.05,
  circular: 1.07,
  faq: 1.02,
  notification: 0.97,
  rate_entry: 0.9,
  hsn_sac: 0.93,
  case_law: 0.92,
  order: 0.9,
  news: 0.85,
}

const STATUS_AUTHORITY: Partial<Record<DisplayStatus, number>> = {
  unverified: 0.95,
  not_in_force: 0.95,
  superseded: 0.88,
  withdrawn: 0.88,
  reversed: 0.88,
  omitted: 0.8,
  ended: 0.75,
}

/** These largely repeat the CGST Act or a Central Tax notification for a narrower field. */
const TWIN_PATH =
  /^\/(?:acts\/(?:utgst|compensation)|notifications\/(?:union-territory-tax|union-territory-tax-rate|integrated-tax-rate))\//
const TWIN_AUTHORITY = 0.88

/** A result's score is multiplied by these once for each earlier result of its type, and of its tariff heading. */
const REPEAT_FACTORS = { type: 0.93, heading: 0.8 }

export function computeScore(
  resource: ResourceSummary,
  signals: RankingSignals,
): number {
  const signalNames = Object.keys(SIGNAL_WEIGHTS) as Array<keyof RankingSignals>
  const relevance = signalNames.reduce(
    (total, name) => total + SIGNAL_WEIGHTS[name] * signals[name],
    0,
  )
  return (
    relevance *
    TYPE_AUTHORITY[resource.type] *
    (STATUS_AUTHORITY[resource.displayStatus] ?? 1) *
    (TWIN_PATH.test(resource.path) ? TWIN_AUTHORITY : 1)
  )
}

interface Scored {
  resource: ResourceSummary
  score: number
}

export function sortByScore<TMatch extends Scored>(
  matches: ReadonlyArray<TMatch>,
): Array<TMatch> {
  return matches.toSorted(
    (left, right) =>
      right.score - left.score ||
      (left.resource.path < right.resource.path ? -1 : 1),
  )
}

function discountRepeats<TMatch extends Scored>(
  matches: ReadonlyArray<TMatch>,
  getGroup: (resource: ResourceSummary) => string,
  factor: number,
): Array<TMatch> {
  const countsByGroup = new Map<string, number>()
  return sortByScore(
    matches.map((match) => {
      const group = getGroup(match.resource)
      const repeatCount = countsByGroup.get(group) ?? 0
      countsByGroup.set(group, repeatCount + 1)
      return { ...match, score: match.score * factor ** Math.sqrt(repeatCount) }
    }),
  )
}

/** Reorders `matches`, given best first, so that neither one type nor the codes of one heading fill a page. */
export function diversifyMatches<TMatch extends Scored>(
  matches: ReadonlyArray<TMatch>,
): Array<TMatch> {
  const getHeading = ({ path }: ResourceSummary) => getHeadingPath(path) ?? path
  return discountRepeats(
    discountRepeats(matches, getHeading, REPEAT_FACTORS.heading),
    ({ type }) => type,
    REPEAT_FACTORS.type,
  )
}
