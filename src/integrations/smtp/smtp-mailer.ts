import { createTransport } from 'nodemailer'
import type { Mailer } from '@kardhara/core/ports/mailer.ts'

// Short enough that a stalled server fails the call before the client's 10 s timeout.
const SMTP_TIMEOUT_MS = 4000

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: 2 * SMTP_TIMEOUT_MS,
    },
    { from },
  )

  return {
    async send(message) {
      await transport.sendMail(message)
    },
  }
}
