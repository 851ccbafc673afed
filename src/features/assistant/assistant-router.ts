import { z } from 'zod'
import {
  answerReportInput,
  askInput,
  citationCheckInput,
} from '@kardhara/core/assistant/assistant-inputs.ts'
import { pageSchema } from '@kardhara/core/library/library-inputs.ts'
import {
  createRouter,
  deviceProcedure,
  editorProcedure,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { createCitationChecker } from './citation-check-service.ts'
import { createConversationService } from './conversation-service.ts'
import { deleteExchanges } from './exchange-store.ts'
import { listAnswerReports, reportAnswer } from './report-service.ts'
import { deleteReport } from './report-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createAssistantRouter(dependencies: Dependencies) {
  const { database } = dependencies
  const conversations = createConversationService(dependencies)
  const checkCitations = createCitationChecker(database)

  return createRouter({
    ask: deviceProcedure
      .input(askInput)
      .mutation(({ ctx, input }) => conversations.askQuestion(ctx, input)),
    history: deviceProcedure.query(({ ctx }) =>
      conversations.getConversation(ctx.deviceId),
    ),
    clear: deviceProcedure.mutation(({ ctx }) =>
      deleteExchanges(database, ctx.deviceId),
    ),
    report: deviceProcedure
      .input(answerReportInput)
      .mutation(({ ctx, input }) =>
        reportAnswer(dependencies, ctx.deviceId, input),
      ),
    listReports: editorProcedure
      .input(z.object({ page: pageSchema }))
      .query(({ input }) => listAnswerReports(database, input.page)),
    resolveReport: editorProcedure
      .input(z.object({ id: z.uuid() }))
      .mutation(({ input }) => deleteReport(database, input.id)),
    // A mutation, so that the text travels in a request body and never in a URL.
    checkCitations: publicProcedure
      .input(citationCheckInput)
      .mutation(({ input }) => checkCitations(input.text)),
  })
}
