import { useDiscussionList } from '@kardhara/client/discussions/use-discussion-list.ts'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { FloatingButton } from '@/components/ui/floating-button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { DiscussionRow } from './discussion-row.tsx'

export function DiscussionsScreen() {
  const { t } = useTranslation('discussions')
  const list = useDiscussionList()

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      floatingButton={
        <FloatingButton
          icon={Plus}
          label={t('newTitle')}
          onPress={() => openPath(list.newDiscussionPath)}
        />
      }
    >
      <PagedList
        {...list}
        getKey={(discussion) => discussion.id}
        renderItem={(discussion) => <DiscussionRow discussion={discussion} />}
        header={
          <Text variant="caption" className="pb-1">
            {t('description')}
          </Text>
        }
        empty={
          <EmptyState
            icon={MessagesSquare}
            title={t('empty.title')}
            message={t('empty.body')}
          />
        }
      />
    </Screen>
  )
}
