import { useSavedCopyNotice } from '@kardhara/client/offline/use-saved-copy.ts'
import { OfflineNotice } from './offline-notice.tsx'
import type { SavedCall } from '@kardhara/client/offline/use-saved-copy.ts'

export function SavedCopyNotice(props: SavedCall & { className?: string }) {
  const notice = useSavedCopyNotice(props)
  return notice && <OfflineNotice {...notice} className={props.className} />
}
