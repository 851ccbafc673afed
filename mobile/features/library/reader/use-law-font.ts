import { useAppearance } from '@kardhara/client/shell/use-appearance.ts'
import { LAW_TEXT_SCALES, PHONE_SCALES } from '@kardhara/tokens/scales.ts'

const INDENT_WIDTH = 16
/** Deeper levels get a guide line instead of more indentation. */
export const MAX_INDENT_DEPTH = 3

export function getIndent(depth = 0): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * INDENT_WIDTH
}

/** The size and typeface that the reader chose for the law's text. */
export function useLawFont() {
  const { textSize, typeface } = useAppearance().appearance
  const { fontSize, lineHeight } = PHONE_SCALES.text.law
  const scale = LAW_TEXT_SCALES[textSize]
  return {
    style: {
      fontSize: Math.round(fontSize * scale),
      lineHeight: Math.round(lineHeight * scale),
    },
    regularClassName: typeface === 'serif' ? 'font-serif' : 'font-sans',
    boldClassName:
      typeface === 'serif' ? 'font-serif-semibold' : 'font-semibold',
  }
}
