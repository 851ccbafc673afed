const { mkdir, readFile, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const tailwindcss = require('@tailwindcss/postcss')
const postcss = require('postcss')
const { compile } = require('react-native-css/compiler')

const SOURCE_PATH = join(__dirname, '../global.css')
const OUTPUT_DIRECTORY = join(__dirname, '../.cache')

/** Compiles the class names to native styles as Metro does, so that tests see the values that a phone gets. */
module.exports = async function compileStylesheet() {
  const { css } = await postcss([
    tailwindcss({ optimize: { minify: false } }),
  ]).process(await readFile(SOURCE_PATH), { from: SOURCE_PATH })
  const compiled = compile(css)
  await mkdir(OUTPUT_DIRECTORY, { recursive: true })
  await writeFile(
    join(OUTPUT_DIRECTORY, 'native-styles.json'),
    JSON.stringify({
      stylesheet: compiled.stylesheet(),
      warnings: compiled.warnings(),
    }),
  )
}
