import { randomBytes } from 'node:crypto'
import { Client, type QueryResultRow } from 'pg'

import { migrations } from '../../server/migrations'
import { connectDatabase, migrateDatabase } from '../../server/src/database/connect'
import { waitUntil } from './wait-until'

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres'

export interface TestDatabase {
  url: string
  query: <Row extends QueryResultRow>(text: string, values?: unknown[]) => Promise<Row[]>
  listTables(): Promise<string[]>
  /** Resolves once a query is waiting for a lock. */
  waitForBlockedQuery(): Promise<unknown>
  deleteAllRows(): Promise<void>
  drop(): Promise<void>
}

export async function runQuery<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 })
  await client.connect()
  try {
    return (await client.query<Row>(text, values)).rows
  } finally {
    await client.end()
  }
}

/** Creates a uniquely named database on the server at DATABASE_URL, with `migrationSet` applied. */
export async function createTestDatabase(migrationSet = migrations): Promise<TestDatabase> {
  const name = `whetstone_test_${randomBytes(6).toString('hex')}`
  const url = new URL(ADMIN_URL)
  await runQuery(ADMIN_URL, `create database ${name}`).catch((error: unknown) => {
    throw new Error(
      `Cannot create a test database on ${url.host} (${String(error)}). Start PostgreSQL, or set DATABASE_URL to a role that may create databases.`,
    )
  })
  url.pathname = name

  const connection = connectDatabase(url.href, 1)
  const database: TestDatabase = {
    url: url.href,
    query: (text, values) => runQuery(url.href, text, values),
    async listTables() {
      const rows = await database.query<{ tablename: string }>(
        `select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'`,
      )
      return rows.map((row) => row.tablename)
    },
    waitForBlockedQuery() {
      const text = `select from pg_stat_activity where datname = $1 and wait_event_type = 'Lock'`
      return waitUntil(async () => (await database.query(text, [name])).length, 'a blocked query')
    },
    async deleteAllRows() {
      // One statement, so foreign keys are checked only once every table is empty.
      const deletes = (await database.listTables()).map(
        (table) => `deleted_${table} as (delete from ${table})`,
      )
      // Deleting the hunters queues their erasures.
      await database.query(`with ${deletes.join(', ')} select; delete from account_erasures`)
    },
    async drop() {
      await runQuery(ADMIN_URL, `drop database ${name} with (force)`)
    },
  }
  try {
    await migrateDatabase(connection, migrationSet)
  } catch (error) {
    await database.drop()
    throw error
  } finally {
    await connection.destroy()
  }
  return database
}
