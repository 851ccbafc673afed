import { writeFile } from 'node:fs/promises'
import { buildStylesheets } from './stylesheets.ts'

for (const { fileUrl, css } of buildStylesheets()) {
  await writeFile(fileUrl, css)
}
