import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import {
  appendAnchor,
  buildClauseAnchor,
} from '@kardhara/core/citations/paths.ts'
import { findCitedBlockIndex } from '@kardhara/core/library/find-clause.ts'
import type {
  CheckedCitation,
  CitationChange,
  CitationVerdict,
} from '@kardhara/core/assistant/checked-citations.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export interface Assessment extends Pick<
  CheckedCitation,
  'verdict' | 'change'
> {
  /** Ends in the anchor of the cited clause. */
  path: string
}

const RELATIONS_BY_STATUS: Partial<Record<CitationVerdict, string>> = {
  amended: 'amends',
  superseded: 'supersedes',
  withdrawn: 'rescinds',
}

function pickLatest(changes: Array<CitationChange>): CitationChange | null {
  const getDate = (change: CitationChange) => change.date ?? ''
  return (
    changes
      .toSorted((left, right) => getDate(left).localeCompare(getDate(right)))
      .at(-1) ?? null
  )
}

function describeDocument(resource: ResourceSummary): CitationChange {
  return {
    label: formatShortCitation(resource),
    path: resource.path,
    date: resource.issuedOn,
  }
}

/** The insertion that created a clause is not an amendment of it. */
function amendsClause(note: AmendmentNote, clauseRef: string): boolean {
  if (
    note.isNotInForce ||
    note.action === 'commenced' ||
    note.action === 'other'
  )
    return false
  const isOnHeading = note.anchors.length === 0
  if (!isOnHeading && note.clauseRef.startsWith(clauseRef)) return true
  if (isOnHeading) return note.action !== 'inserted'
  return (
    note.action === 'substituted' &&
    clauseRef.startsWith(note.clauseRef) &&
    note.anchors.includes(buildClauseAnchor(note.clauseRef))
  )
}

function assessProvision(
  detail: ResourceDetail,
  citedClauseRef: string,
): Assessment {
  const { blocks, displayStatus, provision } = detail
  const citedBlock = citedClauseRef
    ? blocks[findCitedBlockIndex(blocks, buildClauseAnchor(citedClauseRef))]
    : undefined
  const block = citedBlock?.kind === 'table' ? undefined : citedBlock
  const path = appendAnchor(detail.path, block?.anchor)
  const isCurrent = displayStatus === 'in_force' || displayStatus === 'amended'

  if (isCurrent && citedClauseRef && !block) {
    const verdict =
      provision?.textLoss === 'none' ? 'clause_not_found' : 'unverified'
    return { path, verdict, change: null }
  }
  const change = pickLatest([
    ...detail.amendmentNotes
      .filter((note) => amendsClause(note, block?.clauseRef ?? ''))
      .map((note) => ({
        label: note.sourceLabel ?? note.text,
        path: note.sourcePath,
        date: note.madeOn ?? note.effectiveFrom,
      })),
    ...detail.unconsolidatedAmendments.map(describeDocument),
  ])
  if (!isCurrent) return { path, change, verdict: displayStatus }
  if (block?.isNotInForce)
    return { path, change: null, verdict: 'not_in_force' }
  if (block?.isOmitted) return { path, change, verdict: 'omitted' }
  return { path, change, verdict: change ? 'amended' : 'in_force' }
}

/** Judges a cited resource, and a provision by the cited clause alone. */
export function assessCitation(
  detail: ResourceDetail,
  clauseRef: string,
): Assessment {
  if (detail.provision) return assessProvision(detail, clauseRef)
  const causes = detail.statusCauses.filter(
    ({ relation }) => relation === RELATIONS_BY_STATUS[detail.displayStatus],
  )
  return {
    path: detail.path,
    verdict: detail.displayStatus,
    change: pickLatest(
      causes.map(({ resource }) => describeDocument(resource)),
    ),
  }
}
