import { findStatute } from './statutes.ts'
import type { ResourceSummary, ResourceType } from './resource.ts'

export const RESOURCE_TYPE_LABELS = {
  act_section: 'Section',
  rule: 'Rule',
  rate_entry: 'Rate',
  hsn_sac: 'HSN/SAC',
  case_law: 'Case',
  notification: 'Notification',
  circular: 'Circular',
  order: 'Order',
  faq: 'FAQ',
  news: 'News',
} as const satisfies Record<ResourceType, string>

/** Formats the type and number: "Circular 183/15/2022-GST", "Section 16, CGST Act", "News". */
export function formatResourceHeading({
  type,
  number,
  path,
}: Pick<ResourceSummary, 'type' | 'number' | 'path'>): string {
  const typeLabel = RESOURCE_TYPE_LABELS[type]
  if (!number) return typeLabel
  const statute = findStatute(path)
  if (statute) return `${number}, ${statute.shortTitle}`
  // An amending Act is numbered "Act 13 of 2021".
  return type === 'act_section' || number.includes(typeLabel)
    ? number
    : `${typeLabel} ${number}`
}
