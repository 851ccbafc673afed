import { findDates } from '@kardhara/core/format/parse-dates.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import type { TextRange } from '@kardhara/core/search/search-results.ts'

export type FigureKind =
  | 'duration'
  | 'date'
  | 'money'
  | 'percent'
  | 'form'
  | 'distance'
  | 'count'
  | 'officer'

/** A value that a question can ask for: "three months", "ten per cent.", "FORM GST REG-01". */
export interface Figure extends TextRange {
  kind: FigureKind
  /** Equal for "30 days" and "thirty days". */
  key: string
}

const NUMBER_WORD =
  '(?:one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|lakhs?|crores?|half|quarter)'
const NUMBER = String.raw`(?:\d[\d,]{0,14}(?:\.\d{1,3})?(?: ?(?:lakhs?|crores?))?|${NUMBER_WORD}(?:(?: ?- ?| and a | and | )?${NUMBER_WORD}){0,7})`
const MONTH =
  '(?:january|february|march|april|may|june|july|august|september|october|november|december)'
const ORDINAL = String.raw`(?:\d{1,2} ?(?:st|nd|rd|th)|(?:(?:twenty|thirty)[- ]{0,2})?(?:first|second|third|(?!month)[a-z]{3,9}th))`

const FIGURE_PATTERNS = Object.entries({
  duration: String.raw`${NUMBER}[ -](?:(?:working|consecutive|calendar|clear|financial) )?(?:days?|months?|years?|hours?|minutes|weeks?|tax periods|quarters)\b`,
  date: String.raw`${ORDINAL} (?:day )?(?:of )?${MONTH}|${ORDINAL} (?:day )?of the (?:\w+ )?month`,
  money: String.raw`(?:rs\.?|inr|rupees) ?${NUMBER}|${NUMBER} rupees?|${NUMBER}(?<=lakhs?|crores?)|\d{1,2}(?:,\d\d){1,4},000`,
  percent: String.raw`${NUMBER} ?(?:%|per ?cent(?:age points|um)?)`,
  form: String.raw`(?:form (?:gst[ -]{0,2})?)?(?:gstr|drc|rfd|reg|cmp|pmt|apl|asmt|adt|ara|ewb|ins|mov|tran|spl|pct|cpd|enr|rvn|itc) ?[-–] ?\d{1,2}[a-d]?\b`,
  distance: String.raw`${NUMBER} ?(?:kms?\b|kilomet(?:er|re)s?)`,
  count: String.raw`${NUMBER} (?:times|digits?|characters|persons|members|attempts|(?:monthly )?instal+ments)|(?<=instal+ments not exceeding )${NUMBER}|(?:du|tri)plicate`,
  officer: String.raw`(?:joint|additional|deputy|assistant|chief) commissioner|superintendent`,
}).map(([kind, pattern]) => ({
  kind: kind as FigureKind,
  pattern: new RegExp(String.raw`\b(?:${pattern})`, 'gi'),
}))

/** The first pattern that a question matches gives the kinds of figure that answer it. */
const QUESTION_PATTERNS: ReadonlyArray<[RegExp, Array<FigureKind>]> = [
  [
    /\b(?:which|what) (?:\w+ )?form\b|\bform (?:number|no)\b|\bwhat is the form\b|\bwhich return\b/,
    ['form'],
  ],
  [
    /\bwhich (?:document|date decides)|^why\b|\b(?:exchange rate|rate of exchange)/,
    [],
  ],
  [
    /\bkitn[aei] (?:din|time|samay|saal|mahin|ghant)|\bkab tak/,
    ['duration', 'date'],
  ],
  [/\bby how much\b/, ['duration', 'percent', 'money']],
  [/\bkitn[aei]\b/, ['money', 'percent']],
  [/\b(?:distance|kilomet|kms?\b|how far)/, ['distance']],
  [/\b(?:what|which) (?:rank|level)|\bwhich officer/, ['officer']],
  [
    /\bhow many (?!(?:\w+ )?(?:days|months|years|hours|weeks|minutes|returns))|\bmaximum (?:length|number)/,
    ['count'],
  ],
  [
    /\bhow (?:long|soon|early|old|quickly|fast|late|many)|\bhow much (?:\w+ )?(?:time|notice|delay)|\b(?:within|in) what (?:time|period)/,
    ['duration'],
  ],
  [
    /\b(?:what|which) (?:\w+ )?(?:rate|percent\w*|part|portion|share\w*|fraction|mark-?up)\b|\bwhat %/,
    ['percent'],
  ],
  [
    /\bwhat (?:\w+ ){0,2}?(?:turnover|value|amount|income|sales)\b(?! of)(?<!is the \w+ \w+|is \w+ turnover)/,
    ['money'],
  ],
  [
    /\b(?:by|till|until|from|since) when|\b(?:what|which) (?:date|day)|\b(?:due|last) (?:date|day)|\bdeadline|\btime (?:limit|frame|period)|\blimitation|\bvalidity|\btenure|\bthe latest|\bjail|\bimprison|\bwhen\b.*\bdue\b/,
    ['duration', 'date'],
  ],
  [/^(?!(?:is|can|do|does|will) ).*\b(?:rate|percentage)\b/, ['percent']],
  [
    /\b(?:threshold|turnover|limit|(?:above|below|up to) what|smallest|crores?|lakhs?)\b/,
    ['money'],
  ],
  [
    /\bhow much|\bwhat\b.*\b(?:fees?|penalty|fined?|cost|cap|interest|(?:pre-?)?deposit|amount|maximum|minimum|most|highest)\b/,
    ['money', 'percent'],
  ],
  // A question typed as a bare noun phrase.
  [
    /^(?:\w+ )?(?<!(?:is|can|does) )(?:(?:pre[- ]?)deposit|penalty|fees?) (?:for|on|to|if|when)\b/,
    ['money', 'percent'],
  ],
  [
    /(?:^|[.,] )when (?:must|should|does|do|is)\b(?!.*\b(?:appl(?:y|icable)|required|needed|mandatory|compulsory)\W*$)/,
    ['duration', 'date'],
  ],
]

const SECOND_QUESTION =
  / and (?=(?:(?:within|in|by|at|for) )?(?:how|what|which|when)\b)/
const UNIT_WORDS = /^(?:rs|inr|rupees?|per|cent|percent|form|gst|of|the|and|a)$/

function buildKey(kind: FigureKind, text: string): string {
  const stems = tokenizeText(text)
    .filter(({ word }) => !UNIT_WORDS.test(word))
    .map(({ stem }) => stem)
  return [kind, ...stems].join(' ')
}

export function findFigures(text: string): Array<Figure> {
  const ranges = [
    ...findDates(text).map(({ start, end }) => ({
      kind: 'date' as const,
      start,
      end,
    })),
    ...FIGURE_PATTERNS.flatMap(({ kind, pattern }) =>
      [...text.matchAll(pattern)].map(({ index, 0: matched }) => ({
        kind,
        start: index,
        end: index + matched.length,
      })),
    ),
  ].sort((left, right) => left.start - right.start || right.end - left.end)

  const figures: Array<Figure> = []
  for (const range of ranges) {
    if (range.start < (figures.at(-1)?.end ?? 0)) continue
    figures.push({
      ...range,
      key: buildKey(range.kind, text.slice(range.start, range.end)),
    })
  }
  return figures
}

/** Returns the kinds of figure that `question` asks for, or none if it asks for no figure. */
export function readExpectedKinds(question: string): Array<FigureKind> {
  return question
    .toLowerCase()
    .split(SECOND_QUESTION)
    .flatMap(
      (part) =>
        QUESTION_PATTERNS.find(([pattern]) => pattern.test(part))?.[1] ?? [],
    )
}
