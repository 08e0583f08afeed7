import { sql, type Kysely } from 'kysely'

// Both tables are unlogged: they are written constantly, and a crash may empty them without harm.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create unlogged table rate_limits (
      key text primary key,
      hit_times bigint[] not null,
      expires_at bigint not null
    );

    create unlogged table presence (
      user_id uuid primary key,
      last_seen_at bigint not null
    ) with (fillfactor = 50);
  `.execute(database)
}
