import { FileQuestion, Search } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { PageHead } from '#/components/data/page-head.tsx'
import { PageFrame } from '#/components/data/page.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'

export function NotFoundPage() {
  const { t } = useTranslation(['common', 'shell'])
  return (
    <PageFrame width="column">
      <PageHead title={t('errors.notFound')} isPrivate />
      <EmptyState
        isPageHeading
        icon={FileQuestion}
        title={t('errors.notFound')}
        description={t('shell:notFound')}
        action={
          <ButtonLink path="/search" icon={Search}>
            {t('actions.search')}
          </ButtonLink>
        }
      />
    </PageFrame>
  )
}
