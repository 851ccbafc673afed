import { randomUUID } from 'node:crypto'
import type { Pool } from 'pg'

export function createTestDatabaseName(): string {
  return `kardhara_test_${randomUUID().replaceAll('-', '')}`
}

/** Deletes every row and queued job. DELETE is several times faster than TRUNCATE on tables this small. */
export async function clearDatabase(pool: Pool): Promise<void> {
  await pool.query(`
    do $$
    declare table_name text;
    begin
      set local session_replication_role = replica;
      for table_name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('delete from %I', table_name);
      end loop;
      delete from graphile_worker._private_jobs;
    end $$`)
}
