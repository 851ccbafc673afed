import { EXPLANATION } from '#/features/rates/goods/goods-table.ts'
import {
  stripClosingQuote,
  stripOuterQuotes,
} from '../instruction-quotations.ts'
import { readWordEdits } from '../word-edit-reader.ts'
import { readPassages, readScheduleHeading } from './goods-passages.ts'
import { listCellTexts, readQuotedRows, trimLastCell } from './goods-rows.ts'
import type { GoodsEdit } from '#/features/rates/goods/goods-table.ts'
import type { WordEdit } from '#/features/rates/word-edits.ts'
import type { InstructionText } from '../instruction-splitter.ts'
import type { InstructionTarget } from './instruction-target.ts'

// Every pattern is anchored, so an instruction with any word to spare stays unread.
const WORD_ACTION =
  /^(?:for cell |at end )?(?:(?:for|after|before|omit|for portion beginning with) )?(?:(?:\{\d\}|and|ending with|read|insert|wherever|at (?:both|all) places|where|it occurs|they occur) ?)*(?:inserted|substituted|omitted)?(?: (?:at|in) end)?$/

/** Reads one instruction into edits, or returns undefined if its form is not known. */
export function readGoodsEdits(
  instruction: InstructionText,
  target: InstructionTarget,
): Array<GoodsEdit> | undefined {
  return (
    readStructuralEdits(instruction, target) ??
    readRowEdits(instruction, target) ??
    readTextEdits(instruction, target)
  )
}

function readStructuralEdits(
  { parts, tables, insertion }: InstructionText,
  { action, schedule }: InstructionTarget,
): Array<GoodsEdit> | undefined {
  const rows = readQuotedRows(tables)
  if (action === 'whole schedule omitted' && schedule)
    return [{ type: 'omitSchedule', schedule }]
  if (/^for (?:table|(?:whole )?schedule) substituted$/.test(action) && rows) {
    return [{ type: 'substituteSchedule', schedule, rows }]
  }
  if (
    /^existing explanation numbered as explanation 1 .* inserted$/.test(action)
  ) {
    const wordEdit: WordEdit = { type: 'append', insertion }
    return [
      {
        type: 'editPassage',
        name: EXPLANATION,
        edit: { itemLabels: [], wordEdit },
      },
    ]
  }
  if (
    !/^(?:(?:and )?(?:after|before) (?:explanation|paragraph \d) )*inserted$/.test(
      action,
    )
  )
    return undefined

  const [newSchedule, ...others] = parts.flatMap(
    (part) => (part.kind === 'line' && readScheduleHeading(part.text)) || [],
  )
  if (newSchedule) {
    return rows && others.length === 0
      ? [{ type: 'addSchedule', schedule: newSchedule, rows }]
      : undefined
  }
  // A new paragraph or proviso could qualify any entry, so it is left to an editor.
  if (!/^(?:Annexure|List|Illustration)/i.test(insertion)) return undefined
  const passages = readPassages(parts).map(({ name, text }) => ({
    name,
    text: stripClosingQuote(text),
  }))
  return [{ type: 'addPassages', passages }]
}

function readRowEdits(
  { tables }: InstructionText,
  target: InstructionTarget,
): Array<GoodsEdit> | undefined {
  const { action, schedule, serialLists } = target
  const [serials, newSerials, anchors] = serialLists
  if (!serials || target.passageName || target.columns.length > 0)
    return undefined
  if (/^(?:in )?serial omitted$/.test(action))
    return [{ type: 'substituteRows', schedule, serials, rows: [] }]

  const rows = readQuotedRows(tables)
  const serial = serials.length === 1 ? serials[0]?.last : undefined
  const newSerial = newSerials?.[0]?.first
  const renumbering =
    /^serial re ?numbered as serial(?: and (before|after) serial as so re ?numbered inserted)?$/.exec(
      action,
    )
  if (renumbering && serial && newSerial) {
    const edit: GoodsEdit = { type: 'renumber', schedule, serial, newSerial }
    if (!anchors?.[0]) return [edit]
    const side = renumbering[1] === 'before' ? 'before' : 'after'
    return (
      rows && [
        edit,
        { type: 'insertRows', schedule, side, serial: anchors[0].first, rows },
      ]
    )
  }

  // The preposition decides, because notifications confuse the two verbs. A wrong reading would duplicate a serial and fail.
  const [, preposition, verb] =
    /^(for|after|before) serial (inserted|substituted)$/.exec(
      action.replace(/^insert$/, 'after serial inserted'),
    ) ?? []
  if (!rows) return undefined
  if (preposition === 'for') {
    const isSubstitution =
      verb === 'substituted' || rows.some((row) => row.serial === serial)
    return isSubstitution
      ? [{ type: 'substituteRows', schedule, serials, rows }]
      : undefined
  }
  return serial && (preposition === 'after' || preposition === 'before')
    ? [{ type: 'insertRows', schedule, side: preposition, serial, rows }]
    : undefined
}

function readTextEdits(
  instruction: InstructionText,
  target: InstructionTarget,
): Array<GoodsEdit> | undefined {
  const { schedule, columns, passageName, serialLists } = target
  const [serials, ...otherSerials] = serialLists
  const wordEdits = readAction(instruction, target)
  if (!wordEdits || otherSerials.length > 0) return undefined
  if (columns.length > 1 && columns.length !== wordEdits.length)
    return undefined

  // In a List, "serial number 230" is one of its items.
  const isListSerial = passageName && serials && target.itemLabels.length === 0
  const itemLabels = isListSerial
    ? serials.map(({ first }) => first)
    : target.itemLabels
  return wordEdits.map((wordEdit, index): GoodsEdit => {
    const edit = { itemLabels, wordEdit }
    if (passageName) return { type: 'editPassage', name: passageName, edit }
    if (!serials) return { type: 'editUniqueText', edit }
    return {
      type: 'editCells',
      schedule,
      serials,
      column: columns[index] ?? columns[0] ?? null,
      edit,
    }
  })
}

function readAction(
  instruction: InstructionText,
  { action: fullAction, columns, passageName }: InstructionTarget,
): Array<WordEdit> | undefined {
  const { quotations, insertion, tables } = instruction
  const action = fullAction.replace(
    /^(?:after serial (?=in item))?(?:in (?:serial|item) )*/,
    '',
  )
  const operands = [
    ...quotations,
    ...(insertion ? [insertion] : []),
    ...readQuotedCells(instruction),
  ]
  const [operand] = operands.length === 1 ? operands : []

  if (
    /^for cell (?:\{0\} (?:and for cell \{1\} )?)?substituted$/.test(action)
  ) {
    return operands.length === columns.length && operands.length > 0
      ? operands.map((replacement) => ({ type: 'replaceAll', replacement }))
      : undefined
  }
  if (tables.length > 0) return undefined
  if (action === 'item omitted')
    return [{ type: 'replaceAll', replacement: '' }]
  if (
    operand &&
    /^(?:for cell )?for item (?:\{0\} )?substituted$/.test(action)
  ) {
    return [{ type: 'replaceAll', replacement: operand }]
  }
  const isAppended =
    /^(?:inserted|after item (?:inserted|insert \{0\}))$/.test(action) ||
    (passageName && action === 'after serial inserted')
  if (operand && isAppended) return [{ type: 'append', insertion: operand }]
  return WORD_ACTION.test(action) ? readWordEdits(instruction) : undefined
}

/** Reads the unnumbered row that replaces "the entries in columns (2) and (3)". */
function readQuotedCells({ tables }: InstructionText): Array<string> {
  const [first, ...others] = listCellTexts(tables)
    .flat()
    .filter((text) => !/^\(\d\)$/.test(text))
  return first === undefined
    ? []
    : trimLastCell([stripOuterQuotes(first), ...others])
}
