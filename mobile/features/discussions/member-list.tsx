import { useMemberList } from '@kardhara/client/discussions/use-moderation-lists.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { RowGroup } from '@/components/data/list-row.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Skeleton } from '@/components/data/skeleton.tsx'
import { Avatar } from '@/components/ui/avatar.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { MemberListName } from '@kardhara/client/discussions/use-moderation-lists.ts'

export function MemberList({ list }: { list: MemberListName }) {
  const { t } = useTranslation('discussions')
  const { state, releaseMember } = useMemberList(list)

  return (
    <ScreenStateView
      state={state}
      loading={<Skeleton className="h-14" />}
      empty={
        <Card>
          <Text className="text-muted">{t(`${list}.empty`)}</Text>
        </Card>
      }
    >
      {(members) => (
        <RowGroup>
          {members.map(({ id, displayName }) => (
            <View
              key={id}
              role="group"
              aria-label={displayName}
              className="flex-row items-center gap-3 py-2 pr-1 pl-4"
            >
              <Avatar name={displayName} />
              <Text variant="label" numberOfLines={1} className="flex-1">
                {displayName}
              </Text>
              <Button
                variant="ghost"
                size="compact"
                label={t(`${list}.action`)}
                onPress={() => releaseMember(id)}
              />
            </View>
          ))}
        </RowGroup>
      )}
    </ScreenStateView>
  )
}
