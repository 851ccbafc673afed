import { beforeEach, describe, expect, it } from 'vitest'
import {
  buildAmendmentNote,
  buildSection,
} from '../../../test/support/resource-builders.ts'
import { signInEditor } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { importAsFile } from '../../../test/support/test-imports.ts'

const NEWER_EDITION = { editionDate: '2027-01-01' }
const OFFICIAL_TEXT = 'Within six months.'
const EDITED_TEXT = 'Within six (6) months.'

let backend, caller, sectionId

const importEdition = (...sections) =>
  importAsFile(backend.dependencies, sections)
const readSection = () => caller.library.read({ path: '/acts/cgst/1' })

async function editSection(getChanges) {
  const view = await caller.editorial.get({ id: sectionId })
  await caller.editorial.save({
    target: view,
    form: { ...view.form, ...getChanges(view.form) },
  })
}

beforeEach(async () => {
  backend = await createTestBackend()
  caller = (await signInEditor(backend)).caller
  const { savedResources } = await importEdition(
    buildSection(1, {
      text: OFFICIAL_TEXT,
      amendmentNotes: [buildAmendmentNote()],
    }),
  )
  sectionId = savedResources[0].id
})

it('applies a newer edition once an edit of the text is undone', async () => {
  await editSection(() => ({ body: EDITED_TEXT }))
  await editSection(() => ({ body: OFFICIAL_TEXT }))
  await importEdition(
    buildSection(1, { text: 'Within one year.' }, NEWER_EDITION),
  )

  expect(await readSection()).toMatchObject({
    blocks: [{ text: 'Within one year.' }],
    displayStatus: 'in_force',
  })
})

it("adds a newer edition's notes to those that an editor corrected", async () => {
  await editSection(({ amendmentNotes: [note] }) => ({
    amendmentNotes: [{ ...note, text: 'Corrected note.' }],
  }))
  const amendmentNotes = [
    buildAmendmentNote(),
    buildAmendmentNote({ text: 'New note.' }),
  ]
  await importEdition(buildSection(1, { amendmentNotes }, NEWER_EDITION))

  expect((await readSection()).amendmentNotes).toMatchObject([
    { text: 'New note.' },
    { text: 'Corrected note.' },
  ])
})

describe("an editor's text", () => {
  beforeEach(() => editSection(() => ({ body: EDITED_TEXT })))

  it.each([OFFICIAL_TEXT, EDITED_TEXT])(
    'takes the date and title of an edition that reads "%s"',
    async (text) => {
      await importEdition(
        buildSection(1, { text, title: 'New title' }, NEWER_EDITION),
      )

      expect(await readSection()).toMatchObject({
        title: 'New title',
        blocks: [{ text: EDITED_TEXT }],
        provision: NEWER_EDITION,
      })
    },
  )

  it.each([
    ['lacks the provision', buildSection(2, {}, NEWER_EDITION)],
    [
      'has lost its text',
      buildSection(1, { blocks: [] }, { ...NEWER_EDITION, textLoss: 'total' }),
    ],
  ])(
    'is unverified and under review when a newer edition %s',
    async (_name, section) => {
      await importEdition(section)

      expect(
        (await caller.editorial.queue({ view: 'review' })).items,
      ).toMatchObject([{ id: sectionId, displayStatus: 'unverified' }])
    },
  )

  it('takes its position in an edition that changes its wording', async () => {
    await importEdition(
      buildSection(2, { sortOrder: 1 }, NEWER_EDITION),
      buildSection(1, { sortOrder: 2 }, NEWER_EDITION),
    )

    expect((await readSection()).previous).toMatchObject({
      path: '/acts/cgst/2',
    })
  })
})
