import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  MAX_QUESTION_LENGTH,
  QUESTIONS_PER_DEVICE_PER_DAY,
} from '@kardhara/core/assistant/assistant-limits.ts'
import { isOfflineError } from '../api/api-errors.ts'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import { useScreenState } from '../state/screen-state.ts'
import { useIsOnline } from '../state/use-is-online.ts'

const EXAMPLE_NAMES = ['appeal', 'rate', 'deadline'] as const

/** `suggestedQuestion` fills the composer whenever it changes. */
export function useAssistant(suggestedQuestion = '') {
  const { t } = useTranslation('assistant')
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const platform = usePlatform()
  const translateError = useErrorTranslator()
  const isOnline = useIsOnline()
  const queryKey = trpc.assistant.history.queryKey()

  const [draft, setDraft] = useState(suggestedQuestion)
  const [lastSuggestion, setLastSuggestion] = useState(suggestedQuestion)
  if (suggestedQuestion !== lastSuggestion) {
    setLastSuggestion(suggestedQuestion)
    if (suggestedQuestion) setDraft(suggestedQuestion)
  }

  const history = useQuery(
    trpc.assistant.history.queryOptions(undefined, {
      // Reloads at midnight in India, when the limit lifts.
      refetchInterval: ({ state }) => state.data?.quota.resetsInMs ?? false,
    }),
  )
  const ask = useMutation(
    trpc.assistant.ask.mutationOptions({
      async onSuccess({ quota, ...exchange }) {
        await queryClient.cancelQueries({ queryKey })
        const earlier = queryClient.getQueryData(queryKey)?.exchanges
        const others = earlier?.filter(({ id }) => id !== exchange.id) ?? []
        queryClient.setQueryData(queryKey, {
          quota,
          exchanges: [...others, exchange],
        })
        if (!earlier) void history.refetch()
      },
      onError: () => void history.refetch(),
    }),
  )

  const limit = QUESTIONS_PER_DEVICE_PER_DAY
  const remaining = history.data?.quota.remainingCount
  const isOffline = !isOnline || isOfflineError(history.error)
  const isDisabled = isOffline || remaining === 0
  const question = draft.trim()
  const isTooLong = question.length > MAX_QUESTION_LENGTH
  const canSend = question !== '' && !isTooLong && !isDisabled && !ask.isPending

  function askQuestion(text: string) {
    ask.mutate({ question: text, requestId: platform.createUuid() })
  }

  return {
    state: useScreenState(
      { ...history, data: history.data?.exchanges },
      (exchanges) => exchanges.length === 0,
    ),
    isOffline,
    reconnect: () => void history.refetch(),
    examples: isDisabled
      ? []
      : EXAMPLE_NAMES.map((name) => t(`examples.${name}`)),
    askQuestion,
    /** The question that is being answered, or that failed. */
    unanswered:
      ask.isPending || ask.isError
        ? {
            question: ask.variables.question,
            error: ask.isError ? translateError(ask.error) : null,
            retry: () => ask.mutate(ask.variables),
            edit() {
              setDraft(ask.variables.question)
              ask.reset()
            },
          }
        : null,
    composer: {
      draft,
      setDraft,
      isDisabled,
      canSend,
      hint: remaining ? t('remaining', { remaining, limit }) : undefined,
      error: isTooLong
        ? t('tooLong', { limit: MAX_QUESTION_LENGTH })
        : undefined,
      limitMessage: remaining === 0 ? t('errors.dailyLimit', { limit }) : null,
      send() {
        if (!canSend) return
        askQuestion(question)
        setDraft('')
      },
    },
  }
}

export type Assistant = ReturnType<typeof useAssistant>
