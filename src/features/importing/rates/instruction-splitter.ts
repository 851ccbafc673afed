import {
  isNextLabel,
  isSameLabelStyle,
} from '#/features/rates/clause-labels.ts'
import { joinLines } from '../source/pdf-lines.ts'
import { getCellText } from '../source/pdf-tables.ts'
import { VERB_PATTERN, maskQuotations } from './instruction-quotations.ts'
import type { PageContent, PageLine, PageTable } from '../source/pdf-tables.ts'
import type { MaskedText } from './instruction-quotations.ts'

/** One clause of an amending notification or a corrigendum that has no clauses below it. */
export interface InstructionText extends MaskedText {
  /** "(A)(iv)". A label that is printed twice gets a suffix, so this is unique. */
  clause: string
  /** The lead-ins of the clauses above it, outermost first: "in Schedule I - 2.5%,-". */
  context: Array<string>
  tables: Array<PageTable>
  /** The clause's lines and tables in order, without its label. */
  parts: Array<PageContent>
  /** The whole instruction with its context and rows, for an editor. */
  text: string
}

interface Clause {
  label: string
  /** Tells the letter (i), which follows (h), from the numeral. */
  previousLabel?: string
  parts: Array<PageContent>
}

/** Real notifications nest seven deep. The limit keeps the work linear on a list that only looks like clauses. */
const MAX_CLAUSE_DEPTH = 10

const LABEL_PATTERN = String.raw`(?:\( ?([a-zA-Z]{1,9}|\d{1,2})[ .]?\)(?:\.| ?\))?|([ivxlc]{1,9}|[IVX]{1,4}|(?!S)[a-zA-Z]|\d{1,2})[.)](?!\d))`
const LABEL = new RegExp(
  String.raw`^${LABEL_PATTERN} ?(?![ ,;]|\(\d\) \(\d\)|and |or |to |of |shall )`,
)

const LOCATION = String.raw`(?:Sl?\.? ?Nos?\b|serial|schedule|table|column|(?:sub-? ?)?(?:item|clause|paragraph)|explanation|annexure|list\b|condition|proviso|opening|said notification|page|line \d|words?\b|figures?\b|brackets?\b|entry|entries|phrase)`
/** Words that open an instruction and seldom open a clause of quoted law. */
const OPENING_PATTERN = String.raw`(?:(?:in|for|after|before|against|at) (?:the )?(?:existing |first |second |third )?${LOCATION}|Sl?\.? ?Nos?\b|serial numbers? \d|with effect from the|th(?:is|e) notification shall (?:come|be deemed)|save as otherwise)`
const OPENING = new RegExp(`^${OPENING_PATTERN}`, 'i')
const INLINE_CLAUSE = new RegExp(
  String.raw`(?<=^\(\w{1,5}\)|^\d\.|[,:] ?\p{Pd}|ed;) ?(?=\(\w{1,5}\) ?${OPENING_PATTERN})`,
  'iu',
)
const VERB = new RegExp(
  String.raw`${VERB_PATTERN}|\b(?:read|omit|insert)\b(?! with)`,
  'i',
)
const CLOSING_MATTER =
  /^(?:[[(]? ?F(?:ile)?\.? ?No\b|\([A-Z][\w.]+(?: [A-Z][\w.]*){1,3}\)$|Note ?[:.\p{Pd}]{1,2}.{0,4}The principal)/u
/** A label after one of these words is a wrapped reference: "column (3) for the words". */
const REFERENCE_PREFIX =
  /\b(?:columns?|items?|clauses?|section|paragraph|condition|and|or|to)$/i
const COMMENCEMENT =
  /^[^“"]{0,70}notification shall (?:come|be deemed|remain|take)/i

/** Splits the operative part of an amending notification or a corrigendum into its instructions. */
export function splitInstructions(
  content: ReadonlyArray<PageContent>,
): Array<InstructionText> {
  const clauses = splitClauses(getOperativePart(content))
  const instructions: Array<InstructionText> = []
  const clauseCounts = new Map<string, number>()
  let path: Array<Clause> = []
  clauses.forEach((clause, index) => {
    if (COMMENCEMENT.test(getClauseText(clause))) return
    const depth = Math.min(findDepth(path, clause.label), MAX_CLAUSE_DEPTH)
    path = [
      ...path.slice(0, depth),
      { ...clause, previousLabel: path[depth]?.label },
    ]
    if (
      depth < MAX_CLAUSE_DEPTH &&
      isLeadIn(clause) &&
      index < clauses.length - 1
    )
      return
    const instruction = createInstruction(clause, path)
    const count = (clauseCounts.get(instruction.clause) ?? 0) + 1
    clauseCounts.set(instruction.clause, count)
    if (count > 1) instruction.clause += ` [${count}]`
    instructions.push(instruction)
  })
  return instructions
}

function isLine(part: PageContent): part is PageLine {
  return part.kind === 'line'
}

function getClauseText({ parts }: Clause): string {
  return joinLines(parts.filter(isLine))
}

/** Drops the preamble and everything from the file number or the signature onwards. */
function getOperativePart(
  content: ReadonlyArray<PageContent>,
): Array<PageContent> {
  const texts = content.map((part) => (isLine(part) ? part.text : ''))
  const text = texts.join(' ')
  const preambleEnd = /corrigendum/i.test(text.slice(0, 500))
    ? /G\.? ?S\.? ?R\.? ?\d+ ?\(E\).{0,40}?20\d\d[\s,:\p{Pd}]*/u.exec(text)
    : /\bnamely\b[\s,:.\p{Pd}]*|(?=In the said notification)/u.exec(text)
  let remaining = preambleEnd ? preambleEnd.index + preambleEnd[0].length : 0

  const parts: Array<PageContent> = []
  for (const [index, part] of content.entries()) {
    const skippedCount = Math.max(remaining, 0)
    remaining -= (texts[index]?.length ?? 0) + 1
    if (!isLine(part)) {
      if (skippedCount <= 1) parts.push(part)
    } else if (skippedCount < part.text.length) {
      if (CLOSING_MATTER.test(part.text)) break
      const fragments = part.text.slice(skippedCount).split(INLINE_CLAUSE)
      parts.push(...fragments.map((fragment) => ({ ...part, text: fragment })))
    }
  }
  return parts
}

function splitClauses(parts: Array<PageContent>): Array<Clause> {
  const clauses: Array<Clause> = []
  parts.forEach((part, index) => {
    const current = clauses.at(-1)
    const match = isLine(part) ? LABEL.exec(part.text) : null
    if (isLine(part) && match) {
      const line = { ...part, text: part.text.slice(match[0].length) }
      const opening = joinLines([
        line,
        ...parts.slice(index + 1, index + 2).filter(isLine),
      ])
      const isQuoted = /^[“"]/.test(opening)
      if (!current || (!isQuoted && canEnd(current, OPENING.test(opening)))) {
        clauses.push({ label: match[1] ?? match[2] ?? '', parts: [line] })
        return
      }
    }
    if (current) current.parts.push(part)
    else clauses.push({ label: '', parts: [part] })
  })
  return clauses
}

/** Decides whether a labelled line ends `clause`, or is part of the text that it quotes. */
function canEnd(clause: Clause, isInstructionNext: boolean): boolean {
  const lastPart = clause.parts.at(-1)
  if (!lastPart || !isLine(lastPart)) return true
  const ending = joinLines(clause.parts.slice(-2).filter(isLine)).slice(-40)
  if (!/(?:[,;:.”"\p{Pd}]|(?:tut|ert|itt|add)ed|[;,] and|^)$/u.test(ending)) {
    return isInstructionNext && !REFERENCE_PREFIX.test(ending)
  }
  if (isInstructionNext) return true
  if (
    new RegExp(`(?:${VERB_PATTERN}|at the end)[\\s;.,’]*(?:and)?$`).test(ending)
  )
    return true
  if (clause.parts.length <= 3 && isLeadIn(clause)) return true
  if (!/[”"’] ?[;.](?: and)?$/.test(ending)) return false
  const text = getClauseText(clause)
  return VERB.test(text) && text.split('“').length <= text.split('”').length
}

function isLeadIn(clause: Clause): boolean {
  const text = getClauseText(clause)
  return (
    clause.parts.every(isLine) &&
    !VERB.test(text) &&
    !/\bshall\b|[;.]$/.test(text) &&
    text.split(/[“”"]/).length % 2 === 1
  )
}

/** Returns how many clauses of `path` lie above the one labelled `label`. */
function findDepth(path: Array<Clause>, label: string): number {
  const previous = path.at(-1)
  if (!previous || isLeadIn(previous)) return path.length
  const depths = [isNextLabel, isSameLabelStyle].map((isSibling) =>
    path.findLastIndex(
      (clause) =>
        isSibling(clause.label, label) &&
        isSameLabelStyle(clause.previousLabel ?? label, label),
    ),
  )
  return depths.find((depth) => depth !== -1) ?? path.length - 1
}

function createInstruction(
  clause: Clause,
  path: Array<Clause>,
): InstructionText {
  const context = path.slice(0, -1).map(getClauseText)
  const ownText = getClauseText(clause)
  const tables = clause.parts.filter((part) => part.kind === 'table')
  const rowTexts = tables
    .flatMap(({ rows }) => rows)
    .map(({ cells }) => cells.map(getCellText).join(' | '))
  return {
    ...maskQuotations(ownText),
    clause: path.map(({ label }) => label && `(${label})`).join(''),
    context,
    tables,
    parts: clause.parts,
    text: [[...context, ownText].join(' '), ...rowTexts].join('\n'),
  }
}
