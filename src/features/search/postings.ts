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

/** Reads packed postings in place. */
export class PostingList {
  readonly length: number
  private readonly view: DataView
  private readonly segmentStart: number

  constructor({ segment, entries }: { segment: number; entries: Buffer }) {
    this.length = entries.byteLength / POSTING_BYTE_LENGTH
    this.view = new DataView(
      entries.buffer,
      entries.byteOffset,
      entries.byteLength,
    )
    this.segmentStart = segment * SEGMENT_SIZE
  }

  getFirstPassageId(index: number): number {
    return (
      this.segmentStart + this.view.getUint16(index * POSTING_BYTE_LENGTH, true)
    )
  }

  getOrdinal(index: number): number {
    return this.view.getUint16(index * POSTING_BYTE_LENGTH + 2, true)
  }

  getImpact(index: number): number {
    return this.view.getUint8(index * POSTING_BYTE_LENGTH + 4)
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
