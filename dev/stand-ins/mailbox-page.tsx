import { renderToStaticMarkup } from 'react-dom/server'
import { TEST_LOGINS } from '../seed/test-logins.ts'
import type { MailMessage } from '@kardhara/core/ports/mailer.ts'

const VISIBLE_MESSAGE_COUNT = 20

const STYLESHEET = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  body { max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
  article { border-top: 1px solid #8886; padding: 0.5rem 0 }
  h2 { font-size: 1rem }
  pre { font: inherit; white-space: pre-wrap }`

export function renderMailboxPage(messages: Array<MailMessage>): string {
  const page = (
    <html lang="en">
      <head>
        <title>Development mailbox</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <h1>Development mailbox</h1>
        <p>
          Sign in as {TEST_LOGINS.editor.email}, {TEST_LOGINS.member.email} or
          any other address, then <a href="/dev/mailbox">reload</a> to read the
          code.
        </p>
        {messages
          .slice(-VISIBLE_MESSAGE_COUNT)
          .reverse()
          .map((message, index) => (
            <article key={index}>
              <h2>
                To {message.to}: {message.subject}
              </h2>
              <pre>{message.text}</pre>
            </article>
          ))}
      </body>
    </html>
  )
  return `<!doctype html>${renderToStaticMarkup(page)}`
}
