import { setTimeout as sleep } from 'node:timers/promises'
import axios, { isAxiosError } from 'axios'
import { z } from 'zod'
import { SERIES_NAMES } from '@kardhara/core/citations/series-names.ts'
import { MAX_FILE_BYTES } from '@kardhara/core/editorial/upload-limits.ts'
import { listingSchema } from '#/features/importing/documents/listing-records.ts'
import type { AxiosRequestConfig } from 'axios'
import type { ListingRecord } from '#/features/importing/documents/listing-records.ts'
import type { NamedFile } from '#/features/importing/source-file-store.ts'

/** The portal could not be reached, or its reply could not be used. Editors see the message. */
export class PortalError extends Error {
  override name = 'PortalError'
}

const GST_TAX_ID = 1000001
const PAGE_SIZE = 1000
const REQUEST_TIMEOUT_MS = 60_000
/** A file arrives as base64 inside JSON. */
const MAX_REPLY_BYTES = MAX_FILE_BYTES * 1.4

const LISTINGS = [
  {
    url: '/api/cbic-notification-msts/fetchNotificationByYearAndCategory',
    categories: Object.values(SERIES_NAMES),
  },
  {
    url: '/api/cbic-circular-msts/fetchCircularByYearCategory',
    categories: [
      'Circulars CGST',
      'Circulars -IGST',
      'Circulars - Compensation Cess',
    ],
  },
]

const tokenReplySchema = z.object({ id_token: z.string().regex(/^[!-~]+$/) })
const fileReplySchema = z.object({
  data: z.string().min(1),
  fileName: z.string().max(300),
})
// No category has had a hundred records in a year, so a full page means that the filters were ignored.
const listReplySchema = listingSchema.max(PAGE_SIZE - 1)

function describeFailure(error: unknown): string {
  if (!isAxiosError(error)) throw error
  if (error.response) return `the portal answered ${error.response.status}`
  return error.code === 'ERR_CANCELED'
    ? 'it timed out'
    : error.message || String(error.code)
}

/** Opens an anonymous visitor's session. Calls must be made one at a time; each waits `requestDelayMs` first. */
export async function connectPortal(
  baseUrl: string,
  options: { requestDelayMs: number; contactUrl: string },
) {
  const client = axios.create({
    baseURL: baseUrl,
    maxContentLength: MAX_REPLY_BYTES,
    maxRedirects: 0,
    headers: {
      language: 'en',
      'User-Agent': `Kardhara (+${options.contactUrl})`,
    },
  })

  async function sendRequest<TReply>(
    subject: string,
    config: AxiosRequestConfig,
    schema: z.ZodType<TReply>,
  ) {
    await sleep(options.requestDelayMs)
    const response = await client
      .request({ ...config, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) })
      .catch((error: unknown) => {
        throw new PortalError(
          `The request for ${subject} failed: ${describeFailure(error)}.`,
        )
      })
    const result = schema.safeParse(response.data)
    if (!result.success)
      throw new PortalError(
        `The portal's reply for ${subject} has changed shape.`,
      )
    return result.data
  }

  const session = await sendRequest(
    'a visitor token',
    { method: 'POST', url: '/api/authenticate-token' },
    tokenReplySchema,
  )
  client.defaults.headers.common.Authorization1 = `homeToken ${session.id_token}`

  async function listYear(year: number): Promise<Array<ListingRecord>> {
    const records: Array<ListingRecord> = []
    for (const { url, categories } of LISTINGS) {
      for (const category of categories) {
        const params = {
          page: 0,
          size: PAGE_SIZE,
          year,
          category,
          taxId: GST_TAX_ID,
        }
        records.push(
          ...(await sendRequest(
            `${category} of ${year}`,
            { url, params },
            listReplySchema,
          )),
        )
      }
    }
    return records
  }

  async function downloadFile(filePath: string): Promise<NamedFile> {
    const url = `/content/pdf/${filePath.split(/[\\/]/).map(encodeURIComponent).join('/')}`
    const { data, fileName } = await sendRequest(
      'the PDF',
      { url },
      fileReplySchema,
    )
    return { name: fileName, bytes: Buffer.from(data, 'base64') }
  }

  return { listYear, downloadFile }
}

export type Portal = Awaited<ReturnType<typeof connectPortal>>
