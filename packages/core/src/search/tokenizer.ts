import { mergeNumberWords } from './number-words.ts'
import { stemWord } from './stemming.ts'
import type { TextRange } from './search-results.ts'
import type { WordStems } from './stemming.ts'

export interface Token extends TextRange, WordStems {
  /** Lower case, without separators: "gstr3b", "eway", "100000". */
  word: string
}

const FORM_NAME = String.raw`(gstr|drc|rfd|reg|cmp|pmt|apl|asmt|adt|ara|ewb|ins|mov|tran|spl|pct|cpd|enr|inv|rvn|itc(?=[\s\p{Pd}]{0,3}0))[\s\p{Pd}]{0,3}0?(\d{1,2}[a-d]?)(?![\p{L}\d%])`
const ELECTRONIC_PREFIX = String.raw`e(?:\s?\p{Pd}\s?(?=\p{L}{3})|\s(?=way|invoic|commerce|rickshaw))`
const WORD = String.raw`(?:b2[bc]|[a-m]\d\b|[\p{L}\p{M}]{1,40})(?:['’](?:s|t|re|ve|ll|d|m)\b)?`
const NUMBER = String.raw`(?:\d{1,3}(?:,\d\d){0,4}(?:,\d{3}){1,3}(?!\d)|\d{1,15})(?:\.\d{1,3}(?![.\d]))?(?:(?:st|nd|rd|th|[a-k])(?!\p{L}))?`
const TOKEN_PATTERN = new RegExp(
  `${FORM_NAME}|(?:${ELECTRONIC_PREFIX})?${WORD}|(${NUMBER})`,
  'giu',
)

function normalizeNumber(text: string): string {
  const number = text.replaceAll(',', '').replace(/(?:st|nd|rd|th)$/, '')
  return number.endsWith('k') ? String(parseFloat(number) * 1000) : number
}

function normalizeWord(text: string): string {
  if (/^[a-z]+$/.test(text)) return text
  if (/n['’]t$/.test(text)) return 'not'
  return text
    .replace(/['’].*/, '')
    .normalize('NFKD')
    .replace(/[\s\p{Pd}\u0300-\u036f]/gu, '')
}

/** Splits `text` into words, numbers and form names. "GSTR - 3B", "1,00,000" and "forty-five" are normalised. */
export function tokenizeText(text: string): Array<Token> {
  const tokens: Array<Token> = []
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const [source, formSeries, formNumber, number] = match
    let word: string
    if (formSeries) word = `${formSeries}${formNumber}`.toLowerCase()
    else if (number) word = normalizeNumber(number.toLowerCase())
    else word = normalizeWord(source.toLowerCase())
    const { stem, lemma } = stemWord(word)
    tokens.push({
      word,
      stem,
      lemma,
      start: match.index,
      end: match.index + source.length,
    })
  }
  return mergeNumberWords(tokens)
}
