import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { useCode } from '@kardhara/client/codes/use-code.ts'
import { Text } from '@/components/ui/text.tsx'
import { ExpandableText } from '@/features/rates/expandable-text.tsx'
import { RateNotices } from '@/features/rates/rate-notices.tsx'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

interface CodeHeaderProps {
  code: string
  on: IsoDate | undefined
  /** False where the screen's title already names the code. */
  hasLabel?: boolean
}

export function CodeHeader({ code, on, hasLabel = false }: CodeHeaderProps) {
  const { t } = useTranslation('rates')
  const { label, detail, isUnlisted, suggestion } = useCode(code, on)
  // The title adds the parent to a short description such as "Other", and cuts a long one.
  const description =
    detail &&
    (detail.resource.title.endsWith('…')
      ? detail.description
      : detail.resource.title)

  return (
    <View className="gap-1">
      {hasLabel && <Text variant="title">{label}</Text>}
      {description ? (
        <ExpandableText text={description} className="font-medium" />
      ) : null}
      {isUnlisted && (
        <RateNotices
          notices={[
            {
              tone: 'neutral',
              message: t('codes.unlisted'),
              links: suggestion ? [suggestion] : [],
            },
          ]}
        />
      )}
    </View>
  )
}
