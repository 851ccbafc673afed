import { useTranslation } from 'react-i18next'
import { usePostingAccess } from '@kardhara/client/discussions/use-posting-access.ts'
import { useFieldError } from '@kardhara/client/forms/use-field-error.ts'
import { ExternalLink } from '#/components/data/path-link.tsx'
import type { AnyFieldApi } from '@tanstack/react-form'

/** Drawn only until the member has accepted the terms. */
export function TermsField({ field }: { field: AnyFieldApi }) {
  const { t } = useTranslation('discussions')
  const { needsTerms } = usePostingAccess()
  const error = useFieldError(field)
  if (!needsTerms) return null

  return (
    <div className="flex flex-wrap items-center gap-x-3">
      <label className="flex min-h-9 items-center gap-2.5 font-medium pointer-coarse:min-h-11">
        <input
          type="checkbox"
          className="size-4.5"
          checked={field.state.value}
          aria-invalid={Boolean(error)}
          onChange={(event) => field.handleChange(event.target.checked)}
        />
        {t('form.acceptTerms')}
      </label>
      <ExternalLink href="/terms">{t('form.readTerms')}</ExternalLink>
      {error && (
        <p role="alert" className="w-full text-danger">
          {error}
        </p>
      )}
    </div>
  )
}
