import {
  deadlineFieldsSchema,
  deadlineIdInput,
  deadlineRevisionInput,
  extendDeadlineInput,
  filerProfileSchema,
  removeExtensionInput,
  restoreDeadlineInput,
  updateDeadlineInput,
} from '@kardhara/core/deadlines/deadline-inputs.ts'
import { matchesProfile } from '@kardhara/core/deadlines/deadline.ts'
import {
  createRouter,
  editorProcedure,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { formatCalendarFile } from './calendar-export.ts'
import {
  createDeadline,
  extendDeadline,
  getDeadlineForEditor,
  removeDeadline,
  removeExtension,
  restoreDeadline,
  updateDeadline,
} from './deadline-edit-service.ts'
import {
  listDeadlines,
  listUpcomingDeadlines,
  publishStandardCalendar,
} from './deadline-service.ts'
import { hasStandardDeadlines } from './deadline-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createDeadlineRouter(dependencies: Dependencies) {
  const { database, clock, settings } = dependencies
  const editProcedure = editorProcedure.use(({ ctx, next }) =>
    next({ ctx: { edit: { database, clock, editorId: ctx.user.id } } }),
  )

  return createRouter({
    // It takes no input and clients work out what is upcoming, so a saved reply stays right offline.
    list: publicProcedure.query(() => listDeadlines(dependencies)),

    exportCalendar: publicProcedure
      .input(filerProfileSchema)
      .query(async ({ input }) => {
        const deadlines = await listUpcomingDeadlines(dependencies)
        const matching = deadlines.filter((deadline) =>
          matchesProfile(deadline, input),
        )
        return { text: formatCalendarFile(matching, settings.PUBLIC_URL) }
      }),

    listForEditor: editorProcedure.query(async () => ({
      deadlines: await listDeadlines(dependencies, { includesRemoved: true }),
      isStandardCalendarPublished: await hasStandardDeadlines(database),
    })),

    getForEditor: editorProcedure
      .input(deadlineIdInput)
      .query(({ input }) => getDeadlineForEditor(database, input.id)),

    publishStandardCalendar: editorProcedure.mutation(() =>
      publishStandardCalendar(dependencies),
    ),

    create: editProcedure
      .input(deadlineFieldsSchema)
      .mutation(({ ctx, input }) => createDeadline(ctx.edit, input)),

    update: editProcedure
      .input(updateDeadlineInput)
      .mutation(({ ctx, input }) => updateDeadline(ctx.edit, input)),

    extend: editProcedure
      .input(extendDeadlineInput)
      .mutation(({ ctx, input }) => extendDeadline(ctx.edit, input)),

    removeExtension: editProcedure
      .input(removeExtensionInput)
      .mutation(({ ctx, input }) => removeExtension(ctx.edit, input)),

    remove: editProcedure
      .input(deadlineRevisionInput)
      .mutation(({ ctx, input }) => removeDeadline(ctx.edit, input)),

    restore: editProcedure
      .input(restoreDeadlineInput)
      .mutation(({ ctx, input }) => restoreDeadline(ctx.edit, input)),
  })
}
