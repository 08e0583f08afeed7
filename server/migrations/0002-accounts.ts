import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table hunters (
      id uuid primary key,
      hunter_id text not null unique check (hunter_id ~ '^[A-HJ-NP-Z2-9]{8}$'),
      email text not null unique,
      display_name text not null,
      region text not null,
      role text not null check (role in ('user', 'mod')),
      xp integer not null check (xp >= 0),
      level integer not null,
      currency integer not null check (currency >= 0),
      streak integer not null,
      last_check_in date,
      discord_name text,
      equipped jsonb not null,
      hunter_rank integer check (hunter_rank between 1 and 999),
      platform text,
      crossplay boolean not null,
      main_weapon text,
      favorite_build_id uuid,
      hunts_completed integer not null,
      muted_until bigint,
      banned_at bigint,
      rules_accepted_at bigint not null,
      created_at bigint not null,
      version integer not null
    );
    create index on hunters (lower(discord_name));

    create table sessions (
      id uuid primary key,
      token_hash text not null unique,
      user_id uuid not null references hunters on delete cascade,
      push_token text unique,
      expires_at bigint not null
    );
    create index on sessions (user_id);
    create index on sessions (expires_at);

    create table sign_in_attempts (
      id_hash text primary key,
      email text not null,
      code_hash text not null,
      failed_try_count integer not null,
      is_mailed boolean not null,
      token_key text not null,
      token_hash text unique,
      needs_profile boolean not null,
      expires_at bigint not null
    );

    create table blocks (
      blocker_id uuid not null references hunters on delete cascade,
      blocked_id uuid not null references hunters on delete cascade,
      created_at bigint not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index on blocks (blocked_id);

    create table request_receipts (
      user_id uuid not null references hunters on delete cascade,
      request_id uuid not null,
      result_json text,
      expires_at bigint not null,
      primary key (user_id, request_id)
    );
    create index on request_receipts (expires_at);
  `.execute(database)
}
