import {
  useUploadCard,
  useUploads,
} from '@kardhara/client/editorial/use-uploads.ts'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import FileUp from 'lucide-react-native/icons/file-up'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { ScreenStateView } from '@/components/data/screen-state-view.tsx'
import { Badge } from '@/components/ui/badge.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Card } from '@/components/ui/card.tsx'
import { Notice } from '@/components/ui/notice.tsx'
import { Text } from '@/components/ui/text.tsx'
import { pickFiles } from '@/platform/file-picker.ts'
import { EditorFrame } from './editor-frame.tsx'
import type { Upload } from '@kardhara/client/editorial/use-uploads.ts'

function UploadCard({ upload }: { upload: Upload }) {
  const { badge, problem, contents, actions, isPending } = useUploadCard(upload)
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...badge} />
        <Text variant="caption">{formatTimestamp(upload.createdAt)}</Text>
      </View>
      <Text variant="label">{upload.name}</Text>
      {contents.map((line, index) => (
        <Text key={index} variant="caption" numberOfLines={2}>
          {line}
        </Text>
      ))}
      {problem && <Notice {...problem} />}
      {actions.map(({ label, variant, run }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          isDisabled={isPending}
          onPress={run}
        />
      ))}
    </Card>
  )
}

function Uploads() {
  const { t } = useTranslation('editorial')
  const { state, hint, progressLabel, failures, uploadFiles } = useUploads()
  return (
    <>
      <EmptyState
        icon={FileUp}
        title={progressLabel ?? t('uploads.title')}
        message={hint}
      >
        <Button
          label={t('uploads.choose')}
          isPending={Boolean(progressLabel)}
          onPress={() => void pickFiles().then(uploadFiles)}
        />
      </EmptyState>
      {failures.map((message) => (
        <Notice key={message} tone="danger" role="alert" message={message} />
      ))}
      {state.status !== 'empty' && (
        <ScreenStateView state={state}>
          {(uploads) =>
            uploads.map((upload) => (
              <UploadCard key={upload.id} upload={upload} />
            ))
          }
        </ScreenStateView>
      )}
    </>
  )
}

export function UploadsScreen() {
  return (
    <EditorFrame section="uploads">
      <Uploads />
    </EditorFrame>
  )
}
