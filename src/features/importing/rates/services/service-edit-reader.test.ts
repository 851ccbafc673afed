import { describe, expect, it } from 'vitest'
import { serviceTableKind } from '#/features/rates/services/service-table-kind.ts'
import {
  ALL_COLUMNS,
  ITEM_COLUMNS,
  SPAN,
  layOutPage,
  readAmendment,
  readPrincipal,
} from '../../../../../test/support/service-notifications.ts'

const { applyEdit, restateEntry, listEntries } = serviceTableKind

const { table } = readPrincipal(11, [
  layOutPage([
    [
      ALL_COLUMNS,
      ['1', 'Heading 9964', '(i) Ferry rides.', '2.5', 'No credit is taken.'],
      [SPAN, SPAN, SPAN, '6', '-'],
      [
        SPAN,
        SPAN,
        '(ii) Rides on-\n(a) city trams;\n(b) city buses.',
        '6',
        '-',
      ],
      [SPAN, SPAN, '(iii) Other rides.', '9', '-'],
      ['2', 'Heading 9965', 'Haulage.', '9', '-'],
    ],
    '2. Definitions.-',
    '(a) “ferry” means a boat.',
  ]),
])

const readInstructions = (...parts) => readAmendment(11, parts).instructions
const amendTable = (...parts) =>
  listEntries(
    readInstructions(...parts)
      .flatMap(({ edits }) => edits)
      .reduce(applyEdit, table),
  )
const formatRates = (entries) =>
  entries
    .map(({ serial, item, ratePct }) => `${serial}${item ?? ''}=${ratePct}`)
    .join(' ')

describe('service amendments', () => {
  it.each([
    [
      'substitutes the rate of several items',
      [
        '(a) against serial number 1, against items (ii) and (iii), for the entry in column (4), the entry “20” shall be substituted;',
      ],
      '1(i)=5 1(i)=12 1(ii)=40 1(iii)=40 2=18',
    ],
    [
      'substitutes one of two alternative rates',
      [
        '(a) against serial number 1, in column (3), against item (i), in column (4), for the figure “6”, the figure “9” shall be substituted;',
      ],
      '1(i)=5 1(i)=18 1(ii)=12 1(iii)=18 2=18',
    ],
    [
      'omits an item with all its rates, taking the serial from the parent clause',
      [
        '(a) against serial number 1,-',
        '(A) item (i) and the entries relating thereto in columns (4) and (5) shall be omitted;',
      ],
      '1(ii)=12 1(iii)=18 2=18',
    ],
    [
      'inserts an item after the last rate of another',
      [
        '(a) against serial number 1, after item (i), the following shall be inserted, namely:-',
        [ITEM_COLUMNS, ['“(ia) Cable cars.', '0.75', '-”;']],
      ],
      '1(i)=5 1(i)=12 1(ia)=1.5 1(ii)=12 1(iii)=18 2=18',
    ],
    [
      'substitutes one row for two items',
      [
        '(a) against serial number 1, for items (ii) and (iii), the following shall be substituted, namely:-',
        [ITEM_COLUMNS, ['“(iii) Land rides.', '14', '-”;']],
      ],
      '1(i)=5 1(i)=12 1(iii)=28 2=18',
    ],
    [
      'inserts a serial quoted without column numbers',
      [
        '(a) after serial number 1, the following shall be inserted, namely:-',
        [['“1A.', '9966', 'Van hire.', '6', '-”;']],
      ],
      '1(i)=5 1(i)=12 1(ii)=12 1(iii)=18 1A=12 2=18',
    ],
  ])('%s', (_behavior, parts, expectedRates) => {
    expect(formatRates(amendTable(...parts))).toBe(expectedRates)
  })

  it.each([
    [
      'after sub-item (a), the following shall be inserted, namely:-\n“(aa) lifts;”;',
      '(a) city trams;\n(aa) lifts;\n(b) city buses.',
    ],
    [
      'for clause (b), the following shall be substituted:-\n“(b) taxis.”;',
      '(a) city trams;\n(b) taxis.',
    ],
    ['sub-item (a) shall be omitted;', '(b) city buses.'],
    [
      'in sub-item (b), for the word “city”, the word “rural” shall be substituted;',
      '(a) city trams;\n(b) rural buses.',
    ],
    [
      'for the word “city”, wherever it occurs, the word “rural” shall be substituted;',
      '(a) rural trams;\n(b) rural buses.',
    ],
  ])('edits clauses: %s', (wording, expectedClauses) => {
    const entries = amendTable(
      `(a) against serial number 1, in column (3), in item (ii), ${wording}`,
    )
    expect(entries[2].description).toBe(`Rides on-\n${expectedClauses}`)
  })

  it('adds a condition to only the rate that the instruction names', () => {
    const entries = amendTable(
      '(a) against serial number 1, in item (i), after the condition in column (5) against the rate of 2.5 percent, the following shall be inserted, namely:-',
      '“Provided that a ticket is issued.”;',
    )
    expect(entries.slice(0, 2).map((entry) => entry.condition)).toEqual([
      'No credit is taken.\nProvided that a ticket is issued.',
      null,
    ])
  })

  it('carries a changed definition into the entries that use it', () => {
    const [entry] = amendTable(
      '(a) in paragraph 2, for clause (a), the following shall be substituted, namely:-',
      '“(a) “ferry” means a ship.”;',
    )
    expect(entry.notes[0].text).toBe('(a) “ferry” means a ship.')
  })

  it('gives a clause the start date of its parent', () => {
    const instructions = readInstructions(
      '(1) with effect from the 1st day of April, 2030,-',
      '(a) serial number 1 shall be omitted;',
      '(2) serial number 2 shall be omitted.',
    )
    expect(
      instructions.map((instruction) => instruction.effectiveFrom),
    ).toEqual(['2030-04-01', null])
  })

  it('reads a change to a form as touching no entry', () => {
    expect(
      readInstructions('(a) in Annexure II, the word “seal” shall be omitted.'),
    ).toMatchObject([{ edits: [], scope: { serials: [] } }])
  })

  it.each([
    ['against serial number 1, items (i) to (iii) shall be omitted;', ['1']],
    [
      'against serial number 1, item (ii) shall be transposed with item (iii);',
      ['1'],
    ],
    [
      'against serial number 2, in column (1), for the figure “2”, the figure “3” shall be substituted;',
      ['2'],
    ],
    ['serial numbers 1 to 2 shall be omitted;', null],
  ])('leaves unread, with the serials it may touch: %s', (wording, serials) => {
    expect(readInstructions(`(a) ${wording}`)).toMatchObject([
      { edits: null, scope: { serials } },
    ])
  })

  it('does not take a rate figure from OCR', () => {
    const parts = [
      '(a) against serial number 2, for the entry in column (4), the entry “6” shall be substituted;',
    ]
    expect(
      readAmendment(11, parts, { isMachineRead: true }).instructions[0].edits,
    ).toBeNull()
  })

  it.each([
    ['against serial number 1, item (iv) shall be omitted;', 'no entry 1(iv)'],
    [
      'against serial number 2, the word “towing” shall be omitted;',
      'words are not in the description',
    ],
    [
      'against serial number 1, in item (ii), the word “city” shall be omitted;',
      'occur in 2 clauses',
    ],
    [
      'against serial number 1, in column (4), for the figure “6”, the figure “9” shall be substituted;',
      'several items',
    ],
    [
      'against serial number 1, against item (i), for the entry in column (4), the entry “9” shall be substituted;',
      'several rates',
    ],
    [
      'against serial number 1, in item (i), in column (4), for the figure “5”, the figure “9” shall be substituted;',
      'no entry 1(i)',
    ],
  ])('refuses to guess: %s', (wording, message) => {
    expect(() => amendTable(`(a) ${wording}`)).toThrow(message)
  })
})

describe("an editor's restatement", () => {
  const cells = {
    codeText: 'Heading 9964',
    description: 'Rides.',
    printedRate: '2.5 or 9',
    condition: '',
  }

  it.each([
    [
      'replaces an item',
      { serial: '1', item: '(i)', cells },
      '1(i)=5 1(i)=18 1(ii)=12 1(iii)=18 2=18',
    ],
    [
      'adds a serial in order',
      { serial: '1A', item: null, cells },
      '1(i)=5 1(i)=12 1(ii)=12 1(iii)=18 1A=5 1A=18 2=18',
    ],
    ['omits a serial', { serial: '1', item: null, cells: null }, '2=18'],
  ])('%s', (_behavior, restatement, expectedRates) => {
    expect(
      formatRates(
        listEntries(restateEntry(table, { schedule: null, ...restatement })),
      ),
    ).toBe(expectedRates)
  })
})
