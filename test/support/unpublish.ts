import { createSignedInAccount } from './test-accounts.ts'
import type { TestBackend } from './test-backend.ts'

/** Unpublishes the resource at `path` as an editor would. Returns a function that publishes it again. */
export async function unpublishByPath(
  backend: Pick<TestBackend, 'dependencies' | 'createCaller'>,
  path: string,
) {
  const caller = backend.createCaller(
    await createSignedInAccount(backend.dependencies, { isEditor: true }),
  )
  const { id } = await caller.library.get({ path })
  const { version } = await caller.editorial.get({ id })
  const draft = await caller.editorial.unpublish({ id, version })
  return () =>
    caller.editorial.save({
      target: { id, version: draft.version },
      form: draft.form,
      publish: true,
    })
}
