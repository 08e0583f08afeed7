import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely'
import { Pool, TypeOverrides, types } from 'pg'

import { migrations } from '../../migrations'
import type { Database, Tables } from './tables'

const DEFAULT_POOL_SIZE = 10
export const CONNECT_TIMEOUT_MS = 5_000
const KEEP_ALIVE_DELAY_MS = 10_000
const IDLE_CONNECTION_TIMEOUT_MS = 300_000
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000

export function connectDatabase(databaseUrl: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const typeParsers = new TypeOverrides()
  typeParsers.setTypeParser(types.builtins.INT8, Number)
  typeParsers.setTypeParser(types.builtins.DATE, String)

  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    types: typeParsers,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // A new connection's first query on each table is several times slower than its later ones.
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // Every query here is short, so compiling one costs more than running it. The default page cost
    // is a spinning disk's, at which 1,000 look-ups by id are planned as a scan of 100,000 hunters.
    onConnect: (client): unknown => client.query('set jit = off; set random_page_cost = 1.1'),
  })
  // An unhandled 'error' event would end the process. The affected query rejects by itself, and the
  // pool replaces the connection.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  })
}

/** Kysely holds an advisory lock while it migrates, so processes may start together. */
export async function migrateDatabase(
  database: Database,
  migrationSet = migrations,
): Promise<void> {
  const provider = { getMigrations: async () => migrationSet }
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest()
  if (error) throw error as Error
}
