import { z } from 'zod'
import {
  createRouter,
  editorProcedure,
} from '#/integrations/trpc/procedures.ts'
import { getWatcherStatus, requestPoll } from './watcher-service.ts'
import type { Dependencies } from '#/dependencies.ts'

const pollInput = z.object({
  backfillYear: z.number().int().min(2017).max(2100).optional(),
})

export function createWatcherRouter(dependencies: Dependencies) {
  return createRouter({
    status: editorProcedure.query(() => getWatcherStatus(dependencies)),
    requestPoll: editorProcedure
      .input(pollInput)
      .mutation(({ input }) => requestPoll(dependencies, input.backfillYear)),
  })
}
