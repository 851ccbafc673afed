import { defineClientService } from '../app-context.ts'

const DEFERRED_VOTE_LIFETIME_MS = 10 * 60_000

interface Vote {
  discussionId: string
  optionId: string
}

/** Holds a guest's vote during sign-in. It is kept in memory and never in the address, so a link cannot cast one. */
export const getDeferredVoteStore = defineClientService(({ clock }) => {
  let deferred: { vote: Vote; expiresAtMs: number } | undefined

  function deferVote(vote: Vote): void {
    deferred = {
      vote,
      expiresAtMs: clock.now().getTime() + DEFERRED_VOTE_LIFETIME_MS,
    }
  }

  /** Returns the vote once, and not after an abandoned sign-in has let it expire. */
  function takeVote(discussionId: string): Vote | undefined {
    if (deferred?.vote.discussionId !== discussionId) return undefined
    const { vote, expiresAtMs } = deferred
    deferred = undefined
    return clock.now().getTime() < expiresAtMs ? vote : undefined
  }

  return { deferVote, takeVote }
})
