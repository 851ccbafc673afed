import {
  MAX_FILE_BYTES,
  MAX_FILE_MEGABYTES,
} from '@kardhara/core/editorial/upload-limits.ts'
import { formatResourceHeading } from '@kardhara/core/library/resource-heading.ts'
import { useMutation, useQuery } from '@tanstack/react-query'
import axios from 'axios'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useErrorTranslator } from '../api/use-error-translator.ts'
import { useAppClient } from '../app-context.ts'
import { useScreenState } from '../state/screen-state.ts'
import type { UploadState } from '@kardhara/core/editorial/editorial-replies.ts'
import type { ApiOutputs } from '../api/trpc.ts'
import type { Tone } from '@kardhara/tokens/colors.ts'

export type Upload = ApiOutputs['editorial']['uploads'][number]

export interface PickedFile {
  name: string
  size: number
  readContent: () => Promise<ArrayBuffer>
}

const POLL_INTERVAL_MS = 1500
// A 50 MB file cannot be sent within the ten seconds that calls get.
const UPLOAD_TIMEOUT_MS = 5 * 60_000

const TONES_BY_STATE: Record<UploadState, Tone> = {
  reading: 'neutral',
  ready: 'accent',
  refused: 'danger',
  importing: 'neutral',
  imported: 'success',
  publishing: 'neutral',
}

function isInProgress({ state }: Upload): boolean {
  return state === 'reading' || state === 'importing' || state === 'publishing'
}

export function useUploads() {
  const { t } = useTranslation('editorial')
  const { trpc, queryClient, platform, session } = useAppClient()
  const [transfer, setTransfer] = useState<{ name: string; percent: number }>()
  const [failures, setFailures] = useState<Array<string>>([])
  const query = useQuery({
    ...trpc.editorial.uploads.queryOptions(),
    refetchInterval: ({ state }) =>
      state.data?.some(isInProgress) && POLL_INTERVAL_MS,
  })

  // Jobs change the queue without any call from this screen.
  useEffect(() => {
    void queryClient.invalidateQueries(trpc.editorial.counts.queryFilter())
    void queryClient.invalidateQueries(trpc.editorial.queue.pathFilter())
  }, [query.data, queryClient, trpc])

  async function sendFile({ name, readContent }: PickedFile) {
    setTransfer({ name, percent: 0 })
    await axios.post(`${platform.publicUrl}/api/uploads`, await readContent(), {
      params: { name },
      headers: {
        ...(await session.getHeaders()),
        'content-type': 'application/octet-stream',
      },
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) =>
        setTransfer({ name, percent: Math.round(progress * 100) }),
    })
    await query.refetch()
  }

  async function uploadFiles(files: Array<PickedFile>) {
    const addFailure = (message: string) =>
      setFailures((messages) => [...messages, message])
    setFailures([])
    for (const file of files) {
      if (file.size > MAX_FILE_BYTES)
        addFailure(
          t('uploads.tooLarge', { name: file.name, limit: MAX_FILE_MEGABYTES }),
        )
      else
        await sendFile(file).catch(() =>
          addFailure(t('uploads.notSent', { name: file.name })),
        )
    }
    setTransfer(undefined)
  }

  return {
    state: useScreenState(query, (uploads) => uploads.length === 0),
    hint: t('uploads.hint', { limit: MAX_FILE_MEGABYTES }),
    progressLabel: transfer && t('uploads.sending', transfer),
    failures,
    uploadFiles: (files: Array<PickedFile>) => void uploadFiles(files),
  }
}

export function useUploadCard(upload: Upload) {
  const { t } = useTranslation('editorial')
  const { trpcClient, queryClient, platform } = useAppClient()
  const translateError = useErrorTranslator()
  const mutation = useMutation({
    mutationFn: (call: () => Promise<unknown>) => call(),
    onError: (error) => platform.showToast(translateError(error)),
    onSettled: () => queryClient.invalidateQueries(),
  })
  const { id, state, report, publishableCount } = upload
  const { acceptUpload, publishUpload, dismissUpload } = trpcClient.editorial
  const canPublish = state === 'imported' && publishableCount > 0

  const actions = [
    {
      isShown: state === 'ready',
      variant: 'primary',
      label: t('uploads.accept'),
      call: () => acceptUpload.mutate({ id }),
    },
    {
      isShown: canPublish,
      variant: 'primary',
      label: t('uploads.publish', { count: publishableCount }),
      call: () => publishUpload.mutate({ id, push: 'summary' }),
    },
    {
      isShown: canPublish,
      variant: 'secondary',
      label: t('uploads.publishQuietly'),
      call: () => publishUpload.mutate({ id, push: 'none' }),
    },
    {
      isShown: !isInProgress(upload),
      variant: 'ghost',
      label: t('uploads.dismiss'),
      call: () => dismissUpload.mutate({ id }),
    },
  ] as const
  const contents =
    report?.samples.map(
      (sample) => `${formatResourceHeading(sample)}: ${sample.title}`,
    ) ?? []
  const unlistedCount = (report?.resourceCount ?? 0) - contents.length

  return {
    badge: { label: t(`uploadState.${state}`), tone: TONES_BY_STATE[state] },
    problem: report?.reason
      ? {
          message: report.reason,
          tone:
            state === 'refused' ? ('danger' as const) : ('warning' as const),
        }
      : null,
    contents:
      unlistedCount > 0
        ? [...contents, t('uploads.more', { count: unlistedCount })]
        : contents,
    isPending: mutation.isPending,
    actions: actions
      .filter((action) => action.isShown)
      .map(({ variant, label, call }) => ({
        variant,
        label,
        run: () => mutation.mutate(call),
      })),
  }
}
