import { CalendarClock, Plus } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import {
  NEW_DEADLINE_PATH,
  useDeadlineListEditor,
} from '@kardhara/client/deadlines/use-deadline-list-editor.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { SearchInput } from '#/components/ui/input.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { Table } from '#/components/ui/table.tsx'
import { EditorFrame } from '#/features/editorial/components/editor-frame.tsx'

function DeadlineTable() {
  const { t } = useTranslation('deadlines')
  const list = useDeadlineListEditor()
  const publishButton = (
    <Button
      isLoading={list.isPublishing}
      onClick={list.publishStandardCalendar}
    >
      {t('editor.standard.publish')}
    </Button>
  )
  return (
    <>
      {list.canPublishStandardCalendar && (
        <Notice
          tone="accent"
          title={t('editor.standard.title')}
          action={publishButton}
        >
          {t('editor.standard.body')}
        </Notice>
      )}
      <div className="flex flex-wrap items-center gap-3">
        <SearchInput
          label={t('editor.search')}
          value={list.searchText}
          onChange={(event) => list.setSearchText(event.target.value)}
          className="grow"
        />
        <Chips {...list.timeRangeChoice} />
      </div>
      <ScreenStateView
        state={list.state}
        empty={<EmptyState icon={CalendarClock} title={list.emptyTitle} />}
      >
        {(rows) => (
          <Table label={t('title')}>
            <thead>
              <tr>
                <th>{t('editor.fields.originalDueOn')}</th>
                <th>{t('editor.fields.form')}</th>
                <th>{t('editor.fields.appliesTo')}</th>
              </tr>
            </thead>
            <tbody>
              {rows.map((row) => (
                <tr key={row.id}>
                  <td className="whitespace-nowrap">{row.dateLabel}</td>
                  <td className="min-w-56">
                    <PathLink path={row.editorPath} className="link mr-2">
                      {row.name}
                    </PathLink>
                    {row.badge && (
                      <Badge tone={row.badge.tone}>{row.badge.label}</Badge>
                    )}
                  </td>
                  <td className="min-w-56 text-muted">{row.appliesTo}</td>
                </tr>
              ))}
            </tbody>
          </Table>
        )}
      </ScreenStateView>
    </>
  )
}

export function DeadlineListEditorPage() {
  const { t } = useTranslation('deadlines')
  const newButton = (
    <ButtonLink path={NEW_DEADLINE_PATH} icon={Plus}>
      {t('editor.new')}
    </ButtonLink>
  )
  return (
    <EditorFrame section="deadlines" actions={newButton}>
      <DeadlineTable />
    </EditorFrame>
  )
}
