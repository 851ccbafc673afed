import { useEditorPreview } from '@kardhara/client/editorial/use-editor-preview.ts'
import { useEditorSource } from '@kardhara/client/editorial/use-editor-source.ts'
import { useResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'
import { router, useLocalSearchParams } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { LeaveGuard } from '@/components/data/leave-guard.tsx'
import {
  ScreenStateView,
  StatePlaceholder,
} from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { EditorFields, EditorListSection } from './editor-fields.tsx'
import { EditorGate } from './editor-frame.tsx'
import { ReviewStep } from './review-step.tsx'
import type { EditorSource } from '@kardhara/client/editorial/use-editor-source.ts'
import type { ResourceEditor } from '@kardhara/client/editorial/use-resource-editor.ts'

function PushPreview({ view, validForm }: ResourceEditor) {
  const { t } = useTranslation('editorial')
  return (
    <ScreenStateView state={useEditorPreview(view, validForm)} loading={null}>
      {({ push }) => (
        <>
          <Text variant="caption">{t(push ? 'push.sent' : 'push.none')}</Text>
          {push && (
            <Notice icon={Bell} title={push.title} message={push.body} />
          )}
        </>
      )}
    </ScreenStateView>
  )
}

function Footer({
  nextStep,
  setStep,
  isBusy,
  isDisabled,
  mainAction,
  secondAction,
}: ResourceEditor) {
  const { t } = useTranslation()
  return (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        variant="secondary"
        label={secondAction.label}
        isDisabled={isDisabled}
        isPending={isBusy}
        onPress={secondAction.run}
      />
      {nextStep ? (
        <Button
          className="flex-1"
          label={t('actions.next')}
          onPress={() => setStep(nextStep)}
        />
      ) : (
        <Button
          className="flex-1"
          label={mainAction.label}
          isDisabled={isDisabled || !mainAction.isAvailable}
          onPress={mainAction.run}
        />
      )}
    </View>
  )
}

function Editor({ source }: { source: EditorSource }) {
  const { t } = useTranslation(['editorial', 'common'])
  const editor = useResourceEditor(source, (path) => router.replace(path))
  const { confirmation, view } = editor
  const stepOptions = editor.stepOptions.map((option, index) => ({
    ...option,
    label: `${index + 1} ${option.label}`,
  }))

  return (
    <Screen
      title={editor.title}
      headerActions={
        <View className="pr-3">
          {view?.isPublished ? (
            <Badge tone="success" label={t('sections.published')} />
          ) : (
            <Badge label={t('common:status.draft')} />
          )}
        </View>
      }
      footer={<Footer {...editor} />}
    >
      <Chips
        label={t('stepsLabel')}
        itemRole="tab"
        options={stepOptions}
        value={editor.step}
        onChange={editor.setStep}
      />
      {editor.notices.map(({ actions, ...notice }) => (
        <Notice
          key={notice.title}
          role={notice.tone === 'danger' ? 'alert' : 'note'}
          {...notice}
        >
          {actions.map(({ label, run }) => (
            <Button
              key={label}
              variant="secondary"
              size="compact"
              label={label}
              onPress={run}
            />
          ))}
        </Notice>
      ))}
      {editor.step === 'review' ? (
        <ReviewStep editor={editor} />
      ) : (
        <EditorFields fields={editor.fields} />
      )}
      {editor.lists.map((list) => (
        <EditorListSection key={list.name} list={list} />
      ))}
      {confirmation && (
        <ConfirmSheet
          isOpen
          {...confirmation}
          isPending={editor.isBusy}
          onConfirm={confirmation.confirm}
          onCancel={confirmation.cancel}
        >
          {confirmation.showsPush && <PushPreview {...editor} />}
        </ConfirmSheet>
      )}
      <LeaveGuard
        isActive={editor.isDirty}
        onDiscard={editor.clearStoredChanges}
      />
    </Screen>
  )
}

function EditorLoader() {
  const { t } = useTranslation('editorial')
  const { id, type } = useLocalSearchParams<{ id: string; type?: string }>()
  const state = useEditorSource(id, type)
  if (state.status === 'ready')
    return <Editor key={state.data.storageKey} source={state.data} />
  return (
    <Screen title={t('title')}>
      <StatePlaceholder state={state} />
    </Screen>
  )
}

export function ResourceEditorScreen() {
  return (
    <EditorGate>
      <EditorLoader />
    </EditorGate>
  )
}
