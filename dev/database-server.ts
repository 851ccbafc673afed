import pg from 'pg'
import { createUnreachableError } from '#/db/database.ts'

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres@localhost:5432'

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL)
  url.pathname = `/${databaseName}`
  return url.href
}

/** The database that DATABASE_URL names, unless that is the server's maintenance database. */
export function getConfiguredDatabaseName(): string | undefined {
  const databaseName = decodeURIComponent(new URL(SERVER_URL).pathname.slice(1))
  return databaseName && databaseName !== 'postgres' ? databaseName : undefined
}

export async function runOnServer<TResult>(
  action: (client: pg.Client) => Promise<TResult>,
): Promise<TResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'))
  try {
    await client.connect()
  } catch (error) {
    throw createUnreachableError(SERVER_URL, error)
  }
  try {
    return await action(client)
  } finally {
    await client.end()
  }
}

/** Creates the database as a copy of `templateName` if it is absent, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  await runOnServer(async (client) => {
    const existing = await client.query(
      'select 1 from pg_database where datname = $1',
      [databaseName],
    )
    if (existing.rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      )
    }
  })
  return getDatabaseUrl(databaseName)
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runOnServer((client) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
    ),
  )
}
