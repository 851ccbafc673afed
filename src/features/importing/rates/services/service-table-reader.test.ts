import { describe, expect, it } from 'vitest'
import { listServiceEntries } from '#/features/rates/services/service-entries.ts'
import {
  ALL_COLUMNS,
  SPAN,
  layOutPage,
  readPrincipal,
} from '../../../../../test/support/service-notifications.ts'

const readRows = (rows, laterLines = []) =>
  readPrincipal(11, [layOutPage([[ALL_COLUMNS, ...rows], ...laterLines])])
const readEntries = (rows, laterLines) =>
  listServiceEntries(readRows(rows, laterLines).table)

describe('service rate table', () => {
  it.each([
    ['0.75', { treatment: 'taxable', ratePct: '1.5' }],
    ['Nil', { treatment: 'exempt', ratePct: null }],
    [
      'Same rate of central tax as on like goods',
      { treatment: 'refers', ratePct: null },
    ],
  ])('reads the rate cell "%s"', (rate, expected) => {
    expect(
      readEntries([['1', 'Heading 9964', 'Ferry rides.', rate, '-']]),
    ).toMatchObject([expected])
  })

  it.each([
    ['Heading 9971 or\nHeading 9991', ['9971', '9991'], 'listed'],
    ['Chapter 9968', ['9968'], 'listed'],
    ['Chapter 99', [], 'any'],
    ['Heading 9991 or any other Heading', ['9991'], 'any'],
  ])('reads the code cell "%s"', (codeText, codes, codeScope) => {
    expect(
      readEntries([['1', codeText, 'Ferry rides.', '9', '-']]),
    ).toMatchObject([{ codes, codeScope }])
  })

  it('narrows an item to the group that its description names', () => {
    const [entry] = readEntries([
      ['1', 'Heading 9997', 'Spas falling under Group 99972.', '9', '-'],
    ])
    expect(entry.codes).toEqual(['99972'])
  })

  it('gives each alternative rate its own condition', () => {
    const entries = readEntries([
      ['1', 'Heading 9964', '(i) Ferry rides.', '2.5', 'No credit is taken.'],
      [SPAN, SPAN, SPAN, 'or', ''],
      [SPAN, SPAN, SPAN, '6', '-'],
    ])
    expect(entries).toMatchObject([
      {
        item: '(i)',
        optionIndex: 0,
        ratePct: '5',
        condition: 'No credit is taken.',
      },
      { item: '(i)', optionIndex: 1, ratePct: '12', condition: null },
    ])
  })

  it('prefixes sub-items with the item that introduces them', () => {
    const entries = readEntries([
      ['1', 'Heading 9964', '(i) Ferry rides, where-', '', ''],
      [SPAN, SPAN, '(a) the deck is open;', '2.5', '-'],
      [SPAN, SPAN, '(b) the deck is closed.', '9', '-'],
    ])
    expect(entries).toMatchObject([
      { item: '(i)(a)', description: 'Ferry rides, where-\nthe deck is open;' },
      {
        item: '(i)(b)',
        description: 'Ferry rides, where-\nthe deck is closed.',
      },
    ])
  })

  it.each([
    [
      'joins a row that continues on the next page',
      ['', '', 'on lakes.', '', ''],
      ['Ferry rides on lakes.'],
    ],
    [
      'starts an item at the top of a page',
      ['', '', '(ii) Cruises.', '9', '-'],
      ['Ferry rides', 'Cruises.'],
    ],
  ])('%s', (_behavior, nextPageRow, descriptions) => {
    const firstPage = layOutPage([
      [ALL_COLUMNS, ['1', 'Heading 9964', '(i) Ferry rides', '6', '-']],
    ])
    const { table } = readPrincipal(11, [
      firstPage,
      layOutPage([[nextPageRow]]),
    ])
    expect(listServiceEntries(table).map((entry) => entry.description)).toEqual(
      descriptions,
    )
  })

  it.each([
    ['after the 30th day of June, 2031', '2031-06-30'],
    ['on or after 1st July, 2031', '2031-06-30'],
  ])('ends an entry that does not apply %s', (expiry, validUntil) => {
    const condition = `Nothing contained in this entry shall apply ${expiry}.`
    expect(
      readEntries([['1', 'Heading 9964', 'Ferry rides.', 'Nil', condition]]),
    ).toMatchObject([{ validUntil }])
  })

  it('lists a temporary rate in a proviso as an entry of its own', () => {
    const description = [
      '(i) Rides on-',
      '(a) ferries;',
      'Provided that during the period beginning from 1st May, 2031 and ending with 31st May, 2031,',
      'rides in clause (a) are taxed at the rate of 2.5 per cent.',
    ].join('\n')
    expect(
      readEntries([['1', 'Heading 9964', description, '6', '-']])[1],
    ).toMatchObject({
      item: '(i)(a)',
      ratePct: '5',
      validFrom: '2031-05-01',
      validUntil: '2031-05-31',
    })
  })

  it('attaches only the definitions that an entry uses', () => {
    const [entry] = readEntries(
      [
        [
          '1',
          'Heading 9964',
          'Rides on river ferries and small boats.',
          '6',
          '-',
        ],
      ],
      [
        '2. Definitions.-',
        '(a) “small boat” means-',
        '(i) a canoe; or',
        '(ii) a dinghy;',
        '(b) “yacht” means a large boat.',
      ],
    )
    expect(entry.notes).toEqual([
      {
        label: 'Small boat',
        text: '(a) “small boat” means-\n  (i) a canoe; or\n  (ii) a dinghy;',
      },
    ])
  })

  it.each([
    [
      ['2', 'Heading 9964', 'Ferry rides.', '6', '-'],
      'Serial number 1 is missing.',
    ],
    [
      ['1', 'Heading 9964', 'Ferry rides.', '65', '-'],
      'Entry 1: "65" is not a rate.',
    ],
    [
      ['1', 'Heading', 'Ferry rides.', '6', '-'],
      'Entry 1: "Heading" names no service code.',
    ],
  ])('reports the faulty row %j', (row, fault) => {
    expect(readRows([row]).tableFaults).toEqual([fault])
  })

  it('reads reverse charge with its parties and no rate', () => {
    const page = layOutPage([
      [
        ALL_COLUMNS.slice(0, 4),
        ['1', 'Road haulage.', 'A haulier', 'A factory'],
      ],
    ])
    expect(listServiceEntries(readPrincipal(13, [page]).table)).toMatchObject([
      {
        levy: 'reverse_charge',
        ratePct: null,
        notes: [
          { label: 'Supplier', text: 'A haulier' },
          { label: 'Recipient', text: 'A factory' },
        ],
      },
    ])
  })
})
