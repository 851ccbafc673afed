import { describe, expect, test } from 'vitest'
import {
  buildReaderText,
  findRowIndex,
  formatPosition,
  getClauseBlocks,
  getRowCaveat,
} from './reader-rows.ts'

const buildClause = (clauseRef, anchor, depth, fields = {}) => ({
  kind: 'clause',
  label: clauseRef.match(/\(\w+\)$/)[0],
  text: anchor,
  clauseRef,
  anchor,
  depth,
  ...fields,
})
const buildNote = (text, anchors, fields = {}) => ({
  text,
  anchors,
  action: 'inserted',
  ...fields,
})

const BLOCKS = [
  buildClause('(1)', '1', 0),
  buildClause('(2)', '2', 0),
  buildClause('(2)(a)', '2-a', 1),
  buildClause('(2)(b)', '2-b', 1),
  {
    kind: 'proviso',
    text: 'Provided that',
    clauseRef: '(2)',
    anchor: '2-proviso-1',
    depth: 0,
  },
  buildClause('(3)', '3', 0),
]
const buildText = (amendmentNotes = [], blocks = BLOCKS) =>
  buildReaderText({ blocks, amendmentNotes })

describe('amendment notes', () => {
  test('are numbered in reading order', () => {
    const { notes } = buildText([
      buildNote('last', ['3']),
      buildNote('heading', []),
      buildNote('first', ['1']),
    ])
    expect(notes.map((note) => [note.number, note.text])).toEqual([
      [1, 'heading'],
      [2, 'first'],
      [3, 'last'],
    ])
  })

  test('mark every clause that carries their marker', () => {
    const { rows } = buildText([buildNote('note', ['2-a', '3'])])
    expect(
      rows.filter((row) => row.isAmended).map((row) => row.anchor),
    ).toEqual(['2-a', '3'])
  })

  test('move to the heading when their clause is absent', () => {
    expect(buildText([buildNote('orphan', ['9'])]).headingNotes).toMatchObject([
      { text: 'orphan' },
    ])
  })

  test('of commencement do not mark a clause as amended', () => {
    const { rows } = buildText([
      buildNote('note', ['1'], { action: 'commenced' }),
    ])
    expect(rows[0]).toMatchObject({ isAmended: false, notes: [{ number: 1 }] })
  })
})

test.each([
  ['2-b', 3],
  ['2-B', 3],
  ['2-b-iv', 3],
  ['2-z', 1],
  ['7', -1],
  ['', -1],
])('the anchor "%s" opens row %i', (anchor, expectedIndex) => {
  expect(findRowIndex(buildText().rows, anchor)).toBe(expectedIndex)
})

test.each([
  ['2', ['2', '2-a', '2-b', '2-proviso-1']],
  ['2-b', ['2-b']],
  ['3', ['3']],
])('copying clause %s takes %j', (anchor, expectedAnchors) => {
  const { rows } = buildText()
  const blocks = getClauseBlocks(rows, rows[findRowIndex(rows, anchor)])
  expect(blocks.map((block) => block.anchor)).toEqual(expectedAnchors)
})

test('the position line names each level of the clause', () => {
  expect(
    formatPosition(
      { provision: {}, number: 'Section 16' },
      buildText().rows[3],
    ),
  ).toBe('Section 16 › (2) › (b)')
})

test.each([
  [{ isNotInForce: true }, false, 'pending'],
  [{ text: 'goods [or services]' }, true, 'partlyPending'],
  [{ text: '[***]', isOmitted: true }, true, 'changePending'],
  [{ text: '[***]', isOmitted: true }, false, 'omitted'],
  [{ hasStaleWording: true }, false, 'stale'],
  [{}, false, undefined],
])(
  'a clause %j whose note has isNotInForce %s gets the caveat %s',
  (fields, isNotInForce, expectedCaveat) => {
    const { rows } = buildText(
      [buildNote('note', ['1'], { isNotInForce })],
      [buildClause('(1)', '1', 0, fields)],
    )
    expect(getRowCaveat(rows[0])).toBe(expectedCaveat)
  },
)
