import { joinLines } from '../../source/pdf-lines.ts'
import { createDepthTracker, splitLabel } from './paragraph-labels.ts'
import type {
  Block,
  ParagraphBlock,
  TableBlock,
} from '@kardhara/core/library/blocks.ts'
import type { DocumentLine, DocumentPart } from './document-layout.ts'

const MAX_HEADING_LENGTH = 160
const MAX_DEPTH = 3
const MIN_FONT_SCALE_CHANGE = 0.2

const CLOSING_PUNCTUATION =
  /(?:[.:;?!—–\]]|[\s,:.;]-|[;,] (?:and|or),?)[”’"')]?$/
const ABBREVIATION =
  /\b(?:nos?|sl|sr|rs|viz|i\.e|e\.g|w\.e\.f|dt|m\/s|mr|ms|dr|sh|smt|vs?|pvt|sec|[a-z])\.$/i
const OPENING_WORD =
  /^[“"‘]?(?:Provided|Explanation|Illustration|Example|Note|Ans(?:wer)?|Question|And whereas|AND WHEREAS|Now, therefore|NOW, THEREFORE)\b/
/** The words after a cross-reference that wrapped, as in "sub-section / (1) of section 9". */
const REFERENCE_TAIL =
  /^(?:[,;.)]|(?:of|and|or|to) (?:\(|sub-|section|rule|clause)|read with)/
const SIGNATURE =
  /^[[(]|^F\. ?No|\b(?:Secretary|Commissioner|Director|Officer|OSD|Member|faithfully|sincerely)\b|J\.$/i

function hasClosingPunctuation(text: string): boolean {
  const ending = text.slice(-12)
  return CLOSING_PUNCTUATION.test(ending) && !ABBREVIATION.test(ending)
}

function startsParagraph(line: DocumentLine, previous: DocumentLine): boolean {
  const isClosed = hasClosingPunctuation(previous.text)
  const isSetApart = line.isAfterGap || previous.isShort
  const { label, text } = splitLabel(line.text)
  if (label) {
    if (REFERENCE_TAIL.test(text)) return isClosed && isSetApart
    return (
      isClosed || isSetApart || (previous.isEmphasized && !line.isEmphasized)
    )
  }
  if (splitLabel(previous.text).text === '' && previous.isAfterGap) return false
  if (OPENING_WORD.test(text)) return isClosed || isSetApart
  // Words set apart below a list qualify all of its items, so they must not join the last one.
  if (/^[a-z]/.test(text))
    return (
      previous.isShort &&
      (isClosed || line.isAfterGap || previous.text.endsWith(','))
    )
  if (Math.abs(line.fontScale - previous.fontScale) > MIN_FONT_SCALE_CHANGE) {
    return isSetApart || line.isEmphasized !== previous.isEmphasized
  }
  if (isClosed) return isSetApart
  // A heading may be centred or wrapped early, so its short lines do not end it.
  if (previous.isEmphasized) {
    return line.isAfterGap || (previous.isShort && !line.isEmphasized)
  }
  return previous.isShort
}

function groupIntoParagraphs(
  parts: ReadonlyArray<DocumentPart>,
): Array<Array<DocumentLine> | TableBlock> {
  const groups: Array<Array<DocumentLine> | TableBlock> = []
  let paragraph: Array<DocumentLine> = []
  for (const part of parts) {
    const previous = paragraph.at(-1)
    if (part.kind === 'table') {
      groups.push(part)
      paragraph = []
    } else if (/^[*_=\s-]+$/.test(part.text)) {
      paragraph = []
    } else if (previous && !startsParagraph(part, previous)) {
      paragraph.push(part)
    } else {
      paragraph = [part]
      groups.push(paragraph)
    }
  }
  return groups
}

function getKind(
  text: string,
  lines: Array<DocumentLine>,
): ParagraphBlock['kind'] {
  if (/^[“"‘]?Provided\b/.test(text)) return 'proviso'
  if (/^[“"‘]?Explanation\b/.test(text)) return 'explanation'
  const isCapitalized = !/[a-z]/.test(text) && /[A-Z]{5}/.test(text)
  const isHeading =
    text.length <= MAX_HEADING_LENGTH &&
    /^[“‘"]?[A-Z].*[^.,;”]$/.test(text) &&
    !SIGNATURE.test(text) &&
    (isCapitalized || lines.every((line) => line.isEmphasized))
  return isHeading ? 'heading' : 'paragraph'
}

/** Joins wrapped lines into paragraphs, with their numbers as labels. Tables pass through. */
export function buildBlocks(parts: ReadonlyArray<DocumentPart>): Array<Block> {
  const getDepth = createDepthTracker()
  return groupIntoParagraphs(parts).map((group): Block => {
    if (!Array.isArray(group)) return group
    const { label, text } = splitLabel(joinLines(group))
    const kind = getKind(text, group)
    if (!label) return { kind, text }
    const depth = Math.min(getDepth(label), MAX_DEPTH)
    if (depth === 0 || kind === 'heading') return { kind, label, text }
    return { kind: kind === 'paragraph' ? 'clause' : kind, label, text, depth }
  })
}
