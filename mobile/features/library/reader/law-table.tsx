import { segmentTable } from '@kardhara/client/library/text-segments.ts'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Animated, useWindowDimensions } from 'react-native'
import { View } from 'react-native-css/components'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import {
  computeColumnWidths,
  getCellWidth,
  getMatchOffset,
} from './table-layout.ts'
import { TextRuns } from './text-runs.tsx'
import type { TableBlock } from '@kardhara/core/library/blocks.ts'
import type { ScrollView } from 'react-native'

/** A wider first column scrolls with the rest, because fixing it would hide them. */
const MAX_FIXED_COLUMN_SHARE = 0.4
const SCREEN_GUTTERS_WIDTH = 34

interface LawTableProps {
  block: TableBlock
  pattern: RegExp | null
  activeMatchIndex?: number
}

export function LawTable({ block, pattern, activeMatchIndex }: LawTableProps) {
  const { t } = useTranslation('reader')
  const { width: windowWidth, fontScale } = useWindowDimensions()
  const [availableWidth, setAvailableWidth] = useState(
    windowWidth - SCREEN_GUTTERS_WIDTH,
  )
  const [scrollX] = useState(() => new Animated.Value(0))
  const columnWidths = computeColumnWidths(block, availableWidth, fontScale)
  const fixedStyle = { zIndex: 1, transform: [{ translateX: scrollX }] }

  const tableRows = segmentTable(block, pattern)
  const scrollRef = useRef<ScrollView>(null)
  const matchOffset = getMatchOffset(tableRows, columnWidths, activeMatchIndex)
  useEffect(() => {
    if (matchOffset !== undefined)
      scrollRef.current?.scrollTo({ x: matchOffset })
  }, [matchOffset])

  return (
    <View className="overflow-hidden rounded-card border border-line">
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { x: scrollX } } }],
          { useNativeDriver: true },
        )}
      >
        <View
          role="table"
          aria-label={t('text.table')}
          className="-mr-px -mb-px"
        >
          {tableRows.map((cells, rowIndex) => (
            <View key={rowIndex} role="row" className="flex-row">
              {cells.map((runs, columnIndex) => {
                const width = getCellWidth(
                  columnWidths,
                  columnIndex,
                  cells.length,
                )
                const isFixed =
                  columnIndex === 0 &&
                  width <= availableWidth * MAX_FIXED_COLUMN_SHARE
                const isHeader = rowIndex < block.headerRowCount
                return (
                  <Animated.View
                    key={columnIndex}
                    role={isHeader && runs.length > 0 ? 'columnheader' : 'cell'}
                    style={[{ width }, isFixed && fixedStyle]}
                  >
                    <View
                      className={cn(
                        'grow border-r border-b border-line p-2',
                        isHeader ? 'bg-shell' : 'bg-card',
                      )}
                    >
                      <Text
                        className={cn('text-sm', isHeader && 'font-medium')}
                      >
                        <TextRuns
                          runs={runs}
                          activeMatchIndex={activeMatchIndex}
                        />
                      </Text>
                    </View>
                  </Animated.View>
                )
              })}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </View>
  )
}
