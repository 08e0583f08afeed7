import { sql, type Kysely } from 'kysely'

// The first release kept a direct room for ever after both of its hunters deleted their accounts.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    update rooms set closed_at = ${Date.now()}
    where id like 'dm:%' and not exists (select from room_participants where room_id = rooms.id)
  `.execute(database)
}
