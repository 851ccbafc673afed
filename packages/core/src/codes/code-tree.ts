import type { ResourceSummary } from '../library/resource.ts'
import type { CodeSummary } from '../rates/rate-replies.ts'

export interface NestedCode extends CodeSummary {
  /** 0 for a direct child. */
  depth: number
}

export interface CodeDetail extends CodeSummary {
  resource: ResourceSummary
  /** From the chapter downwards. */
  parents: Array<CodeSummary>
  /** A chapter's headings, or every code below a heading, in code order. */
  descendants: Array<NestedCode>
  /** Decisions that mention this code, a code below it, or its heading. */
  rulings: Array<ResourceSummary>
}

/** Returns the proper prefixes of `code`, from its chapter downwards. */
export function listCodePrefixes(code: string): Array<string> {
  return Array.from({ length: Math.max(code.length - 2, 0) }, (_, index) =>
    code.slice(0, index + 2),
  )
}

export function isCode(text: string): boolean {
  return /^\d{2,8}$/.test(text)
}

export function isChapterCode(code: string): boolean {
  return code.length === 2
}

/** A spreadsheet drops the zero of chapters 01 to 09, which leaves an odd number of digits. */
export function restoreLeadingZero(code: string): string {
  return code.length % 2 === 1 && !/^(?:0|99)/.test(code) ? `0${code}` : code
}
