import { useTranslation } from 'react-i18next'
import { useCaseList } from '@kardhara/client/cases/use-case-list.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Table } from '#/components/ui/table.tsx'
import { ResourceListPage } from '#/features/lists/components/resource-list-page.tsx'
import { useListAddress } from '#/features/lists/components/use-list-address.ts'

export function CaseListPage() {
  const { t } = useTranslation(['lists', 'common'])
  return (
    <ResourceListPage list={useCaseList(useListAddress())}>
      {(decisions) => (
        <Table label={t('common:typePlural.case_law')} className="list-table">
          <thead>
            <tr>
              <th>{t('column.parties')}</th>
              <th className="w-[28%]">{t('column.forum')}</th>
              <th className="w-30">{t('column.decided')}</th>
              <th className="w-48">{t('filter.category.label')}</th>
            </tr>
          </thead>
          <tbody>
            {decisions.map((decision) => (
              <tr key={decision.id}>
                <td>
                  <PathLink
                    path={decision.path}
                    className="line-clamp-3 font-medium"
                  >
                    {decision.title}
                  </PathLink>
                  <span className="mt-0.5 line-clamp-1 text-xs text-muted">
                    {decision.number}
                  </span>
                </td>
                <td>{decision.forum}</td>
                <td className="whitespace-nowrap text-muted">
                  {decision.issuedOn
                    ? formatDate(decision.issuedOn)
                    : t('undated')}
                </td>
                <td>
                  <span className="flex flex-wrap gap-1.5">
                    <Badge>
                      {t(`common:caseCategory.${decision.category}`)}
                    </Badge>
                    {decision.hasAppeal && (
                      <Badge tone="accent">{t('hasAppeal')}</Badge>
                    )}
                    <StatusBadge status={decision.displayStatus} />
                  </span>
                </td>
              </tr>
            ))}
          </tbody>
        </Table>
      )}
    </ResourceListPage>
  )
}
