// Redraws the app and website icons from the mark: `npx tsx dev/draw-icons.ts`.
import { writeFile } from 'node:fs/promises'
import { createCanvas, loadImage } from '@napi-rs/canvas'
import { MARK } from '@kardhara/tokens/mark.ts'

interface IconOptions {
  pixelSize: number
  background: 'rounded' | 'square' | 'none'
  /** Below 1 where a launcher masks the icon's edges. */
  markScale?: number
  isMonochrome?: boolean
}

const ICONS: Record<string, IconOptions> = {
  'mobile/assets/icon.png': { pixelSize: 1024, background: 'square' },
  'mobile/assets/adaptive-icon.png': {
    pixelSize: 1024,
    background: 'none',
    markScale: 0.62,
  },
  'mobile/assets/monochrome-icon.png': {
    pixelSize: 1024,
    background: 'none',
    markScale: 0.62,
    isMonochrome: true,
  },
  'mobile/assets/notification-icon.png': {
    pixelSize: 96,
    background: 'none',
    markScale: 1.3,
    isMonochrome: true,
  },
  'mobile/assets/splash-icon.png': { pixelSize: 512, background: 'rounded' },
  'public/icons/icon-192.png': { pixelSize: 192, background: 'rounded' },
  'public/icons/icon-512.png': { pixelSize: 512, background: 'rounded' },
  'public/icons/maskable-512.png': {
    pixelSize: 512,
    background: 'square',
    markScale: 0.8,
  },
  'public/apple-touch-icon.png': { pixelSize: 180, background: 'square' },
}

function buildSvg({
  pixelSize,
  background,
  markScale = 1,
  isMonochrome,
}: IconOptions): string {
  const { size } = MARK
  const offset = (size * (1 - markScale)) / 2
  const radius = background === 'rounded' ? MARK.cornerRadius : 0
  const fill = background === 'none' ? 'none' : MARK.background
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${size} ${size}">`,
    `<rect width="${size}" height="${size}" rx="${radius}" fill="${fill}"/>`,
    `<g transform="translate(${offset} ${offset}) scale(${markScale})" fill="none" stroke-width="${MARK.strokeWidth}" stroke-linecap="round">`,
    ...MARK.strokes.map(
      ({ path, color }) =>
        `<path d="${path}" stroke="${isMonochrome ? 'white' : color}"/>`,
    ),
    '</g></svg>\n',
  ].join('')
}

async function renderPng(options: IconOptions): Promise<Buffer> {
  const canvas = createCanvas(options.pixelSize, options.pixelSize)
  const image = await loadImage(Buffer.from(buildSvg(options)))
  canvas.getContext('2d').drawImage(image, 0, 0)
  return canvas.encode('png')
}

await writeFile(
  'public/favicon.svg',
  buildSvg({ pixelSize: 64, background: 'rounded' }),
)
for (const [filePath, options] of Object.entries(ICONS)) {
  await writeFile(filePath, await renderPng(options))
}
