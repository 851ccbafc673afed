import { once } from 'node:events'
import express from 'express'
import { expect, it, onTestFinished } from 'vitest'
import { startTestServer } from '../../test/support/test-server.ts'
import { createConcurrencyLimit } from './request-limits.ts'

it('frees the capacity of a request that disconnected before it was counted', async () => {
  const app = express()
    .use('/disconnect', async (request, response, next) => {
      request.socket.destroy()
      await once(response, 'close')
      next()
    })
    .use(createConcurrencyLimit(1))
    .use((_request, response) => response.end())
  const { url, stop } = await startTestServer(app)
  onTestFinished(stop)

  await fetch(`${url}/disconnect`).catch(() => undefined)

  expect((await fetch(url)).status).toBe(200)
})
