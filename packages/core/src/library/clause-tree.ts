import {
  countSkippedLabels,
  formatLabel,
  getLabelReadings,
  getLabelValue,
  isFirstLabel,
} from './clause-labels.ts'
import type { ParagraphBlock } from './blocks.ts'
import type { LabelReading } from './clause-labels.ts'

export interface ClauseNode {
  block: ParagraphBlock
  parent?: ClauseNode
  /** The block's label, or the label that an unlabelled omission stands for. */
  label?: string
  reading?: LabelReading
  /** True when labels are missing before this one and no omission stands in their place. */
  followsGap?: boolean
}

/** The position that a labelled block takes in the stack of open nodes. */
interface Placement {
  level: number
  reading: LabelReading
  skippedCount: number
}

const MAX_DEPTH = 8
const WHOLE_PROVISION_SCOPE =
  /^.{0,40}\bpurposes? of (?:this (?:section|chapter|act|rule|schedule)|these rules|sub-sections|(?:clause \(\w+\) of )?paragraph)/i

const isNumeric = (reading?: LabelReading) =>
  reading?.style === 'number' || reading?.style === 'paragraph'

function findSiblingPlacements(
  stack: Array<ClauseNode>,
  readings: Array<LabelReading>,
): Array<Placement> {
  return stack
    .flatMap((open, level) =>
      readings.flatMap((reading) => {
        const skippedCount =
          open.reading && countSkippedLabels(open.reading, reading)
        return skippedCount === undefined
          ? []
          : [{ level, reading, skippedCount }]
      }),
    )
    .reverse()
    .sort((left, right) => left.skippedCount - right.skippedCount)
}

function choosePlacement(
  stack: Array<ClauseNode>,
  label: string,
  nextLabel: string | undefined,
): Placement | undefined {
  const readings = getLabelReadings(label)
  const siblings = findSiblingPlacements(stack, readings)
  const successors = siblings.filter((each) => each.skippedCount === 0)
  const first = readings.find(isFirstLabel)

  // "(i)" after "(h)" is a letter unless "(ii)" follows.
  const startsNumerals = /^ii$/i.test(getLabelValue(nextLabel ?? ''))
  if (first && (successors.length === 0 || startsNumerals)) {
    return { level: stack.length, reading: first, skippedCount: 0 }
  }
  // A label that fits two open lists belongs to the outer one if the inner ended its sentence.
  const isListClosed = stack.at(-1)?.block.text.endsWith('.')
  const sibling = (isListClosed && successors.at(-1)) || siblings[0]
  if (sibling) return sibling

  const [reading] = readings
  if (!reading) return undefined
  // A sub-section printed out of order leaves no gap.
  if (isNumeric(reading) && isNumeric(stack[0]?.reading)) {
    return { level: 0, reading, skippedCount: 0 }
  }
  return {
    level: isNumeric(reading) ? 0 : stack.length,
    reading,
    skippedCount: reading.ordinal - (reading.suffix ? 0 : 1),
  }
}

/** Tests whether `block` is an omission, or has the label before `reading` within its text. */
function fillsGap(block: ParagraphBlock, reading: LabelReading): boolean {
  const missingLabel = formatLabel(reading.style, reading.ordinal - 1)
  return block.isOmitted ?? block.text.includes(` ${missingLabel} `)
}

/** Gives the omissions that directly precede a gap the labels that are missing. */
function labelOmissions(
  precedingNodes: Array<ClauseNode>,
  { reading, skippedCount }: Placement,
  parent: ClauseNode | undefined,
): void {
  const omissions = precedingNodes.filter(
    (node) => node.block.isOmitted && !node.label,
  )
  if (omissions.length !== skippedCount) return
  const firstOrdinal = reading.ordinal - skippedCount + (reading.suffix ? 1 : 0)
  omissions.forEach((node, index) => {
    node.label = formatLabel(reading.style, firstOrdinal + index)
    node.parent = parent
  })
}

/** Moves an Explanation "for the purposes of this section", and its unnumbered successors, to the top level. */
function raiseGeneralExplanations(nodes: Array<ClauseNode>): void {
  let formerParent: ClauseNode | undefined
  for (const node of nodes) {
    const { kind, text } = node.block
    if (kind === 'explanation' && WHOLE_PROVISION_SCOPE.test(text)) {
      formerParent = node.parent
    }
    if (node.parent !== formerParent) continue
    if (node.label) formerParent = undefined
    else node.parent = undefined
  }
}

/**
 * Nests a provision's blocks. A proviso or Explanation has no label to place it,
 * so it belongs to the clause before the next label, or at the end to the last sub-section.
 */
export function buildClauseTree(
  blocks: ReadonlyArray<ParagraphBlock>,
): Array<ClauseNode> {
  const nodes = blocks.map((block): ClauseNode => ({
    block,
    label: block.label,
  }))
  const labels = blocks.flatMap((block) => block.label ?? [])
  let labelIndex = 0
  let lastLabelledIndex = 0
  let stack: Array<ClauseNode> = []
  let unplaced: Array<{ node: ClauseNode; level: number }> = []

  function closeLevel(level: number, owner: ClauseNode | undefined) {
    for (const pending of unplaced) {
      if (pending.level > level) pending.node.parent = owner
    }
    unplaced = unplaced.filter((pending) => pending.level <= level)
  }

  nodes.forEach((node, index) => {
    const placement =
      node.label && choosePlacement(stack, node.label, labels[++labelIndex])
    if (placement) {
      const { reading, skippedCount } = placement
      const level = Math.min(placement.level, MAX_DEPTH)
      if (level < stack.length) closeLevel(level, stack[level])
      stack = stack.slice(0, level)
      node.reading = reading
      if (skippedCount > 0) {
        const preceding = nodes.slice(lastLabelledIndex, index)
        labelOmissions(preceding, placement, stack.at(-1))
        node.followsGap = !preceding.some(({ block }) =>
          fillsGap(block, reading),
        )
      }
      lastLabelledIndex = index
    } else {
      if (stack.length > 0 && !stack.at(-1)?.reading) stack.pop()
      unplaced.push({ node, level: stack.length })
    }
    node.parent = stack.at(-1)
    if (node.reading || !node.block.isOmitted) stack.push(node)
  })

  const outermost = stack.find((open) => open.reading)
  const endsInSubSection =
    isNumeric(outermost?.reading) &&
    outermost?.parent?.block.kind !== 'explanation' &&
    outermost?.parent?.block.kind !== 'illustration'
  closeLevel(
    outermost ? stack.indexOf(outermost) : 0,
    endsInSubSection ? outermost : undefined,
  )
  raiseGeneralExplanations(nodes)
  return nodes
}
