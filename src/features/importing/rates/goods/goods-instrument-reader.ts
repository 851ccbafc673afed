import { UNKNOWN_SCOPE } from '#/features/rates/replay/replay-types.ts'
import { readDocumentContent } from '../../source/pdf-tables.ts'
import { splitInstructions } from '../instruction-splitter.ts'
import { GOODS_CORRECTIONS } from './goods-corrections.ts'
import { readGoodsInstruction } from './goods-instruction-reader.ts'
import { readGoodsTable } from './goods-table-reader.ts'
import type {
  GoodsEdit,
  GoodsTable,
} from '#/features/rates/goods/goods-table.ts'
import type {
  InstrumentContent,
  RateInstruction,
} from '#/features/rates/table-kind.ts'
import type { ImportedResource } from '../../imported-resource.ts'
import type { PageContent } from '../../source/pdf-tables.ts'
import type { PdfPage } from '../../source/source-file.ts'

/** Reads a goods or cess table, or the instructions of a notification that may amend one. */
export function readGoodsInstrument(
  pages: ReadonlyArray<PdfPage>,
  document: ImportedResource,
  levy: GoodsTable['levy'],
): InstrumentContent<GoodsTable, GoodsEdit> {
  const content = readDocumentContent(pages)
  const targetPaths = document.links
    .filter(({ relation }) => relation === 'amends')
    .map(({ path }) => path)
  if (targetPaths.length > 0) {
    return {
      table: null,
      tableFaults: [],
      instructions: readInstructions(content, document, targetPaths),
    }
  }
  const reading = readGoodsTable(content, levy)
  return {
    table: reading?.table ?? null,
    tableFaults: reading?.faults ?? [],
    instructions: [],
  }
}

function readInstructions(
  content: Array<PageContent>,
  { path, issuedOn }: ImportedResource,
  targetPaths: Array<string>,
): Array<RateInstruction<GoodsEdit>> {
  const texts = splitInstructions(content)
  const [targetPath, ...otherTargetPaths] = targetPaths
  if (!targetPath || otherTargetPaths.length > 0 || texts.length === 0) {
    const text = texts.map((each) => each.text).join('\n')
    return targetPaths.map((each) => ({
      clause: '',
      text,
      targetPath: each,
      effectiveFrom: null,
      edits: null,
      scope: UNKNOWN_SCOPE,
    }))
  }
  const corrections = GOODS_CORRECTIONS.filter(
    ({ notificationPath, corrigendumDate }) =>
      corrigendumDate
        ? path.startsWith(`${notificationPath}/`) &&
          corrigendumDate === issuedOn
        : notificationPath === path,
  )
  return texts.map((text) =>
    readGoodsInstruction(
      text,
      targetPath,
      corrections.find(({ clauses }) => clauses.includes(text.clause)),
    ),
  )
}
