import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'

/** Returns the props of a refresh control that reloads whatever is on screen. */
export function usePullToRefresh(onRefresh?: () => void) {
  const queryClient = useQueryClient()
  const [refreshing, setRefreshing] = useState(false)
  return {
    refreshing,
    onRefresh() {
      onRefresh?.()
      setRefreshing(true)
      void queryClient
        .refetchQueries({ type: 'active' })
        .finally(() => setRefreshing(false))
    },
  }
}
