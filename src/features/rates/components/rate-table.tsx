import { useTranslation } from 'react-i18next'
import { buildEntryCards } from '@kardhara/client/rates/entry-cards.ts'
import { MAX_RATE_QUERY_LENGTH } from '@kardhara/client/rates/use-rate-lookup.ts'
import { useRateTable } from '@kardhara/client/rates/use-rate-table.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { Pagination } from '#/components/ui/pagination.tsx'
import { Select } from '#/components/ui/select.tsx'
import { Table } from '#/components/ui/table.tsx'
import { NoteList } from './entry-card.tsx'
import { ExpandableText } from './expandable-text.tsx'
import { RateDateField } from './rate-date-field.tsx'
import { RateNotices } from './rate-notices.tsx'
import { SourceLinks } from './source-links.tsx'
import type { EntryCard } from '@kardhara/client/rates/entry-cards.ts'

function EntryRow({ card }: { card: EntryCard }) {
  return (
    <tr className="align-top">
      <td>
        <div className="flex flex-col gap-1.5">
          {card.codes && <p className="font-mono text-xs">{card.codes}</p>}
          <p className="order-last text-xs text-muted">
            {card.reference} <SourceLinks links={card.sources.slice(1)} />
          </p>
          <ExpandableText text={card.description} />
          <NoteList notes={card.terms} />
        </div>
      </td>
      <td className="w-28 text-right font-semibold text-rate tabular-nums">
        {card.rate}
      </td>
    </tr>
  )
}

export function RateTable({ path }: { path: string }) {
  const { t } = useTranslation('rates')
  const table = useRateTable(path)
  const { label: versionLabel, ...versionProps } = table.versionFilter

  return (
    <>
      <div className="flex flex-wrap items-end gap-3">
        <RateDateField date={table.date} />
        <Select aria-label={versionLabel} {...versionProps} />
        <SearchInput
          label={t('table.query')}
          className="grow basis-48"
          maxLength={MAX_RATE_QUERY_LENGTH}
          value={table.text}
          onChange={(event) => table.setText(event.target.value)}
        />
      </div>
      <RateNotices notices={table.notices} />
      <p role="status" className="text-muted">
        {table.summary}
      </p>
      <ScreenStateView
        state={table.state}
        empty={<EmptyState title={t('table.empty')} />}
      >
        {({ items, nextPage, totalCount }) => (
          <>
            <Table label={t('table.title')}>
              <thead>
                <tr>
                  <th scope="col">{t('table.entry')}</th>
                  <th scope="col" className="text-right">
                    {t('table.rate')}
                  </th>
                </tr>
              </thead>
              <tbody>
                {buildEntryCards(t, items).map((card) => (
                  <EntryRow key={card.id} card={card} />
                ))}
              </tbody>
            </Table>
            <Pagination
              page={table.page}
              hasNextPage={nextPage !== null}
              totalCount={totalCount}
              onChange={table.setPage}
            />
          </>
        )}
      </ScreenStateView>
    </>
  )
}
