import { useMatches } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { usePlatform } from '@kardhara/client/app-context.ts'

export interface PageHeadProps {
  /** Omitted on Home, which takes the site's own title. */
  title?: string
  description?: string
  /** Keeps the page out of search engines. */
  isPrivate?: boolean
}

/** Sets the document's title, description and canonical address. React hoists them into `head`. */
export function PageHead({ title, description, isPrivate }: PageHeadProps) {
  const { t } = useTranslation('shell')
  const { publicUrl } = usePlatform()
  const pathname = useMatches({
    select: (matches) => matches.at(-1)?.pathname ?? '/',
  })
  const canonicalUrl = new URL(publicUrl)
  canonicalUrl.pathname = pathname.replace(/\/$/, '').toLowerCase()
  const summary = description ?? t('siteDescription')

  return (
    <>
      <title>{title ? t('pageTitle', { title }) : t('siteTitle')}</title>
      <meta name="description" content={summary} />
      <meta property="og:title" content={title ?? t('siteTitle')} />
      <meta property="og:description" content={summary} />
      {isPrivate ? (
        <meta name="robots" content="noindex" />
      ) : (
        <link rel="canonical" href={canonicalUrl.href} />
      )}
    </>
  )
}
