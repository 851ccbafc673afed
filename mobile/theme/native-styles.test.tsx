import { COLORS } from '@kardhara/tokens/colors.ts'
import { act, render, screen } from '@testing-library/react-native'
import { colorScheme } from 'react-native-css'
import { EmptyState } from '@/components/data/empty-state.tsx'
import { Button } from '@/components/ui/button.tsx'

import { Text } from '@/components/ui/text.tsx'
import nativeStyles from '../.cache/native-styles.json'

afterEach(() => act(() => colorScheme.set('light')))

test('every class name in use compiles for a phone', () => {
  expect(nativeStyles.warnings).toEqual({})
})

test('the text of the law is set in the serif face at 17/28', () => {
  render(<Text variant="law">Text</Text>)

  expect(screen.getByText('Text')).toHaveStyle({
    fontFamily: 'IBMPlexSerif_400Regular',
    fontSize: 17,
    lineHeight: 28,
  })
})

test('a weight class selects the bundled family of that weight', () => {
  render(<Text className="font-semibold">Text</Text>)

  expect(screen.getByText('Text')).toHaveStyle({
    fontFamily: 'IBMPlexSans_600SemiBold',
  })
})

test('a compact button is 44 points high', () => {
  render(<Button size="compact" label="Save" onPress={() => {}} />)

  expect(screen.getByRole('button')).toHaveStyle({ minHeight: 44 })
})

test.each(['light', 'dark'])('colours follow the %s scheme', (scheme) => {
  render(<Text>Text</Text>)

  act(() => colorScheme.set(scheme))

  expect(screen.getByText('Text')).toHaveStyle({ color: COLORS[scheme].ink })
})

test('no class name yields a border width that React Native ignores', () => {
  expect(
    JSON.stringify(nativeStyles.stylesheet).match(/border(Block|Inline)Width/),
  ).toBeNull()
})

test('a button inside the dashed empty state keeps its solid outline', () => {
  render(
    <EmptyState title="Nothing here">
      <Button variant="secondary" label="Retry" onPress={() => {}} />
    </EmptyState>,
  )

  expect(screen.getByRole('button')).toHaveStyle({ borderStyle: 'solid' })
})
