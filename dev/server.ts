import { createServer } from 'node:http'
import express from 'express'
import { createServer as createViteServer } from 'vite'
import { createHttpApp } from '#/http/http-app.ts'
import { serveUntilSignal } from '#/http/serve-until-signal.ts'
import { runEntryPoint } from '#/startup-error.ts'
import { getConfiguredDatabaseName } from './database-server.ts'
import { createLocalBackend } from './local-backend.ts'
import { SAMPLE_NOTICE, seedSampleLibrary } from './seed/sample-library.ts'
import { seedTestLogins } from './seed/test-logins.ts'
import { addPageScript } from './stand-ins/page-scripts.ts'
import { createStandInRouter } from './stand-ins/stand-in-router.ts'
import {
  addPushStandIn,
  createWebPushEnvironment,
} from './stand-ins/website-push.ts'
import type { Website } from '#/http/http-app.ts'
import type { WebsiteEntry } from '#/http/website-context.ts'

const SCREEN_PRELOAD_TAG =
  '<script type="module" async src="/dev/stand-ins/screen-preload.ts"></script>'

await runEntryPoint(async () => {
  const isEmpty = process.argv.includes('--empty')
  const port = process.env.PORT ?? '3000'
  const backend = await createLocalBackend({
    databaseName:
      getConfiguredDatabaseName() ??
      (isEmpty ? 'kardhara_dev_empty' : 'kardhara_dev'),
    environment: {
      PUBLIC_URL: `http://localhost:${port}`,
      ...createWebPushEnvironment(),
      ...process.env,
    },
  })
  const { dependencies } = backend
  await seedTestLogins(dependencies.database)
  if (!isEmpty && (await seedSampleLibrary(dependencies)))
    dependencies.settings.SITE_NOTICE = SAMPLE_NOTICE

  const app = express()
  const server = createServer(app)
  const vite = await createViteServer({
    appType: 'custom',
    // Servers on different ports would overwrite each other's dependency cache.
    cacheDir: `node_modules/.vite/${port}`,
    server: { middlewareMode: true, ws: { server } },
  })
  const website: Website = {
    serveAssets: vite.middlewares,
    async fetch(request, options) {
      const entry = (await vite.ssrLoadModule('/src/website-entry.ts')) as {
        default: WebsiteEntry
      }
      return entry.default.fetch(request, options)
    },
  }
  app.use('/dev', createStandInRouter(backend))
  app.use(
    createHttpApp(
      backend,
      addPushStandIn(addPageScript(website, SCREEN_PRELOAD_TAG)),
    ),
  )

  // Open hot-reload sockets would hold up the shutdown.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void vite.close())
  console.log(
    `Website: http://localhost:${port}\nSign-in codes: http://localhost:${port}/dev/mailbox`,
  )
  await serveUntilSignal(server, backend)
})
