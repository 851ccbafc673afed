import { getLabelValue, readLeadingLabel } from './clause-labels.ts'
import { buildClauseTree } from './clause-tree.ts'
import type { Block, ParagraphBlock } from './blocks.ts'
import type { ClauseNode } from './clause-tree.ts'

/** Stands where an amendment removed words. */
export const OMISSION = '[***]'

export interface ParsedBlock {
  block: Block
  /** The offset in the parsed text at which the block, label included, starts. */
  offset: number
  followsGap?: boolean
}

const KEYWORD_KINDS = [
  ['proviso', /^\[?provided\b/i],
  ['explanation', /^\[?explanation(?![a-z])/i],
  ['illustration', /^\[?illustrations?\b/i],
  ['heading', /^(?:table|annexure\b.{0,80})$/i],
] as const

const ONLY_OMISSION = /^\[\*\*\*\](?:[\s.,;:]|\b(?:and|or)\b){0,8}$/

function createBlock(text: string, label?: string): ParagraphBlock {
  const keywordKind = KEYWORD_KINDS.find(([, pattern]) => pattern.test(text))
  return {
    kind: label ? 'clause' : (keywordKind?.[0] ?? 'paragraph'),
    text,
    ...(label && { label }),
    ...(ONLY_OMISSION.test(text) && { isOmitted: true }),
  }
}

/** "(2) (a) The number" is two blocks, the first with no text. */
function parseLine(line: string, offset: number): Array<ParsedBlock> {
  const parsed: Array<ParsedBlock> = []
  let start = 0
  let leading = readLeadingLabel(line)
  while (leading) {
    const rest = line.slice(start + leading.length)
    const next = parsed.length < 2 ? readLeadingLabel(rest) : undefined
    parsed.push({
      block: createBlock(next ? '' : rest, leading.label),
      offset: offset + start,
    })
    start += leading.length
    leading = next
  }
  return parsed.length > 0 ? parsed : [{ block: createBlock(line), offset }]
}

/** Parses each line with `parseTextLine`, except that consecutive "| a | b |" lines form one table. */
export function parseLines(
  text: string,
  parseTextLine: (line: string, offset: number) => Array<ParsedBlock>,
): Array<ParsedBlock> {
  const parsed: Array<ParsedBlock> = []
  let rows: Array<Array<string>> | undefined
  let offset = 0
  for (const line of text.split('\n')) {
    if (line.length > 1 && line.startsWith('|') && line.endsWith('|')) {
      if (!rows) {
        rows = []
        parsed.push({
          block: { kind: 'table', rows, headerRowCount: 1 },
          offset,
        })
      }
      rows.push(
        line
          .slice(1, -1)
          .split('|')
          .map((cell) => cell.trim()),
      )
    } else {
      rows = undefined
      if (line !== '') parsed.push(...parseTextLine(line, offset))
    }
    offset += line.length + 1
  }
  return parsed
}

/** A plain paragraph that introduces a list is no part of its items' address. */
function findOwner(node: ClauseNode): ClauseNode | undefined {
  let owner = node.parent
  while (owner && !owner.label && /^(?:para|head)/.test(owner.block.kind)) {
    owner = owner.parent
  }
  return owner
}

function assignAddresses(nodes: Array<ClauseNode>): void {
  const anchorCounts = new Map<string, number>()
  const countAnchor = (anchor: string) => {
    const count = (anchorCounts.get(anchor) ?? 0) + 1
    anchorCounts.set(anchor, count)
    return count
  }
  const citableNodes = new Set<ClauseNode>()

  for (const node of nodes) {
    const { block, label } = node
    const owner = findOwner(node)
    const prefix = owner ? `${owner.block.anchor ?? ''}-` : ''
    block.depth = owner ? (owner.block.depth ?? 0) + 1 : 0
    block.clauseRef = owner?.block.clauseRef ?? ''
    if (label) {
      const value = getLabelValue(label)
      const anchor = prefix + value.toLowerCase()
      const count = countAnchor(anchor)
      block.anchor = count > 1 ? `${anchor}-repeat-${count}` : anchor
      // The items of a proviso or Explanation are not clauses of the provision.
      if (!owner || citableNodes.has(owner)) {
        citableNodes.add(node)
        block.clauseRef += `(${value})`
      }
    } else {
      const stem = prefix + (block.kind === 'paragraph' ? 'text' : block.kind)
      block.anchor = `${stem}-${countAnchor(stem)}`
    }
  }
}

/** Parses a provision, given one paragraph a line, into nested blocks with anchors. */
export function parseClauses(text: string): Array<ParsedBlock> {
  const parsed = parseLines(text, parseLine)
  const nodes = buildClauseTree(
    parsed.flatMap(({ block }) => (block.kind === 'table' ? [] : [block])),
  )
  assignAddresses(nodes)

  const gapBlocks = new Set<Block>(
    nodes.filter((node) => node.followsGap).map((node) => node.block),
  )
  let tableCount = 0
  for (const each of parsed) {
    if (each.block.kind === 'table') each.block.anchor = `table-${++tableCount}`
    each.followsGap = gapBlocks.has(each.block)
  }
  return parsed
}
