import { Agent } from 'node:https'
import axios from 'axios'
import { SignJWT, importPKCS8 } from 'jose'
import { LRUCache } from 'lru-cache'
import { z } from 'zod'
import { ANDROID_CHANNEL_ID } from '@kardhara/core/alerts/android-channel.ts'
import {
  PUSH_TIMEOUT_MS,
  getTimeToLiveSeconds,
  isTransientStatus,
  parseRetryAfter,
} from './push-transport.ts'
import type { AxiosInstance, AxiosResponse } from 'axios'
import type { Clock } from '@kardhara/core/ports/clock.ts'
import type { PushMessage } from '@kardhara/core/ports/push-channel.ts'
import type { PushOutcome, PushTransport } from './push-transport.ts'

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging'
// Google issues access tokens for one hour.
const ACCESS_TOKEN_TTL_MS = 50 * 60_000
// FCM asks for a first delay of at least a minute after a 429.
const QUOTA_DELAY_SECONDS = 60

/** The fields used from a Google service account's JSON key file. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
})

const accessTokenSchema = z.object({ access_token: z.string() })

const errorResponseSchema = z.object({
  error: z.object({
    details: z.array(z.object({ errorCode: z.string().optional() })),
  }),
})

export interface FcmOptions {
  url: string
  serviceAccount: z.infer<typeof serviceAccountSchema>
  /** Replaces Node's trusted root certificates. */
  ca?: Array<string>
}

export function createFcmTransport(
  { url, serviceAccount, ca }: FcmOptions,
  clock: Clock,
): PushTransport {
  const httpsAgent = new Agent({ keepAlive: true, ca })
  const client = axios.create({
    baseURL: url,
    httpsAgent,
    timeout: PUSH_TIMEOUT_MS,
    maxRedirects: 0,
    // Like the other two transports, this one ignores HTTPS_PROXY.
    proxy: false,
  })
  // Concurrent sends share one token request.
  const accessTokens = new LRUCache<string, string>({
    max: 1,
    ttl: ACCESS_TOKEN_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: () => requestAccessToken(client, serviceAccount),
  })

  return {
    accepts: (token) => token.transport === 'fcm',
    async send(token, message) {
      const accessToken = await accessTokens.forceFetch(OAUTH_SCOPE)
      const response = await client.post(
        `/v1/projects/${serviceAccount.project_id}/messages:send`,
        { message: buildMessage(token.address, message, clock.now()) },
        {
          headers: { authorization: `Bearer ${accessToken}` },
          validateStatus: null,
        },
      )
      if (response.status === 401) accessTokens.clear()
      return classifyResponse(response, clock.now())
    },
    close: () => httpsAgent.destroy(),
  }
}

async function requestAccessToken(
  client: AxiosInstance,
  serviceAccount: FcmOptions['serviceAccount'],
): Promise<string> {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.client_email)
    .setAudience(serviceAccount.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(await importPKCS8(serviceAccount.private_key, 'RS256'))
  const response = await client.post(
    serviceAccount.token_uri,
    new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  )
  return accessTokenSchema.parse(response.data).access_token
}

function buildMessage(token: string, message: PushMessage, now: Date) {
  return {
    token,
    notification: { title: message.title, body: message.body },
    // FCM accepts only strings as data values.
    data: { resourceId: message.resourceId ?? '', path: message.path },
    android: {
      priority: 'HIGH',
      ttl: `${getTimeToLiveSeconds(message, now)}s`,
      notification: { channel_id: ANDROID_CHANNEL_ID, tag: message.id },
    },
  }
}

function classifyResponse(
  { status, data, headers }: AxiosResponse<unknown>,
  now: Date,
): PushOutcome {
  if (status === 200) return { status: 'sent' }

  const errorCode = errorResponseSchema
    .safeParse(data)
    .data?.error.details.find((detail) => detail.errorCode)?.errorCode
  // A 404 without this code means a wrong project id, not a dead token.
  if (errorCode === 'UNREGISTERED') return { status: 'gone' }

  const reason = `FCM ${status}: ${errorCode ?? 'no error code'}`
  const isCredentialFailure = !errorCode && (status === 401 || status === 403)
  if (!isCredentialFailure && !isTransientStatus(status)) {
    return { status: 'rejected', reason }
  }
  const retryAfterSeconds =
    parseRetryAfter(headers['retry-after'], now) ||
    (status === 429 ? QUOTA_DELAY_SECONDS : 0)
  return { status: 'retry', reason, retryAfterSeconds }
}
