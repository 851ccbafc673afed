import { PDFDocument, StandardFonts } from 'pdf-lib'

const LINE_LENGTH = 90
const LINE_HEIGHT = 14

export const CGST_ACT =
  'the Central Goods and Services Tax Act, 2017 (12 of 2017)'

/** Wraps each paragraph as a typist would, with a blank line between paragraphs. */
export function wrapParagraphs(...paragraphs: Array<string>): string {
  const line = new RegExp(`(.{1,${LINE_LENGTH}})(?: |$)`, 'g')
  return paragraphs
    .map((paragraph) => paragraph.replace(line, '$1\n'))
    .join('\n')
}

export function buildNotificationText({
  number = 'Notification No. 71/2026 – Central Tax',
  dateline = 'New Delhi, the 5th March, 2026',
  paragraphs = [
    `In exercise of the powers conferred by section 128 of ${CGST_ACT}, the Central Government, on the recommendations of the Council, hereby waives the late fee for kite makers.`,
  ],
} = {}): string {
  const [opening, ...rest] = paragraphs
  return [
    '[TO BE PUBLISHED IN THE GAZETTE OF INDIA, EXTRAORDINARY, PART II, SECTION 3,',
    'SUB-SECTION (i)]',
    'Government of India',
    'Ministry of Finance',
    number,
    dateline,
    '',
    wrapParagraphs(`G.S.R......(E).- ${opening}`, ...rest),
  ].join('\n')
}

export function buildCircularText({
  number = 'Circular No. 301/04/2026-GST',
  dateline = 'New Delhi, dated the 9th April, 2026',
  subject = 'Subject: Clarification on the supply of kites – reg.',
  paragraphs = ['Kite makers have asked how string sold with a kite is taxed.'],
} = {}): string {
  return [
    number,
    'F. No. 354/12/2026-TRU',
    'Government of India',
    'Central Board of Indirect Taxes and Customs',
    dateline,
    'To,',
    'The Commissioners of Central Tax (All)',
    'Madam/Sir,',
    '',
    wrapParagraphs(subject, ...paragraphs),
  ].join('\n')
}

/** Sets each of `pageTexts` on an A4 page. A line that starts with a tab goes to the foot of its page. */
export async function createTextPdfDocument(
  ...pageTexts: Array<string>
): Promise<PDFDocument> {
  const document = await PDFDocument.create()
  const font = await document.embedFont(StandardFonts.TimesRoman)
  for (const pageText of pageTexts) {
    const page = document.addPage([595, 842])
    page.setFont(font)
    page.setFontSize(11)
    pageText.split('\n').forEach((line, index) => {
      page.drawText(line.trim(), {
        x: 60,
        y: line.startsWith('\t') ? 30 : 800 - index * LINE_HEIGHT,
      })
    })
  }
  return document
}

export async function createTextPdf(
  ...pageTexts: Array<string>
): Promise<Uint8Array> {
  return (await createTextPdfDocument(...pageTexts)).save()
}
