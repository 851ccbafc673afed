import { fork } from 'node:child_process'
import { createRefusedReading } from './file-reading.ts'
import type { FileReading } from './file-reading.ts'

const READ_TIMEOUT_MINUTES = 15
const HEAP_LIMIT_MEGABYTES = 1536

/** Reads a file in a child process, so that a long PDF or OCR neither stalls requests nor exhausts the server's memory. */
export function readSourceFileInSubprocess(
  bytes: Uint8Array,
): Promise<FileReading> {
  const subprocess = fork(new URL('./reader-process.ts', import.meta.url), {
    execArgv: [
      '--import',
      'tsx',
      `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
    ],
    serialization: 'advanced',
    timeout: READ_TIMEOUT_MINUTES * 60_000,
    killSignal: 'SIGKILL',
  })
  return new Promise((resolve, reject) => {
    subprocess.once('message', (reading) => resolve(reading as FileReading))
    subprocess.once('error', reject)
    subprocess.once('close', (exitCode, signal) => {
      // Node aborts when the heap limit is reached.
      if (subprocess.killed || signal === 'SIGABRT') {
        resolve(
          createRefusedReading(
            `Reading the file took more than ${READ_TIMEOUT_MINUTES} minutes or ${HEAP_LIMIT_MEGABYTES} MB of memory.`,
          ),
        )
      }
      reject(
        new Error(
          `The reader process ended without a result (${signal ?? exitCode}).`,
        ),
      )
    })
    subprocess.send(bytes)
  })
}
