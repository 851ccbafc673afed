import { readFileSync } from 'node:fs'
import { test as base } from '@playwright/test'
import express from 'express'
import { loadBuiltWebsite } from '#/http/built-website.ts'
import { createHttpApp } from '#/http/http-app.ts'
import { startJobRunner } from '#/integrations/jobs/job-runner.ts'
import { getChromiumOptions } from '../../dev/chromium.ts'
import { dropDatabase } from '../../dev/database-server.ts'
import { createLocalBackend } from '../../dev/local-backend.ts'
import { createStandInRouter } from '../../dev/stand-ins/stand-in-router.ts'
import {
  addPushStandIn,
  createWebPushEnvironment,
} from '../../dev/stand-ins/website-push.ts'
import {
  PHONE_BUILD_DIRECTORY,
  WEBSITE_BUILD_DIRECTORY,
} from './test-builds.ts'
import { createCallerFactory } from './test-caller.ts'
import { clearDatabase, createTestDatabaseName } from './test-database.ts'
import { startTestServer } from './test-server.ts'
import type { Page } from '@playwright/test'

export { expect } from '@playwright/test'

export const PUSH_BROWSER_OPTIONS = {
  serviceWorkers: 'allow',
  launchOptions: getChromiumOptions({ needsNotifications: true }),
} as const

async function startBackend(databaseName: string) {
  const app = express()
  const server = await startTestServer(app)
  const backend = await createLocalBackend({
    databaseName,
    environment: { PUBLIC_URL: server.url, ...createWebPushEnvironment() },
  })
  const { dependencies } = backend
  await clearDatabase(dependencies.pool)
  app.use('/dev', createStandInRouter(backend))
  app.use(
    createHttpApp(
      backend,
      addPushStandIn(await loadBuiltWebsite(WEBSITE_BUILD_DIRECTORY)),
    ),
  )
  const jobRunner = await startJobRunner(dependencies, backend.jobs)

  async function stopBackend() {
    await Promise.all([server.stop(), jobRunner.stop()])
    // Requests that the page left unfinished would log the closed pool.
    dependencies.logger.level = 'silent'
    await dependencies.pool.end()
  }
  return {
    ...backend,
    database: dependencies.database,
    url: server.url,
    createCaller: createCallerFactory(backend),
    stop: stopBackend,
  }
}

function servePhoneBuild(apiUrl: string) {
  const html = readFileSync(
    `${PHONE_BUILD_DIRECTORY}/index.html`,
    'utf8',
  ).replace(
    '<head>',
    `<head><script>KARDHARA_API_URL = ${JSON.stringify(apiUrl)}</script>`,
  )
  const app = express()
    .use(express.static(PHONE_BUILD_DIRECTORY, { index: false }))
    .use((_request, response) => response.send(html))
  return startTestServer(app)
}

export type BrowserBackend = Awaited<ReturnType<typeof startBackend>>

/** Gives each test the real backend on an empty database, and points `page` at the website or the phone build. */
export const test = base.extend<
  { platform: 'website' | 'phone'; backend: BrowserBackend },
  { databaseName: string }
>({
  platform: ['website', { option: true }],
  databaseName: [
    // Playwright requires a destructuring pattern here.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const databaseName = createTestDatabaseName()
      await provide(databaseName)
      await dropDatabase(databaseName)
    },
    { scope: 'worker' },
  ],
  backend: async ({ databaseName }, provide) => {
    const backend = await startBackend(databaseName)
    await provide(backend)
    await backend.stop()
  },
  baseURL: async ({ platform, backend }, provide) => {
    if (platform === 'website') return provide(backend.url)
    const phoneServer = await servePhoneBuild(backend.url)
    await provide(phoneServer.url)
    await phoneServer.stop()
  },
})

/** Opens `path` and waits until React has taken over the page, since a click on server-rendered markup does nothing. */
export async function openPage(page: Page, path: string): Promise<void> {
  await page.goto(path)
  await page.waitForFunction(() => {
    const heading = document.querySelector('main h1, #root > *')
    return (
      heading &&
      Object.keys(heading).some((key) => key.startsWith('__reactProps'))
    )
  })
}
