import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePostingAccess } from '@kardhara/client/discussions/use-posting-access.ts'
import { Button } from '#/components/ui/button.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { SignInDialog } from '#/features/account/components/sign-in-dialog.tsx'
import type { ReactNode } from 'react'

function SignInPrompt() {
  const { t } = useTranslation(['discussions', 'common'])
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <Notice
        tone="accent"
        action={
          <Button onClick={() => setIsOpen(true)}>
            {t('common:actions.signIn')}
          </Button>
        }
      >
        {t('signInPrompt')}
      </Notice>
      {isOpen && <SignInDialog onClose={() => setIsOpen(false)} />}
    </>
  )
}

/** Shows `children` to members who may post. Keep form state outside it, so that it survives an expired session. */
export function PostingGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('discussions')
  const { status } = usePostingAccess()
  if (status === 'guest') return <SignInPrompt />
  if (status === 'suspended')
    return <Notice tone="warning">{t('errors.suspended')}</Notice>
  return status === 'allowed' && children
}
