import { getBlockAnchor, isStaleBlock } from '@kardhara/core/library/blocks.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

export interface NumberedNote extends AmendmentNote {
  /** Counted from 1 in reading order, which the official footnote numbers are not. */
  number: number
}

export interface ReaderRow {
  anchor: string
  block: Block
  /** "(2)(c)", or "" for a block outside any numbered clause. */
  clauseRef: string
  notes: Array<NumberedNote>
  isAmended: boolean
}

export interface ReaderText {
  rows: Array<ReaderRow>
  /** Notes on the whole provision, and those whose block is not in this edition. */
  headingNotes: Array<NumberedNote>
  notes: Array<NumberedNote>
}

export interface ReaderSource {
  blocks: ReadonlyArray<Block>
  amendmentNotes: ReadonlyArray<AmendmentNote>
}

/** Numbers the amendment notes and attaches each to the blocks that carry its marker. */
export function buildReaderText({
  blocks,
  amendmentNotes,
}: ReaderSource): ReaderText {
  const rows = blocks.map<ReaderRow>((block, blockIndex) => ({
    anchor: getBlockAnchor(block, blockIndex),
    block,
    clauseRef: (block.kind !== 'table' && block.clauseRef) || '',
    notes: [],
    isAmended: false,
  }))
  const rowIndexByAnchor = new Map(
    rows.map((row, rowIndex) => [row.anchor, rowIndex]),
  )

  const placements = amendmentNotes
    .map((note) => {
      const rowIndexes = [...new Set(note.anchors)].flatMap(
        (anchor) => rowIndexByAnchor.get(anchor) ?? [],
      )
      // Nearly every provision has a note of its commencement, which goes last and gets no marker.
      const unplacedIndex =
        note.action === 'commenced' && !note.isNotInForce ? rows.length : -1
      return {
        note,
        rowIndexes,
        firstIndex:
          rowIndexes.length > 0 ? Math.min(...rowIndexes) : unplacedIndex,
      }
    })
    .sort((left, right) => left.firstIndex - right.firstIndex)

  const text: ReaderText = { rows, headingNotes: [], notes: [] }
  for (const placement of placements) {
    const note = { ...placement.note, number: text.notes.length + 1 }
    text.notes.push(note)
    if (placement.firstIndex < 0) text.headingNotes.push(note)
    for (const row of placement.rowIndexes.flatMap(
      (rowIndex) => rows[rowIndex] ?? [],
    )) {
      row.notes.push(note)
      row.isAmended ||= note.action !== 'commenced'
    }
  }
  return text
}

/** Returns the index of the row at `anchor`, else of its nearest enclosing clause, else -1. */
export function findRowIndex(
  rows: ReadonlyArray<ReaderRow>,
  anchor: string,
): number {
  const parts = anchor.toLowerCase().split('-')
  for (let partCount = parts.length; partCount > 0; partCount--) {
    const candidate = parts.slice(0, partCount).join('-')
    const rowIndex = rows.findIndex((row) => row.anchor === candidate)
    if (rowIndex >= 0) return rowIndex
  }
  return -1
}

/** Returns the block of `row` with the sub-clauses, provisos and tables that belong to it. */
export function getClauseBlocks(
  rows: ReadonlyArray<ReaderRow>,
  row: ReaderRow,
): Array<Block> {
  const { block: head, clauseRef } = row
  if (head.kind === 'table') return [head]

  const isInsideClause = ({ block }: ReaderRow) =>
    block.kind === 'table' ||
    (block.depth ?? 0) > (head.depth ?? 0) ||
    (head.kind === 'clause' &&
      !block.label &&
      clauseRef !== '' &&
      block.clauseRef === clauseRef)

  const followingRows = rows.slice(rows.indexOf(row) + 1)
  const endIndex = followingRows.findIndex(
    (nextRow) => !isInsideClause(nextRow),
  )
  const innerRows =
    endIndex < 0 ? followingRows : followingRows.slice(0, endIndex)
  return [head, ...innerRows.map(({ block }) => block)]
}

/** Formats the sticky position line: "Section 16 › (2) › (c)". */
export function formatPosition(
  resource: ResourceDetail,
  row: ReaderRow | undefined,
): string {
  const heading =
    (resource.provision && resource.number) ?? formatResourceHeading(resource)
  return [heading, ...(row?.clauseRef.match(/\([^()]+\)|[^()]+/g) ?? [])].join(
    ' › ',
  )
}

/** Returns the name of the warning that is printed with `row`, if it needs one. */
export function getRowCaveat({ block, notes }: ReaderRow) {
  if (block.kind !== 'table' && block.isNotInForce) return 'pending'
  if (isStaleBlock(block)) return 'stale'
  if (notes.some((note) => note.isNotInForce)) {
    const hasBrackets =
      block.kind !== 'table' && !block.isOmitted && block.text.includes('[')
    return hasBrackets ? 'partlyPending' : 'changePending'
  }
  return block.kind !== 'table' && block.isOmitted ? 'omitted' : undefined
}
