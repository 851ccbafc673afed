import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { parseServiceCodes } from '#/features/rates/services/service-cells.ts'
import { formatPassage } from '#/features/rates/services/service-table.ts'
import { joinLines } from '../../source/pdf-lines.ts'
import { readDocumentContent } from '../../source/pdf-tables.ts'
import { maskQuotations } from '../instruction-quotations.ts'
import { splitInstructions } from '../instruction-splitter.ts'
import {
  INDIRECT_TARGETS,
  SERVICE_CORRECTIONS,
  correctEdits,
} from './service-corrections.ts'
import { getLocation, readServiceEdits } from './service-edit-reader.ts'
import { readServiceTable } from './service-table-reader.ts'
import { readSerials } from './service-target-reader.ts'
import type {
  ServiceEdit,
  ServiceTable,
} from '#/features/rates/services/service-table.ts'
import type {
  InstructionScope,
  InstrumentContent,
} from '#/features/rates/table-kind.ts'
import type { ImportedResource } from '../../imported-resource.ts'
import type { PageContent } from '../../source/pdf-tables.ts'
import type { PdfPage } from '../../source/source-file.ts'
import type { InstructionText } from '../instruction-splitter.ts'

type DocumentIdentity = Pick<ImportedResource, 'path' | 'issuedOn' | 'links'>

const PRINCIPALS: Record<string, { path: string; levy: ServiceTable['levy'] }> =
  {
    '11/2017': { path: '/notifications/central-tax-rate/2017/11', levy: 'gst' },
    '12/2017': { path: '/notifications/central-tax-rate/2017/12', levy: 'gst' },
    '13/2017': {
      path: '/notifications/central-tax-rate/2017/13',
      levy: 'reverse_charge',
    },
  }

/** It changes no rate figure and uses the same serials, so it can stand in for 6/2023-Central Tax (Rate). */
const INTEGRATED_TWIN_PATH = '/notifications/integrated-tax-rate/2023/6'

/** Under section 11(3) the preamble itself is the instruction. */
const PREAMBLE_INSERTION =
  /hereby inserts (?:the )?following Explanation (in the said notification.{0,200}?)namely/

/** Returns "11/2017" for the path of that Central Tax (Rate) notification, and "" for any other kind of path. */
function getNotificationNumber(path: string): string {
  const match = /^\/notifications\/central-tax-rate\/(\d{4})\/(\d+)$/.exec(path)
  return match ? `${match[2]}/${match[1]}` : ''
}

function readContent(pages: ReadonlyArray<PdfPage>): Array<PageContent> {
  const normalizedPages = pages.map((page) => ({
    ...page,
    items: page.items.map((item) => ({
      ...item,
      text: item.text.replaceAll('„', '“').replace(/‟|’’/g, '”'),
    })),
  }))
  // An item's row has an empty serial cell too, so `readPrintedRows` decides what continues.
  return readDocumentContent(normalizedPages, {
    isContinuationRow: () => false,
  })
}

/** Removes quoted column and annexure titles, which are not operands, and the Gazette's page and line numbers. */
function removeRedundantPhrases(instruction: InstructionText): InstructionText {
  const text = joinLines(
    instruction.parts
      .filter((part) => part.kind === 'line')
      .filter((line) => !/^\(\d\)$/.test(line.text)),
  )
    .replace(
      /in the heading “[\w ]{1,40}[”“]|(?:at page|in (?:the )?line) (?:number )?\d+/g,
      '',
    )
    .replace(/(?<=in the )“(Annexure[^”]{0,60})”/, '$1')
  return { ...instruction, ...maskQuotations(text) }
}

function listInstructionTexts(
  content: ReadonlyArray<PageContent>,
): Array<InstructionText> {
  const instructions = splitInstructions(content).map(removeRedundantPhrases)
  const location = PREAMBLE_INSERTION.exec(
    joinLines(content.filter((part) => part.kind === 'line')),
  )?.[1]
  if (!location) return instructions
  const wording = `${location} the following shall be inserted`
  return instructions.map((instruction, index) =>
    index === 0
      ? {
          ...instruction,
          wording,
          quotations: [],
          text: `${wording}: ${instruction.text}`,
        }
      : instruction,
  )
}

/** OCR confuses digits, so an editor must confirm a rate that comes from a scan. */
function setsRateFigure(edit: ServiceEdit): boolean {
  return 'rows' in edit
    ? edit.rows.some((row) => /\d/.test(formatPassage(row.cells.rate)))
    : edit.target.column === 'rate'
}

function readScope(
  instruction: InstructionText,
  edits: Array<ServiceEdit> | null,
): InstructionScope {
  if (edits?.length === 0) return { schedule: null, serials: [], codes: [] }
  const location = getLocation(instruction)
  const serials = readSerials(location)
  const coverage = parseServiceCodes(instruction.text)
  const codes = [
    ...(coverage?.codes ?? []),
    ...(coverage?.codeScope === 'any' ? ['99'] : []),
  ]
  if (codes.length > 0 && /after (?:serial|Sl?\.)/.test(location))
    return { schedule: null, serials: [], codes }
  const isRange = /\d[A-Z]* to \d/.test(location)
  return {
    schedule: null,
    serials: serials.length === 0 || isRange ? null : serials,
    codes,
  }
}

/** Reads 11, 12 or 13/2017-Central Tax (Rate), or a notification or corrigendum that changes one of them. */
export function readServiceInstrument(
  pages: ReadonlyArray<PdfPage>,
  document: DocumentIdentity,
): InstrumentContent<ServiceTable, ServiceEdit> | undefined {
  const ownNumber = getNotificationNumber(document.path)
  const principal = PRINCIPALS[ownNumber]
  if (principal)
    return {
      ...readServiceTable(readContent(pages), principal.levy),
      instructions: [],
    }

  const amendedNumbers = document.links
    .filter((link) => link.relation === 'amends')
    .map((link) => getNotificationNumber(link.path))
  const source = ownNumber || `${amendedNumbers[0]} ${document.issuedOn}`
  const targetNumber =
    document.path === INTEGRATED_TWIN_PATH
      ? '11/2017'
      : (INDIRECT_TARGETS[source] ??
        amendedNumbers.find((number) => number in PRINCIPALS))
  const target = PRINCIPALS[targetNumber ?? '']
  if (!target) return undefined

  const isMachineRead = pages.some((page) => page.isMachineRead)
  const instructions = listInstructionTexts(readContent(pages)).map(
    (instruction) => {
      const { clause, context, wording, text } = instruction
      const correction = SERVICE_CORRECTIONS.find(
        (row) => row.source === source && row.clause === clause,
      )
      const readEdits = readServiceEdits(instruction, target.levy)
      const trustedEdits =
        isMachineRead && readEdits?.some(setsRateFigure) ? null : readEdits
      const edits = correction
        ? correctEdits(trustedEdits, correction)
        : trustedEdits
      const ownStart = [
        ...[...context, wording]
          .join(' ')
          .matchAll(/with effect from (.{0,40})/g),
      ].at(-1)?.[1]
      return {
        clause,
        text,
        targetPath: target.path,
        effectiveFrom:
          correction?.effectiveFrom ?? parseDate(ownStart ?? '') ?? null,
        edits,
        scope: readScope(instruction, edits),
      }
    },
  )
  return { table: null, instructions, tableFaults: [] }
}
