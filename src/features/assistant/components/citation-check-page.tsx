import { Copy, FileSearch } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useCitationCheck } from '@kardhara/client/assistant/use-citation-check.ts'
import { MAX_CHECKED_TEXT_LENGTH } from '@kardhara/core/assistant/assistant-limits.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Page, Section } from '#/components/data/page.tsx'
import { PathLink } from '#/components/data/path-link.tsx'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { TextareaField } from '#/components/ui/field.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import type {
  CitationCheck,
  CitationRow,
} from '@kardhara/client/assistant/use-citation-check.ts'

/** Opens in a new tab, because the pasted text is kept nowhere and would be lost. */
function ResultLink({ path, label }: { path: string; label: string }) {
  return (
    <PathLink path={path} target="_blank" className="link">
      {label}
    </PathLink>
  )
}

function ResultRow({ row }: { row: CitationRow }) {
  const { change } = row
  return (
    <div
      role="listitem"
      aria-label={row.citedText}
      className="flex flex-col gap-1.5 px-4 py-3"
    >
      <div className="flex items-start justify-between gap-3">
        <q className="min-w-0 font-serif text-base wrap-anywhere">
          {row.citedText}
        </q>
        <Badge tone={row.tone} className="mt-0.5">
          {row.verdict}
        </Badge>
      </div>
      {row.advice && <p className="text-muted">{row.advice}</p>}
      {row.links.map((link) => (
        <p key={link.path} className="line-clamp-3">
          <ResultLink {...link} />{' '}
          {link.status && <StatusBadge status={link.status} />}{' '}
          <span className="text-muted">{link.title}</span>
        </p>
      ))}
      {change && (
        <p>
          {change.lead}{' '}
          {change.path ? (
            <ResultLink path={change.path} label={change.label} />
          ) : (
            change.label
          )}
        </p>
      )}
      {row.footnote && <p className="text-xs text-muted">{row.footnote}</p>}
    </div>
  )
}

function Results({
  check,
  rows,
}: {
  check: CitationCheck
  rows: Array<CitationRow>
}) {
  const { t } = useTranslation('assistant')
  return (
    <Section
      title={t('check.summary', { count: rows.length })}
      action={
        <Button
          variant="ghost"
          size="sm"
          icon={Copy}
          onClick={check.copyResults}
        >
          {t('check.copy')}
        </Button>
      }
    >
      {check.isOutdated && (
        <Notice tone="warning">{t('check.outdated')}</Notice>
      )}
      <div role="status" className="flex flex-wrap gap-2">
        {check.tallies.map(({ verdict, tone, total }) => (
          <Badge key={verdict} tone={tone}>
            {t('check.tally', { verdict, total })}
          </Badge>
        ))}
      </div>
      <Card variant="list" role="list" aria-label={t('check.results')}>
        {rows.map((row) => (
          <ResultRow key={row.key} row={row} />
        ))}
      </Card>
    </Section>
  )
}

export function CitationCheckPage() {
  const { t } = useTranslation(['assistant', 'common'])
  const check = useCitationCheck()
  return (
    <Page
      title={t('check.title')}
      description={t('check.description')}
      width="column"
    >
      <Card className="flex flex-col gap-3 print:hidden">
        <check.form.Field name="text">
          {(field) => (
            <TextareaField
              field={field}
              rows={8}
              autoComplete="off"
              spellCheck={false}
              label={t('check.text')}
              placeholder={t('check.placeholder')}
              hint={t('check.privacy')}
              counter={{
                count: check.characterCount,
                limit: MAX_CHECKED_TEXT_LENGTH,
              }}
            />
          )}
        </check.form.Field>
        <div className="flex gap-2">
          <Button
            icon={FileSearch}
            isLoading={check.isChecking}
            onClick={check.submit}
          >
            {t('check.submit')}
          </Button>
          {check.characterCount > 0 && (
            <Button variant="ghost" onClick={check.clear}>
              {t('common:actions.clear')}
            </Button>
          )}
        </div>
      </Card>
      {check.state && (
        <ScreenStateView
          state={check.state}
          empty={
            <EmptyState
              role="status"
              icon={FileSearch}
              title={t('check.empty.title')}
              description={t('check.empty.body')}
            />
          }
        >
          {(rows) => <Results check={check} rows={rows} />}
        </ScreenStateView>
      )}
    </Page>
  )
}
