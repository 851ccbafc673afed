import { useRouter } from '@tanstack/react-router'
import { useCallback } from 'react'
import { useAccountSync } from '@kardhara/client/account/use-account-sync.ts'
import { usePushSync } from '@kardhara/client/alerts/use-push-sync.ts'

export function AccountEffects() {
  const router = useRouter()
  useAccountSync()
  usePushSync(useCallback((href) => void router.navigate({ href }), [router]))
  return null
}
