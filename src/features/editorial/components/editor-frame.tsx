import { useLocation } from '@tanstack/react-router'
import { Lock } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSession } from '@kardhara/client/account/use-session.ts'
import {
  EDITOR_SECTION_PATHS,
  useEditorSections,
} from '@kardhara/client/editorial/use-editor-sections.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { ButtonLink } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { SkeletonRows } from '#/components/ui/skeleton.tsx'
import type { EditorSection } from '@kardhara/client/editorial/use-editor-sections.ts'
import type { ReactNode } from 'react'

/** Shows `children` to editors only. The server checks every call as well. */
export function EditorGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['editorial', 'common'])
  const { isLoaded, isEditor, member } = useSession()
  const { href } = useLocation()
  if (isEditor) return children

  return (
    <Page title={t('title')} isPrivate>
      {isLoaded ? (
        <EmptyState
          icon={Lock}
          title={t('common:errors.editorsOnly')}
          description={t('gate.message')}
          action={
            !member && (
              <ButtonLink path={buildSignInPath(href)}>
                {t('common:actions.signIn')}
              </ButtonLink>
            )
          }
        />
      ) : (
        <SkeletonRows />
      )}
    </Page>
  )
}

function SectionLinks({ section }: { section: EditorSection }) {
  const { t } = useTranslation('editorial')
  return (
    <nav
      aria-label={t('sectionsLabel')}
      className="flex overflow-x-auto border-b"
    >
      {useEditorSections().map(({ value, label, count }) => (
        <PathLink
          key={value}
          path={EDITOR_SECTION_PATHS[value]}
          className={cn('tab', value === section && 'border-ink! text-ink!')}
        >
          {label} {count && <Badge>{count}</Badge>}
        </PathLink>
      ))}
    </nav>
  )
}

interface EditorFrameProps {
  section: EditorSection
  actions?: ReactNode
  children: ReactNode
}

/** The page around each of the desk's lists. */
export function EditorFrame({ section, actions, children }: EditorFrameProps) {
  const { t } = useTranslation('editorial')
  return (
    <EditorGate>
      <Page title={t('title')} actions={actions} isPrivate>
        <SectionLinks section={section} />
        {children}
      </Page>
    </EditorGate>
  )
}
