import { FileRefusedError } from '../imported-resource.ts'
import { readJudgment } from './cases/judgment-reader.ts'
import { readRuling } from './cases/ruling-reader.ts'
import { readCircular } from './circular-reader.ts'
import { readCorrigendum } from './corrigendum-reader.ts'
import { readFaqs } from './faqs/faq-reader.ts'
import { readInstrumentText } from './instrument-text.ts'
import { readPdfLayout } from './layout/pdf-layout.ts'
import { readTextLayout } from './layout/text-layout.ts'
import { readLetterText } from './letter-text.ts'
import { readListing } from './listing-reader.ts'
import { readNews } from './news-reader.ts'
import { readNotification } from './notification-reader.ts'
import { readOrder } from './order-reader.ts'
import type { ImportedResource } from '../imported-resource.ts'
import type { SourceFile } from '../source/source-file.ts'
import type { DocumentLayout } from './layout/document-layout.ts'

function readLetter(layout: DocumentLayout): ImportedResource | undefined {
  const letter = readLetterText(layout)
  return letter && (readCircular(letter) ?? readOrder(letter))
}

function readInstrument(layout: DocumentLayout): ImportedResource | undefined {
  const text = readInstrumentText(layout)
  return (
    text && (readCorrigendum(text) ?? readOrder(text) ?? readNotification(text))
  )
}

function readLayout(
  layout: DocumentLayout,
): Array<ImportedResource> | undefined {
  // FAQs come before news, since some are published as press releases.
  const result =
    readLetter(layout) ??
    readInstrument(layout) ??
    readFaqs(layout) ??
    readNews(layout) ??
    readRuling(layout) ??
    readJudgment(layout)
  return result && [result].flat()
}

function readSource(source: SourceFile): Array<ImportedResource> | undefined {
  switch (source.format) {
    case 'pdf':
      return readLayout(readPdfLayout(source.pages))
    case 'text':
      return readListing(source.text) ?? readLayout(readTextLayout(source.text))
    case 'workbook':
      return undefined
  }
}

/** Reads any official document other than a statute or the code list. */
export function readDocuments(source: SourceFile): Array<ImportedResource> {
  const resources = readSource(source)
  if (!resources) {
    throw new FileRefusedError(
      'Unknown format: the file is not a GST statute, notification, circular, order, FAQ, decision, press release, code list or CBIC listing.',
    )
  }
  return resources
}
