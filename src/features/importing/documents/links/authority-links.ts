import {
  findClauses,
  getCitationsInRange,
  isDocumentCitation,
} from './cited-text.ts'
import { createLinks } from './link-list.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { StatutePath } from '@kardhara/core/library/statutes.ts'
import type { CitedText, TextRange } from './cited-text.ts'

// Official files lose spaces, and one prints "In excise of".
const POWERS_OPENING =
  /\bin ?(?:the )?(?:ex(?:er)?cise ?(?:of|to) ?(?:\w+ ?)?powers?|pursuance ?of)/gi
const POWERS_CLOSING =
  /hereby|super[sc]es|partial modification|on (?:the )?recommendation|\bthe ?(?:central ?government|government|commissioner|board|central board)\b|\.\n/i

/** The Act that a series of notifications, circulars or orders is issued under. */
export function getSeriesStatute(series: string): StatutePath {
  if (/^(?:integrated|igst)/.test(series)) return '/acts/igst'
  if (series.startsWith('union')) return '/acts/utgst'
  return series.includes('cess') ? '/acts/compensation' : '/acts/cgst'
}

/** Lists the provisions of each "in exercise of the powers conferred by" clause that names any. */
function findPowerClauses(
  cited: CitedText,
  series: string,
  { start, end }: TextRange,
): Array<Array<OutgoingLink>> {
  return findClauses(cited.text, POWERS_OPENING, POWERS_CLOSING)
    .filter((clause) => clause.start >= start && clause.start <= end)
    .map((clause) =>
      getCitationsInRange(cited, clause).filter(
        (citation) => !isDocumentCitation(citation),
      ),
    )
    .filter((citations) => citations.length > 0)
    .map((citations) =>
      createLinks('issued_under', citations, [
        getSeriesStatute(series),
        '/rules/cgst',
      ]),
    )
}

/** Only the enacting sentence counts: recitals and inserted forms name other powers. */
export function findInstrumentAuthority(
  cited: CitedText,
  series: string,
  preamble: TextRange,
): Array<OutgoingLink> {
  return findPowerClauses(cited, series, preamble).flat()
}

/** Instructions (168), proper officers (2, 5) and their application to the other taxes. */
const CIRCULAR_POWERS =
  /^\/acts\/(?:cgst\/(?:168|2|5)|igst\/20|utgst\/21|compensation\/11)$/

/** A circular also recounts the powers behind notifications, so only the Board's own powers count. */
export function findCircularAuthority(
  cited: CitedText,
  series: string,
): Array<OutgoingLink> {
  const clauses = findPowerClauses(cited, series, {
    start: 0,
    end: cited.text.length,
  }).filter((links) => CIRCULAR_POWERS.test(links[0]?.path ?? ''))
  const instructionLinks = createLinks('issued_under', cited.citations, [
    '/acts/cgst',
  ]).filter(({ path }) => path === '/acts/cgst/168')
  return clauses.length > 0 ? clauses.flat() : instructionLinks
}
