import { getIndianDate } from '@kardhara/core/format/dates.ts'
import { namesCode } from '@kardhara/core/rates/code-coverage.ts'
import { isInEffect } from '@kardhara/core/rates/rate-version.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { retrieveResources } from '#/features/search/retrieval-service.ts'
import { measureFit } from './entry-ranking.ts'
import { buildEntryPath } from './entry-resources.ts'
import { selectNamedVersions } from './entry-selection.ts'
import { buildAnswer } from './rate-answer.ts'
import { toCodeSummary } from './rate-lookup-service.ts'
import { getRateSnapshot } from './rate-snapshot-service.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { RateSearch } from '@kardhara/core/rates/rate-replies.ts'
import type { Dependencies } from '#/dependencies.ts'

/** Returns the entries that fit plain words, best first. `on` defaults to today in India. */
export async function searchRates(
  dependencies: Pick<Dependencies, 'database' | 'clock' | 'embedder'>,
  {
    query,
    on = getIndianDate(dependencies.clock.now()),
  }: { query: string; on?: IsoDate },
): Promise<RateSearch> {
  const [snapshot, { matches }] = await Promise.all([
    getRateSnapshot(dependencies.database),
    retrieveResources(dependencies, {
      query,
      types: ['rate_entry', 'hsn_sac'],
    }),
  ])
  const codes = matches
    .filter(({ resource }) => resource.type === 'hsn_sac')
    .slice(0, 8)
    .map(({ resource }) => toCodeSummary(resource))
  const current = snapshot.versions.filter(
    (version) => isInEffect(version, on) && version.codeScope !== 'residual',
  )
  const versionsByPath = new Map(
    current.map((version) => [buildEntryPath(version), version]),
  )
  const terms = new Set(extractTerms(query))
  const topCodes = codes.slice(0, 1).map(({ code }) => code)
  const versions = [
    ...new Set([
      ...matches
        .flatMap(({ resource }) => versionsByPath.get(resource.path) ?? [])
        .slice(0, 8),
      ...topCodes
        .flatMap((code) => selectNamedVersions(current, code, on))
        .sort((a, b) => measureFit(b, terms) - measureFit(a, terms)),
    ]),
  ]
  const timeline = snapshot.versions.filter((version) =>
    topCodes.some((code) => namesCode(version, code)),
  )
  return {
    codes,
    ...buildAnswer(
      snapshot,
      on,
      { kinds: versions.map(({ kind }) => kind), codes: topCodes, versions },
      timeline,
    ),
  }
}
