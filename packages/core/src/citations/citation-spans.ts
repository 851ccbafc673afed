import { findCitations } from './find-citations.ts'
import { appendAnchor, buildClauseAnchor } from './paths.ts'
import type { CitationSpan } from '../library/blocks.ts'
import type { CitationContext } from './citation.ts'

/** Returns the citations that are certain enough to link, in order and without overlaps. */
export function findCitationSpans(
  text: string,
  context?: CitationContext,
): Array<CitationSpan> {
  const spans: Array<CitationSpan> = []
  for (const citation of findCitations(text, context)) {
    const { start, end, clauseRef } = citation
    const [path] = citation.paths
    if (!path || citation.resolution !== 'matched') continue
    if (citation.isImplied || start < (spans.at(-1)?.end ?? 0)) continue
    spans.push({
      start,
      end,
      path: appendAnchor(path, buildClauseAnchor(clauseRef)),
    })
  }
  return spans
}
