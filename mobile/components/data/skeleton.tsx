import { useTranslation } from 'react-i18next'
import { View } from 'react-native-css/components'
import { Card } from '@/components/ui/card.tsx'
import { cn } from '@/components/ui/class-names.ts'

export function Skeleton({ className }: { className: string }) {
  return <View className={cn('rounded-[6px] bg-line opacity-60', className)} />
}

export function SkeletonRows({ count = 4 }: { count?: number }) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="gap-2"
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <Skeleton className="h-3.5 w-24" />
          <Skeleton className="h-4 w-[90%]" />
          <Skeleton className="h-3.5 w-[55%]" />
        </Card>
      ))}
    </View>
  )
}
