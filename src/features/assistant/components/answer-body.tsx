import { TriangleAlert } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { cn } from '#/components/ui/class-names.ts'
import type {
  AnswerSource,
  AnswerView,
} from '@kardhara/client/assistant/use-answer.ts'
import type { ComponentProps, MouseEvent } from 'react'

/** Shows a source beside the conversation. Where it is absent, a source opens its own page. */
export type PreviewHandler = ((source: AnswerSource) => void) | undefined

const NUMBER_CLASSES =
  'inline-grid size-6 shrink-0 place-items-center rounded-full bg-accent-tint font-sans text-xs font-semibold text-accent'

function SourceLink({
  source,
  onPreview,
  ...props
}: Omit<ComponentProps<'a'>, 'href'> & {
  source: AnswerSource
  onPreview: PreviewHandler
}) {
  function handleClick(event: MouseEvent) {
    if (!onPreview || event.metaKey || event.ctrlKey || event.shiftKey) return
    event.preventDefault()
    onPreview(source)
  }
  return <PathLink path={source.path} onClick={handleClick} {...props} />
}

function Statement({
  statement: { kind, lead, segments, source },
  onPreview,
}: {
  statement: AnswerView['statements'][number]
  onPreview: PreviewHandler
}) {
  const content = (
    <>
      {segments.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <mark
            key={index}
            className="rounded-xs bg-warning-tint font-semibold text-ink"
          >
            {text}
          </mark>
        ) : (
          text
        ),
      )}{' '}
      {source && (
        <SourceLink
          source={source}
          onPreview={onPreview}
          aria-label={source.accessibleName}
          className={cn(
            NUMBER_CLASSES,
            'align-middle hover:bg-accent hover:text-inverse',
          )}
        >
          {source.citationNumber}
        </SourceLink>
      )}
    </>
  )

  if (kind === 'note') return <p className="-mt-1 text-muted">{content}</p>
  if (kind === 'caveat') {
    return (
      <div className="flex gap-2 text-muted">
        <TriangleAlert className="mt-0.5 text-warning" />
        <p>{content}</p>
      </div>
    )
  }
  return kind === 'value' ? (
    <div className="flex flex-col gap-0.5 rounded-card bg-shell px-4 py-3">
      <p className="text-xl font-semibold tabular-nums">{lead}</p>
      <p className="leading-relaxed">{content}</p>
    </div>
  ) : (
    <figure className="flex flex-col gap-1.5">
      <figcaption className="text-xs font-semibold text-muted">
        {lead}
      </figcaption>
      <blockquote className="border-l-2 border-line-strong/60 pl-4 font-serif text-base leading-relaxed">
        {content}
      </blockquote>
    </figure>
  )
}

export function AnswerBody({
  answer,
  onPreview,
}: {
  answer: AnswerView
  onPreview?: PreviewHandler
}) {
  const { t } = useTranslation('assistant')
  if (answer.sources.length === 0)
    return <p className="text-base">{t('notFound')}</p>

  return (
    <>
      {answer.statements.map((statement, index) => (
        <Statement key={index} statement={statement} onPreview={onPreview} />
      ))}
      <ol
        aria-label={t('sources')}
        className="divide-y overflow-hidden rounded-card border"
      >
        {answer.sources.map((source) => (
          <li key={source.path}>
            <SourceLink
              source={source}
              onPreview={onPreview}
              className="flex items-center gap-3 px-3 py-2 -outline-offset-2 transition-colors hover:bg-ink/3"
            >
              <span className={NUMBER_CLASSES}>{source.citationNumber}</span>
              <span className="flex min-w-0 grow flex-col">
                <span className="line-clamp-2 font-medium">{source.label}</span>
                <span className="truncate text-xs text-muted">
                  {source.detail}
                </span>
              </span>
              <StatusBadge status={source.displayStatus} />
            </SourceLink>
          </li>
        ))}
      </ol>
    </>
  )
}
