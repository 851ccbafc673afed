import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { onTestFinished, vi } from 'vitest'

const OUTPUT_TIMEOUT_MS = 50_000

/** Runs a TypeScript entry point in a process of its own, which is killed when the test ends. */
export function startTestProcess(
  commandArguments: Array<string>,
  environment: Record<string, string> = {},
) {
  const subprocess = spawn(
    process.execPath,
    ['--import', 'tsx', ...commandArguments],
    { env: { ...process.env, ...environment } },
  )
  const exitCode = once(subprocess, 'close').then(
    ([code]) => code as number | null,
  )
  onTestFinished(() => void subprocess.kill('SIGKILL'))

  const lines: Array<string> = []
  for (const input of [subprocess.stdout, subprocess.stderr])
    createInterface({ input }).on('line', (line) => lines.push(line))

  return {
    lines,
    exitCode,
    waitForLine: (pattern: RegExp) =>
      vi.waitUntil(() => lines.find((line) => pattern.test(line)), {
        timeout: OUTPUT_TIMEOUT_MS,
      }),
    sendSignal(signal: NodeJS.Signals) {
      subprocess.kill(signal)
      return exitCode
    },
  }
}
