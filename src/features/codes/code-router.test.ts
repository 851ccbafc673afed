import { beforeEach, describe, expect, it } from 'vitest'
import {
  buildCase,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { readCodeWorkbook } from '../importing/codes/code-workbook-reader.ts'
import { saveResources } from '../library/resource-save-service.ts'

const CODES = [
  '10',
  '1006',
  '100610',
  '10061010',
  '100620',
  '10062000',
  '1007',
  '99',
  '9963',
  '996311',
]

const listDigits = (summaries) => summaries.map((summary) => summary.code)
const buildRuling = (code) =>
  buildCase(code, { links: [{ relation: 'related', path: `/codes/${code}` }] })

describe('codes', () => {
  let backend
  let codes

  beforeEach(async () => {
    backend = await createTestBackend()
    codes = backend.createCaller().codes
    const rows = [
      ['HSN', 'Description'],
      ...CODES.map((code) => [code, `Goods of ${code}`]),
    ]
    await publishResources(
      backend.dependencies,
      readCodeWorkbook({
        format: 'workbook',
        worksheets: [{ name: 'Codes', rows }],
      }),
    )
  })

  it('starts from chapters, and from headings for services', async () => {
    expect(listDigits(await codes.top())).toEqual(['10', '99', '9963'])
  })

  it('lists only headings under a chapter', async () => {
    expect(listDigits((await codes.read({ code: '10' })).descendants)).toEqual([
      '1006',
      '1007',
    ])
  })

  it('outlines everything under a heading, without a sub-heading that only repeats its item', async () => {
    expect((await codes.read({ code: '1006' })).descendants).toMatchObject([
      { code: '100610', depth: 0 },
      { code: '10061010', depth: 1 },
      { code: '10062000', depth: 0 },
    ])
  })

  it('lists the parents of a code typed with spaces', async () => {
    expect(
      listDigits((await codes.read({ code: '1006 10 10' })).parents),
    ).toEqual(['10', '1006', '100610'])
  })

  it('returns null for a code that is not listed', async () => {
    expect(await codes.read({ code: '100699' })).toBeNull()
  })

  it('finds rulings on the heading and on codes below, but not on siblings', async () => {
    await publishResources(
      backend.dependencies,
      ['1006', '10061010', '100620'].map(buildRuling),
    )
    const { rulings } = await codes.read({ code: '100610' })
    expect(rulings.map((ruling) => ruling.path)).toEqual([
      '/cases/1006',
      '/cases/10061010',
    ])
  })

  it('hides a draft ruling', async () => {
    await saveResources(backend.dependencies, [buildRuling('1006')], {
      publish: false,
    })
    expect((await codes.read({ code: '1006' })).rulings).toEqual([])
  })
})
