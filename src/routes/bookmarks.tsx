import { createFileRoute } from '@tanstack/react-router'
import { BookmarksPage } from '#/features/bookmarks/components/bookmarks-page.tsx'

export const Route = createFileRoute('/bookmarks')({ component: BookmarksPage })
