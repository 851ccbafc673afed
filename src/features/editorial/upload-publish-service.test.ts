import { beforeEach, expect, it } from 'vitest'
import { upsertSourceFile } from '#/features/importing/source-file-store.ts'
import { receiveUpload } from '#/features/importing/upload-service.ts'
import { insertUpload } from '#/features/importing/upload-store.ts'
import {
  buildCircular,
  buildSection,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import {
  buildCircularText,
  importAsFile,
} from '../../../test/support/test-imports.ts'

let backend, caller

beforeEach(async () => {
  backend = await createTestBackend()
  caller = (await signInEditor(backend)).caller
})

/** Leaves `resources` as an accepted upload of them would. */
async function createImportedUpload(resources) {
  await importAsFile(backend.dependencies, resources, { publish: false })
  const file = {
    name: 'source.txt',
    bytes: Buffer.from(JSON.stringify(resources)),
  }
  await insertUpload(backend.database, {
    name: file.name,
    sourceFileId: await upsertSourceFile(backend.database, file),
    state: 'imported',
    report: {
      outcome: 'read',
      reason: null,
      resourceCount: resources.length,
      samples: [],
    },
  })
  return (await caller.editorial.uploads())[0]
}

async function publishUpload({ id }) {
  await caller.editorial.publishUpload({ id, push: 'none' })
  await backend.runJobs()
}

async function uploadCircular(number) {
  const file = {
    name: 'circular.txt',
    bytes: Buffer.from(buildCircularText(number)),
  }
  const id = await receiveUpload(backend.database, file, null)
  await backend.runJobs()
  await caller.editorial.acceptUpload({ id })
  await backend.runJobs()
}

it('reports an incomplete edition instead of retrying it', async () => {
  await importAsFile(
    backend.dependencies,
    [1, 2, 3, 4].map((number) => buildSection(number)),
  )

  await publishUpload(
    await createImportedUpload([
      buildSection(1, {}, { editionDate: '2027-01-01' }),
    ]),
  )

  expect(await caller.editorial.uploads()).toMatchObject([
    {
      state: 'refused',
      report: { reason: expect.stringContaining('lacks 3 of') },
    },
  ])
})

it("leaves another file's text for the same resource waiting", async () => {
  await importAsFile(backend.dependencies, [buildCircular(1)])
  const upload = await createImportedUpload([
    buildCircular(1, { text: 'Checked.' }),
  ])
  await createImportedUpload([buildCircular(1, { text: 'Unchecked.' })])

  await publishUpload(upload)

  expect((await caller.library.get({ path: '/circulars/cgst/1' })).body).toBe(
    'Checked.',
  )
})

it('offers a discarded import again when its file is uploaded again', async () => {
  const { savedResources } = await importAsFile(backend.dependencies, [
    buildCircular(301),
  ])
  await uploadCircular(301)
  await caller.editorial.closeReview(
    await caller.editorial.get(savedResources[0]),
  )

  await uploadCircular(301)

  expect(
    (await caller.editorial.get(savedResources[0])).pendingImport,
  ).not.toBeNull()
})
