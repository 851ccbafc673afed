import { readCodeWorkbook } from './codes/code-workbook-reader.ts'
import { readDocuments } from './documents/document-reader.ts'
import { createRefusedReading } from './file-reading.ts'
import { FileRefusedError } from './imported-resource.ts'
import {
  getInstrumentReview,
  readRateInstrument,
} from './rates/rate-instrument-reader.ts'
import { decodeSourceFile } from './source/source-decoder.ts'
import { readStatute } from './statutes/statute-reader.ts'
import type { FileReading } from './file-reading.ts'
import type { ImportedResource } from './imported-resource.ts'
import type { SourceFile } from './source/source-file.ts'

const MAX_LISTED_REASON_COUNT = 5

const MEDIA_TYPES: Record<SourceFile['format'], string> = {
  pdf: 'application/pdf',
  text: 'text/plain',
  workbook: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}

function summarizeReviews(
  resources: Array<ImportedResource>,
): string | undefined {
  const reasons = resources.flatMap(({ path, review }) => {
    if (!review) return []
    return resources.length === 1 ? review.reason : `${path}: ${review.reason}`
  })
  const unlistedCount = reasons.length - MAX_LISTED_REASON_COUNT
  const summary = reasons.slice(0, MAX_LISTED_REASON_COUNT).join(' ')
  return unlistedCount > 0
    ? `${summary} (${unlistedCount} more)`
    : summary || undefined
}

function interpretSource(source: SourceFile): FileReading {
  const resources =
    readCodeWorkbook(source) ?? readStatute(source) ?? readDocuments(source)
  const rateInstruments: FileReading['rateInstruments'] = []
  for (const resource of resources) {
    if (resource.type !== 'notification' || resource.isReferenceOnly) continue
    const instrument = readRateInstrument(source, resource)
    if (!instrument) continue
    rateInstruments.push(instrument)
    if (!resource.review?.blocksPublishing)
      resource.review = getInstrumentReview(instrument) ?? resource.review
  }
  const reason = summarizeReviews(resources)
  return {
    outcome: reason ? 'needs_review' : 'read',
    reason,
    mediaType: MEDIA_TYPES[source.format],
    resources,
    rateInstruments,
  }
}

/** Reads a file by its content alone. Needs no database. */
export async function readSourceFile(bytes: Uint8Array): Promise<FileReading> {
  try {
    return interpretSource(await decodeSourceFile(bytes))
  } catch (error) {
    // A reader's own fault on one odd file must not stop the files after it.
    return createRefusedReading(
      error instanceof FileRefusedError
        ? error.message
        : `The file could not be read: ${String(error)}`,
    )
  }
}
