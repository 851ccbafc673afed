import {
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native'
import { renderApp } from '@/test/render-app.tsx'
import {
  FIXED_CASE,
  FIXED_NOTIFICATION,
  FIXED_SECTION,
  FIXED_SUPERSEDED_NOTIFICATION,
} from '../../../../test/stand-ins/fixed-resources.ts'

test('a superseded notification links to its successor', async () => {
  renderApp(FIXED_SUPERSEDED_NOTIFICATION.path)

  fireEvent.press(
    await screen.findByRole('link', { name: /2\/2024-Central Tax/ }),
  )

  expect(await screen.findByText(FIXED_NOTIFICATION.title)).toBeVisible()
})

test('the text size setting scales the native font and line height', async () => {
  renderApp(FIXED_SECTION.path)
  const wording = FIXED_SECTION.blocks[0].text
  expect(await screen.findByText(wording)).toHaveStyle({
    fontFamily: 'IBMPlexSerif_400Regular',
    fontSize: 17,
    lineHeight: 28,
  })

  fireEvent.press(screen.getByLabelText('Text size and theme'))
  fireEvent.press(screen.getByText('Largest'))

  expect(screen.getByText(wording)).toHaveStyle({
    fontSize: 22,
    lineHeight: 36,
  })
})

test('a clause number shares a link to that clause', async () => {
  const shareLink = jest.fn(async () => 'shared')
  const blocks = [
    {
      kind: 'clause',
      label: '(aa)',
      text: 'the invoice is reported;',
      clauseRef: '(2)(aa)',
      anchor: '2-aa',
    },
  ]
  renderApp(FIXED_SECTION.path, {
    resources: [{ ...FIXED_SECTION, blocks }],
    platform: { shareLink, publicUrl: 'https://kardhara.test' },
  })

  fireEvent.press(await screen.findByText('(aa)'))
  await fireEventAsync.press(screen.getByText('Share link'))

  expect(shareLink).toHaveBeenCalledWith({
    title: 'Section 16(2)(aa) of the Central Goods and Services Tax Act, 2017',
    url: 'https://kardhara.test/acts/cgst/16#2-aa',
  })
})

test.each([
  ['judgment', (lines) => lines.map((text) => ({ kind: 'paragraph', text }))],
  [
    'table',
    (lines) => [
      { kind: 'table', headerRowCount: 0, rows: lines.map((text) => [text]) },
    ],
  ],
])(
  'a long %s is laid out only near the viewport',
  async (_name, buildBlocks) => {
    const lines = Array.from(
      { length: 1_500 },
      (_, index) => `Line ${index + 1}`,
    )
    renderApp(FIXED_CASE.path, {
      resources: [{ ...FIXED_CASE, blocks: buildBlocks(lines) }],
    })

    await screen.findByText('Line 1')

    expect(screen.getAllByText(/^Line \d+$/).length).toBeLessThan(300)
  },
)
