import { describe, expect, it } from 'vitest'
import { compareEntries } from '#/features/rates/entry-order.ts'
import {
  TABLE_HEADER,
  composeAmendment,
  composeRateTable,
  composeSchedules,
  replayNotifications,
} from '../../../../../test/support/goods-notifications.ts'

const PRINCIPAL = composeSchedules(
  [
    ['1.', '0801', 'Nuts in a crate'],
    ['2.', '0902', 'Tea, green or black'],
    ['3.', '2710', 'Fuels: (a) lamp oil (b) ship oil'],
  ],
  [['1.', '3401', 'Soap']],
)
const THERETO = 'and the entries relating thereto'
const SUBSTITUTED = 'shall be substituted'

/** Returns the entries that the instructions end ("-") and start ("+"). */
async function applyInstructions(instructions, principal = PRINCIPAL) {
  const { versions, unapplied } = await replayNotifications(
    principal,
    composeAmendment(instructions),
  )
  const changes = versions
    .sort(compareEntries)
    .flatMap(
      ({
        serial,
        codeText,
        description,
        ratePct,
        effectiveFrom,
        effectiveTo,
      }) => {
        if (effectiveTo) return `-${serial}`
        return effectiveFrom === '2024-07-01'
          ? `+${serial} ${codeText} ${description.replaceAll('\n', ' ')} ${ratePct}%`
          : []
      },
    )
  return { changes, unapplied, versions }
}

describe('instructions on rows', () => {
  it.each([
    [
      `after S. No. 2 ${THERETO}, the following shall be inserted, namely:-`,
      [['“2 A.', '0903', 'Mate;”;']],
      ['+2A 0903 Mate 5%'],
    ],
    [
      `after serial number 2 ${THERETO}, the following ${SUBSTITUTED}, namely:-`,
      [['“2-I', '0903', 'Mate”;']],
      ['+2I 0903 Mate 5%'],
    ],
    [
      `for S. No. 2 ${THERETO}, the following ${SUBSTITUTED}, namely:-`,
      [['“2', '0901', 'Coffee”.']],
      ['-2', '+2 0901 Coffee 5%'],
    ],
    [
      `in S. No. 2, for the entries in columns (2) and (3), the following ${SUBSTITUTED}, namely:-`,
      [['“0901', 'Coffee”;']],
      ['-2', '+2 0901 Coffee 5%'],
    ],
    [`S. Nos. 1 and 3 ${THERETO} shall be omitted;`, [], ['-1', '-3']],
    [`S. Nos. 1 to 3 ${THERETO} shall be omitted;`, [], ['-1', '-2', '-3']],
    [
      'S. No. 1 shall be re-numbered as S. No. 1A, and before S. No. 1A as so re-numbered, the following shall be inserted, namely:',
      [['“1', '0701', 'Potatoes”;']],
      ['-1', '+1 0701 Potatoes 5%', '+1A 0801 Nuts in a crate 5%'],
    ],
  ])('applies "%s"', async (instruction, rows, changes) => {
    const result = await applyInstructions([
      '(a) in Schedule I – 2.5%,-',
      `(i) ${instruction}`,
      rows,
    ])
    expect(result).toMatchObject({ changes, unapplied: [] })
  })

  it('takes the schedule of each instruction from its own parent clause', async () => {
    const { versions } = await applyInstructions([
      'A. in Schedule I – 2.5%,',
      `(i) S. No. 2 ${THERETO} shall be omitted;`,
      'B. in Schedule II – 9%,',
      `(i) S. No. 1 ${THERETO} shall be omitted.`,
    ])
    expect(
      versions
        .filter(({ effectiveTo }) => effectiveTo)
        .map(({ codeText }) => codeText),
    ).toEqual(['0902', '3401'])
  })
})

describe('instructions on words', () => {
  it.each([
    [
      `for the entry in column (2), the entry “0902 10” ${SUBSTITUTED}`,
      '0902 10 Tea, green or black',
    ],
    [
      `for the entry in column (2), the entry “0902 10, ${SUBSTITUTED}`,
      '0902 10 Tea, green or black',
    ],
    [
      `for the entry in column (3), the entry “Leaves sold as “chai” or tea” ${SUBSTITUTED}`,
      '0902 Leaves sold as “chai” or tea',
    ],
    [
      `in column (3), for the entry, the following entry ${SUBSTITUTED}, namely:- “Tea bags”`,
      '0902 Tea bags',
    ],
    [
      `in column (3), for the word “black”, the words and brackets “white (dried)” ${SUBSTITUTED}`,
      '0902 Tea, green or white (dried)',
    ],
    [
      'in column (3), after the word “black”, the words “; tea waste” shall be added',
      '0902 Tea, green or black; tea waste',
    ],
    ['in column (3), the words “green or” shall be omitted', '0902 Tea, black'],
    [
      'in column (3), at the end, the words “[other than dust]” shall be inserted',
      '0902 Tea, green or black [other than dust]',
    ],
    [
      `for the portion beginning with the word “green” and ending with the word “black”, the word “loose” ${SUBSTITUTED}`,
      '0902 Tea, loose',
    ],
  ])('applies "%s"', async (instruction, entry) => {
    const result = await applyInstructions([
      `(a) in Schedule I – 2.5%, against S. No. 2, ${instruction}.`,
    ])
    expect(result).toMatchObject({
      changes: ['-2', `+2 ${entry} 5%`],
      unapplied: [],
    })
  })

  it('inserts an item within a cell', async () => {
    const { changes } = await applyInstructions([
      '(a) in Schedule I – 2.5%, against S. No. 3, in column (3), after item (a), the following item shall be inserted, namely:-',
      '“(aa) stove oil”.',
    ])
    expect(changes).toContain(
      '+3 2710 Fuels: (a) lamp oil (aa) stove oil (b) ship oil 5%',
    )
  })

  it('starts a new version of the entries that use a changed definition', async () => {
    const { versions } = await applyInstructions([
      `(a) in the Explanation, for clause (ii), the following clause ${SUBSTITUTED}, namely:-`,
      '“(ii) The expression ‘crate’ means any box.”.',
    ])
    expect(
      versions.filter(({ effectiveFrom }) => effectiveFrom === '2024-07-01'),
    ).toMatchObject([
      {
        codeText: '0801',
        notes: [{ text: expect.stringContaining('any box') }],
      },
    ])
  })

  it('changes the figure in a rate column', async () => {
    const { changes } = await applyInstructions(
      [
        `in the TABLE, against S. No. 1, for the entry under column (4), the entry “9%” ${SUBSTITUTED}.`,
      ],
      composeRateTable({ number: 1 }, [['1.', '6904', 'Bricks', '3%']]),
    )
    expect(changes).toEqual(['-1', '+1 6904 Bricks 18%'])
  })
})

describe('instructions on schedules', () => {
  it('omits a schedule', async () => {
    expect(
      (
        await applyInstructions([
          `(a) the Schedule II – 9%, ${THERETO} shall be omitted.`,
        ])
      ).changes,
    ).toEqual(['-1'])
  })

  it('adds a schedule at the rate in its heading', async () => {
    const { changes } = await applyInstructions([
      '(a) after Schedule II, the following shall be inserted, namely:-',
      '“Schedule III – 0.75%',
      [TABLE_HEADER, ['1.', '7103', 'Garnets”.']],
    ])
    expect(changes).toEqual(['+1 7103 Garnets 1.5%'])
  })
})

describe('instructions that are not guessed at', () => {
  it('leaves a row without borders unread, and keeps the next schedule apart from it', async () => {
    const { versions, unapplied } = await applyInstructions([
      '(A) in Schedule I – 2.5%,',
      `(i) after S. No. 3 ${THERETO}, the following shall be inserted, namely:-`,
      '“4 Any Straw blocks”;',
      'chapter',
      '(B) in Schedule II – 9%,',
      `(i) S. No. 1 ${THERETO} shall be omitted.`,
    ])
    expect(unapplied).toMatchObject([{ clause: '(A)(i)', reason: 'unread' }])
    expect(versions.filter(({ effectiveTo }) => effectiveTo)).toMatchObject([
      { description: 'Soap' },
    ])
  })

  it('does not take an unlabelled instruction for quoted text', async () => {
    const result = await applyInstructions([
      `(a) in Schedule I – 2.5%, against S. No. 2, for the entry in column (3), the following ${SUBSTITUTED}, namely:- “Tea bags;`,
      `S. No. 3 ${THERETO} shall be omitted.`,
    ])
    expect(result).toMatchObject({
      changes: [],
      unapplied: [{ scope: { serials: null } }],
    })
  })

  it.each([
    ['S. No. 2 shall be read as covering herbal teas.', 'unread'],
    [
      `S. No. 2 ${THERETO}, in so far as they concern green tea, shall be omitted.`,
      'unread',
    ],
    ['against S. No. 2, the entry in column (2) shall be omitted.', 'unread'],
    [
      `against S. No. 2, for the word “oolong”, the word “white” ${SUBSTITUTED}.`,
      'mismatch',
    ],
    [
      `against S. No. 2, for the entry in column (2), the entry “902” ${SUBSTITUTED}.`,
      'mismatch',
    ],
    [`S. Nos. 2 and 9 ${THERETO} shall be omitted.`, 'mismatch'],
  ])('changes nothing for "%s"', async (instruction, reason) => {
    const result = await applyInstructions([
      `(a) in Schedule I – 2.5%, ${instruction}`,
    ])
    expect(result).toMatchObject({
      changes: [],
      unapplied: [{ clause: '(a)', reason }],
    })
  })

  it.each([
    `(a) in the opening paragraph, in clause (i), for the figure “2.5”, the figure “4” ${SUBSTITUTED}.`,
    `(a) for the figures and words “9 per cent.”, the figures and words “8 per cent.” ${SUBSTITUTED}.`,
  ])(
    'leaves a change to the rate of a whole schedule for an editor: "%s"',
    async (instruction) => {
      expect(await applyInstructions([instruction])).toMatchObject({
        changes: [],
        unapplied: [{ scope: { serials: null } }],
      })
    },
  )
})
