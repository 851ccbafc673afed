import { WifiOff } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { Button } from '#/components/ui/button.tsx'
import { Notice } from '#/components/ui/notice.tsx'

interface OfflineNoticeProps {
  message: string
  retry: () => void
  title?: string
  className?: string
}

export function OfflineNotice({
  message,
  retry,
  ...props
}: OfflineNoticeProps) {
  const { t } = useTranslation()
  const retryButton = (
    <Button variant="secondary" size="sm" onClick={retry}>
      {t('actions.retry')}
    </Button>
  )
  return (
    <Notice
      role="status"
      tone="warning"
      icon={WifiOff}
      action={retryButton}
      {...props}
    >
      {message}
    </Notice>
  )
}
