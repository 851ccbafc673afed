import { formatBody } from '@kardhara/core/library/blocks.ts'
import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import { toLetters } from './raw-statute.ts'
import { getNoteKey, isMissing } from './text-loss.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { ParagraphBlock } from '@kardhara/core/library/blocks.ts'
import type { ProvisionEdition } from './text-loss.ts'

interface StaleWording {
  /** A block of the newest edition. */
  block: ParagraphBlock
  /** The note, from any edition, that removed wording which `block` still has. */
  note: AmendmentNote
}

/** Publishers differ on whether an amendment takes the adjacent conjunction with it. */
const CONJUNCTIONS = new Set(['and', 'or'])

const listParagraphs = ({ blocks }: ProvisionEdition) =>
  blocks.filter((block) => block.kind !== 'table')

const splitWords = (text: string): Array<string> =>
  text.toLowerCase().match(/[a-z0-9]+/g) ?? []

const getNoteDate = (note: AmendmentNote) => note.madeOn ?? note.effectiveFrom

const isWithin = (block: ParagraphBlock, anchor: string | undefined) =>
  `${block.anchor ?? ''}-`.startsWith(`${anchor ?? ''}-`)

function countPhrase(text: string, phrase: string): number {
  const phraseWords = splitWords(phrase)
  if (phraseWords.every((word) => CONJUNCTIONS.has(word))) return 0
  const delimitWords = (words: Array<string>) => `<${words.join('><')}>`
  return (
    delimitWords(splitWords(text)).split(delimitWords(phraseWords)).length - 1
  )
}

/**
 * Lists each word of `block` that `amendedBlock` lacks, with its two neighbours.
 * Compares letters, so that a word which one layout splits or hyphenates is not extra.
 */
function listExtraPhrases(block: ParagraphBlock, amendedBlock: ParagraphBlock) {
  const amendedLetters = toLetters(amendedBlock.text)
  return splitWords(block.text).flatMap((word, index, words) =>
    CONJUNCTIONS.has(word) || amendedLetters.includes(word)
      ? []
      : words.slice(Math.max(0, index - 1), index + 2).join(' '),
  )
}

/** Substituted words often recur inside their replacement, so only an unchanged whole clause contradicts a substitution. */
function contradictsOwnNote(block: ParagraphBlock, note: AmendmentNote) {
  if (!note.formerWording || !note.anchors.includes(block.anchor ?? ''))
    return false
  return note.action === 'omitted'
    ? !block.text.includes(OMISSION) &&
        countPhrase(block.text, note.formerWording) > 0
    : toLetters(block.text) === toLetters(note.formerWording)
}

/** The anchor of an unlabelled omission says nothing of what it was, so it is located by the block before it. */
function findCounterpart(
  amendedBlock: ParagraphBlock,
  older: ProvisionEdition,
  newest: ProvisionEdition,
): ParagraphBlock | undefined {
  const blocks = listParagraphs(newest)
  if (amendedBlock.label || !amendedBlock.isOmitted)
    return blocks.find(({ anchor }) => anchor === amendedBlock.anchor)

  const olderBlocks = listParagraphs(older)
  const preceding = olderBlocks[olderBlocks.indexOf(amendedBlock) - 1]
  const index = blocks.findIndex(({ anchor }) => anchor === preceding?.anchor)
  const block = index < 0 ? undefined : blocks[index + 1]
  return block && isMissing(block, toLetters(formatBody(older.blocks)))
    ? block
    : undefined
}

/** Tests whether `block` of `newest` lacks the amendment that `note` made to `amendedBlock`. */
function lacksAmendment(
  block: ParagraphBlock,
  amendedBlock: ParagraphBlock,
  note: AmendmentNote,
  newest: ProvisionEdition,
): boolean {
  const extraPhrases = listExtraPhrases(block, amendedBlock)
  const sameSourceNotes = newest.amendmentNotes.filter(
    (other) =>
      other.sourceLabel === note.sourceLabel &&
      other.anchors.some((anchor) => isWithin(block, anchor)),
  )
  // Editions can disagree on whether an amendment has commenced, and the newest decides.
  if (sameSourceNotes.some(({ isNotInForce }) => isNotInForce)) return false
  const formerWordings = [note, ...sameSourceNotes].flatMap(
    ({ formerWording }) => formerWording ?? [],
  )
  // Where both editions note the amendment and neither quotes it, either may have the misprint.
  if (formerWordings.length === 0)
    return sameSourceNotes.length === 0 && extraPhrases.length > 0
  return formerWordings.some(
    (wording) =>
      countPhrase(block.text, wording) >
        countPhrase(amendedBlock.text, wording) ||
      extraPhrases.some((phrase) => countPhrase(wording, phrase) > 0),
  )
}

/** Lists the blocks of `newest` that read as they did before `note` of `older`. */
function listUnamendedBlocks(
  note: AmendmentNote,
  older: ProvisionEdition,
  newest: ProvisionEdition,
): Array<ParagraphBlock> {
  const blocks = listParagraphs(newest)
  if (older.provision.isOmitted) return note.action === 'omitted' ? blocks : []
  if (note.anchors.length === 0) {
    const olderLetters = toLetters(formatBody(older.blocks))
    return blocks.filter(
      (block) =>
        isMissing(block, olderLetters) &&
        countPhrase(note.formerWording ?? '', block.text) > 0,
    )
  }
  return listParagraphs(older)
    .filter(({ anchor }) => note.anchors.includes(anchor ?? ''))
    .flatMap((amendedBlock) => {
      const block = findCounterpart(amendedBlock, older, newest)
      if (!block || !lacksAmendment(block, amendedBlock, note, newest))
        return []
      if (!amendedBlock.isOmitted) return [block]
      const olderAnchors = new Set(older.blocks.map(({ anchor }) => anchor))
      return blocks.filter(
        (each) =>
          each === block ||
          (isWithin(each, block.anchor) && !olderAnchors.has(each.anchor)),
      )
    })
}

/** Notes do not quote what they add, so any addition to `block`, its clause or an enclosing clause counts. */
function mayRestoreWording(note: AmendmentNote, block: ParagraphBlock) {
  if (note.action === 'omitted' || note.action === 'commenced') return false
  return (
    note.anchors.length === 0 ||
    note.clauseRef === (block.clauseRef ?? '') ||
    note.anchors.some((anchor) => isWithin(block, anchor))
  )
}

/** An undated `other` may be later. */
function mayFollow(other: AmendmentNote, note: AmendmentNote): boolean {
  const date = getNoteDate(other)
  return date === null || date > (getNoteDate(note) ?? '')
}

/** An amendment that `older` already reflects cannot have restored wording that `older` lacks. */
function listUnreflectedNotes(
  older: ProvisionEdition,
  newerEditions: Array<ProvisionEdition>,
): Array<AmendmentNote> {
  const reflectedKeys = new Set(older.amendmentNotes.map(getNoteKey))
  return newerEditions
    .flatMap(({ amendmentNotes }) => amendmentNotes)
    .filter((note) => !reflectedKeys.has(getNoteKey(note)))
}

function findStaleWording(
  newest: ProvisionEdition,
  olderEditions: Array<ProvisionEdition>,
): Array<StaleWording> {
  const editions = [newest, ...olderEditions].sort((first, second) =>
    second.provision.editionDate.localeCompare(first.provision.editionDate),
  )
  const isRemovalInForce = (note: AmendmentNote) =>
    (note.action === 'omitted' || note.action === 'substituted') &&
    !note.isNotInForce &&
    (note.effectiveFrom ?? '') <= newest.provision.editionDate

  return editions.flatMap((edition, index) => {
    const isNewest = edition === newest
    const otherNotes = isNewest
      ? newest.amendmentNotes
      : listUnreflectedNotes(edition, editions.slice(0, index))
    return edition.amendmentNotes.filter(isRemovalInForce).flatMap((note) => {
      const blocks = isNewest
        ? listParagraphs(newest).filter((block) =>
            contradictsOwnNote(block, note),
          )
        : listUnamendedBlocks(note, edition, newest)
      const mayBeRestored = (block: ParagraphBlock) =>
        otherNotes.some(
          (other) =>
            other !== note &&
            mayFollow(other, note) &&
            mayRestoreWording(other, block),
        )
      return blocks
        .filter((block) => !block.isOmitted && !mayBeRestored(block))
        .map((block) => ({ block, note }))
    })
  })
}

/**
 * Sets `hasStaleWording` on each block of `newest` that still has wording which a note in force, in any
 * edition, records as omitted or substituted, and puts that note on the block. No text is altered.
 */
export function markStaleWording(
  newest: ProvisionEdition,
  olderEditions: Array<ProvisionEdition>,
): Pick<ProvisionEdition, 'blocks' | 'amendmentNotes'> {
  const findings = findStaleWording(newest, olderEditions)
  const amendmentNotes = [...newest.amendmentNotes]
  for (const { block, note } of findings) {
    const { anchor = '', clauseRef = '' } = block
    const isAttached = amendmentNotes.some(
      (other) =>
        getNoteKey(other) === getNoteKey(note) &&
        other.anchors.includes(anchor),
    )
    if (!isAttached)
      amendmentNotes.push({ ...note, clauseRef, anchors: [anchor] })
  }
  const staleBlocks = new Set(findings.map(({ block }) => block))
  return {
    amendmentNotes,
    blocks: newest.blocks.map((block) =>
      block.kind !== 'table' && staleBlocks.has(block)
        ? { ...block, hasStaleWording: true }
        : block,
    ),
  }
}
