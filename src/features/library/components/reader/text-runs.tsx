import { Fragment } from 'react'
import type { MouseEvent } from 'react'
import type {
  TextRun,
  TextSegment,
} from '@kardhara/client/library/text-segments.ts'

/** Returns a click handler that runs `action`, but leaves "open in a new tab" clicks to the browser. */
export function interceptClick(action: (element: HTMLElement) => void) {
  return (event: MouseEvent<HTMLElement>) => {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return
    event.preventDefault()
    action(event.currentTarget)
  }
}

function scrollToMatch(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'center', inline: 'center' })
}

function Segment({
  segment,
  activeMatchIndex,
}: {
  segment: TextSegment
  activeMatchIndex?: number
}) {
  const text = segment.isOpening ? (
    <b className="font-semibold">{segment.text}</b>
  ) : (
    segment.text
  )
  if (segment.matchIndex === null) return text
  if (segment.matchIndex !== activeMatchIndex) return <mark>{text}</mark>
  return (
    <mark ref={scrollToMatch} className="bg-accent text-inverse">
      {text}
    </mark>
  )
}

interface TextRunsProps {
  runs: Array<TextRun>
  activeMatchIndex?: number
  onOpenCitation?: (path: string, anchor: HTMLElement) => void
}

export function TextRuns({
  runs,
  activeMatchIndex,
  onOpenCitation,
}: TextRunsProps) {
  return runs.map(({ path, segments }, runIndex) => {
    const content = segments.map((segment, segmentIndex) => (
      <Segment
        key={segmentIndex}
        segment={segment}
        activeMatchIndex={activeMatchIndex}
      />
    ))
    if (!path) return <Fragment key={runIndex}>{content}</Fragment>
    return (
      <a
        key={runIndex}
        href={path}
        aria-haspopup="dialog"
        onClick={interceptClick((anchor) => onOpenCitation?.(path, anchor))}
        className="link decoration-1 print:text-ink print:no-underline"
      >
        {content}
      </a>
    )
  })
}
