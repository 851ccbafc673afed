import { useTranslation } from 'react-i18next'
import { Drawer } from '#/components/ui/dialog.tsx'
import { OutlinePanel } from './outline-panel.tsx'
import type { OutlinePanelProps } from './outline-panel.tsx'

export function OutlineDrawer({
  onClose,
  ...props
}: OutlinePanelProps & { onClose: () => void }) {
  const { t } = useTranslation('reader')
  return (
    <Drawer isOpen side="left" title={t('browser.contents')} onClose={onClose}>
      <OutlinePanel {...props} onNavigate={onClose} />
    </Drawer>
  )
}
