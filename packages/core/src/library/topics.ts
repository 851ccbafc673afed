import type { ResourceType } from './resource.ts'

export const TOPICS = [
  'news',
  'rates',
  'acts_rules',
  'case_law',
  'notifications_circulars',
  'orders',
  'faqs',
  'deadlines',
] as const
export type Topic = (typeof TOPICS)[number]

export const TOPICS_BY_TYPE: Record<ResourceType, Topic> = {
  act_section: 'acts_rules',
  rule: 'acts_rules',
  rate_entry: 'rates',
  hsn_sac: 'rates',
  case_law: 'case_law',
  notification: 'notifications_circulars',
  circular: 'notifications_circulars',
  order: 'orders',
  faq: 'faqs',
  news: 'news',
}
