import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTRPC } from '../../api/trpc.ts'
import { usePlatform } from '../../app-context.ts'

/** Once `complete` is called, the screen leaves the form and every rate query is stale. */
export function useEditCompletion() {
  const trpc = useTRPC()
  const queryClient = useQueryClient()
  const { showToast } = usePlatform()
  const [isComplete, setIsComplete] = useState(false)
  return {
    isComplete,
    complete(message: string) {
      showToast(message)
      setIsComplete(true)
      void queryClient.invalidateQueries({
        ...trpc.rates.pathFilter(),
        // The open form's own query would now fail, and unmount the form before it leaves.
        predicate: ({ meta }) => !meta?.isFormSource,
      })
    },
  }
}

/** Options for the query that fills a form, which must not change under the editor. */
export const FORM_SOURCE_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  meta: { isFormSource: true },
}
