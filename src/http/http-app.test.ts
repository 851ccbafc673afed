import { randomUUID } from 'node:crypto'
import { describe, expect, it, vi } from 'vitest'
import { createLogger } from '#/integrations/logging/logger.ts'
import {
  buildCircular,
  publishResources,
} from '../../test/support/resource-builders.ts'
import { startTestHttpApp } from '../../test/support/test-http-app.ts'
import { importAsFile } from '../../test/support/test-imports.ts'

function sendMutation(url: string, name: string, body: string) {
  return fetch(`${url}/api/trpc/${name}`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'x-device-id': randomUUID(),
    },
  })
}

describe('bad input', () => {
  it('refuses a date in the year 0', async () => {
    const { sendQuery } = await startTestHttpApp()
    const input = { path: '/acts/cgst/1', editionDate: '0000-01-01' }

    expect((await sendQuery('library.edition', input)).status).toBe(400)
  })

  it("refuses a guest's editor call before reading its body", async () => {
    const { url } = await startTestHttpApp()
    const response = await sendMutation(url, 'editorial.save', 'not JSON')

    expect((await response.json()).error.data.appCode).toBe(
      'common.signInRequired',
    )
  })

  it.each([
    [
      'an oversized body',
      JSON.stringify({ question: 'a'.repeat(600_000) }),
      413,
    ],
    ['malformed JSON', '{"question":', 400],
    ['a NUL character', JSON.stringify({ question: 'rate\0 of tax' }), 400],
    ['an unpaired surrogate', '{"question":"rate \\ud800"}', 400],
    ['deep nesting', `${'['.repeat(5000)}${']'.repeat(5000)}`, 400],
  ])('refuses %s with a message', async (_name, body, expectedStatus) => {
    const { url } = await startTestHttpApp()
    const response = await sendMutation(url, 'assistant.ask', body)

    expect(response.status).toBe(expectedStatus)
    expect((await response.json()).error.message).toMatch(/\w+ \w+/)
  })

  it.each([
    "'; drop table resources; --",
    '<script>alert(1)</script>',
    '=HYPERLINK("x")',
    '%_\\',
  ])('treats %s in a search as text', async (query) => {
    const { backend, sendQuery } = await startTestHttpApp()
    await publishResources(backend.dependencies, [buildCircular(1)])

    expect((await sendQuery('search.query', { query })).status).toBe(200)
    expect(
      (await sendQuery('library.list', { type: 'circular', query })).status,
    ).toBe(200)
  })
})

describe('limits', () => {
  const environment = { REQUESTS_PER_MINUTE: '2' }

  it('counts reads across two copies of the server', async () => {
    const first = await startTestHttpApp({ environment })
    const second = await startTestHttpApp({ environment, keepData: true })
    await first.sendQuery('shell.info')
    await second.sendQuery('shell.info')

    const response = await first.sendQuery('shell.info')
    expect([
      response.status,
      Number(response.headers.get('retry-after')) > 0,
    ]).toEqual([429, true])
  })

  it.each([
    ['ignores', '0', 429],
    ['trusts', '1', 200],
  ])(
    '%s the forwarded address when TRUSTED_PROXY_COUNT is %s',
    async (_verb, proxyCount, expectedStatus) => {
      const { sendQuery } = await startTestHttpApp({
        environment: {
          REQUESTS_PER_MINUTE: '1',
          TRUSTED_PROXY_COUNT: proxyCount,
        },
      })
      await sendQuery('shell.info', {}, { 'x-forwarded-for': '127.0.0.2' })

      expect(
        (await sendQuery('shell.info', {}, { 'x-forwarded-for': '127.0.0.3' }))
          .status,
      ).toBe(expectedStatus)
    },
  )

  it('counts the addresses of one IPv6 /64 as one client', async () => {
    const { sendQuery } = await startTestHttpApp({
      environment: { REQUESTS_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' },
    })
    await sendQuery('shell.info', {}, { 'x-forwarded-for': '2001:db8::1' })

    expect(
      (await sendQuery('shell.info', {}, { 'x-forwarded-for': '2001:db8::2' }))
        .status,
    ).toBe(429)
  })

  it('refuses past capacity with Retry-After', async () => {
    const releases: Array<() => void> = []
    const mailer = {
      send: () => new Promise<void>((resolve) => releases.push(resolve)),
    }
    const { url, sendQuery } = await startTestHttpApp({
      environment: { MAX_CONCURRENT_REQUESTS: '1' },
      overrides: { mailer },
    })
    const slowRequest = sendMutation(
      url,
      'account.requestCode',
      JSON.stringify({ email: 'reader@example.org' }),
    )
    await vi.waitUntil(() => releases.length > 0, { timeout: 10_000 })

    const response = await sendQuery('shell.info')
    releases[0]?.()
    await slowRequest
    expect([response.status, response.headers.get('retry-after')]).toEqual([
      503,
      '2',
    ])
  })
})

describe('headers', () => {
  it('answers an unchanged read with 304', async () => {
    const { sendQuery } = await startTestHttpApp()
    const etag = (await sendQuery('library.home')).headers.get('etag') ?? ''

    // Without its own cache-control, fetch adds "no-cache" to a conditional request.
    expect(
      (
        await sendQuery(
          'library.home',
          {},
          { 'if-none-match': etag, 'cache-control': 'max-age=0' },
        )
      ).status,
    ).toBe(304)
  })

  it("allows inline script only with the page's nonce", async () => {
    const response = await fetch((await startTestHttpApp()).url)
    const nonce = /nonce="(.+?)"/.exec(await response.text())?.[1]

    expect(response.headers.get('content-security-policy')).toContain(
      `script-src 'self' 'nonce-${nonce}';`,
    )
  })
})

it('says in the health reply that the model is missing, and still searches by keywords', async () => {
  const { backend, url } = await startTestHttpApp({
    environment: { MODEL_DIR: 'no-such-directory' },
  })
  await publishResources(backend.dependencies, [
    buildCircular(1, { title: 'Refund of tax' }),
  ])

  expect(await (await fetch(`${url}/api/health`)).json()).toEqual({
    status: 'ok',
    search: 'keywords_only',
    model: null,
  })
  expect(
    (await backend.createCaller().search.query({ query: 'refund' })).results,
  ).toHaveLength(1)
})

it('lists published resources and no drafts in the sitemap', async () => {
  const { backend, url } = await startTestHttpApp()
  await importAsFile(backend.dependencies, [buildCircular(1)])
  await importAsFile(backend.dependencies, [buildCircular(2)], {
    publish: false,
  })

  const sitemap = await (await fetch(`${url}/sitemap-1.xml`)).text()
  expect(sitemap.match(/circulars\/cgst\/\d/g)).toEqual(['circulars/cgst/1'])
})

it('keeps searches, questions, addresses and tokens out of the log', async () => {
  const lines: Array<string> = []
  const { url, sendQuery } = await startTestHttpApp({
    overrides: {
      logger: createLogger('debug', { write: (line) => lines.push(line) }),
    },
  })
  await sendQuery(
    'search.query',
    { query: 'confidential' },
    { authorization: 'Bearer confidential' },
  )
  await sendMutation(
    url,
    'assistant.ask',
    JSON.stringify({ question: 'confidential' }),
  )
  await sendMutation(
    url,
    'account.requestCode',
    JSON.stringify({ email: 'confidential@example.org' }),
  )
  await vi.waitUntil(() => lines.length >= 3)

  expect(lines.join('')).not.toContain('confidential')
})
