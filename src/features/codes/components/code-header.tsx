import { CornerDownRight } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { formatCode } from '@kardhara/client/codes/code-labels.ts'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { appendRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { BookmarkButton } from '#/features/bookmarks/components/bookmark-button.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

interface CodeHeaderProps {
  code: string
  on: IsoDate | undefined
  isPageHeading?: boolean
}

/** A code with its description, beneath the codes above it. */
export function CodeHeader({ code, on, isPageHeading }: CodeHeaderProps) {
  const { t } = useTranslation('rates')
  const { label, detail, isUnlisted, suggestion } = useCode(code, on)
  const Heading = isPageHeading ? 'h1' : 'h2'

  return (
    <header className="flex min-w-0 grow flex-col gap-3">
      {detail && detail.parents.length > 0 && (
        <nav aria-label={t('codes.parents')} className="flex flex-col">
          {detail.parents.map((parent, index) => (
            <PathLink
              key={parent.code}
              path={appendRateDate(parent.path, on)}
              className="flex min-h-6 w-fit max-w-full items-center gap-2 text-muted hover:text-ink pointer-coarse:min-h-11"
            >
              {index > 0 && <CornerDownRight className="size-3.5" />}
              <span className="shrink-0 font-mono text-accent">
                {formatCode(parent.code)}
              </span>
              <span className="truncate">{parent.description}</span>
            </PathLink>
          ))}
        </nav>
      )}
      <div className="flex flex-col gap-1">
        <div className="flex items-center gap-2">
          <Heading className="text-2xl font-semibold tracking-tight tabular-nums">
            {label}
          </Heading>
          {detail && <BookmarkButton resource={detail.resource} />}
        </div>
        {detail && (
          <p className="max-w-3xl text-base wrap-anywhere">
            {detail.description}
          </p>
        )}
      </div>
      {isUnlisted && (
        <Notice
          action={
            suggestion && (
              <ButtonLink path={suggestion.path} variant="secondary">
                {suggestion.label}
              </ButtonLink>
            )
          }
        >
          {t('codes.unlisted')}
        </Notice>
      )}
    </header>
  )
}
