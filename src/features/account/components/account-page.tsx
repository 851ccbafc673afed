import { LogOut, Trash2, UserRound } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useAccountActions } from '@kardhara/client/account/use-account-actions.ts'
import { useDisplayNameForm } from '@kardhara/client/account/use-display-name-form.ts'
import { useProfileState } from '@kardhara/client/account/use-profile.ts'
import { ConfirmationDialog } from '#/components/data/confirmation-dialog.tsx'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page, Section } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Avatar } from '#/components/ui/avatar.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button, ButtonLink } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { TextField } from '#/components/ui/field.tsx'
import { Form } from '#/components/ui/form.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { showToast } from '#/components/ui/toast.ts'
import { MemberList } from '#/features/discussions/components/member-list.tsx'
import { LegalLinks } from './legal-links.tsx'
import type { Profile } from '@kardhara/client/account/use-profile.ts'

function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation('account')
  const { form, submit, isPending, errorMessage } = useDisplayNameForm(() =>
    showToast(t('nameSaved')),
  )

  return (
    <Card variant="summary" className="flex flex-col gap-5">
      <div className="flex items-center gap-3">
        <Avatar
          name={profile.displayName ?? profile.email}
          className="size-12 text-lg"
        />
        <div className="min-w-0 grow">
          <p className="text-base font-semibold">{profile.email}</p>
          <p className="text-muted">{t('emailHint')}</p>
        </div>
        {profile.isEditor && <Badge tone="accent">{t('editor')}</Badge>}
      </div>
      <Form onSubmit={submit} className="border-t pt-5">
        <form.Field name="displayName">
          {(field) => (
            <TextField
              field={field}
              label={t('signIn.name.label')}
              hint={t('nameHint')}
              error={errorMessage}
              autoComplete="nickname"
            />
          )}
        </form.Field>
        <Button type="submit" isLoading={isPending} className="self-start">
          {t('saveName')}
        </Button>
      </Form>
    </Card>
  )
}

export function AccountPage() {
  const { t } = useTranslation(['account', 'discussions'])
  const { state, isSignedIn } = useProfileState()
  const { signOut, isSigningOut, requestDeletion, confirmation } =
    useAccountActions()

  return (
    <Page
      title={t('title')}
      width="form"
      isPrivate
      actions={
        isSignedIn && (
          <Button
            variant="secondary"
            icon={LogOut}
            isLoading={isSigningOut}
            onClick={signOut}
          >
            {t('signOut')}
          </Button>
        )
      }
    >
      <ScreenStateView
        state={state}
        empty={
          <EmptyState
            icon={UserRound}
            title={t('guest.title')}
            description={t('guest.body')}
            action={
              <ButtonLink path={buildSignInPath('/account')}>
                {t('signIn.title')}
              </ButtonLink>
            }
          />
        }
      >
        {(profile) => (
          <>
            {profile.isSuspended && (
              <Notice tone="warning">
                {t('discussions:errors.suspended')}
              </Notice>
            )}
            <ProfileCard profile={profile} />
            <Section title={t('discussions:blockedMembers.title')}>
              <MemberList list="blockedMembers" />
            </Section>
            <Section title={t('deleteAccount')}>
              <Card className="flex flex-wrap items-center justify-between gap-3">
                <p className="grow basis-56 text-muted">{t('deleteHint')}</p>
                <Button
                  variant="secondary"
                  icon={Trash2}
                  className="text-danger"
                  onClick={requestDeletion}
                >
                  {t('deleteAccount')}
                </Button>
              </Card>
            </Section>
          </>
        )}
      </ScreenStateView>
      <LegalLinks />
      <ConfirmationDialog {...confirmation} />
    </Page>
  )
}
