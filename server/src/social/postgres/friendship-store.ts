import type { Database } from '../../database/tables'
import type { FriendshipStore } from '../stores'

export function createFriendshipStore(database: Database): FriendshipStore {
  const selectFriendships = (userId: string) =>
    database.selectFrom('friendships').where('userId', '=', userId)
  return {
    async insert({ userId, friendId, since }) {
      await database
        .insertInto('friendships')
        .values([
          { userId, friendId, since },
          { userId: friendId, friendId: userId, since },
        ])
        .execute()
    },
    async delete(userId, friendId) {
      const { numDeletedRows } = await database
        .deleteFrom('friendships')
        .where('userId', 'in', [userId, friendId])
        .where('friendId', 'in', [userId, friendId])
        .executeTakeFirst()
      return numDeletedRows > 0
    },
    async has(userId, friendId) {
      const friendship = await selectFriendships(userId)
        .select('since')
        .where('friendId', '=', friendId)
        .executeTakeFirst()
      return friendship !== undefined
    },
    async count(userId) {
      const { friendCount } = await selectFriendships(userId)
        .select((eb) => eb.fn.countAll<number>().as('friendCount'))
        .executeTakeFirstOrThrow()
      return friendCount
    },
    list: (userId) => selectFriendships(userId).selectAll().execute(),
  }
}
