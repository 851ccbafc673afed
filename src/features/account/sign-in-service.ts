import { createHmac, randomInt } from 'node:crypto'
import { addMinutes } from 'date-fns'
import { createAccountError } from '@kardhara/core/account/account-errors.ts'
import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
} from '@kardhara/core/account/account-inputs.ts'
import { createActionLimiter } from '#/integrations/rate-limits/action-limiter.ts'
import { startSession } from './session-service.ts'
import {
  consumeCode,
  recordAttempt,
  replaceCode,
} from './sign-in-code-store.ts'
import { upsertUser } from './user-store.ts'
import type { MailMessage } from '@kardhara/core/ports/mailer.ts'
import type { Dependencies } from '#/dependencies.ts'
import type { SessionDependencies } from './session-service.ts'

const MAX_ATTEMPT_COUNT = 5

// Keyed, because a plain hash of six digits is reversed by trying them all.
function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret)
    .update(`sign-in-code:${email}:${code}`)
    .digest('hex')
}

function buildCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Kardhara sign-in code',
    text: [
      `Your Kardhara sign-in code is ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  }
}

/** The returned function never reads the users table, so it cannot reveal whether an account exists. */
export function createCodeSender(
  dependencies: SessionDependencies &
    Pick<Dependencies, 'pool' | 'mailer' | 'logger'>,
) {
  const { database, pool, settings, clock, mailer, logger } = dependencies
  const createLimiter = (
    name: string,
    maxCount: number,
    windowMinutes: number,
  ) =>
    createActionLimiter(pool, {
      name,
      maxCount,
      windowMinutes,
      createError: (...details) =>
        createAccountError('tooManyCodes', ...details),
    })
  // Offices and mobile carriers put many people behind one address.
  const clientLimiter = createLimiter('codes-per-client', 60, 60)
  const burstLimiter = createLimiter('codes-per-email', 5, 15)
  const dailyLimiter = createLimiter('daily-codes-per-email', 15, 24 * 60)

  return async function sendCode(email: string, clientAddress: string) {
    const quotas = [
      [clientLimiter, clientAddress],
      [burstLimiter, email],
      [dailyLimiter, email],
    ] as const
    for (const [limiter, key] of quotas) await limiter.consume(key)

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0')
    try {
      await mailer.send(buildCodeMail(email, code))
    } catch (error) {
      // SMTP replies quote the recipient.
      const reason = String(error).replaceAll(email, '[recipient]')
      logger.error({ reason }, 'Sending a sign-in code failed')
      for (const [limiter, key] of quotas) await limiter.refund(key)
      throw createAccountError(
        'mailUnavailable',
        'The SMTP server did not accept the message.',
      )
    }

    // Stored last: a refunded send must not grant five more guesses.
    await replaceCode(database, {
      email,
      codeHash: hashCode(settings.SESSION_SECRET, email, code),
      expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
    })
  }
}

/** Exchanges a code for a session token, creating the account on first use. */
export async function verifyCode(
  dependencies: SessionDependencies,
  { email, code }: { email: string; code: string },
  deviceId: string,
): Promise<string> {
  const { database, settings, clock } = dependencies
  const storedCode = await recordAttempt(database, email)
  if (!storedCode || storedCode.expiresAt <= clock.now()) {
    throw createAccountError(
      'expiredCode',
      'The code has expired or been used.',
    )
  }
  const createLockoutError = () =>
    createAccountError(
      'tooManyAttempts',
      `A code allows ${MAX_ATTEMPT_COUNT} attempts.`,
    )
  if (storedCode.attemptCount > MAX_ATTEMPT_COUNT) throw createLockoutError()

  return database.transaction(async (transaction) => {
    const codeHash = hashCode(settings.SESSION_SECRET, email, code)
    if (!(await consumeCode(transaction, email, codeHash))) {
      throw storedCode.attemptCount === MAX_ATTEMPT_COUNT
        ? createLockoutError()
        : createAccountError('wrongCode', 'The code does not match.')
    }
    const user = await upsertUser(transaction, email)
    return startSession(
      { ...dependencies, database: transaction },
      user,
      deviceId,
    )
  })
}
