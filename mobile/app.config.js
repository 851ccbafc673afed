const { version } = require('./package.json')

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.kardhara.app'
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1)

// Expo reads this file without a TypeScript loader for its imports. A test keeps these equal to the tokens.
const ACCENT_COLOR = '#0052cc'
const CANVAS_COLORS = { light: '#f9f8f3', dark: '#171614' }

/** Android has no exclusion rule, and downloads under /api must stay in the browser. */
const LINK_PATH_PREFIXES = [
  '/acts',
  '/rules',
  '/history',
  '/rate',
  '/codes',
  '/cases',
  '/notifications',
  '/circulars',
  '/orders',
  '/faqs',
  '/news',
  '/search',
  '/updates',
  '/deadlines',
  '/discussions',
]

const serverUrl = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '')
if (!serverUrl?.protocol.startsWith('http')) {
  throw new Error(
    "Set EXPO_PUBLIC_API_URL to the server's PUBLIC_URL, such as https://gst.example.org",
  )
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kardhara',
  slug: 'kardhara',
  scheme: 'kardhara',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: ACCENT_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    associatedDomains: [`applinks:${serverUrl.host}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
          scheme: 'https',
          host: serverUrl.hostname,
          pathPrefix,
        })),
      },
    ],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        defaultChannel: 'updates',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: CANVAS_COLORS.light,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: CANVAS_COLORS.dark,
        },
      },
    ],
  ],
}
