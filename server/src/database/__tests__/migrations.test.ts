import { randomUUID } from 'node:crypto'

import { getDirectRoomId } from '../../../../core/chat/room-id'
import { createBuild } from '../../../../test/builds/loadouts'
import { startBackend } from '../../../../test/server/backend'
import { createTestDatabase } from '../../../../test/server/database'
import { createSignInSteps, EMAIL } from '../../../../test/server/sign-in'
import { migrations } from '../../../migrations'
import { connectDatabase, migrateDatabase } from '../connect'

const FIRST_RELEASE_MIGRATIONS = Object.fromEntries(
  Object.entries(migrations).filter(([name]) => name <= '0008-card'),
)

describe('a database written by the first release', () => {
  const build = createBuild()
  const abandonedRoomId = getDirectRoomId(randomUUID(), randomUUID())
  let database, backend, author, leaver, moderator, bannedHunter

  /** Uses SQL, because the current stores write the current schema. */
  async function insertContent(userId, roomId) {
    const { id, updatedAt, ...content } = build
    await database.query(
      `with build as (
          insert into builds (user_id, id, revision, updated_at, content) values ($1, $2, 1, $3, $4)
        ), room as (insert into rooms (id, last_sequence) values ($5, 1))
        insert into messages (id, room_id, sequence, version, kind, sender_id, status, body,
          is_withheld, sent_at)
        values ($6, $5, 1, 1, 'text', $1, 'visible', 'Hello', false, 0)`,
      [userId, id, updatedAt, content, roomId, randomUUID()],
    )
  }

  beforeAll(async () => {
    database = await createTestDatabase(FIRST_RELEASE_MIGRATIONS)
    backend = await startBackend({ database })
    ;[author, leaver] = await backend.createHunters(2)
    moderator = await backend.createHunter({ role: 'mod' })
    await insertContent(author.id, 'world')
    await insertContent(leaver.id, 'EU')
    bannedHunter = await backend.createHunter({ email: EMAIL, bannedAt: 1 })
    await database.query(
      `insert into moderation_actions (id, kind, actor_id, target_id, previous_state, created_at)
        values (gen_random_uuid(), 'ban', $1, $2, '{"bannedAt":null}', 1)`,
      [moderator.id, bannedHunter.id],
    )
    await database.query(
      `with room as (insert into rooms (id, last_sequence) values ($1, 1), ($2, 1))
        insert into room_participants (room_id, user_id, conversation_active_at) values ($2, $3, 1)`,
      [abandonedRoomId, getDirectRoomId(author.id, randomUUID()), author.id],
    )

    const connection = connectDatabase(database.url, 1)
    await migrateDatabase(connection).finally(() => connection.destroy())
  })
  afterAll(async () => {
    await backend?.close()
    await database?.drop()
  })

  it('serves its builds', async () => {
    expect((await author.call('pullBuilds')).builds).toEqual([build])
  })

  it('serves its messages', async () => {
    expect((await moderator.call('listMessages', { roomId: 'world' })).messages).toMatchObject([
      { sender: { id: author.id }, body: 'Hello' },
    ])
  })

  it('has only its direct room without hunters closed', async () => {
    expect(await database.query('select id from rooms where closed_at is not null')).toEqual([
      { id: abandonedRoomId },
    ])
  })

  it('keeps its ban after the banned hunter deletes their account', async () => {
    await bannedHunter.call('deleteAccount', { eraseMessages: false })
    await expect(createSignInSteps(backend).signUp()).rejects.toMatchObject({ code: 'banned' })
  })

  it('erases the content of a hunter whom a first-release process deletes', async () => {
    await database.query('delete from hunters where id = $1', [leaver.id])
    await backend.advanceTime(0)
    expect(await backend.stores.builds.listAfter(leaver.id, 0, 1)).toEqual([])
    expect(await backend.stores.messages.listLatest({ roomId: 'EU', limit: 1 })).toMatchObject([
      { senderId: null, body: 'Hello' },
    ])
  })
})
