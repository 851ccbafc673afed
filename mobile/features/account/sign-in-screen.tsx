import { parseReturnPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSignIn } from '@kardhara/client/account/use-sign-in.ts'
import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Wordmark } from '@/components/brand/wordmark.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import { FormTextField } from '@/components/ui/form-fields.tsx'
import { Text } from '@/components/ui/text.tsx'
import { goBack } from '@/navigation/open-path.ts'
import { LegalLinks } from './legal-links.tsx'

export function SignInScreen() {
  const { t } = useTranslation('account')
  const { next } = useLocalSearchParams()
  const signIn = useSignIn(() =>
    next ? router.dismissTo(parseReturnPath(next)) : goBack(),
  )
  const { step, emailStep, codeStep, nameStep, submit } = signIn
  const fieldProps = {
    ...signIn.fieldProps,
    autoCorrect: false,
    onSubmitEditing: submit,
  }

  return (
    <Screen title={t('signIn.title')}>
      <View className="gap-2 pt-4">
        <Wordmark />
        <Text variant="heading" className="mt-4 text-xl">
          {signIn.heading}
        </Text>
        <Text className="text-muted">{signIn.body}</Text>
      </View>
      {step === 'email' && (
        <emailStep.form.Field name="email">
          {(field) => (
            <FormTextField
              field={field}
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              enterKeyHint="send"
              {...fieldProps}
            />
          )}
        </emailStep.form.Field>
      )}
      {step === 'code' && (
        <codeStep.form.Field name="code">
          {(field) => (
            <FormTextField
              field={field}
              inputMode="numeric"
              autoComplete="one-time-code"
              inputClassName="font-mono text-[22px] tracking-[8px]"
              {...fieldProps}
            />
          )}
        </codeStep.form.Field>
      )}
      {step === 'name' && (
        <nameStep.form.Field name="displayName">
          {(field) => (
            <FormTextField
              field={field}
              autoComplete="name"
              autoCapitalize="words"
              enterKeyHint="done"
              {...fieldProps}
            />
          )}
        </nameStep.form.Field>
      )}
      <Button
        label={signIn.submitLabel}
        isPending={signIn.isPending}
        onPress={submit}
      />
      {step === 'code' ? (
        <>
          <FormError message={emailStep.errorMessage} />
          <View className="-mx-3 flex-row flex-wrap justify-between">
            <Button
              variant="ghost"
              size="compact"
              label={signIn.resendLabel}
              isDisabled={!signIn.canResend}
              isPending={emailStep.isPending}
              onPress={emailStep.submit}
            />
            <Button
              variant="ghost"
              size="compact"
              label={t('signIn.changeEmail')}
              onPress={signIn.changeEmail}
            />
          </View>
        </>
      ) : (
        <LegalLinks />
      )}
    </Screen>
  )
}
