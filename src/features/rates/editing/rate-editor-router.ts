import { getIndianDate } from '@kardhara/core/format/dates.ts'
import {
  changePreviewInput,
  checkedDateInput,
  instructionKeyInput,
  saveVersionInput,
  settleInstructionInput,
  versionIdInput,
  versionListInput,
} from '@kardhara/core/rates/rate-editor-inputs.ts'
import { createRateEditorError } from '@kardhara/core/rates/rate-errors.ts'
import {
  createRouter,
  editorProcedure,
} from '#/integrations/trpc/procedures.ts'
import { advanceCheckedDate } from '../rate-replay-service.ts'
import { getRateSnapshot } from '../rate-snapshot-service.ts'
import { previewRateChanges } from './change-preview-service.ts'
import {
  getInstructionReview,
  listInstructionReviews,
  reopenInstruction,
  settleInstruction,
} from './settlement-service.ts'
import {
  deleteRateVersion,
  getRateVersion,
  listRateVersions,
  saveRateVersion,
} from './version-service.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createRateEditorRouter(dependencies: Dependencies) {
  const { database, clock } = dependencies
  return createRouter({
    listVersions: editorProcedure
      .input(versionListInput)
      .query(({ input }) => listRateVersions(database, input)),
    getVersion: editorProcedure
      .input(versionIdInput)
      .query(({ input }) => getRateVersion(database, input.id)),
    saveVersion: editorProcedure
      .input(saveVersionInput)
      .mutation(({ input }) => saveRateVersion(dependencies, input)),
    deleteVersion: editorProcedure
      .input(versionIdInput)
      .mutation(({ input }) => deleteRateVersion(dependencies, input.id)),
    overview: editorProcedure.query(async () => ({
      today: getIndianDate(clock.now()),
      checkedUpTo: (await getRateSnapshot(database)).checkedUpTo,
      instructions: await listInstructionReviews(database),
    })),
    getInstruction: editorProcedure
      .input(instructionKeyInput)
      .query(({ input }) => getInstructionReview(database, input)),
    settleInstruction: editorProcedure
      .input(settleInstructionInput)
      .mutation(({ input }) =>
        settleInstruction(dependencies, input.key, input.fields),
      ),
    reopenInstruction: editorProcedure
      .input(instructionKeyInput)
      .mutation(({ input }) => reopenInstruction(dependencies, input)),
    previewChanges: editorProcedure
      .input(changePreviewInput)
      .query(({ input }) => previewRateChanges(database, input)),
    advanceCheckedDate: editorProcedure
      .input(checkedDateInput)
      .mutation(({ input: { date } }) => {
        if (date > getIndianDate(clock.now()))
          throw createRateEditorError(
            'futureDate',
            `date ${date} is after today.`,
          )
        return advanceCheckedDate(database, date)
      }),
  })
}
