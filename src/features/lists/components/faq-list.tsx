import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatResourceByline } from '@kardhara/client/library/resource-labels.ts'
import { useFaqAnswer } from '@kardhara/client/lists/use-faq-answer.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { Skeleton } from '#/components/ui/skeleton.tsx'
import { SavedCopyNotice } from '#/features/offline/components/saved-copy-notice.tsx'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'

function FaqAnswer({ path }: { path: string }) {
  const { t } = useTranslation('lists', { keyPrefix: 'answer' })
  return (
    <ScreenStateView
      state={useFaqAnswer(path)}
      loading={<Skeleton className="h-16" />}
    >
      {({ paragraphs, isOutdated, isPartial }) => (
        <>
          <SavedCopyNotice procedure="library.read" input={{ path }} />
          {isOutdated && <Notice tone="warning">{t('outdated')}</Notice>}
          {paragraphs.map((paragraph, index) => (
            <p key={index} className="font-serif text-base leading-relaxed">
              {paragraph}
            </p>
          ))}
          <PathLink path={path} className="link self-start">
            {t(isPartial ? 'openRest' : 'open')}
          </PathLink>
        </>
      )}
    </ScreenStateView>
  )
}

function FaqRow({ faq }: { faq: ResourceSummary }) {
  const { t } = useTranslation('lists')
  const [isOpen, setIsOpen] = useState(false)
  return (
    <Disclosure
      onToggle={(event) => setIsOpen(event.currentTarget.open)}
      summaryClassName="px-4 py-3 hover:bg-ink/3"
      summary={
        <span className="flex min-w-0 flex-col gap-1">
          {faq.title}
          <span className="text-xs font-normal text-muted">
            {formatResourceByline(faq)}
          </span>
        </span>
      }
    >
      <div className="flex max-w-190 flex-col gap-3 pt-1 pr-4 pb-4 pl-10">
        {/* Without JavaScript the row still opens, and shows the link alone. */}
        {isOpen ? (
          <FaqAnswer path={faq.path} />
        ) : (
          <PathLink path={faq.path} className="link">
            {t('answer.openRest')}
          </PathLink>
        )}
      </div>
    </Disclosure>
  )
}

export function FaqList({ faqs }: { faqs: Array<ResourceSummary> }) {
  return (
    <Card variant="list">
      {faqs.map((faq) => (
        <FaqRow key={faq.id} faq={faq} />
      ))}
    </Card>
  )
}
