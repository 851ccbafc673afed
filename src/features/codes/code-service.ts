import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import {
  isChapterCode,
  listCodePrefixes,
} from '@kardhara/core/codes/code-tree.ts'
import { findSummariesByPaths } from '../library/summary-store.ts'
import {
  findCodesByParents,
  findCodesByPaths,
  findRulings,
} from './code-store.ts'
import type { CodeDetail, NestedCode } from '@kardhara/core/codes/code-tree.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'
import type { Database } from '#/db/database.ts'

const isChapter = ({ code }: CodeSummary) => isChapterCode(code)

async function findDescendants(
  database: Database,
  parents: ReadonlyArray<CodeSummary>,
): Promise<Array<CodeSummary>> {
  const children = await findCodesByParents(
    database,
    parents.map((parent) => parent.path),
  )
  if (children.length === 0 || parents.some(isChapter)) return children
  return [...children, ...(await findDescendants(database, children))]
}

/** Sorts `codes` into an outline. A sub-heading whose only subdivision is its own "00" item is left out. */
function nestCodes(codes: ReadonlyArray<CodeSummary>): Array<NestedCode> {
  const shownCodes = codes
    .toSorted((a, b) => a.code.localeCompare(b.code))
    .filter(
      ({ code }, index, sorted) =>
        sorted[index + 1]?.code !== `${code}00` ||
        sorted[index + 2]?.code.startsWith(code),
    )
  const shownDigits = new Set(shownCodes.map(({ code }) => code))
  return shownCodes.map((summary) => ({
    ...summary,
    depth: listCodePrefixes(summary.code).filter((prefix) =>
      shownDigits.has(prefix),
    ).length,
  }))
}

/** Returns null for a code that is not in the HSN/SAC list, which may still have rates. */
export async function readCodeDetail(
  database: Database,
  code: string,
): Promise<CodeDetail | null> {
  const path = buildCodePath(code)
  const [[resource], lineage] = await Promise.all([
    findSummariesByPaths(database, [path]),
    findCodesByPaths(
      database,
      [...listCodePrefixes(code), code].map(buildCodePath),
    ),
  ])
  const summary = lineage.find((each) => each.path === path)
  if (!resource || !summary) return null

  const parents = lineage.filter((each) => each !== summary)
  const headingPaths = parents
    .filter((parent) => !isChapter(parent))
    .map((parent) => parent.path)
  const [descendants, rulings] = await Promise.all([
    findDescendants(database, [summary]),
    findRulings(database, path, headingPaths),
  ])
  return {
    ...summary,
    resource,
    parents,
    descendants: nestCodes(descendants),
    rulings,
  }
}
