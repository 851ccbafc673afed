import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { formatBody } from './blocks.ts'
import { findClauseBlockIndex } from './find-clause.ts'
import { parseBody } from './parse-body.ts'

const parseSection = (...lines) => parseBody(lines.join('\n\n'), 'act_section')
const getAnchors = (...lines) =>
  parseSection(...lines).map((block) => block.anchor)

describe('parseBody for a provision', () => {
  it('nests sub-sections, clauses and sub-clauses', () => {
    expect(
      getAnchors(
        '(1) One-',
        '(a) two-',
        '(i) three;',
        '(aa) four.',
        '(1A) Five.',
      ),
    ).toEqual(['1', '1-a', '1-a-i', '1-aa', '1a'])
  })

  it('reads (i) after (h) as a letter', () => {
    expect(getAnchors('(h) one;', '(i) two;', '(j) three.')).toEqual([
      'h',
      'i',
      'j',
    ])
  })

  it('reads (i) after (h) as a numeral when (ii) follows', () => {
    expect(
      getAnchors('(h) one-', '(i) two;', '(ii) three;', '(i) four.'),
    ).toEqual(['h', 'h-i', 'h-ii', 'i'])
  })

  it('puts a proviso between two clauses under the first', () => {
    expect(
      getAnchors(
        '(1) One-',
        '(a) two:',
        'Provided that three;',
        '(b) four.',
      )[2],
    ).toBe('1-a-proviso-1')
  })

  it('puts a proviso after the last clause under the sub-section', () => {
    expect(
      getAnchors(
        '(1) One-',
        '(a) two:',
        'Provided that three.',
        '(2) Four.',
      )[2],
    ).toBe('1-proviso-1')
  })

  it('puts an Explanation for the whole section at the top level', () => {
    expect(
      getAnchors(
        '(1) One.',
        'Explanation.- For the purposes of this section,-',
        '(1) two.',
      ),
    ).toEqual(['1', 'explanation-1', 'explanation-1-1'])
  })

  it('gives an unlabelled omission the missing label', () => {
    expect(parseSection('(1) One.', '[***]', '(3) Three.')[1]).toMatchObject({
      clauseRef: '(2)',
      isOmitted: true,
    })
  })

  it('splits a compound label into two blocks', () => {
    expect(getAnchors('(1) (a) One.', '(b) Two.')).toEqual(['1', '1-a', '1-b'])
  })

  it('gives unique anchors and survives formatBody for any order of labels', () => {
    const line = fc.constantFrom(
      '(1) A.',
      '(2) B-',
      '(a) c;',
      '(b) d.',
      '(h) e;',
      '(i) f;',
      '(ii) g.',
      '(A) h;',
      '3. I.',
      'Provided that j-',
      'Explanation.- K-',
      'Plain words.',
      '[***]',
      '| a | b |',
    )
    fc.assert(
      fc.property(fc.array(line, { maxLength: 30, size: 'max' }), (lines) => {
        const blocks = parseSection(...lines)
        expect(new Set(blocks.map((block) => block.anchor)).size).toBe(
          blocks.length,
        )
        expect(parseSection(formatBody(blocks))).toEqual(blocks)
      }),
      { seed: 2017, numRuns: 500 },
    )
  })

  it('limits the depth of lists that keep restarting', () => {
    const blocks = parseSection(
      ...Array.from({ length: 5000 }, () => '(a) one-'),
    )
    expect(blocks.at(-1)).toMatchObject({ depth: 8 })
  })
})

describe('parseBody for a document', () => {
  it('joins wrapped lines and reads paragraph numbers', () => {
    expect(
      parseBody('3.1 The Board\r\nhas decided.\r\n3.2 It applies.', 'circular'),
    ).toMatchObject([
      { label: '3.1', text: 'The Board has decided.' },
      { label: '3.2', text: 'It applies.' },
    ])
  })

  it('reads rows between bars as a table', () => {
    expect(parseBody('| Code | Rate |\n| 0406 | 5% |', 'notification')).toEqual(
      [
        {
          kind: 'table',
          headerRowCount: 1,
          rows: [
            ['Code', 'Rate'],
            ['0406', '5%'],
          ],
        },
      ],
    )
  })
})

describe('findClauseBlockIndex', () => {
  const blocks = parseSection(
    '(1) One:',
    'Provided that-',
    '(i) two.',
    '(2) Three.',
  )

  it.each([
    ['2', 3],
    ['1-i', 2],
    ['2-z', 3],
    ['9', -1],
  ])('resolves the anchor %s', (anchor, expected) => {
    expect(findClauseBlockIndex(blocks, anchor)).toBe(expected)
  })
})

it('keeps the full stop after a bracketed label out of the text', () => {
  expect(parseBody('(a). Pay monthly.', 'circular')).toMatchObject([
    { label: '(a).', text: 'Pay monthly.' },
  ])
})
