import { isPageMark } from './page-furniture.ts'
import { getQuantile } from './statistics.ts'
import { cleanText, removeScanMarks } from './text-cleaning.ts'
import type { DocumentLayout, DocumentLine } from './document-layout.ts'

/** Character counts only approximate widths, so a line must fall well short. */
const SHORT_LINE_FRACTION = 0.7
const MIN_SCAN_MARK_COUNT = 2

/** A page number, or what OCR made of a stamp or a number in the gutter. */
function isFragment(text: string): boolean {
  return text.length < 12 && !/[a-z]{3}|\d{4}|^(?:to|no)\b/i.test(text)
}

export function readTextLayout(text: string): DocumentLayout {
  const lines: Array<{ text: string; isAfterGap: boolean }> = []
  let scanMarkCount = 0
  let isAfterGap = false
  for (const rawText of text.split('\n').map(cleanText)) {
    const lineText = removeScanMarks(rawText)
    if (lineText !== rawText) scanMarkCount += 1
    if (rawText === '') {
      isAfterGap = true
    } else if (!isPageMark(lineText) && !isFragment(lineText)) {
      lines.push({ text: lineText, isAfterGap })
      isAfterGap = false
    }
  }

  const fullLength = getQuantile(
    lines.map((line) => line.text.length),
    0.8,
  )
  return {
    parts: lines.map((line): DocumentLine => ({
      ...line,
      kind: 'line',
      isShort: line.text.length < fullLength * SHORT_LINE_FRACTION,
      isEmphasized: false,
      fontScale: 1,
    })),
    isMachineRead: scanMarkCount >= MIN_SCAN_MARK_COUNT,
  }
}
