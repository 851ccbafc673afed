import { formatBlock, getBlockAnchor } from '@kardhara/core/library/blocks.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'

export interface Passage {
  blockStart: number
  /** Exclusive. */
  blockEnd: number
  /** Null for a passage at the top of the resource. */
  anchor: string | null
  text: string
  /** The heading or opening clause that the passage stands under. */
  heading: string
  /** The paths that the passage cites, with their clause anchors. */
  citedAddresses: Array<string>
}

const MAX_PASSAGE_LENGTH = 800
/** A heading or top-level clause starts a new passage once the open one is this long. */
const MIN_PASSAGE_LENGTH = 120
const MAX_HEADING_LENGTH = 240

/** Splits `text` into pieces of at most MAX_PASSAGE_LENGTH, after a sentence or row where it can. */
function splitLongText(text: string): Array<string> {
  const pieces: Array<string> = []
  let start = 0
  while (text.length - start > MAX_PASSAGE_LENGTH) {
    const window = text.slice(start, start + MAX_PASSAGE_LENGTH)
    const breakIndex = ['\n', '. ', '; ', ' ']
      .map((separator) => window.lastIndexOf(separator))
      .find((index) => index > MAX_PASSAGE_LENGTH / 2)
    const piece =
      breakIndex === undefined
        ? dropSplitSurrogate(window)
        : window.slice(0, breakIndex + 1)
    pieces.push(piece)
    start += piece.length
  }
  return [...pieces, text.slice(start)]
    .map((piece) => piece.trim())
    .filter(Boolean)
}

function dropSplitSurrogate(text: string): string {
  return text.replace(/[\ud800-\udbff]$/, '')
}

function opensTopic(block: Block): boolean {
  return block.kind === 'heading' || (block.kind === 'clause' && !block.depth)
}

function listCitedAddresses(block: Block, piece: string): Array<string> {
  if (block.kind === 'table') return []
  return (block.citations ?? [])
    .filter(({ start, end }) => piece.includes(block.text.slice(start, end)))
    .map(({ path }) => path)
}

/** Groups blocks into passages of a paragraph or so. A resource with no text has one empty passage. */
export function splitIntoPassages(
  blocks: ReadonlyArray<Block>,
): Array<Passage> {
  const passages: Array<Passage> = []
  let heading = ''
  for (const [blockIndex, block] of blocks.entries()) {
    if (block.kind !== 'table' && block.isOmitted) continue
    const blockText = formatBlock(block)
    const isTopicStart = opensTopic(block)
    for (const text of splitLongText(blockText)) {
      const citedAddresses = listCitedAddresses(block, text)
      const open = passages.at(-1)
      const canExtend =
        open !== undefined &&
        open.text.length + text.length < MAX_PASSAGE_LENGTH &&
        !(isTopicStart && open.text.length >= MIN_PASSAGE_LENGTH)
      if (canExtend) {
        open.text += `\n${text}`
        open.blockEnd = blockIndex + 1
        open.citedAddresses.push(...citedAddresses)
        continue
      }
      passages.push({
        blockStart: blockIndex,
        blockEnd: blockIndex + 1,
        anchor: blockIndex === 0 ? null : getBlockAnchor(block, blockIndex),
        text,
        heading: isTopicStart ? '' : heading,
        citedAddresses,
      })
    }
    if (isTopicStart) heading = blockText.slice(0, MAX_HEADING_LENGTH)
  }
  return passages.length > 0
    ? passages
    : [
        {
          blockStart: 0,
          blockEnd: 0,
          anchor: null,
          text: '',
          heading: '',
          citedAddresses: [],
        },
      ]
}
