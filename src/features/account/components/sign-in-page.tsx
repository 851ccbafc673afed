import { useTranslation } from 'react-i18next'
import { parseReturnPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSignIn } from '@kardhara/client/account/use-sign-in.ts'
import { PageHead } from '#/components/data/page-head.tsx'
import { useQueryParams } from '#/components/data/query-params.ts'
import { useOpenPath } from '#/components/data/use-open-path.ts'
import { Card } from '#/components/ui/card.tsx'
import { Wordmark } from '#/features/shell/components/wordmark.tsx'
import { SignInSteps } from './sign-in-steps.tsx'
import { LegalLinks } from './legal-links.tsx'

export function SignInPage() {
  const { t } = useTranslation('account')
  const [{ next }] = useQueryParams()
  const replacePath = useOpenPath({ replace: true })
  const signIn = useSignIn(() => replacePath(parseReturnPath(next)))

  return (
    <div className="flex grow flex-col items-center gap-5 px-4 pt-[10dvh] pb-12">
      <PageHead title={t('signIn.title')} isPrivate />
      <Card
        variant="summary"
        className="flex w-full max-w-100 flex-col gap-2 p-7"
      >
        <Wordmark />
        <h1 className="mt-4 text-2xl font-semibold tracking-tight">
          {signIn.heading}
        </h1>
        <SignInSteps signIn={signIn} />
      </Card>
      <LegalLinks />
    </div>
  )
}
