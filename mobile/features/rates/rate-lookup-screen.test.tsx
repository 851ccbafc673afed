import { ConnectionError } from '@kardhara/client/api/api-errors.ts'
import { COLORS } from '@kardhara/tokens/colors.ts'
import { onlineManager } from '@tanstack/react-query'
import { act, screen } from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'

const LOOKUP = {
  on: '2026-01-05',
  checkedUpTo: '2026-01-05',
  unapplied: [],
  listedCorrigenda: [],
  cess: [],
  reverseCharge: [],
  entries: [
    {
      id: 'rice',
      levy: 'gst',
      treatment: 'taxable',
      ratePct: '5',
      optionIndex: 0,
      codeText: '1006',
      description: 'Rice in sealed bags',
      notes: [],
      effectiveFrom: '2025-09-22',
      principalLabel: '9/2025',
    },
  ],
}

const renderLookup = (handleLookup) =>
  renderApp('/rates?query=1006', {
    handlers: {
      'rates.lookup': handleLookup,
      'rates.history': () => [],
      'codes.read': () => null,
    },
  })

test("a day's rate is drawn large, in the rate colour", async () => {
  renderLookup(() => LOOKUP)

  expect(await screen.findByText('5%')).toHaveStyle({
    color: COLORS.light.rate,
    fontSize: 28,
  })
})

test('a rate leaves the screen when it cannot be refreshed', async () => {
  const handleLookup = jest.fn(() => LOOKUP)
  renderLookup(handleLookup)
  await screen.findByText('5%')

  handleLookup.mockImplementation(() => {
    throw new ConnectionError('offline')
  })
  await act(() => {
    onlineManager.setOnline(false)
    onlineManager.setOnline(true)
  })

  expect(await screen.findByText("You're offline")).toBeVisible()
  expect(screen.queryByText('5%')).toBeNull()
})
