import { appendAnchor, splitAnchor } from '@kardhara/core/citations/paths.ts'
import {
  getResultHref,
  splitHighlights,
} from '@kardhara/core/search/search-results.ts'
import { formatNumberAfterBadge } from './resource-labels.ts'
import type {
  OutlineChapter,
  OutlineProvision,
} from '@kardhara/core/library/resource-detail.ts'
import type { DisplayStatus } from '@kardhara/core/library/resource.ts'
import type {
  SearchResult,
  TextSegment,
} from '@kardhara/core/search/search-results.ts'

interface BaseRow {
  key: string
  label: string
  title: string
  /** Undefined for a row that cannot be expanded. */
  isExpanded?: boolean
}

export interface ChapterRow extends BaseRow {
  kind: 'chapter'
  /** "16–21", or "" for the schedules. */
  range: string
}

export interface ProvisionRow extends BaseRow {
  kind: 'provision' | 'clause'
  path: string
  /** Absent for a provision that is simply in force. */
  status?: DisplayStatus
  snippet?: Array<TextSegment>
}

export type OutlineRow = ChapterRow | ProvisionRow

function buildChapterRow({
  label,
  title,
  provisions,
}: OutlineChapter): ChapterRow {
  const numbers = provisions
    .map(formatNumberAfterBadge)
    .filter((number) => /^\d/.test(number))
  const range = [...new Set([numbers[0], numbers.at(-1)])].join('–')
  return { kind: 'chapter', key: label, label, title, range }
}

function buildProvisionRow(provision: OutlineProvision): ProvisionRow {
  const { path, title, displayStatus } = provision
  return {
    kind: 'provision',
    key: path,
    path,
    label: formatNumberAfterBadge(provision).replace(
      /^(?:The )?Schedule ?/,
      '',
    ),
    title,
    status: displayStatus === 'in_force' ? undefined : displayStatus,
  }
}

/** Flattens the tree to the rows that are visible when `expandedKeys` are expanded. */
export function buildTreeRows(
  chapters: Array<OutlineChapter>,
  expandedKeys: ReadonlySet<string>,
): Array<OutlineRow> {
  function buildProvisionRows(
    provision: OutlineProvision,
  ): Array<ProvisionRow> {
    const isExpanded =
      provision.clauses.length > 0
        ? expandedKeys.has(provision.path)
        : undefined
    const clauseRows = (isExpanded ? provision.clauses : []).map<ProvisionRow>(
      ({ anchor, label, excerpt }) => {
        const path = appendAnchor(provision.path, anchor)
        return { kind: 'clause', key: path, path, label, title: excerpt }
      },
    )
    return [{ ...buildProvisionRow(provision), isExpanded }, ...clauseRows]
  }

  return chapters.flatMap((chapter) => {
    const isExpanded = expandedKeys.has(chapter.label)
    return [
      { ...buildChapterRow(chapter), isExpanded },
      ...(isExpanded ? chapter.provisions.flatMap(buildProvisionRows) : []),
    ]
  })
}

function matchesHeading(provision: OutlineProvision, query: string): boolean {
  const headingWords = `${provision.number} ${provision.title}`
    .toLowerCase()
    .split(/\W+/)
  const queryWords = query.toLowerCase().match(/\w+/g)
  return (
    queryWords?.every((word) =>
      headingWords.some((headingWord) => headingWord.startsWith(word)),
    ) ?? false
  )
}

/** Lists `results`, then the provisions whose heading matches `query`, under their chapters. The best match leads. */
export function buildSearchRows(
  chapters: Array<OutlineChapter>,
  query: string,
  results: ReadonlyArray<SearchResult>,
): Array<OutlineRow> {
  const ranksByPath = new Map(
    results.map((result, rank) => [splitAnchor(result.path).path, rank]),
  )
  const getRank = (provision?: OutlineProvision) =>
    ranksByPath.get(provision?.path ?? '') ?? results.length

  function buildMatchRow(provision: OutlineProvision): ProvisionRow {
    const result = results[getRank(provision)]
    return {
      ...buildProvisionRow(provision),
      ...(result && {
        path: getResultHref(result),
        snippet: splitHighlights(result.snippet, result.snippetHighlights),
      }),
    }
  }

  return chapters
    .map((chapter) => ({
      chapter,
      matches: chapter.provisions
        .filter(
          (provision) =>
            ranksByPath.has(provision.path) || matchesHeading(provision, query),
        )
        .sort((left, right) => getRank(left) - getRank(right)),
    }))
    .filter(({ matches }) => matches.length > 0)
    .sort((left, right) => getRank(left.matches[0]) - getRank(right.matches[0]))
    .flatMap(({ chapter, matches }) => [
      buildChapterRow(chapter),
      ...matches.map(buildMatchRow),
    ])
}
