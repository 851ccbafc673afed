import { beforeEach, expect, it } from 'vitest'
import {
  buildCase,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import type { AppealOutcome } from '@kardhara/core/library/cases.ts'
import type { TestBackend } from '../../../test/support/test-backend.ts'

let backend: TestBackend
beforeEach(async () => {
  backend = await createTestBackend()
})

function buildAppeal(
  slug: string,
  lowerSlugs: Array<string>,
  outcome: AppealOutcome = 'reversed',
) {
  const appealedFrom = lowerSlugs.map((lowerSlug) => ({
    path: `/cases/${lowerSlug}`,
    forum: 'Lower forum',
    number: null,
    decidedOn: null,
    outcome,
  }))
  return buildCase(slug, {}, { appealedFrom })
}

const readCase = (slug: string) =>
  backend.createCaller().library.read({ path: `/cases/${slug}` })

it('draws the same appeal tree from a lower decision, with a node for one known only by citation', async () => {
  await publishResources(backend.dependencies, [
    buildCase('held'),
    buildAppeal('appeal', ['held', 'cited']),
  ])

  const { appealTree } = await readCase('held')
  expect(appealTree?.nodes.map((node) => [node.path, node.isHeld])).toEqual([
    ['/cases/appeal', true],
    ['/cases/cited', false],
    ['/cases/held', true],
  ])
})

it('marks a decision that was reversed', async () => {
  await publishResources(backend.dependencies, [buildCase('ruling')])
  await publishResources(backend.dependencies, [
    buildAppeal('appeal', ['ruling']),
  ])

  expect((await readCase('ruling')).displayStatus).toBe('reversed')
})

it('clears the mark when the reversal is itself reversed', async () => {
  await publishResources(backend.dependencies, [
    buildCase('ruling'),
    buildAppeal('appeal', ['ruling']),
  ])
  await publishResources(backend.dependencies, [
    buildAppeal('final', ['appeal']),
  ])

  expect((await readCase('ruling')).displayStatus).toBe('dated')
})

it('refuses a cycle of appeals', async () => {
  await publishResources(backend.dependencies, [
    buildAppeal('first', ['second']),
    buildAppeal('second', ['third']),
  ])

  await expect(
    publishResources(backend.dependencies, [buildAppeal('third', ['first'])]),
  ).rejects.toMatchObject({ code: 'editorial.appealCycle' })
})

it.each([
  { category: 'advance_ruling' as const },
  { forum: 'AAR Goa' },
  { year: 2021 },
])('filters cases by %j', async (filter) => {
  const ruling = buildCase(
    'ruling',
    { issuedOn: '2021-02-02' },
    { category: 'advance_ruling', forum: 'AAR Goa' },
  )
  await publishResources(backend.dependencies, [ruling, buildCase('writ')])

  expect((await backend.createCaller().cases.list(filter)).items).toMatchObject(
    [{ path: ruling.path, forum: 'AAR Goa' }],
  )
})
