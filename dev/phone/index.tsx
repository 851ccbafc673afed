import '@expo/metro-runtime'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { createPhonePlatform } from '@/platform/phone-platform.ts'
import { registerApp } from '@/register-app.tsx'
import { browserAdapters } from './browser-adapters.ts'
import {
  createDevicePushStandIn,
  createPreviewPushStandIn,
} from './push-stand-in.ts'

declare global {
  /** Browser tests set this to run one bundle against several servers. */
  var KARDHARA_API_URL: string | undefined
}

function getServerUrl(): string {
  const serverUrl =
    globalThis.KARDHARA_API_URL ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:3000'
  // On a phone, "localhost" is the phone. The server runs on the machine that serves the bundle.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0]
  return bundlerHost ? serverUrl.replace('localhost', bundlerHost) : serverUrl
}

const serverUrl = getServerUrl()

registerApp({
  ...createPhonePlatform(serverUrl),
  ...(Platform.OS === 'web' && browserAdapters),
  push:
    Platform.OS === 'web'
      ? createPreviewPushStandIn(serverUrl)
      : createDevicePushStandIn(serverUrl),
})
