import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table moderation_actions (
      id uuid primary key,
      serial bigint generated always as identity unique,
      kind text not null,
      actor_id uuid references hunters on delete set null,
      target_id uuid references hunters on delete set null,
      message_id uuid references messages on delete set null,
      mute_minutes integer,
      previous_state jsonb not null,
      created_at bigint not null,
      undone_at bigint,
      undone_by_id uuid references hunters on delete set null
    );
    create index on moderation_actions (actor_id);
    create index on moderation_actions (target_id);
    create index on moderation_actions (message_id);
    create index on moderation_actions (undone_by_id);

    create table reports (
      id uuid primary key,
      subject_id uuid not null,
      reporter_id uuid references hunters on delete set null,
      target_id uuid references hunters on delete cascade,
      message_id uuid references messages on delete cascade,
      reason text not null,
      action_id uuid references moderation_actions,
      created_at bigint not null,
      check (subject_id = coalesce(message_id, target_id))
    );
    create index on reports (subject_id) where action_id is null;
    create unique index on reports (message_id, reporter_id);
    create index on reports (reporter_id);
    create index on reports (target_id);
    create index on reports (action_id);
  `.execute(database)
}
