import { describe, expect, it } from 'vitest'
import {
  listLinks,
  readFromText,
} from '../../../../../test/support/document-reading.ts'
import { wrapParagraphs } from '../../../../../test/support/document-samples.ts'

function readAppellateRuling({
  heading = 'Order No. KER/AAAR/03/2026 Date: 12.05.2026',
  order = 'We uphold the ruling.',
} = {}) {
  return readFromText(
    [
      'KERALA APPELLATE AUTHORITY FOR ADVANCE RULING |',
      heading,
      'Name and address of the | M/s. Blue Kite Works Pvt. Ltd., Beach Road',
      'Date of appeal : | 02.02.2026',
      wrapParagraphs(
        'The present appeal has been filed under Section 100 of the CGST Act by M/s Blue Kite Works Pvt. Ltd. against the Advance Ruling No. KER/AAR/44/2025 dated 11.12.2025.',
        '2. The appellant says that kites of heading 9503 are outside Section 17(5) of the CGST Act. Section 17 does not mention heading 9503.',
        'ORDER',
        order,
      ),
    ].join('\n'),
  )
}

describe('advance rulings', () => {
  it('reads the applicant, forum, number, date and the ruling below', () => {
    expect(readAppellateRuling()).toMatchObject({
      title: 'In re Blue Kite Works Pvt. Ltd',
      number: 'KER/AAAR/03/2026',
      issuedOn: '2026-05-12',
      isMachineRead: true,
      caseDetail: {
        category: 'appellate_advance_ruling',
        forum: 'Appellate Authority for Advance Ruling, Kerala',
        appealedFrom: [{ number: 'KER/AAR/44/2025', decidedOn: '2025-12-11' }],
      },
    })
  })

  it('gives the ruling below the path that its own file gets', () => {
    const lowerRuling = readFromText(
      'KERALA AUTHORITY FOR ADVANCE RULING\nAdvance Ruling No. KER/AAR/44/2025 Date: 11.12.2025\nThe present application is by M/s Blue Kite Works.',
    )
    expect(readAppellateRuling().caseDetail.appealedFrom[0].path).toBe(
      lowerRuling.path,
    )
  })

  it('interprets the provision in dispute, not the one that the appeal was filed under', () => {
    expect(listLinks(readAppellateRuling(), /./)).toEqual([
      'interprets /acts/cgst/17',
      'related /codes/9503',
    ])
  })

  it('is published without an illegible number or date, and listed for review', () => {
    expect(
      readAppellateRuling({
        heading: 'Order No. KER/AAAR/(@/2026 Date: t7.05.2026',
      }),
    ).toMatchObject({
      number: null,
      issuedOn: null,
      review: { blocksPublishing: false },
    })
  })

  it.each([
    ['We reject the appeal.', 'affirmed'],
    ['We set aside the ruling. The appeal is allowed.', 'reversed'],
    ['We uphold the ruling except as to string.', 'modified'],
    ['We partly set aside the ruling.', 'modified'],
    ['We set aside the ruling, and the matter is remanded.', 'remanded'],
    ['The appeal is disposed of.', null],
  ])('reads the outcome of "%s"', (order, outcome) => {
    expect(
      readAppellateRuling({ order }).caseDetail.appealedFrom[0].outcome,
    ).toBe(outcome)
  })
})

describe('judgments', () => {
  it('dates a High Court judgment from its pronouncement', () => {
    const text = `IN THE HIGH COURT OF JUDICATURE AT MADRAS
Judgment reserved on: 29.01.2026
Judgment pronounced on: 03.03.2026
W.P. No. 712 of 2025
M/S BLUE KITE WORKS ...Petitioner
Through: Ms. A. Counsel
versus
THE COMMISSIONER OF CGST & ORS. ...Respondents
JUDGMENT
1. The goods were seized under Section 67 of the CGST Act.`
    expect(readFromText(text)).toMatchObject({
      path: '/cases/madras-high-court/2026-03-03/712-2025',
      title: 'Blue Kite Works v. The Commissioner of CGST & Ors.',
      issuedOn: '2026-03-03',
      caseDetail: { category: 'writ_petition', forum: 'Madras High Court' },
    })
  })

  it('connects a Supreme Court judgment to the High Court’s', () => {
    const text = `2026 INSC 41
IN THE SUPREME COURT OF INDIA
CIVIL APPEAL NO. 90 OF 2026
The Commissioner … Appellant
versus
Blue Kite Works … Respondent
J U D G M E N T
1. This appeal is from the High Court of Madras in W.P. No. 712 of 2025, order dated 03.03.2026.

2. The appeal is dismissed.

……………………………………J.
New Delhi;
October 3, 2026.`
    expect(readFromText(text)).toMatchObject({
      issuedOn: '2026-10-03',
      caseDetail: {
        appealedFrom: [
          {
            path: '/cases/madras-high-court/2026-03-03/712-2025',
            outcome: 'affirmed',
          },
        ],
      },
    })
  })
})
