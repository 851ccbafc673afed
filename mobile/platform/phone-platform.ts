import AsyncStorage from '@react-native-async-storage/async-storage'
import { setStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { File, Paths } from 'expo-file-system'
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store'
import { shareAsync } from 'expo-sharing'
import { openBrowserAsync } from 'expo-web-browser'
import { Platform as OperatingSystem, Share } from 'react-native'
import { showToast } from '@/components/ui/toast.tsx'
import type {
  NetworkMonitor,
  Platform,
} from '@kardhara/client/platform/platform.ts'
import type { NetworkState } from 'expo-network'

const network: NetworkMonitor = {
  subscribe(listener) {
    const reportState = (state: NetworkState) =>
      listener(state.isConnected !== false)
    void getNetworkStateAsync().then(reportState)
    const subscription = addNetworkStateListener(reportState)
    return () => subscription.remove()
  },
}

/** The Expo adapters for everything but push, which the entry point supplies. */
export function createPhonePlatform(serverUrl: string): Omit<Platform, 'push'> {
  return {
    storage: AsyncStorage,
    secureStorage: {
      getItem: getItemAsync,
      setItem: setItemAsync,
      removeItem: deleteItemAsync,
    },
    network,
    publicUrl: serverUrl.replace(/\/$/, ''),
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    async copyText(text) {
      await setStringAsync(text)
    },
    async shareLink({ title, url }) {
      // Android ignores `url`, so there the link is part of the message.
      await Share.share(
        OperatingSystem.OS === 'ios'
          ? { message: title, url }
          : { title, message: `${title}\n${url}` },
      )
      return 'shared'
    },
    async shareFile({ name, mediaType, text }) {
      const file = new File(Paths.cache, name)
      file.create({ overwrite: true })
      file.write(text)
      await shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name })
    },
    showToast,
    async openUrl(url) {
      await openBrowserAsync(url)
    },
  }
}
