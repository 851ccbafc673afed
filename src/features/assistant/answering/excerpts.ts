import { getBlockAnchor } from '@kardhara/core/library/blocks.ts'
import { extractTerms } from '@kardhara/core/search/text-analysis.ts'
import { findFigures } from './figures.ts'
import { cutOmittedWords } from './stale-wording.ts'
import type {
  Block,
  ParagraphBlock,
  TableBlock,
} from '@kardhara/core/library/blocks.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { Figure } from './figures.ts'

interface Wording {
  /** The words that introduce a list item, without which it may mean the opposite. */
  opening: string
  /** The item itself, and whatever completes its sentence. */
  text: string
  /** Words that say what the excerpt is about but are not quoted, such as a circular's "Issue" cell. */
  background: string
}

/** A sentence or so that can be quoted on its own. */
export interface Excerpt extends Wording {
  block: Block
  blockIndex: number
  anchor: string
  clauseRef: string
  /** Of `opening` and `text`. */
  terms: Set<string>
  backgroundTerms: Set<string>
  figures: Array<Figure>
}

const MAX_PIECE_LENGTH = 520
const SENTENCE_BREAK = /(?<=[a-z)”"]{3}[.?]|\d{4}\.|GST\.|ITC\.) (?=[A-Z])|\n/
const INTRODUCES_LIST = /[-–—,]\s?$|^.{0,60}$(?<![.;:])/
const PREAMBLE = /^.{0,40}In (?:exercise|pursuance) of.*?, (?=hereby )/
const FORMALITY =
  /^\[?F\. ?No|^Note ?:|principal notification|trade notices|^Difficult(?:y|ies),? if any|Hindi version|^hereby makes the following|representations? ha(?:ve|s) been received|to ensure uniformity|^(?:doubts|references|representations) (?:have been|were) (?:raised|received)|^This notification shall come into force|^Clarifications? (?:regarding|on|in respect of) [^.]*[:.]?$/i

const isParagraph = (block: Block): block is ParagraphBlock =>
  block.kind !== 'table'
const getDepth = (block: ParagraphBlock) => block.depth ?? 0
const isInForce = (block: ParagraphBlock) =>
  !block.isOmitted && !block.isNotInForce && !block.hasStaleWording
const formatItem = ({ label, text }: ParagraphBlock) =>
  label ? `${label} ${text}` : text

function listAncestors(
  blocks: Array<ParagraphBlock>,
  index: number,
): Array<ParagraphBlock> {
  const block = blocks[index]
  if (!block) return []
  const parentIndex = blocks.slice(0, index).findLastIndex(
    (other) =>
      getDepth(other) < getDepth(block) ||
      // A provision with no sub-sections introduces its clauses at their own depth.
      (block.kind === 'clause' &&
        other.kind === 'paragraph' &&
        getDepth(other) === getDepth(block) &&
        /[-–—]$/.test(other.text)),
  )
  const parent = blocks[parentIndex]
  return parent ? [...listAncestors(blocks, parentIndex), parent] : []
}

function listDescendants(
  blocks: Array<ParagraphBlock>,
  parent: ParagraphBlock,
) {
  const following = blocks.slice(blocks.indexOf(parent) + 1)
  const minDepth = getDepth(parent) + (parent.kind === 'paragraph' ? 0 : 1)
  const end = following.findIndex((block) => getDepth(block) < minDepth)
  return end < 0 ? following : following.slice(0, end)
}

function readClause(
  blocks: Array<ParagraphBlock>,
  block: ParagraphBlock,
): Wording {
  const index = blocks.indexOf(block)
  const ancestors = listAncestors(blocks, index)
  const sentenceStart = [...ancestors, block].findLastIndex(
    (each) => each.kind !== 'paragraph' && each.kind !== 'clause',
  )
  const openings = ancestors
    .slice(Math.max(sentenceStart, 0))
    .filter(({ text }) => INTRODUCES_LIST.test(text))
  const parent = openings.at(-1)

  const items = INTRODUCES_LIST.test(block.text)
    ? listDescendants(blocks, block)
    : []
  const itemsEnd = items.findIndex(
    ({ kind }) => kind !== 'clause' && kind !== 'paragraph',
  )
  const closing =
    parent && block.kind === 'clause'
      ? listDescendants(blocks, parent).find(
          (each) =>
            each.kind === 'paragraph' &&
            /^[a-z]/.test(each.text) &&
            blocks.indexOf(each) > index &&
            !items.includes(each),
        )
      : undefined
  return {
    opening: openings
      .map(({ text }) => text)
      .join(' ')
      .trim(),
    text: [
      block.text,
      ...items
        .slice(0, itemsEnd < 0 ? undefined : itemsEnd)
        .filter(isInForce)
        .map(formatItem),
      ...(closing ? ['…', closing.text] : []),
    ]
      .join(' ')
      .trim(),
    background: ancestors.map(({ text }) => text).join(' '),
  }
}

function splitIntoPieces(text: string): Array<string> {
  const pieces: Array<string> = []
  for (const sentence of text.split(SENTENCE_BREAK)) {
    const last = pieces.at(-1)
    if (last && last.length + sentence.length < MAX_PIECE_LENGTH) {
      pieces[pieces.length - 1] = `${last} ${sentence}`
    } else pieces.push(sentence)
  }
  return pieces
}

function readTable(
  { rows, headerRowCount }: TableBlock,
  introduction: string,
): Array<Wording> {
  const [header = []] = rows.slice(0, headerRowCount)
  const isSerial = (cell: string, index: number) =>
    index === 0 && /^\W?\w{1,3}\W{0,2}$/.test(cell)
  return rows
    .slice(headerRowCount)
    .filter(([first]) => first !== '(1)')
    .flatMap((cells) => {
      if (/clarif|answer|reply/i.test(header.at(-1) ?? '')) {
        const background = cells.slice(0, -1).join(' ')
        return splitIntoPieces(cells.at(-1) ?? '').map((text) => ({
          opening: '',
          text,
          background,
        }))
      }
      const text = cells
        .flatMap((cell, index) =>
          !cell || isSerial(cell, index)
            ? []
            : [header[index] ? `${header[index]}: ${cell}` : cell],
        )
        .join('; ')
      return [
        {
          opening: '',
          text: text.replaceAll('\n', ' '),
          background: introduction,
        },
      ]
    })
}

function readBlock(
  resource: ResourceDetail,
  paragraphs: Array<ParagraphBlock>,
  block: Block,
  index: number,
): Array<Wording> {
  const preceding = resource.blocks
    .slice(Math.max(0, index - 12), index)
    .filter(isParagraph)
  if (block.kind === 'table') {
    return readTable(
      block,
      preceding
        .findLast(({ text }) => text.length > 40)
        ?.text.replace(PREAMBLE, '') ?? '',
    )
  }
  if (block.kind === 'heading' || !isInForce(block)) return []
  if (resource.provision) return [readClause(paragraphs, block)]

  const heading =
    preceding.findLast(({ kind }) => kind === 'heading')?.text ?? ''
  const text = block.text.replace(PREAMBLE, '')
  return splitIntoPieces(text)
    .filter((piece) => !FORMALITY.test(piece))
    .map((piece) => ({
      opening: '',
      text: piece,
      background: `${heading} ${text.slice(0, MAX_PIECE_LENGTH)}`,
    }))
}

const excerptsByResource = new WeakMap<ResourceDetail, Array<Excerpt>>()

/** Lists what can be quoted from `resource`. Omitted, stale and not-yet-in-force clauses are left out. */
export function listExcerpts(resource: ResourceDetail): Array<Excerpt> {
  const cached = excerptsByResource.get(resource)
  if (cached) return cached

  const blocks = resource.blocks.map((block) =>
    cutOmittedWords(resource, block),
  )
  const paragraphs = blocks.filter(isParagraph)
  const excerpts = blocks.flatMap((block, blockIndex) =>
    readBlock(resource, paragraphs, block, blockIndex).flatMap(
      (wording): Array<Excerpt> => {
        const quotable = `${wording.opening} ${wording.text}`
        if (quotable.length < 25) return []
        const clause =
          resource.provision && isParagraph(block) ? block : undefined
        return [
          {
            ...wording,
            block,
            blockIndex,
            anchor: getBlockAnchor(block, blockIndex),
            clauseRef: clause?.clauseRef ?? '',
            terms: new Set(extractTerms(quotable)),
            backgroundTerms: new Set(extractTerms(wording.background)),
            figures: findFigures(quotable),
          },
        ]
      },
    ),
  )
  excerptsByResource.set(resource, excerpts)
  return excerpts
}
