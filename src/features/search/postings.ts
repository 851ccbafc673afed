/**
 * A posting is five bytes: the resource's first passage id less the segment's
 * (uint16), the passage's ordinal in the resource (uint16) and its BM25 impact
 * (uint8). All of a resource's postings are in the segment of its first passage.
 */
export const POSTING_BYTE_LENGTH = 5
export const MAX_PASSAGES_PER_RESOURCE = 0xffff
export const MAX_IMPACT = 0xff

/** Every passage has a posting for this term, so its frequency is the number of passages. */
export const EVERY_PASSAGE_TERM = '*'

export const SEGMENT_SIZE = 4096

export function getSegment(passageId: number): number {
  return Math.floor(passageId / SEGMENT_SIZE)
}

/** Lists the segments that hold the postings or vectors of `documents`. */
export function listDocumentSegments(
  documents: ReadonlyArray<{ firstPassageId: number; passageCount: number }>,
): Array<number> {
  const segments = new Set<number>()
  for (const { firstPassageId, passageCount } of documents) {
    for (let ordinal = 0; ordinal < passageCount; ordinal += 1)
      segments.add(getSegment(firstPassageId + ordinal))
  }
  return [...segments]
}

export function appendPosting(
  bytes: Array<number>,
  firstPassageId: number,
  ordinal: number,
  impact: number,
): void {
  const offset = firstPassageId % SEGMENT_SIZE
  bytes.push(offset & 0xff, offset >> 8, ordinal & 0xff, ordinal >> 8, impact)
}

export function forEachPosting(
  { segment, entries }: { segment: number; entries: Buffer },
  visit: (firstPassageId: number, ordinal: number, impact: number) => void,
): void {
  const view = new DataView(
    entries.buffer,
    entries.byteOffset,
    entries.byteLength,
  )
  const segmentStart = segment * SEGMENT_SIZE
  for (
    let offset = 0;
    offset < view.byteLength;
    offset += POSTING_BYTE_LENGTH
  ) {
    visit(
      segmentStart + view.getUint16(offset, true),
      view.getUint16(offset + 2, true),
      view.getUint8(offset + 4),
    )
  }
}

/** Returns the passage ids that postings in `segments` can name; `end` is exclusive. */
export function getPassageIdRange(segments: ReadonlyArray<number>) {
  const distinctSegments = [...new Set(segments)]
  if (distinctSegments.length === 0) return { start: 0, end: 0 }
  return {
    start: Math.min(...distinctSegments) * SEGMENT_SIZE,
    end:
      (Math.max(...distinctSegments) + 1) * SEGMENT_SIZE +
      MAX_PASSAGES_PER_RESOURCE,
  }
}
