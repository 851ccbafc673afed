import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import {
  listCodePrefixes,
  restoreLeadingZero,
} from '@kardhara/core/codes/code-tree.ts'
import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { rankByDescription } from './entry-ranking.ts'
import {
  selectGeneralVersions,
  selectNamedVersions,
} from './entry-selection.ts'
import { buildAnswer } from './rate-answer.ts'
import { buildHistory } from './rate-history.ts'
import {
  ANY_CHAPTER,
  getRateSnapshot,
  listCodeVersions,
} from './rate-snapshot-service.ts'
import { getServicePrecedence } from './services/service-precedence.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type {
  CodeSummary,
  RateHistoryEvent,
  RateLookup,
} from '@kardhara/core/rates/rate-replies.ts'
import type { Dependencies } from '#/dependencies.ts'

export type RateDependencies = Pick<Dependencies, 'database' | 'clock'>

export function toCodeSummary({
  path,
  number,
  title,
}: ResourceSummary): CodeSummary {
  return { code: number ?? '', path, description: title }
}

/** Returns every entry that applies to `code`, which holds only digits. `on` defaults to today in India. */
export async function lookupRates(
  { database, clock }: RateDependencies,
  { code, on = getIndianDate(clock.now()) }: { code: string; on?: IsoDate },
): Promise<RateLookup> {
  const [snapshot, records] = await Promise.all([
    getRateSnapshot(database),
    findSummariesByPaths(
      database,
      [code, ...listCodePrefixes(code)].map(buildCodePath),
    ),
  ])
  const [nearest] = records
    .sort((a, b) => b.path.length - a.path.length)
    .map(toCodeSummary)
  // "406" has lost its leading zero, and must not be answered from chapter 40.
  const isMalformed =
    restoreLeadingZero(code) !== code && nearest?.code !== code
  const timeline = isMalformed ? [] : listCodeVersions(snapshot, code)
  const named = rankByDescription(
    selectNamedVersions(timeline, code, on),
    nearest?.description ?? '',
  ).sort(
    (a, b) => getServicePrecedence(b, code) - getServicePrecedence(a, code),
  )
  return {
    code,
    nearestCode: isMalformed ? null : (nearest ?? null),
    ...buildAnswer(
      snapshot,
      on,
      { kinds: [getCodeKind(code)], codes: [code], versions: named },
      timeline,
    ),
    general: isMalformed
      ? []
      : selectGeneralVersions(
          snapshot.versionsByChapter.get(ANY_CHAPTER) ?? [],
          named,
          code,
          on,
        ),
  }
}

export async function getRateHistory(
  { database }: RateDependencies,
  code: string,
): Promise<Array<RateHistoryEvent>> {
  return buildHistory(
    listCodeVersions(await getRateSnapshot(database), code),
    code,
  )
}
