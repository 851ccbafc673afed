import { useAccountSync } from '@kardhara/client/account/use-account-sync.ts'
import { usePushSync } from '@kardhara/client/alerts/use-push-sync.ts'
import { openPath } from '@/navigation/open-path.ts'

/** Mount it after the navigator, which must exist when the tap that launched the app is handled. */
export function AccountEffects() {
  useAccountSync()
  usePushSync(openPath)
  return null
}
