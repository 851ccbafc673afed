import { Notice } from '@/components/ui/notice.tsx'
import { SourceLinks } from './source-links.tsx'
import type { RateNotice } from '@kardhara/client/rates/rate-notices.ts'

export function RateNotices({
  notices,
}: {
  notices: ReadonlyArray<RateNotice>
}) {
  return notices.map(({ tone, message, links }) => (
    <Notice
      key={message}
      tone={tone}
      message={message}
      className={links.length > 0 ? 'pb-0' : undefined}
    >
      <SourceLinks links={links} />
    </Notice>
  ))
}
