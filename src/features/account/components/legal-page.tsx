import { useTranslation } from 'react-i18next'
import { useLegalDocument } from '@kardhara/client/account/use-legal-document.ts'
import { Page, Section } from '#/components/data/page.tsx'
import { Card } from '#/components/ui/card.tsx'
import { LegalLinks } from './legal-links.tsx'
import type { LegalDocumentName } from '@kardhara/client/account/use-legal-document.ts'

export function LegalPage({ name }: { name: LegalDocumentName }) {
  const { t } = useTranslation('legal')
  const { title, summary, sections, publisher } = useLegalDocument(name)

  return (
    <Page title={title} description={summary} width="column" className="gap-7">
      {publisher && (
        <Card variant="summary">
          <address className="flex flex-col items-start gap-1 not-italic">
            <span className="eyebrow">{t('publisher')}</span>
            <span className="text-base font-semibold">{publisher.name}</span>
            {publisher.address && (
              <span className="whitespace-pre-line">{publisher.address}</span>
            )}
            {publisher.email && (
              <a className="link" href={`mailto:${publisher.email}`}>
                {publisher.email}
              </a>
            )}
          </address>
        </Card>
      )}
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading} className="gap-2">
          {paragraphs.map((paragraph) => (
            <p key={paragraph} className="text-base">
              {paragraph}
            </p>
          ))}
        </Section>
      ))}
      <LegalLinks />
    </Page>
  )
}
