import type { Answerer } from '@kardhara/core/ports/answerer.ts'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { Embedder } from '@kardhara/core/ports/embedder.ts'
import type { Mailer } from '@kardhara/core/ports/mailer.ts'
import type { PushChannel } from '@kardhara/core/ports/push-channel.ts'
import type { Pool } from 'pg'
import type { Logger } from 'pino'
import type { Database } from '#/db/database.ts'
import type { Settings } from './env.ts'

/** What an entry point constructs and hands to the features. */
export interface Dependencies {
  database: Database
  pool: Pool
  settings: Settings
  clock: Clock
  logger: Logger
  mailer: Mailer
  pushChannel: PushChannel
  /** Null when MODEL_DIR holds no model. Search then ranks by keywords alone. */
  embedder: Embedder | null
  answerer: Answerer
}
