import { usePlatform } from '@kardhara/client/app-context.ts'
import { useWatcherStatus } from '@kardhara/client/watcher/use-watcher-status.ts'
import Radar from 'lucide-react-native/icons/radar'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { Button } from '@/components/ui/button.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { Disclosure } from '@/components/ui/disclosure.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { SelectField } from '@/components/ui/select.tsx'
import { Text } from '@/components/ui/text.tsx'

export function WatcherStatus() {
  const { t } = useTranslation('watcher')
  const { openUrl } = usePlatform()
  const watcher = useWatcherStatus()
  if (!watcher) return null
  if (!watcher.isEnabled)
    return <Notice icon={Radar} message={watcher.progressText} />

  return (
    <Notice tone={watcher.tone} icon={Radar} title={t('title')}>
      {watcher.failureText ? (
        <Text className="font-medium text-sm">{watcher.failureText}</Text>
      ) : null}
      <Text className="text-sm">{watcher.progressText}</Text>
      {watcher.failedItems.length > 0 && (
        <Disclosure
          summary={t('failed', { count: watcher.failedItems.length })}
          summaryClassName="text-sm"
        >
          <RowGroup>
            {watcher.failedItems.map((item) => (
              <ListRow
                key={item.key}
                title={item.number ?? item.title}
                subtitle={item.reason ?? undefined}
                onPress={() => void openUrl(item.officialUrl)}
              />
            ))}
          </RowGroup>
        </Disclosure>
      )}
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          label={t('checkNow')}
          isPending={watcher.isChecking}
          onPress={watcher.checkNow}
        />
        <Button
          variant="secondary"
          size="compact"
          label={t('backfill.action')}
          onPress={() => watcher.setIsBackfillOpen(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={watcher.isBackfillOpen}
        title={t('backfill.action')}
        message={t('backfill.body')}
        confirmLabel={t('backfill.confirm')}
        onConfirm={watcher.startBackfill}
        onCancel={() => watcher.setIsBackfillOpen(false)}
      >
        <SelectField label={t('backfill.year')} {...watcher.yearChoice} />
      </ConfirmSheet>
    </Notice>
  )
}
