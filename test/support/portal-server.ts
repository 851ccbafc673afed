import express from 'express'
import { onTestFinished } from 'vitest'
import { startTestServer } from './test-server.ts'
import type { RequestHandler } from 'express'

export interface PortalDocument {
  id: number
  kind: 'notification' | 'circular'
  number: string
  subject: string
  category: string
  issuedOn: string
  /** Null for a record that lists no English file; undefined for a listed file that answers 404. */
  pdf?: Uint8Array | null
}

const TOKEN = 'visitor-token'

function formatRecord({
  id,
  kind,
  number,
  subject,
  category,
  issuedOn,
  pdf,
}: PortalDocument) {
  return {
    id,
    contentLanguage: 'ENGLISH',
    isAmended: '',
    [`${kind}No`]: number,
    [`${kind}Name`]: subject,
    [`${kind}Category`]: category,
    [`${kind}Dt`]: `${issuedOn}T05:30:00+05:30`,
    docFilePath:
      pdf === null ? '' : `tax_repository\\gst\\${kind}s\\file ${id}.pdf`,
    tax: { id: 1000001 },
  }
}

/** Starts a loopback server that answers in the shape of CBIC's portal, and stops it after the test. */
export async function startPortalServer(documents: Array<PortalDocument>) {
  const portal = {
    documents,
    requestPaths: [] as Array<string>,
    /** Answers every listing request in place of `documents`. */
    listingFault: undefined as RequestHandler | undefined,
  }

  const app = express()
    .use((request, _response, next) => {
      portal.requestPaths.push(request.path)
      next()
    })
    .post('/api/authenticate-token', (_request, response) =>
      response.json({ id_token: TOKEN }),
    )
    .use((request, response, next) =>
      request.get('Authorization1') === `homeToken ${TOKEN}` &&
      request.get('language') === 'en'
        ? next()
        : response.sendStatus(401),
    )
    .get(
      [
        '/api/cbic-notification-msts/fetchNotificationByYearAndCategory',
        '/api/cbic-circular-msts/fetchCircularByYearCategory',
      ],
      (request, response, next) => {
        if (portal.listingFault)
          return portal.listingFault(request, response, next)
        const matches = documents.filter(
          ({ kind, category, issuedOn }) =>
            request.path.includes(kind) &&
            request.query.category === category &&
            request.query.year === issuedOn.slice(0, 4),
        )
        return response.json(matches.map(formatRecord))
      },
    )
    .get(
      '/content/pdf/tax_repository/gst/:directory/:fileName',
      ({ params: { fileName } }, response) => {
        const pdf = documents.find(
          ({ id }) => fileName === `file ${id}.pdf`,
        )?.pdf
        return pdf
          ? response.json({
              data: Buffer.from(pdf).toString('base64'),
              fileName,
            })
          : response.sendStatus(404)
      },
    )

  const { url, stop } = await startTestServer(app)
  onTestFinished(stop)
  return Object.assign(portal, { url })
}
