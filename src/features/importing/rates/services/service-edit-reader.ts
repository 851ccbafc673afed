import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { buildPassage } from '#/features/rates/services/passage-outline.ts'
import { isParagraphSerial } from '#/features/rates/services/service-table.ts'
import { VERB_PATTERN, stripOuterQuotes } from '../instruction-quotations.ts'
import { readWordEdits } from '../word-edit-reader.ts'
import { readPassage, transformLines } from './passage-reader.ts'
import { readServiceRows } from './service-row-reader.ts'
import { readParagraphRows } from './service-table-reader.ts'
import { readTargets } from './service-target-reader.ts'
import type {
  ServiceEdit,
  ServiceRow,
  ServiceTable,
  ServiceTarget,
} from '#/features/rates/services/service-table.ts'
import type { WordEdit } from '#/features/rates/word-edits.ts'
import type { InstructionText } from '../instruction-splitter.ts'
import type { PassageLine } from './passage-reader.ts'

type Verb = 'inserted' | 'substituted' | 'omitted'

const VERB = new RegExp(VERB_PATTERN, 'g')
const RENUMBERING =
  /the (?:existing )?Explanation (?:in the above item )?shall be (?:re-?)?numbered as Explanation 1(?: thereof, and after Explanation 1 so re-? ?numbered)?/i
/** Names what is quoted ("the following proviso"), which must not be read as a place. */
const QUOTED_MATTER = /\bfollowing\b.*/
const OUTSIDE_TABLE = /\b(?:annexure|opening paragraph)\b/i

/** Returns the words of an instruction and its parent clauses that say where it applies. */
export function getLocation({ context, wording }: InstructionText): string {
  return [
    ...context,
    wording.replace(RENUMBERING, '').replace(QUOTED_MATTER, ''),
  ]
    .join(' ')
    .replace(/with effect from .{0,40}?\d{4}/g, (phrase) =>
      parseDate(phrase) ? '' : phrase,
    )
    .replace(/\{\d\}/g, '')
    .replace(new RegExp(`${VERB_PATTERN}.*`), '')
}

/** Returns the lines of the quotation that follows the instruction's verb. */
function getQuotedLines({ parts }: InstructionText): Array<PassageLine> {
  const lines = parts.filter((part) => part.kind === 'line')
  return transformLines(lines, (text) => {
    const opening = /(?:^|(?:inserted|substituted)[^“"‘]{0,40})(?=[“"‘])/.exec(
      text,
    )
    if (!opening) return ''
    const start = opening.index + opening[0].length
    const quotation = text
      .slice(start)
      .replace(/\n\d\. The existing Explanation[^]*/, '')
    return (
      text.slice(0, start).replace(/[^\n]/g, '') + stripOuterQuotes(quotation)
    )
  }).filter((line) => line.text !== '')
}

/** One set of rows replaces all of `targets`, so the others are omitted first. */
function createRowEdits(
  verb: Verb,
  targets: Array<ServiceTarget>,
  rows: Array<ServiceRow>,
): Array<ServiceEdit> | null {
  const [target, ...otherTargets] = targets
  if (!target || rows.length === 0) return null
  if (verb === 'inserted' && otherTargets.length === 0)
    return [{ type: 'insertRows', target, rows }]
  if (verb !== 'substituted') return null
  return [
    ...createOmissions(otherTargets),
    { type: 'replaceRows', target, rows },
  ]
}

function createOmissions(targets: Array<ServiceTarget>): Array<ServiceEdit> {
  return targets.map((target) => ({ type: 'omit', target }))
}

/** A quoted figure must be the whole rate cell, so that "5" never matches inside "2.5". */
function createWordEdit(
  target: ServiceTarget,
  wordEdit: WordEdit,
): ServiceEdit {
  const namesRate = target.column === 'rate' && 'words' in wordEdit
  return {
    type: 'editWords',
    target: namesRate ? { ...target, printedRate: wordEdit.words } : target,
    wordEdit,
  }
}

function createRenumbering(target: ServiceTarget): ServiceEdit {
  return {
    type: 'editWords',
    target: { ...target, steps: [...target.steps, { key: 'explanation' }] },
    wordEdit: {
      type: 'insert',
      side: 'after',
      words: 'Explanation',
      insertion: '1',
    },
  }
}

function readPassageEdits(
  instruction: InstructionText,
  verb: Verb,
  targets: Array<ServiceTarget>,
): Array<ServiceEdit> | null {
  const { quotations, text } = instruction
  const quotedLines = getQuotedLines(instruction)
  if (
    targets.every(
      ({ serial, steps }) => isParagraphSerial(serial) && steps.length === 0,
    )
  ) {
    return createRowEdits(verb, targets, readParagraphRows(quotedLines))
  }
  const passage =
    quotedLines.length > 0 ? readPassage(quotedLines) : buildPassage(quotations)
  if (passage.length === 0) return null
  const type = verb === 'inserted' ? 'insertPassage' : 'replacePassage'
  const renumberings = RENUMBERING.test(text)
    ? targets.map(createRenumbering)
    : []
  return [
    ...renumberings,
    ...targets.map((target): ServiceEdit => ({ type, target, passage })),
  ]
}

/** Reads one instruction into edits. Returns none if it concerns only a form or the preamble, and null if it cannot be read. */
export function readServiceEdits(
  instruction: InstructionText,
  levy: ServiceTable['levy'],
): Array<ServiceEdit> | null {
  const { wording, quotations, tables } = instruction
  const location = getLocation(instruction)
  if (OUTSIDE_TABLE.test(location)) return []

  const targets = readTargets(location, levy)
  const verbPhrases = wording.replace(RENUMBERING, '').match(VERB) ?? []
  if (targets.length === 0 || verbPhrases.length > 1) return null

  const wordEdits = tables.length === 0 ? readWordEdits(instruction) : undefined
  if (wordEdits) {
    return targets.flatMap((target) =>
      wordEdits.map((wordEdit) => createWordEdit(target, wordEdit)),
    )
  }

  const verb = (['inserted', 'substituted', 'omitted'] as const).find((each) =>
    verbPhrases[0]?.endsWith(each),
  )
  const editsWords =
    quotations.length > 1 || /\b(?:words?|figures?|portion)\b/.test(wording)
  if (!verb || editsWords || /\bbefore\b/.test(location)) return null
  if (tables.length > 0)
    return createRowEdits(
      verb,
      targets,
      tables.flatMap((table) => readServiceRows(table, levy)),
    )
  if (verb === 'omitted')
    return quotations.length === 0 ? createOmissions(targets) : null
  // Rows whose borders were not found would otherwise be taken for a description.
  if (/relating thereto/.test(wording)) return null
  return readPassageEdits(instruction, verb, targets)
}
