import { useDeferredValue, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { findMatches } from './text-segments.ts'
import type { ReaderRow } from './reader-rows.ts'

export const MAX_FIND_LENGTH = 100
const MIN_FIND_LENGTH = 2
/** The padding of a table row, as the number of characters that would take the same height. */
const ROW_PADDING_LENGTH = 36

export interface FindMatch {
  rowIndex: number
  /** The position among the matches of that row. */
  matchIndex: number
  /** How far through the row the match lies, from 0 to 1. */
  offsetRatio: number
}

/** Builds a literal pattern that ignores case and the style of quotes, and treats a hyphen as a space. */
export function buildFindPattern(query: string): RegExp | null {
  const text = query.trim()
  if (text.length < MIN_FIND_LENGTH) return null
  const source = text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/[\s–—-]+/g, '[\\s–—-]{1,3}')
    .replace(/['‘’"“”]/g, `['‘’"“”]`)
  return new RegExp(source, 'gi')
}

/** Estimates how far down a table each match lies, taking a row to be as tall as its longest cell. */
function listOffsetRatios(
  tableRows: Array<Array<string>>,
  pattern: RegExp,
): Array<number> {
  const offsets: Array<number> = []
  let totalLength = 0
  for (const cells of tableRows) {
    for (const { start } of cells.flatMap((text) => findMatches(text, pattern)))
      offsets.push(totalLength + start)
    totalLength +=
      ROW_PADDING_LENGTH + Math.max(0, ...cells.map((text) => text.length))
  }
  return offsets.map((offset) => offset / totalLength)
}

export function listFindMatches(
  rows: ReadonlyArray<ReaderRow>,
  pattern: RegExp | null,
): Array<FindMatch> {
  if (!pattern) return []
  return rows.flatMap(({ block }, rowIndex) =>
    listOffsetRatios(
      block.kind === 'table' ? block.rows : [[block.text]],
      pattern,
    ).map((offsetRatio, matchIndex) => ({ rowIndex, matchIndex, offsetRatio })),
  )
}

/** Find within the open text. */
export function useFind(rows: ReadonlyArray<ReaderRow>) {
  const { t } = useTranslation('reader')
  const [isOpen, setIsOpen] = useState(false)
  const [query, setQuery] = useState('')
  const [position, setPosition] = useState(0)

  const deferredQuery = useDeferredValue(isOpen ? query : '')
  const pattern = useMemo(
    () => buildFindPattern(deferredQuery),
    [deferredQuery],
  )
  const matches = useMemo(() => listFindMatches(rows, pattern), [rows, pattern])
  const hasMatches = matches.length > 0
  const summary = hasMatches
    ? t('find.position', { position: position + 1, total: matches.length })
    : t('find.none')

  return {
    isOpen,
    setIsOpen,
    query,
    changeQuery: (text: string) => {
      setQuery(text)
      setPosition(0)
    },
    pattern,
    hasMatches,
    activeMatch: matches[position],
    summary: pattern ? summary : '',
    moveBy: (step: 1 | -1) => {
      if (hasMatches)
        setPosition((position + step + matches.length) % matches.length)
    },
  }
}

export type Find = ReturnType<typeof useFind>
