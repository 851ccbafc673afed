import { beforeEach, expect, test } from 'vitest'
import { getDeferredVoteStore } from './deferred-vote.ts'

const VOTE = { discussionId: 'first', optionId: 'monthly' }

let store, now

beforeEach(() => {
  now = new Date('2027-01-08T10:00:00Z')
  store = getDeferredVoteStore({ clock: { now: () => now } })
  store.deferVote(VOTE)
})

test('returns a deferred vote once', () => {
  expect([store.takeVote('first'), store.takeVote('first')]).toEqual([
    VOTE,
    undefined,
  ])
})

test('returns no vote for another discussion', () => {
  expect(store.takeVote('second')).toBeUndefined()
})

test('returns no vote after ten minutes', () => {
  now = new Date('2027-01-08T10:10:00Z')

  expect(store.takeVote('first')).toBeUndefined()
})
