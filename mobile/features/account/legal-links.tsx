import { LEGAL_DOCUMENT_NAMES } from '@kardhara/client/account/use-legal-document.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { openPath } from '@/navigation/open-path.ts'

export function LegalLinks() {
  const { t } = useTranslation('legal')
  return (
    <View className="flex-row flex-wrap justify-center">
      {LEGAL_DOCUMENT_NAMES.map((name) => (
        <Button
          key={name}
          role="link"
          variant="ghost"
          size="compact"
          label={t(`${name}.title`)}
          onPress={() => openPath(`/${name}`)}
        />
      ))}
    </View>
  )
}
