import { useQuery } from '@tanstack/react-query'
import { useMatches, useRouter } from '@tanstack/react-router'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useTRPC } from '@kardhara/client/api/trpc.ts'
import { cn } from '#/components/ui/class-names.ts'
import { createLazyOverlay } from '#/components/ui/lazy-overlay.tsx'
import { useMediaQuery } from '#/components/ui/use-media-query.ts'
import { isReaderRoute } from './reader-route.ts'
import { Sidebar } from './sidebar.tsx'
import { TopBar } from './top-bar.tsx'
import type { ReactNode } from 'react'

const SidebarDrawer = createLazyOverlay(
  async () => (await import('./sidebar-drawer.tsx')).SidebarDrawer,
)
const CommandPalette = createLazyOverlay(
  async () => (await import('./command-palette.tsx')).CommandPalette,
)

/** Until the user chooses, the sidebar is collapsed in the reader and on a narrow window. */
function useSidebarCollapse() {
  const isReader = useMatches({ select: isReaderRoute })
  const isNarrow = useMediaQuery('(width < 64rem)')
  const screenKind = isReader ? 'reader' : 'other'
  const [choices, setChoices] = useState<{ reader: boolean; other?: boolean }>({
    reader: true,
  })
  const choice = choices[screenKind]
  const isCollapsed = choice ?? isNarrow
  return {
    isCollapsed,
    // CSS applies the default, so that the server's markup already has the right width.
    widthClassName: cn(
      'w-15',
      choice === undefined && 'lg:w-64',
      choice === false && 'w-64',
    ),
    toggleCollapse: () =>
      setChoices({ ...choices, [screenKind]: !isCollapsed }),
  }
}

/** After a navigation that removed the focused link, moves focus to the new page's content. */
function useContentFocus() {
  const router = useRouter()
  useEffect(
    () =>
      router.subscribe('onRendered', ({ fromLocation, pathChanged }) => {
        if (
          fromLocation &&
          pathChanged &&
          document.activeElement === document.body
        ) {
          document.querySelector('main')?.focus({ preventScroll: true })
        }
      }),
    [router],
  )
}

function SiteNotice() {
  const { data } = useQuery(useTRPC().shell.info.queryOptions())
  if (!data?.notice) return null
  return (
    <p className="bg-warning-tint px-4 py-1.5 text-center text-xs font-medium text-warning">
      {data.notice}
    </p>
  )
}

export function AppShell({ children }: { children: ReactNode }) {
  const { t } = useTranslation('shell')
  const { isCollapsed, widthClassName, toggleCollapse } = useSidebarCollapse()
  const [overlay, setOverlay] = useState<'drawer' | 'palette' | null>(null)
  const closeOverlay = () => setOverlay(null)
  useContentFocus()

  useEffect(() => {
    function togglePalette(event: KeyboardEvent) {
      if (event.key !== 'k' || !(event.ctrlKey || event.metaKey)) return
      event.preventDefault()
      setOverlay((current) => (current === 'palette' ? null : 'palette'))
    }
    addEventListener('keydown', togglePalette)
    return () => removeEventListener('keydown', togglePalette)
  }, [])

  return (
    <div className="flex min-h-dvh print:block">
      <a
        href="#content"
        className="fixed top-2 left-2 z-50 rounded-control bg-ink px-4 py-3 font-medium text-inverse not-focus:sr-only"
      >
        {t('skipToContent')}
      </a>
      <div
        className={cn(
          'sticky top-0 h-dvh shrink-0 max-md:hidden print:hidden',
          widthClassName,
        )}
      >
        <Sidebar isCollapsed={isCollapsed} />
      </div>
      <div className="flex min-w-0 grow flex-col bg-canvas md:my-2 md:mr-2 md:rounded-xl md:shadow-card print:m-0 print:block print:bg-transparent print:shadow-none">
        <TopBar
          isSidebarCollapsed={isCollapsed}
          onToggleSidebar={toggleCollapse}
          onOpenDrawer={() => setOverlay('drawer')}
          onOpenPalette={() => setOverlay('palette')}
        />
        <main
          id="content"
          tabIndex={-1}
          className="flex grow flex-col outline-none print:block"
        >
          <SiteNotice />
          {children}
        </main>
      </div>
      {overlay === 'drawer' && <SidebarDrawer onClose={closeOverlay} />}
      {overlay === 'palette' && <CommandPalette onClose={closeOverlay} />}
    </div>
  )
}
