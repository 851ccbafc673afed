import type { Website } from '#/http/http-app.ts'

/** Returns `website` with `scriptTag` added to the head of every page. */
export function addPageScript(website: Website, scriptTag: string): Website {
  return {
    ...website,
    async fetch(request, options) {
      const response = await website.fetch(request, options)
      if (!response.headers.get('content-type')?.startsWith('text/html'))
        return response
      const html = await response.text()
      return new Response(
        html.replace('</head>', `${scriptTag}</head>`),
        response,
      )
    },
  }
}
