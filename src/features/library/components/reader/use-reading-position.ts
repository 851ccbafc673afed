import { useLocation } from '@tanstack/react-router'
import { useEffect, useState } from 'react'
import { findRowIndex } from '@kardhara/client/library/reader-rows.ts'
import type { ReaderRow } from '@kardhara/client/library/reader-rows.ts'

/** The distance from the top of the window, just beneath the sticky bars, at which a row counts as being read. */
const READING_LINE_PX = 140

function findCurrentRow(rows: Array<ReaderRow>): ReaderRow | undefined {
  let lowIndex = 0
  let highIndex = rows.length
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2)
    const bounds = document
      .getElementById(rows[middleIndex]?.anchor ?? '')
      ?.getClientRects()[0]
    if (bounds && bounds.top <= READING_LINE_PX) lowIndex = middleIndex + 1
    else highIndex = middleIndex
  }
  return rows[lowIndex - 1]
}

export function useCurrentRow(rows: Array<ReaderRow>): ReaderRow | undefined {
  const [currentRow, setCurrentRow] = useState<ReaderRow>()

  useEffect(() => {
    const updateRow = () => setCurrentRow(findCurrentRow(rows))
    const frameId = requestAnimationFrame(updateRow)
    addEventListener('scroll', updateRow, { passive: true })
    return () => {
      cancelAnimationFrame(frameId)
      removeEventListener('scroll', updateRow)
    }
  }, [rows])

  return currentRow
}

/** Briefly highlights the clause that the address names. */
export function useArrivalHighlight(rows: Array<ReaderRow>): void {
  const hash = useLocation({ select: (location) => location.hash })
  const anchor = rows[findRowIndex(rows, hash)]?.anchor

  useEffect(() => {
    const element = anchor && document.getElementById(anchor)
    if (!element) return
    // The router scrolls to an exact anchor, but not to the clause that encloses a missing one.
    if (anchor !== hash) element.scrollIntoView()
    element.toggleAttribute('data-arrived', true)
    return () => element.removeAttribute('data-arrived')
  }, [anchor, hash])
}
