import {
  createObservableStore,
  useStoreState,
} from '@kardhara/client/state/observable-store.ts'
import { useEffect, useId } from 'react'
import { AccessibilityInfo } from 'react-native'
import { Pressable, View } from 'react-native-css/components'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Text } from './text.tsx'
import { useKeyboardHeight } from './use-keyboard-height.ts'

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

const DURATION_MS = 4_000
const DURATION_WITH_ACTION_MS = 8_000
/** Clears the tab bar and pinned footers. */
const BOTTOM_OFFSET = 84

const toastStore = createObservableStore<Toast | null>(null)

/** A sheet covers the whole app and mounts its own host, so only the latest host draws. */
const hostIdStore = createObservableStore<Array<string>>([])

function useIsLatestHost(): boolean {
  const hostId = useId()
  useEffect(() => {
    hostIdStore.setState([...hostIdStore.getState(), hostId])
    return () =>
      hostIdStore.setState(hostIdStore.getState().filter((id) => id !== hostId))
  }, [hostId])
  return useStoreState(hostIdStore).at(-1) === hostId
}

/** Shows `message` above the bottom of the screen, replacing the previous toast. */
export function showToast(
  message: string,
  options?: Omit<Toast, 'message'>,
): void {
  toastStore.setState({ message, ...options })
  AccessibilityInfo.announceForAccessibility(message)
}

export function ToastHost() {
  const toast = useStoreState(toastStore)
  const isLatestHost = useIsLatestHost()
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardHeight()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      () => toastStore.setState(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast || !isLatestHost) return null
  const { message, action } = toast
  return (
    <View
      role="status"
      className="absolute right-4 left-4 min-h-12 flex-row items-center rounded-card bg-ink"
      style={{
        bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <Text className="flex-1 px-4 py-3 text-inverse">{message}</Text>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 justify-center px-4 active:opacity-60"
          onPress={() => {
            toastStore.setState(null)
            action.onPress()
          }}
        >
          <Text className="font-semibold text-inverse underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}
