import {
  findClauses,
  getCitationsInRange,
  isDocumentCitation,
  isHistoryCitation,
  resolvePath,
} from './cited-text.ts'
import { findGazettedPaths } from './gazette-numbers.ts'
import type { CitedText, TextRange } from './cited-text.ts'

export interface ChangeTarget {
  path: string
  /** Where the text names it. */
  start: number
}

/** The closing note is publishing history: the principal notification, then its last amendment. */
const CLOSING_NOTE =
  /the ?principal ?(?=(?:notification|rules)[^\n]{0,160}published)/gi

/** Rules are amended by name. These notifications made them. */
const RULES_NOTIFICATIONS: ReadonlyArray<[RegExp, string]> = [
  [
    /(?:central ?goods? ?(?:and|&) ?services? ?tax|\bcgst) ?(?:\([\w ]{0,30}\) ?)?rules/i,
    '/notifications/central-tax/2017/3',
  ],
  [
    /(?:integrated ?goods? ?(?:and|&) ?services? ?tax|\bigst) ?(?:\([\w ]{0,30}\) ?)?rules/i,
    '/notifications/integrated-tax/2017/4',
  ],
]

const MAX_RULES_NAME_OFFSET = 80
const BARE_NUMBER = /\b(?:no\.?|number) ?(\d{1,3}) ?\/ ?(20\d\d),? ?(?=dated)/gi

/** Returns the path of the notification that made the rules named at the start of `text`. */
export function findRulesNotificationPath(text: string): string | undefined {
  const name = text.slice(0, MAX_RULES_NAME_OFFSET)
  return RULES_NOTIFICATIONS.find(([pattern]) => pattern.test(name))?.[1]
}

export function findClosingNoteStart(text: string): number {
  const index = text.search(CLOSING_NOTE)
  return index === -1 ? text.length : index
}

/** A rate notification sometimes drops "(Rate)" when it cites its own series. */
function restoreRateSeries(path: string, seriesPath: string): string {
  return path.replace(`${seriesPath.replace(/-rate$/, '')}/`, `${seriesPath}/`)
}

/** Finds the documents that `range` names by number or, failing that, by G.S.R. number. A bare number lies under `seriesPath`. */
export function findNamedTargets(
  cited: CitedText,
  range: TextRange,
  seriesPath: string,
): Array<ChangeTarget> {
  const citations = getCitationsInRange(cited, range).filter(
    (citation) =>
      isDocumentCitation(citation) && !isHistoryCitation(cited.text, citation),
  )
  if (citations.length > 0) {
    return citations.flatMap((citation) => {
      const path = resolvePath(citation, [seriesPath])
      return path
        ? [{ path: restoreRateSeries(path, seriesPath), start: citation.start }]
        : []
    })
  }
  const text = cited.text.slice(range.start, range.end)
  const barePaths = [...text.matchAll(BARE_NUMBER)].map(
    ([, number, year]) => `${seriesPath}/${year}/${Number(number)}`,
  )
  const paths = barePaths.length > 0 ? barePaths : findGazettedPaths(text)
  return paths.map((path) => ({ path, start: range.start }))
}

export function findPrincipalTargets(
  cited: CitedText,
  seriesPath: string,
): Array<ChangeTarget> {
  return findClauses(cited.text, CLOSING_NOTE, /amended|\n/).flatMap((note) =>
    findNamedTargets(cited, note, seriesPath).slice(0, 1),
  )
}
