import { PathLink } from '#/components/data/path-link.tsx'
import type { RateNotice } from '@kardhara/client/rates/rate-notices.ts'

export function SourceLinks({ links }: Pick<RateNotice, 'links'>) {
  return (
    <span className="inline-flex flex-wrap gap-x-4">
      {links.map(({ label, path }) =>
        path ? (
          <PathLink
            key={path}
            path={path}
            className="link inline-flex min-h-6 items-center pointer-coarse:min-h-11"
          >
            {label}
          </PathLink>
        ) : (
          <strong key={label} className="font-medium">
            {label}
          </strong>
        ),
      )}
    </span>
  )
}
