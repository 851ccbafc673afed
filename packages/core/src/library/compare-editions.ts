import { diffArrays } from 'diff'
import type { Block } from './blocks.ts'

export type WordChange = 'same' | 'added' | 'removed'

export interface ComparedPart {
  text: string
  change: WordChange
}

export interface ComparedBlock {
  status: WordChange | 'changed'
  label?: string
  depth: number
  parts: Array<ComparedPart>
}

interface Token {
  /** A word with the punctuation and spaces around it. */
  text: string
  key: string
  block: Block
  isLabel: boolean
}

interface ComparedToken extends Token {
  change: WordChange
  olderBlock?: Block
}

const WORD = /[^a-z0-9]*[a-z0-9]+(?:[^a-z0-9\s]*\s|[^a-z0-9]*$)?/giy

const toKey = (text: string) => text.toLowerCase().replace(/[^a-z0-9]/g, '')
const joinKeys = (tokens: Array<Token>) => tokens.map(({ key }) => key).join('')

function tokenize(blocks: ReadonlyArray<Block>): Array<Token> {
  return blocks.flatMap((block) => {
    const isTable = block.kind === 'table'
    const text = isTable
      ? block.rows.map((cells) => cells.join(' | ')).join('\n')
      : block.text
    const label = isTable ? undefined : block.label
    return [...(label ? [label] : []), ...(text.match(WORD) ?? [])].map(
      (word, index) => ({
        text: word,
        key: toKey(word),
        block,
        isLabel: label !== undefined && index === 0,
      }),
    )
  })
}

function compareTokens(
  older: Array<Token>,
  newer: Array<Token>,
): Array<ComparedToken> {
  const compared: Array<Array<ComparedToken>> = []
  let olderIndex = 0
  let newerIndex = 0
  let removed: Array<Token> = []
  let added: Array<Token> = []
  const mark = (tokens: Array<Token>, change: WordChange) =>
    compared.push(tokens.map((token) => ({ ...token, change })))

  function flush() {
    // "sub-section" against "subsection" differs only in layout.
    const isRespaced = joinKeys(removed) === joinKeys(added)
    if (!isRespaced) mark(removed, 'removed')
    mark(added, isRespaced ? 'same' : 'added')
    removed = []
    added = []
  }

  const getKeys = (tokens: Array<Token>) => tokens.map(({ key }) => key)
  for (const change of diffArrays(getKeys(older), getKeys(newer))) {
    const olderRun = change.added
      ? []
      : older.slice(olderIndex, (olderIndex += change.count))
    const newerRun = change.removed
      ? []
      : newer.slice(newerIndex, (newerIndex += change.count))
    if (change.added || change.removed) {
      removed = removed.concat(olderRun)
      added = added.concat(newerRun)
      continue
    }
    flush()
    mark(
      newerRun.map((token, index) => ({
        ...token,
        olderBlock: olderRun[index]?.block,
      })),
      'same',
    )
  }
  flush()
  return compared.flat()
}

/** Groups tokens by their newer block. Removed words join the block that the rest of theirs became. */
function groupByBlock(
  tokens: Array<ComparedToken>,
): Map<Block, Array<ComparedToken>> {
  const successors = new Map<Block | undefined, Block>()
  for (const { olderBlock, block } of [...tokens].reverse()) {
    successors.set(olderBlock, block)
  }
  const groups = new Map<Block, Array<ComparedToken>>()
  for (const token of tokens) {
    successors.set(token.olderBlock, token.block)
    const successor = token.change === 'removed' && successors.get(token.block)
    const block = successor || token.block
    const group = groups.get(block) ?? []
    group.push(token)
    groups.set(block, group)
  }
  return groups
}

function toComparedBlock(
  block: Block,
  tokens: Array<ComparedToken>,
): ComparedBlock {
  const changes = new Set(tokens.map((token) => token.change))
  const [onlyChange = 'same'] = changes
  const parts: Array<ComparedPart> = []
  for (const token of tokens) {
    if (token.isLabel && token.block === block) continue
    const text = token.isLabel ? `${token.text} ` : token.text
    const last = parts.at(-1)
    if (last?.change === token.change) last.text += text
    else parts.push({ text, change: token.change })
  }
  const { label, depth = 0 } = block.kind === 'table' ? {} : block
  return {
    status: changes.size > 1 ? 'changed' : onlyChange,
    label,
    depth,
    parts,
  }
}

/** Compares two editions word by word, ignoring case, punctuation, spacing and paragraph breaks. */
export function compareEditions(
  olderBlocks: ReadonlyArray<Block>,
  newerBlocks: ReadonlyArray<Block>,
): Array<ComparedBlock> {
  const tokens = compareTokens(tokenize(olderBlocks), tokenize(newerBlocks))
  return [...groupByBlock(tokens)].map(([block, blockTokens]) =>
    toComparedBlock(block, blockTokens),
  )
}
