import { useTranslation } from 'react-i18next'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { Table } from '#/components/ui/table.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

export function DocumentTable({
  label,
  documents,
}: {
  label: string
  documents: Array<ResourceSummary>
}) {
  const { t } = useTranslation('lists', { keyPrefix: 'column' })
  return (
    <Table label={label} className="list-table">
      <thead>
        <tr>
          <th className="w-[23%]">{t('number')}</th>
          <th>{t('subject')}</th>
          <th className="w-30">{t('date')}</th>
          <th className="w-40">{t('status')}</th>
        </tr>
      </thead>
      <tbody>
        {documents.map(
          ({ id, path, number, title, issuedOn, displayStatus }) => (
            <tr key={id}>
              <td className="font-medium">{number}</td>
              <td>
                <PathLink path={path} className="line-clamp-3">
                  {title}
                </PathLink>
              </td>
              <td className="whitespace-nowrap text-muted">
                {issuedOn && formatDate(issuedOn)}
              </td>
              <td className="whitespace-nowrap">
                <StatusBadge status={displayStatus} />
              </td>
            </tr>
          ),
        )}
      </tbody>
    </Table>
  )
}
