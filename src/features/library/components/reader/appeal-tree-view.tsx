import { useTranslation } from 'react-i18next'
import {
  OUTCOME_TONES,
  buildAppealBranches,
  formatDecisionByline,
} from '@kardhara/client/library/appeal-branches.ts'
import { Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type { AppealTree } from '@kardhara/core/library/cases.ts'
import type { AppealBranch } from '@kardhara/client/library/appeal-branches.ts'

const CARD_CLASSES =
  'flex flex-col gap-0.5 rounded-card border bg-card px-3.5 py-2.5'

/** An elbow into each card, and a trunk that continues to the next sibling. */
const CONNECTOR_CLASSES =
  'relative ml-4 pt-3 pl-5 before:absolute before:top-0 before:left-0 before:h-8 before:w-5 before:rounded-bl-lg before:border-b before:border-l before:border-line-strong not-last:after:absolute not-last:after:inset-y-0 not-last:after:left-0 not-last:after:border-l not-last:after:border-line-strong'

function DecisionCard({
  branch: { node, outcome },
  isCurrent,
}: {
  branch: AppealBranch
  isCurrent: boolean
}) {
  const { t } = useTranslation(['reader', 'common'])
  const content = (
    <>
      <span className="flex flex-wrap items-center gap-x-2 gap-y-1 font-medium">
        {node.forum}
        {isCurrent && <Badge tone="accent">{t('appealTree.current')}</Badge>}
        {outcome && (
          <Badge tone={OUTCOME_TONES[outcome]}>
            {t(`common:appealOutcome.${outcome}`)}
          </Badge>
        )}
      </span>
      {node.title && !isCurrent && (
        <span className="line-clamp-2 text-accent">{node.title}</span>
      )}
      <span className="text-xs text-muted">
        {formatDecisionByline(node, t)}
      </span>
    </>
  )

  return node.isHeld && !isCurrent ? (
    <PathLink
      path={node.path}
      className={cn(CARD_CLASSES, 'transition-colors hover:border-accent')}
    >
      {content}
    </PathLink>
  ) : (
    <div
      aria-current={isCurrent || undefined}
      className={cn(
        CARD_CLASSES,
        isCurrent
          ? 'border-accent ring-1 ring-accent'
          : 'border-dashed border-line-strong/60',
      )}
    >
      {content}
    </div>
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
    <ul className={cn(!isNested && 'flex flex-col gap-3')}>
      {branches.map((branch) => (
        <li
          key={branch.node.path}
          className={cn(isNested && CONNECTOR_CLASSES)}
        >
          <DecisionCard
            branch={branch}
            isCurrent={branch.node.path === currentPath}
          />
          <BranchList
            branches={branch.lowerBranches}
            currentPath={currentPath}
            isNested
          />
        </li>
      ))}
    </ul>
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
