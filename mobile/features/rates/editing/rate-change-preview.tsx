import { useChangePreview } from '@kardhara/client/rates/editing/use-change-preview.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { RowGroup } from '@/components/data/list-row.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ChangeRow } from '../rate-history.tsx'
import { InstructionList } from './instruction-list.tsx'
import type { ChangePreviewProps } from '@kardhara/client/rates/editing/use-change-preview.ts'

export function RateChangePreview(props: ChangePreviewProps) {
  const { t } = useTranslation(['rateEditor', 'common'])
  const { state, paging, summary, groups, unappliedCards } =
    useChangePreview(props)
  if (state.status !== 'ready') return <StatePlaceholder state={state} />
  return (
    <View className="gap-3">
      {unappliedCards.length > 0 && (
        <>
          <Notice
            tone="warning"
            title={t('preview.unapplied', { count: unappliedCards.length })}
            message={t('preview.unappliedMessage')}
          />
          <InstructionList cards={unappliedCards} />
        </>
      )}
      <Text variant="heading">{summary}</Text>
      {groups.map(({ title, changes }) => (
        <View key={title} className="gap-1.5">
          <Text variant="caption">{title}</Text>
          <RowGroup>
            {changes.map((change, index) => (
              <ChangeRow key={index} change={change} />
            ))}
          </RowGroup>
        </View>
      ))}
      {paging.loadMoreError ? (
        <Notice role="alert" tone="danger" message={paging.loadMoreError} />
      ) : null}
      {paging.hasMore && (
        <Button
          variant="secondary"
          label={t('common:actions.showMore')}
          isPending={paging.isLoadingMore}
          onPress={paging.loadMore}
        />
      )}
    </View>
  )
}
