import { Client } from 'pg'

/** Sockets write presence in the background, and it holds nothing that a request could damage. */
const IGNORED_TABLE = 'presence'

/** Copies every table, so that a test can list what has changed since and return to that state. */
export async function takeSnapshot(database) {
  const tables = (await database.listTables()).filter((table) => table !== IGNORED_TABLE)
  const client = new Client(database.url)
  await client.connect()
  await client.query('set jit = off; set synchronous_commit = off')
  for (const table of tables)
    await client.query(`create temp table saved_${table} as table ${table}`)

  // One statement, so foreign keys are checked only once every table has been written.
  const writeEveryTable = (name, getStatement) =>
    client.query({
      name,
      text: `with ${tables.map((table) => `written_${table} as (${getStatement(table)})`).join()} select`,
    })
  const selectChangedRows = (table) =>
    `(select '${table} ' || saved::text as text from saved_${table} as saved
      except select '${table} ' || stored::text from ${table} as stored)`

  return {
    /** The saved rows that have since been updated or deleted. */
    async listChangedRows() {
      const text = tables.map(selectChangedRows).join(' union all ')
      return (await client.query({ name: 'compare', text })).rows.map((row) => row.text)
    },
    /** Rate limits are left out, since they count a repeated request too. */
    async countRows() {
      const counts = tables
        .filter((table) => table !== 'rate_limits')
        .map((table) => `(select count(*) from ${table}) as ${table}`)
      return (await client.query({ name: 'count', text: `select ${counts.join()}` })).rows[0]
    },
    async restore() {
      await writeEveryTable('delete', (table) => `delete from ${table}`)
      // Deleting the hunters queued their erasures.
      await client.query('delete from account_erasures')
      await writeEveryTable(
        'insert',
        (table) => `insert into ${table} overriding system value table saved_${table}`,
      )
    },
    close: () => client.end(),
  }
}
