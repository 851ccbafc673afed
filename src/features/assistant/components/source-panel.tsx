import { X } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { PathLink } from '#/components/data/path-link.tsx'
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
      <div className="flex items-center justify-between gap-3 border-b py-1.5 pr-2 pl-5">
        <PathLink path={source.path} className="link">
          {t('openSource')}
        </PathLink>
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
