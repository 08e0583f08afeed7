import type { huntClientEvents, huntRoutes } from '../../../core/contract/hunt'
import type { ServerContext } from '../kernel/context'
import type { HunterRequest, ServerModule } from '../kernel/module'
import { createPost, joinPost, listPosts } from './board'
import { purgeHunts, sweepParties } from './deadlines'
import { createHintReader } from './matchmaker/hints'
import { createMatchmaker } from './matchmaker/matchmaker'
import { cancelSearch } from './matchmaker/tickets'
import { kickMember, setMatchmaking, setMeetup, transferLeadership } from './party/leadership'
import { leaveParty, withdrawHunter } from './party/membership'
import { abandonHunt, rollPartyQuest, setPartyQuest, startHunt } from './party/party-hunts'
import { getHuntState, getPartyPreview } from './party/party-reads'
import { castVote, startVote } from './party/party-votes'
import { BOARD_CHANNEL } from './party/save-party'

function toAction<Input>({ hunter, input }: HunterRequest<Input>): Input & { actorId: string } {
  return { ...input, actorId: hunter.id }
}

export function createHuntModule(
  context: ServerContext,
): ServerModule<typeof huntRoutes, typeof huntClientEvents> {
  const { hub, stores } = context
  const matchmaker = createMatchmaker(context)
  const readHints = createHintReader(context)

  return {
    routes: {
      getHuntState: ({ hunter }) => getHuntState(context, hunter.id),

      startSearch: ({ hunter, input }) => matchmaker.startSearch(hunter, input),
      widenSearch: ({ hunter, input }) => matchmaker.widenSearch(hunter, input),
      cancelSearch: ({ hunter, input }) =>
        cancelSearch(context, { userId: hunter.id, id: input.ticketId }),
      getSearchHints: ({ hunter, input }) => readHints({ userId: hunter.id, id: input.ticketId }),

      listPosts: ({ hunter, input }) => listPosts(context, hunter.id, input),
      createPost: ({ hunter, input }) => createPost(context, hunter.id, input),
      joinPost: ({ hunter, input }) => joinPost(context, hunter.id, input.id),

      getPartyPreview: ({ hunter, input }) => getPartyPreview(context, input.partyId, hunter.id),
      leaveParty: ({ hunter, input }) => leaveParty(context, input.partyId, hunter.id),
      kickMember: (request) => kickMember(context, toAction(request)),
      transferLeadership: (request) => transferLeadership(context, toAction(request)),
      setMatchmaking: (request) => setMatchmaking(context, toAction(request)),
      pinMeetup: ({ hunter, input: { partyId, ...meetup } }) =>
        setMeetup(context, { partyId, actorId: hunter.id }, meetup),
      unpinMeetup: (request) => setMeetup(context, toAction(request), null),
      setPartyQuest: (request) => setPartyQuest(context, toAction(request)),
      rollPartyQuest: (request) => rollPartyQuest(context, toAction(request)),
      startHunt: (request) => startHunt(context, toAction(request)),
      abandonHunt: (request) => abandonHunt(context, toAction(request)),
      startVote: (request) => startVote(context, toAction(request)),
      castVote: (request) => castVote(context, toAction(request)),
    },
    clientEvents: {
      'lfg.watch'({ input, connection }) {
        if (input.isWatching) hub.join(connection, BOARD_CHANNEL)
        else hub.leave(connection, BOARD_CHANNEL)
      },
    },
    async sweep() {
      await Promise.all([matchmaker.sweep(), sweepParties(context)])
    },
    purge: () => purgeHunts(context),
    deleteAccount: (tx, hunter) => withdrawHunter(tx, hunter.id),
    exportData: async ({ id }) => ({
      completedHunts: await stores.huntRecords.listByHunter(id),
      matchTickets: await stores.tickets.listByHunter(id),
      posts: await stores.posts.listByAuthor(id),
      partyMembership: (await stores.parties.findMember(id)) ?? null,
    }),
  }
}
