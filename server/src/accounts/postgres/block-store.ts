import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { BlockStore } from '../stores'

export function createBlockStore(database: Database): BlockStore {
  const selectBlocks = () => database.selectFrom('blocks').selectAll()
  return {
    async insert(block) {
      await database
        .insertInto('blocks')
        .values(block)
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    },
    async delete(blockerId, blockedId) {
      await database
        .deleteFrom('blocks')
        .where((eb) => eb.and({ blockerId, blockedId }))
        .execute()
    },
    async has(blockerId, blockedId) {
      const block = await selectBlocks()
        .where((eb) => eb.and({ blockerId, blockedId }))
        .executeTakeFirst()
      return block !== undefined
    },
    async listBlockedIds(blockerId) {
      const blocks = await selectBlocks()
        .where('blockerId', '=', blockerId)
        .orderBy('createdAt', 'desc')
        .execute()
      return blocks.map((block) => block.blockedId)
    },
    async listBlockerIds(blockedId) {
      const blocks = await selectBlocks().where('blockedId', '=', blockedId).execute()
      return blocks.map((block) => block.blockerId)
    },
    listInvolving: (userIds) =>
      selectBlocks()
        .where((eb) => eb('blockerId', '=', anyOf(userIds)).or('blockedId', '=', anyOf(userIds)))
        .execute(),
  }
}
