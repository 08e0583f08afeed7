import { connectDatabase, migrateDatabase } from './database/connect'
import { createPostgresBus } from './database/postgres-bus'
import { createPostgresStorage } from './database/postgres-storage'
import { createSmtpMailer } from './mail/smtp-mailer'
import { createServer } from './server'
import { readSettings } from './settings'

const DRAIN_TIMEOUT_MS = 20_000

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

async function main(): Promise<void> {
  const settings = readSettings(process.env)
  const database = connectDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE)
  await migrateDatabase(database).catch((error: NodeJS.ErrnoException) =>
    exitWithMessage(`Cannot use the database at DATABASE_URL: ${error.message || error.code}`),
  )

  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
  const server = await createServer({
    storage: createPostgresStorage(database),
    bus: createPostgresBus(settings.DATABASE_URL),
    mailer,
    clock: Date,
    log: { level: 'info' },
    trustedProxies: settings.TRUSTED_PROXIES,
  })
  // A supervisor signals both npm and this process, and npm forwards its copy, so signals repeat.
  const signaled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve))
  void signaled.then(async () => {
    setTimeout(
      exitWithMessage,
      DRAIN_TIMEOUT_MS,
      `Draining took over ${DRAIN_TIMEOUT_MS} ms`,
    ).unref()
    await server.close()
    mailer.close()
  })
  server.startTimers()
  await server.http
    .listen({ host: settings.HOST, port: settings.PORT })
    .catch((error: Error) => exitWithMessage(`Cannot listen on HOST and PORT: ${error.message}`))
}

main().catch((error: Error) => exitWithMessage(error.message))
