import { expect, it } from 'vitest'
import { pairChanges } from '../rate-history.ts'

const buildVersion = (ratePct, description) => ({
  kind: 'sac',
  levy: 'gst',
  serial: '7',
  item: '(i)',
  codes: ['9963'],
  excludedCodes: [],
  notes: [],
  ratePct,
  description,
})

it('does not report a change of rate when an item number passes to another service', () => {
  const meals = buildVersion('5', 'Meals served in a canteen')
  const rooms = buildVersion('12', 'Rooms let for the night')

  expect(pairChanges([meals], [rooms])).toMatchObject([
    { before: null, after: rooms },
    { before: meals, after: null },
  ])
})
