import { splitAnchor } from '@kardhara/core/citations/paths.ts'
import {
  editionInput,
  listInput,
  outlineInput,
  pathInput,
  relatedInput,
  summariesInput,
  updatesInput,
} from '@kardhara/core/library/library-inputs.ts'
import {
  createRouter,
  publicProcedure,
} from '#/integrations/trpc/procedures.ts'
import { createDetailReader, readEdition } from './detail-service.ts'
import { findDatedSummariesByIds } from './detail-store.ts'
import { createLibraryCache } from './library-cache-service.ts'
import { listResources, readHome } from './list-service.ts'
import { listFilterValues, listProvisions } from './list-store.ts'
import { listRelatedResources } from './related-store.ts'
import {
  buildOutline,
  buildPlainResource,
  buildPreview,
} from './resource-views.ts'
import { listUpdates } from './update-store.ts'
import type { Dependencies } from '#/dependencies.ts'

export function createLibraryRouter(dependencies: Dependencies) {
  const { database } = dependencies
  const readCached = createLibraryCache(database)
  const readDetail = createDetailReader(database)

  function readCachedDetail(address: string) {
    const { path } = splitAnchor(address)
    return readCached(['detail', path], () => readDetail(path))
  }

  return createRouter({
    read: publicProcedure
      .input(pathInput)
      .query(({ input }) => readCachedDetail(input.path)),
    get: publicProcedure
      .input(pathInput)
      .query(async ({ input }) =>
        buildPlainResource(await readCachedDetail(input.path)),
      ),
    preview: publicProcedure
      .input(pathInput)
      .query(async ({ input }) =>
        buildPreview(
          await readCachedDetail(input.path),
          splitAnchor(input.path).anchor,
        ),
      ),
    edition: publicProcedure
      .input(editionInput)
      .query(({ input }) =>
        readEdition(database, input.path, input.editionDate),
      ),
    related: publicProcedure
      .input(relatedInput)
      .query(({ input }) =>
        readCached(['related', input], () =>
          listRelatedResources(database, input),
        ),
      ),
    outline: publicProcedure
      .input(outlineInput)
      .query(({ input }) =>
        readCached(['outline', input], async () =>
          buildOutline(await listProvisions(database, input.path)),
        ),
      ),
    list: publicProcedure.input(listInput).query(({ input }) =>
      // The search index catches up after the library's version has changed, so a search is not cached.
      input.query
        ? listResources(dependencies, input)
        : readCached(['list', input], () => listResources(dependencies, input)),
    ),
    filters: publicProcedure
      .input(listInput.pick({ type: true }))
      .query(({ input }) =>
        readCached(['filters', input], () =>
          listFilterValues(database, input.type),
        ),
      ),
    home: publicProcedure.query(() =>
      readCached(['home'], () => readHome(database)),
    ),
    updates: publicProcedure
      .input(updatesInput)
      .query(({ input }) => listUpdates(database, input)),
    /** Omits ids that are unknown or unpublished. */
    summaries: publicProcedure
      .input(summariesInput)
      .query(({ input }) => findDatedSummariesByIds(database, input.ids)),
  })
}
