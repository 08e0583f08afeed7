import { spawn } from 'node:child_process'
import type { ChildProcess } from 'node:child_process'
import { join } from 'node:path'
import { waitUntil } from './wait-until'

const SERVER_DIRECTORY = join(__dirname, '../../server')
const START_TIMEOUT_MS = 50_000

export interface ServerProcess {
  url: string
  child: ChildProcess
  /** Everything written to stdout and stderr so far. */
  getOutput(): string
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Starts the release entry point on a free loopback port. It runs on the real clock. */
export async function spawnServerProcess(
  databaseUrl: string,
  settings: Record<string, string | undefined> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      // No mail is sent unless a test signs in, and such a test supplies its own listener.
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'Whetstone <whetstone@example.test>',
      HOST: '127.0.0.1',
      PORT: '0',
      ...settings,
    },
  })
  let output = ''
  let hasExited = false
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk))
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve))
  void exited.then(() => (hasExited = true))

  function readUrl(): string | undefined {
    if (hasExited) throw new Error(`The server exited with code ${child.exitCode}: ${output}`)
    return /Server listening at (http:[^"]+)/.exec(output)?.[1]
  }
  function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal)
    return exited
  }

  try {
    const url = await waitUntil(readUrl, 'the server to listen', START_TIMEOUT_MS)
    return { url, child, getOutput: () => output, stop }
  } catch (error) {
    await stop('SIGKILL')
    throw error
  }
}
