/** A citation inside a block's text. `path` may end in a clause anchor. */
export interface CitationSpan {
  start: number
  end: number
  path: string
}

export interface ParagraphBlock {
  kind:
    | 'paragraph'
    | 'heading'
    | 'clause'
    | 'proviso'
    | 'explanation'
    | 'illustration'
  /** The wording, without `label` and without footnote markers. */
  text: string
  /** The number that hangs in the gutter: "(aa)", "3.1". */
  label?: string
  /** Indentation level; 0 when absent. */
  depth?: number
  /** The numbered clause that this block is or belongs to: "(2)(aa)". */
  clauseRef?: string
  /** Unique in the resource: "2-aa", "2-proviso-1". Every block of a provision has one. */
  anchor?: string
  isOmitted?: boolean
  isNotInForce?: boolean
  /** `text` still has wording that a note in force records as omitted or substituted. */
  hasStaleWording?: boolean
  /** Computed on save; readers leave it out. */
  citations?: Array<CitationSpan>
}

export interface TableBlock {
  kind: 'table'
  rows: Array<Array<string>>
  headerRowCount: number
  anchor?: string
}

export type Block = ParagraphBlock | TableBlock

/** Returns the URL fragment that opens a resource at this block. */
export function getBlockAnchor(block: Block, blockIndex: number): string {
  return block.anchor ?? `p${blockIndex + 1}`
}

export function isStaleBlock(block: Block): boolean {
  return block.kind !== 'table' && Boolean(block.hasStaleWording)
}

export function formatBlock(block: Block): string {
  if (block.kind === 'table') {
    return block.rows
      .map((cells) => `| ${cells.join(' | ').replaceAll('\n', ' ')} |`)
      .join('\n')
  }
  return block.label ? `${block.label} ${block.text}`.trimEnd() : block.text
}

/** Formats blocks as the plain-text `body`: blank lines between blocks, table rows between bars. */
export function formatBody(blocks: ReadonlyArray<Block>): string {
  return blocks.map(formatBlock).join('\n\n')
}
