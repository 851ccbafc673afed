import CalendarSearch from 'lucide-react-native/icons/calendar-search'
import { useTranslation } from 'react-i18next'
import { useHasRateTable } from '@kardhara/client/rates/use-has-rate-table.ts'
import { ListRow } from '@/components/data/list-row.tsx'
import { openPath } from '@/navigation/open-path.ts'

/** Links a notification to its rate table with amendments applied. Draws nothing for any other resource. */
export function RateTableOnDate({ path }: { path: string }) {
  const { t } = useTranslation('rates')
  if (!useHasRateTable(path)) return null
  return (
    <ListRow
      icon={CalendarSearch}
      title={t('table.title')}
      className="rounded-card bg-rate-tint"
      onPress={() =>
        openPath(`/rate-table?notification=${encodeURIComponent(path)}`)
      }
    />
  )
}
