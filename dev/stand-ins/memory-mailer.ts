import type { MailMessage } from '@kardhara/core/ports/mailer.ts'

/** A `Mailer` that keeps its messages, oldest first. */
export function createMemoryMailer() {
  const messages: Array<MailMessage> = []

  return {
    messages,
    async send(message: MailMessage) {
      messages.push(message)
    },
    findLatestCode(email: string): string | undefined {
      const latestMessage = messages.findLast((message) => message.to === email)
      return latestMessage?.text.match(/\b\d{6}\b/)?.[0]
    },
  }
}

export type MemoryMailer = ReturnType<typeof createMemoryMailer>
