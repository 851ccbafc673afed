import { useTranslation } from 'react-i18next'
import { useReportForm } from '@kardhara/client/discussions/use-report-form.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { Chips } from '#/components/ui/chips.tsx'
import { ConfirmDialog, Dialog } from '#/components/ui/dialog.tsx'
import { FormError } from '#/components/ui/form.tsx'
import { ReplyForm } from './reply-form.tsx'
import type { Post } from '@kardhara/core/discussions/discussion.ts'
import type { PostActions } from '@kardhara/client/discussions/use-post-actions.ts'

function ReportDialog({ post, onClose }: { post: Post; onClose: () => void }) {
  const { t } = useTranslation('discussions')
  const { reasonChoice, sendReport, isPending, errorMessage } = useReportForm(
    post,
    onClose,
  )

  return (
    <ConfirmDialog
      isOpen
      title={t('report.title')}
      confirmLabel={t('report.send')}
      isLoading={isPending}
      onConfirm={sendReport}
      onClose={onClose}
    >
      <p className="text-muted">{t('report.body')}</p>
      <Chips {...reasonChoice} className="shrink-0 flex-wrap" />
      <FormError message={errorMessage} />
    </ConfirmDialog>
  )
}

export function PostDialogs({
  dialog,
  closeDialog,
  cancelEdit,
  setHasUnsentEdit,
  confirmation,
}: PostActions) {
  const { t } = useTranslation('discussions')
  return (
    <>
      <ConfirmationDialog {...confirmation} />
      {dialog?.name === 'report' && (
        <ReportDialog post={dialog.post} onClose={closeDialog} />
      )}
      {dialog?.name === 'edit' && (
        <Dialog isOpen title={t('form.editReply')} onClose={cancelEdit}>
          <ReplyForm
            discussionId={dialog.post.discussionId}
            reply={dialog.post}
            onSaved={closeDialog}
            onUnsentTextChange={setHasUnsentEdit}
          />
        </Dialog>
      )}
    </>
  )
}
