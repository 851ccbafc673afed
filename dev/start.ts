import concurrently from 'concurrently'
import { runEntryPoint } from '#/startup-error.ts'
import { runOnServer } from './database-server.ts'

await runEntryPoint(async () => {
  // The file watcher below would outlive a server that cannot connect.
  await runOnServer((client) => client.query('select 1'))

  const serverFlags = process.argv.includes('--empty') ? ' --empty' : ''
  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `tsx watch --clear-screen=false dev/server.ts${serverFlags}`,
      },
      {
        name: 'phone',
        command: 'expo start dev/phone',
        env: {
          EXPO_PUBLIC_API_URL: `http://localhost:${process.env.PORT ?? 3000}`,
          EXPO_NO_TELEMETRY: '1',
          EXPO_OFFLINE: '1',
          // Skips the download of the standalone debugger.
          EXPO_UNSTABLE_HEADLESS: '1',
        },
      },
    ],
    { killOthersOn: ['failure'] },
  )
  // Each command has already printed its own failure.
  await result.catch(() => (process.exitCode = 1))
})
