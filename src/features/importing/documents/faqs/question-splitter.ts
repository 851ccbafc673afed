import { joinLines } from '../../source/pdf-lines.ts'
import { buildBlocks } from '../layout/block-builder.ts'
import {
  findLineIndex,
  getLineText,
  joinLineTexts,
} from '../layout/document-layout.ts'
import type { DocumentPart } from '../layout/document-layout.ts'
import type { FaqEntry } from './faq-book.ts'

interface QuestionSection {
  number: number
  headings: Array<string>
  parts: Array<DocumentPart>
}

const MARKED_QUESTION = /^Q(?:uestion)? ?(?:No)?\.? ?(\d{1,3}) ?[.:)] ?/i
const NUMBERED_QUESTION = /^(\d{1,3}) ?[.)] ?(?=\D)/
const ANSWER_LABEL = /^A ?n ?s(?:wer)?\b[ .:–-]{0,4}/i
const CHAPTER_NUMBER = /^\d{1,2}\.(\d{1,2})?\.? ?(?=[A-Z])/
const MIN_HEADING_SCALE = 1.12
const MAX_QUESTION_LINE_COUNT = 8

function isLargeLine(part: DocumentPart): boolean {
  return part.kind === 'line' && part.fontScale >= MIN_HEADING_SCALE
}

/** A chapter's heading is set large. A sub-chapter's is only bold, and extends the chapter's number. */
function matchChapterHeading(part: DocumentPart, chapterHeading = '') {
  if (part.kind === 'table') return null
  const match = CHAPTER_NUMBER.exec(part.text)
  const isSubchapter =
    match?.[1] &&
    part.isEmphasized &&
    Number.parseInt(part.text) === Number.parseInt(chapterHeading)
  return isSubchapter || isLargeLine(part) ? match : null
}

function continuesHeading(
  part: DocumentPart,
  heading: string | undefined,
): boolean {
  return (
    heading !== undefined && (isLargeLine(part) || /\([^)]*$/.test(heading))
  )
}

/** Without a "Q", a numbered line is a question only if it has the next number and asks something. */
function matchNumberedQuestion(
  parts: Array<DocumentPart>,
  index: number,
  expectedNumber: number,
) {
  const match = NUMBERED_QUESTION.exec(getLineText(parts[index]))
  const part = parts[index]
  const isQuestion =
    (part?.kind === 'line' && part.isEmphasized) ||
    joinLineTexts(
      parts.slice(index, index + MAX_QUESTION_LINE_COUNT / 2),
    ).includes('?')
  return Number(match?.[1]) === expectedNumber && isQuestion ? match : null
}

function splitSections(parts: Array<DocumentPart>): Array<QuestionSection> {
  const hasMarkers = findLineIndex(parts, MARKED_QUESTION) !== -1
  const sections: Array<QuestionSection> = []
  let headings: Array<string> = []
  let section: QuestionSection | undefined
  parts.forEach((part, index) => {
    const text = getLineText(part)
    const question = hasMarkers
      ? MARKED_QUESTION.exec(text)
      : matchNumberedQuestion(parts, index, sections.length + 1)
    const chapter = matchChapterHeading(part, headings[0])
    if (question && part.kind === 'line') {
      const firstLine = { ...part, text: text.slice(question[0].length) }
      section = { number: Number(question[1]), headings, parts: [firstLine] }
      sections.push(section)
    } else if (chapter) {
      headings = chapter[1] ? [...headings.slice(0, 1), text] : [text]
      section = undefined
    } else if (section) {
      section.parts.push(part)
    } else if (continuesHeading(part, headings.at(-1))) {
      headings = headings.with(-1, `${headings.at(-1)} ${text}`)
    }
  })
  return sections
}

/** Where no "Ans." marks the answer, the question is its bold lines, or runs to its question mark. */
function findAnswerIndex(parts: Array<DocumentPart>): number {
  const labelIndex = findLineIndex(parts, ANSWER_LABEL)
  if (labelIndex > 0) return labelIndex
  const plainIndex = parts.findIndex(
    (part) => part.kind === 'table' || !part.isEmphasized,
  )
  if (plainIndex > 0) return plainIndex
  return Math.max(0, findLineIndex(parts, /\?$/, MAX_QUESTION_LINE_COUNT)) + 1
}

function createEntry({ number, headings, parts }: QuestionSection): FaqEntry {
  const answerIndex = findAnswerIndex(parts)
  const answerParts = parts
    .slice(answerIndex)
    .flatMap((part, index): Array<DocumentPart> => {
      if (index > 0 || part.kind === 'table') return [part]
      const text = part.text.replace(ANSWER_LABEL, '')
      return text ? [{ ...part, text }] : []
    })
  const questionLines = parts
    .slice(0, answerIndex)
    .filter((part) => part.kind === 'line')
  return {
    number,
    headings,
    question: joinLines(questionLines),
    answer: buildBlocks(answerParts),
  }
}

/** Splits running text into numbered questions and their answers. */
export function splitQuestions(parts: Array<DocumentPart>): Array<FaqEntry> {
  return splitSections(parts).map(createEntry)
}
