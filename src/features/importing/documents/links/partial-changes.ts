import { getTextBefore } from './cited-text.ts'
import type { Citation } from '@kardhara/core/citations/citation.ts'

// A document that loses only a part stays in force, so such a change is an amendment.

const PART_BEFORE_TARGET =
  /\b(?:(?:sub-?)?para(?:graph)?s?|s[lr]?\.? ?nos?|serial|entry|entries|items?|clauses?|questions?|annexures?|table|points?|portions?|parts?(?![ -]II))\b[^;:\n]{0,50}\b(?:of|in|to|vide) (?:the )?(?:said |earlier |Board[’']s )?(?:notification of the Government[^.;\d]{0,90}(?:No\.|number) ?)?$/i

const LIMITING_WORDS =
  /\b(?:partial(?:ly)?|partly|in ?so ?far ?as|to (?:the|that|this|such) (?:above |said |aforesaid |limited )?extent)\b/i

/** True in "para 3 of Circular X" or "serial number 10D of notification X". */
export function isPartOfTarget(
  text: string,
  citation: Pick<Citation, 'start'>,
): boolean {
  return PART_BEFORE_TARGET.test(getTextBefore(text, citation.start, 200))
}

export function hasLimitingWords(clauseText: string): boolean {
  return LIMITING_WORDS.test(clauseText)
}
