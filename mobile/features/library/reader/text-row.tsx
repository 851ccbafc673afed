import { getRowCaveat } from '@kardhara/client/library/reader-rows.ts'
import { segmentParagraph } from '@kardhara/client/library/text-segments.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native-css/components'
import { Badge } from '@/components/ui/badge.tsx'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import { NoteMarkers } from './amendment-notes.tsx'
import { LawTable } from './law-table.tsx'
import { TextRuns } from './text-runs.tsx'
import { MAX_INDENT_DEPTH, getIndent, useLawFont } from './use-law-font.ts'
import type {
  NumberedNote,
  ReaderRow,
} from '@kardhara/client/library/reader-rows.ts'
import type { ParagraphBlock } from '@kardhara/core/library/blocks.ts'

/** What the reader tapped: a citation, the number of a clause, or the marker of a note. */
export type TextSelection =
  { path: string } | { row: ReaderRow } | { note: NumberedNote }

interface TextRowProps {
  row: ReaderRow
  pattern?: RegExp | null
  activeMatchIndex?: number
  isHighlighted?: boolean
  onSelect: (selection: TextSelection) => void
}

function Annotations({ row, onSelect }: TextRowProps) {
  const { t } = useTranslation('reader')
  const caveat = getRowCaveat(row)
  return (
    <>
      {caveat && (
        <Badge
          tone={caveat === 'omitted' ? 'neutral' : 'warning'}
          label={t(`text.caveat.${caveat}`)}
          className="my-1 self-start rounded-card"
        />
      )}
      <NoteMarkers notes={row.notes} onOpen={(note) => onSelect({ note })} />
    </>
  )
}

function Paragraph({
  block,
  ...props
}: TextRowProps & { block: ParagraphBlock }) {
  const { row, pattern = null, activeMatchIndex, onSelect } = props
  const { style, regularClassName, boldClassName } = useLawFont()
  const { kind, label, depth = 0 } = block
  const fontClassName = kind === 'heading' ? boldClassName : regularClassName

  return (
    <View
      className={cn(
        'flex-row',
        kind === 'heading' && 'pt-2',
        depth > MAX_INDENT_DEPTH && 'border-l border-line pl-2',
      )}
      style={{ marginLeft: getIndent(depth) }}
    >
      {label ? (
        // The negative margins offset the padding that makes the target 44 points.
        <Pressable
          role="link"
          onPress={() => onSelect({ row })}
          className="-my-2 -ml-2.5 min-w-11 py-2 pr-1.5 pl-2.5 active:opacity-50"
        >
          <Text className={cn(fontClassName, 'text-muted')} style={style}>
            {label}
          </Text>
        </Pressable>
      ) : null}
      <View className="flex-1">
        <Text
          role={kind === 'heading' ? 'heading' : undefined}
          // A pressable `Text` without a role is announced as one link, which hides the citations in it.
          accessibilityRole="text"
          suppressHighlighting
          onLongPress={() => onSelect({ row })}
          className={fontClassName}
          style={style}
        >
          <TextRuns
            runs={segmentParagraph(block, pattern)}
            activeMatchIndex={activeMatchIndex}
            openingClassName={boldClassName}
            onOpenCitation={(path) => onSelect({ path })}
          />
        </Text>
        <Annotations {...props} />
      </View>
    </View>
  )
}

function TextRowContent(props: TextRowProps) {
  const { anchor, block, isAmended } = props.row
  return (
    <View
      className={cn(
        'px-4 py-1.5',
        props.isHighlighted ? 'bg-accent-tint' : 'bg-card',
      )}
    >
      {isAmended && (
        <View className="absolute top-2.5 bottom-2.5 left-1.5 w-0.5 bg-warning-line" />
      )}
      {block.kind === 'table' ? (
        <>
          {/* The key resets the sideways scroll when the list recycles this row. */}
          <LawTable
            key={anchor}
            block={block}
            pattern={props.pattern ?? null}
            activeMatchIndex={props.activeMatchIndex}
          />
          <Annotations {...props} />
        </>
      ) : (
        <Paragraph {...props} block={block} />
      )}
    </View>
  )
}

export const TextRow = memo(TextRowContent)
