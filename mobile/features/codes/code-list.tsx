import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Pressable } from 'react-native-css/components'
import { formatCode } from '@kardhara/client/codes/code-labels.ts'
import { useListExcerpt } from '@kardhara/client/rates/use-excerpts.ts'
import { appendRateDate } from '@kardhara/client/rates/use-rate-date.ts'
import { RowGroup } from '@/components/data/list-row.tsx'
import { Section } from '@/components/layout/section.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { ExpanderButton } from '@/features/rates/expandable-text.tsx'
import { openPath } from '@/navigation/open-path.ts'
import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { CodeSummary } from '@kardhara/core/rates/rate-replies.ts'

const INDENT_CLASSES = ['pl-3.5', 'pl-7', 'pl-10', 'pl-12']

interface CodeListProps {
  title: string
  codes: ReadonlyArray<CodeSummary & { depth?: number }>
  on?: IsoDate
  /** How many to show before "Show all". */
  maxCount?: number
}

export function CodeList({
  title,
  codes,
  on,
  maxCount = Infinity,
}: CodeListProps) {
  const { shownItems, expander } = useListExcerpt(codes, maxCount)
  if (codes.length === 0) return null

  return (
    <Section title={title}>
      <RowGroup>
        {shownItems.map(({ code, path, description, depth = 0 }) => (
          <Pressable
            key={code}
            role="link"
            onPress={() => openPath(appendRateDate(path, on))}
            className={cn(
              'min-h-12 flex-row items-center gap-3 py-2.5 pr-3 active:bg-shell',
              INDENT_CLASSES[depth],
            )}
          >
            <Text
              variant="code"
              maxFontSizeMultiplier={1.3}
              className="text-sm text-accent"
            >
              {formatCode(code)}
            </Text>
            <Text numberOfLines={3} className="flex-1 text-sm">
              {description}
            </Text>
            <Icon icon={ChevronRight} size={16} />
          </Pressable>
        ))}
        {expander && <ExpanderButton expander={expander} className="px-3.5" />}
      </RowGroup>
    </Section>
  )
}
