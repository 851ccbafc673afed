import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { usePlatform } from '../app-context.ts'

export function useAnswerReport(exchangeId: string) {
  const { t } = useTranslation('assistant')
  const trpc = useTRPC()
  const platform = usePlatform()
  const translateError = useErrorTranslator()
  const [isOpen, setIsOpen] = useState(false)
  const [comment, setComment] = useState('')
  const report = useMutation(
    trpc.assistant.report.mutationOptions({
      onSuccess() {
        setIsOpen(false)
        platform.showToast(t('report.sent'))
      },
    }),
  )

  return {
    isOpen,
    comment,
    setComment,
    isPending: report.isPending,
    error: report.isError ? translateError(report.error) : undefined,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    send: () => report.mutate({ exchangeId, comment }),
  }
}
