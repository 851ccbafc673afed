import { join } from 'node:path'
import { AppClientProvider } from '@kardhara/client/app-client-provider.tsx'
import { createAppClient } from '@kardhara/client/app-client.ts'
import { englishCatalog } from '@kardhara/client/strings/catalog.ts'
import { createI18n } from '@kardhara/client/strings/i18n.ts'
import { renderRouter } from 'expo-router/testing-library'
import { showToast } from '@/components/ui/toast.tsx'
import { createFixedLibraryLink } from '../../test/stand-ins/fixed-library.ts'
import { FIXED_RESOURCES } from '../../test/stand-ins/fixed-resources.ts'
import { createMemoryPlatform } from '../../test/stand-ins/memory-platform.ts'
import type { Platform } from '@kardhara/client/platform/platform.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { CallHandlers } from '../../test/stand-ins/fixed-library.ts'

interface RenderOptions {
  resources?: Array<ResourceDetail>
  /** Replaces or adds to the answers of the fixed library. */
  handlers?: CallHandlers
  platform?: Partial<Platform>
}

/** Renders the whole app at `path`, with its real routes and no server. */
export function renderApp(
  path: string,
  { resources = FIXED_RESOURCES, handlers, platform }: RenderOptions = {},
) {
  const client = createAppClient({
    i18n: createI18n(englishCatalog),
    platform: createMemoryPlatform({ showToast, ...platform }),
    createLink: () => createFixedLibraryLink(resources, handlers),
  })
  return renderRouter(join(__dirname, '../app'), {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppClientProvider client={client}>{children}</AppClientProvider>
    ),
  })
}
