import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table builds (
      user_id uuid not null references hunters on delete cascade,
      id uuid not null,
      revision bigint not null,
      updated_at bigint not null,
      content json,
      primary key (user_id, id),
      unique (user_id, revision)
    );

    create table build_totals (
      user_id uuid primary key references hunters on delete cascade,
      latest_revision bigint not null,
      row_count integer not null
    );
  `.execute(database)
}
