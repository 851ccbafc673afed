import { diffArrays } from 'diff'
import { formatBlock } from '@kardhara/core/library/blocks.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'

export type ChangeKind = 'same' | 'removed' | 'added'

export interface ComparedParagraph {
  depth: number
  clauseRef: string
  spans: Array<{ kind: ChangeKind; text: string }>
}

export interface EditionComparison {
  paragraphs: Array<ComparedParagraph>
  removedCount: number
  addedCount: number
}

interface Word {
  /** The word as printed, with the punctuation and space around it. */
  text: string
  /** The part that is compared. */
  key: string
  block: Block
  startsParagraph: boolean
}

/** A stretch of both editions that is either equal or replaced. */
interface Hunk {
  isSame: boolean
  earlier: Array<Word>
  later: Array<Word>
}

/** Myers' algorithm is quadratic in the edit distance. Past this, a stretch counts as rewritten. */
const MAX_EDIT_LENGTH = 2_000
/** This many equal words between two changes are chance ("of the"), and are folded into the change. */
const MAX_CHANCE_WORD_COUNT = 2
const WORD_PATTERN = /[([“‘"]{0,3}(\d+(?:[.,]\d+)+|[\p{L}\p{N}]+|[%+=×÷₹])/gu

function splitWords(block: Block): Array<Word> {
  const text = `${block.kind === 'table' ? block.rows.flat().join(' ') : formatBlock(block)} `
  const matches = [...text.matchAll(WORD_PATTERN)]
  return matches.map((match, wordIndex) => ({
    text: text.slice(
      wordIndex === 0 ? 0 : match.index,
      matches[wordIndex + 1]?.index,
    ),
    key: (match[1] ?? '').toLowerCase().replaceAll(',', ''),
    block,
    startsParagraph: wordIndex === 0,
  }))
}

const joinKeys = (words: Array<Word>) => words.map((word) => word.key).join('')

/** Compares two sequences of units, each unit being one paragraph or one word. */
function diffUnits(
  earlier: Array<Array<Word>>,
  later: Array<Array<Word>>,
): Array<Hunk> {
  const changes = diffArrays(earlier.map(joinKeys), later.map(joinKeys), {
    maxEditLength: MAX_EDIT_LENGTH,
  })
  if (!changes)
    return [{ isSame: false, earlier: earlier.flat(), later: later.flat() }]

  let earlierIndex = 0
  let laterIndex = 0
  const hunks = changes.map(({ added, removed, count }) => ({
    isSame: !added && !removed,
    earlier: added
      ? []
      : earlier.slice(earlierIndex, (earlierIndex += count)).flat(),
    later: removed ? [] : later.slice(laterIndex, (laterIndex += count)).flat(),
  }))
  return mergeHunks(hunks)
}

function mergeHunks(hunks: Array<Hunk>): Array<Hunk> {
  const groups: Array<Array<Hunk>> = []
  for (const hunk of hunks) {
    const lastGroup = groups.at(-1)
    if (lastGroup?.[0]?.isSame === hunk.isSame) lastGroup.push(hunk)
    else groups.push([hunk])
  }
  return groups.map((group) => ({
    isSame: group.every((hunk) => hunk.isSame),
    earlier: group.flatMap((hunk) => hunk.earlier),
    later: group.flatMap((hunk) => hunk.later),
  }))
}

function diffWords({ earlier, later }: Hunk): Array<Hunk> {
  const toUnits = (words: Array<Word>) => words.map((word) => [word])
  // "sub section" for "subsection", or a word broken across two lines, is layout.
  const hunks = mergeHunks(
    diffUnits(toUnits(earlier), toUnits(later)).map((hunk) => ({
      ...hunk,
      isSame: joinKeys(hunk.earlier) === joinKeys(hunk.later),
    })),
  )
  return mergeHunks(
    hunks.map((hunk, hunkIndex) => {
      const isInterior = hunkIndex > 0 && hunkIndex < hunks.length - 1
      return isInterior && hunk.later.length <= MAX_CHANCE_WORD_COUNT
        ? { ...hunk, isSame: false }
        : hunk
    }),
  )
}

function buildParagraphs(hunks: Array<Hunk>): Array<ComparedParagraph> {
  const paragraphs: Array<ComparedParagraph> = []

  function appendWords(words: Array<Word>, kind: ChangeKind) {
    for (const { text, block, startsParagraph } of words) {
      const { depth = 0, clauseRef = '' } = block.kind === 'table' ? {} : block
      if (startsParagraph) paragraphs.push({ depth, clauseRef, spans: [] })
      const spans = paragraphs.at(-1)?.spans ?? []
      const lastSpan = spans.at(-1)
      if (lastSpan?.kind === kind) lastSpan.text += text
      else spans.push({ kind, text })
    }
  }

  for (const { isSame, earlier, later } of hunks) {
    if (!isSame) appendWords(earlier, 'removed')
    appendWords(later, isSame ? 'same' : 'added')
  }
  return paragraphs
}

/** Compares two editions word by word, ignoring spacing, case, punctuation and paragraph breaks. */
export function compareEditions(
  earlierBlocks: ReadonlyArray<Block>,
  laterBlocks: ReadonlyArray<Block>,
): EditionComparison {
  const hunks = diffUnits(
    earlierBlocks.map(splitWords),
    laterBlocks.map(splitWords),
  ).flatMap((hunk) => (hunk.isSame ? hunk : diffWords(hunk)))
  const changes = hunks.filter((hunk) => !hunk.isSame)
  return {
    paragraphs: buildParagraphs(hunks),
    removedCount: changes.flatMap((hunk) => hunk.earlier).length,
    addedCount: changes.flatMap((hunk) => hunk.later).length,
  }
}
