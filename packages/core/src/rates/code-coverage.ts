import type { CodeCoverage, CodeKind } from './rate-version.ts'

const MAX_RANGE_SIZE = 200
const MAX_CELL_LENGTH = 2000

const ANY_CHAPTER = /any (?:other )?chapters?|^chapter 99$|^\p{Pd}$/iu
const EXCLUSION = /[[(]? ?(?:except|other than|excluding) ?([^\])]+)[\])]?/gi

export function getCodeKind(code: string): CodeKind {
  return code.startsWith('99') ? 'sac' : 'hsn'
}

/** True when the codes are equal or one lies below the other. */
export function areCodesRelated(first: string, second: string): boolean {
  return first.startsWith(second) || second.startsWith(first)
}

export function excludesCode(coverage: CodeCoverage, code: string): boolean {
  return coverage.excludedCodes.some((excluded) => code.startsWith(excluded))
}

/** True when the entry names `code`, or a code above or below it, and does not exclude it. */
export function namesCode(coverage: CodeCoverage, code: string): boolean {
  return (
    coverage.codes.some((named) => areCodesRelated(named, code)) &&
    !excludesCode(coverage, code)
  )
}

/** Parses the code cell of a goods table. Returns undefined if any part of it is not understood. */
export function parseCodeCell(text: string): CodeCoverage | undefined {
  if (text.length > MAX_CELL_LENGTH) return undefined
  const cell = text.replace(/\s+/g, ' ').trim()
  const isAnyChapter = ANY_CHAPTER.test(cell)
  const exclusions = [...cell.matchAll(EXCLUSION)].map((match) => match[1])
  const excludedCodes = parseCodeList(exclusions.join(','))
  const codes = parseCodeList(
    cell.replace(EXCLUSION, ',').replace(ANY_CHAPTER, ''),
  )
  if (!codes || !excludedCodes) return undefined
  if (codes.length === 0 && !isAnyChapter) return undefined
  return { codes, excludedCodes, codeScope: isAnyChapter ? 'any' : 'listed' }
}

function parseCodeList(text: string): Array<string> | undefined {
  const groups = text
    .split(/[,;/&]|or|and/i)
    .map((part) =>
      part.replace(/chapters?|(?:sub-?)?headings?|\./gi, ' ').trim(),
    )
    .filter((part) => part !== '')
    .map((part) =>
      part.includes('to') ? parseRange(part) : parseCodeRun(part),
    )
  return groups.every((codes) => codes !== undefined)
    ? [...new Set(groups.flat())]
    : undefined
}

function parseRange(text: string): Array<string> | undefined {
  const [first, last, ...others] = text
    .split('to')
    .flatMap((end) => parseCodeRun(end.trim()) ?? [])
  if (!first || first.length !== last?.length || others.length > 0)
    return undefined
  const length = Number(last) - Number(first) + 1
  if (length < 2 || length > MAX_RANGE_SIZE) return undefined
  return Array.from({ length }, (_, offset) =>
    String(Number(first) + offset).padStart(first.length, '0'),
  )
}

/** Parses digits and spaces: "7323 9410" is one code, and "4503 90 90 4504 90" is two. */
function parseCodeRun(text: string): Array<string> | undefined {
  if (/^\d{1,2}$/.test(text)) return [text.padStart(2, '0')]
  const codes: Array<string> = []
  for (const digits of text.split(/ +/)) {
    const current = codes.pop() ?? ''
    // "5402 5403" is more likely two headings without their comma than one item.
    if (current.length === 4 && Number(digits) === Number(current) + 1)
      return undefined
    if (current.length >= 6 && digits.length >= 4) codes.push(current, digits)
    else codes.push(current + digits)
  }
  return codes.every((code) => /^(?:\d\d){2,4}$/.test(code)) ? codes : undefined
}
