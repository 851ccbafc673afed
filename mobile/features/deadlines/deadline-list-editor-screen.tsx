import {
  NEW_DEADLINE_PATH,
  useDeadlineListEditor,
} from '@kardhara/client/deadlines/use-deadline-list-editor.ts'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { FloatingButton } from '@/components/ui/floating-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EditorFrame } from '@/features/editorial/editor-frame.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { DeadlineHeading } from './deadline-card.tsx'

function DeadlineList() {
  const { t } = useTranslation('deadlines')
  const list = useDeadlineListEditor()
  return (
    <PagedList
      state={list.state}
      getKey={(row) => row.id}
      empty={<EmptyState icon={CalendarClock} title={list.emptyTitle} />}
      header={
        <>
          {list.canPublishStandardCalendar && (
            <Notice
              tone="accent"
              title={t('editor.standard.title')}
              message={t('editor.standard.body')}
            >
              <Button
                size="compact"
                className="mt-2"
                label={t('editor.standard.publish')}
                isPending={list.isPublishing}
                onPress={list.publishStandardCalendar}
              />
            </Notice>
          )}
          <SearchField
            label={t('editor.search')}
            value={list.searchText}
            onChangeText={list.setSearchText}
          />
          <Chips {...list.timeRangeChoice} />
        </>
      }
      renderItem={(row) => (
        <Card className="p-3" onPress={() => openPath(row.editorPath)}>
          <DeadlineHeading row={row}>
            <Text variant="caption">{row.appliesTo}</Text>
            {row.badge && <Badge {...row.badge} className="mt-1 self-start" />}
          </DeadlineHeading>
        </Card>
      )}
    />
  )
}

export function DeadlineListEditorScreen() {
  const { t } = useTranslation('deadlines')
  return (
    <EditorFrame
      section="deadlines"
      isScrollable={false}
      floatingButton={
        <FloatingButton
          icon={Plus}
          label={t('editor.new')}
          onPress={() => openPath(NEW_DEADLINE_PATH)}
        />
      }
    >
      <DeadlineList />
    </EditorFrame>
  )
}
