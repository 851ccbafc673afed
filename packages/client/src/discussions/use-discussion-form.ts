import {
  POLL_OPTION_COUNT,
  discussionInput,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import {
  countVotes,
  extractPollInput,
} from '@kardhara/core/discussions/poll-tally.ts'
import { useStore } from '@tanstack/react-form'
import { hashKey, skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import { buildDiscussionPath } from './discussion-paths.ts'
import { useDiscussionRefresh } from './use-discussion-refresh.ts'
import { usePostingAccess } from './use-posting-access.ts'
import type { DiscussionInput } from '@kardhara/core/discussions/discussion-inputs.ts'
import type { DiscussionDetail } from '@kardhara/core/discussions/discussion.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export interface DiscussionFormOptions {
  /** The discussion to edit. Absent for a new one. */
  discussion?: DiscussionDetail
  /** The `resource` parameter of the address, which a new discussion starts linked to. */
  resourceParam?: string
  onSaved: (discussionPath: string) => void
}

function buildDefaultValues(
  { discussion, resourceParam }: DiscussionFormOptions,
  newId: string,
): DiscussionInput {
  return {
    id: discussion?.id ?? newId,
    title: discussion?.title ?? '',
    body: discussion?.post?.body ?? '',
    resourceId:
      discussionInput.shape.resourceId.safeParse(
        discussion?.resource?.id ?? resourceParam,
      ).data ?? null,
    poll: discussion?.poll ? extractPollInput(discussion.poll) : null,
    acceptsTerms: false,
  }
}

export function useDiscussionForm(options: DiscussionFormOptions) {
  const { t } = useTranslation('discussions')
  const { trpc, trpcClient, platform } = useAppClient()
  const { termsSchema } = usePostingAccess()
  const refreshDiscussions = useDiscussionRefresh()
  const [defaultValues] = useState(() =>
    buildDefaultValues(options, platform.createUuid()),
  )

  const { form, isSuccess, ...submission } = useMutationForm({
    defaultValues,
    schema: discussionInput.extend({ acceptsTerms: termsSchema }),
    // A refusal also refreshes, because it may mean that the poll has just had its first vote.
    onSubmit: (values) =>
      trpcClient.discussions.save
        .mutate(values)
        .finally(() => void refreshDiscussions()),
  })
  const values = useStore(form.store, (state) => state.values)
  const hasFieldErrors = useStore(form.store, (state) => !state.isValid)

  const savedPoll = options.discussion?.poll
  const lockedPoll = savedPoll && countVotes(savedPoll) > 0 ? savedPoll : null
  useEffect(() => {
    if (lockedPoll) form.setFieldValue('poll', extractPollInput(lockedPoll))
  }, [form, lockedPoll])

  // Leaves after the render that lifts the guard on unsent text.
  const leaveForm = useEffectEvent(() =>
    options.onSaved(buildDiscussionPath(values.id)),
  )
  useEffect(() => {
    if (isSuccess) leaveForm()
  }, [isSuccess])

  const [pickedResource, setPickedResource] = useState(
    options.discussion?.resource,
  )
  const { data: linkedResources } = useQuery(
    trpc.library.summaries.queryOptions(
      values.resourceId && !pickedResource
        ? { ids: [values.resourceId] }
        : skipToken,
    ),
  )

  function setResource(resource: ResourceSummary | null) {
    setPickedResource(resource)
    form.setFieldValue('resourceId', resource?.id ?? null)
  }

  const pollOptions = values.poll?.options ?? []
  return {
    form,
    ...submission,
    // The marked fields may be scrolled out of view.
    errorMessage: hasFieldErrors
      ? t('form.hasErrors')
      : submission.errorMessage,
    hasUnsentText: !isSuccess && hashKey([values]) !== hashKey([defaultValues]),
    hasResource: values.resourceId !== null,
    resource: pickedResource ?? linkedResources?.[0],
    setResource,
    poll: values.poll,
    isPollLocked: lockedPoll !== null,
    addPoll: () =>
      form.setFieldValue('poll', { question: '', options: ['', ''] }),
    removePoll: () => form.setFieldValue('poll', null),
    canAddOption: !lockedPoll && pollOptions.length < POLL_OPTION_COUNT.max,
    canRemoveOption: !lockedPoll && pollOptions.length > POLL_OPTION_COUNT.min,
    addOption: () => form.setFieldValue('poll.options', [...pollOptions, '']),
    removeOption: (optionIndex: number) =>
      form.setFieldValue(
        'poll.options',
        pollOptions.filter((_label, index) => index !== optionIndex),
      ),
  }
}

export type DiscussionFormModel = ReturnType<typeof useDiscussionForm>
