import { readLeadingLabel } from './clause-labels.ts'
import { parseClauses, parseLines } from './parse-clauses.ts'
import type { Block } from './blocks.ts'
import type { ParsedBlock } from './parse-clauses.ts'
import type { ResourceType } from './resource.ts'

const DECIMAL_LABEL = /^\d{1,2}(?:\.\d{1,2}){1,3}\.?(?= [A-Z(“"])/
const DOTTED_BRACKET_LABEL = /^\([a-z\d]{1,5}\)\.(?= )/i
const UNNUMBERED_CLAUSE = /^(?:Provided|Explanation|Illustration)/
const SENTENCE_END = /(?:[.:;,—–-]|\b(?:and|or))$/

function startsParagraph(line: string, previousLine: string): boolean {
  if (line.startsWith('|') || previousLine.endsWith('|')) return true
  const hasOpening =
    UNNUMBERED_CLAUSE.test(line) ||
    DECIMAL_LABEL.test(line) ||
    readLeadingLabel(line) !== undefined
  return hasOpening && SENTENCE_END.test(previousLine)
}

/** Joins lines that were only wrapped, as in text pasted from a PDF. */
function unwrapLines(text: string): string {
  const lines = text
    .split(/\r\n?|\n/)
    .map((line) => line.replace(/\s+/g, ' ').trim())
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1]
      const isWrapped =
        line && previousLine && !startsParagraph(line, previousLine)
      return `${isWrapped ? ' ' : '\n'}${line}`
    })
    .join('')
}

function parseParagraph(line: string, offset: number): Array<ParsedBlock> {
  const dottedLabel = (DECIMAL_LABEL.exec(line) ??
    DOTTED_BRACKET_LABEL.exec(line))?.[0]
  const leading = dottedLabel
    ? { label: dottedLabel, length: dottedLabel.length + 1 }
    : readLeadingLabel(line)
  if (!leading) return [{ block: { kind: 'paragraph', text: line }, offset }]
  const { label, length } = leading
  const depth = /^\d/.test(label) ? 0 : 1
  const text = line.slice(length)
  return [{ block: { kind: 'paragraph', text, label, depth }, offset }]
}

/** Parses a text that an editor typed. It is the inverse of `formatBody`. */
export function parseBody(text: string, type: ResourceType): Array<Block> {
  const unwrapped = unwrapLines(text)
  const parsed =
    type === 'act_section' || type === 'rule'
      ? parseClauses(unwrapped)
      : parseLines(unwrapped, parseParagraph)
  return parsed.map(({ block }) => block)
}
