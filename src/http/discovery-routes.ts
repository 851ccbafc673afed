import express from 'express'
import { STATUTE_PATHS } from '@kardhara/core/library/statutes.ts'
import {
  countSitemaps,
  listSitemapEntries,
} from '#/features/library/sitemap-store.ts'
import type { Dependencies } from '#/dependencies.ts'

const PUBLIC_PAGE_PATHS = [
  '/',
  '/acts',
  ...STATUTE_PATHS,
  '/rates',
  '/codes',
  '/cases',
  '/notifications',
  '/circulars',
  '/orders',
  '/faqs',
  '/news',
  '/updates',
  '/deadlines',
  '/discussions',
  '/assistant',
  '/check-citations',
  '/about',
  '/privacy',
  '/terms',
  '/contact',
]
const UNINDEXED_PATHS = ['/api/', '/editor', '/account', '/sign-in', '/search']

/** Resource paths hold only letters, digits and "/.-", so they need no XML escaping. */
function formatSitemap(
  rootTag: 'urlset' | 'sitemapindex',
  publicUrl: string,
  entries: Array<{ path: string; updatedAt?: Date }>,
) {
  const entryTag = rootTag === 'urlset' ? 'url' : 'sitemap'
  const elements = entries.map(({ path, updatedAt }) => {
    const lastModified = updatedAt
      ? `<lastmod>${updatedAt.toISOString()}</lastmod>`
      : ''
    return `<${entryTag}><loc>${publicUrl}${path}</loc>${lastModified}</${entryTag}>`
  })
  return `<?xml version="1.0" encoding="UTF-8"?><${rootTag} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${elements.join('')}</${rootTag}>`
}

/** Serves what search engines and the phones' link verifiers ask for. */
export function createDiscoveryRoutes({ database, settings }: Dependencies) {
  const {
    PUBLIC_URL,
    IOS_APP_ID,
    ANDROID_PACKAGE,
    ANDROID_CERTIFICATE_SHA256,
  } = settings
  const router = express.Router()

  router.get('/robots.txt', (_request, response) => {
    const rules = UNINDEXED_PATHS.map((path) => `Disallow: ${path}`)
    response
      .type('text')
      .send(
        ['User-agent: *', ...rules, `Sitemap: ${PUBLIC_URL}/sitemap.xml`].join(
          '\n',
        ),
      )
  })
  router.get('/sitemap.xml', async (_request, response) => {
    const names = [
      'pages',
      ...Array.from(
        { length: await countSitemaps(database) },
        (_value, index) => index + 1,
      ),
    ]
    response.type('xml').send(
      formatSitemap(
        'sitemapindex',
        PUBLIC_URL,
        names.map((name) => ({ path: `/sitemap-${name}.xml` })),
      ),
    )
  })
  router.get('/sitemap-pages.xml', (_request, response) => {
    response.type('xml').send(
      formatSitemap(
        'urlset',
        PUBLIC_URL,
        PUBLIC_PAGE_PATHS.map((path) => ({ path })),
      ),
    )
  })
  router.get(/^\/sitemap-([1-9]\d{0,3})\.xml$/, async (request, response) => {
    response
      .type('xml')
      .send(
        formatSitemap(
          'urlset',
          PUBLIC_URL,
          await listSitemapEntries(database, Number(request.params[0])),
        ),
      )
  })

  if (IOS_APP_ID) {
    router.get(
      '/.well-known/apple-app-site-association',
      (_request, response) => {
        response.json({
          applinks: {
            details: [
              {
                appIDs: [IOS_APP_ID],
                components: [{ '/': '/api/*', exclude: true }, { '/': '/*' }],
              },
            ],
          },
        })
      },
    )
  }
  if (ANDROID_PACKAGE && ANDROID_CERTIFICATE_SHA256) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      const target = {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERTIFICATE_SHA256.split(','),
      }
      response.json([
        { relation: ['delegate_permission/common.handle_all_urls'], target },
      ])
    })
  }
  return router
}
