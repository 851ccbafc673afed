import { buildSample } from './sample-content.ts'
import type { SampleFields } from './sample-content.ts'

export const RATE_NOTIFICATION_PATH = '/notifications/central-tax-rate/2025/9'
export const FORMER_RATE_NOTIFICATION_PATH =
  '/notifications/central-tax-rate/2017/1'
export const SAMPLE_NEWS_PATH = '/news/about-the-sample-library'

const HIGH_COURT_CASE = {
  path: '/cases/2019-04-17-safari-retreats',
  forum: 'Orissa High Court',
  number: 'W.P.(C) 20463 of 2018',
  decidedOn: '2019-04-17',
}

const DOCUMENTS: Array<SampleFields> = [
  {
    path: FORMER_RATE_NOTIFICATION_PATH,
    type: 'notification',
    number: '1/2017-Central Tax (Rate)',
    series: 'central-tax-rate',
    issuedOn: '2017-06-28',
    issuer: 'Ministry of Finance',
    title: 'Rates of central tax on goods, from July 2017',
    paragraphs: [
      'Sets the first schedules of rates on goods, under section 9 of the CGST Act, from 1 July 2017.',
    ],
    links: [{ relation: 'issued_under', path: '/acts/cgst/9' }],
  },
  {
    path: RATE_NOTIFICATION_PATH,
    type: 'notification',
    number: '9/2025-Central Tax (Rate)',
    series: 'central-tax-rate',
    issuedOn: '2025-09-17',
    effectiveFrom: '2025-09-22',
    issuer: 'Ministry of Finance',
    title: 'Rates of central tax on goods, from September 2025',
    paragraphs: [
      'Replaces Notification No. 1/2017-Central Tax (Rate) from 22 September 2025. Most goods move to 5% or 18%.',
    ],
    links: [
      { relation: 'issued_under', path: '/acts/cgst/9' },
      { relation: 'supersedes', path: FORMER_RATE_NOTIFICATION_PATH },
    ],
  },
  {
    path: '/circulars/cgst/183',
    type: 'circular',
    number: '183/15/2022-GST',
    series: 'cgst',
    issuedOn: '2022-12-27',
    issuer: 'CBIC',
    title:
      'Credit claimed in GSTR-3B but missing from GSTR-2A, for 2017-18 and 2018-19',
    paragraphs: [
      'The officer first checks the conditions in section 16 of the CGST Act. The proof that tax was paid depends on the difference for each supplier and year.',
      '| Difference | Certificate from |\n| Up to Rs 5 lakh | The supplier |\n| Above Rs 5 lakh | A chartered or cost accountant |',
    ],
    links: [{ relation: 'interprets', path: '/acts/cgst/16' }],
  },
  {
    path: '/orders/central-tax/2019/9',
    type: 'order',
    number: '9/2019-Central Tax',
    issuedOn: '2019-12-03',
    issuer: 'Ministry of Finance',
    title: 'Time to appeal to the Tribunal before it is set up',
    paragraphs: [
      "The time to appeal runs from the later of two days: when the order is communicated, and when the Tribunal's President takes office.",
    ],
  },
  {
    path: HIGH_COURT_CASE.path,
    type: 'case_law',
    number: HIGH_COURT_CASE.number,
    issuedOn: HIGH_COURT_CASE.decidedOn,
    issuer: HIGH_COURT_CASE.forum,
    title: 'Safari Retreats v. Chief Commissioner of CGST',
    paragraphs: [
      'The court read down section 17(5)(d) of the CGST Act, and allowed credit on building a mall that is let out.',
    ],
    caseDetail: {
      category: 'writ_petition',
      forum: HIGH_COURT_CASE.forum,
      partiesLabel: 'Safari Retreats v. Chief Commissioner of CGST',
      appealedFrom: [],
    },
    links: [
      { relation: 'interprets', path: '/acts/cgst/17', clauseRefs: ['(5)(d)'] },
    ],
  },
  {
    path: '/cases/2024-10-03-safari-retreats',
    type: 'case_law',
    number: 'Civil Appeal 2948 of 2023',
    issuedOn: '2024-10-03',
    issuer: 'Supreme Court of India',
    title: 'Chief Commissioner of CGST v. Safari Retreats',
    paragraphs: [
      'Section 17(5)(d) of the CGST Act is valid. A building may still be a plant, judged by its function, and the High Court must decide whether this mall is one.',
    ],
    caseDetail: {
      category: 'supreme_court',
      forum: 'Supreme Court of India',
      partiesLabel: 'Chief Commissioner of CGST v. Safari Retreats',
      appealedFrom: [{ ...HIGH_COURT_CASE, outcome: 'remanded' }],
    },
    links: [
      { relation: 'interprets', path: '/acts/cgst/17', clauseRefs: ['(5)(d)'] },
    ],
  },
  {
    path: '/faqs/reverse-charge-on-legal-services',
    type: 'faq',
    title: 'Reverse charge on legal services',
    issuedOn: '2026-07-10',
    issuer: 'Kardhara',
    paragraphs: [
      'When an advocate acts for a business, the business accounts for GST under section 9(3) of the CGST Act. A business below the registration threshold is exempt.',
    ],
    links: [{ relation: 'related', path: '/acts/cgst/9' }],
  },
  {
    path: '/faqs/last-date-to-claim-credit',
    type: 'faq',
    title: 'What is the last date to claim credit on an invoice?',
    issuedOn: '2026-07-10',
    issuer: 'Kardhara',
    paragraphs: [
      '30 November after the financial year, or the day the annual return is filed if that is earlier. See section 16(4) of the CGST Act.',
    ],
    links: [{ relation: 'related', path: '/acts/cgst/16' }],
  },
  {
    path: '/news/2025-09-03-council-recommends-two-main-rates',
    type: 'news',
    issuedOn: '2025-09-03',
    issuer: 'GST Council',
    title: 'The 56th Council meeting recommends two main rates',
    paragraphs: [
      'The Council recommended rates of 5% and 18%, with 40% for a few goods and services, from 22 September 2025.',
    ],
    links: [{ relation: 'related', path: RATE_NOTIFICATION_PATH }],
  },
  {
    path: SAMPLE_NEWS_PATH,
    type: 'news',
    issuedOn: '2026-07-10',
    issuer: 'Kardhara',
    title: 'About this sample library',
    paragraphs: [
      'Each item here is a short paraphrase. Import the official files to read the law itself.',
    ],
  },
  {
    path: '/codes/33',
    type: 'hsn_sac',
    series: 'hsn',
    number: '33',
    title: 'Perfumes, cosmetics and toiletries',
    paragraphs: ['Perfumes, cosmetics and toiletries'],
  },
  {
    path: '/codes/3306',
    type: 'hsn_sac',
    series: 'hsn',
    number: '3306',
    parentPath: '/codes/33',
    contextHeadings: ['Perfumes, cosmetics and toiletries'],
    title: 'Mouth and dental care products',
    paragraphs: ['Mouth and dental care products'],
  },
  {
    path: '/codes/84',
    type: 'hsn_sac',
    series: 'hsn',
    number: '84',
    title: 'Machinery and mechanical appliances',
    paragraphs: ['Machinery and mechanical appliances'],
  },
  {
    path: '/codes/8415',
    type: 'hsn_sac',
    series: 'hsn',
    number: '8415',
    parentPath: '/codes/84',
    contextHeadings: ['Machinery and mechanical appliances'],
    title: 'Air conditioners',
    paragraphs: ['Air conditioners'],
  },
]

export const sampleDocuments = DOCUMENTS.map(buildSample)
