import { readFile } from 'node:fs/promises'
import { describe, expect, test } from 'vitest'
import { COLORS, HUES } from './colors.ts'
import { buildStylesheets } from './stylesheets.ts'

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map((color) => computeLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

test('the committed stylesheets match the tokens', async () => {
  for (const { fileUrl, css } of buildStylesheets()) {
    expect(await readFile(fileUrl, 'utf8')).toBe(css)
  }
})

describe.each(Object.entries(COLORS))('%s palette', (_scheme, palette) => {
  const surfaces = [
    'canvas',
    'shell',
    'card',
    ...HUES.map((hue) => `${hue}-tint`),
  ]

  function findLowContrast(foreground, backgrounds, minimumRatio) {
    return backgrounds.filter(
      (name) =>
        computeContrast(palette[foreground], palette[name]) < minimumRatio,
    )
  }

  test.each(['ink', 'muted', ...HUES])(
    '%s text reaches 4.5:1 on every surface',
    (name) => {
      expect(findLowContrast(name, surfaces, 4.5)).toEqual([])
    },
  )

  test('inverse text reaches 4.5:1 on every solid fill', () => {
    expect(findLowContrast('inverse', ['ink', ...HUES], 4.5)).toEqual([])
  })

  test('control outlines reach 3:1', () => {
    expect(findLowContrast('line-strong', ['canvas', 'card'], 3)).toEqual([])
  })
})
