import { describe, expect, it } from 'vitest'
import {
  listLinks,
  readFromText,
} from '../../../../test/support/document-reading.ts'
import { buildCircularText } from '../../../../test/support/document-samples.ts'

const EARLIER = 'Circular No. 280/07/2025-GST dated 26.06.2025'

const read = (fields) => readFromText(buildCircularText(fields))

describe('identity', () => {
  it.each([
    ['CircularNo.301/04/2026-GST', '/circulars/cgst/301'],
    ['CIRCULAR No.- 301 / 4 /2026 - TRU', '/circulars/cgst/301'],
    ['Circular No.301 04/2026-GST', '/circulars/cgst/301'],
    ['Circular No.3/3/2026', '/circulars/cgst/3'],
    ['Circular No. 03/01/2026-IGST', '/circulars/igst/3'],
    ['Circular No.3 /1/2026-Compensation Cess', '/circulars/cess/3'],
  ])('reads "%s"', (number, path) => {
    expect(read({ number })).toMatchObject({
      path,
      issuedOn: '2026-04-09',
      review: undefined,
    })
  })

  it('never takes the number for a missing date', () => {
    expect(
      read({ number: 'Circular No. 3/3/2026-GST', dateline: 'New Delhi' }),
    ).toMatchObject({
      issuedOn: null,
      review: { blocksPublishing: true },
    })
  })

  it('takes the subject, without its closing "reg.", as the title', () => {
    expect(read().title).toBe('Clarification on the supply of kites')
  })

  it('publishes a circular without a subject, and lists it for review', () => {
    expect(read({ subject: '' })).toMatchObject({
      path: '/circulars/cgst/301',
      review: { blocksPublishing: false },
    })
  })

  it('files a corrigendum under the circular whose number it carries', () => {
    const resource = read({
      subject: 'Subject: Corrigendum to Circular No. 301/04/2026-GST – reg.',
    })
    expect(resource.path).toBe('/circulars/cgst/301/corrigendum-2026-04-09')
    expect(listLinks(resource)).toEqual(['amends /circulars/cgst/301'])
  })
})

it('is issued under the Board’s power, not under a power that it recounts', () => {
  const paragraphs = [
    'In exercise of the powers conferred by section 55 of the CGST Act, the Government has notified kite clubs.',
    '2. The Board, in exercise of its powers conferred by section 168(1) of the CGST Act, hereby clarifies the issue.',
  ]
  expect(listLinks(read({ paragraphs }), /issued_under/)).toEqual([
    'issued_under /acts/cgst/168',
  ])
})

describe('status links', () => {
  it.each([
    [`The Board hereby withdraws, ab-initio, ${EARLIER}.`, ['rescinds 280']],
    [
      `${EARLIER} and Circular No. 281/08/2025-GST are hereby rescinded.`,
      ['rescinds 280', 'rescinds 281'],
    ],
    [
      `Attention is invited to ${EARLIER}. The said circular stands withdrawn.`,
      ['rescinds 280'],
    ],
    [
      `This procedure is laid down in supersession of earlier Circulars viz. ${EARLIER}, 281/08/2025-GST dated 27.06.2025.`,
      ['supersedes 280', 'supersedes 281'],
    ],
    [`${EARLIER} stands modified to this extent.`, ['amends 280']],
    [
      `${EARLIER}, which says that kites are toys, is withdrawn.`,
      ['rescinds 280'],
    ],
    [`Para 3.2 of ${EARLIER} is hereby withdrawn.`, ['amends 280']],
    [
      `The clarification at Sl. No. 4 of ${EARLIER} is withdrawn.`,
      ['amends 280'],
    ],
    [
      `${EARLIER}, in so far as it relates to kites, is hereby rescinded.`,
      ['amends 280'],
    ],
    [`In partial supersession of ${EARLIER}, kites are goods.`, ['amends 280']],
    [
      `In supersession of ${EARLIER}, claims shall be filed as in Circular No. 281/08/2025-GST.`,
      ['supersedes 280'],
    ],
    [
      `In view of Circular No. 281/08/2025-GST, ${EARLIER} is withdrawn.`,
      ['rescinds 280'],
    ],
    [`${EARLIER} was rescinded by Circular No. 281/08/2025-GST.`, []],
    [`The trade has requested that ${EARLIER} may be withdrawn.`, []],
    [`Doubts were raised whether ${EARLIER} stands withdrawn.`, []],
    [`${EARLIER} clarifies that parts are replaced free of cost.`, []],
    [`As per ${EARLIER}, the application is withdrawn on filing the form.`, []],
    [
      `Under the said circular, the option shall be withdrawn. See ${EARLIER}.`,
      [],
    ],
    ['Notification No. 3/2025-Central Tax stands rescinded.', []],
  ])('reads "%s"', (sentence, expectedLinks) => {
    const links = listLinks(read({ paragraphs: [sentence] }))
    expect(links.map((link) => link.replace('/circulars/cgst/', ''))).toEqual(
      expectedLinks,
    )
  })

  it('withdraws each circular of a list, and none after it', () => {
    const paragraphs = [
      'The following circulars are hereby withdrawn:',
      `(i) ${EARLIER};`,
      '(ii) Circular No. 281/08/2025-GST.',
      '2. Claims continue under Circular No. 282/09/2025-GST.',
    ]
    expect(listLinks(read({ paragraphs }))).toEqual([
      'rescinds /circulars/cgst/280',
      'rescinds /circulars/cgst/281',
    ])
  })

  it('prefers the body’s partial withdrawal to the subject', () => {
    const resource = read({
      subject: `Subject: Withdrawal of ${EARLIER} – reg.`,
      paragraphs: [`Para 2 of ${EARLIER} is withdrawn.`],
    })
    expect(listLinks(resource)).toEqual(['amends /circulars/cgst/280'])
  })

  it('dates a withdrawal ab initio from the withdrawn circular', () => {
    const { links } = read({
      paragraphs: [`The Board hereby withdraws, ab-initio, ${EARLIER}.`],
    })
    expect(links[0].effectiveFrom).toBe('2025-06-26')
  })
})
