import { formatDate } from '@kardhara/core/format/dates.ts'
import { joinLabels } from './resource-labels.ts'
import type {
  AppealOutcome,
  AppealTree,
  AppealTreeNode,
} from '@kardhara/core/library/cases.ts'
import type { ReaderTranslator } from './status-notices.ts'

export const OUTCOME_TONES = {
  affirmed: 'success',
  reversed: 'danger',
  modified: 'warning',
  remanded: 'warning',
} as const

export interface AppealBranch {
  node: AppealTreeNode
  /** What the decision above did with this one. */
  outcome: AppealOutcome | null
  lowerBranches: Array<AppealBranch>
}

/** Nests the decisions under those that heard their appeals, highest forum outermost. */
export function buildAppealBranches({
  nodes,
  edges,
}: AppealTree): Array<AppealBranch> {
  const nodesByPath = new Map(nodes.map((node) => [node.path, node]))
  const expandedPaths = new Set<string>()

  function buildBranch(
    node: AppealTreeNode,
    outcome: AppealOutcome | null,
  ): AppealBranch {
    // A decision appealed twice appears under both appeals, but its own history appears once.
    if (expandedPaths.has(node.path))
      return { node, outcome, lowerBranches: [] }
    expandedPaths.add(node.path)

    const lowerBranches = edges
      .filter((edge) => edge.higherPath === node.path)
      .flatMap((edge) => {
        const lowerNode = nodesByPath.get(edge.lowerPath)
        return lowerNode ? buildBranch(lowerNode, edge.outcome) : []
      })
    return { node, outcome, lowerBranches }
  }

  const appealedPaths = new Set(edges.map((edge) => edge.lowerPath))
  return nodes
    .filter((node) => !appealedPaths.has(node.path))
    .map((node) => buildBranch(node, null))
}

export function formatDecisionByline(
  { number, decidedOn, isHeld }: AppealTreeNode,
  t: ReaderTranslator,
): string {
  return joinLabels(
    number,
    decidedOn && formatDate(decidedOn),
    !isHeld && t('appealTree.notHeld'),
  )
}
