import { expect, it } from 'vitest'
import {
  buildAmendmentNote,
  buildCase,
  buildCircular,
  buildSection,
} from './support/resource-builders.ts'
import { signInEditor } from './support/test-accounts.ts'
import { createTestBackend } from './support/test-backend.ts'
import { importAsFile } from './support/test-imports.ts'
import type { TestBackend } from './support/test-backend.ts'

const SECRET_PATTERN = /embargoed|circulars\/cgst\/2\b/i
const QUERY = 'refund for exporters of cardamom'

const publicResources = [
  buildSection(54, {
    amendmentNotes: [buildAmendmentNote({ sourcePath: '/circulars/cgst/2' })],
  }),
  buildCircular(1, { text: 'See Circular No. 2/1/2024-GST.' }),
  buildCase('ruling'),
]
const secretResources = [
  buildCircular(2, {
    title: 'Embargoed refund scheme for exporters of cardamom',
    text: 'Exporters of cardamom get an embargoed refund within seven days.',
    links: [
      { relation: 'supersedes', path: '/circulars/cgst/1' },
      { relation: 'interprets', path: '/acts/cgst/54' },
    ],
  }),
  buildCase(
    'embargoed',
    {},
    {
      forum: 'Embargoed Bench',
      appealedFrom: [
        {
          path: '/cases/ruling',
          forum: 'Delhi High Court',
          number: null,
          decidedOn: null,
          outcome: 'reversed',
        },
      ],
    },
  ),
  buildSection(55, { title: 'Embargoed section' }),
]

/** Returns the names of the public calls whose replies mention a secret resource, and of all that were made. */
async function findMentions(backend: TestBackend, secretIds: Array<string>) {
  const { library, cases, search, assistant } = backend.createCaller()
  const replies = {
    search: await search.query({ query: QUERY }),
    citationSearch: await search.query({ query: 'Circular 2/1/2024-GST' }),
    suggestions: await search.suggest({ query: 'embarg' }),
    assistant: await assistant.ask({ question: QUERY }),
    statusBanner: await library.read({ path: '/circulars/cgst/1' }),
    section: await library.read({ path: '/acts/cgst/54' }),
    appealTree: await library.read({ path: '/cases/ruling' }),
    related: await library.related({ path: '/acts/cgst/54', type: 'circular' }),
    outline: await library.outline({ path: '/acts/cgst' }),
    list: await library.list({ type: 'circular' }),
    updates: await library.updates({}),
    summaries: await library.summaries({ ids: secretIds }),
    caseList: await cases.list({}),
    caseFilters: await cases.filters(),
  }
  const mentioningCalls = Object.entries(replies).flatMap(([name, reply]) =>
    SECRET_PATTERN.test(JSON.stringify(reply)) ? [name] : [],
  )
  return { mentioningCalls, allCalls: Object.keys(replies) }
}

it('removes an unpublished resource from every public reply, before search is indexed again', async () => {
  const backend = await createTestBackend()
  const { caller } = await signInEditor(backend)
  await importAsFile(backend.dependencies, publicResources)
  const secretIds = (
    await importAsFile(backend.dependencies, secretResources)
  ).savedResources.map((saved) => saved.id)
  await backend.runJobs()
  const whilePublished = await findMentions(backend, secretIds)
  expect(whilePublished.mentioningCalls).toEqual(whilePublished.allCalls)

  for (const id of secretIds)
    await caller.editorial.unpublish(await caller.editorial.get({ id }))

  expect((await findMentions(backend, secretIds)).mentioningCalls).toEqual([])
})
