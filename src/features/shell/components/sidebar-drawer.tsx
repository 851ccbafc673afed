import { X } from 'lucide-react'
import { Dialog } from 'radix-ui'
import { useTranslation } from 'react-i18next'
import { IconButton } from '#/components/ui/button.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { DRAWER_CLASSES, Modal } from '#/components/ui/dialog.tsx'
import { Sidebar } from './sidebar.tsx'

export function SidebarDrawer({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['shell', 'common'])
  return (
    <Modal
      isOpen
      onClose={onClose}
      className={cn(DRAWER_CLASSES.left, 'w-72 bg-shell')}
    >
      <Dialog.Title className="sr-only">{t('nav.label')}</Dialog.Title>
      <IconButton
        label={t('common:actions.close')}
        icon={X}
        onClick={onClose}
        className="absolute top-2.5 right-2"
      />
      <Sidebar onNavigate={onClose} />
    </Modal>
  )
}
