import { createAccountRouter } from '#/features/account/account-router.ts'
import { createAlertRouter } from '#/features/alerts/alert-router.ts'
import { createAssistantRouter } from '#/features/assistant/assistant-router.ts'
import { createBookmarkRouter } from '#/features/bookmarks/bookmark-router.ts'
import { createCaseRouter } from '#/features/cases/case-router.ts'
import { createCodeRouter } from '#/features/codes/code-router.ts'
import { createDeadlineRouter } from '#/features/deadlines/deadline-router.ts'
import { createDiscussionRouter } from '#/features/discussions/discussion-router.ts'
import { createEditorialRouter } from '#/features/editorial/editorial-router.ts'
import { createLibraryRouter } from '#/features/library/library-router.ts'
import { createRateRouter } from '#/features/rates/rate-router.ts'
import { createSearchRouter } from '#/features/search/search-router.ts'
import { createShellRouter } from '#/features/shell/shell-router.ts'
import { createWatcherRouter } from '#/features/watcher/watcher-router.ts'
import { createRouter } from '#/integrations/trpc/procedures.ts'
import type { Dependencies } from './dependencies.ts'

export function createAppRouter(dependencies: Dependencies) {
  return createRouter({
    account: createAccountRouter(dependencies),
    alerts: createAlertRouter(dependencies),
    assistant: createAssistantRouter(dependencies),
    bookmarks: createBookmarkRouter(dependencies),
    cases: createCaseRouter(dependencies),
    codes: createCodeRouter(dependencies),
    deadlines: createDeadlineRouter(dependencies),
    discussions: createDiscussionRouter(dependencies),
    editorial: createEditorialRouter(dependencies),
    library: createLibraryRouter(dependencies),
    rates: createRateRouter(dependencies),
    search: createSearchRouter(dependencies),
    shell: createShellRouter(dependencies),
    watcher: createWatcherRouter(dependencies),
  })
}

export type AppRouter = ReturnType<typeof createAppRouter>
