import type { Canvas } from '@napi-rs/canvas'
import type { PdfPage } from './source-file.ts'

interface ScanCandidate {
  pageIndex: number
  page: PdfPage
  /** The length of the usable text that the page already has. */
  textLength: number
}

/** A scan may still carry a file number or a signature stamp as real text. */
const MAX_STAMP_TEXT_LENGTH = 200
const MIN_GARBLED_TEXT_LENGTH = 500
const MIN_RECOGNIZED_TEXT_LENGTH = 40
const MIN_DARK_PIXEL_SHARE = 0.002
/** Twice what one character of body text covers. */
const DARK_PIXEL_SHARE_PER_CHARACTER = 0.00005

export function joinPageText(pages: ReadonlyArray<PdfPage>): string {
  return pages.flatMap((page) => page.items.map((item) => item.text)).join(' ')
}

/** Fonts without a character map decode to text with no real word in it. */
function isGarbled(text: string): boolean {
  return (
    text.length > MIN_GARBLED_TEXT_LENGTH &&
    !/\b(?:the|and|tax)\b|\p{Script=Devanagari}/iu.test(text)
  )
}

export function findScanCandidates(
  pages: Array<PdfPage>,
): Array<ScanCandidate> {
  const hasUsableText = !isGarbled(joinPageText(pages))
  return pages
    .map((page, pageIndex) => ({
      pageIndex,
      page,
      textLength: hasUsableText ? joinPageText([page]).length : 0,
    }))
    .filter(({ textLength }) => textLength <= MAX_STAMP_TEXT_LENGTH)
}

/** True when the rendered page is darker than `textLength` characters can account for. */
export function hasUnreadInk(canvas: Canvas, textLength: number): boolean {
  const pixels = canvas.data()
  let darkPixelCount = 0
  for (let index = 0; index < pixels.length; index += 4) {
    if ((pixels[index] ?? 255) < 128) darkPixelCount += 1
  }
  const expectedShare =
    MIN_DARK_PIXEL_SHARE + textLength * DARK_PIXEL_SHARE_PER_CHARACTER
  return darkPixelCount > canvas.width * canvas.height * expectedShare
}

/** A chart or a blank form has ink too, but OCR finds little more in it than its text layer holds. */
export function isBetterReading(
  recognizedPage: PdfPage,
  textLength: number,
): boolean {
  return (
    joinPageText([recognizedPage]).length >
    2 * textLength + MIN_RECOGNIZED_TEXT_LENGTH
  )
}
