import type { AppealOutcome } from '@kardhara/core/library/cases.ts'

/** The disposition stands in the last paragraphs, before the signatures and the list of addressees. */
const DISPOSITION_LENGTH = 3500

const DECISION = String.raw`(?:rulings?|orders?|judge?ments?|decision)`
const PARTIAL_RESULT = new RegExp(
  [
    String.raw`\b(?:partly|partially) (?:allow|set aside|modif|upheld|uphold)`,
    String.raw`allowed in part|\bwe expunge|with (?:some |the above |this )?modification`,
    String.raw`\bmodify (?:\w+ ){0,3}${DECISION}|${DECISION}[^\n]{0,160}\b(?:is|stands),? (?:hereby,? )?modified`,
    String.raw`\b(?:uphold|confirm|affirm) [^\n]{0,220}\bexcept\b`,
  ].join('|'),
  'i',
)

/** In order of precedence: a remand or a partial result also says "set aside" or "uphold". */
const OUTCOME_PATTERNS: ReadonlyArray<[AppealOutcome, RegExp]> = [
  [
    'remanded',
    /\bwe,? (?:\w+,? ){0,2}rem(?:and|it)\b|\b(?:is|are|stands?) (?:\w+ )?rem(?:anded|itted)/i,
  ],
  ['modified', PARTIAL_RESULT],
  [
    'reversed',
    new RegExp(
      String.raw`\bsets? aside (?:\w+ ){0,3}${DECISION}|${DECISION}[^\n]{0,160}\b(?:is|are|stands?),? (?:\w+,? ){0,3}(?:set aside|reversed)|\bappeals? (?:is|are|stands?),? (?:\w+,? )?allowed|\bwe,? (?:\w+,? )?allow the appeal`,
      'i',
    ),
  ],
  [
    'affirmed',
    /\bwe,? (?:\w+,? ){0,2}(?:uphold|confirm|affirm|(?:reject|dismiss) the appeal)|\b(?:is|are),? (?:hereby,? )?(?:upheld|affirmed|confirmed)|\bappeals?\b[^\n]{0,240}\b(?:is|are|stands?)[,.]? (?:\w+[,.]? )?(?:dismissed|rejected)/i,
  ],
]

/** Reads what an appellate decision did to the decision below. Null when its closing words do not say. */
export function readAppealOutcome(reasoning: string): AppealOutcome | null {
  const tail = reasoning.slice(-DISPOSITION_LENGTH)
  const heading = [...tail.matchAll(/\n(?:order|ruling|disposition):?\n/gi)].at(
    -1,
  )
  for (const text of [tail.slice(heading?.index), tail]) {
    const outcome = OUTCOME_PATTERNS.find(([, pattern]) =>
      pattern.test(text),
    )?.[0]
    if (outcome) return outcome
  }
  return null
}
