import type { ResourceSummary } from '../library/resource.ts'
import type { TextRange } from '../search/search-results.ts'

export const NOT_FOUND_TEXT = "I couldn't find this in the library"

export interface StatementContent {
  /** A `value` comes from a rate table or from Deadlines. A `caveat` limits the statements before it, and a `note` adds to them. */
  kind: 'quotation' | 'value' | 'caveat' | 'note'
  /** A quotation's source, or a table's value: "Section 107(1), CGST Act", "5%". */
  lead: string | null
  text: string
  /** The words of `text` that answer the question. */
  highlights: Array<TextRange>
}

export interface Statement extends StatementContent {
  citationNumber: number | null
}

/** `path` ends in the anchor of the quoted clause. */
export interface AnswerCitation extends ResourceSummary {
  /** Counted from 1. */
  citationNumber: number
  clauseRef: string
}

/** A question with its answer. A declined question has no statements. */
export interface Exchange {
  id: string
  question: string
  askedAt: string
  text: string
  statements: Array<Statement>
  citations: Array<AnswerCitation>
}

export function formatStatement(statement: Statement): string {
  const { kind, lead, text, citationNumber } = statement
  return [
    lead && `${lead}:`,
    kind === 'quotation' ? `“${text}”` : text,
    citationNumber && `[${citationNumber}]`,
  ]
    .filter(Boolean)
    .join(' ')
}

export function formatAnswerText(statements: ReadonlyArray<Statement>): string {
  return statements.map(formatStatement).join('\n\n') || NOT_FOUND_TEXT
}
