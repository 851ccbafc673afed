export interface MaskedText {
  /** The instruction's own words, with `{0}`, `{1}`… in place of its quotations, up to any `insertion`. */
  wording: string
  quotations: Array<string>
  /** The running text after "namely", without its outer quotation marks. Empty if there is none. */
  insertion: string
}

export const VERB_PATTERN = String.raw`shall (?:respectively )?(?:be )?(?:deemed to have been )?(?:respectively )?(?:inserted|added|substituted|omitted|deleted|re-? ?numbered|numbered)`

const QUOTED_NOUN = String.raw`(?:following|words?|figures?|brackets?|letters?|entry|entries|phrases?|symbols?|comma|expressions?|numbers?)\b`

/** What may follow the mark that closes a quotation. Any other mark belongs to a nested one. */
const CLOSING_MARK = new RegExp(
  String.raw`(?:[”"“]|’’|’(?=,? shall))(?=[\s,;.:]{0,6}(?:$|${[
    VERB_PATTERN,
    String.raw`(?:and )?(?:(?:for|after|before) )?the ${QUOTED_NOUN}`,
    String.raw`words?, figures|and ending|read\b|insert\b|(?:in|after) (?:column|item)|wherever|at (?:both|all|the end)|occurring|appearing`,
  ].join('|')}))`,
  'gi',
)

const UNCLOSED_END = new RegExp(String.raw`,? ${VERB_PATTERN}`, 'gi')

const NEXT_MARK = new RegExp(
  String.raw`(\bnamely\b[\s:,.\p{Pd}]*|${VERB_PATTERN}[\s:,\p{Pd}]*(?=[“"‘]))|‘‘|[“"”‘]`,
  'giu',
)

/**
 * Separates an instruction from the text that it quotes. Notifications nest
 * quotation marks and drop some, so the grammar around a mark decides its role.
 */
export function maskQuotations(text: string): MaskedText {
  const quotations: Array<string> = []
  let wording = ''
  let offset = 0
  let mark = findFrom(NEXT_MARK, text, offset)
  while (mark) {
    const start = mark.index + mark[0].length
    if (mark[1] !== undefined) {
      wording += text.slice(offset, start).trimEnd()
      const insertion = stripOuterQuotes(text.slice(start))
      return { wording, quotations, insertion }
    }
    const closing = findFrom(CLOSING_MARK, text, start)
    const end =
      (closing ?? findFrom(UNCLOSED_END, text, start))?.index ?? text.length
    wording += `${text.slice(offset, mark.index)}{${quotations.length}}`
    quotations.push(text.slice(start, end).trim())
    offset = end + (closing?.[0].length ?? 0)
    mark = findFrom(NEXT_MARK, text, offset)
  }
  return { wording: wording + text.slice(offset), quotations, insertion: '' }
}

/** Removes the marks that enclose inserted text or an inserted row's first and last cells. */
export function stripOuterQuotes(text: string): string {
  return stripClosingQuote(text.replace(/^\s*[“"‘]\s*/, ''))
}

const TRAILER = new RegExp(
  String.raw`[”"’][\s,;.]{0,4}(?:${VERB_PATTERN}|and)?[\s;.]{0,4}$`,
)

export function stripClosingQuote(text: string): string {
  const stripped = text.replace(TRAILER, '').trim()
  const isNestedQuoteOpen =
    stripped.lastIndexOf('“') > Math.max(stripped.lastIndexOf('”'), 0)
  return isNestedQuoteOpen ? text.trim() : stripped
}

function findFrom(
  pattern: RegExp,
  text: string,
  offset: number,
): RegExpExecArray | null {
  pattern.lastIndex = offset
  return pattern.exec(text)
}
