import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { renderApp } from '@/test/render-app.tsx'
import { FIXED_SECTION } from '../../test/stand-ins/fixed-resources.ts'
import { createPushReceiver } from './push-receiver.ts'

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}))

function setLaunchTap(data) {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  })
}

beforeEach(() => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true })
})

test('a tap that launches the closed app opens the resource', async () => {
  setLaunchTap({ resourceId: FIXED_SECTION.id, path: FIXED_SECTION.path })
  const app = renderApp('/', { platform: { push: createPushReceiver() } })
  await waitFor(() => expect(app.getPathname()).toBe(FIXED_SECTION.path))
})

test('a tap whose path leaves the app is ignored', () => {
  const handler = jest.fn()
  setLaunchTap({ resourceId: '', path: '//other.invalid' })
  createPushReceiver().addMessageHandler(handler)
  expect(handler).not.toHaveBeenCalled()
})

test.each([
  ['ios', 'apns'],
  ['android', 'fcm'],
])('an %s token is registered for %s', async (type, transport) => {
  const address = 'ab'.repeat(32)
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type,
    data: address,
  })
  expect(await createPushReceiver().getToken(null)).toEqual({
    transport,
    address,
  })
})

test("Android's status before the first prompt is not taken for a refusal", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  })
  expect(await createPushReceiver().getPermission()).toBe('undetermined')
})

test('denied permission offers the system settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  })
  const push = { ...createPushReceiver(), openSystemSettings: jest.fn() }
  renderApp('/settings/notifications', { platform: { push } })

  fireEvent.press(
    await screen.findByRole('button', { name: 'Open system settings' }),
  )

  expect(push.openSystemSettings).toHaveBeenCalledTimes(1)
})
