import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{src,packages,dev,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'dev/phone/**'],
    globalSetup: './test/support/worker-databases.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
