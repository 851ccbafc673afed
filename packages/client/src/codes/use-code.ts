import { buildCodePath } from '@kardhara/core/citations/paths.ts'
import {
  isChapterCode,
  restoreLeadingZero,
} from '@kardhara/core/codes/code-tree.ts'
import { useQuery } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '../api/trpc.ts'
import { appendRateDate } from '../rates/use-rate-date.ts'
import { useScreenState } from '../state/screen-state.ts'
import { formatCodeLabel } from './code-labels.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'

/** Loads a code's place in the HSN/SAC list. Links keep the day `on`. */
export function useCode(code: string, on: IsoDate | undefined) {
  const { t } = useTranslation('rates')
  const query = useQuery(useTRPC().codes.read.queryOptions({ code }))
  const paddedCode = restoreLeadingZero(code)
  return {
    state: useScreenState(query),
    label: formatCodeLabel(t, code),
    detail: query.data,
    isChapter: isChapterCode(code),
    isUnlisted: query.data === null,
    suggestion: paddedCode !== code && {
      label: t('lookup.suggestion', { code: paddedCode }),
      path: appendRateDate(buildCodePath(paddedCode), on),
    },
  }
}
