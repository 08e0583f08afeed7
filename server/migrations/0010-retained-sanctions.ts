import { sql, type Kysely } from 'kysely'

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table hash_keys (
      purpose text primary key,
      key text not null
    );

    alter table moderation_actions add column target_email_hash text;
    create index on moderation_actions (target_email_hash) where target_email_hash is not null;
  `.execute(database)
}
