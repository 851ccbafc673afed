import {
  createDecipheriv,
  createECDH,
  hkdfSync,
  randomBytes,
} from 'node:crypto'
import type {
  PushToken,
  PushTransportName,
} from '@kardhara/core/alerts/alert-inputs.ts'

const browserKeys = createECDH('prime256v1')
const browserPublicKey = browserKeys.generateKeys()
const authSecret = randomBytes(16)

export function buildPushToken(
  transport: PushTransportName,
  pushServerUrl = 'https://127.0.0.1',
): PushToken {
  const address = randomBytes(32).toString('hex')
  if (transport !== 'web') return { transport, address }
  return {
    transport,
    address: `${pushServerUrl}/web/${address}`,
    keys: {
      p256dh: browserPublicKey.toString('base64url'),
      auth: authSecret.toString('base64url'),
    },
  }
}

/** Decrypts a Web Push body as a browser does (RFC 8291), without the sender's library. */
export function decryptWebPush(body: Buffer): unknown {
  const salt = body.subarray(0, 16)
  const senderPublicKey = body.subarray(21, 86)
  const keyInfo = Buffer.concat([
    Buffer.from('WebPush: info\0'),
    browserPublicKey,
    senderPublicKey,
  ])
  const inputKey = Buffer.from(
    hkdfSync(
      'sha256',
      browserKeys.computeSecret(senderPublicKey),
      authSecret,
      keyInfo,
      32,
    ),
  )
  const deriveKey = (name: string, length: number) =>
    Buffer.from(
      hkdfSync('sha256', inputKey, salt, `Content-Encoding: ${name}\0`, length),
    )

  const decipher = createDecipheriv(
    'aes-128-gcm',
    deriveKey('aes128gcm', 16),
    deriveKey('nonce', 12),
  )
  decipher.setAuthTag(body.subarray(-16))
  const record = Buffer.concat([
    decipher.update(body.subarray(86, -16)),
    decipher.final(),
  ])
  // The record ends with the padding delimiter 0x02.
  return JSON.parse(record.subarray(0, record.lastIndexOf(2)).toString())
}
