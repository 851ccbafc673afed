import type { ReactNode } from 'react'

/** Lists of codes beside the rates, or above them on a narrow window. */
export function RateColumns({
  aside,
  children,
}: {
  aside: ReactNode
  children: ReactNode
}) {
  return (
    <div className="flex flex-col gap-6 lg:flex-row lg:items-start lg:gap-8">
      <div className="flex shrink-0 flex-col gap-6 empty:hidden lg:w-72">
        {aside}
      </div>
      <div className="flex min-w-0 grow flex-col gap-6">{children}</div>
    </div>
  )
}
