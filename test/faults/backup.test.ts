import { execFileSync } from 'node:child_process'
import { delimiter } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { dropDatabase, ensureDatabase } from '../../dev/database-server.ts'
import { createLocalBackend } from '../../dev/local-backend.ts'
import { seedSampleLibrary } from '../../dev/seed/sample-library.ts'
import { buildCircular } from '../support/resource-builders.ts'
import { signInEditor } from '../support/test-accounts.ts'
import { createTestBackend } from '../support/test-backend.ts'
import { createCallerFactory } from '../support/test-caller.ts'
import { createTestDatabaseName } from '../support/test-database.ts'
import { importAsFile } from '../support/test-imports.ts'
import type { Pool } from 'pg'

async function hashTables(pool: Pool) {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  )
  const hashesByTable: Record<string, string | null> = {}
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `select md5(string_agg(table_row::text, '' order by table_row::text collate "C")) from ${name} table_row`,
    )
    hashesByTable[name] = rows[0].md5
  }
  return hashesByTable
}

it('finds every row, and a working search, after pg_dump and pg_restore', async () => {
  const backend = await createTestBackend()
  const { pool, settings } = backend.dependencies
  await seedSampleLibrary(backend.dependencies)
  await importAsFile(backend.dependencies, [buildCircular(1)])
  await signInEditor(backend)

  // pg_dump must be at least as new as the server, so the server's own copy comes first.
  const { rows } = await pool.query(
    `select setting from pg_config where name = 'BINDIR'`,
  )
  const options = {
    env: {
      ...process.env,
      PATH: rows[0].setting + delimiter + process.env.PATH,
    },
    maxBuffer: Infinity,
  }
  const databaseName = createTestDatabaseName()
  onTestFinished(() => dropDatabase(databaseName))
  const archive = execFileSync(
    'pg_dump',
    ['--format=custom', settings.DATABASE_URL],
    options,
  )
  execFileSync(
    'pg_restore',
    ['--no-owner', '--dbname', await ensureDatabase(databaseName)],
    { ...options, input: archive },
  )

  const restored = await createLocalBackend({ databaseName })
  onTestFinished(() => restored.dependencies.pool.end())
  expect(await hashTables(restored.dependencies.pool)).toEqual(
    await hashTables(pool),
  )
  const { results } = await createCallerFactory(restored)().search.query({
    query: 'blocked credits',
    type: 'act_section',
  })
  expect(results[0]?.number).toBe('Section 17')
})
