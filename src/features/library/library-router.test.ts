import { beforeEach, describe, expect, it } from 'vitest'
import {
  buildAmendmentNote,
  buildCase,
  buildCircular,
  buildFaq,
  buildNotification,
  buildResource,
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { saveResources } from './resource-save-service.ts'
import type { ResourceContent } from '@kardhara/core/library/resource-content.ts'
import type { TestBackend } from '../../../test/support/test-backend.ts'

let backend: TestBackend
beforeEach(async () => {
  backend = await createTestBackend()
})

const publishContents = (...contents: Array<ResourceContent>) =>
  publishResources(backend.dependencies, contents)
const saveDrafts = (...contents: Array<ResourceContent>) =>
  saveResources(backend.dependencies, contents, { publish: false })
const readResource = ({ path }: { path: string }) =>
  backend.createCaller().library.read({ path })

const original = buildNotification(1)
const buildSuccessor = (
  relation: 'amends' | 'supersedes' | 'rescinds',
  fields = {},
) =>
  buildNotification(2, {
    links: [{ relation, path: original.path }],
    ...fields,
  })

describe('statuses', () => {
  it.each([
    ['amends', 'amended'],
    ['supersedes', 'superseded'],
    ['rescinds', 'withdrawn'],
  ] as const)(
    'a document that %s another makes it %s',
    async (relation, status) => {
      const successor = buildSuccessor(relation)
      await publishContents(original, successor)

      expect(await readResource(original)).toMatchObject({
        status,
        statusCauses: [{ relation, resource: { path: successor.path } }],
      })
    },
  )

  it('resolves a link whose target arrives later', async () => {
    await publishContents(buildSuccessor('supersedes'))
    await publishContents(original)

    expect(await readResource(original)).toMatchObject({
      status: 'superseded',
      relatedCounts: { notification: 1 },
    })
  })

  it('marks saved copies as outdated when a banner changes and the status does not', async () => {
    await publishContents(original)
    const savedCopy = await readResource(original)
    backend.clock.advanceTime(60_000)

    await publishContents(
      buildSuccessor('rescinds', { effectiveFrom: '2099-01-01' }),
    )

    expect(
      await backend.createCaller().library.summaries({ ids: [savedCopy.id] }),
    ).toMatchObject([
      { status: 'in_force', updatedAt: backend.clock.now().toISOString() },
    ])
  })

  it('ignores the links of a draft', async () => {
    await publishContents(original)
    await saveDrafts(buildSuccessor('supersedes'))

    const { status, statusCauses, relatedCounts } = await readResource(original)
    expect({ status, statusCauses, relatedCounts }).toEqual({
      status: 'in_force',
      statusCauses: [],
      relatedCounts: {},
    })
  })

  it('applies a future supersession at midnight in India', async () => {
    await publishContents(
      original,
      buildSuccessor('supersedes', { effectiveFrom: '2027-02-01' }),
    )
    async function readStatusAt(timestamp: string) {
      backend.clock.setTime(timestamp)
      await backend.jobs['library.refreshStatuses']?.run({})
      return (await readResource(original)).status
    }

    expect(await readStatusAt('2027-01-31T18:29:00Z')).toBe('in_force')
    expect(await readStatusAt('2027-01-31T18:30:00Z')).toBe('superseded')
  })

  it.each([
    ['unverified', buildNotification(1, { isReferenceOnly: true, blocks: [] })],
    ['not_in_force', buildNotification(1, { effectiveFrom: '2027-04-01' })],
    ['ended', buildNotification(1, { effectiveTo: '2024-12-31' })],
    ['omitted', buildSection(42, {}, { isOmitted: true })],
    ['dated', buildFaq('credit')],
  ])('shows %s in place of "in force"', async (displayStatus, content) => {
    await publishContents(content)

    expect((await readResource(content)).displayStatus).toBe(displayStatus)
  })

  it.each(['issuedOn', 'effectiveFrom'])(
    'names a change to the Rules whose %s is after the edition',
    async (dateField) => {
      const rule = buildSection(37, {
        path: '/rules/cgst/37',
        type: 'rule',
        parentPath: '/rules/cgst',
      })
      const links = [
        {
          relation: 'amends' as const,
          path: '/notifications/central-tax/2017/3',
        },
      ]
      const laterChange = buildNotification(5, {
        links,
        [dateField]: '2026-10-01',
      })
      await publishContents(rule, buildNotification(4, { links }), laterChange)

      expect((await readResource(rule)).unconsolidatedAmendments).toMatchObject(
        [{ path: laterChange.path }],
      )
    },
  )
})

describe('reading', () => {
  it('does not find a draft', async () => {
    await saveDrafts(original)

    await expect(readResource(original)).rejects.toMatchObject({
      code: 'NOT_FOUND',
    })
  })

  it('links only the citations whose target is published', async () => {
    const circular = buildCircular(1, {
      text: 'See section 16(2) of the CGST Act and section 17 of the CGST Act.',
    })
    await saveDrafts(buildSection(17))
    await publishContents(circular, buildSection(16))

    expect((await readResource(circular)).blocks).toMatchObject([
      { citations: [{ path: '/acts/cgst/16#2' }] },
    ])
  })

  it('gives the plain body for a path with an anchor or capitals', async () => {
    await publishContents(buildSection(16, { text: 'Credit may be taken.' }))

    expect(
      await backend.createCaller().library.get({ path: '/Acts/CGST/16#2-aa' }),
    ).toMatchObject({ path: '/acts/cgst/16', body: 'Credit may be taken.' })
  })

  it("drops its cached copy after another server's write", async () => {
    await publishContents(original)
    await readResource(original)
    const secondServer = await createTestBackend({ keepData: true })
    await publishResources(secondServer.dependencies, [
      buildSuccessor('supersedes'),
    ])

    expect((await readResource(original)).status).toBe('superseded')
  })

  it('gives the previous and next provision', async () => {
    await publishContents(buildSection(15), buildSection(16), buildSection(17))

    expect(await readResource(buildSection(16))).toMatchObject({
      previous: { number: 'Section 15' },
      next: { number: 'Section 17' },
    })
  })
})

describe('amendments after a case', () => {
  const section = buildSection(17, {
    amendmentNotes: [
      buildAmendmentNote({
        clauseRef: '(5)(d)',
        effectiveFrom: '2017-07-01',
        madeOn: '2025-03-29',
      }),
    ],
  })
  async function readLaterAmendments(issuedOn: string, clauseRef: string) {
    const ruling = buildCase('mall', {
      issuedOn,
      links: [
        { relation: 'interprets', path: section.path, clauseRefs: [clauseRef] },
      ],
    })
    await publishContents(section, ruling)
    return (await readResource(ruling)).laterAmendments
  }

  it('compares a backdated amendment by the day it was made', async () => {
    expect(await readLaterAmendments('2024-10-03', '(5)')).toMatchObject([
      { clauseRefs: ['(5)(d)'], changedOn: '2025-03-29' },
    ])
  })

  it('ignores an amendment made before the decision', async () => {
    expect(await readLaterAmendments('2025-06-01', '(5)')).toEqual([])
  })

  it('ignores an amendment to another clause', async () => {
    expect(await readLaterAmendments('2024-10-03', '(2)')).toEqual([])
  })
})

describe('lists', () => {
  it('pages the cases of a section, newest first', async () => {
    const links = [{ relation: 'interprets' as const, path: '/acts/cgst/16' }]
    const cases = Array.from({ length: 21 }, (_value, index) =>
      buildCase(`case-${index}`, { links, issuedOn: `${2000 + index}-01-01` }),
    )
    await publishContents(buildSection(16), ...cases)

    const secondPage = await backend
      .createCaller()
      .library.related({ path: '/acts/cgst/16', type: 'case_law', page: 2 })
    expect(secondPage).toMatchObject({
      totalCount: 21,
      nextPage: null,
      items: [{ path: '/cases/case-0', direction: 'incoming' }],
    })
  })

  it.each([
    [{ year: 2019 }, ['1/2024-Central Tax']],
    [{ status: 'superseded' as const }, ['1/2024-Central Tax']],
    [{ series: 'integrated-tax' }, ['2/2024-Central Tax']],
    [{ query: 'late fee' }, ['2/2024-Central Tax']],
    [{ query: '%' }, []],
  ])('filters by %j', async (filter, expectedNumbers) => {
    await publishContents(
      { ...original, issuedOn: '2019-05-05' },
      buildSuccessor('supersedes', {
        series: 'integrated-tax',
        title: 'Waiver of late fee',
      }),
    )

    const { items } = await backend
      .createCaller()
      .library.list({ type: 'notification', ...filter })
    expect(items.map((item) => item.number)).toEqual(expectedNumbers)
  })

  it('finds a new item in a list once it is indexed', async () => {
    const input = { type: 'circular' as const, query: 'warranty' }
    await saveResources(
      backend.dependencies,
      [buildCircular(1, { text: 'Parts replaced under a warranty.' })],
      { publish: true },
    )
    await backend.createCaller().library.list(input)

    await backend.runJobs()

    expect((await backend.createCaller().library.list(input)).totalCount).toBe(
      1,
    )
  })

  it('calls a library of drafts empty', async () => {
    await saveDrafts(buildResource({ path: '/news/draft', type: 'news' }))

    expect(await backend.createCaller().library.home()).toEqual({
      isEmpty: true,
      counts: {},
      news: [],
    })
  })

  it('groups an outline by chapter', async () => {
    await publishContents(
      buildSection(1),
      buildSection(2),
      buildSection(3, {}, { chapterLabel: 'Chapter II' }),
    )

    const { chapters } = await backend
      .createCaller()
      .library.outline({ path: '/acts/cgst' })
    expect(
      chapters.map((chapter) => [chapter.label, chapter.provisions.length]),
    ).toEqual([
      ['Chapter I', 2],
      ['Chapter II', 1],
    ])
  })
})
