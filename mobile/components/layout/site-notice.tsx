import { useTRPC } from '@kardhara/client/api/trpc.ts'
import { useQuery } from '@tanstack/react-query'
import { Text } from '@/components/ui/text.tsx'

/** The publisher's notice on every screen, such as that the library is a sample. */
export function SiteNotice() {
  const { data } = useQuery(
    useTRPC().shell.info.queryOptions(undefined, { staleTime: Infinity }),
  )
  if (!data?.notice) return null
  return (
    <Text
      role="note"
      maxFontSizeMultiplier={1.2}
      className="bg-warning-tint px-4 py-1 text-center text-xs text-warning"
    >
      {data.notice}
    </Text>
  )
}
