import { useTranslation } from 'react-i18next'
import { useMemberList } from '@kardhara/client/discussions/use-moderation-lists.ts'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Avatar } from '#/components/ui/avatar.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Skeleton } from '#/components/ui/skeleton.tsx'
import type { MemberListName } from '@kardhara/client/discussions/use-moderation-lists.ts'

export function MemberList({ list }: { list: MemberListName }) {
  const { t } = useTranslation('discussions')
  const { state, releaseMember } = useMemberList(list)

  return (
    <ScreenStateView
      state={state}
      loading={<Skeleton className="h-13" />}
      empty={<Card className="text-muted">{t(`${list}.empty`)}</Card>}
    >
      {(members) => (
        <Card variant="list">
          {members.map(({ id, displayName }) => (
            <div
              key={id}
              role="group"
              aria-label={displayName}
              className="flex items-center gap-3 px-4 py-2.5"
            >
              <Avatar name={displayName} />
              <span className="min-w-0 grow font-medium">{displayName}</span>
              <Button
                variant="secondary"
                size="sm"
                onClick={() => releaseMember(id)}
              >
                {t(`${list}.action`)}
              </Button>
            </div>
          ))}
        </Card>
      )}
    </ScreenStateView>
  )
}
