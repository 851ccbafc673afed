import { defineConfig } from '@playwright/test'
import { getChromiumOptions } from './dev/chromium.ts'

export default defineConfig<{ platform: 'website' | 'phone' }>({
  testDir: './test',
  testMatch: '**/*.spec.ts',
  globalSetup: './test/support/test-builds.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    locale: 'en-IN',
    // Far from India, so that a date taken from the device's zone shows as a failure.
    timezoneId: 'America/Los_Angeles',
    // Installing the worker fetches every asset, so only the tests that need it allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'website',
      use: { platform: 'website', viewport: { width: 1440, height: 900 } },
    },
    {
      name: 'phone',
      use: {
        platform: 'phone',
        viewport: { width: 390, height: 844 },
        hasTouch: true,
      },
    },
  ],
})
