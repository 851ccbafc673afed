import { Link } from '@tanstack/react-router'
import { ArrowUpRight } from 'lucide-react'
import { parseQueryString } from './query-params.ts'
import type { ComponentProps } from 'react'

interface PathLinkProps extends Omit<ComponentProps<'a'>, 'href'> {
  /** Any address on this site, with an optional query string and anchor. */
  path: string
  replace?: boolean
  resetScroll?: boolean
}

export function PathLink({ path, ...props }: PathLinkProps) {
  const [address = '', hash] = path.split('#')
  const [pathname = '', queryString = ''] = address.split('?')

  return (
    <Link
      to={pathname}
      search={parseQueryString(queryString)}
      hash={hash}
      activeOptions={{ exact: true, includeHash: Boolean(hash) }}
      activeProps={{}}
      {...props}
    />
  )
}

export function ExternalLink({ children, ...props }: ComponentProps<'a'>) {
  return (
    <a target="_blank" rel="noreferrer" className="link" {...props}>
      {children}
      <ArrowUpRight className="ml-0.5 inline size-3.5" />
    </a>
  )
}
