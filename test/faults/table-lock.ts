import { vi } from 'vitest'
import type { Pool } from 'pg'

/** Locks `tableName` against writes, which stops another process in the middle of its transaction. */
export async function lockTable(pool: Pool, tableName: string) {
  const client = await pool.connect()
  await client.query(`begin; lock table ${tableName} in share mode`)

  async function hasBlockedWriter() {
    const { rowCount } = await pool.query(
      `select from pg_locks where not granted and relation = $1::regclass
        and database = (select oid from pg_database where datname = current_database())`,
      [tableName],
    )
    return rowCount !== 0
  }

  return {
    waitForBlockedWriter: () =>
      vi.waitUntil(hasBlockedWriter, { timeout: 50_000 }),
    async release() {
      await client.query('rollback')
      client.release()
    },
  }
}
