import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { findFigures } from './figures.ts'
import { shortenQuotation } from './shortening.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type {
  SourceReference,
  SourcedStatement,
} from '@kardhara/core/ports/answerer.ts'
import type { Excerpt } from './excerpts.ts'
import type { Focus } from './shortening.ts'

export const MAX_ANSWER_LENGTH = 1200
/** The punctuation, citation number and blank line around a statement. */
const STATEMENT_OVERHEAD = 10
const MIN_OPENING_SHARE = 0.4

export function measureStatements(
  statements: ReadonlyArray<SourcedStatement>,
): number {
  return statements.reduce(
    (total, { lead, text }) =>
      total + (lead?.length ?? 0) + text.length + STATEMENT_OVERHEAD,
    0,
  )
}

export function referTo(
  path: string,
  anchor: string | null = null,
  clauseRef = '',
): SourceReference {
  return { path, anchor, clauseRef }
}

export function createCaveat(
  text: string,
  source: SourceReference | null = null,
): SourcedStatement {
  return { kind: 'caveat', lead: null, text, highlights: [], source }
}

export function createNote(
  text: string,
  source: SourceReference | null = null,
): SourcedStatement {
  return { ...createCaveat(text, source), kind: 'note' }
}

export function createValue(
  lead: string,
  text: string,
  source: SourceReference | null,
): SourcedStatement {
  return { kind: 'value', lead, text, highlights: [], source }
}

function formatLead(resource: ResourceSummary, clauseRef: string): string {
  const name =
    resource.type === 'faq'
      ? 'FAQ'
      : resource.type === 'case_law'
        ? resource.issuer
        : formatShortCitation(resource, clauseRef)
  return [name, resource.issuedOn && formatDate(resource.issuedOn)]
    .filter(Boolean)
    .join(', ')
}

export function createQuotation(
  resource: ResourceSummary,
  excerpt: Pick<Excerpt, 'opening' | 'text' | 'anchor' | 'clauseRef'>,
  maxLength: number,
  focus: Focus,
): SourcedStatement {
  const openingLength = Math.max(
    maxLength * MIN_OPENING_SHARE,
    maxLength - excerpt.text.length - 3,
  )
  const opening = shortenQuotation(excerpt.opening, openingLength, focus)
  const item = shortenQuotation(
    excerpt.text,
    maxLength - opening.length - 3,
    focus,
  )
  const text = (opening ? `${opening} … ${item}` : item).replace(
    /…(?: …)+/g,
    '…',
  )
  return {
    kind: 'quotation',
    lead: formatLead(resource, excerpt.clauseRef),
    text,
    highlights: findFigures(text)
      .filter(({ kind }) => focus.expectedKinds.includes(kind))
      .map(({ start, end }) => ({ start, end })),
    source: referTo(resource.path, excerpt.anchor, excerpt.clauseRef),
  }
}
