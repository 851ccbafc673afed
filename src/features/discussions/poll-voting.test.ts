import { beforeEach, expect, test } from 'vitest'
import {
  getErrorCodes,
  getOutcome,
} from '../../../test/support/call-outcomes.ts'
import { postDiscussion } from '../../../test/support/discussion-builders.ts'
import { signInMember } from '../../../test/support/test-accounts.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

const poll = {
  question: 'How do you file?',
  options: ['Monthly', 'Quarterly', 'Yearly'],
}
const editedPoll = { ...poll, options: ['Online', 'Offline'] }

let backend, author, voter

beforeEach(async () => {
  backend = await createTestBackend()
  author = await signInMember(backend)
  voter = await signInMember(backend)
})

async function postPoll() {
  const { discussionId, input } = await postDiscussion(author, { poll })
  const readPoll = async (member = author) =>
    (await member.caller.discussions.get({ discussionId })).poll
  const optionIds = (await readPoll()).options.map((option) => option.id)
  return {
    discussionId,
    optionIds,
    readPoll,
    readCounts: async () =>
      (await readPoll()).options.map((option) => option.voteCount),
    castVote: (member, optionIndex) =>
      member.caller.discussions.vote({
        discussionId,
        optionId: optionIds[optionIndex],
      }),
    editPost: (fields) => postDiscussion(author, { ...input, ...fields }),
  }
}

test('counts only the latest vote of a member', async () => {
  const { castVote, readCounts } = await postPoll()
  await castVote(voter, 0)
  await castVote(voter, 1)
  expect(await readCounts()).toEqual([0, 1, 0])
})

test('shows a choice only to the member who made it', async () => {
  const { castVote, readPoll, optionIds } = await postPoll()
  await castVote(voter, 2)
  expect((await readPoll(voter)).selectedOptionId).toBe(optionIds[2])
  expect((await readPoll(author)).selectedOptionId).toBeNull()
})

test('counts 200 concurrent votes exactly, across two copies of the server', async () => {
  const backends = [backend, await createTestBackend({ keepData: true })]
  const voters = []
  for (let index = 0; index < 200; index++)
    voters.push(await signInMember(backends[index % 2]))
  const { castVote, readCounts } = await postPoll()

  await Promise.all(voters.map((member, index) => castVote(member, index % 3)))
  expect(await readCounts()).toEqual([67, 67, 66])
})

test("counts one member's concurrent votes once", async () => {
  const { castVote, readCounts } = await postPoll()
  await Promise.all(
    Array.from({ length: 12 }, (_, index) => castVote(voter, index % 3)),
  )
  expect((await readCounts()).sort()).toEqual([0, 0, 1])
})

test("refuses another poll's option", async () => {
  const [first, second] = [await postPoll(), await postPoll()]
  const call = voter.caller.discussions.vote({
    discussionId: first.discussionId,
    optionId: second.optionIds[0],
  })
  expect(await getOutcome(call)).toBe('discussions.pollChanged')
})

test('allows editing the options before the first vote', async () => {
  const { editPost, readPoll } = await postPoll()
  await editPost({ poll: editedPoll })
  expect((await readPoll()).options).toMatchObject([
    { label: 'Online' },
    { label: 'Offline' },
  ])
})

test.each([
  ['changing the options', editedPoll],
  ['reordering the options', { ...poll, options: poll.options.toReversed() }],
  ['changing the question', { ...poll, question: 'How do you pay?' }],
  ['removing the poll', null],
])('refuses %s after the first vote', async (_name, changedPoll) => {
  const { castVote, editPost } = await postPoll()
  await castVote(voter, 0)
  expect(await getOutcome(editPost({ poll: changedPoll }))).toBe(
    'discussions.pollLocked',
  )
})

test('keeps the votes when only the text is edited', async () => {
  const { castVote, editPost, readCounts } = await postPoll()
  await castVote(voter, 0)
  await editPost({ body: 'More detail.' })
  expect(await readCounts()).toEqual([1, 0, 0])
})

test('lets exactly one of a racing edit and first vote succeed', async () => {
  for (let headStartMs = 0; headStartMs < 10; headStartMs++) {
    const { castVote, editPost, readCounts } = await postPoll()
    const vote = new Promise((resolve) =>
      setTimeout(resolve, headStartMs),
    ).then(() => castVote(voter, 0))
    const errorCodes = await getErrorCodes([
      editPost({ poll: editedPoll }),
      vote,
    ])

    expect([
      { errorCodes: ['discussions.pollLocked'], counts: [1, 0, 0] },
      { errorCodes: ['discussions.pollChanged'], counts: [0, 0] },
    ]).toContainEqual({ errorCodes, counts: await readCounts() })
  }
})
