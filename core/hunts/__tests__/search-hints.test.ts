import { estimateUsualWait, listWidenings } from '..'
import { createOpenParty, createQueue, createTickets, OTHER_QUEST_ID, QUEST_ID } from './support'

describe('listWidenings', () => {
  it('counts waiting hunters and open parties, and puts the smallest change first', () => {
    const tickets = createTickets(
      {},
      { region: 'NA', questId: OTHER_QUEST_ID },
      { region: 'JP' },
      { questId: OTHER_QUEST_ID },
    )
    const openParties = [createOpenParty([{}, {}], { questId: OTHER_QUEST_ID })]

    expect(listWidenings(tickets[0], createQueue(tickets, { openParties }))).toEqual([
      { criteria: { questId: null, region: 'EU', crossplay: true }, hunterCount: 3 },
      { criteria: { questId: QUEST_ID, region: 'JP', crossplay: true }, hunterCount: 1 },
      { criteria: { questId: null, region: 'NA', crossplay: true }, hunterCount: 1 },
    ])
  })

  it('offers nothing for hunters who already match or never could', () => {
    const tickets = createTickets({}, {}, { hunterRank: 100, region: 'NA' }, { crossplay: false })

    expect(listWidenings(tickets[0], createQueue(tickets))).toEqual([])
  })
})

describe('estimateUsualWait', () => {
  const createMatch = (waitMs) => ({ state: 'matched', createdAt: 10, endedAt: 10 + waitMs })
  const timeout = { state: 'timedOut', createdAt: 0, endedAt: 300_000 }

  it('is unknown from two searches', () => {
    expect(estimateUsualWait([createMatch(1), createMatch(2)])).toBeNull()
  })

  it('counts timeouts toward the median', () => {
    expect(
      estimateUsualWait([timeout, createMatch(9), createMatch(1), timeout, createMatch(4)]),
    ).toBe(9)
  })

  it('is unknown when most searches timed out', () => {
    expect(estimateUsualWait([createMatch(1), timeout, timeout])).toBeNull()
  })
})
