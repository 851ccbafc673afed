import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useErrorTranslator } from '../api/use-error-translator.ts'

export interface ConfirmableAction {
  title: string
  message: string
  confirmLabel: string
  run: () => Promise<unknown>
}

/** Asks before a destructive call, and stays open with the reason if the call fails. */
export function useConfirmation() {
  const translateError = useErrorTranslator()
  const [action, setAction] = useState<ConfirmableAction | null>(null)
  const mutation = useMutation({
    mutationFn: async () => action?.run(),
    onSuccess: () => setAction(null),
  })

  return {
    action,
    isPending: mutation.isPending,
    errorMessage: mutation.error ? translateError(mutation.error) : undefined,
    request(nextAction: ConfirmableAction) {
      mutation.reset()
      setAction(nextAction)
    },
    confirm: () => mutation.mutate(),
    cancel: () => setAction(null),
  }
}

export type Confirmation = ReturnType<typeof useConfirmation>
