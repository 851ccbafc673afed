import { useDeadlineActions } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import { useExtensionForm } from '@kardhara/client/deadlines/use-extension-form.ts'
import CalendarPlus from 'lucide-react-native/icons/calendar-plus'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { RowGroup } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ExtensionNote } from './deadline-card.tsx'
import { DeadlineField } from './deadline-field.tsx'
import type { DeadlineDetail } from '@kardhara/client/deadlines/use-deadline-editor.ts'
import type { Deadline } from '@kardhara/core/deadlines/deadline.ts'
import type { ReactNode } from 'react'

function ExtensionSheet(props: {
  deadline: Deadline
  isOpen: boolean
  onClose: () => void
}) {
  const { t } = useTranslation('deadlines', { keyPrefix: 'editor.extensions' })
  const { form, ...extension } = useExtensionForm(props.deadline, props.onClose)
  return (
    <ConfirmSheet
      isOpen={props.isOpen}
      title={t('dialogTitle')}
      confirmLabel={t('confirm')}
      isPending={extension.isPending}
      onConfirm={extension.submit}
      onCancel={props.onClose}
    >
      {extension.errorMessage ? (
        <Notice role="alert" tone="danger" message={extension.errorMessage} />
      ) : null}
      {extension.fields.map(({ name, ...fieldProps }) => (
        <form.Field key={name} name={name}>
          {(field) => <DeadlineField field={field} {...fieldProps} />}
        </form.Field>
      ))}
    </ConfirmSheet>
  )
}

interface DeadlineActionsProps {
  detail: DeadlineDetail
  reload: () => void
  /** The form's fields. Extending is the commonest task, so it stands above them. */
  children: ReactNode
}

export function DeadlineActions({
  detail,
  reload,
  children,
}: DeadlineActionsProps) {
  const { t } = useTranslation('deadlines', { keyPrefix: 'editor' })
  const actions = useDeadlineActions(detail, reload)
  const { deadline } = detail
  const extendButton = (
    <Button
      variant="secondary"
      size="compact"
      icon={CalendarPlus}
      label={t('extensions.add')}
      onPress={() => actions.setIsExtending(true)}
    />
  )
  return (
    <>
      {deadline.isRemoved ? (
        <Notice tone="danger" message={t('remove.notice')} />
      ) : (
        <Section title={t('extensions.title')} action={extendButton}>
          {actions.extensions.length === 0 && (
            <Text variant="caption">{t('extensions.none')}</Text>
          )}
          {actions.extensions.map((extension) => (
            <View key={extension.label} className="flex-row items-center">
              <View className="flex-1">
                <ExtensionNote extension={extension} />
              </View>
              <IconButton
                icon={X}
                label={t('removeExtension.action')}
                onPress={extension.remove}
              />
            </View>
          ))}
        </Section>
      )}
      {children}
      <Section title={t('history.title')}>
        <RowGroup>
          {actions.history.map((change) => (
            <View
              key={change.revision}
              className="flex-row items-center gap-2 py-3 pr-2 pl-4"
            >
              <View className="flex-1">
                <Text variant="label">{change.title}</Text>
                <Text variant="caption">{change.details}</Text>
              </View>
              {change.canRestore && (
                <Button
                  variant="ghost"
                  size="compact"
                  label={t('restore.action')}
                  onPress={change.restore}
                />
              )}
            </View>
          ))}
        </RowGroup>
      </Section>
      {!deadline.isRemoved && (
        <Button
          variant="secondary"
          label={t('remove.action')}
          onPress={actions.removeDeadline}
        />
      )}
      <ExtensionSheet
        deadline={deadline}
        isOpen={actions.isExtending}
        onClose={() => actions.setIsExtending(false)}
      />
      <ConfirmationSheet {...actions.confirmation} />
    </>
  )
}
