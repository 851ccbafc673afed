import { useLocation } from '@tanstack/react-router'
import { useTranslation } from 'react-i18next'
import { buildSignInPath } from '@kardhara/client/account/sign-in-path.ts'
import { DESTINATION_PATHS } from '@kardhara/client/shell/destinations.ts'
import { PathLink } from '#/components/data/path-link.tsx'
import { cn } from '#/components/ui/class-names.ts'
import {
  DESTINATION_GROUPS,
  DESTINATION_ICONS,
  useFooterDestinations,
} from './destinations.ts'
import { Wordmark } from './wordmark.tsx'
import type { DestinationName } from '@kardhara/client/shell/destinations.ts'

interface SidebarProps {
  isCollapsed?: boolean
  onNavigate?: () => void
}

function DestinationList({
  destinations,
  isCollapsed,
  onNavigate,
}: SidebarProps & { destinations: Array<DestinationName> }) {
  const { t } = useTranslation('shell')
  const pathname = useLocation({ select: (location) => location.pathname })

  return (
    <ul>
      {destinations.map((name) => {
        const path = DESTINATION_PATHS[name]
        const Icon = DESTINATION_ICONS[name]
        const isCurrent = pathname === path || pathname.startsWith(`${path}/`)
        return (
          <li key={name}>
            <PathLink
              path={
                name === 'signIn' && !isCurrent
                  ? buildSignInPath(pathname)
                  : path
              }
              title={isCollapsed ? t(`nav.${name}`) : undefined}
              onClick={onNavigate}
              className={cn(
                'flex min-h-8 items-center gap-3 rounded-control px-2.5 -outline-offset-2 transition-colors pointer-coarse:min-h-11',
                isCurrent
                  ? 'bg-card font-medium shadow-card'
                  : 'text-muted hover:bg-ink/6 hover:text-ink',
              )}
            >
              <Icon className={cn(isCurrent && 'text-accent')} />
              <span className="collapsed:sr-only">{t(`nav.${name}`)}</span>
            </PathLink>
          </li>
        )
      })}
    </ul>
  )
}

export function Sidebar(props: SidebarProps) {
  const { t } = useTranslation('shell')
  const footerDestinations = useFooterDestinations()

  return (
    <nav
      aria-label={t('nav.label')}
      className="@container/sidebar flex h-full flex-col"
    >
      <PathLink
        path="/"
        onClick={props.onNavigate}
        className="mx-4 mt-3 mb-2 flex min-h-11 w-fit shrink-0 items-center rounded-control"
      >
        <Wordmark />
      </PathLink>
      <div className="relative flex min-h-0 grow flex-col overflow-y-auto px-3 pb-3 collapsed:[scrollbar-width:none]">
        {DESTINATION_GROUPS.map(({ name, destinations }) => (
          <div
            key={name ?? 'main'}
            className={cn(
              name && 'collapsed:mt-2 collapsed:border-t collapsed:pt-2',
            )}
          >
            {name && (
              <p className="px-2.5 pt-4 pb-1 text-xs font-medium text-muted collapsed:hidden">
                {t(`nav.${name}`)}
              </p>
            )}
            <DestinationList destinations={destinations} {...props} />
          </div>
        ))}
        <div className="mt-auto pt-4">
          <DestinationList destinations={footerDestinations} {...props} />
        </div>
      </div>
    </nav>
  )
}
