import { formatDate } from '@kardhara/core/format/dates.ts'
import { GST_START_DATE } from '@kardhara/core/rates/rate-version.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { buildEntryCards } from './entry-cards.ts'
import { listRateNotices } from './rate-notices.ts'
import type { RateAnswer } from '@kardhara/core/rates/rate-replies.ts'
import type { RateVersion } from '@kardhara/core/rates/rate-version.ts'

export type AnyRateAnswer = RateAnswer & { general?: Array<RateVersion> }

/** Turns an answer into cards and notices. The rate filter narrows the cards, and never chooses one. */
export function useRateAnswer(answer: AnyRateAnswer) {
  const { t } = useTranslation('rates')
  const { t: translateCommon } = useTranslation('common')
  const [chosenRate, setChosenRate] = useState<string>()
  const {
    on,
    checkedUpTo,
    isLastRecorded,
    entries,
    cess,
    reverseCharge,
    general = [],
  } = answer

  const cards = buildEntryCards(t, entries, answer)
  const rates = [...new Set(cards.map((card) => card.rate))].sort((a, b) =>
    a.localeCompare(b, 'en', { numeric: true }),
  )
  const selectedRate = rates.find((rate) => rate === chosenRate)
  const selectCards = (rate: string | undefined) =>
    cards.filter((card) => rate === undefined || card.rate === rate)
  const isEmpty = cards.length === 0
  const notices =
    isEmpty && answer.unapplied.length === 0 ? [] : listRateNotices(t, answer)

  return {
    title:
      isLastRecorded && !isEmpty
        ? t('answer.lastRecordedTitle')
        : t('answer.title', { date: formatDate(on) }),
    checkedLabel:
      checkedUpTo && t('answer.checked', { date: formatDate(checkedUpTo) }),
    notices: notices.filter(({ tone }) => tone !== 'neutral'),
    footnotes: notices.filter(({ tone }) => tone === 'neutral'),
    emptyHint:
      isEmpty &&
      (on < GST_START_DATE
        ? t('answer.beforeGst', { date: formatDate(GST_START_DATE) })
        : t('answer.noRateHint')),
    flags: [
      cess.some((version) => version.treatment !== 'exempt') &&
        t('answer.cessApplies'),
      reverseCharge.length > 0 && t('answer.reverseChargeApplies'),
    ].filter((flag) => flag !== false),
    rateFilter: rates.length > 1 && {
      label: t('answer.filter'),
      value: selectedRate,
      onChange: setChosenRate,
      options: [undefined, ...rates].map((rate) => ({
        value: rate,
        label: `${rate ?? translateCommon('all')} (${selectCards(rate).length})`,
      })),
    },
    cards: selectCards(selectedRate),
    supplements: [
      { title: t('answer.cess'), cards: buildEntryCards(t, cess, answer) },
      {
        title: t('answer.reverseCharge'),
        cards: buildEntryCards(t, reverseCharge, answer),
      },
    ].filter((supplement) => supplement.cards.length > 0),
    general: general[0] && {
      title: t(`answer.general_${general[0].kind}`, { count: general.length }),
      cards: buildEntryCards(t, general, answer),
    },
  }
}
