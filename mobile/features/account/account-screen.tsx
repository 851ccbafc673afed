import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useAccountActions } from '@kardhara/client/account/use-account-actions.ts'
import { useDisplayNameForm } from '@kardhara/client/account/use-display-name-form.ts'
import { useProfileState } from '@kardhara/client/account/use-profile.ts'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import UserRound from 'lucide-react-native/icons/user-round'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Avatar } from '@/components/ui/avatar.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { showToast } from '@/components/ui/toast.tsx'
import { MemberList } from '@/features/discussions/member-list.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { LegalLinks } from './legal-links.tsx'
import type { Profile } from '@kardhara/client/account/use-profile.ts'

function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation('account')
  const { form, submit, isPending, errorMessage } = useDisplayNameForm(() =>
    showToast(t('nameSaved')),
  )

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3 border-b border-line pb-4">
        <Avatar name={profile.displayName ?? profile.email} />
        <View className="flex-1">
          <Text className="font-semibold">{profile.email}</Text>
          <Text variant="caption">{t('emailHint')}</Text>
        </View>
        {profile.isEditor && <Badge tone="accent" label={t('editor')} />}
      </View>
      <form.Field name="displayName">
        {(field) => (
          <FormTextField
            field={field}
            label={t('signIn.name.label')}
            hint={t('nameHint')}
            error={errorMessage}
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      <Button label={t('saveName')} isPending={isPending} onPress={submit} />
    </Card>
  )
}

export function AccountScreen() {
  const { t } = useTranslation(['account', 'discussions'])
  const { state, isSignedIn } = useProfileState()
  const { signOut, isSigningOut, requestDeletion, confirmation } =
    useAccountActions()

  return (
    <Screen title={t('title')}>
      <ScreenStateView
        state={state}
        empty={
          <EmptyState
            icon={UserRound}
            title={t('guest.title')}
            message={t('guest.body')}
          >
            <Button
              role="link"
              label={t('signIn.title')}
              onPress={() => openPath(buildSignInPath('/account'))}
            />
          </EmptyState>
        }
      >
        {(profile) => (
          <>
            {profile.isSuspended && (
              <Notice
                tone="warning"
                message={t('discussions:errors.suspended')}
              />
            )}
            <ProfileCard profile={profile} />
            <Section title={t('discussions:blockedMembers.title')}>
              <MemberList list="blockedMembers" />
            </Section>
          </>
        )}
      </ScreenStateView>
      {isSignedIn && (
        <>
          <Button
            variant="secondary"
            icon={LogOut}
            label={t('signOut')}
            isPending={isSigningOut}
            onPress={signOut}
          />
          <RowGroup>
            <ListRow
              role="button"
              icon={Trash}
              isDestructive
              title={t('deleteAccount')}
              subtitle={t('deleteHint')}
              onPress={requestDeletion}
            />
          </RowGroup>
        </>
      )}
      <LegalLinks />
      <ConfirmationSheet {...confirmation} />
    </Screen>
  )
}
