import { systemClock } from '@kardhara/core/ports/clock.ts'
import { createBackend } from '#/create-backend.ts'
import { connectDatabase } from '#/db/database.ts'
import { migrateDatabase } from '#/db/migrate.ts'
import { parseServerSettings } from '#/env.ts'
import { createLibraryAnswerer } from '#/features/assistant/library-answerer.ts'
import { loadEmbedder } from '#/integrations/embeddings/static-embedder.ts'
import { createLogger } from '#/integrations/logging/logger.ts'
import { ensureDatabase } from './database-server.ts'
import { createMemoryMailer } from './stand-ins/memory-mailer.ts'
import { createMemoryPushChannel } from './stand-ins/memory-push-channel.ts'
import type { Dependencies } from '#/dependencies.ts'

export const LOCAL_ENVIRONMENT = {
  PUBLIC_URL: 'http://localhost:3000',
  SESSION_SECRET: 'local-session-secret-never-used-in-production',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'no-reply@example.org',
  PUBLISHER_EMAIL: 'contact@example.org',
  LOG_LEVEL: 'warn',
}

export interface LocalBackendOptions {
  databaseName: string
  environment?: Record<string, string | undefined>
  overrides?: Partial<Dependencies>
}

/** Builds the real backend on its own migrated database, with mail and push kept in memory. */
export async function createLocalBackend({
  databaseName,
  environment,
  overrides,
}: LocalBackendOptions) {
  const databaseUrl = await ensureDatabase(databaseName)
  const settings = parseServerSettings({
    ...LOCAL_ENVIRONMENT,
    ...environment,
    DATABASE_URL: databaseUrl,
  })
  const logger = overrides?.logger ?? createLogger(settings.LOG_LEVEL)
  const { pool, database } = await connectDatabase(databaseUrl, logger)
  await migrateDatabase(pool)

  const mailer = createMemoryMailer()
  const pushChannel = createMemoryPushChannel()
  const backend = createBackend({
    database,
    pool,
    settings,
    clock: systemClock,
    logger,
    mailer,
    pushChannel,
    embedder: await loadEmbedder(settings.MODEL_DIR),
    answerer: createLibraryAnswerer(),
    ...overrides,
  })
  return { ...backend, mailer, pushChannel }
}
