import {
  applyVote,
  countVotes,
  getVotePercent,
} from '@kardhara/core/discussions/poll-tally.ts'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '../account/sign-in-path.ts'
import { useSession } from '../account/use-session.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { useAppClient } from '../app-context.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { getDeferredVoteStore } from './deferred-vote.ts'
import { buildDiscussionPath } from './discussion-paths.ts'
import type { Poll } from '@kardhara/core/discussions/discussion.ts'

/** Shows a vote at once, and rolls it back if the call fails. */
export function usePoll(
  discussionId: string,
  savedPoll: Poll,
  openPath: (path: string) => void,
) {
  const { t } = useTranslation('discussions')
  const translateError = useErrorTranslator()
  const client = useAppClient()
  const { trpc, queryClient } = client
  const { deferVote, takeVote } = getDeferredVoteStore(client)
  const { member } = useSession()
  const queryKey = trpc.discussions.get.queryKey({ discussionId })

  const mutation = useMutation(
    trpc.discussions.vote.mutationOptions({
      // Votes in one scope are sent in order, so the last tap is the one that counts.
      scope: { id: `vote:${discussionId}` },
      async onSuccess(poll) {
        const wasFetching = queryClient.isFetching({ queryKey }) > 0
        await queryClient.cancelQueries({ queryKey })
        queryClient.setQueryData(
          queryKey,
          (discussion) => discussion && { ...discussion, poll },
        )
        if (wasFetching) void queryClient.invalidateQueries({ queryKey })
      },
      onError: () => void queryClient.invalidateQueries({ queryKey }),
    }),
  )
  const poll = mutation.isPending
    ? applyVote(savedPoll, mutation.variables.optionId)
    : savedPoll

  const { mutate: sendVote } = mutation
  const isSignInComplete = Boolean(member?.displayName)
  useEffect(() => {
    const deferredVote = isSignInComplete && takeVote(discussionId)
    if (deferredVote) sendVote(deferredVote)
  }, [isSignInComplete, discussionId, takeVote, sendVote])

  function castVote(optionId: string) {
    if (member) return sendVote({ discussionId, optionId })
    deferVote({ discussionId, optionId })
    openPath(buildSignInPath(buildDiscussionPath(discussionId)))
  }

  return {
    options: poll.options.map((option) => {
      const percent = getVotePercent(poll, option)
      return {
        ...option,
        percent,
        percentLabel: t('poll.percent', { percent }),
        voteCountLabel: t('poll.voteCount', { count: option.voteCount }),
        isSelected: option.id === poll.selectedOptionId,
      }
    }),
    summary: joinLabels(
      t('poll.totalCount', { count: countVotes(poll) }),
      t(poll.selectedOptionId ? 'poll.changeHint' : 'poll.voteHint'),
    ),
    castVote,
    isSaving: mutation.isPending,
    errorMessage: mutation.error
      ? t('poll.voteFailed', { reason: translateError(mutation.error) })
      : undefined,
  }
}
