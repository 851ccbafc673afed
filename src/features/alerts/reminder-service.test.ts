import { beforeEach, expect, test } from 'vitest'
import { publishStandardCalendar } from '#/features/deadlines/deadline-service.ts'
import { buildPushToken } from '../../../test/support/push-tokens.ts'
import { createTestBackend } from '../../../test/support/test-backend.ts'

let backend

beforeEach(async () => {
  backend = await createTestBackend()
  await publishStandardCalendar(backend.dependencies)
  await backend
    .createCaller()
    .alerts.register({ token: buildPushToken('fcm'), topics: ['deadlines'] })
})

async function runRemindersAt(indianTime, copyCount = 1) {
  backend.clock.setTime(`${indianTime}+05:30`)
  await Promise.all(
    Array.from({ length: copyCount }, () =>
      backend.jobs['alerts.remind'].run(),
    ),
  )
  await backend.runJobs()
  return backend.pushChannel.deliveries.map((delivery) => delivery.message)
}

test.each([
  ['2027-01-17T09:00', 'Due in 3 days: 20 Jan 2027'],
  ['2027-01-20T19:00', 'Due today: 20 Jan 2027'],
])('at %s in India, sends "%s"', async (indianTime, title) => {
  expect(await runRemindersAt(indianTime)).toMatchObject([
    {
      title,
      body: expect.stringContaining('GSTR-3B for December 2026'),
      path: '/deadlines',
    },
  ])
})

test.each(['2027-01-20T08:00', '2027-01-20T20:00', '2027-01-16T09:00'])(
  'sends nothing at %s in India',
  async (indianTime) => {
    expect(await runRemindersAt(indianTime)).toEqual([])
  },
)

test('reminds once a day, however often and wherever the job runs', async () => {
  await runRemindersAt('2027-01-20T09:00', 2)
  expect(await runRemindersAt('2027-01-20T10:00')).toHaveLength(1)
})

test('expires a reminder at the end of the Indian daytime', async () => {
  expect(await runRemindersAt('2027-01-20T09:00')).toMatchObject([
    { expiresAt: '2027-01-20T14:30:00.000Z' },
  ])
})

test('says when a date applies only to some States', async () => {
  const messages = await runRemindersAt('2027-01-22T09:00')
  expect(messages.at(-1).body).toMatch(/^GSTR-3B .* \(some States\)$/)
})
