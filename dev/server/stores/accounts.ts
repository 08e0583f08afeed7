import { toHunterSummary, type Account } from '../../../core/contract/hunter'
import type {
  AccountsStores,
  BlockStore,
  ErasureStore,
  HunterStore,
  RequestReceiptStore,
  SessionStore,
  SignInAttemptStore,
} from '../../../server/src/accounts/stores'
import type {
  BlockRow,
  ErasureRow,
  RequestReceiptRow,
  SessionRow,
  SignInAttemptRow,
} from '../../../server/src/accounts/tables'
import { defineTable, type MemoryDatabase } from '../memory-database'

export const huntersTable = defineTable<Account>((row) => row.id)
const sessionsTable = defineTable<SessionRow>(
  (row) => row.id,
  [[huntersTable, (row) => row.userId]],
)
const signInAttemptsTable = defineTable<SignInAttemptRow>((row) => row.idHash)
export const blocksTable = defineTable<BlockRow>(
  (row) => `${row.blockerId}:${row.blockedId}`,
  [
    [huntersTable, (row) => row.blockerId],
    [huntersTable, (row) => row.blockedId],
  ],
)
const requestReceiptsTable = defineTable<RequestReceiptRow>(
  (row) => `${row.userId}:${row.requestId}`,
  [[huntersTable, (row) => row.userId]],
)
const erasuresTable = defineTable<ErasureRow>((row) => row.userId)

function createHunterStore(database: MemoryDatabase): HunterStore {
  const hunters = database.open(huntersTable)
  return {
    tryInsert: async (hunter) =>
      !hunters.find((row) => row.email === hunter.email || row.hunterId === hunter.hunterId) &&
      hunters.tryInsert(hunter),
    findById: async (userId) => hunters.get(userId),
    findByEmail: async (email) => hunters.find((row) => row.email === email),
    findByHunterId: async (hunterId) => hunters.find((row) => row.hunterId === hunterId),
    listByDiscordName: async (discordName, limit) =>
      hunters
        .list((row) => row.discordName?.toLowerCase() === discordName.toLowerCase())
        .slice(0, limit),
    listByIds: async (userIds) => hunters.getMany(userIds),
    getSummaries: async (userIds) =>
      new Map(hunters.getMany(userIds).map((row) => [row.id, toHunterSummary(row)])),
    lock: async (userIds) => hunters.getMany([...userIds].sort()),
    async update(userId, changes) {
      const hunter = hunters.get(userId)
      return hunter && hunters.update(userId, { ...changes, version: hunter.version + 1 })
    },
    delete: async (userId) => void hunters.delete(userId),
  }
}

function createSessionStore(database: MemoryDatabase): SessionStore {
  const hunters = database.open(huntersTable)
  const sessions = database.open(sessionsTable)
  return {
    insert: async (session) => sessions.insert(session),
    async findByTokenHash(tokenHash) {
      const session = sessions.find((row) => row.tokenHash === tokenHash)
      const hunter = session && hunters.get(session.userId)
      return hunter && { sessionId: session.id, expiresAt: session.expiresAt, hunter }
    },
    filterActiveIds: async (sessionIds, now) =>
      sessions
        .getMany(sessionIds)
        .filter((row) => row.expiresAt > now && hunters.get(row.userId)?.bannedAt === null)
        .map((row) => row.id),
    extend: async (sessionId, expiresAt) => void sessions.update(sessionId, { expiresAt }),
    async setPushToken(sessionId, pushToken) {
      sessions.updateWhere((row) => row.pushToken === pushToken, { pushToken: null })
      sessions.update(sessionId, { pushToken })
    },
    listPushTokens: async (userId, now) =>
      sessions
        .list((row) => row.userId === userId && row.expiresAt > now)
        .flatMap((row) => row.pushToken ?? []),
    delete: async (sessionId) => void sessions.delete(sessionId),
    deleteExpired: async (now) => void sessions.deleteWhere((row) => row.expiresAt <= now),
  }
}

function createSignInAttemptStore(database: MemoryDatabase): SignInAttemptStore {
  const attempts = database.open(signInAttemptsTable)
  return {
    insert: async (attempt) => attempts.insert(attempt),
    lock: async (idHash) => attempts.get(idHash),
    lockByTokenHash: async (tokenHash) => attempts.find((row) => row.tokenHash === tokenHash),
    update: async (idHash, changes) => void attempts.update(idHash, changes),
    deleteByEmail: async (email) => void attempts.deleteWhere((row) => row.email === email),
    deleteExpired: async (now) => void attempts.deleteWhere((row) => row.expiresAt <= now),
  }
}

function createBlockStore(database: MemoryDatabase): BlockStore {
  const blocks = database.open(blocksTable)
  return {
    insert: async (block) => void blocks.tryInsert(block),
    delete: async (blockerId, blockedId) => void blocks.delete(`${blockerId}:${blockedId}`),
    has: async (blockerId, blockedId) => blocks.get(`${blockerId}:${blockedId}`) !== undefined,
    listBlockedIds: async (blockerId) =>
      blocks
        .list((row) => row.blockerId === blockerId)
        .map((row) => row.blockedId)
        .reverse(),
    listBlockerIds: async (blockedId) =>
      blocks.list((row) => row.blockedId === blockedId).map((row) => row.blockerId),
    listInvolving: async (userIds) =>
      blocks.list((row) => userIds.includes(row.blockerId) || userIds.includes(row.blockedId)),
  }
}

function createRequestReceiptStore(database: MemoryDatabase): RequestReceiptStore {
  const receipts = database.open(requestReceiptsTable)
  return {
    tryInsert: async (receipt) => receipts.tryInsert(receipt),
    find: async (userId, requestId) => receipts.get(`${userId}:${requestId}`),
    setResult: async (userId, requestId, resultJson) =>
      void receipts.update(`${userId}:${requestId}`, { resultJson }),
    deleteExpired: async (now) => void receipts.deleteWhere((row) => row.expiresAt <= now),
  }
}

function createErasureStore(database: MemoryDatabase): ErasureStore {
  const erasures = database.open(erasuresTable)
  return {
    insert: async (erasure) => erasures.insert(erasure),
    listByIds: async (userIds) => erasures.getMany(userIds),
    lockNext: async () => erasures.list()[0],
    delete: async (userId) => void erasures.delete(userId),
  }
}

export function createMemoryAccountsStores(database: MemoryDatabase): AccountsStores {
  return {
    hunters: createHunterStore(database),
    sessions: createSessionStore(database),
    signInAttempts: createSignInAttemptStore(database),
    blocks: createBlockStore(database),
    requestReceipts: createRequestReceiptStore(database),
    accountErasures: createErasureStore(database),
  }
}
