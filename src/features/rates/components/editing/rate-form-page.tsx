import { useTranslation } from 'react-i18next'
import { RATE_EDITOR_PATH } from '@kardhara/client/rates/editing/instruction-cards.ts'
import { Page } from '#/components/data/page.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { EditorGate } from '#/features/editorial/components/editor-frame.tsx'
import type { ReactNode } from 'react'

export function RateFormPage({
  title,
  children,
}: {
  title: string
  children: ReactNode
}) {
  const { t } = useTranslation('rateEditor')
  const listLink = (
    <ButtonLink variant="secondary" path={RATE_EDITOR_PATH}>
      {t('backToList')}
    </ButtonLink>
  )
  return (
    <EditorGate>
      <Page title={title} width="column" actions={listLink} isPrivate>
        {children}
      </Page>
    </EditorGate>
  )
}
