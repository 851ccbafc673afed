import { beforeEach, describe, expect, it } from 'vitest'
import { signInEditor, signInMember } from '../../test/support/test-accounts.ts'
import { startTestHttpApp } from '../../test/support/test-http-app.ts'
import { buildCircularText } from '../../test/support/test-imports.ts'

let app: Awaited<ReturnType<typeof startTestHttpApp>>
let editor: Awaited<ReturnType<typeof signInEditor>>
beforeEach(async () => {
  app = await startTestHttpApp()
  editor = await signInEditor(app.backend)
})

function sendUpload(body: string, token: string) {
  return fetch(`${app.url}/api/uploads?name=upload.txt`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}` },
  })
}

async function uploadAndRead(body: string): Promise<{ id: string }> {
  const upload = await (await sendUpload(body, editor.token)).json()
  await app.backend.runJobs()
  return upload
}

async function importDraft() {
  const upload = await uploadAndRead(buildCircularText(301))
  await editor.caller.editorial.acceptUpload(upload)
  await app.backend.runJobs()
  const { items } = await editor.caller.editorial.queue({ view: 'drafts' })
  const { originalUrl } = await editor.caller.editorial.get({
    id: items[0]?.id ?? '',
  })
  const ticketedUrl = new URL(originalUrl ?? '', app.url)
  return { upload, ticketedUrl, publicUrl: app.url + ticketedUrl.pathname }
}

describe('uploads', () => {
  it('refuses a member', async () => {
    expect(
      (await sendUpload('text', (await signInMember(app.backend)).token))
        .status,
    ).toBe(403)
  })

  it('reports what a file holds before saving any of it', async () => {
    await uploadAndRead(buildCircularText(301))

    expect(await editor.caller.editorial.uploads()).toMatchObject([
      {
        state: 'ready',
        report: { samples: [{ path: '/circulars/cgst/301' }] },
      },
    ])
    expect((await editor.caller.editorial.counts()).drafts).toBe(0)
  })

  it('refuses an unreadable file with the cause', async () => {
    await uploadAndRead('%PDF-1.7 cut short')

    expect(await editor.caller.editorial.uploads()).toMatchObject([
      {
        state: 'refused',
        report: { reason: expect.stringMatching(/corrupt/i) },
      },
    ])
  })
})

describe('official copies', () => {
  it("serves a draft's file to its editor alone", async () => {
    const { ticketedUrl, publicUrl } = await importDraft()

    expect([
      (await fetch(ticketedUrl)).status,
      (await fetch(publicUrl)).status,
    ]).toEqual([200, 404])
  })

  it("voids an editor's ticket at sign-out", async () => {
    const { ticketedUrl } = await importDraft()
    await editor.caller.account.signOut()

    expect((await fetch(ticketedUrl)).status).toBe(404)
  })

  it('serves the original bytes once the upload is published', async () => {
    const { upload, publicUrl } = await importDraft()
    await editor.caller.editorial.publishUpload({ ...upload, push: 'none' })
    await app.backend.runJobs()

    expect(await (await fetch(publicUrl)).text()).toBe(buildCircularText(301))
  })
})
