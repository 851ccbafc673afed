import { useAnswerReport } from '@kardhara/client/assistant/use-answer-report.ts'
import { useAnswer } from '@kardhara/client/assistant/use-answer.ts'
import { buildSearchPath } from '@kardhara/client/search/search-paths.ts'
import { MAX_REPORT_COMMENT_LENGTH } from '@kardhara/core/assistant/assistant-limits.ts'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import Search from 'lucide-react-native/icons/search'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { View } from 'react-native-css/components'
import { Button } from '@/components/ui/button.tsx'
import { ConfirmSheet } from '@/components/ui/confirm-sheet.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { AnswerBody } from './answer-body.tsx'
import type { Assistant } from '@kardhara/client/assistant/use-assistant.ts'
import type { Exchange } from '@kardhara/core/assistant/answers.ts'

function QuestionBubble({ question }: { question: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-summary rounded-br-[4px] bg-accent-tint px-4 py-2.5">
      <Text>{question}</Text>
    </View>
  )
}

function ReportButton({ exchangeId }: { exchangeId: string }) {
  const { t } = useTranslation('assistant')
  const report = useAnswerReport(exchangeId)
  return (
    <>
      <Button
        variant="ghost"
        size="compact"
        icon={Flag}
        label={t('report.action')}
        onPress={report.open}
      />
      <ConfirmSheet
        isOpen={report.isOpen}
        isPending={report.isPending}
        title={t('report.title')}
        message={t('report.body')}
        confirmLabel={t('report.confirm')}
        onConfirm={report.send}
        onCancel={report.close}
      >
        <TextField
          multiline
          label={t('report.comment')}
          error={report.error}
          maxLength={MAX_REPORT_COMMENT_LENGTH}
          value={report.comment}
          onChangeText={report.setComment}
        />
      </ConfirmSheet>
    </>
  )
}

export function ExchangeView({ exchange }: { exchange: Exchange }) {
  const { t } = useTranslation('assistant')
  const answer = useAnswer(exchange)
  return (
    <View role="article" aria-label={exchange.question} className="gap-3">
      <QuestionBubble question={exchange.question} />
      {answer.ageNotice ? (
        <Text variant="caption">{answer.ageNotice}</Text>
      ) : null}
      <AnswerBody answer={answer} />
      <View className="-mx-3 -mt-2 flex-row flex-wrap">
        {answer.sources.length > 0 ? (
          <Button
            variant="ghost"
            size="compact"
            icon={Copy}
            label={t('copy')}
            onPress={answer.copy}
          />
        ) : (
          <Button
            role="link"
            variant="ghost"
            size="compact"
            icon={Search}
            label={t('notFoundAction')}
            onPress={() => openPath(buildSearchPath(exchange.question))}
          />
        )}
        <ReportButton exchangeId={exchange.id} />
      </View>
    </View>
  )
}

export function UnansweredQuestion({
  question,
  error,
  retry,
  edit,
}: NonNullable<Assistant['unanswered']>) {
  const { t } = useTranslation(['assistant', 'common'])
  return (
    <View className="gap-3">
      <QuestionBubble question={question} />
      {error ? (
        <Notice role="alert" tone="danger" message={error}>
          <View className="mt-1 flex-row flex-wrap gap-2">
            <Button
              variant="secondary"
              size="compact"
              label={t('common:actions.retry')}
              onPress={retry}
            />
            <Button
              variant="ghost"
              size="compact"
              label={t('edit')}
              onPress={edit}
            />
          </View>
        </Notice>
      ) : (
        <View
          role="status"
          aria-live="polite"
          className="flex-row items-center gap-2"
        >
          <ActivityIndicator aria-hidden />
          <Text variant="caption">{t('searching')}</Text>
        </View>
      )}
    </View>
  )
}
