import { sql } from 'kysely'

import { anyOf } from '../../database/expressions'
import type { Database } from '../../database/tables'
import type { PostStore } from '../stores'

export function createPostStore(database: Database): PostStore {
  const selectPosts = () => database.selectFrom('lfgPosts').selectAll('lfgPosts')
  return {
    find: (postId) => selectPosts().where('id', '=', postId).executeTakeFirst(),
    list(
      { questId, weaponWanted, region, rankMin, rankMax },
      { after, hiddenAuthorIds, limit, now },
    ) {
      let query = selectPosts()
        .innerJoin('parties', 'parties.id', 'partyId')
        .where('expiresAt', '>', now)
        .where((eb) => eb.not(eb('authorId', '=', anyOf(hiddenAuthorIds))))
      if (questId) query = query.where('questId', '=', questId)
      if (weaponWanted) query = query.where('weaponWanted', '=', weaponWanted)
      if (region) query = query.where('region', '=', region)
      if (rankMin) query = query.where('rankMax', '>=', rankMin)
      if (rankMax) query = query.where('rankMin', '<=', rankMax)
      if (after) {
        query = query.where(
          sql<boolean>`(lfg_posts.created_at, lfg_posts.id) < (${after.createdAt}, ${after.id})`,
        )
      }
      return query
        .orderBy('lfgPosts.createdAt', 'desc')
        .orderBy('lfgPosts.id', 'desc')
        .limit(limit)
        .execute()
    },
    listByAuthor: (authorId) => selectPosts().where('authorId', '=', authorId).execute(),
    async insert(post) {
      await database.insertInto('lfgPosts').values(post).execute()
    },
    async delete(postId) {
      await database.deleteFrom('lfgPosts').where('id', '=', postId).execute()
    },
  }
}
