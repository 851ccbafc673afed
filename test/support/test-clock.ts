import type { Clock } from '@kardhara/core/ports/clock.ts'

export interface TestClock extends Clock {
  setTime: (timestamp: string) => void
  advanceTime: (durationMs: number) => void
}

/** A clock that moves only when a test moves it. */
export function createTestClock(
  initialTimestamp = '2027-01-07T06:30:00Z',
): TestClock {
  let timeMs = Date.parse(initialTimestamp)
  return {
    now: () => new Date(timeMs),
    setTime: (timestamp) => (timeMs = Date.parse(timestamp)),
    advanceTime: (durationMs) => (timeMs += durationMs),
  }
}
