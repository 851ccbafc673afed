import { applyTopicChange } from '@kardhara/core/alerts/topic-changes.ts'
import { TOPICS } from '@kardhara/core/library/topics.ts'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { useAppClient } from '../app-context.ts'
import { useStoreState } from '../state/observable-store.ts'
import { useIsOnline } from '../state/use-is-online.ts'
import { getPushService } from './push-service.ts'
import type { PushState } from './push-service.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'

/** Names what stops pushes from reaching this device, if anything does. */
function findProblem(
  { permission, registration, topics }: PushState,
  isOnline: boolean,
) {
  if (permission === 'denied' || permission === 'unsupported') return permission
  if (topics.length === 0) return null
  if (permission === 'undetermined') return permission
  return registration !== 'current' && isOnline ? registration : null
}

export function useNotificationSettings() {
  const { t } = useTranslation(['alerts', 'common'])
  const translateError = useErrorTranslator()
  const { store, syncDevice, requestPermission, changeTopics } =
    getPushService(useAppClient())
  const state = useStoreState(store)
  const isOnline = useIsOnline()
  const [failure, setFailure] = useState<{
    topic: Topic
    error: unknown
  } | null>(null)
  const enabledTopics = state.pendingChanges.reduce(
    applyTopicChange,
    state.topics,
  )

  useEffect(() => void syncDevice(), [syncDevice])

  const switches = TOPICS.map((topic) => ({
    label: t(`common:topic.${topic}`),
    description: t(`topic.${topic}`),
    isEnabled: enabledTopics.includes(topic),
    errorMessage:
      failure?.topic === topic
        ? t('saveFailed', { reason: translateError(failure.error) })
        : undefined,
    onChange(isEnabled: boolean) {
      setFailure(null)
      changeTopics({ topics: [topic], isEnabled }).catch((error: unknown) =>
        setFailure({ topic, error }),
      )
    },
  }))

  return {
    switches,
    isOnline,
    isReadOnly: !isOnline || state.permission === null,
    problem: findProblem(state, isOnline),
    requestPermission: () => void requestPermission(),
    retryRegistration: () => void syncDevice(),
  }
}

export type NotificationSettings = ReturnType<typeof useNotificationSettings>
