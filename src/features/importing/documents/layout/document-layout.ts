import type { TableBlock } from '@kardhara/core/library/blocks.ts'

/** A line of a PDF or text file, reduced to the cues that decide where paragraphs break. */
export interface DocumentLine {
  kind: 'line'
  text: string
  /** More space than usual stands above the line. */
  isAfterGap: boolean
  /** The next line's first word would have fitted on this line. */
  isShort: boolean
  /** None of the line's words is in the body font. */
  isEmphasized: boolean
  /** The font size as a multiple of the body's. */
  fontScale: number
}

export type DocumentPart = DocumentLine | TableBlock

export interface DocumentLayout {
  parts: Array<DocumentPart>
  isMachineRead: boolean
}

export function getLineText(part: DocumentPart | undefined): string {
  return part?.kind === 'line' ? part.text : ''
}

export function joinLineTexts(
  parts: ReadonlyArray<DocumentPart>,
  separator = ' ',
): string {
  return parts.map(getLineText).join(separator)
}

/** Returns the index of the first of `maxCount` leading parts that matches `pattern`, or -1. */
export function findLineIndex(
  parts: ReadonlyArray<DocumentPart>,
  pattern: RegExp,
  maxCount = parts.length,
): number {
  return parts
    .slice(0, maxCount)
    .findIndex((part) => pattern.test(getLineText(part)))
}
