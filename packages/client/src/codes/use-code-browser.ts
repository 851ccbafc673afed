import { getCodeKind } from '@kardhara/core/rates/code-coverage.ts'
import { CODE_KINDS } from '@kardhara/core/rates/rate-version.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { useScreenState } from '../state/screen-state.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'
import type { CodeKind } from '@kardhara/core/rates/rate-version.ts'

/** Groups `codes` under the last section that starts at or before each. */
function groupIntoSections(
  codes: ReadonlyArray<CodeSummary>,
  titlesByFirstCode: Record<string, string>,
) {
  return Object.entries(titlesByFirstCode)
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([firstCode, title], index, sections) => {
      const nextCode = sections[index + 1]?.[0]
      return {
        title,
        codes: codes.filter(
          ({ code }) => code >= firstCode && (!nextCode || code < nextCode),
        ),
      }
    })
    .filter((section) => section.codes.length > 0)
}

/** Lists the chapters of goods or the headings of services, by section. */
export function useCodeBrowser(
  kindParam: string | undefined,
  onKindChange: (kind: CodeKind) => void,
) {
  const { t } = useTranslation('rates')
  const kind = CODE_KINDS.find((each) => each === kindParam) ?? 'hsn'
  const query = useQuery({
    ...useTRPC().codes.top.queryOptions(),
    select: (codes) =>
      groupIntoSections(
        codes.filter(({ code }) => getCodeKind(code) === kind && code !== '99'),
        t('codes.sections', { returnObjects: true }),
      ),
  })
  return {
    state: useScreenState(query, (sections) => sections.length === 0),
    kindFilter: {
      label: t('lookup.kind'),
      value: kind,
      onChange: onKindChange,
      options: CODE_KINDS.map((value) => ({
        value,
        label: t(`kind.${value}`),
      })),
    },
  }
}
