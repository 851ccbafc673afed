import { Circle, CircleCheck } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { usePoll } from '@kardhara/client/discussions/use-poll.ts'
import { useOpenPath } from '#/components/data/use-open-path.ts'
import { FormError } from '#/components/ui/form.tsx'
import type { Poll } from '@kardhara/core/discussions/discussion.ts'

export function PollCard({
  discussionId,
  poll,
}: {
  discussionId: string
  poll: Poll
}) {
  const { t } = useTranslation('discussions')
  const { options, summary, castVote, isSaving, errorMessage } = usePoll(
    discussionId,
    poll,
    useOpenPath(),
  )

  return (
    <section className="flex flex-col gap-3 p-4 sm:p-5">
      <div>
        <p className="eyebrow">{t('poll.label')}</p>
        <h2 className="text-base font-semibold">{poll.question}</h2>
      </div>
      {/* Each option is a tab stop, because arrowing through native radios would cast a vote at every step. */}
      <div
        role="radiogroup"
        aria-label={poll.question}
        aria-busy={isSaving}
        className="flex flex-col gap-2"
      >
        {options.map((option) => (
          <button
            key={option.id}
            type="button"
            role="radio"
            aria-checked={option.isSelected}
            onClick={() => castVote(option.id)}
            className="group relative isolate flex min-h-11 items-center gap-3 overflow-hidden rounded-control border px-3 py-2 text-left transition-colors hover:border-line-strong aria-checked:border-accent"
          >
            <span
              style={{ width: `${option.percent}%` }}
              className="absolute inset-y-0 left-0 -z-10 bg-ink/7 transition-[width] group-aria-checked:bg-accent-tint"
            />
            {option.isSelected ? (
              <CircleCheck className="size-5 text-accent" />
            ) : (
              <Circle className="size-5 text-line-strong" />
            )}
            <span className="min-w-0 grow font-medium">{option.label}</span>
            <span className="shrink-0 text-xs text-muted tabular-nums">
              {option.voteCountLabel}
            </span>
            <span className="min-w-10 shrink-0 text-right font-semibold tabular-nums">
              {option.percentLabel}
            </span>
          </button>
        ))}
      </div>
      <p role="status" className="text-xs text-muted">
        {summary}
      </p>
      <FormError message={errorMessage} />
    </section>
  )
}
