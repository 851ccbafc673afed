import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { beforeEach, expect, onTestFinished, test } from 'vitest'
import { createLogger } from '#/integrations/logging/logger.ts'
import { getOutcome } from '../../../test/support/call-outcomes.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'
import { createSmtpMailer } from './smtp-mailer.ts'

const email = 'reader@example.org'

let backend, server, mails, logLines

const closeServer = () => new Promise((resolve) => server.close(resolve))

beforeEach(async () => {
  mails = []
  logLines = []
  server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === email ? null : new Error(`No mailbox ${address}`))
    },
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream))
      callback()
    },
  })
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve))
  onTestFinished(closeServer)

  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${server.server.address().port}`,
    'Kardhara <no-reply@example.org>',
  )
  const logger = createLogger('debug', { write: (line) => logLines.push(line) })
  backend = await createTestBackend({ overrides: { mailer, logger } })
})

test('signs in with a code delivered over SMTP', async () => {
  const { account } = backend.createCaller()
  await account.requestCode({ email })
  const [mail] = mails
  const { token } = await account.verifyCode({
    email,
    code: mail.text.match(/\d{6}/)[0],
  })

  expect(mail.from.value).toEqual([
    { name: 'Kardhara', address: 'no-reply@example.org' },
  ])
  expect(await backend.createCaller({ token }).account.profile()).toMatchObject(
    { email },
  )
})

test('reports an SMTP server that is down', async () => {
  await closeServer()
  expect(
    await getOutcome(backend.createCaller().account.requestCode({ email })),
  ).toBe('account.mailUnavailable')
})

test('logs a refused recipient without the address', async () => {
  await getOutcome(
    backend
      .createCaller()
      .account.requestCode({ email: 'unknown@example.org' }),
  )
  expect(logLines.join()).toContain('550')
  expect(logLines.join()).not.toContain('unknown@example.org')
})
