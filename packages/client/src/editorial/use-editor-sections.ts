import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'

export const EDITOR_SECTION_PATHS = {
  drafts: '/editor',
  review: '/editor?view=review',
  published: '/editor?view=published',
  uploads: '/editor/uploads',
  rates: '/editor/rates',
  deadlines: '/editor/deadlines',
  reports: '/editor/reports',
} as const

export type EditorSection = keyof typeof EDITOR_SECTION_PATHS

export function useEditorSections() {
  const { t } = useTranslation('editorial')
  const trpc = useTRPC()
  const counts: Partial<Record<EditorSection, number>> =
    useQuery(trpc.editorial.counts.queryOptions()).data ?? {}
  return (Object.keys(EDITOR_SECTION_PATHS) as Array<EditorSection>).map(
    (section) => ({
      value: section,
      label: t(`sections.${section}`),
      count: counts[section] || undefined,
    }),
  )
}
