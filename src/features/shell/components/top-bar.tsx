import { useRouterState } from '@tanstack/react-router'
import { Menu, PanelLeft, Search, SunMoon } from 'lucide-react'
import { useTranslation } from 'react-i18next'
import { useAppearance } from '@kardhara/client/shell/use-appearance.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { Button, IconButton } from '#/components/ui/button.tsx'
import { Wordmark } from './wordmark.tsx'

function ThemeButton() {
  const { t } = useTranslation('shell')
  const { appearance, updateAppearance } = useAppearance()

  function toggleTheme() {
    const isSystemDark = matchMedia('(prefers-color-scheme: dark)').matches
    const oppositeTheme = isSystemDark ? 'light' : 'dark'
    updateAppearance({
      theme: appearance.theme === oppositeTheme ? 'system' : oppositeTheme,
    })
  }

  return (
    <IconButton
      label={t('appearance.toggleTheme')}
      icon={SunMoon}
      onClick={toggleTheme}
    />
  )
}

function NavigationProgress() {
  const isLoading = useRouterState({ select: (state) => state.isLoading })
  return (
    isLoading && (
      <div className="absolute inset-x-0 -bottom-px h-0.5 animate-pulse bg-accent" />
    )
  )
}

interface TopBarProps {
  isSidebarCollapsed: boolean
  onToggleSidebar: () => void
  onOpenDrawer: () => void
  onOpenPalette: () => void
}

export function TopBar({
  isSidebarCollapsed,
  onToggleSidebar,
  onOpenDrawer,
  onOpenPalette,
}: TopBarProps) {
  const { t } = useTranslation('shell')

  return (
    <header className="sticky top-0 z-30 flex h-header shrink-0 items-center gap-1 border-b bg-canvas/90 px-2 backdrop-blur-md md:rounded-t-xl print:hidden">
      <IconButton
        label={t('openMenu')}
        icon={Menu}
        onClick={onOpenDrawer}
        className="md:hidden"
      />
      <IconButton
        label={t(isSidebarCollapsed ? 'expandSidebar' : 'collapseSidebar')}
        icon={PanelLeft}
        onClick={onToggleSidebar}
        className="max-md:hidden"
      />
      <PathLink
        path="/"
        className="mr-auto flex min-h-11 items-center rounded-control md:hidden"
      >
        <Wordmark />
      </PathLink>
      <Button
        variant="ghost"
        icon={Search}
        aria-keyshortcuts="Control+K Meta+K"
        onClick={onOpenPalette}
        className="px-2.5 font-normal md:mx-auto md:w-96 md:justify-start md:border md:bg-card"
      >
        <span className="max-md:sr-only">{t('palette.open')}</span>
        <kbd
          aria-hidden
          className="ml-auto rounded border bg-canvas px-1.5 font-sans text-xs max-md:hidden"
        >
          {t('palette.shortcut')}
        </kbd>
      </Button>
      <ThemeButton />
      <NavigationProgress />
    </header>
  )
}
