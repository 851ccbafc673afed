import { ANDROID_CHANNEL_ID } from '@kardhara/core/alerts/android-channel.ts'
import { COLORS } from '@kardhara/tokens/colors.ts'

function loadConfig(serverUrl = 'https://gst.example.org') {
  jest.resetModules()
  process.env.EXPO_PUBLIC_API_URL = serverUrl
  return jest.requireActual('./app.config.js')
}

function getPluginOptions(name) {
  return loadConfig().plugins.find((plugin) => plugin[0] === name)[1]
}

test('a build without the server address is refused', () => {
  expect(() => loadConfig('')).toThrow('Set EXPO_PUBLIC_API_URL')
})

test("links to the server's host open the app", () => {
  const { ios, android } = loadConfig('https://gst.example.org/')

  expect(ios.associatedDomains).toEqual(['applinks:gst.example.org'])
  expect(android.intentFilters[0].data).toContainEqual({
    scheme: 'https',
    host: 'gst.example.org',
    pathPrefix: '/acts',
  })
})

test('the splash screen has the colour of the canvas', () => {
  expect(getPluginOptions('expo-splash-screen')).toMatchObject({
    backgroundColor: COLORS.light.canvas,
    dark: { backgroundColor: COLORS.dark.canvas },
  })
})

test('notifications use the accent colour and the channel that the server names', () => {
  expect(getPluginOptions('expo-notifications')).toMatchObject({
    color: COLORS.light.accent,
    defaultChannel: ANDROID_CHANNEL_ID,
  })
})
