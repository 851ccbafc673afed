import { Card } from './card.tsx'
import { cn } from './class-names.ts'

export function Skeleton({ className }: { className?: string }) {
  return (
    <div className={cn('h-4 animate-pulse rounded-md bg-ink/8', className)} />
  )
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Card variant="list">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <div key={rowIndex} className="flex flex-col gap-2.5 p-4">
          <Skeleton className="w-1/4" />
          <Skeleton className={rowIndex % 2 ? 'w-2/3' : 'w-5/6'} />
          <Skeleton className="h-3 w-1/3" />
        </div>
      ))}
    </Card>
  )
}

export function SkeletonLines({
  lineCount = 9,
  className,
}: {
  lineCount?: number
  className?: string
}) {
  return (
    <div className={cn('flex flex-col gap-4', className)}>
      {Array.from({ length: lineCount }, (_, lineIndex) => (
        <Skeleton
          key={lineIndex}
          className={lineIndex % 3 === 2 ? 'mb-2 w-3/5' : undefined}
        />
      ))}
    </div>
  )
}
