import { sql, type Kysely } from 'kysely'

// A hunter can own more builds and messages than one request has time to rewrite, so a queue
// replaces their cascades. The trigger keeps the foreign keys' guarantee for any other deleter, such
// as a process of the previous release during a deploy.
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Requests lock hunters first, so taking the locks in that order avoids a deadlock with them.
    lock table hunters, builds, messages;

    create table account_erasures (
      user_id uuid primary key,
      erase_messages boolean not null
    );

    create function queue_account_erasure() returns trigger language plpgsql as $$
    begin
      insert into account_erasures values (old.id, false) on conflict do nothing;
      return null;
    end $$;
    create trigger queue_account_erasure after delete on hunters
      for each row execute function queue_account_erasure();

    alter table builds drop constraint builds_user_id_fkey;
    alter table messages drop constraint messages_sender_id_fkey;
  `.execute(database)
}
