import {
  findClauses,
  getCitationsInRange,
  isDocumentCitation,
  isHistoryCitation,
  resolvePath,
} from './cited-text.ts'
import { findGazettedPaths } from './gazette-numbers.ts'
import { hasLimitingWords, isPartOfTarget } from './partial-changes.ts'
import type { OutgoingLink } from '@kardhara/core/library/links.ts'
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
      /(?:makes?,? ?(?:the ?|following ?|further ?){1,4}amendments?|hereby,? (?:further )?amends|further ?to ?amend|rules ?to ?(?:further )?amend)/gi,
    closing: /namely|in ?the ?said ?notification|super[sc]es|\n\n1\. /i,
  },
]

/** Rules are amended by name. These notifications made them. */
const RULES_NOTIFICATIONS: ReadonlyArray<[RegExp, string]> = [
  [
    /(?:central ?goods ?(?:and|&) ?services? ?tax|\bcgst) ?(?:\([\w ]{0,30}\) ?)?rules/i,
    '/notifications/central-tax/2017/3',
  ],
  [
    /(?:integrated ?goods ?(?:and|&) ?services? ?tax|\bigst) ?(?:\([\w ]{0,30}\) ?)?rules/i,
    '/notifications/integrated-tax/2017/4',
  ],
]

const MAX_RULES_NAME_OFFSET = 80

/** Returns the path of the notification that made the rules named at the start of `text`. */
export function findRulesNotificationPath(text: string): string | undefined {
  const name = text.slice(0, MAX_RULES_NAME_OFFSET)
  return RULES_NOTIFICATIONS.find(([pattern]) => pattern.test(name))?.[1]
}

function findTargetCitations(cited: CitedText, range: TextRange) {
  return getCitationsInRange(cited, range).filter(
    (citation) =>
      isDocumentCitation(citation) && !isHistoryCitation(cited.text, citation),
  )
}

/** The closing note names the principal notification first, then its last amendment. */
function findPrincipalCitations(cited: CitedText) {
  return findClauses(
    cited.text,
    /the ?principal ?(?:notification|rules)/gi,
    /amended|\n/,
  ).flatMap(({ start, end }) =>
    findTargetCitations(cited, {
      start: start - 'notification'.length,
      end,
    }).slice(0, 1),
  )
}

function createClauseLinks(
  cited: CitedText,
  relation: OperativePhrase['relation'],
  clause: TextRange,
  seriesPath: string,
): Array<OutgoingLink> {
  const clauseText = cited.text.slice(clause.start, clause.end)
  const rulesPath =
    relation === 'amends' && findRulesNotificationPath(clauseText)
  if (rulesPath) return [{ relation, path: rulesPath }]

  let citations = findTargetCitations(cited, clause)
  if (citations.length === 0 && /notifications/i.test(clauseText)) {
    // The targets follow in a list or table.
    citations = findTargetCitations(cited, {
      ...clause,
      end: cited.text.length,
    })
  }
  if (citations.length === 0) citations = findPrincipalCitations(cited)
  if (citations.length === 0) {
    return findGazettedPaths(clauseText).map((path) => ({ relation, path }))
  }
  return citations.flatMap((citation): Array<OutgoingLink> => {
    const path = resolvePath(citation, [seriesPath])
    const isPartial =
      hasLimitingWords(clauseText) || isPartOfTarget(cited.text, citation)
    return path ? [{ relation: isPartial ? 'amends' : relation, path }] : []
  })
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
