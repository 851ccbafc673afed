import { formatBlock, formatBody } from '@kardhara/core/library/blocks.ts'
import { OMISSION } from '@kardhara/core/library/parse-clauses.ts'
import { toLetters } from './raw-statute.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'
import type { Block } from '@kardhara/core/library/blocks.ts'
import type { ProvisionDetail } from '@kardhara/core/library/resource-content.ts'

export interface ProvisionEdition {
  blocks: Array<Block>
  amendmentNotes: Array<AmendmentNote>
  provision: ProvisionDetail
}

/** Text is compared in runs of letters, so that spacing and hyphens do not matter. */
const FRAGMENT_LENGTH = 16
const MIN_FRAGMENT_COUNT = 3
const MIN_SURVIVING_SHARE = 0.4

export function getNoteKey(note: AmendmentNote): string {
  return `${note.action} ${note.sourceLabel}`
}

/** Tests whether most of `block` is absent from the edition whose text is `editionLetters`. */
export function isMissing(block: Block, editionLetters: string): boolean {
  const fragments =
    toLetters(formatBlock(block)).match(
      new RegExp(`.{${FRAGMENT_LENGTH}}`, 'g'),
    ) ?? []
  if (fragments.length < MIN_FRAGMENT_COUNT) return false
  const surviving = fragments.filter((each) => editionLetters.includes(each))
  return surviving.length / fragments.length < MIN_SURVIVING_SHARE
}

/** Tests whether `note` is on `block`, on a clause that holds it, or on the whole provision. */
function accountsFor(note: AmendmentNote, block: Block): boolean {
  const clauseRef = block.kind === 'table' ? '' : (block.clauseRef ?? '')
  // The portal sometimes calls a substitution an insertion.
  if (note.action === 'inserted')
    return note.clauseRef === clauseRef && clauseRef !== ''
  if (note.clauseRef === '')
    return note.anchors.length === 0 || clauseRef === ''
  return (
    clauseRef.startsWith(note.clauseRef) || note.clauseRef.startsWith(clauseRef)
  )
}

/** Tests for a note of omission that neither quotes the words nor marks them in a labelled clause. */
function isUnlocatedOmission(
  note: AmendmentNote,
  blocks: Array<Block>,
): boolean {
  const locatesOmission = (block: Block) =>
    note.anchors.includes(block.anchor ?? '') &&
    formatBlock(block).indexOf(OMISSION) > 0
  return (
    note.action === 'omitted' &&
    !note.formerWording &&
    !blocks.some(locatesOmission)
  )
}

/** Reports how much of `older`'s text `newer` lacks with no later note of omission or substitution. */
export function detectTextLoss(
  newer: ProvisionEdition,
  older: ProvisionEdition,
): ProvisionDetail['textLoss'] {
  if (newer.provision.isOmitted) return 'none'
  if (newer.provision.textLoss !== 'none') return newer.provision.textLoss

  const olderNoteKeys = new Set(older.amendmentNotes.map(getNoteKey))
  const laterNotes = newer.amendmentNotes.filter(
    (note) =>
      ['omitted', 'substituted', 'inserted'].includes(note.action) &&
      !olderNoteKeys.has(getNoteKey(note)),
  )
  if (laterNotes.some((note) => isUnlocatedOmission(note, newer.blocks))) {
    return 'none'
  }
  const newerLetters = toLetters(
    formatBody(newer.blocks) +
      newer.amendmentNotes.map((note) => note.formerWording ?? '').join(''),
  )
  const hasLostBlock = older.blocks.some(
    (block) =>
      isMissing(block, newerLetters) &&
      !laterNotes.some((note) => accountsFor(note, block)),
  )
  return hasLostBlock ? 'partial' : 'none'
}
