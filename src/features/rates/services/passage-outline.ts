import { isNextLabel, isSameLabelStyle } from '../clause-labels.ts'
import { isUnlabelled } from './service-table.ts'
import type { Clause, Passage } from './service-table.ts'

/** Inserted labels grow long ("viia", "xxxviii", "zfb"), but "(goods)" is a word. */
const LABEL =
  /^(?:\( ?([ivx]{1,8}[a-h]{0,2}|z?[a-z]{1,2}|[A-Z]|[IVX]{2,4}|\d{1,2}) ?\)|([ivx]{1,4}|[a-hA-H]|\d)(?:\)|\.(?= ?[A-Z]| [a-z]))) ?/
const NOTE_OPENING =
  /^(?:(Provided)\b|(Explanation|Illustration)s?(?! ?(?:no\b|No\b|\(|\d above)))/

/** Returns the `key` of the clause that `text` opens, and the text after its label. */
export function splitClauseKey(text: string): { key: string; rest: string } {
  const note = NOTE_OPENING.exec(text)
  if (note) return { key: note[2]?.toLowerCase() ?? 'proviso', rest: text }
  const label = LABEL.exec(text)
  return {
    key: label?.[1] ?? label?.[2] ?? '',
    rest: text.slice(label?.[0].length),
  }
}

/** Extends `isNextLabel` to inserted labels: (d), (da), (db), (e). */
function isFollowingKey(previous: string, next: string): boolean {
  if (isNextLabel(previous, next) || next === `${previous}a`) return true
  const stem = previous.slice(0, -1)
  if (stem === '' || /^[ivx]+$/.test(previous)) return false
  return next.slice(0, -1) === stem
    ? next.charCodeAt(stem.length) === previous.charCodeAt(stem.length) + 1 ||
        isNextLabel(stem, next)
    : isFollowingKey(stem, next)
}

/** Returns the index in `openClauses` of the sibling of a clause, or -1 if the clause opens a new level. */
function findSiblingIndex(
  openClauses: ReadonlyArray<Clause>,
  key: string,
  nextKey: string | undefined,
): number {
  if (isUnlabelled({ key }))
    return key === ''
      ? -1
      : openClauses.findLastIndex((clause) => clause.key === key)
  // After (h), "(i)" is a numeral only if "(ii)" comes next.
  if (key === 'i' && nextKey === 'ii') return -1
  const index = openClauses.findLastIndex(
    (clause) => !isUnlabelled(clause) && isFollowingKey(clause.key, key),
  )
  if (index !== -1 || /^[aAiI1]$/.test(key)) return index
  return openClauses.findLastIndex((clause) =>
    isSameLabelStyle(clause.key, key),
  )
}

/** Nests paragraphs by their labels. An unlabelled one sits level with the clause before it. */
export function buildPassage(paragraphs: ReadonlyArray<string>): Passage {
  const keys = paragraphs.map((text) => splitClauseKey(text).key)
  let openClauses: Array<Clause> = []
  return paragraphs.map((text, index) => {
    const key = keys[index] ?? ''
    const siblingIndex = findSiblingIndex(openClauses, key, keys[index + 1])
    const innerDepth =
      (openClauses.at(-1)?.depth ?? 0) + (isUnlabelled({ key }) ? 0 : 1)
    const clause = {
      key,
      depth: openClauses[siblingIndex]?.depth ?? innerDepth,
      text,
    }
    openClauses = [
      ...(siblingIndex === -1
        ? openClauses
        : openClauses.slice(0, siblingIndex)),
      clause,
    ]
    return clause
  })
}
