import { formatDate } from '@kardhara/core/format/dates.ts'
import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { useTRPC, useTRPCClient } from '../../api/trpc.ts'
import { useScreenState } from '../../state/screen-state.ts'
import { useConfirmation } from '../../state/use-confirmation.ts'
import { buildInstructionCard } from './instruction-cards.ts'

/** The replay job changes the list a few seconds after a publish or a settlement. */
const REFETCH_INTERVAL_MS = 10_000

/** The checked-up-to date, and the instructions that the replay could not apply. */
export function useRateOverview() {
  const { t } = useTranslation('rateEditor')
  const trpc = useTRPC()
  const api = useTRPCClient().rates.editor
  const queryClient = useQueryClient()
  const confirmation = useConfirmation()

  const requestAdvance = (date: string) =>
    confirmation.request({
      title: t('checked.confirmTitle'),
      message: t('checked.confirmMessage'),
      confirmLabel: t('checked.confirm'),
      async run() {
        await api.advanceCheckedDate.mutate({ date })
        await queryClient.invalidateQueries(trpc.rates.pathFilter())
      },
    })

  const query = useQuery(
    trpc.rates.editor.overview.queryOptions(undefined, {
      refetchInterval: REFETCH_INTERVAL_MS,
      select: ({ today, checkedUpTo, instructions }) => ({
        checkedTitle: checkedUpTo
          ? t('checked.upTo', { date: formatDate(checkedUpTo) })
          : t('checked.never'),
        markChecked:
          checkedUpTo === today ? undefined : () => requestAdvance(today),
        waitingCards: instructions
          .filter(({ reason }) => reason)
          .map((review) => buildInstructionCard(t, review)),
        settledCards: instructions
          .filter(({ reason }) => !reason)
          .map((review) => buildInstructionCard(t, review)),
      }),
    }),
  )
  return { state: useScreenState(query), confirmation }
}
