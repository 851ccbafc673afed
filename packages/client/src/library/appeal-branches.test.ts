import { expect, test } from 'vitest'
import { buildAppealBranches } from './appeal-branches.ts'

function formatTree(paths, edges) {
  const formatBranch = ({ node, lowerBranches }) =>
    lowerBranches.length > 0
      ? `${node.path}(${lowerBranches.map(formatBranch).join(' ')})`
      : node.path
  const branches = buildAppealBranches({
    nodes: paths.map((path) => ({ path })),
    edges: edges.map(([higherPath, lowerPath]) => ({ higherPath, lowerPath })),
  })
  return branches.map(formatBranch).join(' ')
}

test('the highest forum is outermost, whatever the order of the nodes', () => {
  expect(
    formatTree(
      ['ruling', 'supreme', 'high'],
      [
        ['high', 'ruling'],
        ['supreme', 'high'],
      ],
    ),
  ).toBe('supreme(high(ruling))')
})

test('several decisions may lead to one appeal', () => {
  expect(
    formatTree(
      ['supreme', 'delhi', 'bombay'],
      [
        ['supreme', 'delhi'],
        ['supreme', 'bombay'],
      ],
    ),
  ).toBe('supreme(delhi bombay)')
})

test('a decision appealed twice appears under both appeals, with its history once', () => {
  expect(
    formatTree(
      ['first', 'second', 'high', 'ruling'],
      [
        ['first', 'high'],
        ['second', 'high'],
        ['high', 'ruling'],
      ],
    ),
  ).toBe('first(high(ruling)) second(high)')
})
