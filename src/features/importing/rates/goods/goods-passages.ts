import { EXPLANATION } from '#/features/rates/goods/goods-table.ts'
import { joinLines } from '../../source/pdf-lines.ts'
import { listCellTexts, readColumns } from './goods-rows.ts'
import type {
  GoodsPassage,
  GoodsSchedule,
} from '#/features/rates/goods/goods-table.ts'
import type { PageContent } from '../../source/pdf-tables.ts'

const SCHEDULE_HEADING =
  /^[“"]?Schedule[\s\p{Pd}]*([IVX]+)[\s\p{Pd}]*(?:([\d.]+) ?%)?$/iu
const PASSAGE_END = /^(?:(?:table|schedule)$|\[? ?F\. ?No)/i

const PASSAGE_HEADINGS: Array<[name: string, pattern: RegExp]> = [
  ['List', /^[“"]?List(?: (\d))?(?: ?\[See[^\]]*\])?$/],
  ['Annexure', /^[“"]?Annexure(?:[ -]+([IVX]+))?$/i],
  [
    EXPLANATION,
    /^(?:\d\. )?[“"]?Explanation(?: (\d))? ?[.:\p{Pd}][\s.:\p{Pd}]*/u,
  ],
  ['Illustration', /^[“"]?Illustration:/],
  ['Paragraph', /^[“"]?(\d[A-Z]?)\. (?=[A-Z])/],
]

export function readScheduleHeading(text: string): GoodsSchedule | undefined {
  const [, name, figure] = SCHEDULE_HEADING.exec(text) ?? []
  return name
    ? { name: name.toUpperCase(), printedRate: figure ? `${figure}%` : null }
    : undefined
}

/** Reads the text around a rate table. Text before the first heading is kept only if `firstName` is given. */
export function readPassages(
  content: ReadonlyArray<PageContent>,
  firstName = '',
): Array<GoodsPassage> {
  const sections = [{ name: firstName, texts: Array<string>() }]
  for (const part of content) {
    if (part.kind === 'line') {
      const heading = readPassageHeading(part.text)
      if (heading) sections.push(heading)
      else if (!/^\[See /.test(part.text))
        sections.at(-1)?.texts.push(part.text)
    } else if (!readColumns(part)) {
      const rows = listCellTexts([part])
      if (/^Condition/.test(rows[0]?.[0] ?? '')) {
        for (const [number = '', ...texts] of rows.slice(1)) {
          sections.push({ name: `Condition ${parseInt(number)}`, texts })
        }
      } else {
        sections
          .at(-1)
          ?.texts.push(
            ...rows.map((cells) => cells.join(' ').replace(/^(\d+)\./, '($1)')),
          )
      }
    }
  }
  return sections
    .map(({ name, texts }) => ({
      name,
      text: joinLines(texts.map((text) => ({ text }))),
    }))
    .filter(({ name, text }) => name !== '' && text !== '')
}

function readPassageHeading(text: string) {
  if (PASSAGE_END.test(text) || readScheduleHeading(text))
    return { name: '', texts: [] }
  for (const [name, pattern] of PASSAGE_HEADINGS) {
    const match = pattern.exec(text)
    if (match) {
      return {
        name: match[1] ? `${name} ${match[1]}` : name,
        texts: [text.slice(match[0].length)],
      }
    }
  }
  return undefined
}
