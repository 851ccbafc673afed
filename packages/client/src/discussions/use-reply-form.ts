import { replyInput } from '@kardhara/core/discussions/discussion-inputs.ts'
import { useStore } from '@tanstack/react-form'
import { useEffect, useRef } from 'react'
import { useAppClient } from '../app-context.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import { useDiscussionRefresh } from './use-discussion-refresh.ts'
import { usePostingAccess } from './use-posting-access.ts'
import type { Post } from '@kardhara/core/discussions/discussion.ts'

export interface ReplyFormOptions {
  discussionId: string
  /** The reply to edit. Absent for a new one. */
  reply?: Post
  onSaved: () => void
  onUnsentTextChange?: (hasUnsentText: boolean) => void
}

export function useReplyForm({
  discussionId,
  reply,
  onSaved,
  onUnsentTextChange,
}: ReplyFormOptions) {
  const { trpcClient, platform } = useAppClient()
  const { termsSchema } = usePostingAccess()
  const refreshDiscussions = useDiscussionRefresh()
  const lastAttemptRef = useRef<{ id: string; body: string } | null>(null)
  const savedBody = reply?.body ?? ''

  const { form, ...submission } = useMutationForm({
    defaultValues: { body: savedBody, acceptsTerms: false },
    schema: replyInput
      .pick({ body: true })
      .extend({ acceptsTerms: termsSchema }),
    async onSubmit(values): Promise<void> {
      // The same text reuses its id and posts once. Other text must not overwrite a reply that did arrive.
      if (lastAttemptRef.current?.body !== values.body) {
        lastAttemptRef.current = {
          id: reply?.replyId ?? platform.createUuid(),
          body: values.body,
        }
      }
      await trpcClient.discussions.saveReply.mutate({
        ...values,
        id: lastAttemptRef.current.id,
        discussionId,
      })
      lastAttemptRef.current = null
      if (!reply) form.reset()
      await refreshDiscussions()
      onSaved()
    },
  })

  const hasUnsentText = useStore(
    form.store,
    (state) => state.values.body.trim() !== savedBody,
  )
  useEffect(() => {
    onUnsentTextChange?.(hasUnsentText)
  }, [onUnsentTextChange, hasUnsentText])

  return { form, ...submission, hasUnsentText }
}
