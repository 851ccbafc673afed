import {
  useInstructionDetail,
  useSettlementForm,
} from '@kardhara/client/rates/editing/use-settlement-form.ts'
import { useLocalSearchParams } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EditorGate } from '@/features/editorial/editor-frame.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { InstructionList } from './instruction-list.tsx'
import { RateField } from './rate-field.tsx'
import { RateFormScreen } from './rate-form-screen.tsx'
import type { InstructionDetail } from '@kardhara/client/rates/editing/use-settlement-form.ts'

function SettlementFormScreen({ review }: { review: InstructionDetail }) {
  const { t } = useTranslation('rateEditor', { keyPrefix: 'instructions' })
  const { form, ...editor } = useSettlementForm(review)
  return (
    <RateFormScreen {...editor} title={t('title')}>
      <InstructionList cards={[editor.card]} />
      <Button
        variant="ghost"
        role="link"
        label={t('openSource')}
        onPress={() => openPath(review.source.path)}
      />
      <Text variant="caption">{t('explanation')}</Text>
      <form.Field name="effectiveFrom">
        {(field) => <RateField name="effectiveFrom" field={field} />}
      </form.Field>
      {editor.entries.map(({ title, fields, removeLabel, remove }) => (
        <Card key={title} className="gap-3">
          <View className="flex-row items-center justify-between">
            <Text variant="heading">{title}</Text>
            <IconButton icon={X} label={removeLabel} onPress={remove} />
          </View>
          {fields.map(({ name, path }) => (
            <form.Field key={path} name={path}>
              {(field) => <RateField name={name} field={field} />}
            </form.Field>
          ))}
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={Plus}
        label={t('addEntry')}
        onPress={editor.addEntry}
      />
      {editor.requestReopening && (
        <Button
          variant="secondary"
          label={t('reopen')}
          onPress={editor.requestReopening}
        />
      )}
    </RateFormScreen>
  )
}

function SettlementLoader() {
  const { t } = useTranslation('rateEditor')
  const state = useInstructionDetail(
    useLocalSearchParams<Record<string, string>>(),
  )
  if (state.status === 'ready')
    return <SettlementFormScreen review={state.data} />
  return (
    <Screen title={t('instructions.title')}>
      <StatePlaceholder state={state} />
    </Screen>
  )
}

export function SettlementScreen() {
  return (
    <EditorGate>
      <SettlementLoader />
    </EditorGate>
  )
}
