import type { Region } from '../../../core/contract/hunter'
import type { Meetup, Player, PostDetails, Ticket, Vote } from '../../../core/hunts'

export interface PartyRow {
  id: string
  version: number
  region: Region
  leaderId: string
  questId: string
  isQuestRolled: boolean
  isMatchmaking: boolean
  /** `isMatchmaking` and not full. Derived on save, so that an index can hold just these parties. */
  isInQueue: boolean
  meetup: (Meetup & { pinnedById: string }) | null
  /** The hunt in progress. `userIds` are the members who have been there since its start. */
  hunt: { id: string; startedAt: number; userIds: string[] } | null
  /** A single column, so a party cannot hold two open votes. */
  vote: Vote | null
  kickedIds: string[]
  formerMemberIds: string[]
  createdAt: number
  updatedAt: number
}

export interface PartyMemberRow extends Player {
  partyId: string
  /** From 0 to 3 and unique in the party, which is how the database limits it to four. */
  seatIndex: number
  /** Ascends with each join. Unlike `joinedAt`, it has no ties. */
  joinOrder: number
  joinedAt: number
}

export interface HuntRecordRow {
  userId: string
  huntId: string
  questId: string
  startedAt: number
  completedAt: number
}

export interface HuntTables {
  parties: PartyRow
  partyMembers: PartyMemberRow
  lfgPosts: PostDetails
  matchTickets: Ticket
  huntRecords: HuntRecordRow
}
