import { findRowIndex } from '@kardhara/client/library/reader-rows.ts'
import { useEffect, useRef, useState } from 'react'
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

/** Brings the point `offsetRatio` of the way down a row to `line`. */
async function scrollToRow<TItem>(
  list: FlashListRef<TItem> | null,
  index: number,
  line: number,
  offsetRatio = 0,
) {
  // The first scroll lays out the row and its neighbours, whose heights were estimates until then.
  await list?.scrollToIndex({ index, animated: false, viewOffset: -line })
  const rowHeight = list?.getLayout(index)?.height ?? 0
  await list?.scrollToIndex({
    index,
    viewOffset: rowHeight * offsetRatio - line,
  })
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

  function trackPosition({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const list = listRef.current
    if (!list) return
    const offset = nativeEvent.contentOffset.y - list.getFirstItemOffset()
    let index = Math.max(0, list.getFirstVisibleIndex())
    while ((list.getLayout(index + 1)?.y ?? Infinity) <= offset + READING_LINE)
      index++
    setCurrentIndex(offset > -TAB_STRIP_HEIGHT ? index : null)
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
