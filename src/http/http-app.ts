import compression from 'compression'
import cors from 'cors'
import express from 'express'
import { pingDatabase } from '#/db/database.ts'
import { createApiHandler } from './api-handler.ts'
import { createDiscoveryRoutes } from './discovery-routes.ts'
import { createEditorGuard } from './editor-guard.ts'
import { createErrorHandler } from './error-handler.ts'
import { createFileRoutes } from './file-routes.ts'
import { createConcurrencyLimit, createRateLimit } from './request-limits.ts'
import { createRequestLog } from './request-log.ts'
import { createSecurityHeaders } from './security-headers.ts'
import { createWebsiteHandler } from './website-handler.ts'
import type { Express, RequestHandler } from 'express'
import type { Backend } from '#/create-backend.ts'
import type { WebsiteEntry } from './website-context.ts'

export interface Website extends WebsiteEntry {
  serveAssets: RequestHandler
}

const WEBSITE_PATHS = /^(?!\/api\/)/
const MAX_BODY_SIZE = '512kb'
// An editor saves a whole judgment in one call.
const MAX_EDITORIAL_BODY_SIZE = '12mb'

export function createHttpApp(backend: Backend, website: Website): Express {
  const { database, settings, logger, embedder } = backend.dependencies
  const app = express()
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT)

  app.use(createSecurityHeaders(settings.PUBLIC_URL))
  app.use(compression())
  // The API takes no cookies, so a page on another origin gains nothing that it could not fetch itself.
  app.use('/api', cors({ maxAge: 86_400 }))
  app.get('/api/health', async (_request, response) => {
    await pingDatabase(database)
    response.json({
      status: 'ok',
      search: embedder ? 'semantic' : 'keywords_only',
      model: embedder?.modelId ?? null,
    })
  })
  app.get(WEBSITE_PATHS, website.serveAssets)

  app.use(createRequestLog(logger))
  app.use(createConcurrencyLimit(settings.MAX_CONCURRENT_REQUESTS))
  app.use(createRateLimit(backend.dependencies))
  app.post(
    '/api/trpc/editorial.:procedure',
    createEditorGuard(backend),
    express.text({ type: '*/*', limit: MAX_EDITORIAL_BODY_SIZE }),
  )
  const handleApiRequest = createApiHandler(backend)
  app
    .route('/api/trpc/:procedure')
    .get(handleApiRequest)
    .post(express.text({ type: '*/*', limit: MAX_BODY_SIZE }), handleApiRequest)
  app.use(createFileRoutes(backend))
  app.use(createDiscoveryRoutes(backend.dependencies))
  app.get(WEBSITE_PATHS, createWebsiteHandler(backend, website))
  app.use(createErrorHandler(backend))
  return app
}
