import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table purchases (
      user_id uuid not null references hunters on delete cascade,
      item_id text not null,
      price integer not null check (price > 0),
      purchased_at bigint not null,
      primary key (user_id, item_id)
    );

    create table paid_hunt_counts (
      user_id uuid primary key references hunters on delete cascade,
      utc_date date not null,
      hunt_count integer not null
    );
  `.execute(database)
}
