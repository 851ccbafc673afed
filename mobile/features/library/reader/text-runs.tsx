import { Fragment } from 'react'
import { cn } from '@/components/ui/class-names.ts'
import { Text } from '@/components/ui/text.tsx'
import type { TextRun } from '@kardhara/client/library/text-segments.ts'

interface TextRunsProps {
  runs: Array<TextRun>
  activeMatchIndex?: number
  openingClassName?: string
  onOpenCitation?: (path: string) => void
}

/** The spans of one paragraph or cell, for use inside a `Text`. */
export function TextRuns({
  runs,
  activeMatchIndex,
  openingClassName,
  onOpenCitation,
}: TextRunsProps) {
  return runs.map(({ path, segments }, runIndex) => {
    const spans = segments.map(
      ({ isOpening, matchIndex, ...segment }, segmentIndex) => {
        // A zero-width space lets "Chapter/Heading/Sub-heading" wrap at its slashes.
        const text = segment.text.replace(/([a-z]{4}\/)(?=[a-z])/gi, '$1\u200b')
        const className = cn(
          isOpening && openingClassName,
          matchIndex !== null && 'bg-warning-tint',
          matchIndex === activeMatchIndex && 'bg-accent text-inverse',
        )
        return className ? (
          <Text key={segmentIndex} variant="inline" className={className}>
            {text}
          </Text>
        ) : (
          text
        )
      },
    )
    if (!path) return <Fragment key={runIndex}>{spans}</Fragment>
    return (
      <Text
        key={runIndex}
        variant="inline"
        role="link"
        className="text-accent underline"
        onPress={() => onOpenCitation?.(path)}
      >
        {spans}
      </Text>
    )
  })
}
