import { boolean, object, string } from 'yup'

import { WEAPON_TYPES } from '../catalog/enums'
import { getQuestMinRank } from '../hunts/quests'
import type {
  LfgPost,
  Party,
  PartyDeparture,
  PartyPreview,
  SearchHints,
  SearchPeer,
  Ticket,
} from '../hunts/types'
import { defineClientEvent, defineRoute, emptySchema } from './define'
import { hunterRankSchema, platformSchema, regionSchema } from './hunter'
import { rankFieldSchema } from './rank-field'
import { textSchema, timestampSchema, uuidSchema } from './schemas'

export const MAX_NOTE_LENGTH = 140
export const MAX_QUESTION_LENGTH = 80
const MAX_QUEST_ID_LENGTH = 40

export const huntErrors = {
  hunter_profile_required: 409,
  /** The quest is unknown to the server, or takes one player. */
  quest_unavailable: 422,
  quest_too_small: 409,
  rank_too_low: 409,
  rank_out_of_range: 409,
  crossplay_mismatch: 409,
  already_in_party: 409,
  party_full: 409,
  /** The party has disbanded. Also the answer across a block, which must not be revealed. */
  party_closed: 410,
  post_closed: 410,
  kicked_from_party: 403,
  not_in_party: 403,
  not_party_leader: 403,
  member_not_found: 404,
  hunt_in_progress: 409,
  hunt_not_started: 409,
  vote_in_progress: 409,
  vote_closed: 409,
} as const

/** Converts full-width characters, and drops the spaces and invisible ones that pasting brings. */
function normalizeCode(value: unknown): unknown {
  return typeof value === 'string' ? value.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '') : value
}

const questIdSchema = string().max(MAX_QUEST_ID_LENGTH).required('Choose a quest.')
const weaponTypeSchema = string().oneOf(WEAPON_TYPES)

export const postFormSchema = object({
  questId: questIdSchema,
  rankMin: rankFieldSchema,
  rankMax: rankFieldSchema.test('rank-order', (rankMax, { parent, createError }) => {
    const { rankMin, questId } = parent as { rankMin: number; questId: string }
    const lowestRank = Math.max(rankMin, getQuestMinRank(questId))
    return rankMax < lowestRank ? createError({ message: `Use HR ${lowestRank} or above.` }) : true
  }),
  weaponWanted: weaponTypeSchema.nullable().defined(),
  note: textSchema({ min: 0, max: MAX_NOTE_LENGTH }).transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ') : value,
  ),
})

export const meetupFormSchema = object({
  kind: string()
    .oneOf(['lobby', 'hunter'] as const)
    .required(),
  gameId: string()
    .transform(normalizeCode)
    .defined()
    .matches(/^[A-Za-z0-9]{8}$/, 'Enter the 8 letters and digits that the game shows.'),
  passcode: string()
    .transform((value: unknown) => normalizeCode(value) || null)
    .nullable()
    .defined()
    .matches(/^\d{4}$/, 'Enter 4 digits, or leave it empty.'),
})

export const questionFormSchema = object({ question: textSchema({ max: MAX_QUESTION_LENGTH }) })

const ticketSchema = object({ ticketId: uuidSchema })
const widenedTicketSchema = ticketSchema.shape({
  questId: questIdSchema.nullable(),
  region: regionSchema,
  crossplay: boolean().required(),
})
const partySchema = object({ partyId: uuidSchema })
const partyRequestSchema = partySchema.shape({ requestId: uuidSchema })
const memberSchema = partySchema.shape({ userId: uuidSchema })

export interface HuntState {
  /** The running search, or else the one that ended last. */
  ticket: Ticket | null
  party: Party | null
}

export interface PostPage {
  posts: LfgPost[]
  hasMore: boolean
}

const matchmakerRoutes = {
  /** Answers with the running ticket if the hunter has one. */
  startSearch: defineRoute(
    'PUT',
    '/tickets/:ticketId',
    widenedTicketSchema.shape({ hunterRank: hunterRankSchema, platform: platformSchema }),
  ).returns<Ticket>(),
  /** Changes a running ticket, which keeps its queue position. */
  widenSearch: defineRoute('PATCH', '/tickets/:ticketId', widenedTicketSchema).returns<Ticket>(),
  /** Answers with the ticket's final state, which is `matched` if the match came first. */
  cancelSearch: defineRoute('DELETE', '/tickets/:ticketId', ticketSchema).returns<Ticket>(),
  getSearchHints: defineRoute(
    'GET',
    '/tickets/:ticketId/hints',
    ticketSchema,
  ).returns<SearchHints>(),
}

const boardRoutes = {
  listPosts: defineRoute(
    'GET',
    '/lfg',
    object({
      questId: questIdSchema.optional(),
      rankMin: hunterRankSchema.optional(),
      rankMax: hunterRankSchema.optional(),
      weaponWanted: weaponTypeSchema,
      region: regionSchema.optional(),
      /** With `afterId`: the last post of the previous page. */
      afterCreatedAt: timestampSchema.optional(),
      afterId: uuidSchema.optional(),
    }),
  ).returns<PostPage>(),
  /** Lists the party that the hunter leads, or a new one. */
  createPost: defineRoute(
    'POST',
    '/lfg',
    postFormSchema.shape({ requestId: uuidSchema, region: regionSchema.optional() }),
  ).returns<Party>(),
  joinPost: defineRoute('POST', '/lfg/:id/join', object({ id: uuidSchema })).returns<Party>(),
}

const partyRoutes = {
  /** For an invitee, or for anyone while the party is on the board. */
  getPartyPreview: defineRoute('GET', '/parties/:partyId', partySchema).returns<PartyPreview>(),
  leaveParty: defineRoute('POST', '/parties/:partyId/leave', partySchema).returns(),
  kickMember: defineRoute('POST', '/parties/:partyId/kick', memberSchema).returns<Party>(),
  transferLeadership: defineRoute('PUT', '/parties/:partyId/leader', memberSchema).returns<Party>(),
  /** Either value also takes the party off the board. */
  setMatchmaking: defineRoute(
    'PUT',
    '/parties/:partyId/matchmaking',
    partySchema.shape({ isMatchmaking: boolean().required() }),
  ).returns<Party>(),
  pinMeetup: defineRoute(
    'PUT',
    '/parties/:partyId/meetup',
    partySchema.concat(meetupFormSchema),
  ).returns<Party>(),
  unpinMeetup: defineRoute('DELETE', '/parties/:partyId/meetup', partySchema).returns<Party>(),
  setPartyQuest: defineRoute(
    'PUT',
    '/parties/:partyId/quest',
    partySchema.shape({ questId: questIdSchema }),
  ).returns<Party>(),
  rollPartyQuest: defineRoute(
    'POST',
    '/parties/:partyId/roll',
    partyRequestSchema,
  ).returns<Party>(),
  startHunt: defineRoute('PUT', '/parties/:partyId/hunt', partySchema).returns<Party>(),
  /** Ends the hunt without recording it. */
  abandonHunt: defineRoute('DELETE', '/parties/:partyId/hunt', partySchema).returns<Party>(),
  /** A null `question` asks "Hunt complete?". */
  startVote: defineRoute(
    'POST',
    '/parties/:partyId/votes',
    partyRequestSchema.shape({ question: textSchema({ max: MAX_QUESTION_LENGTH }).nullable() }),
  ).returns<Party>(),
  castVote: defineRoute(
    'PUT',
    '/parties/:partyId/votes/:voteId/ballot',
    partySchema.shape({ voteId: uuidSchema, isYes: boolean().required() }),
  ).returns<Party>(),
}

export const huntRoutes = {
  getHuntState: defineRoute('GET', '/hunt', emptySchema).returns<HuntState>(),
  ...matchmakerRoutes,
  ...boardRoutes,
  ...partyRoutes,
}

export const huntClientEvents = {
  /** Starts or stops `lfg.update` events on this socket. */
  'lfg.watch': defineClientEvent(object({ isWatching: boolean().required() })).returns(),
}

export interface HuntServerEvents {
  'match.state': Ticket
  /** The compatible hunters with whom a running ticket is waiting. */
  'match.peers': { ticketId: string; peers: SearchPeer[] }
  'party.update': Party
  /** Sent instead of `party.update` when only the vote has changed. */
  'vote.update': Party
  'party.left': PartyDeparture
  'lfg.update': LfgPost
}
