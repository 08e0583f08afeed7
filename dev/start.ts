import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import { parseArgs } from 'node:util'

import { startDevServer } from './server/dev-server'
import { startSimulation } from './simulation'

const ENV_FILE = join(__dirname, '../.env')

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address')
  return address
}

async function main(): Promise<void> {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE)
  const { DATABASE_URL, LAN_ADDRESS, PORT = '3000', METRO_PORT = '8081' } = process.env
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values
  const host = lan ? (LAN_ADDRESS ?? findLanAddress()) : '127.0.0.1'

  const server = await startDevServer({
    host,
    port: Number(PORT),
    databaseUrl: DATABASE_URL,
    startSimulation,
  })
  const storage = DATABASE_URL
    ? 'PostgreSQL at DATABASE_URL'
    : 'in memory; set DATABASE_URL to use PostgreSQL'
  console.log(`Server: ${server.url} (${storage})`)
  console.log(`App:    http://${lan ? host : 'localhost'}:${METRO_PORT}`)

  const metroArguments = [
    'start',
    '--dev-client',
    lan ? '--lan' : '--localhost',
    '--port',
    METRO_PORT,
  ]
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...metroArguments], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Stops Expo's DevTools download and its Bonjour announcements.
      EXPO_UNSTABLE_HEADLESS: '1',
      ...(lan && { REACT_NATIVE_PACKAGER_HOSTNAME: host }),
      EXPO_PUBLIC_DEV_SERVER_URL: server.url,
    },
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal))
  await once(metro, 'exit')
  await server.close()
  process.exit(metro.exitCode ?? 0)
}

main().catch((error: Error) => {
  console.error(`Cannot start the development server: ${error.stack}`)
  process.exit(1)
})
