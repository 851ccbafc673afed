import { useTranslation } from 'react-i18next'
import { useAbout } from '@kardhara/client/about/use-about.ts'
import { Page, Section } from '#/components/data/page.tsx'
import { ExternalLink } from '#/components/data/path-link.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { LegalLinks } from '#/features/account/components/legal-links.tsx'

export function AboutPage() {
  const { t } = useTranslation(['about', 'common'])
  const { versionLabel, disclaimerParagraphs, sources } = useAbout()
  return (
    <Page
      width="column"
      className="gap-7"
      title={t('title')}
      description={t('introduction')}
    >
      <Notice tone="accent" title={t('independenceTitle')}>
        {t('common:notGovernment')}
      </Notice>
      <Section title={t('disclaimer.title')} className="leading-relaxed">
        {disclaimerParagraphs.map((paragraph) => (
          <p key={paragraph}>{paragraph}</p>
        ))}
      </Section>
      <Section title={t('sources.title')}>
        <Card variant="list">
          {sources.map(({ url, name, content }) => (
            <p
              key={url}
              className="flex flex-wrap justify-between gap-x-6 gap-y-1 px-4 py-3"
            >
              <ExternalLink href={url}>{name}</ExternalLink>
              <span className="text-muted max-sm:w-full">{content}</span>
            </p>
          ))}
        </Card>
      </Section>
      <Section title={t('phoneApp.title')}>
        <p className="leading-relaxed">{t('phoneApp.body')}</p>
      </Section>
      <Section title={t('licences.title')}>
        <p className="leading-relaxed">{t('licences.body')}</p>
      </Section>
      <div className="flex flex-wrap items-center justify-between gap-2 border-t pt-4 text-muted">
        {versionLabel}
        <LegalLinks />
      </div>
    </Page>
  )
}
