import { FileDown, History } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildHistoryPath } from '@kardhara/client/library/resource-labels.ts'
import { useResourceHeader } from '@kardhara/client/library/use-resource-header.ts'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { ButtonLink, getButtonClasses } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { ReaderNotices } from './reader-notices.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

export function ResourceHeader({
  resource,
  titleElement: Title = 'h1',
}: {
  resource: ResourceDetail
  titleElement?: 'h1' | 'h2'
}) {
  const { t } = useTranslation('reader')
  const { heading, context, isTitleLong, editionLabel, facts, notices } =
    useResourceHeader(resource)

  return (
    <div className="flex flex-col gap-4">
      <div className="flex flex-col gap-2">
        <p className="flex flex-wrap items-center gap-x-3 gap-y-1">
          <span className="eyebrow">{heading}</span>
          <StatusBadge status={resource.displayStatus} />
        </p>
        <Title
          className={cn(
            'font-serif font-semibold tracking-tight text-pretty',
            isTitleLong ? 'text-lg sm:text-xl' : 'text-2xl sm:text-3xl',
          )}
        >
          {resource.title}
        </Title>
        {context && <p className="text-muted">{context}</p>}
      </div>
      <div className="flex flex-wrap items-center justify-between gap-x-6 gap-y-3 empty:hidden">
        {editionLabel && <p className="font-medium">{editionLabel}</p>}
        {facts.length > 0 && (
          <dl className="flex flex-wrap gap-x-8 gap-y-2">
            {facts.map(({ label, value }) => (
              <div key={label}>
                <dt className="text-xs text-muted">{label}</dt>
                <dd className="font-medium">{value}</dd>
              </div>
            ))}
          </dl>
        )}
        {resource.provision && (
          <ButtonLink
            path={buildHistoryPath(resource.path)}
            variant="secondary"
            size="sm"
            icon={History}
            className="print:hidden"
          >
            {t('history.heading')}
          </ButtonLink>
        )}
        {!resource.provision && resource.officialCopyUrl && (
          <a
            href={resource.officialCopyUrl}
            target="_blank"
            className={getButtonClasses({
              variant: 'secondary',
              size: 'sm',
              className: 'print:hidden',
            })}
          >
            <FileDown />
            {t('source.officialCopy')}
          </a>
        )}
      </div>
      <ReaderNotices notices={notices} />
    </div>
  )
}
