import { z } from 'zod'
import {
  idInput,
  publishBatchInput,
  publishUploadInput,
  queueInput,
  restoreInput,
  saveInput,
  versionedIdInput,
} from '@kardhara/core/editorial/editorial-inputs.ts'
import { pathSchema } from '@kardhara/core/library/library-inputs.ts'
import { acceptUpload } from '#/features/importing/upload-service.ts'
import { deleteUpload, listUploads } from '#/features/importing/upload-store.ts'
import { findSummariesByPaths } from '#/features/library/summary-store.ts'
import {
  createRouter,
  editorProcedure,
} from '#/integrations/trpc/procedures.ts'
import { publishBatch } from './batch-publish-service.ts'
import { loadEditable } from './change-service.ts'
import {
  closeReview,
  deleteDraft,
  restoreChange,
  saveResource,
  unpublishResource,
} from './edit-service.ts'
import { buildEditorView, previewResource } from './editor-view-service.ts'
import { listQueue } from './editorial-store.ts'
import { requestUploadPublication } from './upload-publish-service.ts'
import { countWaitingWork } from './workload-service.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { EditableResource } from './change-service.ts'

export function createEditorialRouter(dependencies: Dependencies) {
  const { database, clock } = dependencies
  const procedure = editorProcedure.use(({ ctx: { user }, next }) =>
    next({
      ctx: {
        editor: { database, clock, editorId: user.id },
        buildView: ({ resource }: { resource: EditableResource }) =>
          buildEditorView(dependencies, resource, user.sessionId),
      },
    }),
  )

  return createRouter({
    queue: procedure
      .input(queueInput)
      .query(({ input }) => listQueue(database, input)),
    counts: procedure.query(() => countWaitingWork(database)),
    get: procedure
      .input(idInput)
      .query(async ({ ctx, input }) =>
        ctx.buildView({ resource: await loadEditable(database, input) }),
      ),
    /** Names the published targets of a form's links. A mutation, because the paths would overflow a URL. */
    resolvePaths: procedure
      .input(z.object({ paths: z.array(pathSchema).max(3000) }))
      .mutation(({ input }) => findSummariesByPaths(database, input.paths)),
    preview: procedure
      .input(saveInput)
      .mutation(({ ctx, input }) => previewResource(ctx.editor, input)),
    save: procedure
      .input(saveInput)
      .mutation(({ ctx, input }) =>
        saveResource(ctx.editor, input).then(ctx.buildView),
      ),
    unpublish: procedure
      .input(versionedIdInput)
      .mutation(({ ctx, input }) =>
        unpublishResource(ctx.editor, input).then(ctx.buildView),
      ),
    closeReview: procedure
      .input(versionedIdInput)
      .mutation(({ ctx, input }) =>
        closeReview(ctx.editor, input).then(ctx.buildView),
      ),
    restore: procedure
      .input(restoreInput)
      .mutation(({ ctx, input }) =>
        restoreChange(ctx.editor, input).then(ctx.buildView),
      ),
    deleteDraft: procedure
      .input(versionedIdInput)
      .mutation(({ ctx, input }) => deleteDraft(ctx.editor, input)),
    publish: procedure
      .input(publishBatchInput)
      .mutation(({ ctx, input }) => publishBatch(ctx.editor, input)),
    uploads: procedure.query(() => listUploads(database)),
    acceptUpload: procedure
      .input(idInput)
      .mutation(({ input }) => acceptUpload(database, input.id)),
    publishUpload: procedure
      .input(publishUploadInput)
      .mutation(({ ctx, input }) =>
        requestUploadPublication(ctx.editor, input),
      ),
    dismissUpload: procedure
      .input(idInput)
      .mutation(({ input }) => deleteUpload(database, input.id)),
  })
}
