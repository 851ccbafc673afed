import { applyTopicChange } from '@kardhara/core/alerts/topic-changes.ts'
import { TOPICS } from '@kardhara/core/library/topics.ts'
import { decodeMember } from '../account/member.ts'
import { defineClientService } from '../app-context.ts'
import { createObservableStore } from '../state/observable-store.ts'
import { createTaskQueue } from '../state/task-queue.ts'
import { createPushRegistrar } from './push-registration.ts'
import type { TopicChange } from '@kardhara/core/alerts/alert-inputs.ts'
import type { Topic } from '@kardhara/core/library/topics.ts'
import type { PushPermission } from '@kardhara/core/ports/push-channel.ts'
import type { RegistrationStatus } from './push-registration.ts'

const TOPICS_KEY = 'kardhara.push-topics'

interface StoredTopics {
  topics: Array<Topic>
  /** The member whose topics these are. A guest's are merged into the account at sign-in. */
  ownerId: string | null
}

export interface PushState extends StoredTopics {
  /** Null until the stored topics and the permission have been read. */
  permission: PushPermission | null
  registration: RegistrationStatus | 'failed'
  pendingChanges: Array<TopicChange>
}

function parseStoredTopics(json: string | null): StoredTopics {
  const { topics = [], ownerId = null }: Partial<StoredTopics> = JSON.parse(
    json ?? '{}',
  )
  return { topics: TOPICS.filter((topic) => topics.includes(topic)), ownerId }
}

export const getPushService = defineClientService((client) => {
  const { platform, session, trpc, trpcClient, queryClient } = client
  const updateRegistration = createPushRegistrar(client)
  const store = createObservableStore<PushState>({
    topics: [],
    ownerId: null,
    permission: null,
    registration: 'current',
    pendingChanges: [],
  })
  const updateState = (changes: Partial<PushState>) =>
    store.setState({ ...store.getState(), ...changes })

  // Quick toggles must reach the server in order.
  const enqueueTask = createTaskQueue()

  // Damaged or unreadable storage leaves every topic off.
  enqueueTask(async () =>
    updateState(parseStoredTopics(await platform.storage.getItem(TOPICS_KEY))),
  ).catch(() => undefined)

  async function saveTopics(stored: StoredTopics) {
    updateState(stored)
    if (stored.topics.length === 0)
      await platform.storage.removeItem(TOPICS_KEY)
    else await platform.storage.setItem(TOPICS_KEY, JSON.stringify(stored))
  }

  async function changeAccountTopics(ownerId: string, change: TopicChange) {
    const topics = await trpcClient.alerts.changeTopics.mutate(change)
    queryClient.setQueryData(
      trpc.account.profile.queryKey(),
      (profile) => profile && { ...profile, topics },
    )
    void queryClient.invalidateQueries(trpc.account.profile.queryFilter())
    await saveTopics({ topics, ownerId })
  }

  async function adoptAccountTopics() {
    const profile = queryClient.getQueryData(trpc.account.profile.queryKey())
    if (!profile) return
    const { topics, ownerId } = store.getState()
    if (!ownerId && topics.length > 0)
      await changeAccountTopics(profile.id, { topics, isEnabled: true })
    else await saveTopics({ topics: profile.topics, ownerId: profile.id })
  }

  async function runSync() {
    try {
      updateState({ permission: await platform.push.getPermission() })
      await adoptAccountTopics()
      updateState({
        registration: await updateRegistration(store.getState().topics),
      })
    } catch {
      updateState({ registration: 'failed' })
    }
  }

  async function runChange(change: TopicChange) {
    const member = decodeMember(await session.getToken())
    if (member) {
      await changeAccountTopics(member.id, change)
      return runSync()
    }
    const topics = applyTopicChange(store.getState().topics, change)
    updateState({ registration: await updateRegistration(topics) })
    await saveTopics({ topics, ownerId: null })
  }

  /** Brings permission, topics and registration up to date. A failure is kept in `registration`. */
  const syncDevice = () => enqueueTask(runSync)

  async function requestPermission() {
    const permission = await platform.push.requestPermission()
    updateState({ permission })
    if (permission === 'granted') await syncDevice()
  }

  return {
    store,
    syncDevice,
    requestPermission,

    /** Shows `change` at once, and reverts it if the returned promise rejects. */
    async changeTopics(change: TopicChange) {
      const { permission, pendingChanges } = store.getState()
      updateState({ pendingChanges: [...pendingChanges, change] })
      // Started outside the queue, because browsers prompt only during a user gesture.
      if (change.isEnabled && permission === 'undetermined')
        void requestPermission()
      try {
        await enqueueTask(() => runChange(change))
      } finally {
        updateState({
          pendingChanges: store
            .getState()
            .pendingChanges.filter((pending) => pending !== change),
        })
      }
    },

    async clearTopics() {
      await enqueueTask(() => saveTopics({ topics: [], ownerId: null }))
      void syncDevice()
    },
  }
})
