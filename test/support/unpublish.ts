import { createSignedInAccount } from './test-accounts.ts'
import type { TestBackend } from './test-backend.ts'

/** Unpublishes the resource at `path` as an editor would. */
export async function unpublishByPath(
  backend: Pick<TestBackend, 'dependencies' | 'createCaller'>,
  path: string,
): Promise<void> {
  const caller = backend.createCaller(
    await createSignedInAccount(backend.dependencies, { isEditor: true }),
  )
  const { id } = await caller.library.get({ path })
  const { version } = await caller.editorial.get({ id })
  await caller.editorial.unpublish({ id, version })
}
