import { parseArgs } from 'node:util'
import {
  formatJsonReport,
  formatTextReport,
} from '#/features/importing/import-report.ts'
import { saveReading } from '#/features/importing/import-service.ts'
import { listFiles, readLocalFile } from '#/features/importing/local-files.ts'
import { replayRates } from '#/features/rates/rate-replay-service.ts'
import { indexPendingResources } from '#/features/search/index-service.ts'
import { loadEmbedder } from '#/integrations/embeddings/static-embedder.ts'
import { StartupError, runEntryPoint } from '#/startup-error.ts'
import { runWithDatabase } from './run-command.ts'
import type { FileReading } from '#/features/importing/file-reading.ts'
import type { NamedFile } from '#/features/importing/source-file-store.ts'

const USAGE =
  'Usage: npm run library:import -- [--publish] [--no-wait] [--dry-run] [--json] PATH...'

function parseCommandLine() {
  const flag = { type: 'boolean', default: false } as const
  try {
    return parseArgs({
      allowPositionals: true,
      options: { publish: flag, 'no-wait': flag, 'dry-run': flag, json: flag },
    })
  } catch (error) {
    throw new StartupError(`${String(error)}\n${USAGE}`)
  }
}

async function processFiles(
  paths: Array<string>,
  isJson: boolean,
  save?: (file: NamedFile, reading: FileReading) => Promise<FileReading>,
) {
  const countsByOutcome = { read: 0, needs_review: 0, refused: 0 }
  for (const [index, path] of paths.entries()) {
    const { file, reading } = await readLocalFile(path)
    const result = save ? await save(file, reading) : reading
    countsByOutcome[result.outcome] += 1
    console.log(
      isJson
        ? formatJsonReport(path, result)
        : `[${index + 1}/${paths.length}] ${formatTextReport(path, result)}`,
    )
  }
  console.error(
    `${countsByOutcome.read} read, ${countsByOutcome.needs_review} need review, ${countsByOutcome.refused} refused`,
  )
  if (countsByOutcome.refused > 0) process.exitCode = 1
}

await runEntryPoint(async () => {
  const { values: options, positionals } = parseCommandLine()
  if (positionals.length === 0) throw new StartupError(USAGE)
  const paths = await listFiles(positionals)
  if (options['dry-run']) return processFiles(paths, options.json)

  await runWithDatabase(async (dependencies) => {
    await processFiles(paths, options.json, (file, reading) =>
      saveReading(dependencies, file, reading, options),
    )
    const { versionCount, unappliedCount } = await replayRates(dependencies)
    console.error(
      `Rates: ${versionCount} versions, ${unappliedCount} instructions need review`,
    )
    if (options['no-wait']) return

    const embedder = await loadEmbedder(dependencies.settings.MODEL_DIR)
    if (!embedder)
      console.error(
        `MODEL_DIR (${dependencies.settings.MODEL_DIR}) holds no model, so only keywords are indexed`,
      )
    await indexPendingResources(
      { ...dependencies, embedder },
      ({ indexedCount, totalCount }) =>
        console.error(`Indexed ${indexedCount} of ${totalCount}`),
    )
  })
})
