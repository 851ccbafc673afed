import { randomUUID } from 'node:crypto'
import { beforeEach, describe, expect, test } from 'vitest'
import { resources } from '#/db/schema/library.ts'
import { saveResources } from '#/features/library/resource-save-service.ts'
import {
  getErrorCodes,
  getOutcome,
} from '../../../test/support/call-outcomes.ts'
import {
  postDiscussion,
  postReply,
} from '../../../test/support/discussion-builders.ts'
import {
  buildCircular,
  buildSection,
} from '../../../test/support/resource-builders.ts'
import { signInMember } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let backend, author, reader, guest

beforeEach(async () => {
  backend = await createTestBackend()
  author = await signInMember(backend, { displayName: 'Author' })
  reader = await signInMember(backend, { displayName: 'Reader' })
  guest = backend.createCaller().discussions
})

const saveResource = async (content, publish) =>
  (await saveResources(backend.dependencies, [content], { publish }))[0]

describe('posting', () => {
  test('lists a discussion with its author, reply count and poll badge', async () => {
    const thread = await postDiscussion(author, {
      poll: { question: 'Claim it?', options: ['Yes', 'No'] },
    })
    await postReply(reader, thread)
    expect((await guest.list({})).items).toMatchObject([
      {
        title: 'Credit on canteen bills',
        author: { displayName: 'Author' },
        replyCount: 1,
        hasPoll: true,
      },
    ])
  })

  test('never returns an e-mail address', async () => {
    const thread = await postDiscussion(author)
    await postReply(reader, thread)
    const responses = [
      await guest.list({}),
      await guest.get(thread),
      await guest.replies(thread),
    ]
    expect(JSON.stringify(responses)).not.toContain('@')
  })

  test('pages the list, newest first', async () => {
    for (let index = 1; index <= 21; index++) {
      backend.clock.advanceTime(1000)
      await postDiscussion(index % 2 ? author : reader, {
        title: `Question ${index}`,
      })
    }
    expect(await guest.list({})).toMatchObject({ totalCount: 21, nextPage: 2 })
    expect(await guest.list({ page: 2 })).toMatchObject({
      items: [{ title: 'Question 1' }],
      nextPage: null,
    })
  })

  test('saves a repeated discussion once, without an edited mark', async () => {
    const id = randomUUID()
    const poll = { question: 'Claim it?', options: ['Yes', 'No'] }
    await Promise.all([1, 2, 3].map(() => postDiscussion(author, { id, poll })))
    expect((await guest.list({})).totalCount).toBe(1)
    expect((await guest.get({ discussionId: id })).post.editedAt).toBeNull()
  })

  test('saves a repeated reply once', async () => {
    const thread = await postDiscussion(author)
    const id = randomUUID()
    await Promise.all([1, 2, 3].map(() => postReply(reader, thread, { id })))
    expect((await guest.replies(thread)).items).toMatchObject([
      { replyId: id, editedAt: null },
    ])
  })

  test('keeps markup, SQL and formulas as text', async () => {
    const body =
      "<b>bold</b> '); drop table replies; --\n=SUM(A1) {{name}} $t(appName)"
    const thread = await postDiscussion(author, { body })
    expect((await guest.get(thread)).post.segments).toEqual([
      { text: body, href: null },
    ])
  })

  test('requires the terms before the first post only', async () => {
    const newcomer = await signInMember(backend, { termsAcceptedAt: null })
    expect(await getOutcome(postDiscussion(newcomer))).toBe(
      'discussions.termsRequired',
    )
    const thread = await postDiscussion(newcomer, { acceptsTerms: true })
    expect(await getOutcome(postReply(newcomer, thread))).toBe('ok')
  })

  test('requires a display name', async () => {
    const newcomer = await signInMember(backend, { displayName: null })
    expect(await getOutcome(postDiscussion(newcomer))).toBe(
      'discussions.displayNameRequired',
    )
  })

  test('refuses the 21st post in half an hour', async () => {
    const calls = Array.from({ length: 21 }, () => postDiscussion(author))
    expect(await getErrorCodes(calls)).toEqual(['discussions.tooManyPosts'])
  })
})

describe('editing and deleting', () => {
  test('marks an edited discussion', async () => {
    const thread = await postDiscussion(author)
    await postDiscussion(author, { ...thread.input, body: 'Corrected.' })
    expect((await guest.get(thread)).post).toMatchObject({
      body: 'Corrected.',
      editedAt: backend.clock.now().toISOString(),
    })
  })

  test("refuses changes to another member's posts", async () => {
    const thread = await postDiscussion(author)
    const reply = await postReply(author, thread)
    const { save, saveReply, deletePost } = reader.caller.discussions
    const calls = [
      save(thread.input),
      saveReply(reply.input),
      deletePost(thread),
      deletePost(reply),
    ]
    expect(await getErrorCodes(calls)).toEqual(
      Array(4).fill('discussions.notAuthor'),
    )
  })

  test('a deleted discussion without replies disappears', async () => {
    const thread = await postDiscussion(author)
    await author.caller.discussions.deletePost(thread)
    expect((await guest.list({})).items).toEqual([])
    expect(await getOutcome(guest.get(thread))).toBe('common.notFound')
  })

  test('a deleted discussion keeps only its replies', async () => {
    const thread = await postDiscussion(author, {
      poll: { question: 'Claim it?', options: ['Yes', 'No'] },
    })
    await postReply(reader, thread)
    await author.caller.discussions.deletePost(thread)
    expect(await guest.get(thread)).toMatchObject({
      isRemoved: true,
      title: '',
      author: null,
      post: null,
      poll: null,
      replyCount: 1,
    })
  })

  test('a deleted discussion disappears with its last reply', async () => {
    const thread = await postDiscussion(author)
    const reply = await postReply(reader, thread)
    await author.caller.discussions.deletePost(thread)
    await reader.caller.discussions.deletePost(reply)
    expect((await guest.list({})).items).toEqual([])
  })

  test('a deleted discussion accepts neither a late retry nor a reply', async () => {
    const thread = await postDiscussion(author)
    await author.caller.discussions.deletePost(thread)
    const calls = [
      postDiscussion(author, thread.input),
      postReply(reader, thread),
    ]
    expect(await getErrorCodes(calls)).toEqual([
      'discussions.removed',
      'discussions.removed',
    ])
  })
})

describe('resources', () => {
  test('lists the discussions of one resource', async () => {
    const section = await saveResource(buildSection(16), true)
    const thread = await postDiscussion(author, { resourceId: section.id })
    await postDiscussion(author)
    expect((await guest.list({ resourceId: section.id })).items).toMatchObject([
      { id: thread.discussionId },
    ])
  })

  test('refuses to link a draft', async () => {
    const draft = await saveResource(buildCircular(1), false)
    expect(
      await getOutcome(postDiscussion(author, { resourceId: draft.id })),
    ).toBe('discussions.resourceUnavailable')
  })

  test('hides a linked resource once it is unpublished', async () => {
    const circular = await saveResource(buildCircular(1), true)
    const thread = await postDiscussion(author, { resourceId: circular.id })
    await backend.database
      .update(resources)
      .set({ status: 'draft', publishedAt: null })
    expect((await guest.get(thread)).resource).toBeNull()
  })

  test.each([
    ['Credit is denied u/s 16(2)(aa) here.', ['/acts/cgst/16#2-aa']],
    ['देखें 👍🏽 section 16 of the CGST Act', ['/acts/cgst/16']],
    ['See section 16 of the Finance Act, 1994.', []],
    ['Section 17 is still a draft.', []],
  ])('links the citations of %j to %j', async (body, expected) => {
    await saveResource(buildSection(16), true)
    await saveResource(buildSection(17), false)
    const { segments } = (
      await guest.get(await postDiscussion(author, { body }))
    ).post
    expect(segments.flatMap((segment) => segment.href ?? [])).toEqual(expected)
    expect(segments.map((segment) => segment.text).join('')).toBe(body)
  })
})
