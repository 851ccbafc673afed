import RotateCw from 'lucide-react-native/icons/rotate-cw'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/icon-button.tsx'
import { Notice } from '@/components/ui/notice.tsx'

interface OfflineNoticeProps {
  title?: string
  message: string
  retry: () => void
  className?: string
}

export function OfflineNotice({
  title,
  message,
  retry,
  className,
}: OfflineNoticeProps) {
  const { t } = useTranslation()
  return (
    <Notice
      role="status"
      tone="warning"
      icon={WifiOff}
      title={title}
      message={message}
      className={className}
      action={
        <IconButton
          icon={RotateCw}
          color="warning"
          label={t('actions.retry')}
          onPress={retry}
        />
      }
    />
  )
}
