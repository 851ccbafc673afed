import { useTranslation } from 'react-i18next'
import { formatDate } from '@kardhara/core/format/dates.ts'
import type { AmendmentNote } from '@kardhara/core/library/amendment-notes.ts'

export function useNoteLabels({
  action,
  effectiveFrom,
  madeOn,
  isNotInForce,
}: AmendmentNote) {
  const { t } = useTranslation(['reader', 'common'])
  const isRetrospective = effectiveFrom && madeOn && madeOn > effectiveFrom

  return {
    action: t(`notes.action.${action}`),
    effectiveFrom:
      effectiveFrom &&
      t('notes.effectiveFrom', { date: formatDate(effectiveFrom) }),
    madeOn: madeOn && t('notes.madeOn', { date: formatDate(madeOn) }),
    warnings: [
      isNotInForce && t('common:status.not_in_force'),
      isRetrospective && t('notes.retrospective'),
    ].flatMap((label) => label || []),
  }
}
