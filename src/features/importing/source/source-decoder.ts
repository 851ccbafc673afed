import { fileTypeFromBuffer } from 'file-type'
import readWorkbook from 'read-excel-file/node'
import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from '@kardhara/core/editorial/upload-limits.ts'
import { FileRefusedError } from '../imported-resource.ts'
import { recognizeScannedPages } from './page-ocr.ts'
import { decodePdf } from './pdf-decoder.ts'
import { joinPageText } from './scan-detection.ts'
import { assertEnglishDocument } from './source-checks.ts'
import type { SourceFile } from './source-file.ts'

/** Lets a caller refuse an oversized file before it reads the bytes. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new FileRefusedError(
      `The file is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`,
    )
  }
}

function createFormatError(detail: string): FileRefusedError {
  return new FileRefusedError(
    `Unknown format: ${detail}. Supply a PDF, an .xlsx workbook, or text or JSON saved as UTF-8.`,
  )
}

async function decodePdfFile(bytes: Uint8Array): Promise<SourceFile> {
  const decodedPages = await decodePdf(bytes)
  const pages = await recognizeScannedPages(bytes, decodedPages)
  assertEnglishDocument(joinPageText(pages))
  return { format: 'pdf', pages }
}

async function decodeWorkbookFile(bytes: Uint8Array): Promise<SourceFile> {
  try {
    const sheets = await readWorkbook(Buffer.from(bytes))
    return {
      format: 'workbook',
      worksheets: sheets.map(({ sheet, data }) => ({
        name: sheet,
        rows: data,
      })),
    }
  } catch (error) {
    throw new FileRefusedError('The workbook is corrupt.', { cause: error })
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw createFormatError('the file is not UTF-8 text')
  }
}

function decodeTextFile(bytes: Uint8Array): SourceFile {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n').normalize()
  if (text.includes('\0')) throw createFormatError('the file is not UTF-8 text')
  assertEnglishDocument(text)
  if (/^\s*<(?:!doctype html|html)/i.test(text)) {
    throw createFormatError('the file is a web page')
  }
  return { format: 'text', text }
}

/** Decodes a file by its content. Text has no BOM and only LF line ends. */
export async function decodeSourceFile(bytes: Uint8Array): Promise<SourceFile> {
  assertFileSize(bytes.length)
  const fileType = await fileTypeFromBuffer(bytes)
  switch (fileType?.ext) {
    case undefined:
      return decodeTextFile(bytes)
    case 'pdf':
      return decodePdfFile(bytes)
    case 'xlsx':
      return decodeWorkbookFile(bytes)
    default:
      throw createFormatError(`the file is of type ${fileType?.mime}`)
  }
}
