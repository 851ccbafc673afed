import { describe, expect, it } from 'vitest'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { readStatute } from './statute-reader.ts'
import { detectTextLoss } from './text-loss.ts'

const TITLE = 'Central Goods and Services Tax Act, 2017'
const FINANCE_2022 = 'by s. 100 of The Finance Act 2022 (No. 6 of 2022)'

function readText(...lines) {
  const text = [TITLE, 'Portal text as on 10-July-2026', '', ...lines].join(
    '\n',
  )
  return readStatute({ format: 'text', text }) ?? []
}

/** Builds a page from [y, font size, text] lines, in which "^1" is a superscript. */
function buildPage(...lines) {
  const items = lines.flatMap(([y, fontSize, text]) => {
    let x = 72
    return text
      .split(/(\^\d)/)
      .filter(Boolean)
      .map((part) => {
        const isMarker = part.startsWith('^')
        const item = {
          text: part.replace('^', ''),
          x,
          y: isMarker ? y - 4 : y,
          width: part.length * 5,
          fontSize: isMarker ? 7 : fontSize,
          fontName: 'serif',
        }
        x += item.width
        return item
      })
  })
  return { width: 612, height: 792, items, rulings: [], isMachineRead: false }
}

describe("the portal's text", () => {
  it('reads the identity, chapter and edition of a section', () => {
    const [section] = readText(
      'CHAPTER V INPUT TAX CREDIT',
      '* Section 16. Taking credit.-',
      'A buyer may take credit.',
    )
    expect(section).toMatchObject({
      path: '/acts/cgst/16',
      number: 'Section 16',
      title: 'Taking credit',
      provision: {
        editionDate: '2026-07-10',
        chapterLabel: 'Chapter V',
        chapterTitle: 'Input tax credit',
      },
    })
  })

  it.each([
    'Section 1 [88A. Time.-',
    '1 [ Section 88 A . Time . -',
    'SECTION88A. Time',
    '1 [88A. Time.– The',
  ])('reads the heading %s', (heading) => {
    expect(readText(heading, 'Words.]')[0]).toMatchObject({
      path: '/acts/cgst/88a',
      title: 'Time',
    })
  })

  it('keeps markers and notes out of the body', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '( 1 ) Pay within 1 [sixty]days under section 9 ;',
      '\u200B*Enforced w.e.f. 1st July, 2017.',
      `1. Substituted ${FINANCE_2022}.`,
    )
    expect(formatBody(section.blocks)).toBe(
      '(1) Pay within sixty days under section 9;',
    )
  })

  it('puts a note on each clause that its brackets span', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '(1) One.',
      '1 [(2) Two. (3) Three.]',
      `1. Inserted ${FINANCE_2022}.`,
    )
    expect(section.amendmentNotes.map((note) => note.clauseRef)).toEqual([
      '(2)',
      '(3)',
    ])
  })

  it('does not take a quoted former section for a new one', () => {
    const resources = readText(
      'Section 42. 1 [***]',
      `1. Omitted ${FINANCE_2022} for`,
      'Section 42. Matching. -',
      '(1) Old words.',
    )
    expect(resources.filter((each) => each.provision)).toMatchObject([
      {
        title: 'Matching',
        blocks: [{ isOmitted: true }],
        provision: { isOmitted: true },
      },
    ])
  })

  it('adds a reference-only record for an amending Act', () => {
    const resources = readText(
      'Section 5. Time.-',
      '1 [One.]',
      `1. Inserted ${FINANCE_2022}.`,
    )
    expect(resources[1]).toMatchObject({
      path: '/acts/finance-2022',
      issuedOn: '2022-03-30',
      isReferenceOnly: true,
    })
  })

  const PENDING_NOTE =
    '1. Inserted (w.e.f. yet to be notified) by section 9 of The Finance Act, 2026.'

  it('marks a whole clause that is not yet in force', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '(1) One.',
      '1 [(2) Two.]',
      PENDING_NOTE,
    )
    expect(section.blocks.map((block) => block.isNotInForce)).toEqual([
      undefined,
      true,
    ])
  })

  it('keeps the brackets around words that are not yet in force', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '(1) A refund 1 [or a rebate] is due in a month.',
      PENDING_NOTE,
    )
    expect(section.blocks[0].text).toBe(
      'A refund [or a rebate] is due in a month.',
    )
  })

  it('treats pending words as in force once a later amendment has changed them', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '(1) Subject to 1 [section 41 2 [***]], tax is due in a month.',
      '1. Substituted by the CGST (Amendment) Act, 2018 from a date to be notified.',
      `2. Omitted ${FINANCE_2022}.`,
    )
    expect(section.amendmentNotes.map((note) => note.isNotInForce)).toEqual([
      false,
      false,
    ])
  })

  it('does not leave a bracketless marker before a period', () => {
    const [section] = readText(
      'Section 5. Time.-',
      '(1) Appeal within 1 three months.',
      '*Enforced w.e.f. 1st July, 2017.',
      '1. The period starts later.',
    )
    expect(section.blocks[0].text).toBe('Appeal within three months.')
  })

  it.each([
    ['1 [Provided that it may be late.]', `1. Omitted ${FINANCE_2022}.`],
    [
      'Provided that it may be late.',
      `1. Omitted "Provided that it may be late." ${FINANCE_2022}.`,
    ],
  ])(
    'moves the omitted but still printed %s into its note',
    (proviso, note) => {
      expect(
        readText('Section 5. Time.-', '(1) Pay in a month:', proviso, note)[0],
      ).toMatchObject({
        blocks: [{ label: '(1)' }, { text: '[***]', isOmitted: true }],
        amendmentNotes: [
          {
            anchors: ['1-proviso-1'],
            formerWording: 'Provided that it may be late.',
          },
        ],
      })
    },
  )

  it('rebuilds a table that was flattened to lines', () => {
    const [section] = readText(
      'Section 5. Time.-',
      'No. Period',
      'No.',
      'Period',
      '1. One day of the month',
      '1.',
      'One day of the',
      'month',
    )
    expect(section.blocks[0].rows).toEqual([
      ['No.', 'Period'],
      ['1.', 'One day of the month'],
    ])
  })

  it("tells a schedule's paragraphs from its notes", () => {
    const [, schedule] = readText(
      'Section 5. Time.-',
      'Words.',
      'SCHEDULE II',
      '1. Sale of 1 [land].',
      '2. Gifts.',
      `1. Inserted ${FINANCE_2022}.`,
    )
    expect(schedule).toMatchObject({
      path: '/acts/cgst/schedule-2',
      blocks: [{ label: '1.' }, { label: '2.' }],
      amendmentNotes: [{ clauseRef: '(1)' }],
    })
  })

  it.each([
    ['total', '*Enforced w.e.f. 1st July, 2017.'],
    ['partial', '(2) The second sub-section.'],
  ])(
    'lists a %s loss of text for review without blocking it',
    (textLoss, line) => {
      expect(readText('Section 85. Transfer.-', line)[0]).toMatchObject({
        provision: { textLoss },
        review: { blocksPublishing: false },
      })
    },
  )

  it('refuses an edition with no date', () => {
    expect(() =>
      readStatute({ format: 'text', text: `${TITLE}\nSection 1. Title.-` }),
    ).toThrow(/edition is unknown/)
  })

  it('passes over a file that only mentions the Act', () => {
    expect(
      readStatute({ format: 'text', text: `Circular\n${TITLE}` }),
    ).toBeUndefined()
  })
})

describe("the portal's PDF", () => {
  it('skips the contents and a heading repeated across a page break', () => {
    const pages = [
      buildPage(
        [40, 17, TITLE],
        [66, 11, 'Last Updated: 28-September-2022'],
        [110, 11, 'Section 1 Title'],
        [780, 11, 'Section 1. Title.-'],
      ),
      buildPage(
        [30, 11, 'Section 1. Title.-'],
        [52, 11, '(1) This Act has a'],
        [63, 11, 'short title.'],
      ),
    ]
    expect(readStatute({ format: 'pdf', pages })).toMatchObject([
      { title: 'Title', blocks: [{ text: 'This Act has a short title.' }] },
    ])
  })
})

describe('India Code', () => {
  const pages = [
    buildPage(
      [380, 18, `The ${TITLE}`],
      [410, 12, '(ACT NO. 12 OF 2017)'],
      [430, 11, '(As on 26th May, 2025)'],
    ),
    buildPage(
      [100, 11, '7. Scope.—(1) Supply ^1[includes barter].'],
      [680, 9, '1. Ins. by Act 13 of 2021, s. 108 (w.e.f. 1-7-2017).'],
      [740, 11, '10'],
    ),
    buildPage(
      [66, 11, '(2) A gift ^1*** is no supply.'],
      [
        680,
        9,
        '1. The words “in kind” omitted by s. 109, ibid. (w.e.f. 1-1-2022).',
      ],
    ),
  ]
  const [section] = readStatute({ format: 'pdf', pages }) ?? []

  it('joins a section across pages without footnotes or page numbers', () => {
    expect(formatBody(section.blocks)).toBe(
      '(1) Supply includes barter.\n\n(2) A gift [***] is no supply.',
    )
  })

  it("resolves ibid. and the Act's number to the Finance Act", () => {
    expect(section.amendmentNotes[1]).toMatchObject({
      clauseRef: '(2)',
      action: 'omitted',
      formerWording: 'in kind',
      sourcePath: '/acts/finance-2021',
    })
  })
})

describe('detectTextLoss', () => {
  const HEADING = 'Section 5. Time.-'
  const PROVISO =
    'Provided that the Commissioner may extend this period by a further ninety days.'
  const [older] = readText(HEADING, '(1) Pay within a month:', PROVISO)

  it('reports a proviso that vanished with no note', () => {
    const [newer] = readText(HEADING, '(1) Pay within a month:')
    expect(detectTextLoss(newer, older)).toBe('partial')
  })

  it('accepts a proviso that a later note omits', () => {
    const [newer] = readText(
      HEADING,
      '(1) Pay within a month:',
      '1 [****]',
      `1. Omitted ${FINANCE_2022}.`,
    )
    expect(detectTextLoss(newer, older)).toBe('none')
  })
})
