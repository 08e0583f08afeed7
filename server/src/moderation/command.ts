import Fastify from 'fastify'

import type { Account } from '../../../core/contract/hunter'
import { connectDatabase } from '../database/connect'
import { createPostgresBus } from '../database/postgres-bus'
import { createPostgresStorage } from '../database/postgres-storage'
import { createContext, type Context } from '../kernel/context'
import { createTaskRunner } from '../kernel/task-runner'
import { setRole } from './actions'

const USAGE = 'Usage: npm run moderator -w server -- grant|revoke <hunter ID or email address>'
const ROLES_BY_VERB = new Map<string | undefined, Account['role']>([
  ['grant', 'mod'],
  ['revoke', 'user'],
])

/** Joins the servers' bus while `work` runs, so that the hunter's open app learns of the change. */
async function withContext(
  databaseUrl: string,
  work: (context: Context) => Promise<void>,
): Promise<void> {
  const { log } = Fastify({ logger: { level: 'error' } })
  const storage = createPostgresStorage(connectDatabase(databaseUrl, 1))
  const bus = createPostgresBus(databaseUrl)
  const tasks = createTaskRunner(log)
  await bus.start({ onMessage() {}, onGap() {}, onError: (error) => log.error(error) })
  try {
    await work(createContext({ storage, bus, clock: Date, log, tasks, modules: [] }))
    await tasks.waitUntilIdle()
  } finally {
    await Promise.all([bus.close(), storage.close()])
  }
}

async function main(): Promise<void> {
  const [verb, identifier, ...extraArguments] = process.argv.slice(2)
  const role = ROLES_BY_VERB.get(verb)
  if (!role || !identifier || extraArguments.length > 0) throw new Error(USAGE)
  const databaseUrl = process.env.DATABASE_URL
  if (!databaseUrl) throw new Error('DATABASE_URL must be set to the server’s database')

  await withContext(databaseUrl, async (context) => {
    const { hunters } = context.stores
    const hunter = await (identifier.includes('@')
      ? hunters.findByEmail(identifier.toLowerCase())
      : hunters.findByHunterId(identifier.toUpperCase()))
    if (!hunter) throw new Error(`No hunter has the hunter ID or email address ${identifier}`)
    await setRole(context, hunter.id, role)
    console.log(
      `${hunter.displayName} (${hunter.hunterId}) is ${role === 'mod' ? 'a' : 'not a'} moderator`,
    )
  })
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code)
  process.exitCode = 1
})
