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
  const { step, email, emailStep, codeStep, nameStep, resendSeconds } = signIn
  const { submit, isPending, errorMessage } = signIn[`${step}Step`]
  const fieldProps = {
    label: t(`signIn.${step}.label`),
    error: errorMessage,
    autoFocus: true,
    autoCorrect: false,
    onSubmitEditing: submit,
  }

  return (
    <Screen title={t('signIn.title')}>
      <View className="gap-2 pt-4">
        <Wordmark />
        <Text variant="heading" className="mt-4 text-xl">
          {t(`signIn.${step}.heading`)}
        </Text>
        <Text className="text-muted">
          {t(`signIn.${step}.body`, { email })}
        </Text>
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
        label={t(`signIn.${step}.action`)}
        isPending={isPending}
        onPress={submit}
      />
      {step === 'code' ? (
        <>
          <FormError message={emailStep.errorMessage} />
          <View className="-mx-3 flex-row flex-wrap justify-between">
            <Button
              variant="ghost"
              size="compact"
              label={
                resendSeconds > 0
                  ? t('signIn.resendIn', { seconds: resendSeconds })
                  : t('signIn.resend')
              }
              isDisabled={resendSeconds > 0}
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
