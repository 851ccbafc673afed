import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { findCitedBlockIndex } from '@kardhara/core/library/find-clause.ts'
import { hasCurrentStatus } from './currency.ts'
import { findUnappliedNote } from './stale-wording.ts'
import { createCaveat, createValue, referTo } from './statements.ts'
import type { EvidenceSource } from '@kardhara/core/assistant/evidence.ts'
import type { DisplayStatus } from '@kardhara/core/library/resource.ts'
import type { SourcedStatement } from '@kardhara/core/ports/answerer.ts'

const STATUS_LEADS: Partial<Record<DisplayStatus, string>> = {
  omitted: 'Omitted',
  not_in_force: 'Not yet in force',
  superseded: 'Superseded',
  withdrawn: 'Withdrawn',
  unverified: 'Text not in the library',
}

/**
 * Answers a question that cites something that cannot be quoted as law, with its status.
 * Returns no statements for a clause that does not exist, and undefined when the source can be quoted.
 */
export function writeStatusAnswer({
  resource,
  citation,
}: EvidenceSource): Array<SourcedStatement> | undefined {
  const block = citation?.anchor
    ? resource.blocks[findCitedBlockIndex(resource.blocks, citation.anchor)]
    : undefined
  const clause = block?.kind === 'table' ? undefined : block
  const clauseStatus = clause?.isNotInForce
    ? 'not_in_force'
    : clause?.isOmitted && 'omitted'
  const unappliedNote = clause && findUnappliedNote(resource, clause)
  if (hasCurrentStatus(resource) && !clauseStatus && !unappliedNote)
    return citation?.anchor && !block ? [] : undefined

  const status = clauseStatus || resource.displayStatus
  const clauseRef = clause?.clauseRef ?? ''
  const note =
    unappliedNote ??
    resource.amendmentNotes.find(
      (each) =>
        clauseRef.startsWith(each.clauseRef) &&
        (status === 'omitted' ? each.action === 'omitted' : each.isNotInForce),
    )
  const cause = resource.statusCauses.find(
    ({ relation }) => relation !== 'amends',
  )?.resource
  const lead = unappliedNote
    ? 'Wording out of date'
    : (STATUS_LEADS[status] ?? 'No longer applies')
  const text = `${formatShortCitation(resource, clauseRef)} (${resource.title.slice(0, 300)}). ${note?.text ?? ''}`
  return [
    createValue(
      lead,
      text.trim(),
      referTo(resource.path, clause?.anchor, clauseRef),
    ),
    ...(cause
      ? [
          createCaveat(
            `${lead} by ${formatShortCitation(cause)}.`,
            referTo(cause.path),
          ),
        ]
      : []),
  ]
}
