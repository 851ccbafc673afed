import { readFile, readdir, stat } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { readSourceFile } from './file-reader.ts'
import { createRefusedReading } from './file-reading.ts'
import { assertFileSize } from './source/source-decoder.ts'
import type { FileReading } from './file-reading.ts'
import type { NamedFile } from './source-file-store.ts'

async function expandPath(path: string): Promise<Array<string>> {
  // A missing path stays in the list, to be refused with its cause in turn.
  const stats = await stat(path).catch(() => undefined)
  if (!stats?.isDirectory()) return [path]
  const names = (await readdir(path))
    .filter((name) => !name.startsWith('.'))
    .sort()
  return listFiles(names.map((name) => join(path, name)))
}

/** Expands directories recursively, skipping hidden entries. */
export async function listFiles(paths: Array<string>): Promise<Array<string>> {
  return (await Promise.all(paths.map(expandPath))).flat()
}

export async function readLocalFile(
  path: string,
): Promise<{ file: NamedFile; reading: FileReading }> {
  const name = basename(path)
  try {
    assertFileSize((await stat(path)).size)
    const bytes = await readFile(path)
    return { file: { name, bytes }, reading: await readSourceFile(bytes) }
  } catch (error) {
    return {
      file: { name, bytes: new Uint8Array() },
      reading: createRefusedReading(
        error instanceof Error ? error.message : String(error),
      ),
    }
  }
}
