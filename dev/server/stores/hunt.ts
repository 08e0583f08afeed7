import {
  comparePosts,
  isRankInRange,
  matchesPostFilter,
  type PostDetails,
  type Ticket,
} from '../../../core/hunts'
import { formatTicketKey } from '../../../server/src/hunt/matchmaker/admission'
import type {
  HuntStores,
  MatchQueueStore,
  PartyRecord,
  PartyStore,
  PostStore,
  TicketStore,
} from '../../../server/src/hunt/stores'
import type { HuntRecordRow, PartyMemberRow, PartyRow } from '../../../server/src/hunt/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'
import { blocksTable, huntersTable } from './accounts'
import { presenceTable } from './kernel'

const partiesTable = defineTable<PartyRow>((row) => row.id)
const partyMembersTable = defineTable<PartyMemberRow>(
  (row) => row.userId,
  [
    [huntersTable, (row) => row.userId],
    [partiesTable, (row) => row.partyId],
  ],
)
const postsTable = defineTable<PostDetails>(
  (row) => row.id,
  [
    [huntersTable, (row) => row.authorId],
    [partiesTable, (row) => row.partyId],
  ],
)
const ticketsTable = defineTable<Ticket>(formatTicketKey, [[huntersTable, (row) => row.userId]])
const huntRecordsTable = defineTable<HuntRecordRow>(
  (row) => `${row.userId}:${row.huntId}`,
  [[huntersTable, (row) => row.userId]],
)

function toPartyRecord(database: MemoryDatabase, party: PartyRow): PartyRecord {
  const members = database.open(partyMembersTable).list(({ partyId }) => partyId === party.id)
  return {
    ...party,
    members: members.sort((left, right) => left.joinOrder - right.joinOrder),
    post: database.open(postsTable).find(({ partyId }) => partyId === party.id) ?? null,
  }
}

function getLastSeen(database: MemoryDatabase, userId: string): number {
  return database.open(presenceTable).get(userId)?.lastSeenAt ?? 0
}

function createPartyStore(database: MemoryDatabase): PartyStore {
  const parties = database.open(partiesTable)
  const members = database.open(partyMembersTable)
  const listByIds: PartyStore['listByIds'] = async (partyIds) =>
    parties.getMany(partyIds).map((party) => toPartyRecord(database, party))
  const listIds = async (predicate: (party: PartyRecord) => boolean): Promise<string[]> =>
    parties.list((party) => predicate(toPartyRecord(database, party))).map(({ id }) => id)
  return {
    listByIds,
    lock: listByIds,
    find: async (partyId) => (await listByIds([partyId]))[0],
    putMany: async (rows) => rows.forEach((row) => parties.put(row)),
    delete: async (partyId) => void parties.delete(partyId),
    findMember: async (userId) => members.get(userId),
    insertMembers: async (rows) => rows.forEach((row) => members.insert(row)),
    deleteMembers: async (userIds) => userIds.forEach((userId) => members.delete(userId)),
    listDueIds: (now) =>
      listIds(
        ({ vote, post }) =>
          (vote?.result === 'pending' && vote.endsAt <= now) ||
          (post !== null && post.expiresAt <= now),
      ),
    listIdleIds: (time) =>
      listIds(
        (party) =>
          party.updatedAt < time &&
          party.members.every(({ userId }) => getLastSeen(database, userId) < time),
      ),
  }
}

function createPostStore(database: MemoryDatabase): PostStore {
  const posts = database.open(postsTable)
  return {
    find: async (postId) => posts.get(postId),
    list: async (filter, { after, hiddenAuthorIds, limit, now }) =>
      posts
        .list((post) => {
          const party = database.open(partiesTable).get(post.partyId)
          return party !== undefined && matchesPostFilter({ ...party, ...post }, filter)
        })
        .filter((post) => post.expiresAt > now && !hiddenAuthorIds.includes(post.authorId))
        .filter((post) => !after || comparePosts(after, post) < 0)
        .sort(comparePosts)
        .slice(0, limit),
    listByAuthor: async (authorId) => posts.list((post) => post.authorId === authorId),
    insert: async (post) => posts.insert(post),
    delete: async (postId) => void posts.delete(postId),
  }
}

function createTicketStore(database: MemoryDatabase): TicketStore {
  const tickets = database.open(ticketsTable)
  const getEndTime = (ticket: Ticket): number => ticket.endedAt ?? Number.MAX_SAFE_INTEGER
  const listLatestFirst = (predicate: (ticket: Ticket) => boolean): Ticket[] =>
    tickets.list(predicate).sort((left, right) => getEndTime(right) - getEndTime(left))
  return {
    find: async (key) => tickets.get(formatTicketKey(key)),
    findLatest: async (userId) => listLatestFirst((ticket) => ticket.userId === userId)[0],
    listByHunter: async (userId) => tickets.list((ticket) => ticket.userId === userId),
    listRecentOutcomes: async (region, ranks, limit) =>
      listLatestFirst(
        (ticket) => ticket.region === region && isRankInRange(ticket.hunterRank, ranks),
      )
        .filter(({ state }) => state === 'matched' || state === 'timedOut')
        .slice(0, limit),
    listSearchingRegions: async () => [
      ...new Set(tickets.list(({ state }) => state === 'searching').map(({ region }) => region)),
    ],
    putMany: async (rows) => rows.forEach((row) => tickets.put(row)),
    deleteEndedBefore: async (time) =>
      void tickets.deleteWhere((ticket) => getEndTime(ticket) < time),
  }
}

function createMatchQueueStore(database: MemoryDatabase): MatchQueueStore {
  const tickets = database.open(ticketsTable)
  const compareByAge = (left: { createdAt: number }, right: { createdAt: number }): number =>
    left.createdAt - right.createdAt
  return {
    lockRegions: async () => {},
    async read(filter) {
      const arrivalUserIds = filter.arrivals.map(({ userId }) => userId)
      const runningTickets = tickets.list(({ state }) => state === 'searching').sort(compareByAge)
      const isInScope = ({ region, questId }: Pick<Ticket, 'region' | 'questId'>): boolean =>
        filter.regions.includes(region) &&
        (!questId || (filter.questIds?.includes(questId) ?? true))
      return {
        tickets: runningTickets
          .filter((ticket) => isInScope(ticket) && isRankInRange(ticket.hunterRank, filter))
          .map((ticket) => ({
            ticket,
            lastSeenAt: Math.max(ticket.createdAt, getLastSeen(database, ticket.userId)),
          })),
        openParties: database
          .open(partiesTable)
          .list((party) => party.isInQueue && isInScope(party))
          .sort(compareByAge)
          .map((row) => {
            const party = toPartyRecord(database, row)
            const times = party.members.flatMap(({ userId, joinedAt }) => [
              joinedAt,
              getLastSeen(database, userId),
            ])
            return { ...party, lastSeenAt: Math.max(...times) }
          }),
        blocks: database.open(blocksTable).list(),
        arrivalTickets: [
          ...tickets.getMany(filter.arrivals.map(formatTicketKey)),
          ...runningTickets.filter(({ userId }) => arrivalUserIds.includes(userId)),
        ],
        seatedArrivalIds: arrivalUserIds.filter((userId) =>
          database.open(partyMembersTable).get(userId),
        ),
      }
    },
  }
}

export function createMemoryHuntStores(database: MemoryDatabase): HuntStores {
  const huntRecords = database.open(huntRecordsTable)
  return {
    parties: createPartyStore(database),
    posts: createPostStore(database),
    tickets: createTicketStore(database),
    matchQueue: createMatchQueueStore(database),
    huntRecords: {
      insertMany: async (rows) => rows.forEach((row) => huntRecords.insert(row)),
      listByHunter: async (userId) => huntRecords.list((row) => row.userId === userId),
    },
  }
}
