import { Notice } from '#/components/ui/notice.tsx'
import { SourceLinks } from './source-links.tsx'
import type { RateNotice } from '@kardhara/client/rates/rate-notices.ts'

export function RateNotices({
  notices,
}: {
  notices: ReadonlyArray<RateNotice>
}) {
  return notices.map(({ tone, message, links }) => (
    <Notice key={message} role="note" tone={tone}>
      {message} <SourceLinks links={links} />
    </Notice>
  ))
}
