import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress } from 'node:zlib'
import type { Plugin } from 'vite'

const compress = promisify(brotliCompress)

/** Writes a `.br` copy of each script and stylesheet, at a quality too slow to apply to each request. */
export function createBrotliPlugin(): Plugin {
  return {
    name: 'kardhara:brotli',
    applyToEnvironment: ({ name }) => name === 'client',
    async writeBundle({ dir = '' }, bundle) {
      const filePaths = Object.keys(bundle)
        .filter((fileName) => /^assets\/.*\.(?:js|css)$/.test(fileName))
        .map((fileName) => join(dir, fileName))
      await Promise.all(
        filePaths.map(async (filePath) =>
          writeFile(`${filePath}.br`, await compress(await readFile(filePath))),
        ),
      )
    },
  }
}
