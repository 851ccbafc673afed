import { GROUP_1_STATES, GROUP_2_STATES } from './states.ts'
import type { FilerType, StateGroup } from './deadline.ts'
import type { Recurrence } from './recurrence.ts'

export interface DeadlineRule {
  /** Stored with each occurrence, so it must never change. */
  key: string
  form: string
  title: string
  appliesTo: string
  filerTypes: Array<FilerType>
  stateGroup?: StateGroup
  note?: string
  source: string
  recurrence: Recurrence
}

const dueMonthly = (day: number): Recurrence => ({
  periodMonthCount: 1,
  monthOffset: 1,
  day,
})
const dueQuarterly = (day: number): Recurrence => ({
  periodMonthCount: 3,
  monthOffset: 1,
  day,
})
const dueYearly = (monthOffset: number, day: number): Recurrence => ({
  periodMonthCount: 12,
  monthOffset,
  day,
})

const BEFORE_THE_YEAR = dueYearly(-12, 31)
const NEXT_30_NOVEMBER = dueYearly(8, 30)
const NEXT_31_DECEMBER = dueYearly(9, 31)

const REGULAR: Array<FilerType> = ['monthly', 'qrmp']
const GSTR_1_SOURCE = 'Section 37(1); Rule 59(1); Notification 83/2020-CT'
const ANNUAL_RETURN_NOTE =
  'The limit is the day you file that year’s annual return, if that is earlier.'

export const STANDARD_RULES: ReadonlyArray<DeadlineRule> = [
  {
    key: 'gstr-1-monthly',
    form: 'GSTR-1',
    title: 'Monthly statement of outward supplies',
    appliesTo: 'Regular taxpayers not on QRMP',
    filerTypes: ['monthly'],
    source: GSTR_1_SOURCE,
    recurrence: dueMonthly(11),
  },
  {
    key: 'gstr-1-quarterly',
    form: 'GSTR-1',
    title: 'Quarterly statement of outward supplies',
    appliesTo: 'QRMP taxpayers',
    filerTypes: ['qrmp'],
    source: GSTR_1_SOURCE,
    recurrence: dueQuarterly(13),
  },
  {
    key: 'iff',
    form: 'IFF',
    title: 'Invoice furnishing facility (optional)',
    appliesTo:
      'QRMP taxpayers, for supplies to registered persons of up to Rs 50 lakh a month',
    filerTypes: ['qrmp'],
    source: 'Rule 59(2)',
    recurrence: { ...dueMonthly(13), skipsQuarterEnd: true },
  },
  {
    key: 'gstr-3b-monthly',
    form: 'GSTR-3B',
    title: 'Monthly return and payment',
    appliesTo: 'Regular taxpayers not on QRMP',
    filerTypes: ['monthly'],
    source: 'Section 39(1); Rule 61(1)',
    recurrence: dueMonthly(20),
  },
  {
    key: 'gstr-3b-group-1',
    form: 'GSTR-3B',
    title: 'Quarterly return and payment',
    appliesTo: 'QRMP taxpayers in group 1 (the south and west)',
    filerTypes: ['qrmp'],
    stateGroup: 'group_1',
    note: `Group 1, by principal place of business: ${GROUP_1_STATES.join(', ')}.`,
    source: 'Section 39(1); Rule 61(1)',
    recurrence: dueQuarterly(22),
  },
  {
    key: 'gstr-3b-group-2',
    form: 'GSTR-3B',
    title: 'Quarterly return and payment',
    appliesTo: 'QRMP taxpayers in group 2 (the north and east)',
    filerTypes: ['qrmp'],
    stateGroup: 'group_2',
    note: `Group 2, by principal place of business: ${GROUP_2_STATES.join(', ')}.`,
    source: 'Section 39(1); Rule 61(1)',
    recurrence: dueQuarterly(24),
  },
  {
    key: 'pmt-06',
    form: 'PMT-06',
    title: 'Monthly payment of tax',
    appliesTo: 'QRMP taxpayers with tax to pay',
    filerTypes: ['qrmp'],
    source: 'Section 39(7); Rule 61(3)',
    recurrence: { ...dueMonthly(25), skipsQuarterEnd: true },
  },
  {
    key: 'cmp-08',
    form: 'CMP-08',
    title: 'Quarterly statement and payment',
    appliesTo: 'Composition taxpayers',
    filerTypes: ['composition'],
    source: 'Rule 62(1)',
    recurrence: dueQuarterly(18),
  },
  {
    key: 'gstr-4',
    form: 'GSTR-4',
    title: 'Yearly composition return',
    appliesTo: 'Composition taxpayers',
    filerTypes: ['composition'],
    source: 'Rule 62(1); Notification 12/2024-CT',
    recurrence: dueYearly(3, 30),
  },
  {
    key: 'gstr-5',
    form: 'GSTR-5',
    title: 'Return of a non-resident',
    appliesTo: 'Non-resident taxable persons',
    filerTypes: ['other'],
    note: 'It is due seven days after the registration ends, if that is earlier. Rule 63 still says twenty days, but the Act says thirteen.',
    source: 'Section 39(5)',
    recurrence: dueMonthly(13),
  },
  {
    key: 'gstr-5a',
    form: 'GSTR-5A',
    title: 'Return for online services from abroad',
    appliesTo:
      'Overseas suppliers of online information and database services (OIDAR) or online money gaming',
    filerTypes: ['other'],
    source: 'Rule 64',
    recurrence: dueMonthly(20),
  },
  {
    key: 'gstr-6',
    form: 'GSTR-6',
    title: 'Return of credit distributed',
    appliesTo: 'Input service distributors (ISD)',
    filerTypes: ['other'],
    source: 'Section 39(4); Rule 65',
    recurrence: dueMonthly(13),
  },
  {
    key: 'gstr-7',
    form: 'GSTR-7',
    title: 'Return of tax deducted at source (TDS)',
    appliesTo: 'Those who deduct tax at source, even in a nil month',
    filerTypes: ['other'],
    source: 'Section 39(3); Rule 66(1)',
    recurrence: dueMonthly(10),
  },
  {
    key: 'gstr-8',
    form: 'GSTR-8',
    title: 'Statement of tax collected at source (TCS)',
    appliesTo: 'E-commerce operators who collect tax at source',
    filerTypes: ['other'],
    source: 'Section 52(4); Rule 67',
    recurrence: dueMonthly(10),
  },
  {
    key: 'gstr-9',
    form: 'GSTR-9',
    title: 'Annual return',
    appliesTo: 'Regular taxpayers with turnover above Rs 2 crore',
    filerTypes: REGULAR,
    source: 'Section 44; Rule 80(1); Notification 15/2025-CT',
    recurrence: NEXT_31_DECEMBER,
  },
  {
    key: 'gstr-9c',
    form: 'GSTR-9C',
    title: 'Reconciliation statement',
    appliesTo: 'Regular taxpayers with turnover above Rs 5 crore',
    filerTypes: ['monthly'],
    source: 'Rule 80(3)',
    recurrence: NEXT_31_DECEMBER,
  },
  {
    key: 'itc-04-half-yearly',
    form: 'ITC-04',
    title: 'Half-yearly statement of job work',
    appliesTo:
      'Those who send goods for job work, with turnover above Rs 5 crore in the previous year',
    filerTypes: ['monthly'],
    source: 'Rule 45(3)',
    recurrence: { periodMonthCount: 6, monthOffset: 1, day: 25 },
  },
  {
    key: 'itc-04-yearly',
    form: 'ITC-04',
    title: 'Yearly statement of job work',
    appliesTo:
      'Those who send goods for job work, with turnover up to Rs 5 crore in the previous year',
    filerTypes: REGULAR,
    source: 'Rule 45(3)',
    recurrence: dueYearly(1, 25),
  },
  {
    key: 'input-tax-credit',
    form: 'Input tax credit',
    title: 'Last day to claim credit on the year’s invoices',
    appliesTo: 'Anyone claiming input tax credit',
    filerTypes: REGULAR,
    note: ANNUAL_RETURN_NOTE,
    source: 'Section 16(4)',
    recurrence: NEXT_30_NOVEMBER,
  },
  {
    key: 'corrections',
    form: 'Corrections',
    title: 'Last day to correct the year’s returns and declare credit notes',
    appliesTo: 'Regular taxpayers',
    filerTypes: REGULAR,
    note: ANNUAL_RETURN_NOTE,
    source: 'Section 37(3); Section 39(9); Section 34(2)',
    recurrence: NEXT_30_NOVEMBER,
  },
  {
    key: 'qrmp-option',
    form: 'QRMP option',
    title: 'Last day to opt in to or out of quarterly returns',
    appliesTo: 'Regular taxpayers with turnover up to Rs 5 crore',
    filerTypes: REGULAR,
    source: 'Rule 61A',
    recurrence: { periodMonthCount: 3, monthOffset: -2, day: 31 },
  },
  {
    key: 'cmp-02',
    form: 'CMP-02',
    title: 'Last day to opt for the composition scheme',
    appliesTo: 'Regular taxpayers moving to the composition scheme',
    filerTypes: REGULAR,
    source: 'Rule 3(3)',
    recurrence: BEFORE_THE_YEAR,
  },
  {
    key: 'lut',
    form: 'LUT (RFD-11)',
    title: 'Reminder to renew the letter of undertaking',
    appliesTo:
      'Exporters who do not pay integrated tax, before the year’s first export',
    filerTypes: REGULAR,
    note: 'The law sets no calendar date for this. 31 March is only a reminder.',
    source: 'Rule 96A(1); Notification 37/2017-CT',
    recurrence: BEFORE_THE_YEAR,
  },
]
