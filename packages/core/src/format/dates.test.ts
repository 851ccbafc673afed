import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import {
  countDaysBetween,
  formatDate,
  formatMonth,
  formatTimestamp,
  getIndianDate,
  getIndianMidnight,
  shiftDate,
} from './dates.ts'

describe.each(['Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'on a device in %s',
  (timeZone) => {
    beforeEach(() => void vi.stubEnv('TZ', timeZone))
    afterEach(() => void vi.unstubAllEnvs())

    test('the Indian date changes at 18:30 UTC', () => {
      expect(getIndianDate(new Date('2025-09-21T18:29:59Z'))).toBe('2025-09-21')
      expect(getIndianDate(new Date('2025-09-21T18:30:00Z'))).toBe('2025-09-22')
    })

    test('Indian midnight is 18:30 UTC on the previous day', () => {
      expect(getIndianMidnight('2025-09-22')).toEqual(
        new Date('2025-09-21T18:30:00Z'),
      )
    })

    test('day arithmetic ignores daylight saving time', () => {
      expect(shiftDate('2025-03-01', 61)).toBe('2025-05-01')
      expect(countDaysBetween('2025-03-01', '2025-05-01')).toBe(61)
    })

    test('a date is formatted as the same calendar day', () => {
      expect(formatDate('2025-09-01')).toBe('1 Sep 2025')
      expect(formatMonth('2025-09-01')).toBe('September 2025')
    })

    test('a timestamp is formatted in Indian time', () => {
      expect(formatTimestamp('2025-09-21T18:35:00Z')).toBe('22 Sep 2025, 00:05')
    })
  },
)
