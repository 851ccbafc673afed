import { createRequire } from 'node:module'
import path from 'node:path'
import { createCanvas } from '@napi-rs/canvas'
import tesseract from 'tesseract.js'
import { FileRefusedError } from '../imported-resource.ts'
import { repairOrdinals } from './ocr-repair.ts'
import { openPdfDocument } from './pdf-decoder.ts'
import {
  findScanCandidates,
  hasUnreadInk,
  isBetterReading,
} from './scan-detection.ts'
import { eraseScanRulings } from './scan-rulings.ts'
import type { Canvas } from '@napi-rs/canvas'
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'
import type { PdfPage, TextItem } from './source-file.ts'

export const MAX_SCANNED_PAGE_COUNT = 200

/** About 220 dpi for A4. A fixed size bounds memory whatever size the page declares. */
const IMAGE_LONG_SIDE = 2600
const MAX_EMBEDDED_IMAGE_PIXELS = 64_000_000
/** Tesseract's scale is 0 to 100. Pictures and other scripts score below this. */
const MIN_LINE_CONFIDENCE = 55

const languageDataDirectory = path.join(
  path.dirname(
    createRequire(import.meta.url).resolve('@tesseract.js-data/eng'),
  ),
  '4.0.0_best_int',
)

async function renderPage(page: PDFPageProxy, scale: number): Promise<Canvas> {
  const viewport = page.getViewport({ scale })
  const canvas = createCanvas(
    Math.ceil(viewport.width),
    Math.ceil(viewport.height),
  )
  await page.render({
    // pdf.js draws on @napi-rs/canvas under Node, but declares the DOM type.
    canvas: canvas as unknown as HTMLCanvasElement,
    viewport,
  }).promise
  page.cleanup()
  return canvas
}

function createTextItems(line: tesseract.Line, scale: number): Array<TextItem> {
  // Table borders and the paper's edge are read as bars.
  const words = line.words.filter((word) => !/^[|_~]+$/.test(word.text))
  const texts = repairOrdinals(words.map((word) => word.text).join(' ')).split(
    ' ',
  )
  return words.map(({ bbox }, index) => ({
    text: `${texts[index]} `,
    x: bbox.x0 / scale,
    y: (line.baseline.y0 + line.baseline.y1) / 2 / scale,
    width: (bbox.x1 - bbox.x0) / scale,
    fontSize: line.rowAttributes.rowHeight / scale,
    fontName: 'ocr',
  }))
}

async function recognizeItems(
  worker: tesseract.Worker,
  canvas: Canvas,
  scale: number,
): Promise<Array<TextItem>> {
  const image = await canvas.encode('jpeg', 95)
  // Requesting `debug` output keeps Tesseract's diagnostics off the console.
  const { data } = await worker.recognize(
    image,
    {},
    { blocks: true, debug: true },
  )
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
    .flatMap((line) => createTextItems(line, scale))
}

/** Returns `pages` with OCR text in each page that has ink but no text layer. */
export async function recognizeScannedPages(
  bytes: Uint8Array,
  pages: Array<PdfPage>,
): Promise<Array<PdfPage>> {
  const scans = findScanCandidates(pages)
  if (scans.length === 0) return pages
  if (scans.length > MAX_SCANNED_PAGE_COUNT) {
    throw new FileRefusedError(
      `The PDF has ${scans.length} scanned pages, and the limit is ${MAX_SCANNED_PAGE_COUNT}.`,
    )
  }

  const recognizedPages = [...pages]
  const document = await openPdfDocument(bytes, MAX_EMBEDDED_IMAGE_PIXELS)
  let worker: tesseract.Worker | undefined
  try {
    for (const { pageIndex, page, textLength } of scans) {
      const scale = IMAGE_LONG_SIDE / Math.max(page.width, page.height)
      const pdfPage = await document.getPage(pageIndex + 1)
      const canvas = await renderPage(pdfPage, scale)
      if (!hasUnreadInk(canvas, textLength)) continue
      worker ??= await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
        langPath: languageDataDirectory,
        cacheMethod: 'none',
      })
      const rulings = eraseScanRulings(canvas, scale)
      const items = await recognizeItems(worker, canvas, scale)
      const recognizedPage = { ...page, items, rulings, isMachineRead: true }
      if (isBetterReading(recognizedPage, textLength)) {
        recognizedPages[pageIndex] = recognizedPage
      }
    }
    return recognizedPages
  } finally {
    await worker?.terminate()
    await document.destroy()
  }
}
