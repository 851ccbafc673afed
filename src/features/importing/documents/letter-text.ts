import { joinLines } from '../source/pdf-lines.ts'
import {
  MAX_MASTHEAD_LINE_COUNT,
  createDocumentText,
} from './instrument-text.ts'
import { findLineIndex } from './layout/document-layout.ts'
import { capitalizeFirst } from './layout/text-cleaning.ts'
import type { DocumentText } from './instrument-text.ts'
import type {
  DocumentLayout,
  DocumentLine,
  DocumentPart,
} from './layout/document-layout.ts'

export interface LetterText extends DocumentText {
  /** Empty for a letter without a subject line. */
  subject: string
}

const MAX_SUBJECT_LINE_COUNT = 8
const SUBJECT_LABEL =
  /^(?!sub ?[–-] ?(?:section|rule|clause|heading|para|item))sub(?:ject)? ?(?:[.:;–—-] ?){1,3}|^subject (?!to |matter)/i
const SUBJECT_CLOSING =
  /(?:[\s,.]{0,2}[–—-]{1,2} ?reg(?:arding|d)?| reg| regarding\.)[ .]{0,3}$/i
const SALUTATION = /^(?:madam|sir)\b[\w /,]{0,12}$/i

function endsSubject(line: DocumentLine, next: DocumentLine): boolean {
  if (SUBJECT_CLOSING.test(line.text)) return true
  if (
    /^\W{0,2}reg(?:arding)?\W{0,2}$/i.test(next.text) ||
    /^[a-z]/.test(next.text)
  )
    return false
  if (line.isEmphasized && next.isEmphasized) return next.isAfterGap
  return (
    line.isEmphasized ||
    next.isAfterGap ||
    line.isShort ||
    /[a-z]{3}\.$/.test(line.text)
  )
}

function takeSubjectLines(parts: Array<DocumentPart>): Array<DocumentLine> {
  const lines: Array<DocumentLine> = []
  for (const part of parts.slice(0, MAX_SUBJECT_LINE_COUNT)) {
    const previous = lines.at(-1)
    if (part.kind === 'table' || (previous && endsSubject(previous, part)))
      break
    lines.push(part)
  }
  return lines
}

/** Splits a document in the form of a letter, whose text follows its "Subject:" line or its salutation. */
export function readLetterText(layout: DocumentLayout): LetterText | undefined {
  const { parts } = layout
  const subjectIndex = findLineIndex(
    parts,
    SUBJECT_LABEL,
    MAX_MASTHEAD_LINE_COUNT,
  )
  const mastheadEnd =
    subjectIndex === -1
      ? findLineIndex(parts, SALUTATION, MAX_MASTHEAD_LINE_COUNT)
      : subjectIndex
  if (mastheadEnd === -1) return undefined

  const subjectLines =
    subjectIndex === -1 ? [] : takeSubjectLines(parts.slice(subjectIndex))
  const subject = joinLines(subjectLines)
    .replace(SUBJECT_LABEL, '')
    .replace(SUBJECT_CLOSING, '')
    .replace(/[ .,–—-]{1,4}$/, '')
  const rest = parts.slice(mastheadEnd + subjectLines.length)
  const bodyParts = rest.slice(findLineIndex(rest, SALUTATION, 1) + 1)
  return {
    ...createDocumentText(layout, parts.slice(0, mastheadEnd), bodyParts),
    subject: capitalizeFirst(subject),
  }
}
