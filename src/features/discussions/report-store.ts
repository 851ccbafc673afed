import { and, count, eq, isNull, min, sql } from 'drizzle-orm'
import { PAGE_SIZE } from '@kardhara/core/library/resource.ts'
import { buildPage, getPageOffset } from '#/db/paging.ts'
import { users } from '#/db/schema/account.ts'
import { discussions, postReports, replies } from '#/db/schema/discussions.ts'
import { authorColumns } from './member-store.ts'
import type { PostReference } from '@kardhara/core/discussions/discussion-inputs.ts'
import type { ReportReason } from '@kardhara/core/discussions/discussion.ts'
import type { Database } from '#/db/database.ts'

/** A member's second report of the same post is ignored. */
export async function insertReport(
  database: Database,
  report: typeof postReports.$inferInsert,
) {
  await database.insert(postReports).values(report).onConflictDoNothing()
}

export async function deleteReports(
  database: Database,
  { discussionId, replyId }: PostReference,
) {
  await database
    .delete(postReports)
    .where(
      and(
        eq(postReports.discussionId, discussionId),
        replyId
          ? eq(postReports.replyId, replyId)
          : isNull(postReports.replyId),
      ),
    )
}

export async function countReportedPosts(database: Database): Promise<number> {
  const { discussionId, replyId } = postReports
  return database.$count(
    database
      .selectDistinct({ discussionId, replyId })
      .from(postReports)
      .as('reported_posts'),
  )
}

/** Lists each reported post once, longest waiting first. */
export async function listReportedPosts(database: Database, page: number) {
  const rows = await database
    .select({
      discussionId: postReports.discussionId,
      replyId: postReports.replyId,
      author: authorColumns,
      isAuthorSuspended: sql<boolean>`${users.suspendedAt} is not null`,
      isDeleted: sql<boolean>`coalesce(${replies.deleted}, ${discussions.deleted})`,
      reportedText: sql<string>`(array_agg(${postReports.reportedText} order by ${postReports.createdAt} desc))[1]`,
      reasons: sql<
        Array<ReportReason>
      >`array_agg(distinct ${postReports.reason})`,
      reportCount: count(),
      firstReportedAt: sql`min(${postReports.createdAt})`.mapWith(
        postReports.createdAt,
      ),
    })
    .from(postReports)
    .innerJoin(users, eq(users.id, postReports.authorId))
    .innerJoin(discussions, eq(discussions.id, postReports.discussionId))
    .leftJoin(replies, eq(replies.id, postReports.replyId))
    .groupBy(
      postReports.discussionId,
      postReports.replyId,
      users.id,
      discussions.id,
      replies.id,
    )
    .orderBy(
      min(postReports.createdAt),
      postReports.discussionId,
      postReports.replyId,
    )
    .limit(PAGE_SIZE)
    .offset(getPageOffset(page))

  const items = rows.map(({ firstReportedAt, ...post }) => ({
    ...post,
    firstReportedAt: firstReportedAt.toISOString(),
  }))
  return buildPage(items, await countReportedPosts(database), page)
}
