import { sql, type Kysely } from 'kysely'

// A PNG is already compressed, so PostgreSQL's attempt to compress it only delays the insert.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`alter table uploads alter column png set storage external`.execute(database)
}
