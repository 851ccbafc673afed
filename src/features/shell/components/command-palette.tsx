import { useNavigate } from '@tanstack/react-router'
import { Command } from 'cmdk'
import { LoaderCircle, Search } from 'lucide-react'
import { Dialog } from 'radix-ui'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_QUERY_LENGTH } from '@kardhara/core/search/search-limits.ts'
import { StatusBadge } from '#/components/data/resource-badges.tsx'
import { cn } from '#/components/ui/class-names.ts'
import { DIALOG_CLASSES, Modal } from '#/components/ui/dialog.tsx'
import { usePaletteGroups } from './use-palette-groups.ts'

export function CommandPalette({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('shell')
  const navigate = useNavigate()
  const [query, setQuery] = useState('')
  const { groups, isLoading } = usePaletteGroups(query.trim())

  // Results arrive after typing, so the first row stays selected until the user moves.
  const [chosenPath, setChosenPath] = useState<string>()
  const firstPath = groups[0]?.items[0]?.path
  const [previousFirstPath, setPreviousFirstPath] = useState(firstPath)
  if (firstPath !== previousFirstPath) {
    setPreviousFirstPath(firstPath)
    setChosenPath(firstPath)
  }

  function openPath(path: string) {
    onClose()
    void navigate({ href: path })
  }

  return (
    <Modal
      isOpen
      onClose={onClose}
      className={cn(DIALOG_CLASSES, 'max-w-xl overflow-hidden')}
    >
      <Dialog.Title className="sr-only">{t('palette.title')}</Dialog.Title>
      <Command
        label={t('palette.title')}
        loop
        shouldFilter={false}
        vimBindings={false}
        value={chosenPath ?? firstPath}
        onValueChange={setChosenPath}
        className="flex min-h-0 flex-col"
      >
        <div className="flex items-center gap-3 border-b px-4 text-muted">
          {isLoading ? <LoaderCircle className="animate-spin" /> : <Search />}
          <Command.Input
            value={query}
            onValueChange={setQuery}
            maxLength={MAX_QUERY_LENGTH}
            placeholder={t('palette.placeholder')}
            className="h-13 min-w-0 grow text-base text-ink outline-none placeholder:text-muted"
          />
        </div>
        <Command.List
          label={t('palette.title')}
          className="max-h-100 scroll-py-2 overflow-y-auto p-2"
        >
          {groups.map(({ heading, items }) => (
            <Command.Group
              key={heading}
              heading={
                <p className="px-2.5 pt-2 pb-1 text-xs font-medium text-muted">
                  {heading}
                </p>
              }
            >
              {items.map(({ path, icon: Icon, label, detail, status }) => (
                <Command.Item
                  key={path}
                  value={path}
                  onSelect={openPath}
                  className="menu-item py-1.5"
                >
                  <Icon className="text-muted" />
                  <span className="flex min-w-0 grow flex-col">
                    <span className="truncate">{label}</span>
                    {detail && (
                      <span className="truncate text-xs text-muted">
                        {detail}
                      </span>
                    )}
                  </span>
                  {status && <StatusBadge status={status} />}
                </Command.Item>
              ))}
            </Command.Group>
          ))}
        </Command.List>
        <p className="border-t bg-canvas px-4 py-2 text-xs text-muted pointer-coarse:hidden">
          {t('palette.keys')}
        </p>
      </Command>
    </Modal>
  )
}
