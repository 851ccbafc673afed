import { useLegalDocument } from '@kardhara/client/account/use-legal-document.ts'
import { usePlatform } from '@kardhara/client/app-context.ts'
import { openURL } from 'expo-linking'
import Mail from 'lucide-react-native/icons/mail'
import { useTranslation } from 'react-i18next'
import { Screen } from '@/components/layout/screen.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import { showToast } from '@/components/ui/toast.tsx'
import type { LegalDocumentName } from '@kardhara/client/account/use-legal-document.ts'

export function LegalScreen({ name }: { name: LegalDocumentName }) {
  const { t } = useTranslation(['legal', 'common'])
  const { title, summary, sections, publisher } = useLegalDocument(name)
  const { copyText } = usePlatform()
  const email = publisher?.email

  async function composeMail(address: string) {
    try {
      await openURL(`mailto:${address}`)
    } catch {
      // The phone has no mail app.
      await copyText(address)
      showToast(t('common:copied'))
    }
  }

  return (
    <Screen title={title} contentClassName="gap-5">
      <Text className="text-muted">{summary}</Text>
      {publisher && (
        <Card className="gap-1">
          <Text variant="overline">{t('publisher')}</Text>
          <Text className="font-semibold">{publisher.name}</Text>
          {publisher.address ? (
            <Text selectable>{publisher.address}</Text>
          ) : null}
          {email ? (
            <Button
              role="link"
              variant="secondary"
              icon={Mail}
              label={email}
              className="mt-2"
              onPress={() => void composeMail(email)}
            />
          ) : null}
        </Card>
      )}
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
    </Screen>
  )
}
