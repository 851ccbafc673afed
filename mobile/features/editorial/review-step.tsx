import { usePlatform } from '@kardhara/client/app-context.ts'
import { useEditorPanels } from '@kardhara/client/editorial/use-editor-panels.ts'
import { useEditorPreview } from '@kardhara/client/editorial/use-editor-preview.ts'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Eye from 'lucide-react-native/icons/eye'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ResourceBody } from '@/features/library/reader/resource-body.tsx'
import { RateChangePreview } from '@/features/rates/editing/rate-change-preview.tsx'
import type { ResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'

function Preview({ view, validForm }: ResourceEditor) {
  const { t } = useTranslation('editorial')
  return (
    <ScreenStateView
      state={useEditorPreview(view, validForm)}
      empty={<EmptyState icon={Eye} title={t('previewEmpty')} />}
    >
      {({ detail }) => <ResourceBody resource={detail} />}
    </ScreenStateView>
  )
}

function ChangeHistory({ history }: ResourceEditor) {
  const { t } = useTranslation('editorial')
  if (history.length === 0) return <EmptyState title={t('history.empty')} />
  return history.map(({ id, title, subtitle, restoreAction }) => (
    <Card key={id} className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {restoreAction && (
        <Button
          variant="secondary"
          size="compact"
          label={restoreAction.label}
          onPress={restoreAction.run}
        />
      )}
    </Card>
  ))
}

export function ReviewStep({ editor }: { editor: ResourceEditor }) {
  const { t } = useTranslation('editorial')
  const { openUrl } = usePlatform()
  const { view, deleteAction } = editor
  const { tabs, originalUrl } = useEditorPanels(view)
  return (
    <View className="gap-3">
      {tabs.options.length > 1 && <Chips {...tabs} itemRole="tab" />}
      {tabs.value === 'preview' && <Preview {...editor} />}
      {tabs.value === 'original' && originalUrl ? (
        <Button
          variant="secondary"
          role="link"
          icon={ExternalLink}
          label={t('openOriginal')}
          onPress={() => void openUrl(originalUrl)}
        />
      ) : null}
      {tabs.value === 'pendingImport' && (
        <Text variant="law">{view?.pendingImport?.body}</Text>
      )}
      {tabs.value === 'rates' && view && (
        <RateChangePreview path={view.form.path} revision={view.revision} />
      )}
      {tabs.value === 'history' && <ChangeHistory {...editor} />}
      {deleteAction && (
        <Button
          variant="ghost"
          label={deleteAction.label}
          onPress={deleteAction.run}
        />
      )}
    </View>
  )
}
