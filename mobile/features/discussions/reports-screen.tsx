import { buildDiscussionPath } from '@kardhara/client/discussions/discussion-paths.ts'
import { useReportedPosts } from '@kardhara/client/discussions/use-moderation-lists.ts'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { ConfirmationSheet } from '@/components/data/confirmation-sheet.tsx'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { PagedList } from '@/components/data/paged-list.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Text } from '@/components/ui/text.tsx'
import { AnswerReports } from '@/features/assistant/answer-reports.tsx'
import { EditorFrame } from '@/features/editorial/editor-frame.tsx'
import { openPath } from '@/navigation/open-path.ts'
import { MemberList } from './member-list.tsx'
import type { ReportedPostView } from '@kardhara/client/discussions/use-moderation-lists.ts'

function ReportCard({ post, byline, reasonLabels, actions }: ReportedPostView) {
  const { t } = useTranslation('discussions')
  return (
    <Card className="gap-3">
      <View>
        <Text className="font-semibold">{post.author.displayName}</Text>
        <Text variant="caption">{byline}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {reasonLabels.map((label) => (
          <Badge key={label} tone="warning" label={label} />
        ))}
      </View>
      <View className="border-l-2 border-line pl-3">
        <Text>{post.reportedText}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {actions.map(({ label, run }) => (
          <Button
            key={label}
            variant="secondary"
            size="compact"
            className="grow"
            label={label}
            onPress={run}
          />
        ))}
        <Button
          role="link"
          variant="ghost"
          size="compact"
          className="grow"
          label={t('reports.open')}
          onPress={() => openPath(buildDiscussionPath(post.discussionId))}
        />
      </View>
    </Card>
  )
}

function ReportList() {
  const { t } = useTranslation('discussions')
  const { list, buildView, confirmation } = useReportedPosts()
  return (
    <>
      <PagedList
        {...list}
        getKey={(post) => post.replyId ?? post.discussionId}
        renderItem={(post) => <ReportCard {...buildView(post)} />}
        header={<Text variant="heading">{t('reports.posts')}</Text>}
        empty={<EmptyState icon={ShieldCheck} title={t('reports.noPosts')} />}
        footer={
          <>
            <AnswerReports />
            <Section title={t('suspendedMembers.title')}>
              <MemberList list="suspendedMembers" />
            </Section>
          </>
        }
      />
      <ConfirmationSheet {...confirmation} />
    </>
  )
}

export function ReportsScreen() {
  return (
    <EditorFrame section="reports" isScrollable={false}>
      <ReportList />
    </EditorFrame>
  )
}
