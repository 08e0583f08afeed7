import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rooms (
      id text collate "C" primary key,
      last_sequence bigint not null,
      closed_at bigint
    );
    create index on rooms (closed_at) where closed_at is not null;

    create table room_participants (
      room_id text collate "C" not null references rooms on delete cascade,
      user_id uuid not null references hunters on delete cascade,
      read_sequence bigint,
      conversation_active_at bigint,
      muted_until bigint,
      primary key (room_id, user_id)
    );
    create index on room_participants (user_id, conversation_active_at);

    create table uploads (
      id uuid primary key,
      uploader_id uuid not null references hunters on delete cascade,
      room_id text collate "C" not null,
      png bytea not null,
      width integer not null,
      height integer not null,
      expires_at bigint
    );
    create index on uploads (uploader_id);
    create index on uploads (room_id);
    create index on uploads (expires_at) where expires_at is not null;

    create table messages (
      id uuid primary key,
      room_id text collate "C" not null references rooms on delete cascade,
      sequence bigint not null,
      version integer not null,
      kind text not null check (kind in ('text', 'notice')),
      sender_id uuid references hunters on delete set null,
      status text not null check (status in ('visible', 'hidden', 'removed', 'erased')),
      body text not null,
      build_code text,
      upload_id uuid references uploads on delete set null,
      is_withheld boolean not null,
      revised_sequence bigint,
      sent_at bigint not null,
      unique (room_id, sequence)
    );
    create index on messages (sender_id, sent_at);
    create index on messages (room_id, revised_sequence) where revised_sequence is not null;
    create unique index on messages (upload_id) where upload_id is not null;
  `.execute(database)
}
