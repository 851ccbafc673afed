import { useMutation, useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTRPC } from '../api/trpc.ts'
import { useErrorTranslator } from '../api/use-error-translator.ts'

export function useClearHistory() {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const translateError = useErrorTranslator()
  const [isOpen, setIsOpen] = useState(false)
  const clear = useMutation(
    trpc.assistant.clear.mutationOptions({
      async onSuccess() {
        await queryClient.invalidateQueries(
          trpc.assistant.history.queryFilter(),
        )
        setIsOpen(false)
      },
    }),
  )

  return {
    isOpen,
    isPending: clear.isPending,
    error: clear.isError ? translateError(clear.error) : undefined,
    open() {
      clear.reset()
      setIsOpen(true)
    },
    close: () => setIsOpen(false),
    confirm: () => clear.mutate(),
  }
}
