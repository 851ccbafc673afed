import { useTranslation } from 'react-i18next'
import { LEGAL_DOCUMENT_NAMES } from '@kardhara/client/account/use-legal-document.ts'
import { ButtonLink } from '#/components/ui/button.tsx'

export function LegalLinks() {
  const { t } = useTranslation('legal')
  return (
    <div className="flex flex-wrap justify-center gap-1 print:hidden">
      {LEGAL_DOCUMENT_NAMES.map((name) => (
        <ButtonLink key={name} path={`/${name}`} variant="ghost" size="sm">
          {t(`${name}.title`)}
        </ButtonLink>
      ))}
    </div>
  )
}
