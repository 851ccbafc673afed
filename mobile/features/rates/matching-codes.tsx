import { useTranslation } from 'react-i18next'
import { formatCodeLabel } from '@kardhara/client/codes/code-labels.ts'
import { appendRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { Card } from '@/components/ui/card.tsx'
import { ChipRow } from '@/components/ui/chips.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'

/** One row that scrolls sideways, so that the rates stay on the first screen. */
export function MatchingCodes({
  codes,
  on,
}: {
  codes: ReadonlyArray<CodeSummary>
  on: IsoDate | undefined
}) {
  const { t } = useTranslation('rates')
  if (codes.length === 0) return null
  return (
    <ChipRow role="group" label={t('lookup.matchingCodes')}>
      {codes.map(({ code, path, description }) => (
        <Card
          key={code}
          className="w-40 px-3 py-2"
          onPress={() => openPath(appendRateDate(path, on))}
        >
          <Text className="font-medium text-sm text-accent">
            {formatCodeLabel(t, code)}
          </Text>
          <Text numberOfLines={2} className="text-xs">
            {description}
          </Text>
        </Card>
      ))}
    </ChipRow>
  )
}
