import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table friendships (
      user_id uuid not null references hunters on delete cascade,
      friend_id uuid not null references hunters on delete cascade,
      since bigint not null,
      primary key (user_id, friend_id),
      check (user_id <> friend_id)
    );
    create index on friendships (friend_id);

    create table invites (
      id uuid primary key,
      kind text not null check (kind in ('friend', 'party', 'guild')),
      from_id uuid not null references hunters on delete cascade,
      to_id uuid not null references hunters on delete cascade,
      target_id uuid,
      status text not null
        check (status in ('pending', 'accepted', 'declined', 'canceled', 'expired')),
      is_withheld boolean not null,
      is_readmission boolean not null,
      created_at bigint not null,
      expires_at bigint not null,
      check (from_id <> to_id),
      check ((kind = 'friend') = (target_id is null))
    );
    create unique index on invites (from_id, to_id, kind) where status = 'pending';
    create index on invites (from_id);
    create index on invites (to_id);
    create index on invites (target_id) where status = 'pending';
    create index on invites (expires_at) where status = 'pending';
    create index on invites (expires_at);

    create table guilds (
      id uuid primary key,
      name text not null,
      tag text not null unique,
      owner_id uuid not null,
      created_at bigint not null
    );

    create table guild_members (
      user_id uuid primary key references hunters on delete cascade,
      guild_id uuid not null references guilds on delete cascade,
      seat_index integer not null check (seat_index between 0 and 49),
      is_officer boolean not null,
      joined_at bigint not null,
      unique (guild_id, seat_index),
      unique (guild_id, user_id)
    );

    -- No transaction can commit a guild whose owner is not one of its members.
    alter table guilds add foreign key (id, owner_id)
      references guild_members (guild_id, user_id) deferrable initially deferred;
  `.execute(database)
}
