import { useRouter } from '@tanstack/react-router'
import { useCallback } from 'react'

/** Returns a stable function that opens any address on this site. */
export function useOpenPath({ replace = false } = {}) {
  const router = useRouter()
  return useCallback(
    (href: string) => void router.navigate({ href, replace }),
    [router, replace],
  )
}
