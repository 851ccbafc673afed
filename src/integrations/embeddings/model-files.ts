import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gunzipSync, gzipSync } from 'node:zlib'
import { z } from 'zod'
import { EMBEDDING_DIMENSIONS } from '@kardhara/core/ports/embedder.ts'
import { getRow } from './static-model.ts'
import type { StaticModel } from './static-model.ts'

export const MODEL_FILE_NAME = 'gst-embedding.json.gz'

const MAX_QUANTIZED_VALUE = 127

/** Each row is a term, its scale, and its vector as base64 signed bytes. */
const modelFileSchema = z.array(
  z.tuple([
    z.string(),
    z.number(),
    z.string().length(4 * Math.ceil(EMBEDDING_DIMENSIONS / 3)),
  ]),
)

export async function writeModel(
  modelDirectory: string,
  { rowsByTerm, weights }: StaticModel,
): Promise<string> {
  const rows = [...rowsByTerm].map(([term, row]) => {
    const vector = getRow(weights, row)
    const scale = Math.max(...vector.map(Math.abs)) / MAX_QUANTIZED_VALUE
    const quantized = Int8Array.from(vector, (value) =>
      Math.round(value / scale),
    )
    return [
      term,
      Number(scale.toPrecision(4)),
      Buffer.from(quantized.buffer).toString('base64'),
    ]
  })
  const filePath = join(modelDirectory, MODEL_FILE_NAME)
  await mkdir(modelDirectory, { recursive: true })
  await writeFile(`${filePath}.partial`, gzipSync(JSON.stringify(rows)))
  await rename(`${filePath}.partial`, filePath)
  return filePath
}

function parseModel(bytes: Buffer): StaticModel {
  const rows = modelFileSchema.parse(JSON.parse(gunzipSync(bytes).toString()))
  const weights = new Float32Array(rows.length * EMBEDDING_DIMENSIONS)
  rows.forEach(([, scale, encodedVector], row) => {
    const quantized = new Int8Array(Buffer.from(encodedVector, 'base64'))
    getRow(weights, row).set(
      new Float32Array(quantized).map((value) => value * scale),
    )
  })
  return {
    rowsByTerm: new Map(rows.map(([term], row) => [term, row])),
    weights,
  }
}

/** Returns null when `modelDirectory` holds no model. */
export async function readModel(
  modelDirectory: string,
): Promise<(StaticModel & { modelId: string }) | null> {
  const filePath = join(modelDirectory, MODEL_FILE_NAME)
  if (!existsSync(filePath)) return null
  const bytes = await readFile(filePath)
  const digest = createHash('sha256').update(bytes).digest('hex')
  try {
    return {
      ...parseModel(bytes),
      modelId: `gst-embedding-${digest.slice(0, 12)}`,
    }
  } catch (cause) {
    throw new Error(
      `${filePath} is not a valid model. Restore it, or delete it and run "npm run model:train".`,
      { cause },
    )
  }
}
