import type { Region } from '../../../core/contract/hunter'
import type {
  Block,
  OpenParty,
  PostCursor,
  PostDetails,
  PostFilter,
  RankRange,
  Ticket,
} from '../../../core/hunts'
import type { HuntRecordRow, PartyMemberRow, PartyRow } from './tables'

export interface PartyRecord extends PartyRow {
  /** In `joinOrder`. */
  members: PartyMemberRow[]
  post: PostDetails | null
}

export interface PartyStore {
  find(partyId: string): Promise<PartyRecord | undefined>
  listByIds(partyIds: readonly string[]): Promise<PartyRecord[]>
  /** Locks the parties until the transaction ends, and returns those that exist. */
  lock(partyIds: readonly string[]): Promise<PartyRecord[]>
  /** Inserts or replaces. */
  putMany(parties: readonly PartyRow[]): Promise<void>
  /** Deletes the party with its members and its post. */
  delete(partyId: string): Promise<void>
  findMember(userId: string): Promise<PartyMemberRow | undefined>
  insertMembers(members: readonly PartyMemberRow[]): Promise<void>
  deleteMembers(userIds: readonly string[]): Promise<void>
  /** Parties whose open vote or post has reached its deadline. */
  listDueIds(now: number): Promise<string[]>
  /** Parties that have not changed, and none of whose members was connected, since `time`. */
  listIdleIds(time: number): Promise<string[]>
}

export interface PostStore {
  find(postId: string): Promise<PostDetails | undefined>
  /** Unexpired posts in the order of `comparePosts`. */
  list(
    filter: PostFilter,
    page: { after?: PostCursor; hiddenAuthorIds: readonly string[]; limit: number; now: number },
  ): Promise<PostDetails[]>
  listByAuthor(authorId: string): Promise<PostDetails[]>
  insert(post: PostDetails): Promise<void>
  delete(postId: string): Promise<void>
}

export type TicketKey = Pick<Ticket, 'userId' | 'id'>

export interface TicketStore {
  find(key: TicketKey): Promise<Ticket | undefined>
  /** The hunter's running ticket, or else the one that ended last. */
  findLatest(userId: string): Promise<Ticket | undefined>
  listByHunter(userId: string): Promise<Ticket[]>
  /** Matched and timed-out tickets, the last to end first. */
  listRecentOutcomes(region: Region, ranks: RankRange, limit: number): Promise<Ticket[]>
  listSearchingRegions(): Promise<Region[]>
  /** Inserts or replaces. */
  putMany(tickets: readonly Ticket[]): Promise<void>
  deleteEndedBefore(time: number): Promise<void>
}

export interface QueueFilter extends RankRange {
  regions: readonly Region[]
  /** Null for every quest. Tickets for any quest always match. */
  questIds: readonly string[] | null
  /** Values of `getNetwork`, or null for all. */
  networks: readonly string[] | null
  /** The tickets about to be matched against the queue. */
  arrivals: readonly TicketKey[]
}

/** `lastSeenAt` is when a hunter was last connected, and never before the search or join. */
export interface QueueSnapshot {
  /** The running tickets that match the filter, oldest first. */
  tickets: { ticket: Ticket; lastSeenAt: number }[]
  /** Matchmaking parties with an open seat that match the filter, ranks aside, oldest first. */
  openParties: (OpenParty & { lastSeenAt: number })[]
  /** Every block between two hunters of this snapshot, arrivals included. */
  blocks: Block[]
  /** Stored tickets that have an arrival's key, and the running tickets of the same hunters. */
  arrivalTickets: Ticket[]
  /** The arrivals' hunters who are in a party. */
  seatedArrivalIds: string[]
}

export interface MatchQueueStore {
  /** Excludes other writers of the regions' running tickets until the transaction ends. */
  lockRegions(regions: readonly Region[]): Promise<void>
  /** The filter only saves work: a store may return more than matches it. */
  read(filter: QueueFilter): Promise<QueueSnapshot>
}

export interface HuntRecordStore {
  insertMany(records: readonly HuntRecordRow[]): Promise<void>
  listByHunter(userId: string): Promise<HuntRecordRow[]>
}

export interface HuntStores {
  parties: PartyStore
  posts: PostStore
  tickets: TicketStore
  matchQueue: MatchQueueStore
  huntRecords: HuntRecordStore
}
