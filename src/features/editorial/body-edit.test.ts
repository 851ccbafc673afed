import { describe, expect, it } from 'vitest'
import { formatBody } from '@kardhara/core/library/blocks.ts'
import { parseBody } from '@kardhara/core/library/parse-body.ts'
import { buildAmendmentNote } from '../../../test/support/resource-builders.ts'
import { applyBodyEdit } from './body-edit.ts'

function replaceText(stored, searchText, replacement) {
  return applyBodyEdit(
    stored,
    formatBody(stored.blocks).replace(searchText, replacement),
    stored.type,
  )
}

describe('a provision', () => {
  const [clause, proviso] = parseBody(
    '(1) Tax is due monthly:\n\nProvided that exporters pay yearly.',
    'rule',
  )
  const rule = {
    type: 'rule',
    blocks: [clause, { ...proviso, isNotInForce: true }],
    amendmentNotes: [
      buildAmendmentNote({ clauseRef: '(1)', anchors: ['1-proviso-1'] }),
    ],
  }
  const insertProviso = () =>
    replaceText(
      rule,
      'monthly:',
      'monthly:\n\nProvided that farmers pay nothing:',
    )

  it.each([
    ['keeps', 'yearly', true],
    ['clears', 'monthly', false],
  ])(
    '%s the stale mark on a clause when "%s" is reworded',
    (_verb, word, expected) => {
      const staleRule = {
        ...rule,
        blocks: [{ ...clause, hasStaleWording: true }, proviso],
      }

      expect(replaceText(staleRule, word, 'weekly').blocks[0]).toMatchObject({
        hasStaleWording: expected,
      })
    },
  )

  it('keeps a reworded block not in force', () => {
    expect(replaceText(rule, 'yearly', 'quarterly').blocks[1]).toMatchObject({
      text: 'Provided that exporters pay quarterly.',
      isNotInForce: true,
    })
  })

  it('keeps a proviso not in force when another is inserted before it', () => {
    expect(
      insertProviso().blocks.filter((block) => block.isNotInForce),
    ).toMatchObject([{ text: proviso.text }])
  })

  it("moves a note to its proviso's new anchor", () => {
    expect(insertProviso().amendmentNotes[0].anchors).toEqual(['1-proviso-2'])
  })

  it("moves a deleted proviso's note to its clause", () => {
    expect(
      replaceText(rule, proviso.text, '').amendmentNotes[0].anchors,
    ).toEqual(['1'])
  })
})

describe('a document', () => {
  const circular = {
    type: 'circular',
    blocks: [
      { kind: 'heading', text: 'Note:' },
      { kind: 'paragraph', text: 'Note:' },
      { kind: 'paragraph', text: 'Two  spaces.' },
      { kind: 'clause', label: '•', depth: 2, text: 'Pay monthly.' },
    ],
    amendmentNotes: [],
  }
  const { blocks } = replaceText(circular, 'monthly', 'yearly')

  it('keeps untouched blocks exactly', () => {
    expect(blocks.slice(0, 3)).toEqual(circular.blocks.slice(0, 3))
  })

  it("keeps a reworded block's kind, label and depth", () => {
    expect(blocks[3]).toEqual({ ...circular.blocks[3], text: 'Pay yearly.' })
  })
})
