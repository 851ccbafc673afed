import { isConceptTerm } from '@kardhara/core/search/concepts.ts'
import { EXCLUSION } from '@kardhara/core/search/exclusions.ts'
import { computeCoverage } from './query-analysis.ts'
import { findTitleTerms } from './stated-terms.ts'
import { isTariffType } from './tariff.ts'
import type { ResourceSummary } from '@kardhara/core/library/resource.ts'
import type { QueryUnit } from './query-analysis.ts'

function compareText(text: string, units: ReadonlyArray<QueryUnit>) {
  const occurrences = findTitleTerms(text)
  const matched = occurrences.filter(({ term }) =>
    units.some(({ terms }) => terms.includes(term)),
  )
  const words = occurrences.filter(({ term }) => !isConceptTerm(term))
  const matchedWords = words.filter((word) =>
    matched.some(({ start, end }) => start <= word.start && word.end <= end),
  )
  return {
    coverage: computeCoverage(units, (term) =>
      matched.some((occurrence) => occurrence.term === term),
    ),
    precision: matchedWords.length / (words.length + 1),
  }
}

export function computeTitleSignals(
  { type, title }: ResourceSummary,
  units: ReadonlyArray<QueryUnit>,
) {
  const subject = isTariffType(type) ? title.replace(EXCLUSION, '') : title
  const { coverage, precision } = compareText(subject, units)
  return {
    titleCoverage: coverage,
    titlePrecision: precision,
    titleExclusion:
      subject === title ? 0 : compareText(title, units).coverage - coverage,
  }
}
