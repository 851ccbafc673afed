import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{src,packages,dev,test}/**/*.test.{ts,tsx}'],
    exclude: ['**/node_modules/**', 'dev/phone/**'],
    globalSetup: './test/support/worker-databases.ts',
    // Loading the backend again for each file would take longer than most files' tests.
    isolate: false,
    // Tests mostly wait on PostgreSQL, and more workers could pass its default connection limit.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
