import type { ResourceType } from '@kardhara/core/library/resource.ts'

/** Words by which a query asks for one type of resource. */
const CUES_BY_TYPE: Partial<Record<ResourceType, RegExp>> = {
  act_section: /\bsection\b(?! ?\d)/i,
  rule: /\b(?:which|what) rule\b/i,
  rate_entry: /\b(?:rate|slab|how much gst) (?:on|for)\b|\bgst rate\b/i,
  hsn_sac: /\b(?:hsn|sac)\b/i,
  case_law: /\b(?:case law|judge?ments?|verdict|vs?)\b/i,
  notification: /\bnotifications?\b/i,
  circular: /\b(?:circulars?|clarification)\b/i,
  news: /\b(?:news|press release|council meeting)\b/i,
}

export function hasTypeCue(query: string, type: ResourceType): boolean {
  return CUES_BY_TYPE[type]?.test(query) ?? false
}
