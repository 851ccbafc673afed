import { expect, test } from 'vitest'
import { systemClock } from '@kardhara/core/ports/clock.ts'
import { createPushTransports } from './create-push-transports.ts'
import { pushSettingsSchema } from './push-settings.ts'

test('creates no transport without settings', () => {
  expect(
    createPushTransports(pushSettingsSchema.parse({}), systemClock),
  ).toEqual([])
})

test('names the missing settings of a partly configured transport', () => {
  const { error } = pushSettingsSchema.safeParse({
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
  })
  expect(error.issues.flatMap((issue) => issue.path)).toEqual([
    'APNS_KEY_FILE',
    'APNS_BUNDLE_ID',
  ])
})
