import { describe, expect, it } from 'vitest'
import { getServicePrecedence } from './service-precedence.ts'

const heading = { kind: 'sac', levy: 'gst', codes: ['9972'], excludedCodes: [] }
const catchAll = {
  ...heading,
  treatment: 'taxable',
  serial: '16',
  item: '(iii)',
  description: 'Property services other than (i) above.',
}
const exemption = {
  ...heading,
  treatment: 'exempt',
  serial: '12',
  item: null,
  description: 'Letting a residential dwelling.',
}

describe('getServicePrecedence', () => {
  it("puts a heading's general rate before an exemption for another service", () => {
    expect(getServicePrecedence(catchAll, '997212')).toBeGreaterThan(
      getServicePrecedence(exemption, '997212'),
    )
  })

  it('puts the entry written for a code before the general rate', () => {
    expect(getServicePrecedence(exemption, '997211')).toBeGreaterThan(
      getServicePrecedence(catchAll, '997211'),
    )
  })

  it('gives none to the general rate of another heading', () => {
    expect(getServicePrecedence(catchAll, '996311')).toBe(0)
  })
})
