import { REPORT_REASONS } from '@kardhara/core/discussions/discussion.ts'
import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'
import type {
  Post,
  ReportReason,
} from '@kardhara/core/discussions/discussion.ts'

export function useReportForm(
  { discussionId, replyId }: Post,
  onClose: () => void,
) {
  const { t } = useTranslation('discussions')
  const { showToast } = usePlatform()
  const translateError = useErrorTranslator()
  const [reason, setReason] = useState<ReportReason>('spam')
  const mutation = useMutation(
    useTRPC().discussions.report.mutationOptions({
      onSuccess() {
        onClose()
        showToast(t('report.sent'))
      },
    }),
  )

  return {
    reasonChoice: {
      label: t('report.reasonLabel'),
      options: REPORT_REASONS.map((value) => ({
        value,
        label: t(`report.reason.${value}`),
      })),
      value: reason,
      onChange: (value: ReportReason) => setReason(value),
    },
    sendReport: () => mutation.mutate({ discussionId, replyId, reason }),
    isPending: mutation.isPending,
    errorMessage: mutation.error ? translateError(mutation.error) : undefined,
  }
}
