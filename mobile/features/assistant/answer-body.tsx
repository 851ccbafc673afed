import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { RowGroup } from '@/components/data/list-row.tsx'
import { StatusBadge } from '@/components/data/resource-badges.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type {
  AnswerSource,
  AnswerView,
} from '@kardhara/client/assistant/use-answer.ts'

function Statement({
  kind,
  lead,
  segments,
  source,
}: AnswerView['statements'][number]) {
  const content = (
    <>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text
            key={index}
            variant="inline"
            className="bg-warning-tint font-serif-semibold"
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {source && (
        <Text
          variant="inline"
          className="font-semibold text-accent"
          onPress={() => openPath(source.path)}
        >
          {`\u00a0[${source.citationNumber}]`}
        </Text>
      )}
    </>
  )

  if (kind === 'note') return <Text variant="caption">{content}</Text>
  if (kind === 'caveat') {
    return (
      <View className="flex-row gap-2">
        <Icon icon={TriangleAlert} color="warning" size={18} />
        <Text variant="caption" className="flex-1">
          {content}
        </Text>
      </View>
    )
  }
  return kind === 'value' ? (
    <View className="gap-0.5 rounded-card bg-shell px-3.5 py-3">
      <Text className="font-semibold text-xl">{lead}</Text>
      <Text>{content}</Text>
    </View>
  ) : (
    <View className="gap-1.5">
      {lead ? (
        <Text variant="caption" className="font-semibold">
          {lead}
        </Text>
      ) : null}
      <View className="border-l-2 border-line-strong pl-3">
        <Text variant="law">{content}</Text>
      </View>
    </View>
  )
}

function SourceRow({ source }: { source: AnswerSource }) {
  return (
    <Pressable
      role="link"
      onPress={() => openPath(source.path)}
      className="min-h-13 flex-row items-center gap-3 px-3 py-2 active:bg-shell"
    >
      <View className="min-h-6 min-w-6 items-center justify-center rounded-sheet bg-accent-tint px-1.5">
        <Text className="font-semibold text-xs text-accent">
          {source.citationNumber}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="label" numberOfLines={3} className="shrink text-sm">
            {source.label}
          </Text>
          <StatusBadge status={source.displayStatus} />
        </View>
        <Text variant="caption" numberOfLines={1} className="text-xs">
          {source.detail}
        </Text>
      </View>
    </Pressable>
  )
}

export function AnswerBody({ answer }: { answer: AnswerView }) {
  const { t } = useTranslation('assistant')
  if (answer.sources.length === 0) return <Text>{t('notFound')}</Text>

  return (
    <View className="gap-4">
      {answer.statements.map((statement, index) => (
        <Statement key={index} {...statement} />
      ))}
      <View role="group" aria-label={t('sources')}>
        <RowGroup>
          {answer.sources.map((source) => (
            <SourceRow key={source.path} source={source} />
          ))}
        </RowGroup>
      </View>
    </View>
  )
}
