import { Check, Flag } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useAnswerReports } from '@kardhara/client/assistant/use-answer-reports.ts'
import { useAnswer } from '@kardhara/client/assistant/use-answer.ts'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { Section } from '#/components/data/page.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { ShowMore } from '#/components/data/show-more.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { AnswerBody } from './answer-body.tsx'
import type { Exchange } from '@kardhara/core/assistant/answers.ts'

function ReportedAnswer({ exchange }: { exchange: Exchange }) {
  return <AnswerBody answer={useAnswer(exchange)} />
}

export function AnswerReports() {
  const { t } = useTranslation('assistant')
  const { list, resolve, resolvingId } = useAnswerReports()
  return (
    <Section title={t('reports.title')}>
      <ScreenStateView
        state={list.state}
        empty={<EmptyState icon={Flag} title={t('reports.empty')} />}
      >
        {(reports) =>
          reports.map((report) => (
            <Card key={report.id} className="flex flex-col gap-4">
              <div>
                <h3 className="font-semibold wrap-anywhere">
                  {report.question}
                </h3>
                <p className="text-xs text-muted">
                  {formatTimestamp(report.askedAt)}
                </p>
              </div>
              {report.comment && (
                <Notice
                  tone="warning"
                  icon={Flag}
                  title={t('reports.comment')}
                  className="wrap-anywhere"
                >
                  {report.comment}
                </Notice>
              )}
              <ReportedAnswer exchange={report} />
              <Button
                variant="secondary"
                icon={Check}
                className="self-start"
                isLoading={resolvingId === report.id}
                onClick={() => resolve(report.id)}
              >
                {t('reports.resolve')}
              </Button>
            </Card>
          ))
        }
      </ScreenStateView>
      <ShowMore {...list} />
    </Section>
  )
}
