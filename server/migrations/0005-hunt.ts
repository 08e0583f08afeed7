import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table parties (
      id uuid primary key,
      version integer not null,
      region text not null,
      leader_id uuid not null,
      quest_id text not null,
      is_quest_rolled boolean not null,
      is_matchmaking boolean not null,
      is_in_queue boolean not null,
      meetup jsonb,
      hunt jsonb,
      vote jsonb,
      kicked_ids uuid[] not null,
      former_member_ids uuid[] not null,
      created_at bigint not null,
      updated_at bigint not null
    );
    create index on parties (region, created_at) where is_in_queue;
    create index on parties (((vote->>'endsAt')::bigint)) where vote->>'result' = 'pending';
    create index on parties (updated_at);

    create table party_members (
      user_id uuid primary key references hunters on delete cascade,
      party_id uuid not null references parties on delete cascade,
      seat_index integer not null check (seat_index between 0 and 3),
      join_order integer not null,
      hunter_rank integer not null,
      platform text not null,
      crossplay boolean not null,
      joined_at bigint not null,
      unique (party_id, seat_index),
      unique (user_id, party_id)
    );
    alter table parties add constraint leader_is_member foreign key (leader_id, id)
      references party_members (user_id, party_id) deferrable initially deferred;

    create table lfg_posts (
      id uuid primary key,
      party_id uuid not null unique references parties on delete cascade,
      author_id uuid not null references hunters on delete cascade,
      rank_min integer not null,
      rank_max integer not null check (rank_max >= rank_min),
      weapon_wanted text,
      note text not null,
      created_at bigint not null,
      expires_at bigint not null
    );
    create index on lfg_posts (created_at, id);
    create index on lfg_posts (expires_at);
    create index on lfg_posts (author_id);

    create table match_tickets (
      user_id uuid not null references hunters on delete cascade,
      id uuid not null,
      version integer not null,
      state text not null check (state in ('searching', 'matched', 'canceled', 'timedOut')),
      quest_id text,
      region text not null,
      hunter_rank integer not null,
      platform text not null,
      crossplay boolean not null,
      main_weapon text,
      party_id uuid,
      created_at bigint not null,
      ended_at bigint,
      primary key (user_id, id)
    ) with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
    create unique index on match_tickets (user_id) where state = 'searching';
    create index on match_tickets (region, created_at) where state = 'searching';
    create index on match_tickets (region, ended_at) where ended_at is not null;

    create table hunt_records (
      user_id uuid not null references hunters on delete cascade,
      hunt_id uuid not null,
      quest_id text not null,
      started_at bigint not null,
      completed_at bigint not null,
      primary key (user_id, hunt_id)
    );
  `.execute(database)
}
