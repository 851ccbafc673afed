import { createRequire } from 'node:module'
import path from 'node:path'
import {
  AnnotationMode,
  Util,
  VerbosityLevel,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs'
import { FileRefusedError } from '../imported-resource.ts'
import { extractRulings } from './pdf-rulings.ts'
import type {
  PDFDocumentProxy,
  PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { PdfPage, TextItem } from './source-file.ts'

export const MAX_PDF_PAGE_COUNT = 2000

/** Text at a steeper angle, short of vertical, is a watermark. */
const MAX_TEXT_SLOPE = 0.3

const pdfjsDirectory = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
)

/**
 * Opens `bytes` as a PDF. The caller must `destroy()` the document.
 * Images of more than `maxImageSize` pixels are skipped; -1 means no limit.
 */
export async function openPdfDocument(
  bytes: Uint8Array,
  maxImageSize = -1,
): Promise<PDFDocumentProxy> {
  const task = getDocument({
    // pdf.js detaches the buffer that it is given.
    data: new Uint8Array(bytes),
    cMapUrl: `${pdfjsDirectory}/cmaps/`,
    standardFontDataUrl: `${pdfjsDirectory}/standard_fonts/`,
    wasmUrl: `${pdfjsDirectory}/wasm/`,
    isEvalSupported: false,
    maxImageSize,
    verbosity: VerbosityLevel.ERRORS,
  })
  const document = await task.promise.catch(async (cause: unknown) => {
    await task.destroy()
    throw createRefusal(cause)
  })
  if (document.numPages > MAX_PDF_PAGE_COUNT) {
    await document.destroy()
    throw new FileRefusedError(
      `The PDF has ${document.numPages} pages, and the limit is ${MAX_PDF_PAGE_COUNT}.`,
    )
  }
  return document
}

/** Decodes the text and the drawn lines of every page. */
export async function decodePdf(bytes: Uint8Array): Promise<Array<PdfPage>> {
  const document = await openPdfDocument(bytes, 0)
  try {
    const pages: Array<PdfPage> = []
    for (let number = 1; number <= document.numPages; number++) {
      pages.push(await decodePage(await document.getPage(number)))
    }
    return pages
  } catch (cause) {
    throw createRefusal(cause)
  } finally {
    await document.destroy()
  }
}

function createRefusal(cause: unknown): FileRefusedError {
  const isEncrypted =
    cause instanceof Error && cause.name === 'PasswordException'
  return new FileRefusedError(
    isEncrypted
      ? 'The PDF is encrypted and needs a password.'
      : 'The PDF is corrupt or incomplete.',
    { cause },
  )
}

async function decodePage(page: PDFPageProxy): Promise<PdfPage> {
  const { width, height, transform } = page.getViewport({ scale: 1 })
  const items = await extractTextItems(page, transform)
  const operators = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  })
  const rulings = extractRulings(operators, transform)
  page.cleanup()
  return { width, height, items, rulings, isMachineRead: false }
}

async function extractTextItems(
  page: PDFPageProxy,
  pageTransform: Array<number>,
): Promise<Array<TextItem>> {
  const items: Array<TextItem> = []
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item) || item.str === '') continue
    // Unmapped glyphs decode to control characters, and PostgreSQL rejects NUL.
    const text = item.str.replace(/\p{Cc}/gu, ' ')
    if (text.trim() === '') {
      const previous = items.at(-1)
      if (previous) previous.text = `${previous.text.trimEnd()} `
      continue
    }
    const [a = 0, b = 0, c = 0, d = 0, x = 0, y = 0]: Array<number> =
      Util.transform(pageTransform, item.transform)
    const slope = Math.abs(b / a)
    if (slope > MAX_TEXT_SLOPE && slope < 1 / MAX_TEXT_SLOPE) continue
    items.push({
      text,
      x,
      y,
      width: item.width,
      // The height across the baseline, which a synthetic italic's skew leaves unchanged.
      fontSize: Math.abs(a * d - b * c) / (Math.hypot(a, b) || 1),
      fontName: item.fontName,
    })
  }
  return items
}
