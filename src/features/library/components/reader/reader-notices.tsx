import { useTranslation } from 'react-i18next'
import { VISIBLE_LINK_COUNT } from '@kardhara/client/library/use-resource-header.ts'
import { ExternalLink, PathLink } from '#/components/data/path-link.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import type {
  NoticeLink,
  ReaderNotice,
} from '@kardhara/client/library/status-notices.ts'

function LinkList({ links }: { links: Array<NoticeLink> }) {
  return (
    <ul className="empty:hidden">
      {links.map((link) => (
        <li
          key={'path' in link ? link.path : link.url}
          className="mt-1.5 pointer-coarse:mt-3"
        >
          {'path' in link ? (
            <PathLink path={link.path} className="link">
              {link.label}
            </PathLink>
          ) : (
            <ExternalLink href={link.url}>{link.label}</ExternalLink>
          )}{' '}
          <span className="whitespace-nowrap text-muted">{link.detail}</span>
        </li>
      ))}
    </ul>
  )
}

export function ReaderNotices({ notices }: { notices: Array<ReaderNotice> }) {
  const { t } = useTranslation('reader')

  return notices.map(({ tone, title, body, links }, noticeIndex) => {
    const foldedLinks = links.slice(VISIBLE_LINK_COUNT)
    return (
      <Notice
        key={noticeIndex}
        role="note"
        aria-label={title}
        tone={tone}
        title={title}
      >
        {body}
        <LinkList links={links.slice(0, VISIBLE_LINK_COUNT)} />
        {foldedLinks.length > 0 && (
          <Disclosure
            summary={t('notices.moreLinks', { count: foldedLinks.length })}
          >
            <LinkList links={foldedLinks} />
          </Disclosure>
        )}
      </Notice>
    )
  })
}
