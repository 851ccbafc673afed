import { Percent, Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useRateOverview } from '@kardhara/client/rates/editing/use-rate-overview.ts'
import {
  NEW_VERSION_PATH,
  useVersionList,
} from '@kardhara/client/rates/editing/use-version-list.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { Table } from '#/components/ui/table.tsx'
import { EditorFrame } from '#/features/editorial/components/editor-frame.tsx'
import { InstructionList } from './instruction-list.tsx'

function RateOverview() {
  const { t } = useTranslation('rateEditor')
  const { state, confirmation } = useRateOverview()
  return (
    <ScreenStateView state={state}>
      {({ checkedTitle, markChecked, waitingCards, settledCards }) => (
        <>
          <Notice
            title={checkedTitle}
            action={
              markChecked && (
                <Button variant="secondary" onClick={markChecked}>
                  {t('checked.advance')}
                </Button>
              )
            }
          >
            {t('checked.explanation')}
          </Notice>
          {waitingCards.length > 0 && (
            <Section title={t('instructions.waiting')}>
              <InstructionList cards={waitingCards} isLinked />
            </Section>
          )}
          {settledCards.length > 0 && (
            <Disclosure
              summary={t('instructions.settled', {
                count: settledCards.length,
              })}
            >
              <InstructionList cards={settledCards} isLinked />
            </Disclosure>
          )}
          <ConfirmationDialog {...confirmation} />
        </>
      )}
    </ScreenStateView>
  )
}

function VersionTable() {
  const { t } = useTranslation('rateEditor')
  const { pages, ...list } = useVersionList()
  return (
    <Section title={t('versions.title')}>
      <SearchInput
        label={t('versions.search')}
        maxLength={300}
        value={list.searchText}
        onChange={(event) => list.setSearchText(event.target.value)}
      />
      <ScreenStateView
        state={pages.state}
        empty={
          <EmptyState
            icon={Percent}
            title={list.emptyTitle}
            description={list.emptyMessage}
          />
        }
      >
        {(rows) => (
          <Table label={t('versions.title')}>
            <thead>
              <tr>
                <th>{t('versions.columns.code')}</th>
                <th>{t('fields.description')}</th>
                <th>{t('versions.columns.rate')}</th>
                <th>{t('versions.columns.period')}</th>
              </tr>
            </thead>
            <tbody>
              {rows.map((row) => (
                <tr key={row.id}>
                  <td className="max-w-40 font-mono">{row.codes}</td>
                  <td className="min-w-64">
                    <PathLink path={row.path} className="link line-clamp-2">
                      {row.description}
                    </PathLink>
                    <p className="mt-1 text-xs text-muted">
                      {row.source}{' '}
                      {row.badge && (
                        <Badge tone={row.badge.tone}>{row.badge.label}</Badge>
                      )}
                    </p>
                  </td>
                  <td className="max-w-40 font-semibold text-rate">
                    {row.rate}
                  </td>
                  <td className="whitespace-nowrap">{row.period}</td>
                </tr>
              ))}
            </tbody>
          </Table>
        )}
      </ScreenStateView>
      <ShowMore {...pages} />
    </Section>
  )
}

export function RateListEditorPage() {
  const { t } = useTranslation('rateEditor')
  return (
    <EditorFrame
      section="rates"
      actions={
        <ButtonLink path={NEW_VERSION_PATH} icon={Plus}>
          {t('versions.new')}
        </ButtonLink>
      }
    >
      <RateOverview />
      <VersionTable />
    </EditorFrame>
  )
}
