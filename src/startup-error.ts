/** A start-up failure that the operator can fix. The message says how. */
export class StartupError extends Error {
  override name = 'StartupError'
}

/** Runs an entry point. A `StartupError` is printed without a stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main()
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error)
    process.exit(1)
  }
}
