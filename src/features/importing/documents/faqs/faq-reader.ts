import { createSlug } from '@kardhara/core/format/slug.ts'
import { parseDate } from '@kardhara/core/format/parse-dates.ts'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { joinLineTexts } from '../layout/document-layout.ts'
import { splitLabel } from '../layout/paragraph-labels.ts'
import { findMode } from '../layout/statistics.ts'
import { convertToTitleCase } from '../layout/text-cleaning.ts'
import { resolveBareProvisions } from '../links/bare-provisions.ts'
import { createCitedText } from '../links/cited-text.ts'
import { createLinks, mergeLinks } from '../links/link-list.ts'
import { readIssuer } from '../masthead.ts'
import { readPressReleaseText } from '../press-release-text.ts'
import { createReview } from '../review-reasons.ts'
import { splitQuestions } from './question-splitter.ts'
import type { ImportedResource } from '../../imported-resource.ts'
import type { DocumentLayout, DocumentPart } from '../layout/document-layout.ts'
import type { FaqBook, FaqEntry } from './faq-book.ts'

const COVER_LINE_COUNT = 12
const BOOK_SLUG_WORD_COUNT = 4
const QUESTION_SLUG_WORD_COUNT = 8
const FAQ_TITLE =
  /(?:frequently asked questions(?: \(faqs?\))?|\bfaqs?) (?:on|about|regarding) (?:the )?(.{3,120}?)(?= held | \d\w\w edition| dated? | Q ?\.? ?1\b| 1\. |$)/i

function createBook(
  heading: string,
  details: Pick<FaqBook, 'issuedOn' | 'issuer'>,
  parts: Array<DocumentPart>,
): FaqBook | undefined {
  const topic = FAQ_TITLE.exec(heading)?.[1]
  if (!topic) return undefined
  const topicSlug = createSlug(
    topic.replace(/\b(?:of|the)\b/gi, ''),
    BOOK_SLUG_WORD_COUNT,
  )
  const year = details.issuedOn?.slice(0, 4)
  return {
    ...details,
    title: [`FAQs on ${convertToTitleCase(topic)}`, year]
      .filter(Boolean)
      .join(', '),
    slug: [topicSlug, year].filter(Boolean).join('-'),
    entries: splitQuestions(parts),
  }
}

function readRunningTextBook(parts: Array<DocumentPart>): FaqBook | undefined {
  const release = readPressReleaseText(parts)
  if (release) {
    const { title, issuedOn, issuer } = release
    return createBook(title, { issuedOn, issuer }, release.parts)
  }
  const cover = joinLineTexts(parts.slice(0, COVER_LINE_COUNT))
  const issuer = /board|ministry/i.test(cover) ? readIssuer(cover) : undefined
  return createBook(cover, { issuedOn: parseDate(cover), issuer }, parts)
}

/** GSTN publishes a bare table of queries and replies, so the title comes from what they discuss. */
function readTableBook(parts: Array<DocumentPart>): FaqBook | undefined {
  const table = parts
    .slice(0, COVER_LINE_COUNT)
    .find((part) => part.kind === 'table')
  const header = table?.rows[0]?.join('|') ?? ''
  if (
    !table ||
    !/^[^|]*\|(?:quer|question)[^|]*\|[^|]*(?:repl|answer|response)[^|]*$/i.test(
      header,
    )
  ) {
    return undefined
  }
  const text = formatBody([table])
  const form = findMode(
    [...text.matchAll(/GSTR[ -]?(\d+[A-Z]?)/g)].map(
      (match) => `GSTR-${match[1]}`,
    ),
  )
  const period = findMode(text.match(/FY 20\d\d-\d\d/g) ?? [])
  const topic = [form ?? 'GST', period].filter(Boolean).join(', ')
  return {
    title: `FAQs on ${topic}`,
    slug: createSlug(topic, QUESTION_SLUG_WORD_COUNT),
    issuedOn: parseDate(joinLineTexts(parts.slice(0, parts.indexOf(table)))),
    issuer: header.includes('GSTN')
      ? 'Goods and Services Tax Network'
      : undefined,
    entries: table.rows
      .slice(1)
      .map(([number = '', question = '', answer = ''], index) => ({
        number: Number.parseInt(number) || index + 1,
        question: question.replaceAll('\n', ' '),
        answer: answer
          .split('\n')
          .map((line) => ({ kind: 'paragraph', ...splitLabel(line) })),
        headings: [],
      })),
  }
}

function createResource(book: FaqBook, entry: FaqEntry): ImportedResource {
  const chapterNumber = /^\d+/.exec(entry.headings[0] ?? '')?.[0]
  const slug = [
    chapterNumber,
    entry.number,
    createSlug(entry.question, QUESTION_SLUG_WORD_COUNT),
  ]
    .filter(Boolean)
    .join('-')
  const path = `/faqs/${book.slug}/${slug}`
  const citations = resolveBareProvisions(
    createCitedText(`${entry.question}\n\n${formatBody(entry.answer)}`),
  )
  return {
    path,
    type: 'faq',
    number: null,
    title: entry.question,
    blocks: entry.answer,
    issuedOn: book.issuedOn ?? null,
    issuer: book.issuer ?? null,
    links: mergeLinks(path, createLinks('related', citations)),
    amendmentNotes: [],
    series: book.title,
    contextHeadings: entry.headings.map((heading) =>
      heading.replace(/^[\d. ]+/, ''),
    ),
    review: createReview({
      blocking: [
        entry.answer.length === 0 &&
          'The answer could not be told from the question.',
      ],
    }),
  }
}

/** Reads a book, press release or table of FAQs as one resource for each question. */
export function readFaqs({
  parts,
  isMachineRead,
}: DocumentLayout): Array<ImportedResource> | undefined {
  const book = readTableBook(parts) ?? readRunningTextBook(parts)
  if (!book?.entries.length) return undefined
  return book.entries.map((entry, index) => ({
    ...createResource(book, entry),
    sortOrder: index + 1,
    isMachineRead,
  }))
}
