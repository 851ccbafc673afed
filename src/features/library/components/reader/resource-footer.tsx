import { ArrowLeft, ArrowRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { usePlatform } from '@kardhara/client/app-context.ts'
import { joinLabels } from '@kardhara/client/library/resource-labels.ts'
import { ExternalLink, PathLink } from '#/components/data/path-link.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

export function ResourceSource({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation(['reader', 'common'])
  const { publicUrl } = usePlatform()
  if (resource.isReferenceOnly) return null

  return (
    <div className="flex flex-col gap-2 border-t pt-5">
      <p className="flex flex-wrap gap-x-5 gap-y-2 empty:hidden print:hidden">
        {resource.officialUrl && (
          <ExternalLink href={resource.officialUrl}>
            {t('source.officialSource')}
          </ExternalLink>
        )}
        {resource.provision && resource.officialCopyUrl && (
          <ExternalLink href={resource.officialCopyUrl}>
            {t('source.officialCopy')}
          </ExternalLink>
        )}
      </p>
      <p className="text-xs text-muted">
        {t('source.disclaimer')} {t('common:notGovernment')}
        <span className="hidden print:block">{publicUrl + resource.path}</span>
      </p>
    </div>
  )
}

export function NeighbourLinks({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation(['reader', 'common'])
  if (!resource.previous && !resource.next) return null

  return (
    <nav
      aria-label={t('neighbours')}
      className="grid gap-3 sm:grid-cols-2 print:hidden"
    >
      {(['previous', 'next'] as const).map((direction) => {
        const neighbour = resource[direction]
        const isNext = direction === 'next'
        return (
          neighbour && (
            <PathLink
              key={direction}
              path={neighbour.path}
              className={cn(
                'flex items-center gap-3 rounded-card border px-3.5 py-3 transition-colors hover:bg-canvas',
                isNext && 'flex-row-reverse text-right sm:col-start-2',
              )}
            >
              {isNext ? (
                <ArrowRight className="text-muted" />
              ) : (
                <ArrowLeft className="text-muted" />
              )}
              <span className="flex min-w-0 flex-col gap-0.5">
                <span className="text-xs text-muted">
                  {joinLabels(
                    t(`common:actions.${direction}`),
                    neighbour.number,
                  )}
                </span>
                <span className="line-clamp-2 font-medium">
                  {neighbour.title}
                </span>
              </span>
            </PathLink>
          )
        )
      })}
    </nav>
  )
}
