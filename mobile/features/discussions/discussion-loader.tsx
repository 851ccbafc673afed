import { useDiscussion } from '@kardhara/client/discussions/use-discussion.ts'
import { router, useLocalSearchParams } from 'expo-router'
import MessageSquareOff from 'lucide-react-native/icons/message-square-off'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Button } from '@/components/ui/button.tsx'
import type { DiscussionDetail } from '@kardhara/core/discussions/discussion.ts'
import type { ReactNode } from 'react'

/** Loads the discussion that the route names, and draws a whole screen for every other state. */
export function DiscussionLoader({
  children,
}: {
  children: (discussion: DiscussionDetail) => ReactNode
}) {
  const { t } = useTranslation('discussions')
  const state = useDiscussion(useLocalSearchParams<{ id: string }>().id)
  if (state.status === 'ready') return children(state.data)

  return (
    <Screen title={t('detailTitle')}>
      <StatePlaceholder
        state={state}
        empty={
          <EmptyState
            icon={MessageSquareOff}
            title={t('missing.title')}
            message={t('missing.body')}
          >
            <Button
              role="link"
              variant="secondary"
              label={t('all')}
              onPress={() => router.dismissTo('/discussions')}
            />
          </EmptyState>
        }
      />
    </Screen>
  )
}
