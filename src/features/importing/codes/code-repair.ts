import {
  listCodePrefixes,
  restoreLeadingZero,
} from '@kardhara/core/codes/code-tree.ts'
import type { CodeRow } from './code-rows.ts'

const HEADING_LENGTH = 4
const TARIFF_ITEM_LENGTH = 8

/** A list with this share of subdivided headings is taken to be the complete tariff. */
const COMPLETE_TARIFF_SHARE = 0.95

/**
 * Restores the leading zero of chapters 01 to 09. An odd digit count reveals the
 * loss. The tariff's five- and seven-digit levels become even ("08011" as "8011"),
 * and are recognised by having subdivisions or a heading only when padded.
 */
function restoreLeadingZeros(rows: ReadonlyArray<CodeRow>): Array<CodeRow> {
  const paddedRows = rows.map((row) => ({
    ...row,
    code: restoreLeadingZero(row.code),
  }))
  const codes = new Set(paddedRows.map((row) => row.code))
  const hasHeading = (code: string) => codes.has(code.slice(0, HEADING_LENGTH))
  const subdividedCodes = new Set<string>()

  for (const row of paddedRows.toSorted(
    (a, b) => b.code.length - a.code.length,
  )) {
    const padded = `0${row.code}`
    const isLeaf =
      row.code.length >= HEADING_LENGTH &&
      row.code.length < TARIFF_ITEM_LENGTH &&
      !subdividedCodes.has(row.code)
    const fitsWhenPadded =
      subdividedCodes.has(padded) ||
      (!hasHeading(row.code) && hasHeading(padded))
    if (isLeaf && fitsWhenPadded) row.code = padded
    for (const prefix of listCodePrefixes(row.code)) subdividedCodes.add(prefix)
  }
  return paddedRows
}

/** The tariff subdivides every heading, so a bare one in a complete list is a test row or a typo. */
function removeStrayHeadings(rows: ReadonlyArray<CodeRow>): Array<CodeRow> {
  const subdividedCodes = new Set(
    rows.flatMap((row) => listCodePrefixes(row.code)),
  )
  const headings = rows.filter(
    ({ code }) => code.length === HEADING_LENGTH && !code.startsWith('99'),
  )
  const bareHeadings = new Set(
    headings.filter((row) => !subdividedCodes.has(row.code)),
  )
  const isComplete =
    1 - bareHeadings.size / headings.length >= COMPLETE_TARIFF_SHARE
  return rows.filter(
    (row) =>
      !(
        bareHeadings.has(row) &&
        (isComplete || /\btest$/i.test(row.description))
      ),
  )
}

/** Returns one row a code, in code order. Of two rows with one code, the first is kept. */
export function repairCodeRows(rows: ReadonlyArray<CodeRow>): Array<CodeRow> {
  return removeStrayHeadings(restoreLeadingZeros(rows))
    .sort((a, b) => Number(a.code > b.code) - Number(a.code < b.code))
    .filter(
      (row, index, sortedRows) => row.code !== sortedRows[index - 1]?.code,
    )
}
