import { EMPTY_VERSION_FIELDS } from '@kardhara/core/rates/rate-editor-inputs.ts'

const FORMER_PERIOD = {
  effectiveFrom: '2017-07-01',
  effectiveTo: '2025-09-21',
  notification: '1/2017-Central Tax (Rate)',
}
const CURRENT_PERIOD = {
  effectiveFrom: '2025-09-22',
  notification: '9/2025-Central Tax (Rate)',
}

const TOOTHPASTE = {
  ...EMPTY_VERSION_FIELDS,
  codeText: '3306',
  description: 'Toothpaste',
}
const AIR_CONDITIONERS = {
  ...EMPTY_VERSION_FIELDS,
  codeText: '8415',
  description: 'Air conditioners',
}

export const sampleRateVersions = [
  { ...TOOTHPASTE, ...FORMER_PERIOD, ratePct: '18' },
  { ...TOOTHPASTE, ...CURRENT_PERIOD, ratePct: '5' },
  { ...AIR_CONDITIONERS, ...FORMER_PERIOD, ratePct: '28' },
  { ...AIR_CONDITIONERS, ...CURRENT_PERIOD, ratePct: '18' },
]
