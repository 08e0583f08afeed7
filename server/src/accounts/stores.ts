import type { Account, HunterSummary } from '../../../core/contract/hunter'
import type {
  BlockRow,
  ErasureRow,
  RequestReceiptRow,
  SessionRow,
  SignInAttemptRow,
} from './tables'

export type HunterChanges = Partial<Omit<Account, 'id' | 'hunterId' | 'email' | 'version'>>

export interface HunterStore {
  /** False when the email address or the hunter ID is taken. */
  tryInsert(hunter: Account): Promise<boolean>
  findById(userId: string): Promise<Account | undefined>
  findByEmail(email: string): Promise<Account | undefined>
  findByHunterId(hunterId: string): Promise<Account | undefined>
  /** Ignores case. Oldest account first. */
  listByDiscordName(discordName: string, limit: number): Promise<Account[]>
  listByIds(userIds: readonly string[]): Promise<Account[]>
  getSummaries(userIds: readonly string[]): Promise<Map<string, HunterSummary>>
  /** Locks the rows until the transaction ends, and returns those that exist, in id order. */
  lock(userIds: readonly string[]): Promise<Account[]>
  update(userId: string, changes: HunterChanges): Promise<Account | undefined>
  delete(userId: string): Promise<void>
}

export interface SessionWithHunter {
  sessionId: string
  expiresAt: number
  hunter: Account
}

export interface SessionStore {
  insert(session: SessionRow): Promise<void>
  findByTokenHash(tokenHash: string): Promise<SessionWithHunter | undefined>
  /** Those of `sessionIds` that are unexpired and whose hunter is not banned. */
  filterActiveIds(sessionIds: readonly string[], now: number): Promise<string[]>
  extend(sessionId: string, expiresAt: number): Promise<void>
  /** A push token belongs to one session: any other that holds it loses it. */
  setPushToken(sessionId: string, pushToken: string | null): Promise<void>
  listPushTokens(userId: string, now: number): Promise<string[]>
  delete(sessionId: string): Promise<void>
  deleteExpired(now: number): Promise<void>
}

export interface SignInAttemptStore {
  insert(attempt: SignInAttemptRow): Promise<void>
  lock(idHash: string): Promise<SignInAttemptRow | undefined>
  lockByTokenHash(tokenHash: string): Promise<SignInAttemptRow | undefined>
  update(idHash: string, changes: Partial<SignInAttemptRow>): Promise<void>
  deleteByEmail(email: string): Promise<void>
  deleteExpired(now: number): Promise<void>
}

export interface BlockStore {
  /** Does nothing when the block exists. */
  insert(block: BlockRow): Promise<void>
  delete(blockerId: string, blockedId: string): Promise<void>
  has(blockerId: string, blockedId: string): Promise<boolean>
  /** Whom `blockerId` has blocked, newest first. */
  listBlockedIds(blockerId: string): Promise<string[]>
  /** Who has blocked `blockedId`. */
  listBlockerIds(blockedId: string): Promise<string[]>
  /** Every block with one of `userIds` on either side. */
  listInvolving(userIds: readonly string[]): Promise<BlockRow[]>
}

export interface RequestReceiptStore {
  /** False when the receipt exists. Waits for a concurrent transaction that is inserting it. */
  tryInsert(receipt: RequestReceiptRow): Promise<boolean>
  find(userId: string, requestId: string): Promise<RequestReceiptRow | undefined>
  setResult(userId: string, requestId: string, resultJson: string): Promise<void>
  deleteExpired(now: number): Promise<void>
}

export interface ErasureStore {
  insert(erasure: ErasureRow): Promise<void>
  listByIds(userIds: readonly string[]): Promise<ErasureRow[]>
  /** Locks, until the transaction ends, one erasure that no other transaction holds. */
  lockNext(): Promise<ErasureRow | undefined>
  delete(userId: string): Promise<void>
}

export interface AccountsStores {
  hunters: HunterStore
  sessions: SessionStore
  signInAttempts: SignInAttemptStore
  blocks: BlockStore
  requestReceipts: RequestReceiptStore
  accountErasures: ErasureStore
}
