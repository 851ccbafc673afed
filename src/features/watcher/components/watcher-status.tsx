import { Radar } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useWatcherStatus } from '@kardhara/client/watcher/use-watcher-status.ts'
import { ExternalLink } from '#/components/data/path-link.tsx'
import { Button } from '#/components/ui/button.tsx'
import { ConfirmDialog } from '#/components/ui/dialog.tsx'
import { Disclosure } from '#/components/ui/disclosure.tsx'
import { Field } from '#/components/ui/field.tsx'
import { Notice } from '#/components/ui/notice.tsx'
import { Select } from '#/components/ui/select.tsx'

export function WatcherStatus() {
  const { t } = useTranslation('watcher')
  const watcher = useWatcherStatus()
  if (!watcher) return null
  if (!watcher.isEnabled)
    return <Notice icon={Radar}>{watcher.progressText}</Notice>

  const actions = (
    <div className="flex flex-wrap gap-2 self-start">
      <Button
        variant="secondary"
        size="sm"
        isLoading={watcher.isChecking}
        onClick={watcher.checkNow}
      >
        {t('checkNow')}
      </Button>
      <Button
        variant="secondary"
        size="sm"
        onClick={() => watcher.setIsBackfillOpen(true)}
      >
        {t('backfill.action')}
      </Button>
    </div>
  )
  return (
    <Notice
      tone={watcher.tone}
      icon={Radar}
      title={t('title')}
      action={actions}
    >
      {watcher.failureText && (
        <p className="font-medium">{watcher.failureText}</p>
      )}
      <p>{watcher.progressText}</p>
      {watcher.failedItems.length > 0 && (
        <Disclosure
          summary={t('failed', { count: watcher.failedItems.length })}
        >
          <ul className="flex flex-col gap-2 pl-6">
            {watcher.failedItems.map((item) => (
              <li key={item.key}>
                <ExternalLink href={item.officialUrl}>
                  {item.number ?? item.title}
                </ExternalLink>
                <p>{item.reason}</p>
              </li>
            ))}
          </ul>
        </Disclosure>
      )}
      <ConfirmDialog
        isOpen={watcher.isBackfillOpen}
        title={t('backfill.action')}
        confirmLabel={t('backfill.confirm')}
        onConfirm={watcher.startBackfill}
        onClose={() => watcher.setIsBackfillOpen(false)}
      >
        <Field label={t('backfill.year')} hint={t('backfill.body')}>
          {(controlProps) => (
            <Select {...controlProps} {...watcher.yearChoice} />
          )}
        </Field>
      </ConfirmDialog>
    </Notice>
  )
}
