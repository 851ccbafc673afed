import { X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { IconButton } from '#/components/ui/button.tsx'
import { ResourcePreview } from '#/features/library/components/reader/resource-preview.tsx'
import type { AnswerSource } from '@kardhara/client/assistant/use-answer.ts'

export function SourcePanel({
  source,
  onClose,
}: {
  source: AnswerSource
  onClose: () => void
}) {
  const { t } = useTranslation(['assistant', 'common'])
  return (
    <aside
      aria-label={source.label}
      className="sticky top-16 mt-7 mb-3 flex h-[calc(100dvh-7rem)] max-w-180 min-w-0 flex-1 flex-col rounded-card bg-card shadow-card print:hidden"
    >
      <div className="flex items-start gap-3 border-b py-3 pr-3 pl-5">
        <div className="flex min-w-0 grow flex-col gap-1">
          <h2 className="text-base font-semibold">{source.label}</h2>
          <p className="line-clamp-2 text-muted">{source.detail}</p>
          <p className="flex items-center gap-3">
            <StatusBadge status={source.displayStatus} />
            <PathLink path={source.path} className="link">
              {t('openSource')}
            </PathLink>
          </p>
        </div>
        <IconButton
          icon={X}
          label={t('common:actions.close')}
          onClick={onClose}
        />
      </div>
      <ResourcePreview path={source.path} className="px-5 py-4" />
    </aside>
  )
}
