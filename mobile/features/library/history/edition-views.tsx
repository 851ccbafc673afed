import {
  useEdition,
  useEditionComparison,
} from '@kardhara/client/library/use-history.ts'
import { FlashList } from '@shopify/flash-list'
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { StatePlaceholder } from '@/components/data/screen-state-view.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Chips } from '@/components/ui/chips.tsx'
import { SelectField } from '@/components/ui/select.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ReaderNotices } from '../reader/reader-notices.tsx'
import { useReaderText } from '../reader/resource-body.tsx'
import { TextRow } from '../reader/text-row.tsx'
import { ResourceSource, TextLead } from '../reader/text-surroundings.tsx'
import { getIndent, useLawFont } from '../reader/use-law-font.ts'
import type {
  CaptionedParagraph,
  HistoryParams,
  ProvisionHistory,
} from '@kardhara/client/library/use-history.ts'
import type { ResourceDetail } from '@kardhara/core/library/resource-detail.ts'

interface EditionViewProps {
  resource: ResourceDetail
  history: ProvisionHistory
  onChange: (params: HistoryParams) => void
}

const CHANGE_CLASSES = {
  same: '',
  removed: 'bg-danger-tint text-danger line-through',
  added: 'bg-success-tint text-success underline',
}

function EditionSelect({
  history,
  ...props
}: {
  history: ProvisionHistory
  label: string
  value: string
  onChange: (date: string) => void
}) {
  return (
    <View className="grow basis-40">
      <SelectField options={history.editionOptions} {...props} />
    </View>
  )
}

export function EditionReader({
  resource,
  history,
  onChange,
}: EditionViewProps) {
  const { t } = useTranslation('reader')
  const state = useEdition(resource, history.editionDate)
  const edition = state.status === 'ready' ? state.data : undefined
  const { rows, headingNotes, onSelect, sheet } = useReaderText(
    edition?.resource ?? resource,
  )

  return (
    <>
      <FlashList
        data={edition ? rows : []}
        keyExtractor={(row) => row.anchor}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <TextRow row={item} onSelect={onSelect} />}
        ListHeaderComponent={
          <View className="gap-3 p-4">
            <EditionSelect
              history={history}
              label={t('history.edition')}
              value={history.editionDate}
              onChange={(date) => onChange({ edition: date })}
            />
            <StatePlaceholder state={state} />
            {edition && <ReaderNotices notices={edition.notices} />}
            {edition && (
              <TextLead
                resource={edition.resource}
                headingNotes={headingNotes}
                onSelect={onSelect}
              />
            )}
          </View>
        }
        ListFooterComponent={
          edition && <ResourceSource resource={edition.resource} />
        }
      />
      {sheet}
    </>
  )
}

function ComparedRow({
  paragraph: { depth, caption, spans },
}: {
  paragraph: CaptionedParagraph
}) {
  const { t } = useTranslation('reader')
  const { style, regularClassName } = useLawFont()
  const spokenText = spans
    .map(({ kind, text }) =>
      kind === 'same' ? text : t(`history.spoken.${kind}`, { text }),
    )
    .join(' ')

  return (
    <View className="bg-card px-4 py-1.5">
      {caption ? (
        <Text className="mt-2 font-semibold text-xs text-muted">{caption}</Text>
      ) : null}
      <Text
        accessibilityLabel={spokenText}
        className={regularClassName}
        style={{ ...style, marginLeft: getIndent(depth) }}
      >
        {spans.map(({ kind, text }, spanIndex) => (
          <Text
            key={spanIndex}
            variant="inline"
            className={CHANGE_CLASSES[kind]}
          >
            {text}
          </Text>
        ))}
      </Text>
    </View>
  )
}

export function EditionComparisonView({
  resource,
  history,
  onChange,
}: EditionViewProps) {
  const { t } = useTranslation('reader')
  const state = useEditionComparison(resource, history)
  const comparison = state.status === 'ready' ? state.data : undefined
  if (history.editionOptions.length < 2) {
    return (
      <View className="p-4">
        <EmptyState
          icon={GitCompareArrows}
          title={t('history.singleEdition')}
        />
      </View>
    )
  }

  return (
    <FlashList
      data={comparison?.paragraphs}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ComparedRow paragraph={item} />}
      ListHeaderComponent={
        <View className="gap-3 p-4">
          <View className="flex-row flex-wrap gap-2">
            <EditionSelect
              history={history}
              label={t('history.from')}
              value={history.fromDate}
              onChange={(from) => onChange({ from })}
            />
            <EditionSelect
              history={history}
              label={t('history.to')}
              value={history.toDate}
              onChange={(to) => onChange({ to })}
            />
          </View>
          <StatePlaceholder state={state} />
          {comparison && (
            <>
              <View className="flex-row flex-wrap gap-2">
                {comparison.badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </View>
              <Text variant="caption">{comparison.method}</Text>
              <ReaderNotices notices={comparison.notices} />
              <Chips
                label={t('history.scope')}
                options={history.scopeOptions}
                value={history.scope}
                onChange={(scope) => onChange({ scope })}
              />
            </>
          )}
        </View>
      }
    />
  )
}
