import type { ReactNode } from 'react'

/** Lists of codes beside the rates. On a narrow window they go between the rates and their history. */
export function RateColumns({
  aside,
  children,
}: {
  aside: ReactNode
  children: ReactNode
}) {
  return (
    <div className="flex flex-col gap-6 lg:flex-row lg:items-start lg:gap-8">
      <div className="contents min-w-0 grow flex-col gap-6 lg:flex">
        {children}
      </div>
      <div className="flex shrink-0 flex-col gap-6 empty:hidden lg:order-first lg:w-72">
        {aside}
      </div>
    </div>
  )
}
