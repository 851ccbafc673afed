import { useAnswerReports } from '@kardhara/client/assistant/use-answer-reports.ts'
import { useAnswer } from '@kardhara/client/assistant/use-answer.ts'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import Flag from 'lucide-react-native/icons/flag'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { AnswerBody } from './answer-body.tsx'
import type { Exchange } from '@kardhara/core/assistant/answers.ts'

function ReportedAnswer({ exchange }: { exchange: Exchange }) {
  return <AnswerBody answer={useAnswer(exchange)} />
}

export function AnswerReports() {
  const { t } = useTranslation(['assistant', 'common'])
  const { list, resolve, resolvingId } = useAnswerReports()
  return (
    <Section title={t('reports.title')}>
      <ScreenStateView
        state={list.state}
        empty={<EmptyState icon={Flag} title={t('reports.empty')} />}
      >
        {(reports) =>
          reports.map((report) => (
            <Card key={report.id} className="gap-3">
              <View>
                <Text variant="label">{report.question}</Text>
                <Text variant="caption">{formatTimestamp(report.askedAt)}</Text>
              </View>
              {report.comment ? (
                <Notice
                  tone="warning"
                  icon={Flag}
                  title={t('reports.comment')}
                  message={report.comment}
                />
              ) : null}
              <ReportedAnswer exchange={report} />
              <Button
                variant="secondary"
                label={t('reports.resolve')}
                isPending={resolvingId === report.id}
                onPress={() => resolve(report.id)}
              />
            </Card>
          ))
        }
      </ScreenStateView>
      {list.loadMoreError ? (
        <Notice role="alert" tone="danger" message={list.loadMoreError} />
      ) : null}
      {list.hasMore && (
        <Button
          variant="secondary"
          label={t('common:actions.showMore')}
          isPending={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </Section>
  )
}
