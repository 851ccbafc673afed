import { createRouter } from '@tanstack/react-router'
import { setupRouterSsrQueryIntegration } from '@tanstack/react-router-ssr-query'
import {
  createIsomorphicFn,
  getGlobalStartContext,
} from '@tanstack/react-start'
import { createHttpLink } from '@kardhara/client/api/http-link.ts'
import { AppClientProvider } from '@kardhara/client/app-client-provider.tsx'
import { createAppClient } from '@kardhara/client/app-client.ts'
import {
  formatQueryString,
  parseQueryString,
} from '#/components/data/query-params.ts'
import { ErrorPage } from '#/features/shell/components/error-page.tsx'
import { NotFoundPage } from '#/features/shell/components/not-found-page.tsx'
import { isReaderRoute } from '#/features/shell/components/reader-route.ts'
import {
  createBrowserPlatform,
  createServerPlatform,
} from '#/platform/browser-platform.ts'
import { loadAllStrings, websiteI18n } from '#/platform/website-strings.ts'
import { routeTree } from './routeTree.gen.ts'

const createWebsiteClient = createIsomorphicFn()
  .server(() => {
    const context = getGlobalStartContext()
    if (!context)
      throw new Error(
        'The website handler was called without a WebsiteContext.',
      )
    return createAppClient({
      i18n: websiteI18n,
      platform: createServerPlatform(context.publicUrl),
      createLink: () => context.apiLink,
    })
  })
  .client(() =>
    createAppClient({
      i18n: websiteI18n,
      platform: createBrowserPlatform(
        document.documentElement.dataset.publicUrl ?? location.origin,
      ),
      createLink: (session) => createHttpLink('', session),
    }),
  )

export function getRouter() {
  const client = createWebsiteClient()
  const router = createRouter({
    routeTree,
    context: client,
    ssr: { nonce: getGlobalStartContext()?.nonce },
    parseSearch: parseQueryString,
    stringifySearch: formatQueryString,
    scrollRestoration: true,
    defaultPreload: 'intent',
    // TanStack Query decides when data is stale.
    defaultPreloadStaleTime: 0,
    // Hydration skips the root route's `beforeLoad`, which loads the strings on every other navigation.
    dehydrate: (): { isReader: boolean } => ({
      isReader: isReaderRoute(router.state.matches),
    }),
    hydrate: async ({ isReader }) => (isReader ? undefined : loadAllStrings()),
    defaultErrorComponent: ErrorPage,
    defaultNotFoundComponent: NotFoundPage,
    Wrap: ({ children }) => (
      <AppClientProvider client={client}>{children}</AppClientProvider>
    ),
  })
  setupRouterSsrQueryIntegration({
    router,
    queryClient: client.queryClient,
    wrapQueryClient: false,
  })
  return router
}
