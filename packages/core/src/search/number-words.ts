import type { TextRange } from './search-results.ts'
import type { WordStems } from './stemming.ts'

const UNITS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'

const VALUES_BY_WORD = new Map<string, number>([
  ...UNITS.split(' ').map((word, index) => [word, index + 1] as const),
  ...TENS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
])

/** Returns the value of the number `total` followed by `word`, or null when `word` does not continue it. */
function extendNumber(total: number, word: string): number | null {
  if (word === 'thousand') return total < 1000 ? total * 1000 : null
  if (word === 'hundred') {
    const multiplier = total % 1000
    return multiplier > 0 && multiplier < 10 ? total + multiplier * 99 : null
  }
  const value = VALUES_BY_WORD.get(word)
  if (value === undefined) return null
  const remainder = total % 100
  const followsTens = remainder >= 20 && remainder % 10 === 0 && value < 10
  return remainder === 0 || followsTens ? total + value : null
}

/** Statutes spell numbers out and readers type digits, so "one hundred and eighty" becomes the single token "180". */
export function mergeNumberWords<
  TToken extends TextRange & WordStems & { word: string },
>(tokens: Array<TToken>): Array<TToken> {
  if (!tokens.some(({ word }) => VALUES_BY_WORD.has(word))) return tokens
  const merged: Array<TToken> = []
  let resumeIndex = 0
  for (const [index, token] of tokens.entries()) {
    if (index < resumeIndex) continue
    const firstValue = VALUES_BY_WORD.get(token.word)
    if (firstValue === undefined) {
      merged.push(token)
      continue
    }
    let total = firstValue
    let end = token.end
    resumeIndex = index + 1
    for (;;) {
      const hasAnd = total % 100 === 0 && tokens[resumeIndex]?.word === 'and'
      const nextIndex = resumeIndex + Number(hasAnd)
      const next = tokens[nextIndex]
      const extended = next ? extendNumber(total, next.word) : null
      if (!next || extended === null) break
      total = extended
      end = next.end
      resumeIndex = nextIndex + 1
    }
    const word = String(total)
    merged.push({ ...token, end, word, stem: word, lemma: word })
  }
  return merged
}
