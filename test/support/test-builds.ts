import { fileURLToPath } from 'node:url'
import concurrently from 'concurrently'

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url))

export const WEBSITE_BUILD_DIRECTORY =
  process.env.WEBSITE_BUILD_DIRECTORY ?? `${PROJECT_DIRECTORY}dist`
export const PHONE_BUILD_DIRECTORY =
  process.env.PHONE_BUILD_DIRECTORY ?? `${PROJECT_DIRECTORY}dev/phone/dist`

/** Playwright's global setup. Setting either variable above reuses the build that it names. */
export default async function buildApps() {
  const commands = [
    ...(process.env.WEBSITE_BUILD_DIRECTORY
      ? []
      : [{ name: 'website', command: 'npm run build -- --logLevel warn' }]),
    ...(process.env.PHONE_BUILD_DIRECTORY
      ? []
      : [
          {
            name: 'phone',
            command: 'npx expo export --platform web',
            cwd: `${PROJECT_DIRECTORY}dev/phone`,
            env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          },
        ]),
  ]
  if (commands.length > 0)
    await concurrently(commands, { cwd: PROJECT_DIRECTORY }).result
}
