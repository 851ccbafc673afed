import {
  listEditorEmails,
  listUnreportedItems,
  updateItems,
} from './watcher-item-store.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { WatcherItem } from './watcher-item-store.ts'

const MAX_LISTED_ITEM_COUNT = 40

function formatItem({ record, reason }: WatcherItem): string {
  const line = `- ${record.number}: ${record.subject}`
  return reason ? `${line}\n  ${reason}` : line
}

function formatSection(
  heading: string,
  items: Array<WatcherItem>,
): Array<string> {
  if (items.length === 0) return []
  const lines = items.slice(0, MAX_LISTED_ITEM_COUNT).map(formatItem)
  if (items.length > lines.length)
    lines.push(`- and ${items.length - lines.length} more`)
  return [[heading, ...lines].join('\n')]
}

/** Mails every editor one summary of the documents handled since the last one. */
export async function reportToEditors({
  database,
  mailer,
  settings,
  logger,
}: Pick<
  Dependencies,
  'database' | 'mailer' | 'settings' | 'logger'
>): Promise<void> {
  const items = await listUnreportedItems(database)
  if (items.length === 0) return
  const subject = `New on CBIC's portal: ${items.length} ${items.length === 1 ? 'document' : 'documents'} to review`
  const text = [
    ...formatSection(
      'Imported as drafts:',
      items.filter(({ state }) => state === 'imported'),
    ),
    ...formatSection(
      'Not imported. Please add these yourself:',
      items.filter(({ state }) => state === 'failed'),
    ),
    `Open the queue: ${settings.PUBLIC_URL}/editor`,
  ].join('\n\n')

  const emails = await listEditorEmails(database)
  const results = await Promise.allSettled(
    emails.map((to) => mailer.send({ to, subject, text })),
  )
  const failureCount = results.filter(
    ({ status }) => status === 'rejected',
  ).length
  if (failureCount > 0)
    logger.warn(
      { failureCount },
      "The watcher's summary did not reach every editor",
    )
  // If nobody was told, the next poll tries again.
  if (failureCount < emails.length) {
    await updateItems(
      database,
      items.map(({ key }) => key),
      { isReported: true },
    )
  }
}
