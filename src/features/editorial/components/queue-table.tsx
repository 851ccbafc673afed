import { useTranslation } from 'react-i18next'
import { buildEditorPath } from '@kardhara/client/editorial/editor-paths.ts'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Table } from '#/components/ui/table.tsx'
import type {
  BatchPublishing,
  QueueItem,
} from '@kardhara/client/editorial/use-editor-queue.ts'

function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string
  isChecked: boolean
  onChange: () => void
}) {
  return (
    <label className="-m-3 flex size-11 items-center justify-center">
      <input
        type="checkbox"
        aria-label={label}
        checked={isChecked}
        onChange={onChange}
        className="size-4 accent-accent"
      />
    </label>
  )
}

/** Rows can be selected when `batch` is given. */
export function QueueTable({
  items,
  batch,
}: {
  items: Array<QueueItem>
  batch?: BatchPublishing
}) {
  const { t } = useTranslation('editorial')
  const areAllSelected = items.every((item) => batch?.isSelected(item))
  return (
    <Table label={t('title')}>
      <thead>
        <tr>
          {batch && (
            <td className="w-10">
              <Checkbox
                label={t('queue.selectAll')}
                isChecked={areAllSelected}
                onChange={() => batch.selectItems(areAllSelected ? [] : items)}
              />
            </td>
          )}
          <th>{t('queue.item')}</th>
          <th>{t('fields.status')}</th>
          <th className="max-sm:hidden">{t('queue.lastEdit')}</th>
        </tr>
      </thead>
      <tbody>
        {items.map((item) => (
          <tr key={item.id}>
            {batch && (
              <td>
                <Checkbox
                  label={t('queue.select', { title: item.title })}
                  isChecked={batch.isSelected(item)}
                  onChange={() => batch.toggleItem(item)}
                />
              </td>
            )}
            <td className="w-full">
              <p className="text-xs font-medium text-muted">
                {formatResourceHeading(item)}
              </p>
              <PathLink
                path={buildEditorPath(item)}
                className="line-clamp-2 font-medium hover:underline"
              >
                {item.title}
              </PathLink>
              {item.reviewReason && (
                <p className="text-warning">{item.reviewReason}</p>
              )}
            </td>
            <td className="whitespace-nowrap">
              {item.hasPendingImport ? (
                <Badge tone="warning">{t('queue.pendingImport')}</Badge>
              ) : (
                <StatusBadge status={item.displayStatus} />
              )}
            </td>
            <td className="whitespace-nowrap text-muted max-sm:hidden">
              {formatTimestamp(item.updatedAt)}
            </td>
          </tr>
        ))}
      </tbody>
    </Table>
  )
}
