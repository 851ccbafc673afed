import {
  blockInput,
  discussionIdInput,
  discussionInput,
  discussionListInput,
  pageInput,
  postReferenceInput,
  replyInput,
  replyListInput,
  reportInput,
  suspensionInput,
  voteInput,
} from '@kardhara/core/discussions/discussion-inputs.ts'
import { createDiscussionsError } from '@kardhara/core/discussions/discussions-errors.ts'
import { createActionLimiter } from '#/integrations/rate-limits/action-limiter.ts'
import {
  createRouter,
  editorProcedure,
  memberProcedure,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { listBlockedMembers, listSuspendedMembers } from './member-store.ts'
import {
  listDiscussions,
  listReplies,
  readDiscussion,
} from './discussion-read-service.ts'
import {
  deleteOwnPost,
  removePost,
  reportPost,
  setBlocked,
  setSuspended,
} from './moderation-service.ts'
import { castVote, saveDiscussion, saveReply } from './post-service.ts'
import { deleteReports, listReportedPosts } from './report-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { ActionLimit } from '#/integrations/rate-limits/action-limiter.ts'

const viewerProcedure = publicProcedure.use(async ({ ctx, next }) =>
  next({ ctx: { viewerId: (await ctx.getUser())?.id ?? null } }),
)

function createLimitedProcedure({ pool }: Dependencies, limit: ActionLimit) {
  const limiter = createActionLimiter(pool, limit)
  return memberProcedure.use(async ({ ctx, next }) => {
    await limiter.consume(ctx.user.id)
    return next()
  })
}

export function createDiscussionRouter(dependencies: Dependencies) {
  const { database } = dependencies
  const postProcedure = createLimitedProcedure(dependencies, {
    name: 'posts',
    maxCount: 20,
    windowMinutes: 30,
    createError: (...details) =>
      createDiscussionsError('tooManyPosts', ...details),
  })
  const reportProcedure = createLimitedProcedure(dependencies, {
    name: 'reports',
    maxCount: 20,
    windowMinutes: 60,
    createError: (...details) =>
      createDiscussionsError('tooManyReports', ...details),
  })

  return createRouter({
    list: viewerProcedure
      .input(discussionListInput)
      .query(({ ctx, input }) =>
        listDiscussions(database, input, ctx.viewerId),
      ),
    get: viewerProcedure
      .input(discussionIdInput)
      .query(({ ctx, input }) =>
        readDiscussion(database, input.discussionId, ctx.viewerId),
      ),
    replies: viewerProcedure
      .input(replyListInput)
      .query(({ ctx, input }) => listReplies(database, input, ctx.viewerId)),

    save: postProcedure
      .input(discussionInput)
      .mutation(({ ctx, input }) =>
        saveDiscussion(dependencies, ctx.user.id, input),
      ),
    saveReply: postProcedure
      .input(replyInput)
      .mutation(({ ctx, input }) =>
        saveReply(dependencies, ctx.user.id, input),
      ),
    vote: memberProcedure
      .input(voteInput)
      .mutation(({ ctx, input }) => castVote(dependencies, ctx.user.id, input)),
    deletePost: memberProcedure
      .input(postReferenceInput)
      .mutation(({ ctx, input }) =>
        deleteOwnPost(database, ctx.user.id, input),
      ),
    report: reportProcedure
      .input(reportInput)
      .mutation(({ ctx, input }) =>
        reportPost(dependencies, ctx.user.id, input),
      ),
    blockedMembers: memberProcedure.query(({ ctx }) =>
      listBlockedMembers(database, ctx.user.id),
    ),
    setBlocked: memberProcedure
      .input(blockInput)
      .mutation(({ ctx, input }) => setBlocked(database, ctx.user.id, input)),

    reportedPosts: editorProcedure
      .input(pageInput)
      .query(({ input }) => listReportedPosts(database, input.page)),
    dismissReports: editorProcedure
      .input(postReferenceInput)
      .mutation(({ input }) => deleteReports(database, input)),
    removePost: editorProcedure
      .input(postReferenceInput)
      .mutation(({ ctx, input }) =>
        removePost(dependencies, ctx.user.id, input),
      ),
    suspendedMembers: editorProcedure.query(() =>
      listSuspendedMembers(database),
    ),
    setSuspended: editorProcedure
      .input(suspensionInput)
      .mutation(({ ctx, input }) =>
        setSuspended(dependencies, ctx.user.id, input),
      ),
  })
}
