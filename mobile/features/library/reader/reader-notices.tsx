import { usePlatform } from '@kardhara/client/app-context.ts'
import { VISIBLE_LINK_COUNT } from '@kardhara/client/library/use-resource-header.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { TextLink } from './text-link.tsx'
import type { ReaderNotice } from '@kardhara/client/library/status-notices.ts'

function NoticeWithLinks({
  notice: { tone, title, body, links },
}: {
  notice: ReaderNotice
}) {
  const { t } = useTranslation('reader')
  const { openUrl } = usePlatform()
  const [visibleCount, setVisibleCount] = useState(VISIBLE_LINK_COUNT)

  return (
    <Notice tone={tone} title={title} message={body}>
      {links.slice(0, visibleCount).map((link, linkIndex) => (
        <TextLink
          key={linkIndex}
          label={link.label}
          detail={link.detail}
          onPress={() =>
            'path' in link ? openPath(link.path) : void openUrl(link.url)
          }
        />
      ))}
      {links.length > visibleCount && (
        <Button
          variant="ghost"
          size="compact"
          className="-ml-3 self-start"
          label={t('notices.moreLinks', { count: links.length - visibleCount })}
          onPress={() => setVisibleCount(links.length)}
        />
      )}
    </Notice>
  )
}

export function ReaderNotices({ notices }: { notices: Array<ReaderNotice> }) {
  return notices.map((notice, noticeIndex) => (
    <NoticeWithLinks key={noticeIndex} notice={notice} />
  ))
}
