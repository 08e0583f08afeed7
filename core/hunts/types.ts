import type { WeaponType } from '../catalog/enums'
import type { HunterSummary, Platform, Region } from '../contract/hunter'

/** What decides whom a hunter can play with. */
export interface PlayProfile {
  hunterRank: number
  platform: Platform
  crossplay: boolean
}

export interface Player extends PlayProfile {
  userId: string
}

export interface RankRange {
  rankMin: number
  rankMax: number
}

export interface SearchCriteria extends PlayProfile {
  /** Null for any quest. */
  questId: string | null
  region: Region
}

export type TicketState = 'searching' | 'matched' | 'canceled' | 'timedOut'

export interface Ticket extends SearchCriteria {
  /** Made by the app, so that a repeated request finds its ticket. */
  id: string
  userId: string
  mainWeapon: WeaponType | null
  state: TicketState
  /** Set in the `matched` state. */
  partyId: string | null
  createdAt: number
  endedAt: number | null
  version: number
}

/** Another hunter in the queue, who stays anonymous until the party forms. */
export interface SearchPeer {
  hunterRank: number
  mainWeapon: WeaponType | null
}

export type WidenedCriteria = Pick<SearchCriteria, 'questId' | 'region' | 'crossplay'>

export interface Widening {
  criteria: WidenedCriteria
  /** Waiting hunters whom `criteria` would match and the ticket does not. */
  hunterCount: number
}

export interface SearchHints {
  peers: SearchPeer[]
  /** Null when too few searches ended lately, or most of them timed out. */
  usualWaitMs: number | null
  widenings: Widening[]
  posts: LfgPost[]
}

export interface Vote {
  id: string
  kind: 'question' | 'huntComplete'
  question: string
  starterId: string
  yes: string[]
  no: string[]
  /** The deadline, or the time at which the vote was decided early. */
  endsAt: number
  result: 'pending' | 'passed' | 'failed'
}

/** Where the party meets inside the game. */
export interface Meetup {
  kind: 'lobby' | 'hunter'
  gameId: string
  passcode: string | null
}

export type PartyMember = Omit<HunterSummary, 'hunterRank'> & PlayProfile & { joinedAt: number }

export interface PostDetails extends RankRange {
  id: string
  partyId: string
  authorId: string
  weaponWanted: WeaponType | null
  note: string
  createdAt: number
  expiresAt: number
}

/** What a hunter outside the party may see of it. */
export interface PartyPreview {
  id: string
  /** Incremented by every change, so the app can discard a snapshot that arrives out of order. */
  version: number
  region: Region
  questId: string
  isQuestRolled: boolean
  leaderId: string
  /** Longest-staying first. */
  members: PartyMember[]
  /** Null while the party is forming. */
  huntStartedAt: number | null
  post: PostDetails | null
}

export interface Party extends PartyPreview {
  /** Whether the matchmaker fills the open seats. */
  isMatchmaking: boolean
  meetup: Meetup | null
  /** The open vote, or the last one. */
  vote: Vote | null
}

export interface PartyDeparture {
  partyId: string
  version: number
  reason: 'left' | 'kicked' | 'abandoned'
}

export interface LfgPost
  extends
    PostDetails,
    Pick<PartyPreview, 'version' | 'region' | 'questId' | 'members' | 'huntStartedAt'> {
  status: 'open' | 'full' | 'closed'
}

/** An absent field matches every post. The rank range matches posts whose range overlaps it. */
export interface PostFilter extends Partial<RankRange> {
  questId?: string
  weaponWanted?: WeaponType
  region?: Region
}
