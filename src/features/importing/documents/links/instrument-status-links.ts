import {
  findClosingNoteStart,
  findNamedTargets,
  findPrincipalTargets,
  findRulesNotificationPath,
} from './change-targets.ts'
import { findClauses } from './cited-text.ts'
import { hasLimitingWords, isPartOfTarget } from './partial-changes.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
import type { ChangeTarget } from './change-targets.ts'
import type { CitedText, TextRange } from './cited-text.ts'

export interface InstrumentChanges {
  links: Array<OutgoingLink>
  /** True when the text changes a document that could not be identified. */
  hasUnknownTarget: boolean
}

interface OperativePhrase {
  relation: 'amends' | 'supersedes' | 'rescinds'
  opening: RegExp
  closing: RegExp
}

const OPERATIVE_PHRASES: ReadonlyArray<OperativePhrase> = [
  {
    relation: 'supersedes',
    opening: /\bin ?super ?[sc]ess?ions? ?(?:of|to)|hereby super[sc]edes/gi,
    closing:
      /except ?(?:as|in|things)|hereby|namely, the|on ?(?:the ?)?recommendation/i,
  },
  {
    relation: 'rescinds',
    opening: /\brescinds\b/gi,
    closing: /except ?(?:as|in|things)|\n\n\d+\. [A-Z]|\[ ?F\./,
  },
  {
    relation: 'amends',
    opening: /\bin ?partial ?(?:modification|super[sc]ess?ion) ?(?:of|to)/gi,
    closing: /except ?(?:as|in|things)|hereby|on ?(?:the ?)?recommendation/i,
  },
  {
    relation: 'amends',
    opening:
      /(?:makes?,? ?(?:the ?|following ?|further ?){1,4}(?:amendments?|changes)|hereby makes amendments?|hereby,? (?:further )?amends|further ?to ?amend|rules ?to ?(?:further )?amend)/gi,
    closing: /namely|in ?the ?said ?notification|super[sc]es|\n\n1\. /i,
  },
]

const LIST_FOLLOWS =
  /following notifications|notifications[^\n]{0,200}(?:specified|mentioned|listed)/i

function findTargets(
  cited: CitedText,
  relation: OperativePhrase['relation'],
  clause: TextRange,
  seriesPath: string,
): Array<ChangeTarget> {
  const clauseText = cited.text.slice(clause.start, clause.end)
  const rulesPath =
    relation === 'amends' && findRulesNotificationPath(clauseText)
  if (rulesPath) return [{ path: rulesPath, start: clause.start }]

  const namedTargets = findNamedTargets(cited, clause, seriesPath)
  if (namedTargets.length > 0) return namedTargets
  if (LIST_FOLLOWS.test(clauseText)) {
    return findNamedTargets(
      cited,
      { ...clause, end: findClosingNoteStart(cited.text) },
      seriesPath,
    )
  }
  // Amending rules may supersede earlier amending rules, and must not supersede the principal ones.
  return relation === 'amends' ? findPrincipalTargets(cited, seriesPath) : []
}

function createClauseLinks(
  cited: CitedText,
  relation: OperativePhrase['relation'],
  clause: TextRange,
  seriesPath: string,
): Array<OutgoingLink> {
  const isLimited = hasLimitingWords(cited.text.slice(clause.start, clause.end))
  return findTargets(cited, relation, clause, seriesPath).map((target) => ({
    relation:
      isLimited || isPartOfTarget(cited.text, target) ? 'amends' : relation,
    path: target.path,
  }))
}

/**
 * Finds what a notification or order amends, supersedes or rescinds. Only phrases
 * that start before `preambleEnd` count, since inserted text may use the same words.
 * A target cited without its series lies under `seriesPath`.
 */
export function findInstrumentChanges(
  cited: CitedText,
  preambleEnd: number,
  seriesPath: string,
): InstrumentChanges {
  const linksByClause = OPERATIVE_PHRASES.flatMap(
    ({ relation, opening, closing }) =>
      findClauses(cited.text, opening, closing)
        .filter((clause) => clause.start <= preambleEnd)
        .map((clause) =>
          createClauseLinks(cited, relation, clause, seriesPath),
        ),
  )
  return {
    links: linksByClause.flat(),
    hasUnknownTarget: linksByClause.some((links) => links.length === 0),
  }
}
