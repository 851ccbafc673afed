import { OMISSION, parseClauses } from '@kardhara/core/library/parse-clauses.ts'
import { extractMarkers } from './markers.ts'
import { repairParagraphBreaks, tidySpacing } from './paragraph-breaks.ts'
import { toLetters } from './raw-statute.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ParsedBlock } from '@kardhara/core/library/parse-clauses.ts'
import type { MarkedRange } from './markers.ts'
import type { ParsedNote } from './note-parser.ts'
import type { RawProvision } from './raw-statute.ts'

export interface ProvisionText {
  heading: string
  blocks: Array<Block>
  amendmentNotes: Array<AmendmentNote>
  isNotInForce: boolean
  hasLabelGap: boolean
}

interface BlockExtent {
  block: Block
  start: number
  /** The offset of the first word after the label. */
  textStart: number
  end: number
}

/** Punctuation and a conjunction may follow the bracket that closes a whole clause. */
const MAX_TRAILER_LENGTH = 7

const getDepth = (block: Block) =>
  block.kind === 'table' ? Infinity : (block.depth ?? 0)

function measureBlocks(
  parsed: Array<ParsedBlock>,
  text: string,
  bodyStart: number,
) {
  return parsed.map(({ block, offset }, index): BlockExtent => {
    const next = parsed[index + 1]
    const end = next ? bodyStart + next.offset : text.length + 1
    const labelLength = block.kind === 'table' ? 0 : (block.label?.length ?? 0)
    const start = bodyStart + offset
    return { block, start, textStart: start + labelLength + 3, end }
  })
}

function coversBlock(range: MarkedRange, extent: BlockExtent): boolean {
  return (
    range.start <= extent.textStart &&
    range.end > extent.start &&
    range.end >= extent.end - MAX_TRAILER_LENGTH
  )
}

/** Returns the block with the marker and, where its brackets span several clauses, the outermost of the rest. */
function findMarkedBlocks(range: MarkedRange, extents: Array<BlockExtent>) {
  const marked: Array<Block> = []
  let depth = Infinity
  for (const extent of extents) {
    const hasMarker = extent.start <= range.start && range.start < extent.end
    const isSibling =
      marked.length > 0 &&
      extent.block.kind === 'clause' &&
      getDepth(extent.block) <= depth &&
      coversBlock(range, extent)
    if (!hasMarker && !isSibling) continue
    marked.push(extent.block)
    depth = getDepth(extent.block)
  }
  return marked
}

/** A footnote whose markers stand in several clauses becomes one note for each. */
function placeNote(
  note: ParsedNote,
  blocks: Array<Block>,
  isOnHeading: boolean,
) {
  const anchorsByClause = new Map<string, Set<string>>()
  if (isOnHeading || blocks.length === 0) anchorsByClause.set('', new Set())
  for (const block of blocks) {
    const clauseRef = block.kind === 'table' ? '' : (block.clauseRef ?? '')
    const anchors = anchorsByClause.get(clauseRef) ?? new Set()
    anchorsByClause.set(clauseRef, anchors.add(block.anchor ?? ''))
  }
  return [...anchorsByClause].map(([clauseRef, anchors]): AmendmentNote => ({
    clauseRef,
    anchors: [...anchors],
    ...note.fields,
  }))
}

function parseMarkedText(markedText: string, keptBracketIds?: Set<string>) {
  const { text, ranges } = extractMarkers(markedText, keptBracketIds)
  const bodyStart = text.indexOf('\n') + 1
  const parsed = parseClauses(text.slice(bodyStart))
  const extents = measureBlocks(parsed, text, bodyStart)
  return { heading: text.slice(0, bodyStart - 1), ranges, parsed, extents }
}

/** The portal sometimes goes on printing a clause that its own note says was omitted. */
function removeOmittedWording(
  extents: Array<BlockExtent>,
  ranges: Array<MarkedRange>,
  notes: Map<string, ParsedNote>,
): void {
  for (const [id, { fields }] of notes) {
    if (fields.action !== 'omitted' || fields.isNotInForce) continue
    const formerLetters = toLetters(fields.formerWording ?? '')
    const removedTexts: Array<string> = []
    for (const extent of extents) {
      const { block, start } = extent
      if (block.kind === 'table' || block.isOmitted || block.text === '')
        continue
      const isBracketed = ranges.some(
        (range) => range.id === id && coversBlock(range, extent),
      )
      if (!isBracketed && toLetters(block.text) !== formerLetters) continue
      if (!isBracketed) ranges.push({ id, start, end: start })
      removedTexts.push(block.text)
      block.text = OMISSION
      block.isOmitted = true
    }
    fields.formerWording ??= tidySpacing(removedTexts.join('\n')) || null
  }
}

function tidyBlock(block: Block): Block {
  return block.kind === 'table'
    ? { ...block, rows: block.rows.map((cells) => cells.map(tidySpacing)) }
    : { ...block, text: tidySpacing(block.text) }
}

/** Turns a provision's paragraphs into blocks, and puts each of its `notes` on the clause with its marker. */
export function readProvisionText(
  provision: Pick<RawProvision, 'heading' | 'paragraphs'>,
  notes: Map<string, ParsedNote>,
): ProvisionText {
  const markedText = `${provision.heading}\n${repairParagraphBreaks(provision.paragraphs).join('\n')}`
  const isPending = ({ id }: MarkedRange) => notes.get(id)?.fields.isNotInForce

  // Pending words keep their brackets where they are only part of a clause.
  const bare = parseMarkedText(markedText)
  const inlineRanges = bare.ranges
    .filter((range) => isPending(range) && range.start > bare.heading.length)
    .filter((range) => !bare.extents.some((each) => coversBlock(range, each)))
  for (const range of inlineRanges) {
    const note = notes.get(range.id)?.fields
    // Words that a later amendment in force has changed are themselves in force.
    const isOvertaken = bare.ranges.some(
      (inner) =>
        range.start < inner.start &&
        inner.start < range.end &&
        !isPending(inner) &&
        (notes.get(inner.id)?.fields.madeOn ?? '') > (note?.madeOn ?? ''),
    )
    if (note && isOvertaken) note.isNotInForce = false
  }
  const inlineIds = new Set(inlineRanges.filter(isPending).map(({ id }) => id))
  const { heading, ranges, parsed, extents } =
    inlineIds.size > 0 ? parseMarkedText(markedText, inlineIds) : bare

  for (const extent of extents) {
    const innermost = ranges.findLast((range) => coversBlock(range, extent))
    const { block } = extent
    if (innermost && isPending(innermost) && block.kind !== 'table') {
      block.isNotInForce = true
    }
  }

  removeOmittedWording(extents, ranges, notes)

  const blocks = extents.map(({ block }) => tidyBlock(block))
  return {
    heading,
    blocks,
    amendmentNotes: [...notes].flatMap(([id, note]) => {
      const noteRanges = ranges.filter((range) => range.id === id)
      return placeNote(
        note,
        noteRanges.flatMap((range) => findMarkedBlocks(range, extents)),
        noteRanges.some((range) => range.start <= heading.length),
      )
    }),
    isNotInForce:
      blocks.length > 0 &&
      blocks.every((block) => block.kind === 'table' || block.isNotInForce),
    hasLabelGap: parsed.some((each) => each.followsGap),
  }
}
