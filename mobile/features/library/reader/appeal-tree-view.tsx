import {
  OUTCOME_TONES,
  buildAppealBranches,
  formatDecisionByline,
} from '@kardhara/client/library/appeal-branches.ts'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import Svg, { Line, Path } from 'react-native-svg'
import { Section } from '@/components/layout/section.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Card } from '@/components/ui/card.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { useColors } from '@/theme/use-colors.ts'
import type { AppealBranch } from '@kardhara/client/library/appeal-branches.ts'
import type { AppealTree } from '@kardhara/core/library/cases.ts'

const CONNECTOR_WIDTH = 28
const TRUNK_X = 12
const ELBOW_PATH = `M${TRUNK_X} 0v26q0 8 8 8H${CONNECTOR_WIDTH}`

/** An elbow into a card, and a trunk that continues to the next sibling. */
function Connector({ hasNextSibling }: { hasNextSibling: boolean }) {
  const stroke = useColors()['line-strong']
  return (
    <View aria-hidden style={{ width: CONNECTOR_WIDTH }}>
      <Svg width="100%" height="100%" style={{ position: 'absolute' }}>
        <Path d={ELBOW_PATH} fill="none" stroke={stroke} strokeWidth={1.5} />
        {hasNextSibling && (
          <Line
            x1={TRUNK_X}
            x2={TRUNK_X}
            y1={0}
            y2="100%"
            stroke={stroke}
            strokeWidth={1.5}
          />
        )}
      </Svg>
    </View>
  )
}

function DecisionCard({
  branch: { node, outcome },
  isCurrent,
}: {
  branch: AppealBranch
  isCurrent: boolean
}) {
  const { t } = useTranslation(['reader', 'common'])
  const isLink = node.isHeld && !isCurrent

  return (
    <Card
      onPress={isLink ? () => openPath(node.path) : undefined}
      className={cn(
        'gap-1 p-3',
        isCurrent && 'border-2 border-accent',
        !node.isHeld && 'border-dashed border-line-strong',
      )}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="label" className="shrink">
          {node.forum}
        </Text>
        {isCurrent && <Badge tone="accent" label={t('appealTree.current')} />}
        {outcome && (
          <Badge
            tone={OUTCOME_TONES[outcome]}
            label={t(`common:appealOutcome.${outcome}`)}
          />
        )}
      </View>
      {isLink && (
        <Text numberOfLines={2} className="text-sm text-accent">
          {node.title}
        </Text>
      )}
      <Text variant="caption">{formatDecisionByline(node, t)}</Text>
    </Card>
  )
}

function BranchList({
  branches,
  currentPath,
  isNested,
}: {
  branches: Array<AppealBranch>
  currentPath: string
  isNested?: boolean
}) {
  if (branches.length === 0) return null
  return (
    <View role="list" className={cn(!isNested && 'gap-3')}>
      {branches.map((branch, branchIndex) => (
        <View key={branch.node.path} role="listitem" className="flex-row">
          {isNested && (
            <Connector hasNextSibling={branchIndex < branches.length - 1} />
          )}
          <View className={cn('flex-1', isNested && 'pt-3')}>
            <DecisionCard
              branch={branch}
              isCurrent={branch.node.path === currentPath}
            />
            <BranchList
              branches={branch.lowerBranches}
              currentPath={currentPath}
              isNested
            />
          </View>
        </View>
      ))}
    </View>
  )
}

export function AppealTreeView({
  tree,
  currentPath,
}: {
  tree: AppealTree
  currentPath: string
}) {
  const { t } = useTranslation('reader')
  return (
    <Section title={t('appealTree.heading')}>
      <BranchList
        branches={buildAppealBranches(tree)}
        currentPath={currentPath}
      />
    </Section>
  )
}
