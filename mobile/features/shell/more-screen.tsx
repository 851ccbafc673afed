import { useSession } from '@kardhara/client/account/use-session.ts'
import { TILE_NAMES } from '@kardhara/client/home/use-home.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { AppearanceSheet } from '@/features/library/reader/reader-sheets.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { DESTINATION_ICONS } from './destination-icons.ts'
import type { DestinationName } from '@kardhara/client/shell/destinations.ts'

const TOOL_NAMES = [
  'updates',
  'deadlines',
  'discussions',
  'checkCitations',
] as const
const LIBRARY_NAMES = TILE_NAMES.filter((name) =>
  TOOL_NAMES.every((toolName) => toolName !== name),
)

function DestinationRow({
  name,
  subtitle,
}: {
  name: DestinationName
  subtitle?: string
}) {
  const { t } = useTranslation('shell')
  return (
    <ListRow
      icon={DESTINATION_ICONS[name]}
      title={t(`nav.${name}`)}
      subtitle={subtitle}
      onPress={() => openPath(DESTINATION_PATHS[name])}
    />
  )
}

export function MoreScreen() {
  const { t } = useTranslation(['shell', 'home'])
  const { member, isEditor } = useSession()
  const [isAppearanceOpen, setIsAppearanceOpen] = useState(false)
  return (
    <Screen isTab title={t('nav.more')}>
      <RowGroup>
        {member ? (
          <DestinationRow
            name="account"
            subtitle={member.displayName ?? undefined}
          />
        ) : (
          <DestinationRow
            name="signIn"
            subtitle={t('home:more.signInBenefit')}
          />
        )}
        {isEditor && <DestinationRow name="editor" />}
      </RowGroup>
      <RowGroup>
        {TOOL_NAMES.map((name) => (
          <DestinationRow key={name} name={name} />
        ))}
      </RowGroup>
      <RowGroup>
        <DestinationRow name="notificationSettings" />
        <ListRow
          role="button"
          icon={SunMoon}
          title={t('home:more.appearance')}
          onPress={() => setIsAppearanceOpen(true)}
        />
        <DestinationRow name="about" />
      </RowGroup>
      <Section title={t('nav.library')}>
        <RowGroup>
          {LIBRARY_NAMES.map((name) => (
            <DestinationRow key={name} name={name} />
          ))}
        </RowGroup>
      </Section>
      <AppearanceSheet
        isOpen={isAppearanceOpen}
        onClose={() => setIsAppearanceOpen(false)}
      />
    </Screen>
  )
}
