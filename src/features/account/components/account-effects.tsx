import { useAccountSync } from '@kardhara/client/account/use-account-sync.ts'
import { usePushSync } from '@kardhara/client/alerts/use-push-sync.ts'
import { useOpenPath } from '#/components/data/use-open-path.ts'

export function AccountEffects() {
  useAccountSync()
  usePushSync(useOpenPath())
  return null
}
