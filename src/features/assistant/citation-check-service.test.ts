import { beforeEach, expect, it } from 'vitest'
import { parseBody } from '@kardhara/core/library/parse-body.ts'
import { getOutcome } from '../../../test/support/call-outcomes.ts'
import {
  buildAmendmentNote,
  buildNotification,
  buildSection,
  publishResources,
} from '../../../test/support/resource-builders.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let checkCitations

beforeEach(async () => {
  const backend = await createTestBackend({ overrides: { embedder: null } })
  await publishResources(backend.dependencies, [
    buildSection(16, {
      blocks: parseBody('(1) One.\n\n(2) Two.\n\n(3) [***]', 'act_section'),
      amendmentNotes: [
        buildAmendmentNote({ clauseRef: '(2)', anchors: ['2'] }),
      ],
    }),
    buildNotification(1),
    buildNotification(2, {
      links: [{ relation: 'supersedes', path: buildNotification(1).path }],
    }),
  ])
  checkCitations = (text) =>
    backend.createCaller().assistant.checkCitations({ text })
})

const getVerdicts = async (text) =>
  (await checkCitations(text)).map(({ verdict }) => verdict)

it('judges a section by the clause that is cited', async () => {
  expect(
    await getVerdicts('sections 16(1), 16(2), 16(3) and 16(9) of the CGST Act'),
  ).toEqual(['in_force', 'amended', 'omitted', 'clause_not_found'])
})

it('names the superseding notification and counts repeats once', async () => {
  expect(
    await checkCitations(
      'Notification No. 01/2024-Central Tax, and again 1/2024-CT',
    ),
  ).toMatchObject([
    {
      verdict: 'superseded',
      occurrenceCount: 2,
      change: { path: buildNotification(2).path },
    },
  ])
})

it('calls a bare section ambiguous when the text names two Acts', async () => {
  expect(
    await getVerdicts(
      'section 73 of the Finance Act, 1994. The CGST Act has a section 16.',
    ),
  ).toEqual(['outside_gst', 'ambiguous'])
})

it('reports a circular that the library lacks', async () => {
  expect(await getVerdicts('Circular No. 999/01/2024-GST')).toEqual([
    'not_in_library',
  ])
})

it('refuses more than 50,000 characters', async () => {
  expect(await getOutcome(checkCitations('a'.repeat(50_001)))).toBe(
    'common.invalidInput',
  )
})
