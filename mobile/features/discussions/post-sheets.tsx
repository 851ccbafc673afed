import { useReportForm } from '@kardhara/client/discussions/use-report-form.ts'
import Ban from 'lucide-react-native/icons/ban'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { ListRow } from '@/components/data/list-row.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chip } from '@/components/ui/chips.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Sheet } from '@/components/ui/sheet.tsx'
import { ReplyForm } from './reply-form.tsx'
import type { PostActions } from '@kardhara/client/discussions/use-post-actions.ts'
import type { Post } from '@kardhara/core/discussions/discussion.ts'

const ACTION_ICONS = {
  edit: Pencil,
  delete: Trash,
  report: Flag,
  block: Ban,
  remove: Trash,
  suspend: UserRoundX,
}

interface PostSheetProps {
  post: Post
  onClose: () => void
}

export function PostMenuSheet({
  post,
  onClose,
  listActions,
}: PostSheetProps & Pick<PostActions, 'listActions'>) {
  const { t } = useTranslation('discussions')
  return (
    <Sheet isOpen title={post.author.displayName} onClose={onClose}>
      <View className="-mx-4">
        {listActions(post).map(({ name, isDestructive, run }) => (
          <ListRow
            key={name}
            role="button"
            icon={ACTION_ICONS[name]}
            title={t(`action.${name}`)}
            isDestructive={isDestructive}
            onPress={() => {
              onClose()
              run()
            }}
          />
        ))}
      </View>
    </Sheet>
  )
}

function ReportSheet({ post, onClose }: PostSheetProps) {
  const { t } = useTranslation('discussions')
  const { reasonChoice, sendReport, isPending, errorMessage } = useReportForm(
    post,
    onClose,
  )

  return (
    <ConfirmSheet
      isOpen
      title={t('report.title')}
      message={t('report.body')}
      confirmLabel={t('report.send')}
      isPending={isPending}
      onConfirm={sendReport}
      onCancel={onClose}
    >
      <View
        role="group"
        aria-label={reasonChoice.label}
        className="flex-row flex-wrap gap-x-2"
      >
        {reasonChoice.options.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === reasonChoice.value}
            onPress={() => reasonChoice.onChange(value)}
          />
        ))}
      </View>
      <FormError message={errorMessage} />
    </ConfirmSheet>
  )
}

/** Not a second sheet, because iOS leaves an empty modal over the app when one closes while it presents another. */
function DiscardPrompt({
  onDiscard,
  onCancel,
}: {
  onDiscard: () => void
  onCancel: () => void
}) {
  const { t } = useTranslation(['discussions', 'common'])
  return (
    <View role="alertdialog" aria-label={t('leave.title')} className="gap-2">
      <Notice role="alert" tone="warning" title={t('leave.title')} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          label={t('common:actions.cancel')}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          className="flex-1"
          label={t('leave.confirm')}
          onPress={onDiscard}
        />
      </View>
    </View>
  )
}

export function PostSheets({
  dialog,
  closeDialog,
  cancelEdit,
  setHasUnsentEdit,
  confirmation,
}: PostActions) {
  const { t } = useTranslation('discussions')
  if (!dialog) return <ConfirmationSheet {...confirmation} />
  if (dialog.name === 'report')
    return <ReportSheet post={dialog.post} onClose={closeDialog} />

  function discardEdit() {
    confirmation.cancel()
    closeDialog()
  }

  return (
    <Sheet
      isOpen
      title={t('form.editReply')}
      onClose={cancelEdit}
      footer={
        confirmation.action && (
          <DiscardPrompt
            onDiscard={discardEdit}
            onCancel={confirmation.cancel}
          />
        )
      }
    >
      <ReplyForm
        discussionId={dialog.post.discussionId}
        reply={dialog.post}
        onSaved={closeDialog}
        onUnsentTextChange={setHasUnsentEdit}
      />
    </Sheet>
  )
}
