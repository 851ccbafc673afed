import { beforeEach, describe, expect, test } from 'vitest'
import {
  getErrorCodes,
  getOutcome,
} from '../../../test/support/call-outcomes.ts'
import {
  postDiscussion,
  postReply,
} from '../../../test/support/discussion-builders.ts'
import {
  signInEditor,
  signInMember,
} from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let backend, author, reader, editor, guest, thread

beforeEach(async () => {
  backend = await createTestBackend()
  author = await signInMember(backend, { displayName: 'Author' })
  reader = await signInMember(backend, { displayName: 'Reader' })
  editor = (await signInEditor(backend)).caller.discussions
  guest = backend.createCaller().discussions
  thread = await postDiscussion(author, {
    title: 'Cheap invoices',
    body: 'Call now',
    poll: { question: 'Buy?', options: ['Yes', 'No'] },
  })
})

const reportPost = (post, reason = 'spam') =>
  reader.caller.discussions.report({ ...post, reason })
const listReports = async () => (await editor.reportedPosts({})).items

async function castVote(member) {
  const { poll } = await guest.get(thread)
  return member.caller.discussions.vote({
    ...thread,
    optionId: poll.options[0].id,
  })
}

describe('reports', () => {
  test('groups the reports of a post, counting each member once', async () => {
    await reportPost(thread)
    await reportPost(thread, 'other')
    await editor.report({ ...thread, reason: 'abuse' })
    expect(await listReports()).toMatchObject([
      {
        author: { displayName: 'Author' },
        reportCount: 2,
        reasons: ['abuse', 'spam'],
      },
    ])
  })

  test('keeps the reported wording after the author edits it', async () => {
    await reportPost(thread)
    await postDiscussion(author, { ...thread.input, body: 'Nothing here' })
    expect(await listReports()).toMatchObject([
      { reportedText: 'Cheap invoices\n\nCall now\n\nBuy?\nYes\nNo' },
    ])
  })

  test('dismissing keeps the post', async () => {
    await reportPost(thread)
    await editor.dismissReports(thread)
    expect(await listReports()).toEqual([])
    expect((await guest.list({})).totalCount).toBe(1)
  })

  test("removing a reply closes its reports and not the discussion's", async () => {
    const reply = await postReply(author, thread)
    await reportPost(thread)
    await reportPost(reply)
    await editor.removePost(reply)
    expect((await guest.replies(thread)).items).toEqual([])
    expect(await listReports()).toMatchObject([{ replyId: null }])
  })
})

describe('blocks', () => {
  const setBlocked = (isBlocked) =>
    reader.caller.discussions.setBlocked({ memberId: author.id, isBlocked })

  test("hides the blocked member's discussions and replies from the blocker only", async () => {
    const ownThread = await postDiscussion(reader)
    await postReply(author, ownThread)
    await setBlocked(true)

    expect((await reader.caller.discussions.list({})).items).toMatchObject([
      { id: ownThread.discussionId, replyCount: 0 },
    ])
    expect((await reader.caller.discussions.replies(ownThread)).items).toEqual(
      [],
    )
    expect((await guest.list({})).totalCount).toBe(2)
  })

  test('lists a member until they are unblocked', async () => {
    await setBlocked(true)
    expect(await reader.caller.discussions.blockedMembers()).toEqual([
      { id: author.id, displayName: 'Author' },
    ])
    await setBlocked(false)
    expect(await reader.caller.discussions.blockedMembers()).toEqual([])
  })

  test("refuses to block the member's own account", async () => {
    const call = author.caller.discussions.setBlocked({
      memberId: author.id,
      isBlocked: true,
    })
    expect(await getOutcome(call)).toBe('discussions.ownAccount')
  })
})

describe('suspension', () => {
  test('stops posting, replying, voting and reporting', async () => {
    await editor.setSuspended({ memberId: reader.id, isSuspended: true })
    const calls = [
      postDiscussion(reader),
      postReply(reader, thread),
      castVote(reader),
      reportPost(thread),
    ]
    expect(await getErrorCodes(calls)).toEqual(
      Array(4).fill('discussions.suspended'),
    )
  })

  test('ends when an editor lifts it', async () => {
    await editor.setSuspended({ memberId: reader.id, isSuspended: true })
    expect(await editor.suspendedMembers()).toMatchObject([{ id: reader.id }])
    await editor.setSuspended({ memberId: reader.id, isSuspended: false })
    expect(await getOutcome(postReply(reader, thread))).toBe('ok')
  })
})

describe('account deletion', () => {
  test("erases the member's replies and votes", async () => {
    await postReply(reader, thread)
    await castVote(reader)
    await reader.caller.account.delete()
    expect(await guest.get(thread)).toMatchObject({
      replyCount: 0,
      poll: { options: [{ voteCount: 0 }, { voteCount: 0 }] },
    })
  })

  test("erases the member's discussions and their reported copies, keeping others' replies", async () => {
    await postReply(reader, thread)
    await reportPost(thread)
    await author.caller.account.delete()
    expect(await guest.get(thread)).toMatchObject({
      isRemoved: true,
      author: null,
      replyCount: 1,
    })
    expect(await listReports()).toEqual([])
  })
})
