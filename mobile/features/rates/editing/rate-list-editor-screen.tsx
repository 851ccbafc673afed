import { useRateOverview } from '@kardhara/client/rates/editing/use-rate-overview.ts'
import {
  NEW_VERSION_PATH,
  useVersionList,
} from '@kardhara/client/rates/editing/use-version-list.ts'
import Percent from 'lucide-react-native/icons/percent'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { FloatingButton } from '@/components/ui/floating-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { SearchField } from '@/components/ui/search-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EditorFrame } from '@/features/editorial/editor-frame.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { InstructionList } from './instruction-list.tsx'

function RateOverview() {
  const { t } = useTranslation('rateEditor')
  const { state, confirmation } = useRateOverview()
  return (
    <ScreenStateView state={state}>
      {({ checkedTitle, markChecked, waitingCards, settledCards }) => (
        <>
          <Notice title={checkedTitle} message={t('checked.explanation')}>
            {markChecked && (
              <Button
                variant="secondary"
                size="compact"
                className="mt-2"
                label={t('checked.advance')}
                onPress={markChecked}
              />
            )}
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
          <ConfirmationSheet {...confirmation} />
        </>
      )}
    </ScreenStateView>
  )
}

function VersionList() {
  const { t } = useTranslation('rateEditor')
  const list = useVersionList()
  return (
    <PagedList
      {...list.pages}
      getKey={(row) => row.id}
      empty={
        <EmptyState
          icon={Percent}
          title={list.emptyTitle}
          message={list.emptyMessage}
        />
      }
      header={
        <View className="gap-4">
          <RateOverview />
          <Section title={t('versions.title')}>
            <SearchField
              label={t('versions.search')}
              value={list.searchText}
              onChangeText={list.setSearchText}
            />
          </Section>
        </View>
      }
      renderItem={(row) => (
        <Card className="gap-1" onPress={() => openPath(row.path)}>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text className="shrink font-semibold text-rate">{row.rate}</Text>
            <Text variant="code" numberOfLines={1} className="shrink">
              {row.codes}
            </Text>
          </View>
          <Text numberOfLines={2}>{row.description}</Text>
          <Text variant="caption">{row.period}</Text>
          <Text variant="caption">{row.source}</Text>
          {row.badge && <Badge {...row.badge} className="mt-1 self-start" />}
        </Card>
      )}
    />
  )
}

export function RateListEditorScreen() {
  const { t } = useTranslation('rateEditor')
  const newButton = (
    <FloatingButton
      icon={Plus}
      label={t('versions.new')}
      onPress={() => openPath(NEW_VERSION_PATH)}
    />
  )
  return (
    <EditorFrame
      section="rates"
      isScrollable={false}
      floatingButton={newButton}
    >
      <VersionList />
    </EditorFrame>
  )
}
