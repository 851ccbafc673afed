import { expect, it } from 'vitest'
import { describePath, formatCitation } from './format-citation.ts'

const BASE = { title: 'A title', issuedOn: '2025-09-17', issuer: 'CBIC' }

it('cites a clause with the full title of its Act', () => {
  const section = {
    ...BASE,
    path: '/acts/cgst/16',
    type: 'act_section',
    number: 'Section 16',
  } as const
  expect(formatCitation(section, '(2)(aa)')).toBe(
    'Section 16(2)(aa) of the Central Goods and Services Tax Act, 2017',
  )
})

it('cites a notification by number and date', () => {
  const notification = {
    ...BASE,
    path: '/notifications/central-tax-rate/2025/9',
    type: 'notification',
    number: '9/2025-Central Tax (Rate)',
  } as const
  expect(formatCitation(notification)).toBe(
    'Notification No. 9/2025-Central Tax (Rate), dated 17 Sep 2025',
  )
})

it.each([
  [
    '/notifications/integrated-tax-rate/2017/8',
    'Notification 8/2017-Integrated Tax (Rate)',
  ],
  ['/orders/gst/2019/5', 'Order 5/2019-GST'],
])('describes %s', (path, expected) => {
  expect(describePath(path)).toBe(expected)
})
