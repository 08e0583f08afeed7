import { spawn, type ChildProcess } from 'node:child_process'
import { join } from 'node:path'

import { startSmtpListener, type SmtpListener } from './smtp-listener'
import { waitUntil } from './wait-until'

const SERVER_DIRECTORY = join(__dirname, '../../server')
const START_TIMEOUT_MS = 50_000

export interface ServerProcess {
  url: string
  child: ChildProcess
  mailbox: SmtpListener
  /** Everything written to stdout and stderr so far. */
  getOutput(): string
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Starts the release entry point on a free loopback port. It runs on the real clock. */
export async function spawnServerProcess(
  databaseUrl: string,
  settings: Record<string, string | undefined> = {},
  [command, ...commandArguments]: [string, ...string[]] = [
    process.execPath,
    '--import',
    'tsx',
    'src/main.ts',
  ],
): Promise<ServerProcess> {
  const mailbox = await startSmtpListener()
  const child = spawn(command, commandArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.url,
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
  child.on('close', () => {
    hasExited = true
    void mailbox.close()
  })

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
    return { url, child, mailbox, getOutput: () => output, stop }
  } catch (error) {
    await stop('SIGKILL')
    throw error
  }
}
