import { useTranslation } from 'react-i18next'
import { Button } from '#/components/ui/button.tsx'
import { TextField } from '#/components/ui/field.tsx'
import { Form, FormError } from '#/components/ui/form.tsx'
import type { SignInModel } from '@kardhara/client/account/use-sign-in.ts'

export function SignInSteps({ signIn }: { signIn: SignInModel }) {
  const { t } = useTranslation('account')
  const { step, emailStep, codeStep, nameStep, fieldProps, submit } = signIn

  return (
    <Form onSubmit={submit}>
      <p className="text-muted">{signIn.body}</p>
      {step === 'email' && (
        <emailStep.form.Field name="email">
          {(field) => (
            <TextField
              field={field}
              type="email"
              autoComplete="email"
              {...fieldProps}
            />
          )}
        </emailStep.form.Field>
      )}
      {step === 'code' && (
        <codeStep.form.Field name="code">
          {(field) => (
            <TextField
              field={field}
              inputMode="numeric"
              autoComplete="one-time-code"
              className="[&_input]:min-h-12 [&_input]:text-center [&_input]:font-mono [&_input]:text-xl [&_input]:tracking-[0.4em]"
              {...fieldProps}
            />
          )}
        </codeStep.form.Field>
      )}
      {step === 'name' && (
        <nameStep.form.Field name="displayName">
          {(field) => (
            <TextField field={field} autoComplete="nickname" {...fieldProps} />
          )}
        </nameStep.form.Field>
      )}
      <Button type="submit" size="lg" isLoading={signIn.isPending}>
        {signIn.submitLabel}
      </Button>
      {step === 'code' && (
        <>
          <FormError message={emailStep.errorMessage} />
          <div className="-mx-2.5 flex flex-wrap justify-between gap-2">
            <Button
              variant="ghost"
              size="sm"
              className="tabular-nums"
              disabled={!signIn.canResend}
              isLoading={emailStep.isPending}
              onClick={emailStep.submit}
            >
              {signIn.resendLabel}
            </Button>
            <Button variant="ghost" size="sm" onClick={signIn.changeEmail}>
              {t('signIn.changeEmail')}
            </Button>
          </div>
        </>
      )}
    </Form>
  )
}
