import { listPublishedResources } from '#/features/search/index-store.ts'
import {
  computeTermImportance,
  createTrainingDocument,
} from '#/features/search/training/training-corpus.ts'
import { createBatchSampler } from '#/features/search/training/training-pairs.ts'
import { trainStaticModel } from '#/integrations/embeddings/contrastive-trainer.ts'
import { writeModel } from '#/integrations/embeddings/model-files.ts'
import { createRandom } from '#/integrations/embeddings/seeded-random.ts'
import { StartupError, runEntryPoint } from '#/startup-error.ts'
import { runWithDatabase } from './run-command.ts'

const SEED = 2017
const STEP_COUNT = 3000
const REPORT_INTERVAL = 250
/** A model trained on less would replace the bundled one with a far weaker one. */
const MIN_RESOURCE_COUNT = 1000

await runEntryPoint(() =>
  runWithDatabase(async ({ database, settings }) => {
    const resources = await listPublishedResources(database)
    if (resources.length < MIN_RESOURCE_COUNT) {
      throw new StartupError(
        `Training needs at least ${MIN_RESOURCE_COUNT} published resources, and the library has ${resources.length}. Run "npm run library:import -- --publish PATH" first.`,
      )
    }
    const documents = resources.map(createTrainingDocument)
    const random = createRandom(SEED)
    const model = trainStaticModel({
      importanceByTerm: computeTermImportance(documents),
      sampleBatch: createBatchSampler(documents, random),
      stepCount: STEP_COUNT,
      random,
      onProgress(step, loss) {
        if (step % REPORT_INTERVAL === 0)
          console.log(`Step ${step} of ${STEP_COUNT}, loss ${loss.toFixed(2)}`)
      },
    })
    const filePath = await writeModel(settings.MODEL_DIR, model)
    console.log(
      `Wrote ${model.rowsByTerm.size} terms to ${filePath}. Restart the server to embed the library again.`,
    )
  }),
)
