const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    // Metro bundles this component's source. Its CommonJS build hides the gesture callbacks from the worklets plugin.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    ],
  }
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/compile-stylesheet.js',
  maxWorkers: 2,
  // The first test of a run transforms React Native itself.
  testTimeout: 300_000,
}
