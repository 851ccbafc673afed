import pMap from 'p-map'
import { findCitations } from '@kardhara/core/citations/find-citations.ts'
import {
  appendAnchor,
  buildClauseAnchor,
} from '@kardhara/core/citations/paths.ts'
import { findNamedStatutes } from '@kardhara/core/citations/statute-names.ts'
import { createDetailReader } from '#/features/library/detail-service.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import { assessCitation } from './citation-verdicts.ts'
import type { CheckedCitation } from '@kardhara/core/assistant/checked-citations.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { Database } from '#/db/database.ts'

interface CitationGroup {
  key: string
  citation: Citation
  citedText: string
  occurrenceCount: number
}

const DETAIL_CONCURRENCY = 2

/** A bare "section 73" is certain only in a text that names one Act. */
function inferStatute(text: string): StatutePath | undefined {
  const references = new Set(
    findNamedStatutes(text).map(({ reference }) =>
      reference === '/rules/cgst' ? '/acts/cgst' : reference,
    ),
  )
  const [only] = references
  return references.size === 1 && only !== 'outside' ? only : undefined
}

function quoteCitation(
  text: string,
  citation: Citation,
  nextStart = Infinity,
): string {
  const { kind, start, end, qualifiedEnd, isImplied, paths } = citation
  if (isImplied) return `${kind} ${paths[0]?.split('/').at(-1)}`
  const hasOwnQualifier = qualifiedEnd <= nextStart
  const words = text
    .slice(start, hasOwnQualifier ? qualifiedEnd : end)
    .replace(/\s+/g, ' ')
  return /^\d/.test(words) ? `${kind} ${words}` : words
}

function groupCitations(text: string): Array<CitationGroup> {
  const groups = new Map<string, CitationGroup>()
  const citations = findCitations(text, { statutePath: inferStatute(text) })
  for (const [index, citation] of citations.entries()) {
    if (citation.isImplied && citation.resolution === 'outside') continue
    const citedText = quoteCitation(text, citation, citations[index + 1]?.start)
    const key = (citation.paths.join() || citedText) + citation.clauseRef
    const group = groups.get(key) ?? {
      key,
      citation,
      citedText,
      occurrenceCount: 0,
    }
    group.occurrenceCount += 1
    groups.set(key, group)
  }
  return [...groups.values()]
}

function judgeCitation(
  { citation, ...group }: CitationGroup,
  summaries: Map<string, ResourceSummary>,
  details: Map<string, ResourceDetail>,
): CheckedCitation {
  const { clauseRef, resolution, paths } = citation
  const candidates = paths.flatMap((path) => summaries.get(path) ?? [])
  const base = {
    ...group,
    clauseRef,
    resources: [],
    change: null,
    editionDate: null,
  }
  if (resolution === 'outside') return { ...base, verdict: 'outside_gst' }

  const [summary] = candidates
  if (!summary) return { ...base, verdict: 'not_in_library' }
  const detail = resolution === 'matched' && details.get(summary.path)
  if (!detail) {
    const anchor = buildClauseAnchor(clauseRef)
    const resources = candidates.map((each) => ({
      ...each,
      path: appendAnchor(each.path, anchor),
    }))
    return { ...base, verdict: 'ambiguous', resources }
  }
  const { path, ...assessment } = assessCitation(detail, clauseRef)
  return {
    ...base,
    ...assessment,
    resources: [{ ...summary, path }],
    editionDate: detail.provision?.editionDate ?? null,
  }
}

/** The checked text is a client's confidential information: only the paths found in it reach the database. */
export function createCitationChecker(database: Database) {
  const readDetail = createDetailReader(database)
  const indexByPath = <TItem extends { path: string }>(items: Array<TItem>) =>
    new Map(items.map((item) => [item.path, item]))

  return async function checkCitations(
    text: string,
  ): Promise<Array<CheckedCitation>> {
    const groups = groupCitations(text.normalize('NFKC'))
    const citations = groups.map(({ citation }) => citation)
    const summaries = indexByPath(
      await findSummariesByPaths(
        database,
        citations.flatMap(({ paths }) => paths),
      ),
    )
    const matchedPaths = citations
      .flatMap(({ resolution, paths }) =>
        resolution === 'matched' ? paths : [],
      )
      .filter((path) => summaries.has(path))
    const details = indexByPath(
      await pMap(new Set(matchedPaths), readDetail, {
        concurrency: DETAIL_CONCURRENCY,
      }),
    )
    return groups.map((group) => judgeCitation(group, summaries, details))
  }
}
