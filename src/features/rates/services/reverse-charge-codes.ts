import type { CodeCoverage } from '@kardhara/core/rates/rate-version.ts'

/**
 * Notification 13/2017 describes services without codes. This model-labelled table
 * places its serials in the scheme of classification, so that a lookup can mention them.
 */
const CODES_BY_SERIAL: Record<string, Array<string>> = {
  '1': ['996511', '996791'], // goods transport agency
  '2': ['99821'], // advocates
  '3': ['998215'], // arbitration
  '4': ['998397'], // sponsorship
  '5': ['9991'], // government to business
  '5A': ['99721'], // renting by government
  '5AA': ['997211'], // residential renting
  '5AB': ['997212'], // commercial renting
  '5B': ['9972'], // development rights
  '5C': ['9972'], // long-term lease of land
  '6': ['998311'], // directors
  '7': ['997161'], // insurance agents
  '8': ['998592'], // recovery agents
  '9': ['99733', '99963'], // copyright of composers and artists
  '9A': ['99733', '99963'], // copyright of authors
  '10': ['99711'], // the Reserve Bank's overseeing committee
  '11': ['99715'], // direct selling agents
  '12': ['99715'], // business facilitators
  '13': ['99715'], // agents of business correspondents
  '14': ['99852'], // security personnel
  '15': ['996601'], // renting of passenger vehicles
  '16': ['997119'], // securities lending
}

/** A serial that is not in the table is mentioned for every service, so that it is never missed. */
export function getReverseChargeCoverage(serial: string): CodeCoverage {
  const codes = CODES_BY_SERIAL[serial]
  return {
    codes: codes ?? [],
    excludedCodes: [],
    codeScope: codes ? 'listed' : 'any',
  }
}
