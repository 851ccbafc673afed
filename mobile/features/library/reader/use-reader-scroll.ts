import { findRowIndex } from '@kardhara/client/library/reader-rows.ts'
import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useRef, useState } from 'react'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'
import type { FindMatch } from '@kardhara/client/library/use-find.ts'
import type { FlashListRef } from '@shopify/flash-list'
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native'

export const TAB_STRIP_HEIGHT = 45
/** Where a row is placed, and counts as being read: just beneath the pinned tabs and position line. */
const READING_LINE = 88
/** A match's place in its row is an estimate, so it is shown well clear of the pinned bars. */
const MATCH_LINE = 170
const HIGHLIGHT_DURATION_MS = 2_500
const MAX_RESTORE_ATTEMPTS = 3

interface RowPosition {
  index: number
  /** The distance from the top of the list's viewport to the top of the row. */
  line: number
}

/** Brings the point `offsetRatio` of the way down a row to `line`. */
async function scrollToRow<TItem>(
  list: FlashListRef<TItem> | null,
  index: number,
  line: number,
  offsetRatio = 0,
) {
  await list?.scrollToIndex({ index, animated: false, viewOffset: -line })
  if (offsetRatio === 0) return
  // The row's height was an estimate until the first scroll laid it out.
  const rowHeight = list?.getLayout(index)?.height ?? 0
  await list?.scrollToIndex({
    index,
    animated: false,
    viewOffset: rowHeight * offsetRatio - line,
  })
}

async function restorePosition<TItem>(
  list: FlashListRef<TItem> | null,
  { index, line }: RowPosition,
) {
  // The first attempt can run before a list that was hidden has been measured again.
  for (let attempt = 0; list && attempt < MAX_RESTORE_ATTEMPTS; attempt++) {
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0)
    if (Math.abs(rowTop - list.getAbsoluteLastScrollOffset() - line) < 1) return
    await scrollToRow(list, index, line)
  }
}

/** Scrolls the reader's list to `anchor` and to `activeMatch`, and tracks the row being read. */
export function useReaderScroll<TItem>(
  rows: Array<ReaderRow>,
  anchor: string,
  activeMatch: FindMatch | undefined,
) {
  const listRef = useRef<FlashListRef<TItem>>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const [fadedAnchor, setFadedAnchor] = useState<string>()
  // Null while the header is in view.
  const [currentIndex, setCurrentIndex] = useState<number | null>(null)
  const anchorIndex = findRowIndex(rows, anchor)

  useEffect(() => {
    if (!isLoaded || anchorIndex < 0) return
    void scrollToRow(listRef.current, anchorIndex, READING_LINE - 1)
    const timer = setTimeout(
      () => setFadedAnchor(anchor),
      HIGHLIGHT_DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [isLoaded, anchor, anchorIndex])

  useEffect(() => {
    if (!activeMatch) return
    void scrollToRow(
      listRef.current,
      activeMatch.rowIndex,
      MATCH_LINE,
      activeMatch.offsetRatio,
    )
  }, [activeMatch])

  // Rows may have been laid out again while another screen was on top, as after a change of text size.
  const positionRef = useRef<RowPosition>(null)
  const blurPositionRef = useRef<RowPosition>(null)
  useFocusEffect(
    useCallback(() => {
      const position = blurPositionRef.current
      if (position) void restorePosition(listRef.current, position)
      return () => {
        blurPositionRef.current = positionRef.current
      }
    }, []),
  )

  function trackPosition({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const list = listRef.current
    if (!list) return
    const offset = nativeEvent.contentOffset.y - list.getFirstItemOffset()
    let index = Math.max(0, list.getFirstVisibleIndex())
    while ((list.getLayout(index + 1)?.y ?? Infinity) <= offset + READING_LINE)
      index++
    const line = (list.getLayout(index)?.y ?? 0) - offset
    positionRef.current = offset > -TAB_STRIP_HEIGHT ? { index, line } : null
    setCurrentIndex(positionRef.current?.index ?? null)
  }

  /** Keeps the tabs where they are pinned while the content beneath them is replaced. */
  function scrollToTabs() {
    const list = listRef.current
    if (currentIndex !== null)
      list?.scrollToOffset({
        offset: list.getFirstItemOffset() - TAB_STRIP_HEIGHT,
        animated: false,
      })
  }

  return {
    listProps: {
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onScroll: trackPosition,
    },
    currentIndex,
    highlightedIndex: fadedAnchor === anchor ? -1 : anchorIndex,
    scrollToTabs,
  }
}
