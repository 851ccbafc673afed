import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { useSession } from '@kardhara/client/account/use-session.ts'
import {
  EDITOR_SECTION_PATHS,
  useEditorSections,
} from '@kardhara/client/editorial/use-editor-sections.ts'
import { router, usePathname } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { EditorSection } from '@kardhara/client/editorial/use-editor-sections.ts'
import type { ComponentProps, ReactNode } from 'react'

/** Shows `children` to editors only. The server checks every call as well. */
export function EditorGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation(['editorial', 'common'])
  const { isLoaded, isEditor, member } = useSession()
  const pathname = usePathname()
  if (isEditor) return children

  return (
    <Screen title={t('title')}>
      {isLoaded && (
        <EmptyState
          icon={Lock}
          title={t('common:errors.editorsOnly')}
          message={t('gate.message')}
        >
          {!member && (
            <Button
              label={t('common:actions.signIn')}
              role="link"
              onPress={() => openPath(buildSignInPath(pathname))}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  )
}

function SectionChips({ section }: { section: EditorSection }) {
  const { t } = useTranslation('editorial')
  return (
    <Chips
      label={t('sectionsLabel')}
      options={useEditorSections()}
      value={section}
      onChange={(selectedSection) =>
        router.replace(EDITOR_SECTION_PATHS[selectedSection])
      }
    />
  )
}

type EditorFrameProps = Omit<ComponentProps<typeof Screen>, 'title'> & {
  section: EditorSection
}

/** The screen around each of the desk's lists. */
export function EditorFrame({
  section,
  children,
  ...screenProps
}: EditorFrameProps) {
  const { t } = useTranslation('editorial')
  return (
    <EditorGate>
      <Screen title={t('title')} {...screenProps}>
        <View
          className={
            screenProps.isScrollable === false ? 'px-4 pb-2' : undefined
          }
        >
          <SectionChips section={section} />
        </View>
        {children}
      </Screen>
    </EditorGate>
  )
}
