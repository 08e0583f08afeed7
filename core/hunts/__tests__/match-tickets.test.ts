import { matchTickets } from '..'
import {
  createOpenParty,
  createQueue,
  createTickets,
  OTHER_QUEST_ID,
  QUEST_ID,
  RANK_31_QUEST_ID,
  TWO_PLAYER_QUEST_ID,
} from './support'

const ANY = { questId: null }
const IMMEDIATELY = 10
const MUCH_LATER = 60_000

/** Each new party as the string of its members' names. */
function listParties(tickets, now, options) {
  return matchTickets(createQueue(tickets, options), now).parties.map((party) =>
    party.tickets.map(({ userId }) => userId).join(''),
  )
}

describe('matchTickets', () => {
  it('forms a party of the four oldest at once', () => {
    expect(listParties(createTickets({}, {}, {}, {}, {}).reverse(), IMMEDIATELY)).toEqual(['abcd'])
  })

  it('forms a smaller party only once its oldest ticket has waited 5 seconds', () => {
    const tickets = createTickets({}, {}, { createdAt: 4_999 })

    expect(listParties(tickets, 4_999)).toEqual([])
    expect(listParties(tickets, 5_000)).toEqual(['abc'])
  })

  it('fills a two-player quest with two at once', () => {
    const duo = { questId: TWO_PLAYER_QUEST_ID }

    expect(listParties(createTickets(duo, duo, duo), IMMEDIATELY)).toEqual(['ab'])
  })

  it('never lets a middle band bridge its neighbors', () => {
    const tickets = createTickets({ hunterRank: 9 }, { hunterRank: 8 }, { hunterRank: 21 })

    expect(listParties(tickets, MUCH_LATER)).toEqual(['ab'])
  })

  it('prefers a full party in the upper band to an older partner in the lower', () => {
    const tickets = createTickets({ hunterRank: 9 }, { hunterRank: 8 }, {}, {}, {})

    expect(listParties(tickets, IMMEDIATELY)).toEqual(['acde'])
  })

  it('never lets "any" bridge two quests', () => {
    expect(listParties(createTickets(ANY, { questId: OTHER_QUEST_ID }, {}), MUCH_LATER)).toEqual([
      'ab',
    ])
  })

  it('leaves the quest open only when everyone asked for any', () => {
    const getQuestId = (tickets) =>
      matchTickets(createQueue(tickets), MUCH_LATER).parties[0].questId

    expect(getQuestId(createTickets(ANY, ANY))).toBeNull()
    expect(getQuestId(createTickets(ANY, {}))).toBe(QUEST_ID)
  })

  it.each([
    ['regions', {}, { region: 'NA' }],
    ['crossplay settings on one platform', {}, { crossplay: false }],
    ['platforms without crossplay', { crossplay: false }, { crossplay: false, platform: 'xbox' }],
    ['sides of the rank that the quest needs', ANY, { questId: RANK_31_QUEST_ID, hunterRank: 31 }],
  ])('does not match different %s', (_title, first, second) => {
    expect(listParties(createTickets(first, second), MUCH_LATER)).toEqual([])
  })

  it('finds the full party that an older hunter with blocks would prevent', () => {
    const blocks = ['c', 'd'].map((blockedId) => ({ blockerId: 'b', blockedId }))

    expect(listParties(createTickets({}, {}, {}, {}, {}), MUCH_LATER, { blocks })).toEqual(['acde'])
  })

  it('gives open seats to the oldest tickets that fit every member, earlier fills included', () => {
    const openParties = [createOpenParty([{ hunterRank: 9 }, { hunterRank: 9 }])]
    const tickets = createTickets({ hunterRank: 21 }, { hunterRank: 8 }, ANY, {})

    const { fills } = matchTickets(createQueue(tickets, { openParties }), IMMEDIATELY)

    expect(fills.map(({ ticket }) => ticket.userId)).toEqual(['a', 'c'])
  })
})
