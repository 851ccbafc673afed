import { useCitationActions } from '@kardhara/client/library/use-citation-actions.ts'
import { findStatute } from '@kardhara/core/library/statutes.ts'
import ALargeSmall from 'lucide-react-native/icons/a-large-small'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen.tsx'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { BookmarkButton } from '@/features/bookmarks/bookmark-button.tsx'
import { ReaderList } from './reader-list.tsx'
import { AppearanceSheet } from './reader-sheets.tsx'
import { ResourceRoute } from './resource-route.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

function Reader({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation(['reader', 'common'])
  const { shareLink } = useCitationActions(resource)
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false)

  return (
    <Screen
      title={
        findStatute(resource.path)?.shortTitle ??
        t(`common:typePlural.${resource.type}`)
      }
      isScrollable={false}
      headerActions={
        <>
          <BookmarkButton resource={resource} />
          <IconButton
            icon={Share2}
            label={t('common:actions.share')}
            onPress={shareLink.run}
          />
          <IconButton
            icon={ALargeSmall}
            label={t('actions.appearance')}
            onPress={() => setIsAppearanceOpen(true)}
          />
        </>
      }
    >
      <ReaderList resource={resource} />
      <AppearanceSheet
        isOpen={isAppearanceOpen}
        onClose={() => setIsAppearanceOpen(false)}
      />
    </Screen>
  )
}

export function ReaderScreen({ path }: { path?: string }) {
  return <ResourceRoute screen={Reader} path={path} />
}
