import { describe, expect, it } from 'vitest'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import {
  CGST_ACT,
  buildNotificationText,
} from '../../../../test/support/document-samples.ts'
import {
  listLinks,
  readFromText,
} from '../../../../test/support/document-reading.ts'

const POWERS = `In exercise of the powers conferred by section 148 of ${CGST_ACT}`
const OF_THE_GOVERNMENT =
  'notification of the Government of India in the Ministry of Finance (Department of Revenue),'

const read = (fields) => readFromText(buildNotificationText(fields))
const readParagraphs = (...paragraphs) => read({ paragraphs })

describe('identity', () => {
  it.each([
    ['Notification No. 07/2026 – Central Tax', 'central-tax/2026/7'],
    ['NOTIFICATION\nNO.7 /2026–CENTRAL TAX (RATE)', 'central-tax-rate/2026/7'],
    ['Notification No. 1 7/202 6- Integrated Tax', 'integrated-tax/2026/17'],
    [
      'Notification No. 7/2026- -Intergrated Tax(Rate)',
      'integrated-tax-rate/2026/7',
    ],
    [
      'Notification No.- 7/2026 Union territory Tax',
      'union-territory-tax/2026/7',
    ],
    [
      'Notification No. 7/2026- Union Territory (Rate)',
      'union-territory-tax-rate/2026/7',
    ],
    [
      'Notification No. 7/2026-Union Territory Tax\n(Rate)',
      'union-territory-tax-rate/2026/7',
    ],
    [
      'Notification No. 7/2026 (Goods and Services Tax Compensation)',
      'compensation-cess/2026/7',
    ],
    [
      'Notification 7/2026-Compensation Cess (Rate)',
      'compensation-cess-rate/2026/7',
    ],
    ['Notification No. l7/2O26 - Central Tax', 'central-tax/2026/17'],
  ])('reads the number in "%s"', (number, path) => {
    expect(read({ number })).toMatchObject({
      path: `/notifications/${path}`,
      review: undefined,
    })
  })

  it.each([
    'New Delhi, dated the 28th February,2026',
    'New Delhi, the 2 8th day of February 202 6',
    'New Delhi, the 28™ February, 2026',
    'New Delhi, the 28th Febuary, 2026',
    'New Delhi, February 28, 2026\n9 Phalguna, 1947 Saka',
    'Dated: 28.02.2026',
  ])('reads the date in "%s"', (dateline) => {
    expect(read({ dateline }).issuedOn).toBe('2026-02-28')
  })

  it.each([
    [{ number: 'Notification' }, 'number could not be read'],
    [{ number: 'Notification No. 7/2026' }, 'names no series'],
    [{ dateline: 'New Delhi, the    March, 2026' }, 'date could not be read'],
    [{ dateline: 'New Delhi, the 5th March, 2025' }, 'number is of 2026'],
  ])('holds back a notification whose heading is %o', (fields, reason) => {
    expect(read(fields).review).toEqual({
      reason: expect.stringContaining(reason),
      blocksPublishing: true,
    })
  })

  it('refuses a customs notification', () => {
    expect(() => read({ number: 'Notification No. 7/2026-Customs' })).toThrow(
      /customs/,
    )
  })
})

describe('text', () => {
  it('starts the body at the operative words and joins wrapped lines', () => {
    const opening = `${POWERS}, the Central Government hereby notifies that kite makers shall file a quarterly statement.`
    expect(formatBody(readParagraphs(opening).blocks)).toBe(opening)
  })

  it('takes the title from the operative words', () => {
    expect(read().title).toBe('Waives the late fee for kite makers')
  })

  it('dates a change from the commencement paragraph', () => {
    const { links } = readParagraphs(
      `${POWERS}, the Government hereby rescinds notification No. 3/2025-Central Tax.`,
      '2. This notification shall come into force with effect from the 1st day of April, 2026.',
    )
    expect(links[0]).toMatchObject({
      relation: 'rescinds',
      effectiveFrom: '2026-04-01',
    })
  })
})

describe('authority', () => {
  it('links each enabling provision to its own Act', () => {
    const resource = read({
      number: 'Notification No. 7/2026-Union Territory Tax (Rate)',
      paragraphs: [
        `In exercise of the powers conferred by sub-section (1), (3) and sub-section (4) of section 7, sub-section (1) of section 8 and clause (iv), clause (v) and clause (xxvii) of section 21 of the Union Territory Goods and Services Tax Act, 2017 (14 of 2017), read with sub-section (5) of section 15 and section 148 of ${CGST_ACT}, the Central Government hereby exempts kites supplied under section 10 of the said Act.`,
      ],
    })
    expect(listLinks(resource, /issued_under/)).toEqual(
      ['utgst/7', 'utgst/8', 'utgst/21', 'cgst/15', 'cgst/148'].map(
        (path) => `issued_under /acts/${path}`,
      ),
    )
  })

  it('links nothing for a section of a Finance Act', () => {
    const { links } = readParagraphs(
      'In exercise of the powers conferred by section 1 of the Finance Act, 2026, the Central Government hereby appoints today as the date on which sections 12 and 13 of the said Act come into force.',
    )
    expect(links).toEqual([])
  })
})

describe('status links', () => {
  it.each([
    [
      'an amendment, and not the last amendment before it',
      [
        `${POWERS}, the Government hereby makes the following further amendment in the ${OF_THE_GOVERNMENT} No. 4/2024-Central Tax, dated the 5th January, 2024, as amended by notification No. 9/2024-Central Tax, namely:-`,
        'In the said notification, for the words “notification No. 5/2024-Central Tax”, the word “kites” shall be substituted.',
        'Note: The principal notification No. 4/2024-Central Tax was published in the Gazette and last amended by notification No. 8/2025-Central Tax.',
      ],
      ['amends 2024/4'],
    ],
    [
      'an amendment of the Rules',
      [
        `${POWERS}, the Government hereby makes the following rules further to amend the Central Goods and Services Tax Rules, 2017, namely:-`,
      ],
      ['amends 2017/3'],
    ],
    [
      'amending rules that supersede earlier amending rules',
      [
        `${POWERS}, and in supersession of the Central Goods and Services Tax (Ninth Amendment) Rules, 2025, except as respects things done, the Government hereby makes the following rules further to amend the Central Goods and Services Tax Rules, 2017, namely:-`,
        'Note: The principal rules were published vide notification No. 3/2017-Central Tax.',
      ],
      ['amends 2017/3'],
    ],
    [
      'a target without its series',
      [
        `${POWERS}, the Government hereby makes the following amendment in the ${OF_THE_GOVERNMENT} number 04/2024, dated the 5th January, 2024, namely:-`,
      ],
      ['amends 2024/4'],
    ],
    [
      'a list of superseded notifications',
      [
        `${POWERS}, and in supercession of –`,
        '(i) Notification No. 1/2025 – Central Tax dated 8th August, 2025; and',
        '(ii) Notification No. 2/2025 – Central Tax dated 9th August, 2025,',
        'except as respects things done, the Commissioner hereby extends the time fixed by notification No. 3/2025-Central Tax.',
      ],
      ['supersedes 2025/1', 'supersedes 2025/2'],
    ],
    [
      'a list of rescinded notifications',
      [
        `${POWERS}, the Government hereby rescinds the following notifications, except as respects things done before such rescission, namely:-`,
        '(a) No. 1/2025-Central Tax;',
        '(b) No. 2/2025-Central Tax.',
      ],
      ['rescinds 2025/1', 'rescinds 2025/2'],
    ],
    [
      'a partial supersession as an amendment',
      [
        `${POWERS}, and in partial supersession of notification No. 1/2025-Central Tax, the Commissioner hereby extends the time.`,
      ],
      ['amends 2025/1'],
    ],
    [
      'a supersession for one State as an amendment',
      [
        `${POWERS}, and in supersession of notification No. 1/2025-Central Tax, in so far as it relates to Goa, the Commissioner hereby extends the time.`,
      ],
      ['amends 2025/1'],
    ],
    [
      'the rescission of one entry as an amendment',
      [
        `${POWERS}, the Government hereby rescinds serial number 10D of the ${OF_THE_GOVERNMENT} No. 1/2025-Central Tax.`,
      ],
      ['amends 2025/1'],
    ],
    [
      'no change in a notification that only commences another',
      [
        `${POWERS}, the Government hereby appoints today as the date on which rule 2 of notification No. 12/2025-Central Tax comes into force.`,
      ],
      [],
    ],
  ])('reads %s', (_name, paragraphs, expectedLinks) => {
    const links = listLinks(readParagraphs(...paragraphs))
    expect(
      links.map((link) => link.replace('/notifications/central-tax/', '')),
    ).toEqual(expectedLinks)
  })

  it('asks an editor for a target that is named only by an unknown G.S.R. number', () => {
    const resource = readParagraphs(
      `${POWERS}, the Government hereby rescinds notification number G.S.R. 318(E), dated the 31st March, 2025.`,
    )
    expect(listLinks(resource)).toEqual([])
    expect(resource.review).toEqual({
      reason: expect.stringContaining('could not be identified'),
      blocksPublishing: false,
    })
  })
})

describe('corrigenda', () => {
  it.each([
    ['its number', 'No. 1/2017-Central Tax (Rate), dated the 28th June, 2017'],
    [
      'its G.S.R. number alone',
      'published vide number G.S.R. 673(E), dated the 28th June, 2017',
    ],
  ])('files one under a notification named by %s', (_name, target) => {
    const resource = read({
      number: 'Corrigendum',
      paragraphs: [
        `In the ${OF_THE_GOVERNMENT} ${target}, at page 4, for “notification No. 5/2017-Central Tax” read “kites”.`,
      ],
    })
    expect(resource.path).toBe(
      '/notifications/central-tax-rate/2017/1/corrigendum-2026-03-05',
    )
    expect(listLinks(resource)).toEqual([
      'amends /notifications/central-tax-rate/2017/1',
    ])
  })
})

describe('orders', () => {
  const number = 'Order No. 02/2026-Central Tax'

  it('keeps a Removal of Difficulties order apart from the Board’s order of the same number', () => {
    const boardOrder = read({ number })
    const removalOrder = read({
      number,
      paragraphs: [
        `${POWERS}, the Government hereby makes the following Order to remove the difficulties.`,
      ],
    })
    expect([boardOrder.path, removalOrder.path]).toEqual([
      '/orders/central-tax/2026/2',
      '/orders/removal-of-difficulties/2026/2',
    ])
  })

  it('supersedes an earlier order, and not the notification that shares its number', () => {
    const paragraphs = [
      `${POWERS} and in supersession of the Central Goods and Services Tax (Removal of Difficulties) Order, 2025, No. 01/2025-Central Tax, except as respects things done, the Government hereby makes the following Order.`,
    ]
    expect(listLinks(read({ number, paragraphs }))).toEqual([
      'supersedes /orders/removal-of-difficulties/2025/1',
    ])
  })
})
