import cors from 'cors'
import { Router } from 'express'
import { renderMailboxPage } from './mailbox-page.tsx'
import { bundleBrowserPushService } from './website-push.ts'
import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'
import type { MemoryMailer } from './memory-mailer.ts'
import type { MemoryPushChannel } from './memory-push-channel.ts'

interface StandIns {
  mailer: MemoryMailer
  pushChannel: MemoryPushChannel
}

/** Serves the development mailbox and the devices' push inboxes. Mount it at /dev. */
export function createStandInRouter({ mailer, pushChannel }: StandIns) {
  const router = Router()

  router.get('/mailbox', (_request, response) => {
    response.send(renderMailboxPage(mailer.messages))
  })

  router.get('/mailbox/:email/code', (request, response) => {
    response.json({ code: mailer.findLatestCode(request.params.email) ?? null })
  })

  let pushServiceScript: Promise<string> | undefined
  router.get('/push/browser-push-service.js', async (_request, response) => {
    response
      .type('js')
      .send(await (pushServiceScript ??= bundleBrowserPushService()))
  })

  // The phone app's browser preview calls from another origin.
  router.use('/push', cors())
  router.post('/push/inbox/:address', (request, response) => {
    const messages: Array<PushMessage> = []
    pushChannel.deliverPending(request.params.address, (message) =>
      messages.push(message),
    )
    response.json(messages)
  })

  return router
}
