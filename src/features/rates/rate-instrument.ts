import type { IsoDate } from '@kardhara/core/format/dates.ts'
import type { GoodsEdit, GoodsTable } from './goods/goods-table.ts'
import type { ServiceEdit, ServiceTable } from './services/service-table.ts'
import type { InstrumentContent } from './table-kind.ts'

export interface InstrumentHeader {
  path: string
  issuedOn: IsoDate
  effectiveFrom: IsoDate
  /** The last day of a notification that lapses by its own terms. */
  validUntil: IsoDate | null
  /** The notification that a corrigendum corrects. The correction counts from that notification's start. */
  correctedPath: string | null
  /** The notifications that it supersedes or rescinds. */
  supersededPaths: Array<string>
  /** From the closing note's "last amended by", which exposes a gap in the chain. */
  previousAmendmentPath: string | null
}

export type TypedInstrumentContent =
  | ({ tableKind: 'goods' } & InstrumentContent<GoodsTable, GoodsEdit>)
  | ({ tableKind: 'services' } & InstrumentContent<ServiceTable, ServiceEdit>)

/** What one notification does to the rates: a principal table, instructions that edit one, or neither. */
export type RateInstrument = InstrumentHeader & TypedInstrumentContent
