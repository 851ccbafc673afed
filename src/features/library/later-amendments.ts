import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { LaterAmendment } from '@kardhara/core/library/resource-detail.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

/** A provision that a document relies on, with the amendments to it since the document's date. */
export interface ReliedProvision {
  provision: ResourceSummary
  citedClauseRefs: Array<string>
  amendments: Array<{ clauseRef: string; changedOn: IsoDate }>
}

function doClausesOverlap(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first)
}

/** Keeps the amendments that touch a cited clause, or all of them where the whole provision is cited. */
export function findLaterAmendments(
  reliedProvisions: Array<ReliedProvision>,
): Array<LaterAmendment> {
  return reliedProvisions.flatMap(
    ({ provision, citedClauseRefs, amendments }) => {
      const relevantAmendments = amendments.filter(
        ({ clauseRef }) =>
          citedClauseRefs.length === 0 ||
          citedClauseRefs.some((cited) =>
            doClausesOverlap(cited.toLowerCase(), clauseRef.toLowerCase()),
          ),
      )
      const changedOn = relevantAmendments
        .map((amendment) => amendment.changedOn)
        .sort()
        .at(-1)
      if (!changedOn) return []
      const clauseRefs = [
        ...new Set(relevantAmendments.map((amendment) => amendment.clauseRef)),
      ].filter(Boolean)
      return [{ provision, clauseRefs, changedOn }]
    },
  )
}
