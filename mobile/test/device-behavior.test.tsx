import { act, fireEvent, render, screen } from '@testing-library/react-native'
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Modal,
  ScrollView,
} from 'react-native'
import { Chips } from '@/components/ui/chips.tsx'
import { FormError } from '@/components/ui/form-error.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { showToast } from '@/components/ui/toast.tsx'
import { FIXED_SECTION } from '../../test/stand-ins/fixed-resources.ts'
import { renderApp } from './render-app.tsx'

test('a chip row scrolls to its selected chip', () => {
  const options = ['Drafts', 'Reports'].map((label) => ({
    label,
    value: label,
  }))
  render(
    <Chips
      label="Sections"
      options={options}
      value="Reports"
      onChange={() => {}}
    />,
  )

  fireEvent(screen.getByRole('button', { name: 'Reports' }), 'layout', {
    nativeEvent: { layout: { x: 500 } },
  })

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
    x: 428,
    animated: false,
  })
})

test.each([
  ['Field error', <TextField key="field" label="Title" error="Field error" />],
  ['Form error', <FormError key="form" message="Form error" />],
])('a screen reader announces "%s"', (message, element) => {
  render(element)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    message,
  )
})

test('a paragraph of the law is not announced as a link', async () => {
  renderApp(FIXED_SECTION.path)

  expect(await screen.findByText(FIXED_SECTION.blocks[0].text)).toHaveProp(
    'accessibilityRole',
    'text',
  )
})

test('a toast is shown above the keyboard', async () => {
  renderApp(FIXED_SECTION.path)
  await screen.findByText(FIXED_SECTION.blocks[0].text)

  act(() => {
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    })
    showToast('Saved')
  })

  // The toast host is mounted after every screen.
  const toast = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.role === 'status',
  ).at(-1)
  expect(toast).toHaveStyle({ bottom: 384 })
})

describe('closing an edited reply', () => {
  const id = '0b8f6a52-6f0c-4a57-9d55-3f4f5f6a7b01'
  const claims = { sub: id, name: 'Author', iat: Date.now() / 1000 }
  const token = `header.${btoa(JSON.stringify(claims))}.signature`
  const reply = {
    discussionId: id,
    replyId: id,
    author: { id, displayName: 'Author' },
    createdAt: '2026-01-05T06:00:00.000Z',
    body: 'Monthly',
    segments: [{ text: 'Monthly' }],
  }

  beforeEach(async () => {
    renderApp(`/discussions/${id}`, {
      platform: { secureStorage: { getItem: async () => token } },
      handlers: {
        'discussions.get': () => ({ id, title: 'Filing', replyCount: 1 }),
        'discussions.replies': () => ({ items: [reply], nextPage: null }),
      },
    })
    fireEvent.press(await screen.findByLabelText(/Options for the post/))
    fireEvent.press(await screen.findByText('Edit'))
    fireEvent.changeText(
      await screen.findByLabelText('Your reply'),
      'Quarterly',
    )
    fireEvent.press(await screen.findByLabelText('Close'))
    await screen.findByText('Discard what you wrote?')
  })

  test('asks without presenting a second modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1)
  })

  test('keeps the text on Cancel', () => {
    fireEvent.press(screen.getByText('Cancel'))

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Quarterly')
  })

  test('closes the sheet on Discard', () => {
    fireEvent.press(screen.getByText('Discard'))

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
  })
})
