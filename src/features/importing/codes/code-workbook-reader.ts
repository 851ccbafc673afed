import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import { listCodePrefixes } from '@kardhara/core/codes/code-tree.ts'
import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import { FileRefusedError } from '../imported-resource.ts'
import { buildCodeTitle, cleanDescription } from './code-descriptions.ts'
import { repairCodeRows } from './code-repair.ts'
import { readCodeRows } from './code-rows.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { SourceFile } from '../source/source-file.ts'
import type { CodeRow } from './code-rows.ts'

/** The portal marks an omitted heading with the word or with a dash. A tariff item with a dash still exists. */
function isOmitted({ code, description }: CodeRow): boolean {
  return (
    /^\W*omitted\W*$/i.test(description) ||
    (description === '' && code.length <= 4)
  )
}

function buildResource(
  { code, description }: CodeRow,
  ancestors: ReadonlyArray<CodeRow>,
): ImportedResource {
  const kind = getCodeKind(code)
  const parent = ancestors.at(-1)
  // Chapter titles are too wide to explain a code, and service descriptions are complete.
  const titleAncestors =
    kind === 'sac' ? [] : ancestors.filter((row) => row.code.length > 2)
  const title = buildCodeTitle([
    ...titleAncestors.map((row) => row.description),
    description,
  ])
  return {
    path: buildCodePath(code),
    type: 'hsn_sac',
    number: code,
    title: title || code,
    blocks: [{ kind: 'paragraph', text: description || title || code }],
    issuedOn: null,
    issuer: null,
    links: [],
    amendmentNotes: [],
    series: kind,
    sortOrder: Number(code.padEnd(8, '0')),
    contextHeadings: ancestors.map((row) => row.description).filter(Boolean),
    ...(parent && { parentPath: `/codes/${parent.code}` }),
  }
}

/** Reads the GST portal's HSN/SAC workbook into a tree of codes, parents first. */
export function readCodeWorkbook(
  source: SourceFile,
): Array<ImportedResource> | undefined {
  const rows = readCodeRows(source)
  if (!rows) return undefined

  const rowsByCode = new Map<string, CodeRow>()
  for (const { code, description } of repairCodeRows(rows)) {
    const heading =
      getCodeKind(code) === 'sac' ? undefined : rowsByCode.get(code.slice(0, 4))
    const row = {
      code,
      description: cleanDescription(description, heading?.description),
    }
    if (!isOmitted(row)) rowsByCode.set(code, row)
  }
  if (rows.every((row) => row.description === '')) {
    throw new FileRefusedError(
      'The HSN/SAC workbook has no row with both a code and a description.',
    )
  }

  return [...rowsByCode.values()].map((row) =>
    buildResource(
      row,
      listCodePrefixes(row.code).flatMap(
        (prefix) => rowsByCode.get(prefix) ?? [],
      ),
    ),
  )
}
