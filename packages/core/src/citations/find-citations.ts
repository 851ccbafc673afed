import { findDocumentCitations } from './document-citations.ts'
import { findProvisionCitations } from './provision-citations.ts'
import type { Citation, CitationContext } from './citation.ts'

/** Finds every section, rule, schedule, notification, circular and order that `text` cites, in text order. */
export function findCitations(
  text: string,
  context: CitationContext = {},
): Array<Citation> {
  return [
    ...findProvisionCitations(text, context),
    ...findDocumentCitations(text),
  ].sort((left, right) => left.start - right.start)
}
