import type { Website } from '#/http/http-app.ts'

export const blankWebsite: Website = {
  serveAssets: (_request, _response, next) => next(),
  fetch: (_request, { context }) =>
    new Response(`<script nonce="${context.nonce}"></script>`),
}
