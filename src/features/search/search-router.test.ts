import { describe, expect, it } from 'vitest'
import { saveResources } from '#/features/library/resource-save-service.ts'
import {
  LEGAL_SERVICES_FAQ,
  OTHER_FAQS,
} from '../../../test/support/faq-library.ts'
import {
  buildCase,
  buildCircular,
  buildFaq,
  buildNotification,
  buildResource,
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

async function createLibrary(contents, options = {}) {
  const backend = await createTestBackend(options)
  await publishResources(backend.dependencies, contents)
  const { search } = backend.createCaller()
  const findPaths = async (query, input = {}) =>
    (await search.query({ query, ...input })).results.map(({ path }) => path)
  return { ...backend, search, findPaths }
}

const CREDIT_SECTION = buildSection(16, {
  title: 'Conditions for taking input tax credit',
  blocks: [
    {
      kind: 'clause',
      label: '(1)',
      anchor: '1',
      text: 'A registered person may take credit of the tax charged on purchases. '.repeat(
        3,
      ),
    },
    {
      kind: 'clause',
      label: '(3)',
      anchor: '3',
      text: 'No credit is allowed on tax that was claimed as depreciation.',
    },
  ],
})
const ZERO_RATING_SECTION = buildSection(16, {
  path: '/acts/igst/16',
  parentPath: '/acts/igst',
  title: 'Zero rated supply',
  text: 'Credit may be taken for exports.',
})

describe('input', () => {
  it.each(['', '   ', 'x'.repeat(301)])(
    'rejects the query "%s"',
    async (query) => {
      const { search } = await createLibrary([])
      await expect(search.query({ query })).rejects.toMatchObject({
        code: 'BAD_REQUEST',
      })
    },
  )

  it.each([
    "'; truncate resources; --",
    '<script>',
    '"(((["',
    '"\\m(a+)+$ zzz"',
    '%_',
    '😀',
    'the of',
    'वस्तु',
  ])('finds nothing for %s', async (query) => {
    const { findPaths } = await createLibrary([CREDIT_SECTION])
    expect(await findPaths(query)).toEqual([])
  })

  it('finds nothing in an empty library', async () => {
    const { search } = await createLibrary([])
    expect(await search.query({ query: 'refund' })).toMatchObject({
      results: [],
      totalCount: 0,
      nextPage: null,
    })
  })
})

describe('ranking', () => {
  it('finds an FAQ that shares no word with the question', async () => {
    const { findPaths } = await createLibrary([
      ...OTHER_FAQS,
      LEGAL_SERVICES_FAQ,
    ])
    expect((await findPaths('who pays tax on lawyer fees'))[0]).toBe(
      LEGAL_SERVICES_FAQ.path,
    )
  })

  it('finds nothing for a question on another subject', async () => {
    const { findPaths } = await createLibrary(OTHER_FAQS)
    expect(await findPaths('football world cup winner')).toEqual([])
  })

  it('answers by keywords without a model', async () => {
    const { findPaths } = await createLibrary([CREDIT_SECTION], {
      overrides: { embedder: null },
    })
    expect(await findPaths('ITC conditions')).toEqual([CREDIT_SECTION.path])
  })

  it('finds a tariff heading by its everyday name', async () => {
    const { findPaths } = await createLibrary([
      buildResource({
        path: '/codes/1101',
        type: 'hsn_sac',
        title: 'Wheat or meslin flour',
      }),
      buildResource({
        path: '/codes/8712',
        type: 'hsn_sac',
        title: 'Bicycles',
      }),
    ])
    expect(await findPaths('atta')).toEqual(['/codes/1101'])
  })

  it('ranks a circular above the one that it supersedes', async () => {
    const title = 'Refund of accumulated credit'
    const older = buildCircular(901, { title })
    const newer = buildCircular(902, {
      title,
      links: [{ relation: 'supersedes', path: older.path }],
    })
    const { findPaths } = await createLibrary([older, newer])
    expect(await findPaths(title)).toEqual([newer.path, older.path])
  })

  it('ranks the entry that names goods above one that excludes them', async () => {
    const { findPaths } = await createLibrary([
      buildResource({
        path: '/rates/cheese',
        type: 'rate_entry',
        title: 'Cheese, other than paneer',
      }),
      buildResource({
        path: '/rates/paneer',
        type: 'rate_entry',
        title: 'Chena or paneer, whether or not pre-packaged and labelled',
      }),
    ])
    expect((await findPaths('paneer'))[0]).toBe('/rates/paneer')
  })

  it('puts the governing section first for a bare subject', async () => {
    const { findPaths } = await createLibrary([
      CREDIT_SECTION,
      buildFaq('itc', { title: 'ITC', text: 'ITC' }),
    ])
    expect(await findPaths('ITC')).toEqual([CREDIT_SECTION.path, '/faqs/itc'])
  })

  it('keeps many cases from burying the one FAQ', async () => {
    const cases = Array.from({ length: 30 }, (_, index) =>
      buildCase(`case-${index}`, { text: 'Detention of a truck.' }),
    )
    const faq = buildFaq('detention', {
      text: 'An officer may order detention of a truck that carries no documents.',
    })
    const { findPaths } = await createLibrary([...cases, faq])
    expect((await findPaths('detention of a truck')).slice(0, 5)).toContain(
      faq.path,
    )
  })

  it.each(['"credit note"', '“credit note”'])(
    'matches %s only as a phrase',
    async (query) => {
      const { findPaths } = await createLibrary([
        buildFaq('phrase', { text: 'Issue a Credit Note.' }),
        buildFaq('apart', { text: 'Note the credit.' }),
      ])
      expect(await findPaths(query)).toEqual(['/faqs/phrase'])
    },
  )
})

describe('filters and pages', () => {
  it('returns only the chosen type', async () => {
    const { findPaths } = await createLibrary([
      CREDIT_SECTION,
      buildCase('credit', { text: 'Input tax credit was denied.' }),
    ])
    expect(await findPaths('input tax credit', { type: 'case_law' })).toEqual([
      '/cases/credit',
    ])
  })

  it('returns only provisions of the chosen statute', async () => {
    const { findPaths } = await createLibrary([
      CREDIT_SECTION,
      ZERO_RATING_SECTION,
    ])
    expect(await findPaths('credit', { within: '/acts/igst' })).toEqual([
      ZERO_RATING_SECTION.path,
    ])
  })

  it('returns each result once, twenty to a page', async () => {
    const { search } = await createLibrary(
      Array.from({ length: 25 }, (_, index) =>
        buildFaq(`faq-${index}`, { title: 'Refund' }),
      ),
    )
    const pages = await Promise.all(
      [1, 2].map((page) => search.query({ query: 'refund', page })),
    )
    expect(
      pages.map(({ results, nextPage }) => [results.length, nextPage]),
    ).toEqual([
      [20, 2],
      [5, null],
    ])
    expect(
      new Set(pages.flatMap(({ results }) => results.map(({ id }) => id))).size,
    ).toBe(25)
  })
})

describe('drafts', () => {
  it.each(['depreciation', 'section 16'])(
    'are not found by %s',
    async (query) => {
      const { dependencies, runJobs, findPaths } = await createLibrary([])
      await saveResources(dependencies, [CREDIT_SECTION], { publish: false })
      await runJobs()
      expect(await findPaths(query)).toEqual([])
    },
  )

  it.each(['depreciation', 'depreciaton', 'section 16'])(
    'are hidden from %s before the index catches up',
    async (query) => {
      const { dependencies, search } = await createLibrary([CREDIT_SECTION])
      await dependencies.pool.query(
        "update resources set status = 'draft', published_at = null",
      )
      expect(await search.query({ query })).toMatchObject({
        results: [],
        correctedQuery: null,
      })
    },
  )
})

describe('typed citations', () => {
  it('puts the provision first and opens it at the clause', async () => {
    const { search } = await createLibrary([
      CREDIT_SECTION,
      ZERO_RATING_SECTION,
    ])
    const { results } = await search.query({ query: 'u/s 16(3)' })
    expect(results[0]).toMatchObject({
      path: '/acts/cgst/16#3',
      isCited: true,
      snippet: expect.stringContaining('depreciation'),
    })
  })

  it('opens the provision at its top when it has no such clause', async () => {
    const { findPaths } = await createLibrary([CREDIT_SECTION])
    expect(await findPaths('section 16(9)')).toEqual(['/acts/cgst/16'])
  })

  it('reads a bare number as a provision of the chosen statute', async () => {
    const { search } = await createLibrary([
      CREDIT_SECTION,
      ZERO_RATING_SECTION,
    ])
    const { results } = await search.query({
      query: '16',
      within: '/acts/igst',
    })
    expect(results).toMatchObject([
      { path: ZERO_RATING_SECTION.path, isCited: true },
    ])
  })

  it('lists what cites the provision after it', async () => {
    const { findPaths } = await createLibrary([
      CREDIT_SECTION,
      buildCase('citing', {
        text: 'See sub-section (3) of section 16 of the CGST Act.',
      }),
      buildCase('customs', {
        text: 'See section 16(3) of the Customs Act, 1962.',
      }),
    ])
    expect(await findPaths('s.16(3)')).toEqual([
      '/acts/cgst/16#3',
      '/cases/citing',
    ])
  })

  it('chooses the Act by the other words of the query', async () => {
    const { findPaths } = await createLibrary([
      CREDIT_SECTION,
      ZERO_RATING_SECTION,
    ])
    expect((await findPaths('section 16 zero rated'))[0]).toBe(
      ZERO_RATING_SECTION.path,
    )
  })

  it('falls back to the heading of a code that is not held', async () => {
    const { findPaths } = await createLibrary([
      buildResource({ path: '/codes/0406', type: 'hsn_sac' }),
    ])
    expect(await findPaths('0406 10 99')).toEqual(['/codes/0406'])
  })

  it('searches the text for a number that is no code', async () => {
    const { findPaths } = await createLibrary([
      buildFaq('limit', { text: 'The limit is Rs 7,500 a month.' }),
    ])
    expect(await findPaths('7500')).toEqual(['/faqs/limit'])
  })

  it('offers a choice when a number exists in two series', async () => {
    const paths = [
      '/notifications/central-tax/2024/19',
      '/notifications/central-tax-rate/2024/19',
    ]
    const { search } = await createLibrary(
      paths.map((path) => buildNotification(19, { path })),
    )
    const { citationChoices } = await search.query({ query: '19/2024' })
    expect(citationChoices.map(({ path }) => path)).toEqual(paths)
  })

  it('offers no choice between two complete citations', async () => {
    const { search } = await createLibrary([
      buildNotification(19),
      buildNotification(20),
    ])
    const { citationChoices } = await search.query({
      query: 'Notification 19/2024-CT and Notification 20/2024-CT',
    })
    expect(citationChoices).toEqual([])
  })

  it.each(['section 999', 'circular 16'])(
    'shows no look-alike for %s',
    async (query) => {
      const { findPaths } = await createLibrary([CREDIT_SECTION])
      expect(await findPaths(query)).toEqual([])
    },
  )
})

describe('a result', () => {
  it('opens at the matching passage', async () => {
    const { search } = await createLibrary([CREDIT_SECTION])
    expect(
      (await search.query({ query: 'depreciation' })).results[0].anchor,
    ).toBe('3')
  })

  it('opens at the top when the title holds the query', async () => {
    const blocks = [
      { kind: 'paragraph', text: 'The facts follow. '.repeat(44) },
      { kind: 'paragraph', text: 'Zenith Traders appealed.' },
    ]
    const { search } = await createLibrary([
      buildCase('zenith', { title: 'Zenith Traders v. State', blocks }),
    ])
    expect(
      (await search.query({ query: 'zenith traders' })).results[0].anchor,
    ).toBeNull()
  })

  it('highlights the wording that a shorthand stands for', async () => {
    const { search } = await createLibrary([
      buildFaq('charge', { text: 'Tax is due under reverse charge.' }),
    ])
    const [{ snippet, snippetHighlights }] = (
      await search.query({ query: 'RCM' })
    ).results
    expect(
      snippetHighlights.map(({ start, end }) => snippet.slice(start, end)),
    ).toEqual(['reverse charge'])
  })

  it('starts its snippet near the match', async () => {
    const filler = 'The officer reads the file. '.repeat(12)
    const { search } = await createLibrary([
      buildFaq('long', { text: `${filler}Salvage is deducted. ${filler}` }),
    ])
    expect(
      (await search.query({ query: 'salvage' })).results[0].snippet,
    ).toMatch(/^….{0,30}Salvage/)
  })
})

describe('spelling', () => {
  it.each(['depreciaton', 'deprecaition'])('corrects %s', async (query) => {
    const { search } = await createLibrary([CREDIT_SECTION])
    expect(await search.query({ query })).toMatchObject({
      correctedQuery: 'depreciation',
      totalCount: 1,
    })
  })

  it('leaves an English word that the library lacks', async () => {
    const { search } = await createLibrary([
      buildFaq('rice', { text: 'Milled rice' }),
    ])
    expect(
      (await search.query({ query: 'rice miller' })).correctedQuery,
    ).toBeNull()
  })

  it('corrects an English word that doubles the wrong letter', async () => {
    const { search } = await createLibrary([
      buildFaq('paneer', { text: 'Paneer' }),
    ])
    expect((await search.query({ query: 'panner' })).correctedQuery).toBe(
      'paneer',
    )
  })

  it('searches as typed on request', async () => {
    const { findPaths } = await createLibrary([CREDIT_SECTION])
    expect(await findPaths('depreciaton', { correctSpelling: false })).toEqual(
      [],
    )
  })
})

describe('suggestions', () => {
  it('complete the word being typed', async () => {
    const { search } = await createLibrary([CREDIT_SECTION])
    expect(await search.suggest({ query: 'deprec' })).toMatchObject({
      completions: ['depreciation'],
      results: [{ path: CREDIT_SECTION.path }],
    })
  })

  it('list the results of the completed phrase', async () => {
    const { search } = await createLibrary([buildFaq('rcm', { title: 'RCM' })])
    expect(
      (await search.suggest({ query: 'reverse ch' })).results,
    ).toMatchObject([{ path: '/faqs/rcm' }])
  })

  it('complete a glossary phrase', async () => {
    const { search } = await createLibrary([CREDIT_SECTION])
    expect((await search.suggest({ query: 'input t' })).completions).toContain(
      'input tax credit',
    )
  })
})
