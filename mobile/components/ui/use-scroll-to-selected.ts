import { useEffect, useRef } from 'react'

import type { LayoutChangeEvent, ScrollView } from 'react-native'

/** Leaves part of the previous item in view, as a hint that the row scrolls. */
const SELECTED_ITEM_INSET = 72

/** Scrolls a horizontal `ScrollView` to the item for `selectedValue`. Each item passes its `onLayout` event to `recordLayout`. */
export function useScrollToSelected<TValue>(selectedValue: TValue) {
  const scrollRef = useRef<ScrollView>(null)
  const offsetsRef = useRef(new Map<TValue, number>())

  useEffect(() => {
    const x = offsetsRef.current.get(selectedValue)
    if (x !== undefined) scrollRef.current?.scrollTo({ x, animated: true })
  }, [selectedValue])

  function recordLayout(value: TValue, { nativeEvent }: LayoutChangeEvent) {
    const x = Math.max(0, nativeEvent.layout.x - SELECTED_ITEM_INSET)
    offsetsRef.current.set(value, x)
    if (value === selectedValue)
      scrollRef.current?.scrollTo({ x, animated: false })
  }

  return { scrollRef, recordLayout }
}
