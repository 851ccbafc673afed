import { parseCodeCell } from '@kardhara/core/rates/code-coverage.ts'
import { UNKNOWN_SCOPE } from '#/features/rates/replay/replay-types.ts'
import { VERB_PATTERN, stripOuterQuotes } from '../instruction-quotations.ts'
import { readGoodsEdits } from './goods-edit-reader.ts'
import { listCellTexts } from './goods-rows.ts'
import { readTarget } from './instruction-target.ts'
import type { GoodsEdit } from '#/features/rates/goods/goods-table.ts'
import type {
  InstructionScope,
  RateInstruction,
} from '#/features/rates/table-kind.ts'
import type { InstructionText } from '../instruction-splitter.ts'
import type { GoodsCorrection } from './goods-corrections.ts'
import type { InstructionTarget } from './instruction-target.ts'

export function readGoodsInstruction(
  printed: InstructionText,
  targetPath: string,
  correction: GoodsCorrection | undefined,
): RateInstruction<GoodsEdit> {
  const instruction = correctQuotations(printed, correction)
  const target = correctTarget(
    readTarget([...printed.context, printed.wording].join(' ')),
    correction,
  )
  const isMerged = containsAnotherInstruction(printed)
  const edits = isMerged ? undefined : readGoodsEdits(instruction, target)
  return {
    clause: printed.clause,
    text: printed.text,
    targetPath,
    effectiveFrom: target.effectiveFrom,
    edits: correctEdits(edits, correction) ?? null,
    scope: isMerged ? UNKNOWN_SCOPE : readScope(instruction, target),
  }
}

/** A lost label or quotation mark can hide the next instruction inside this one's quoted text. */
function containsAnotherInstruction({
  quotations,
  insertion,
}: InstructionText): boolean {
  return new RegExp(VERB_PATTERN).test([...quotations, insertion].join(' '))
}

function correctQuotations(
  instruction: InstructionText,
  correction: GoodsCorrection | undefined,
): InstructionText {
  if (!correction?.misquote) return instruction
  const [printed, actual] = correction.misquote
  return {
    ...instruction,
    quotations: instruction.quotations.map((words) =>
      words.replace(printed, actual),
    ),
  }
}

function correctTarget(
  target: InstructionTarget,
  correction: GoodsCorrection | undefined,
): InstructionTarget {
  if (!correction) return target
  const { schedule, serial, column, straySerial } = correction
  return {
    ...target,
    schedule: schedule ?? target.schedule,
    columns: column ? [column] : target.columns,
    serialLists: serial
      ? [[{ first: serial, last: serial }]]
      : target.serialLists.map((list) =>
          list.filter(({ first }) => first !== straySerial),
        ),
  }
}

function correctEdits(
  edits: Array<GoodsEdit> | undefined,
  correction: GoodsCorrection | undefined,
): Array<GoodsEdit> | undefined {
  if (correction?.hasNoEffect) return []
  const occurrence = correction?.occurrence
  return edits?.map((edit) =>
    occurrence &&
    edit.type === 'editCells' &&
    edit.edit.wordEdit.type === 'substitute'
      ? {
          ...edit,
          edit: {
            ...edit.edit,
            wordEdit: { ...edit.edit.wordEdit, occurrence },
          },
        }
      : edit,
  )
}

function readScope(
  { quotations, insertion, tables }: InstructionText,
  { schedule, serialLists, passageName }: InstructionTarget,
): InstructionScope {
  const ranges = serialLists.flat()
  // Only the table knows what lies within a range, and which entries use a passage.
  const areSerialsKnown =
    ranges.length > 0 &&
    !passageName &&
    ranges.every(({ first, last }) => first === last)
  const codeTexts = [
    ...quotations,
    insertion,
    ...listCellTexts(tables).flatMap(
      (cells) => cells.at(cells.length > 2 ? 1 : 0) ?? [],
    ),
  ]
  return {
    schedule,
    serials: areSerialsKnown ? ranges.map(({ first }) => first) : null,
    codes: codeTexts.flatMap(
      (text) =>
        parseCodeCell(stripOuterQuotes(text))?.codes ??
        text.match(/\b\d{4}/g) ??
        [],
    ),
  }
}
