import { FileUp } from 'lucide-react'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { formatTimestamp } from '@kardhara/core/format/dates.ts'
import {
  useUploadCard,
  useUploads,
} from '@kardhara/client/editorial/use-uploads.ts'
import { EmptyState } from '#/components/data/empty-state.tsx'
import { ScreenStateView } from '#/components/data/screen-state-view.tsx'
import { Badge } from '#/components/ui/badge.tsx'
import { Button } from '#/components/ui/button.tsx'
import { Card } from '#/components/ui/card.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { EditorFrame } from './editor-frame.tsx'
import type { Upload } from '@kardhara/client/editorial/use-uploads.ts'

function UploadCard({ upload }: { upload: Upload }) {
  const { badge, problem, contents, actions, isPending } = useUploadCard(upload)
  return (
    <Card role="group" aria-label={upload.name} className="flex flex-col gap-3">
      <div className="flex flex-wrap items-center gap-2">
        <p className="font-medium wrap-anywhere">{upload.name}</p>
        <Badge role="status" tone={badge.tone}>
          {badge.label}
        </Badge>
        <p className="ml-auto text-xs text-muted">
          {formatTimestamp(upload.createdAt)}
        </p>
      </div>
      {contents.length > 0 && (
        <ul className="text-muted">
          {contents.map((line, index) => (
            <li key={index} className="truncate">
              {line}
            </li>
          ))}
        </ul>
      )}
      {problem && <Notice tone={problem.tone}>{problem.message}</Notice>}
      <div className="flex flex-wrap gap-2 empty:hidden">
        {actions.map(({ label, variant, run }) => (
          <Button
            key={label}
            variant={variant}
            disabled={isPending}
            onClick={run}
          >
            {label}
          </Button>
        ))}
      </div>
    </Card>
  )
}

function Uploads() {
  const { t } = useTranslation('editorial')
  const { state, hint, progressLabel, failures, uploadFiles } = useUploads()
  const inputRef = useRef<HTMLInputElement>(null)

  function uploadFileList(files: FileList | null) {
    uploadFiles(
      Array.from(files ?? [], (file) => ({
        name: file.name,
        size: file.size,
        readContent: () => file.arrayBuffer(),
      })),
    )
  }

  return (
    <>
      <input
        ref={inputRef}
        type="file"
        multiple
        hidden
        onChange={(event) => {
          uploadFileList(event.target.files)
          // Lets the same file be chosen again.
          event.target.value = ''
        }}
      />
      <EmptyState
        icon={FileUp}
        title={progressLabel ?? t('uploads.drop')}
        description={hint}
        action={
          <Button
            isLoading={Boolean(progressLabel)}
            onClick={() => inputRef.current?.click()}
          >
            {t('uploads.choose')}
          </Button>
        }
        onDragOver={(event) => event.preventDefault()}
        onDrop={(event) => {
          event.preventDefault()
          uploadFileList(event.dataTransfer.files)
        }}
      />
      {failures.map((message) => (
        <Notice key={message} tone="danger" role="alert">
          {message}
        </Notice>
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

export function UploadsPage() {
  return (
    <EditorFrame section="uploads">
      <Uploads />
    </EditorFrame>
  )
}
