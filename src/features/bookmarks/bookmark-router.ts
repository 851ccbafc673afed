import { bookmarkSyncInput } from '@kardhara/core/bookmarks/bookmark-inputs.ts'
import {
  createRouter,
  memberProcedure,
} from '#/integrations/trpc/procedures.ts'
import { listBookmarkEntries, saveBookmarkChanges } from './bookmark-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createBookmarkRouter({ database }: Dependencies) {
  return createRouter({
    /** Idempotent. Returns all of the member's entries, removals included. */
    sync: memberProcedure
      .input(bookmarkSyncInput)
      .mutation(async ({ ctx, input }) => {
        await saveBookmarkChanges(
          database,
          { userId: ctx.user.id, deviceId: ctx.deviceId },
          input.changes,
        )
        return listBookmarkEntries(database, ctx.user.id)
      }),
  })
}
