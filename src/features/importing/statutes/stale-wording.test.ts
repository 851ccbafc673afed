import { describe, expect, it } from 'vitest'
import { formatBody, isStaleBlock } from '@kardhara/core/library/blocks.ts'
import { applyNewestEdition } from '#/features/library/edition-selection.ts'
import { createDraftResource } from '#/features/library/stored-resource.ts'
import { markStaleWording } from './stale-wording.ts'
import { readStatute } from './statute-reader.ts'

const FINANCE_2021 = 'by s. 90 of The Finance Act, 2021 (No. 13 of 2021)'
const FINANCE_2023 = 'by s. 91 of The Finance Act, 2023 (No. 8 of 2023)'
const UNAMENDED_CLAUSE = '(1) A dealer may pay in cash or by cheque.'
const AMENDED_CLAUSE = '(1) A dealer may pay 1 [****] by cheque.'
const OMISSION_NOTE = `1. Omitted "in cash or" ${FINANCE_2021}.`
const EXPLANATION =
  'Explanation.- A cheque includes a draft that is drawn on any scheduled bank.'

function readEdition(year, ...lines) {
  const text = [
    'Central Goods and Services Tax Act, 2017',
    `Portal text as on 10-July-${year}`,
    '',
    'Section 5. Payment.-',
    ...lines,
  ].join('\n')
  return readStatute({ format: 'text', text })[0]
}

function listStaleAnchors(newest, ...olderEditions) {
  return markStaleWording(newest, olderEditions)
    .blocks.filter(isStaleBlock)
    .map((block) => block.anchor)
}

const amendedEdition = readEdition(2022, AMENDED_CLAUSE, OMISSION_NOTE)
const unamendedEdition = readEdition(2026, UNAMENDED_CLAUSE)

describe('markStaleWording marks', () => {
  it('words that an older edition omits, in that clause only', () => {
    const newest = readEdition(
      2026,
      UNAMENDED_CLAUSE,
      '(2) A refund is made in cash or by transfer.',
    )
    expect(listStaleAnchors(newest, amendedEdition)).toEqual(['1'])
  })

  it("words that the edition's own note omits", () => {
    const newest = readEdition(
      2026,
      '(1) A dealer may pay 1 [in cash or] by cheque.',
      OMISSION_NOTE,
    )
    expect(listStaleAnchors(newest)).toEqual(['1'])
  })

  it('an unlabelled block whose note of omission does not quote it', () => {
    const older = readEdition(
      2022,
      UNAMENDED_CLAUSE,
      '1 [****]',
      `1. Omitted ${FINANCE_2021}.`,
    )
    const newest = readEdition(2026, UNAMENDED_CLAUSE, EXPLANATION)
    expect(listStaleAnchors(newest, older)).toEqual(['1-explanation-1'])
  })

  it('an omitted clause together with its sub-clauses', () => {
    const older = readEdition(
      2022,
      UNAMENDED_CLAUSE,
      '(2) 1 [****]',
      `1. Omitted ${FINANCE_2021}.`,
    )
    const newest = readEdition(
      2026,
      UNAMENDED_CLAUSE,
      '(2) A receipt shows-',
      '(a) the date;',
      '(b) the sum.',
    )
    expect(listStaleAnchors(newest, older)).toEqual(['2', '2-a', '2-b'])
  })

  it('a clause that lacks a substitution whose note quotes nothing', () => {
    const older = readEdition(
      2022,
      '(1) Pay within 1 [ninety] days.',
      `1. Substituted ${FINANCE_2021}.`,
    )
    const newest = readEdition(2026, '(1) Pay within thirty days.')
    expect(listStaleAnchors(newest, older)).toEqual(['1'])
  })

  it('former wording that only the newest edition quotes', () => {
    const older = readEdition(
      2022,
      '(1) The fee 1 [is due each month] in advance.',
      `1. Substituted ${FINANCE_2021}.`,
    )
    const newest = readEdition(
      2026,
      '(1) The fee 1 [is charged each month] in advance.',
      `1. Substituted ${FINANCE_2021} for "is charged each month".`,
    )
    expect(listStaleAnchors(newest, older)).toEqual(['1'])
  })
})

describe('markStaleWording does not mark', () => {
  const restoredLines = [
    '(1) A dealer may pay 1 [in cash or] by cheque.',
    `1. Inserted ${FINANCE_2023}.`,
  ]

  it('words that a later note restored', () => {
    const newest = readEdition(2026, ...restoredLines)
    expect(listStaleAnchors(newest, amendedEdition)).toEqual([])
  })

  it('words that a note of an intermediate edition restored', () => {
    const intermediate = readEdition(2024, ...restoredLines)
    expect(
      listStaleAnchors(unamendedEdition, amendedEdition, intermediate),
    ).toEqual([])
  })

  it('words whose omission takes effect after the newest edition', () => {
    const older = readEdition(
      2022,
      AMENDED_CLAUSE,
      `1. Omitted "in cash or" ${FINANCE_2021} w.e.f. 01.04.2030.`,
    )
    expect(listStaleAnchors(unamendedEdition, older)).toEqual([])
  })

  it('words whose omission the newest edition notes as pending', () => {
    const note =
      '1. Omitted "in cash or" by s. 9 of The Finance Act, 2026 (No. 4 of 2026)'
    const older = readEdition(2026, AMENDED_CLAUSE, note)
    const newest = readEdition(
      2027,
      '(1) A dealer may pay 1 [in cash or] by cheque.',
      `${note}, not yet enforced.`,
    )
    expect(listStaleAnchors(newest, older)).toEqual([])
  })

  it('former words that are part of their replacement', () => {
    const lines = [
      '(1) Pay 1 [by cheque or by transfer] at once.',
      `1. Substituted ${FINANCE_2021} for "by cheque".`,
    ]
    expect(
      listStaleAnchors(
        readEdition(2026, ...lines),
        readEdition(2022, ...lines),
      ),
    ).toEqual([])
  })

  it('a conjunction that an omission left over', () => {
    const older = readEdition(
      2022,
      '(1) Pay the fee; 1 [****]',
      `1. Omitted "and" ${FINANCE_2021}.`,
    )
    const newest = readEdition(2026, '(1) Pay the fee; and')
    expect(listStaleAnchors(newest, older)).toEqual([])
  })
})

describe('applyNewestEdition, given stale wording,', () => {
  const stored = createDraftResource(unamendedEdition)
  const applyEditions = (...contents) =>
    applyNewestEdition(
      stored,
      contents.map((content) => ({ content, sourceFileId: null })),
      '2026-07-10',
    )
  const result = applyEditions(amendedEdition, unamendedEdition)

  it('keeps the text unaltered', () => {
    expect(formatBody(result.content.blocks)).toBe(UNAMENDED_CLAUSE)
  })

  it("puts the older edition's note on the clause", () => {
    expect(result.content.amendmentNotes).toMatchObject([
      { clauseRef: '(1)', anchors: ['1'], formerWording: 'in cash or' },
    ])
  })

  it('lists the provision for review', () => {
    expect(result.reviewReason).toContain('still prints wording')
  })

  it('gives the same result in either import order', () => {
    expect(applyEditions(unamendedEdition, amendedEdition)).toEqual(result)
  })
})
