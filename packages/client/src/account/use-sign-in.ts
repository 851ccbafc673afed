import { codeInput, emailInput } from '@kardhara/core/account/account-inputs.ts'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppClient } from '../app-context.ts'
import { useMutationForm } from '../forms/use-mutation-form.ts'
import { claimAccountStorage } from './account-storage.ts'
import { decodeMember } from './member.ts'
import { useDisplayNameForm } from './use-display-name-form.ts'
import { useSession } from './use-session.ts'

const RESEND_DELAY_MS = 30_000

/** Counts against the clock, because timers pause while the member is in their mail app. */
function useResendCountdown() {
  const { clock } = useAppClient()
  const [{ endMs, nowMs }, setTimes] = useState({ endMs: 0, nowMs: 0 })

  useEffect(() => {
    if (nowMs >= endMs) return
    const timer = setTimeout(
      () => setTimes({ endMs, nowMs: clock.now().getTime() }),
      1000,
    )
    return () => clearTimeout(timer)
  }, [clock, endMs, nowMs])

  function startCountdown() {
    const startMs = clock.now().getTime()
    setTimes({ endMs: startMs + RESEND_DELAY_MS, nowMs: startMs })
  }

  return {
    resendSeconds: Math.max(0, Math.round((endMs - nowMs) / 1000)),
    startCountdown,
  }
}

/** The three steps of signing in. `onSignedIn` runs once the member also has a display name. */
export function useSignIn(onSignedIn: () => void) {
  const { t } = useTranslation('account')
  const { session, trpcClient, platform } = useAppClient()
  const { member } = useSession()
  const [email, setEmail] = useState('')
  const { resendSeconds, startCountdown } = useResendCountdown()

  const codeStep = useMutationForm({
    defaultValues: { code: '' },
    schema: codeInput,
    async onSubmit({ code }) {
      const { token } = await trpcClient.account.verifyCode.mutate({
        email,
        code,
      })
      await claimAccountStorage(platform.storage, decodeMember(token)?.id ?? '')
      await session.setToken(token)
    },
  })

  const emailStep = useMutationForm({
    defaultValues: { email: '' },
    schema: emailInput,
    async onSubmit(values) {
      await trpcClient.account.requestCode.mutate(values)
      codeStep.form.reset()
      codeStep.clearError()
      setEmail(values.email)
      startCountdown()
    },
  })

  const nameStep = useDisplayNameForm()

  const isComplete = Boolean(member?.displayName)
  const notifySignedIn = useEffectEvent(onSignedIn)
  useEffect(() => {
    if (isComplete) notifySignedIn()
  }, [isComplete])

  function getStep() {
    if (member && (!isComplete || nameStep.isPending || nameStep.isSuccess))
      return 'name'
    return email ? 'code' : 'email'
  }

  const step = getStep()
  const { submit, isPending, errorMessage } = {
    email: emailStep,
    code: codeStep,
    name: nameStep,
  }[step]
  return {
    step,
    heading: t(`signIn.${step}.heading`),
    body: t(`signIn.${step}.body`, { email }),
    fieldProps: {
      label: t(`signIn.${step}.label`),
      error: errorMessage,
      autoFocus: true,
    },
    submitLabel: t(`signIn.${step}.action`),
    submit,
    isPending,
    emailStep,
    codeStep,
    nameStep,
    canResend: resendSeconds === 0,
    resendLabel:
      resendSeconds > 0
        ? t('signIn.resendIn', { seconds: resendSeconds })
        : t('signIn.resend'),
    changeEmail: () => setEmail(''),
  } as const
}

export type SignInModel = ReturnType<typeof useSignIn>
