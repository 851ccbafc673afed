import { createCanvas } from '@napi-rs/canvas'
import { PDFDocument } from 'pdf-lib'
import { expect, it } from 'vitest'
import { MAX_FILE_BYTES } from '@kardhara/core/editorial/upload-limits.ts'
import {
  buildNotificationText,
  createTextPdf,
} from '../../../../test/support/document-samples.ts'
import { readDocuments } from '../documents/document-reader.ts'
import { openPdfDocument } from './pdf-decoder.ts'
import { decodeSourceFile } from './source-decoder.ts'

async function createScan(text) {
  const original = await openPdfDocument(await createTextPdf(text))
  const page = await original.getPage(1)
  const viewport = page.getViewport({ scale: 3 })
  const canvas = createCanvas(viewport.width, viewport.height)
  await page.render({ canvas, viewport }).promise
  await original.destroy()

  const scan = await PDFDocument.create()
  const image = await scan.embedJpg(new Uint8Array(await canvas.encode('jpeg')))
  scan.addPage([595, 842]).drawImage(image, { width: 595, height: 842 })
  return scan.save()
}

it('reads text with a BOM and CRLF like clean text', async () => {
  expect(await decodeSourceFile(Buffer.from('\uFEFFone\r\ntwo'))).toEqual({
    format: 'text',
    text: 'one\ntwo',
  })
})

it('reads a scanned notification and marks it as machine-read', async () => {
  const source = await decodeSourceFile(
    await createScan(buildNotificationText()),
  )
  expect(readDocuments(source)).toMatchObject([
    {
      path: '/notifications/central-tax/2026/71',
      issuedOn: '2026-03-05',
      isMachineRead: true,
    },
  ])
}, 120_000)

it('does not take a nearly empty page for a scan', async () => {
  const { pages } = await decodeSourceFile(
    await createTextPdf(buildNotificationText(), 'Under Secretary'),
  )
  expect(pages.map((page) => page.isMachineRead)).toEqual([false, false])
})

it('accepts English text with a Hindi signature', async () => {
  const { format } = await decodeSourceFile(
    Buffer.from(`${buildNotificationText()}\nआयुक्त`),
  )
  expect(format).toBe('text')
})

it.each([
  ['Hindi only', () => Buffer.from('भारत सरकार\nअधिसूचना संख्या 7/2026')],
  [
    'error page',
    () =>
      createTextPdf('The page you have requested is not available at present.'),
  ],
  ['a web page', () => Buffer.from('<!DOCTYPE html><p>Notification</p>')],
  ['image/png', () => createCanvas(8, 8).encode('png')],
  ['not UTF-8', () => Buffer.from('Notification', 'utf16le')],
  ['no readable text', () => Buffer.alloc(0)],
  ['50 MB', () => Buffer.alloc(MAX_FILE_BYTES + 1)],
])('refuses a file with the cause "%s"', async (cause, createBytes) => {
  await expect(decodeSourceFile(await createBytes())).rejects.toThrow(cause)
})
