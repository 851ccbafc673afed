import type { IsoDate } from '@kardhara/core/format/dates.ts'

export interface AmendingAct {
  path: string
  title: string
  /** "13 of 2021". */
  number: string | null
  assentedOn: IsoDate | null
  /** The day by which every GST provision of the Act had commenced, where CBIC's notes still say "yet to be notified". */
  fullyInForceOn?: IsoDate
}

/** Notes seldom give the day of assent, which is the day that an amendment was made. */
const KNOWN_ACTS: ReadonlyArray<[string, string, IsoDate, IsoDate?]> = [
  [
    '26 of 2017',
    'CGST (Extension to Jammu and Kashmir) Act, 2017',
    '2017-08-23',
  ],
  [
    '27 of 2017',
    'IGST (Extension to Jammu and Kashmir) Act, 2017',
    '2017-08-23',
  ],
  [
    '9 of 2018',
    'GST (Compensation to States) Amendment Act, 2017',
    '2018-01-19',
  ],
  ['13 of 2018', 'Finance Act, 2018', '2018-03-29'],
  ['31 of 2018', 'CGST (Amendment) Act, 2018', '2018-08-29'],
  ['32 of 2018', 'IGST (Amendment) Act, 2018', '2018-08-29'],
  ['33 of 2018', 'UTGST (Amendment) Act, 2018', '2018-08-29'],
  [
    '34 of 2018',
    'GST (Compensation to States) Amendment Act, 2018',
    '2018-08-29',
  ],
  ['23 of 2019', 'Finance (No. 2) Act, 2019', '2019-08-01'],
  ['12 of 2020', 'Finance Act, 2020', '2020-03-27'],
  [
    '38 of 2020',
    'Taxation and Other Laws (Relaxation and Amendment of Certain Provisions) Act, 2020',
    '2020-09-29',
  ],
  ['13 of 2021', 'Finance Act, 2021', '2021-03-28'],
  ['6 of 2022', 'Finance Act, 2022', '2022-03-30'],
  ['8 of 2023', 'Finance Act, 2023', '2023-03-31'],
  ['30 of 2023', 'CGST (Amendment) Act, 2023', '2023-08-18'],
  // Commenced by Notification 2/2023-Integrated Tax.
  ['31 of 2023', 'IGST (Amendment) Act, 2023', '2023-08-18', '2023-10-01'],
  ['48 of 2023', 'CGST (Second Amendment) Act, 2023', '2023-12-28'],
  ['8 of 2024', 'Finance Act, 2024', '2024-02-15'],
  // Commenced in two steps by Notification 17/2024-Central Tax.
  ['15 of 2024', 'Finance (No. 2) Act, 2024', '2024-08-16', '2024-11-01'],
  ['7 of 2025', 'Finance Act, 2025', '2025-03-29'],
  ['4 of 2026', 'Finance Act, 2026', '2026-03-30'],
]

const ACT_NUMBER = /(?:\bAct |\bNo\. ?|\( ?)0?(\d{1,2} of 20\d\d)/i
/** The portal also writes an Act's number where "(No. 2)" belongs: "Finance (No. 7) Act, 2025". */
const FINANCE_ACT =
  /\bFinance(?: Act)?(?: \(No\. ?(\d{1,2})[^)]{0,9}\))?(?: Act)?,? (20\d\d)/i
const GST_AMENDMENT_ACT =
  /\b(central|integrated|union territory|cgst|igst|utgst|compensation)\b[a-z )]{1,28}\(?(second )?amendment\)? act,? (20\d\d)/i

const TAX_ABBREVIATIONS: Record<string, string> = {
  central: 'CGST',
  integrated: 'IGST',
  'union territory': 'UTGST',
}

function readTitle(text: string): string | undefined {
  const [, financeNumber, financeYear] = FINANCE_ACT.exec(text) ?? []
  if (financeYear) {
    return `Finance ${financeNumber === '2' ? '(No. 2) ' : ''}Act, ${financeYear}`
  }
  const [, tax, second, year] = GST_AMENDMENT_ACT.exec(text) ?? []
  if (!tax) return undefined
  if (/^comp/i.test(tax)) {
    return `GST (Compensation to States) Amendment Act, ${year}`
  }
  const abbreviation = TAX_ABBREVIATIONS[tax.toLowerCase()] ?? tax.toUpperCase()
  return `${abbreviation} (${second ? 'Second ' : ''}Amendment) Act, ${year}`
}

function buildActPath(title: string): string {
  const words = title.toLowerCase().match(/[a-z0-9]+/g) ?? []
  return `/acts/${words.filter((word) => word !== 'act').join('-')}`
}

/** Identifies the Act that a note names, whether as "Finance Act, 2021" or as "Act 13 of 2021". */
export function findAmendingAct(text: string): AmendingAct | undefined {
  const citedTitle = readTitle(text)
  const citedNumber = ACT_NUMBER.exec(text)?.[1]?.toLowerCase()
  const [number = citedNumber, knownTitle, assentedOn, fullyInForceOn] =
    KNOWN_ACTS.find((act) =>
      citedTitle ? act[1] === citedTitle : act[0] === citedNumber,
    ) ?? []
  const title = knownTitle ?? citedTitle ?? (number && `Act ${number}`)
  if (!title) return undefined
  return {
    path: buildActPath(title),
    title,
    number: number ?? null,
    assentedOn: assentedOn ?? null,
    fullyInForceOn,
  }
}
