import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { watcherSettingsShape } from '#/features/watcher/watcher-settings.ts'
import { pushSettingsSchema } from '#/integrations/push/push-settings.ts'
import { StartupError } from './startup-error.ts'

const BUNDLED_MODEL_DIRECTORY = fileURLToPath(
  new URL('../models', import.meta.url),
)

const commandSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'Set it to the address of a PostgreSQL database, such as postgres://user:password@localhost:5432/kardhara',
  }),
  MODEL_DIR: z.string().default(BUNDLED_MODEL_DIRECTORY),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
})

const serverSettingsSchema = pushSettingsSchema.safeExtend({
  ...commandSettingsSchema.shape,
  ...watcherSettingsShape,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "Set it to the website's address, such as https://gst.example.org",
    })
    .transform((url) => new URL(url).origin),
  SESSION_SECRET: z
    .string({
      error:
        'Set it to 32 or more random characters, such as the output of `openssl rand -hex 32`',
    })
    .min(32),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error:
      'Set it to the mail server that sends sign-in codes, such as smtps://user:password@mail.example.org',
  }),
  MAIL_FROM: z
    .string({
      error:
        'Set it to the sender address of sign-in codes, such as no-reply@example.org',
    })
    .includes('@'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  MAX_CONCURRENT_REQUESTS: z.coerce.number().int().positive().default(400),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SITE_NOTICE: z.string().optional(),
  PUBLISHER_NAME: z.string().default('Kardhara'),
  PUBLISHER_EMAIL: z.email().optional(),
  PUBLISHER_ADDRESS: z.string().optional(),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERTIFICATE_SHA256: z.string().optional(),
})

export type Settings = z.infer<typeof serverSettingsSchema>

type Environment = Record<string, string | undefined>

function parseEnvironment<TSettings>(
  schema: z.ZodType<TSettings>,
  environment: Environment,
): TSettings {
  const nonEmptyVariables = Object.entries(environment).filter(
    ([, value]) => value,
  )
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables))
  if (result.success) return result.data
  const lines = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  )
  throw new StartupError(
    ['These settings are missing or invalid:', ...lines].join('\n'),
  )
}

export function parseServerSettings(environment: Environment): Settings {
  return parseEnvironment(serverSettingsSchema, environment)
}

export function parseCommandSettings(environment: Environment) {
  return parseEnvironment(commandSettingsSchema, environment)
}
