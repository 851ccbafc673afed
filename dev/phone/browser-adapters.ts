import AsyncStorage from '@react-native-async-storage/async-storage'
import { setStringAsync } from 'expo-clipboard'
import { addNetworkStateListener } from 'expo-network'
import type { Platform } from '@kardhara/client/platform/platform.ts'

/** Stand-ins for the keychain and the share sheet, which the app lacks when it is previewed in a browser. */
export const browserAdapters: Partial<Omit<Platform, 'push'>> = {
  secureStorage: AsyncStorage,
  network: {
    subscribe(listener) {
      // A machine with only a loopback interface reports offline, yet reaches the development server.
      listener(true)
      const subscription = addNetworkStateListener((state) =>
        listener(state.isConnected === true),
      )
      return () => subscription.remove()
    },
  },
  async shareLink({ url }) {
    await setStringAsync(url)
    return 'copied'
  },
  shareFile({ name, mediaType, text }) {
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([text], { type: mediaType }))
    link.download = name
    link.click()
    return Promise.resolve()
  },
}
