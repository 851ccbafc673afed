import type { PollInput } from './discussion-inputs.ts'
import type { Poll, PollOption } from './discussion.ts'

export function countVotes(poll: Poll): number {
  return poll.options.reduce((total, option) => total + option.voteCount, 0)
}

export function getVotePercent(poll: Poll, option: PollOption): number {
  return Math.round((100 * option.voteCount) / Math.max(1, countVotes(poll)))
}

/** Returns `poll` as it will be once the viewer's vote has moved to `optionId`. */
export function applyVote(poll: Poll, optionId: string): Poll {
  return {
    ...poll,
    selectedOptionId: optionId,
    options: poll.options.map((option) => ({
      ...option,
      voteCount:
        option.voteCount +
        Number(option.id === optionId) -
        Number(option.id === poll.selectedOptionId),
    })),
  }
}

export function extractPollInput({ question, options }: Poll): PollInput {
  return { question, options: options.map((option) => option.label) }
}
