import fc from 'fast-check'
import { expect, test } from 'vitest'
import { segmentParagraph, segmentTable } from './text-segments.ts'
import { buildFindPattern, listFindMatches } from './use-find.ts'

const listSegments = (runs) => runs.flatMap((run) => run.segments)
const countMatches = (text, query) =>
  listFindMatches(
    [{ block: { kind: 'paragraph', text } }],
    buildFindPattern(query),
  ).length

test('segmenting never alters the wording', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.nat(20),
      fc.nat(20),
      fc.nat(20),
      (rest, start, length, queryStart) => {
        const text = `Provided that ${rest}`
        const block = {
          kind: 'proviso',
          text,
          citations: [{ start, end: start + length, path: '/acts/cgst/1' }],
        }
        const runs = segmentParagraph(
          block,
          buildFindPattern(text.slice(queryStart, queryStart + 3)),
        )
        expect(
          listSegments(runs)
            .map((segment) => segment.text)
            .join(''),
        ).toBe(text)
      },
    ),
    { seed: 1 },
  )
})

test.each([
  ['proviso', 'Provided further that no fee is due.', 'Provided further'],
  ['explanation', 'Explanation 2.—A day means', 'Explanation 2'],
  ['explanation', 'Explanation - In this rule', 'Explanation'],
  ['paragraph', 'Provided goods are taxed.', undefined],
])('the opening of the %s "%s" is %s', (kind, text, expectedOpening) => {
  const segments = listSegments(segmentParagraph({ kind, text }, null))
  expect(segments.find((segment) => segment.isOpening)?.text).toBe(
    expectedOpening,
  )
})

test('a citation stays one link when a match covers part of it', () => {
  const block = {
    kind: 'paragraph',
    text: 'under section 49 only',
    citations: [{ start: 6, end: 16, path: '/acts/cgst/49' }],
  }
  expect(segmentParagraph(block, buildFindPattern('under sec'))).toMatchObject([
    { path: null, segments: [{ text: 'under ', matchIndex: 0 }] },
    {
      path: '/acts/cgst/49',
      segments: [
        { text: 'sec', matchIndex: 0 },
        { text: 'tion 49', matchIndex: null },
      ],
    },
    { path: null, segments: [{ text: ' only' }] },
  ])
})

test('matches in a table are counted across its cells', () => {
  const block = {
    kind: 'table',
    headerRowCount: 0,
    rows: [
      ['rice', 'tea'],
      ['rice, puffed rice', ''],
    ],
  }
  const segments = listSegments(
    segmentTable(block, buildFindPattern('rice')).flat(2),
  )
  expect(segments.map((segment) => segment.matchIndex)).toEqual([
    0,
    null,
    1,
    null,
    2,
  ])
})

test('no match spans two cells', () => {
  const block = { kind: 'table', rows: [['green', 'tea']] }
  expect(listFindMatches([{ block }], buildFindPattern('green tea'))).toEqual(
    [],
  )
})

test.each([
  ['Input Tax and input tax', 'INPUT tax', 2],
  ['sub-section (2)', 'sub section (2)', 1],
  ['the supplier’s return', "supplier's", 1],
  ['any text', '.*', 0],
  ['a lone letter', 'a', 0],
])('"%s" matches "%s" %i times', (text, query, expectedCount) => {
  expect(countMatches(text, query)).toBe(expectedCount)
})
