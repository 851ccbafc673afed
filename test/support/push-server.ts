import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createSecureServer } from 'node:http2'
import { buffer } from 'node:stream/consumers'
import { jwtVerify } from 'jose'
import { generate as generateCertificate } from 'selfsigned'
import type { JWTVerifyOptions } from 'jose'
import type { KeyObject } from 'node:crypto'
import type { Http2ServerRequest, IncomingHttpHeaders } from 'node:http2'
import type { AddressInfo, Socket } from 'node:net'

const MAX_PAYLOAD_BYTES = 4096

export interface PushReply {
  status: number
  json?: object
  headers?: Record<string, string>
}

export interface AcceptedPush {
  address: string
  headers: IncomingHttpHeaders
  body: Buffer
}

const exportPem = (key: KeyObject) =>
  key.export({ type: 'pkcs8', format: 'pem' }).toString()

/**
 * Starts one TLS server on 127.0.0.1 that speaks APNs, FCM with its OAuth
 * exchange, and Web Push. It verifies each protocol's signed token.
 */
export async function startPushServer(
  onAccepted: (push: AcceptedPush) => void,
) {
  const certificate = await generateCertificate(
    [{ name: 'commonName', value: '127.0.0.1' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
      ],
    },
  )
  const server = createSecureServer({
    key: certificate.private,
    cert: certificate.cert,
    allowHTTP1: true,
  })
  const sockets = new Set<Socket>()
  server.on('connection', (socket: Socket) => sockets.add(socket))
  await once(server.listen(0, '127.0.0.1'), 'listening')

  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`
  const url = `https://${host}`
  const ca = [certificate.cert]
  const apnsKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const fcmKeys = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const vapidKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' })

  const apns = {
    url,
    ca,
    key: exportPem(apnsKeys.privateKey),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'org.example.app',
  }
  const serviceAccount = {
    project_id: 'test-project',
    client_email: 'push@example.org',
    private_key: exportPem(fcmKeys.privateKey),
    token_uri: `${url}/token`,
  }
  const webPush = {
    ca,
    hosts: [host],
    subject: 'mailto:push@example.org',
    publicKey: vapidKeys.publicKey
      .export({ type: 'spki', format: 'der' })
      .subarray(-65)
      .toString('base64url'),
    privateKey: vapidKeys.privateKey.export({ format: 'jwk' }).d ?? '',
  }

  /** FCM access tokens in force. Clearing it revokes them. */
  const accessTokens = new Set<string>()
  /** Failures to return in place of success, by token address. */
  const failures = new Map<string, PushReply>()
  const verifiedTokens = new Set<string>()

  async function verifyToken(
    token: string,
    key: KeyObject,
    options: JWTVerifyOptions,
  ) {
    if (!verifiedTokens.has(token)) await jwtVerify(token, key, options)
    verifiedTokens.add(token)
  }

  function acceptPush(push: AcceptedPush, successReply: PushReply): PushReply {
    if (push.body.length > MAX_PAYLOAD_BYTES)
      return { status: 413, json: { reason: 'PayloadTooLarge' } }
    const failure = failures.get(push.address)
    if (!failure) onAccepted(push)
    return failure ?? successReply
  }

  async function routeRequest(request: Http2ServerRequest): Promise<PushReply> {
    const { url: path, headers, httpVersionMajor } = request
    const body = await buffer(request)
    const credential =
      headers.authorization?.match(/^(?:bearer |vapid t=)([^,]+)/i)?.[1] ?? ''

    if (path.startsWith('/3/device/') && httpVersionMajor === 2) {
      await verifyToken(credential, apnsKeys.publicKey, {
        issuer: apns.teamId,
        maxTokenAge: '1h',
      })
      return acceptPush(
        { address: path.replace('/3/device/', ''), headers, body },
        { status: 200 },
      )
    }
    if (path === '/token') {
      const assertion =
        new URLSearchParams(body.toString()).get('assertion') ?? ''
      await verifyToken(assertion, fcmKeys.publicKey, {
        issuer: serviceAccount.client_email,
        audience: serviceAccount.token_uri,
        requiredClaims: ['scope', 'exp'],
      })
      const accessToken = randomUUID()
      accessTokens.add(accessToken)
      return {
        status: 200,
        json: {
          access_token: accessToken,
          expires_in: 3599,
          token_type: 'Bearer',
        },
      }
    }
    if (path === `/v1/projects/${serviceAccount.project_id}/messages:send`) {
      if (!accessTokens.has(credential))
        return {
          status: 401,
          json: { error: { code: 401, status: 'UNAUTHENTICATED' } },
        }
      const address: string = JSON.parse(body.toString()).message.token
      return acceptPush(
        { address, headers, body },
        { status: 200, json: { name: 'projects/test-project/messages/1' } },
      )
    }
    if (path.startsWith('/web/') && headers.ttl) {
      await verifyToken(credential, vapidKeys.publicKey, {
        audience: url,
        subject: webPush.subject,
      })
      return acceptPush({ address: url + path, headers, body }, { status: 201 })
    }
    return { status: 400, json: { reason: 'BadPath' } }
  }

  server.on('request', (request, response) => {
    void routeRequest(request)
      .catch((): PushReply => ({
        status: 403,
        json: { reason: 'InvalidProviderToken' },
      }))
      .then(({ status, json, headers }) => {
        response.writeHead(status, {
          'content-type': 'application/json',
          ...headers,
        })
        response.end(json ? JSON.stringify(json) : '')
      })
      // The sender may have been killed before the reply.
      .catch(() => undefined)
  })

  function close() {
    server.close()
    for (const socket of sockets) socket.destroy()
  }

  return {
    url,
    apns,
    fcm: { url, ca, serviceAccount },
    webPush,
    accessTokens,
    failures,
    close,
  }
}
