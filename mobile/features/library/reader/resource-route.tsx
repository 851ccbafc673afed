import {
  buildResourcePath,
  isResourceMissing,
  useResource,
} from '@kardhara/client/library/use-resource.ts'
import { useLocalSearchParams } from 'expo-router'
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'
import type { ComponentType } from 'react'

export function NotFoundScreen() {
  const { t } = useTranslation(['common', 'shell'])
  return (
    <Screen title={t('appName')}>
      <EmptyState
        icon={FileQuestionMark}
        title={t('errors.notFound')}
        message={t('shell:notFound')}
      >
        <Button
          role="link"
          label={t('actions.search')}
          onPress={() => openPath('/search')}
        />
      </EmptyState>
    </Screen>
  )
}

interface ResourceRouteProps {
  screen: ComponentType<{ resource: ResourceDetail }>
  /** Defaults to the segments of the catch-all route. */
  path?: string
}

/** Loads a resource and hands it to `screen`. */
export function ResourceRoute({
  screen: ResourceScreen,
  ...props
}: ResourceRouteProps) {
  const { t } = useTranslation()
  const params = useLocalSearchParams()
  const path = buildResourcePath(props.path ?? params.path)
  const state = useResource(path)
  if (state.status === 'ready')
    return <ResourceScreen key={path} resource={state.data} />
  if (isResourceMissing(state)) return <NotFoundScreen />

  return (
    <Screen title={t('appName')}>
      <StatePlaceholder state={state} />
    </Screen>
  )
}
