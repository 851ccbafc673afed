import {
  NO_CHAPTER,
  compareProvisionNumbers,
  readChapterHeading,
  readScheduleHeading,
} from './raw-statute.ts'
import type { RawProvision } from './raw-statute.ts'

export interface ProvisionHeading {
  number: string
  heading: string
  /** The start of the provision's text, where it shares the heading's paragraph. */
  text: string
}

const CHAPTER_EXPLANATION =
  /^explanation\W{1,6}for the purposes of this chapter,?$/i
const SCHEDULE_REFERENCE = /^\[ ?see section/i
const SCHEDULE_TITLE = /^activities\b/i

/** Divides a statute's paragraphs at its chapter, provision and schedule headings. */
export function splitProvisions(
  lines: Array<string>,
  readHeading: (line: string) => ProvisionHeading | undefined,
): Array<RawProvision> {
  let provisions: Array<RawProvision> = []
  let chapter = NO_CHAPTER
  let current: RawProvision | undefined
  let lastNumber = '0'
  let hasText = false

  function startProvision(
    kind: RawProvision['kind'],
    number: string,
    heading = '',
  ) {
    const provision: RawProvision = {
      kind,
      number,
      heading,
      chapter,
      paragraphs: [],
      notes: new Map(),
    }
    provisions.push(provision)
    return provision
  }

  for (const line of lines) {
    const nextChapter = readChapterHeading(line)
    const scheduleNumeral = readScheduleHeading(line)
    const heading = readHeading(line)
    const isLater =
      heading && compareProvisionNumbers(heading.number, lastNumber) > 0
    // Numbering restarts after a table of contents. Otherwise a repeated number is a note's quotation.
    if (heading && !isLater && !hasText) provisions = []

    if (heading && (isLater || !hasText)) {
      lastNumber = heading.number
      current = startProvision('provision', heading.number, heading.heading)
      if (heading.text) current.paragraphs.push(heading.text)
    } else if (nextChapter) {
      chapter = nextChapter
      current = undefined
    } else if (scheduleNumeral !== undefined && hasText) {
      current = startProvision('schedule', scheduleNumeral)
    } else if (CHAPTER_EXPLANATION.test(line)) {
      current = startProvision('chapter_explanation', chapter.numeral)
      current.paragraphs.push(line)
    } else if (!current) {
      if (chapter.numeral && !chapter.title) chapter.title = line
    } else if (
      current.kind === 'schedule' &&
      SCHEDULE_TITLE.test(line) &&
      current.paragraphs.every((each) => SCHEDULE_REFERENCE.test(each))
    ) {
      current.heading = line
    } else {
      current.paragraphs.push(line)
    }
    hasText ||= Boolean(current?.paragraphs.length)
  }
  return provisions
}
