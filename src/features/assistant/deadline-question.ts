import { tokenizeText } from '@kardhara/core/search/tokenizer.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

const ASKS_DUE_DATE =
  /\b(?:due|deadline|last (?:date|day)|(?:what|which) (?:date|day)|when|kab|tar(?:ee|i)kh?)\b/i
const OTHER_TOPIC =
  /\b(?:late|fees?|penalty|interest|correct\w*|rectif\w+|amend\w*|mistake|revers\w+|hasn't|missed|mismatch|turnover|block\w*|bar\w*|cancel\w*)\b/i
const MONTH =
  /\b(?:for|of) (jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\b(?:,? (20\d\d))?/i
const FINANCIAL_YEAR = /\b(20\d\d)[-–/](?:20)?(\d\d)\b/

/** What people call a form when they do not give its number. The first match wins. */
const FORM_NAMES: ReadonlyArray<[string, RegExp]> = [
  ['gstr3b', /\b3b\b|\bmonthly return/i],
  ['gstr4', /^(?=.*\bcomposition)(?=.*\b(?:annual|yearly))/i],
  ['cmp8', /^(?=.*\bcomposition)(?=.*\bquarter)/i],
  ['gstr9c', /\breconciliation statement/i],
  ['gstr9', /\bannual return/i],
  ['gstr6', /^(?=.*\b(?:isd|input service distributor))(?=.*\breturn)/i],
  ['gstr7', /^(?=.*\b(?:tds|deductor))(?=.*\breturn)/i],
  ['gstr8', /^(?=.*\btcs\b)(?=.*\b(?:return|statement))/i],
  ['gstr5', /^(?=.*\bnon-? ?resident)(?=.*\breturn)/i],
]

/** "GSTR-3B" and "gstr 3b" both give "gstr3b". */
function listForms(text: string): Array<string> {
  return tokenizeText(text)
    .map(({ word }) => word)
    .filter((word) => /^(?:[a-z]+\d|iff$)/.test(word))
}

export function asksDueDate(question: string): boolean {
  return ASKS_DUE_DATE.test(question) && !OTHER_TOPIC.test(question)
}

/** Keeps the occurrences of the form that `question` names, for the kind of filer that it names. */
export function filterByForm(
  deadlines: ReadonlyArray<Deadline>,
  question: string,
): Array<Deadline> {
  const [form = FORM_NAMES.find(([, name]) => name.test(question))?.[0]] =
    listForms(question)
  const occurrences = deadlines.filter(
    (each) => form && listForms(each.form).includes(form),
  )
  const frequency = /quarter|qrmp/i.test(question)
    ? 'Quarterly'
    : /monthly/i.test(question)
      ? 'Monthly'
      : ''
  const forFiler = occurrences.filter(({ title }) =>
    title.startsWith(frequency),
  )
  return forFiler.length > 0 ? forFiler : occurrences
}

/** Picks, for each kind of filer, the occurrence for the period that `question` names, or else the next one. */
export function selectOccurrences(
  deadlines: ReadonlyArray<Deadline>,
  question: string,
  today: IsoDate,
): Array<Deadline> {
  const [, month, year = ''] = MONTH.exec(question) ?? []
  const [, startYear, endYear] = FINANCIAL_YEAR.exec(question) ?? []
  const period = month
    ? new RegExp(`${month}[a-z]* (?=${year})\\d{4}$`, 'i')
    : startYear && new RegExp(`${startYear}-${endYear}`)
  return deadlines
    .filter((deadline) =>
      period ? period.test(deadline.period) : deadline.dueOn >= today,
    )
    .filter(
      (deadline, index, all) =>
        all.findIndex(({ appliesTo }) => appliesTo === deadline.appliesTo) ===
        index,
    )
}
