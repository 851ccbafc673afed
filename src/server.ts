import { createServer } from 'node:http'
import { systemClock } from '@kardhara/core/ports/clock.ts'
import { connectDatabase } from '#/db/database.ts'
import { migrateDatabase } from '#/db/migrate.ts'
import { createPushChannel } from '#/features/alerts/push-channel-service.ts'
import { createLibraryAnswerer } from '#/features/assistant/library-answerer.ts'
import { loadSearchIndex } from '#/features/search/segment-service.ts'
import { loadBuiltWebsite } from '#/http/built-website.ts'
import { createHttpApp } from '#/http/http-app.ts'
import { serveUntilSignal } from '#/http/serve-until-signal.ts'
import { loadEmbedder } from '#/integrations/embeddings/static-embedder.ts'
import { createLogger } from '#/integrations/logging/logger.ts'
import { createPushTransports } from '#/integrations/push/create-push-transports.ts'
import { createSmtpMailer } from '#/integrations/smtp/smtp-mailer.ts'
import { createBackend } from './create-backend.ts'
import { parseServerSettings } from './env.ts'
import { runEntryPoint } from './startup-error.ts'

// React and Express choose their production builds by this variable.
process.env.NODE_ENV = 'production'

await runEntryPoint(async () => {
  const settings = parseServerSettings(process.env)
  const logger = createLogger(settings.LOG_LEVEL)
  const clock = systemClock
  const { pool, database } = await connectDatabase(
    settings.DATABASE_URL,
    logger,
  )
  const website = await loadBuiltWebsite()
  await migrateDatabase(pool)
  // The first search would otherwise wait seconds for this.
  await loadSearchIndex(database)

  const pushTransports = createPushTransports(settings, clock)
  const backend = createBackend({
    database,
    pool,
    settings,
    clock,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushChannel: createPushChannel({ database, clock, logger }, pushTransports),
    embedder: await loadEmbedder(settings.MODEL_DIR),
    answerer: createLibraryAnswerer(),
  })

  await serveUntilSignal(createServer(createHttpApp(backend, website)), backend)
  await Promise.all(pushTransports.map((transport) => transport.close()))
})
