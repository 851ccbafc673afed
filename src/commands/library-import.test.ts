import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { lockTable } from '../../test/faults/table-lock.ts'
import { createTestBackend } from '../../test/support/test-backend.ts'
import { buildCircularText } from '../../test/support/test-imports.ts'
import { startTestProcess } from '../../test/support/test-process.ts'
import { getDatabaseUrl } from '../../dev/database-server.ts'

const COMMAND = 'src/commands/library-import.ts'

function writeInputDirectory(texts: Array<string>) {
  const directory = mkdtempSync(join(tmpdir(), 'kardhara-import-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  texts.forEach((text, index) =>
    writeFileSync(join(directory, `${index}.txt`), text),
  )
  return directory
}

it('reports each file on a line of JSON without a database, going on after a refusal', async () => {
  const command = startTestProcess(
    [
      COMMAND,
      '--dry-run',
      '--json',
      writeInputDirectory(['%PDF-1.7', buildCircularText(301)]),
    ],
    { DATABASE_URL: '' },
  )

  expect(await command.exitCode).toBe(1)
  expect(
    command.lines
      .filter((line) => line.startsWith('{'))
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    {
      outcome: 'refused',
      reason: expect.stringMatching(/corrupt/i),
      resources: [],
    },
    {
      outcome: 'read',
      resources: [
        {
          path: '/circulars/cgst/301',
          issuedOn: '2026-03-05',
          body: expect.stringContaining('paper invoices'),
        },
      ],
    },
  ])
})

it('says what to do when the database cannot be reached', async () => {
  const command = startTestProcess([COMMAND, writeInputDirectory([])], {
    DATABASE_URL: getDatabaseUrl('kardhara_absent'),
  })

  expect([await command.exitCode, command.lines.at(-1)]).toEqual([
    1,
    expect.stringContaining('set DATABASE_URL'),
  ])
})

it('saves no part of a file when killed, and completes on the next run', async () => {
  const backend = await createTestBackend()
  const { pool, settings } = backend.dependencies
  const directory = writeInputDirectory([
    buildCircularText(301),
    buildCircularText(302),
  ])
  const startImport = () =>
    startTestProcess([COMMAND, '--publish', directory], {
      DATABASE_URL: settings.DATABASE_URL,
    })

  const lock = await lockTable(pool, 'updates')
  const killedImport = startImport()
  await lock.waitForBlockedWriter()
  await killedImport.sendSignal('SIGKILL')
  await lock.release()
  expect(
    (
      await pool.query(
        'select from resources union all select from source_files',
      )
    ).rowCount,
  ).toBe(0)

  expect(await startImport().exitCode).toBe(0)
  expect(
    (await backend.createCaller().search.query({ query: 'paper invoices' }))
      .results,
  ).toHaveLength(2)
})
