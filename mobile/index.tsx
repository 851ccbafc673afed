import { createPhonePlatform } from './platform/phone-platform.ts'
import { createPushReceiver } from './platform/push-receiver.ts'
import { registerApp } from './register-app.tsx'

const serverUrl = process.env.EXPO_PUBLIC_API_URL
if (!serverUrl)
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.')

registerApp({ ...createPhonePlatform(serverUrl), push: createPushReceiver() })
