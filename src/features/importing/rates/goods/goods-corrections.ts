import type { IsoDate } from '@kardhara/core/format/dates.ts'

/** A fact that a faulty instruction lacks or misstates. */
export interface GoodsCorrection {
  /** The notification that holds the clause, or that the corrigendum corrects. */
  notificationPath: string
  corrigendumDate?: IsoDate
  clauses: Array<string>
  /** The entry that a Gazette page and line, or a garbled list, stands for. */
  schedule?: string
  serial?: string
  column?: number
  /** A stray figure in a list of serials. */
  straySerial?: string
  /** A word in the instruction's quotation, and what the entry has in its place. */
  misquote?: [printed: string, actual: string]
  /** Which occurrence is meant, where the quoted words occur more than once. */
  occurrence?: number
  /** True when the replay already reads the corrected text as the corrigendum intends. */
  hasNoEffect?: boolean
}

const SERIES = '/notifications/central-tax-rate'
const JUNE_2017_CORRIGENDUM = {
  notificationPath: `${SERIES}/2017/1`,
  corrigendumDate: '2017-06-30',
}
const JULY_2017_CORRIGENDUM = {
  notificationPath: `${SERIES}/2017/1`,
  corrigendumDate: '2017-07-12',
}

export const GOODS_CORRECTIONS: ReadonlyArray<GoodsCorrection> = [
  // These cite Gazette pages, and their words fit several entries or none.
  {
    ...JUNE_2017_CORRIGENDUM,
    clauses: ['(i)'],
    schedule: 'I',
    serial: '180',
    column: 2,
  },
  {
    ...JUNE_2017_CORRIGENDUM,
    clauses: ['(ii)'],
    schedule: 'III',
    serial: '42',
  },
  { ...JULY_2017_CORRIGENDUM, clauses: ['(ii)'], schedule: 'I', serial: '103' },
  { ...JULY_2017_CORRIGENDUM, clauses: ['(v)'], schedule: 'II', serial: '16' },
  {
    ...JULY_2017_CORRIGENDUM,
    clauses: ['(viii)'],
    schedule: 'II',
    serial: '49',
    column: 2,
  },
  {
    ...JULY_2017_CORRIGENDUM,
    clauses: ['(x)'],
    schedule: 'IV',
    serial: '11',
    column: 2,
  },
  {
    ...JULY_2017_CORRIGENDUM,
    clauses: ['(xi)'],
    schedule: 'IV',
    serial: '163',
  },
  {
    notificationPath: `${SERIES}/2025/9`,
    corrigendumDate: '2025-09-18',
    clauses: ['(i)', '(ii)', '(iii)', '(iv)', '(v)', '(vi)', '(vii)', '(viii)'],
    schedule: 'I',
    serial: '292',
  },
  // It corrects two verbs, and the reader goes by the preposition.
  {
    notificationPath: `${SERIES}/2018/6`,
    corrigendumDate: '2018-02-01',
    clauses: ['(i)', '(ii)'],
    hasNoEffect: true,
  },
  {
    notificationPath: `${SERIES}/2017/27`,
    clauses: ['(C)(vi)'],
    occurrence: 2,
  },
  {
    notificationPath: `${SERIES}/2017/28`,
    clauses: ['(A)(iii)'],
    straySerial: '8',
  },
  {
    notificationPath: `${SERIES}/2017/41`,
    clauses: ['(B)(vii)'],
    misquote: [' or ', ' / '],
  },
  {
    notificationPath: `${SERIES}/2022/6`,
    clauses: ['(1)(B)(xi)'],
    misquote: ['as in', 'as specified in'],
  },
]
