import { shiftDate } from '@kardhara/core/format/dates.ts'
import { findDates, parseDate } from '@kardhara/core/format/parse-dates.ts'
import { isContentToken } from '@kardhara/core/search/text-analysis.ts'
import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { DateMatch } from '@kardhara/core/format/parse-dates.ts'

export interface RateQuestion {
  /** The goods or service, in the asker's words. */
  subject: string
  /** The two products of a subject such as "tea and sugar". Empty for any other subject. */
  products: Array<string>
  code: string | undefined
  on: IsoDate | undefined
  asksWhoPays: boolean
}

const ASKS_RATE =
  /\b(?:rates?|slab|percent(?:age)?|taxable|taxed|exempt(?:ed)?|attracts?|tax[- ]free)\b|\b(?:i?gst|tax|cess) (?:\w+ ){0,3}?(?:on|for)\b|\b(?:how much|what|which|any|kitna) (?:i?gst|tax)\b|\bgst(?: kitn|\W*$)|%/i
const ASKS_WHO_PAYS =
  /\bwho (?:pays|has to pay|should pay|must pay|is liable)|\b(?:rcm|reverse charge) (?:\w+ ){0,2}(?:on|for|to)\b|under (?:rcm|reverse charge)\W*$/i
/** These have rates, limits or values of their own, which the Act and Rules set. */
const LEGAL_SUBJECT =
  /\b(?:interest|penalt(?:y|ies)|fined?|late fees?|composition|tds|tcs|pre-?deposit|refund\w*|maximum|highest|ceiling (?:rate|limit|o[fn]|for)|(?:rate|gst|tax) ceiling|section|rule|circular|regist(?:er(?:ed|ing)?|rations?)|returns?|threshold|turnover|valu(?:ation|ed)|taxable (?:value|person)|(?:value|place|time) of supply|(?:mixed|composite) suppl\w+|exchange|growth|credit(?! cards?)|itc|appeal|tax invoices?|e-?invoic\w+|exports?|e-?way|advances?|gifts?|employees?|guarantee|how (?:long|many|do|can|to)|what (?:part|value|portion|share|amount)|which form|when|up to what|percentage of|depreciation|drawback|why|a supply|subsumed|portal)\b/i

const FILLER_WORDS: ReadonlySet<string> = new Set(
  `gst igst tax taxes taxed taxable rate rates slab percent percentage much applies apply applicable applied attract attracts
  charge charged levied leviable payable pay today now current currently present new old latest total exempt exempted free after before since
  until till effective date day hsn sac code heading sell selling sold buy buying bought purchase purchased supply supplied costing priced worth
  per rs rupees inr lakh lakhs kitna hai par pe ka kya lagta fall falls under come comes revised cut back
  invoice invoiced invoicing dated ko lagega lagti delivered ordinary normal regular council changes reform 56 rcm reverse pays liable`.split(
    /\s+/,
  ),
)

const ISO_DATE = /\b(\d{4})-(\d\d)-(\d\d)\b/
const MONTH_OR_YEAR =
  /\b(?:(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*,? |(?<=\b(?:in|during|before) ))(20[123]\d)\b/i
const CODE =
  /(?<!(?:rs|₹|inr|above|below|over|under)\.? ?|[\d,])\b\d{4}(?:[ .]?\d\d){0,2}\b(?! ?(?:cc|mm|rupees|rs|per|a |\/))/i
const PRICE =
  /(?:rs\.?|₹|inr) ?\d[\d,.]*(?: (?:a|per) \w+)?|\b\d[\d,]{2,12} (?:a|per) \w+/gi
/** Introduces the asker's trade, and is no part of the product's name. */
const ASKER_ROLE =
  /\b(?:i|we) (?:run|own|have|make|manufacture|produce|provide|offer|operate|(?:deal|trade) in|(?:am|are) (?:an? )?(?:manufacturer|dealer|trader|wholesaler|retailer|distributor)s?)\b|\b(?:my|our) (?:clients?|customers?|company|firm|business)\b/gi

function findAskedDate(question: string): DateMatch | undefined {
  const [exact] = findDates(question.replace(ISO_DATE, '$3-$2-$1'))
  if (exact) return exact
  const match = MONTH_OR_YEAR.exec(question)
  // The answer names the day that it is for, and warns of a change near it.
  const isStart = /\bbefore $/i.test(question.slice(0, match?.index))
  const date =
    match &&
    parseDate(
      `${isStart ? 1 : 28} ${match[1] ?? (isStart ? 'jan' : 'jun')} ${match[2]}`,
    )
  return match && date
    ? { date, start: match.index, end: match.index + match[0].length }
    : undefined
}

export function removeRateDate(question: string): string {
  const asked = findAskedDate(question)
  return asked
    ? question.slice(0, asked.start) + question.slice(asked.end)
    : question
}

/** Reads a question about the rate on some goods or service, or returns undefined for any other. */
export function readRateQuestion(
  wholeQuestion: string,
): RateQuestion | undefined {
  const [question = ''] = wholeQuestion.split(
    /,? and (?=(?:do|does|is|can|will) )/i,
  )
  const asksWhoPays = ASKS_WHO_PAYS.test(question)
  if (
    LEGAL_SUBJECT.test(question) ||
    !(asksWhoPays || ASKS_RATE.test(question))
  )
    return undefined

  const asked = findAskedDate(question)
  const isBefore = /\b(?:before|prior to) (?:the )?$/i.test(
    question.slice(0, asked?.start),
  )
  const text = removeRateDate(question)
    .replace(PRICE, ' ')
    .replace(ASKER_ROLE, ' ')
  const subject = tokenizeText(text)
    .filter(
      (token) =>
        (isContentToken(token) || token.word === 't') &&
        !FILLER_WORDS.has(token.word) &&
        !/^\d{4}/.test(token.word),
    )
    .map(({ start, end }) => text.slice(start, end))
    .join(' ')
  const namesCode =
    !/[a-z]/i.test(subject) || /\b(?:hsn|sac|code|heading)\b/i.test(text)
  const code = namesCode ? CODE.exec(text)?.[0].replace(/\D/g, '') : undefined
  if (!subject && !code) return undefined
  const words = subject.split(' ')
  return {
    subject,
    products:
      words.length === 2 && text.includes(words.join(' and ')) ? words : [],
    code,
    asksWhoPays,
    on: asked && shiftDate(asked.date, isBefore ? -1 : 0),
  }
}
