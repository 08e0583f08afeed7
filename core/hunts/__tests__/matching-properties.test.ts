import fc from 'fast-check'

import { listBrokenRules } from '../../../test/hunts/party-rules'
import { getPartyCapacity, getQuestMinRank, listWidenings, matchTickets } from '..'
import {
  createQueue,
  createTickets,
  OTHER_QUEST_ID,
  QUEST_ID,
  RANK_31_QUEST_ID,
  TWO_PLAYER_QUEST_ID,
} from './support'

const OPTIONS = { seed: 6, numRuns: 400 }
const MUCH_LATER = 60_000

const createBiasedArbitrary = (usual, ...others) =>
  fc.constantFrom(...Array(5).fill(usual), ...others)

const criteriaArbitrary = fc
  .record({
    questId: fc.constantFrom(
      null,
      null,
      QUEST_ID,
      QUEST_ID,
      OTHER_QUEST_ID,
      RANK_31_QUEST_ID,
      TWO_PLAYER_QUEST_ID,
    ),
    hunterRank: fc.constantFrom(8, 9, 20, 21, 30, 31, 40, 41, 99, 100),
    region: createBiasedArbitrary('EU', 'NA'),
    platform: fc.constantFrom('pc', 'xbox'),
    crossplay: createBiasedArbitrary(true, false),
  })
  .filter(({ questId, hunterRank }) => hunterRank >= getQuestMinRank(questId))
const ticketsArbitrary = fc
  .array(criteriaArbitrary, { minLength: 2, maxLength: 16, size: 'max' })
  .map((criteria) => createTickets(...criteria))
const userIdArbitrary = fc.constantFrom(...'abcdefghij')
const blocksArbitrary = fc.array(
  fc
    .record({ blockerId: userIdArbitrary, blockedId: userIdArbitrary })
    .filter((block) => block.blockerId !== block.blockedId),
  { maxLength: 5 },
)

function assertProperty(predicate) {
  fc.assert(fc.property(ticketsArbitrary, blocksArbitrary, predicate), OPTIONS)
}

const getSharedQuestId = (tickets) => tickets.find(({ questId }) => questId)?.questId ?? null

/** Every valid party among `tickets`, by exhaustive search. */
function listValidParties(tickets, blocks, chosen = []) {
  return tickets.flatMap((ticket, index) => {
    const party = [...chosen, ticket]
    if (party.length > 1 && listBrokenRules(getSharedQuestId(party), party, blocks).length > 0)
      return []
    const largerParties = listValidParties(tickets.slice(index + 1), blocks, party)
    return party.length > 1 ? [party, ...largerParties] : largerParties
  })
}

const isFull = (party) => party.length === getPartyCapacity(getSharedQuestId(party))

function runPass(tickets, now, options) {
  const result = matchTickets(createQueue(tickets, options), now)
  const seated = [
    ...result.parties.flatMap((party) => party.tickets),
    ...result.fills.map(({ ticket }) => ticket),
  ]
  return { ...result, seated, waiting: tickets.filter((ticket) => !seated.includes(ticket)) }
}

describe('matching properties', () => {
  it('forms only parties that keep every rule', () => {
    assertProperty((tickets, blocks) => {
      for (const party of runPass(tickets, MUCH_LATER, { blocks }).parties) {
        expect(listBrokenRules(party.questId, party.tickets, blocks)).toEqual([])
        expect(party.questId).toBe(getSharedQuestId(party.tickets))
      }
    })
  })

  it('seats no ticket twice', () => {
    assertProperty((tickets, blocks) => {
      const { seated } = runPass(tickets, MUCH_LATER, { blocks })
      expect(new Set(seated).size).toBe(seated.length)
    })
  })

  it('forms every full party at once, and no smaller one', () => {
    assertProperty((tickets, blocks) => {
      const { parties, waiting } = runPass(tickets, 100, { blocks })
      expect(parties.filter((party) => !isFull(party.tickets))).toEqual([])
      expect(listValidParties(waiting, blocks).filter(isFull)).toEqual([])
    })
  })

  it('leaves no compatible pair waiting after 5 seconds', () => {
    assertProperty((tickets, blocks) => {
      expect(listValidParties(runPass(tickets, MUCH_LATER, { blocks }).waiting, blocks)).toEqual([])
    })
  })

  it('seats the oldest ticket whenever some full party could hold it', () => {
    assertProperty((tickets, blocks) => {
      const [oldest] = tickets
      const canBeSeated = listValidParties(tickets, blocks).some(
        (party) => party[0] === oldest && isFull(party),
      )
      expect(runPass(tickets, 100, { blocks }).seated.includes(oldest)).toBe(canBeSeated)
    })
  })

  it('keeps every rule when it fills open seats', () => {
    assertProperty(([founder, ...tickets], blocks) => {
      const questId = founder.questId ?? QUEST_ID
      const openParties = [
        { id: 'party', region: founder.region, questId, members: [founder], formerMemberIds: [] },
      ]
      const joiners = runPass(tickets, 100, { blocks, openParties }).fills.map(
        ({ ticket }) => ticket,
      )
      fc.pre(joiners.length > 0)
      expect(listBrokenRules(questId, [founder, ...joiners], blocks)).toEqual([])
    })
  })

  it('offers only widenings that lead to a match', () => {
    assertProperty((tickets, blocks) => {
      const { waiting } = runPass(tickets, MUCH_LATER, { blocks })
      const [ticket, ...others] = waiting
      const widenings = ticket ? listWidenings(ticket, createQueue(waiting, { blocks })) : []
      fc.pre(widenings.length > 0)
      for (const { criteria } of widenings) {
        const widened = { ...ticket, ...criteria }
        expect(runPass([widened, ...others], MUCH_LATER, { blocks }).seated).toContain(widened)
      }
    })
  })
})
