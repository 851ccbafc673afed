import { useForm, useStore } from '@tanstack/react-form'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { citationCheckInput } from '@kardhara/core/assistant/assistant-inputs.ts'
import { formatShortCitation } from '@kardhara/core/citations/format-citation.ts'
import { formatDate } from '@kardhara/core/format/dates.ts'
import { useTRPC } from '../api/trpc.ts'
import { usePlatform } from '../app-context.ts'
import { joinLabels } from '../library/resource-labels.ts'
import { STATUS_TONES } from '../library/status-tones.ts'
import { useScreenState } from '../state/screen-state.ts'
import type { CheckedCitation } from '@kardhara/core/assistant/checked-citations.ts'
import type { i18n as I18n } from 'i18next'

const VERDICT_TONES = {
  ...STATUS_TONES,
  ambiguous: 'warning',
  not_in_library: 'danger',
  clause_not_found: 'danger',
  outside_gst: 'neutral',
} as const

const TONE_ORDER = ['danger', 'warning', 'success', 'neutral']

function buildRow(citation: CheckedCitation, i18n: I18n) {
  const { verdict, change, editionDate, occurrenceCount: total } = citation
  const translateOptional = (key: string): string =>
    i18n.t(key, { defaultValue: '' })
  const changeLead = translateOptional(`assistant:check.change.${verdict}`)
  return {
    key: citation.key,
    citedText: citation.citedText,
    tone: VERDICT_TONES[verdict],
    verdict:
      translateOptional(`assistant:check.verdict.${verdict}`) ||
      translateOptional(`common:status.${verdict}`),
    advice: translateOptional(`assistant:check.advice.${verdict}`),
    links: citation.resources.map((resource) => ({
      path: resource.path,
      label: formatShortCitation(
        resource,
        verdict === 'clause_not_found' ? '' : citation.clauseRef,
      ),
      title: resource.title,
      status: verdict === 'ambiguous' ? resource.displayStatus : null,
    })),
    change:
      change && changeLead
        ? {
            lead: changeLead,
            path: change.path,
            label: joinLabels(
              change.label,
              change.date && formatDate(change.date),
            ),
          }
        : null,
    footnote: joinLabels(
      total > 1 && i18n.t('assistant:check.occurrences', { total }),
      editionDate &&
        i18n.t('assistant:check.edition', { date: formatDate(editionDate) }),
    ),
  }
}

export type CitationRow = ReturnType<typeof buildRow>

function tallyVerdicts(rows: Array<CitationRow>) {
  const tonesByVerdict = new Map(rows.map((row) => [row.verdict, row.tone]))
  return [...tonesByVerdict].map(([verdict, tone]) => ({
    verdict,
    tone,
    total: rows.filter((row) => row.verdict === verdict).length,
  }))
}

export function useCitationCheck() {
  const { t, i18n } = useTranslation('common')
  const trpc = useTRPC()
  const platform = usePlatform()
  // The mutation cache must not keep a client's text after the screen closes.
  const check = useMutation(
    trpc.assistant.checkCitations.mutationOptions({ gcTime: 0 }),
  )
  const form = useForm({
    defaultValues: { text: '' },
    validators: { onSubmit: citationCheckInput },
    onSubmit: ({ value }) => check.mutate(value),
  })
  const text = useStore(form.store, ({ values }) => values.text)
  const submit = () => void form.handleSubmit()

  const rows = check.data
    ?.map((citation) => buildRow(citation, i18n))
    .sort(
      (left, right) =>
        TONE_ORDER.indexOf(left.tone) - TONE_ORDER.indexOf(right.tone),
    )
  const state = useScreenState(
    {
      data: rows,
      error: check.error,
      isFetching: check.isPending,
      refetch: submit,
    },
    (data) => data.length === 0,
  )

  return {
    form,
    submit,
    characterCount: text.length,
    isChecking: check.isPending,
    /** Null until the first check. Problems come first. */
    state: check.isIdle ? null : state,
    tallies: tallyVerdicts(rows ?? []),
    isOutdated: check.isSuccess && check.variables.text !== text,
    clear() {
      form.reset()
      check.reset()
    },
    async copyResults() {
      const lines = (rows ?? []).map(({ citedText, verdict, change }) =>
        joinLabels(
          `${citedText}: ${verdict}`,
          change && `${change.lead} ${change.label}`,
        ),
      )
      await platform.copyText(lines.join('\n'))
      platform.showToast(t('copied'))
    },
  }
}

export type CitationCheck = ReturnType<typeof useCitationCheck>
