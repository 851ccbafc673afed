import { applyServiceEdit } from './service-edits.ts'
import { listServiceEntries } from './service-entries.ts'
import { restateServiceEntry } from './service-restatement.ts'
import type { TableKind } from '../table-kind.ts'
import type { ServiceEdit, ServiceTable } from './service-table.ts'

export const serviceTableKind: TableKind<ServiceTable, ServiceEdit> = {
  applyEdit: applyServiceEdit,
  restateEntry: restateServiceEntry,
  listEntries: listServiceEntries,
}
