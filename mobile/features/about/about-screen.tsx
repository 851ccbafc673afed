import { useAbout } from '@kardhara/client/about/use-about.ts'
import { usePlatform } from '@kardhara/client/app-context.ts'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Wordmark } from '@/components/brand/wordmark.tsx'
import { ListRow, RowGroup } from '@/components/data/list-row.tsx'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { LegalLinks } from '@/features/account/legal-links.tsx'

export function AboutScreen() {
  const { t } = useTranslation(['about', 'common'])
  const { publicUrl, openUrl } = usePlatform()
  const about = useAbout()
  const externalIcon = <Icon icon={ArrowUpRight} size={18} />
  return (
    <Screen title={t('title')} contentClassName="gap-5">
      <View className="gap-3">
        <Wordmark />
        <Text>{t('introduction')}</Text>
        <Text variant="caption">{about.versionLabel}</Text>
      </View>
      <Notice
        tone="accent"
        title={t('independenceTitle')}
        message={t('common:notGovernment')}
      />
      <Section title={t('disclaimer.title')}>
        {about.disclaimerParagraphs.map((paragraph) => (
          <Text key={paragraph}>{paragraph}</Text>
        ))}
      </Section>
      <Section title={t('sources.title')}>
        <RowGroup>
          {about.sources.map(({ name, content, url }) => (
            <ListRow
              key={url}
              title={name}
              subtitle={content}
              trailing={externalIcon}
              onPress={() => void openUrl(url)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('website.title')}>
        <RowGroup>
          <ListRow
            title={new URL(publicUrl).host}
            subtitle={t('website.body')}
            trailing={externalIcon}
            onPress={() => void openUrl(publicUrl)}
          />
        </RowGroup>
      </Section>

      <Section title={t('licences.title')}>
        <Text variant="caption">{t('licences.body')}</Text>
      </Section>
      <LegalLinks />
    </Screen>
  )
}
