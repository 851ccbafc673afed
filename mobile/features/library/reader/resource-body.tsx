import { buildReaderText } from '@kardhara/client/library/reader-rows.ts'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { useSelectionSheet } from './reader-sheets.tsx'
import { ResourceHeader } from './resource-header.tsx'
import { splitLongTables } from './table-layout.ts'
import { TextRow } from './text-row.tsx'
import { TextLead } from './text-surroundings.tsx'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

const ROWS_PER_STEP = 40

export function useReaderText(resource: ResourceDetail) {
  const text = useMemo(() => {
    const { rows, headingNotes } = buildReaderText(resource)
    return { rows: splitLongTables(rows), headingNotes }
  }, [resource])
  return { ...text, ...useSelectionSheet(resource, text.rows) }
}

/** A resource as the reader shows it, for previews inside a screen that already scrolls. */
export function ResourceBody({ resource }: { resource: ResourceDetail }) {
  const { t } = useTranslation()
  const { rows, headingNotes, onSelect, sheet } = useReaderText(resource)
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP)

  return (
    <View className="gap-4">
      <ResourceHeader resource={resource} />
      <TextLead
        resource={resource}
        headingNotes={headingNotes}
        onSelect={onSelect}
      />
      <View className="overflow-hidden rounded-card border border-line bg-card py-2">
        {rows.slice(0, rowCount).map((row) => (
          <TextRow key={row.anchor} row={row} onSelect={onSelect} />
        ))}
        {rows.length > rowCount && (
          <Button
            variant="ghost"
            label={t('actions.showMore')}
            onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
          />
        )}
      </View>
      {sheet}
    </View>
  )
}
