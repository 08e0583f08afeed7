import { Client } from 'pg'

import { expectRefusal, listIds } from '../../../../test/server/assertions'
import { createTestDatabase } from '../../../../test/server/database'
import { createParty, createPostInput, createTicketInput } from '../../../../test/server/parties'
import { spawnServerProcess } from '../../../../test/server/server-process'
import { createTestHunter } from '../../../../test/server/test-hunter'
import { waitUntil } from '../../../../test/server/wait-until'
import { connectDatabase } from '../../database/connect'
import { createPostgresStorage } from '../../database/postgres-storage'
import { getParty, getTicket } from './support'

const RACE_ROUND_COUNT = 8

describe('two server processes on one PostgreSQL database', () => {
  let database
  let storage
  let processes = []

  /** Hunters who alternate between the processes. `otherDevice` talks to the other one. */
  function createHunters(count) {
    return Promise.all(
      Array.from({ length: count }, async (_, index) => {
        const hunter = await createTestHunter(
          { stores: storage.stores, clock: Date },
          processes[index % 2],
        )
        return { ...hunter, otherDevice: hunter.via(processes[(index + 1) % 2]) }
      }),
    )
  }

  async function startSearches(hunters) {
    const tickets = []
    for (const hunter of hunters)
      tickets.push(await hunter.call('startSearch', createTicketInput()))
    return tickets
  }

  const clearHunts = () => database.query('delete from match_tickets; delete from parties')
  const listErrorCodes = (results) => results.flatMap(({ reason }) => reason?.code ?? [])

  beforeAll(async () => {
    database = await createTestDatabase()
    storage = createPostgresStorage(connectDatabase(database.url, 2))
    processes = await Promise.all(
      [0, 1].map(() => spawnServerProcess(database.url, { DATABASE_POOL_SIZE: '4' })),
    )
  })
  afterEach(clearHunts)
  afterAll(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')))
    await storage.close()
    await database.drop()
  })

  it('gives one ticket for a double tap', async () => {
    const [hunter] = await createHunters(1)
    const input = createTicketInput()

    const [first, second] = await Promise.all(
      [hunter, hunter.otherDevice].map((device) => device.call('startSearch', input)),
    )

    expect(second).toEqual(first)
    expect(await database.query('select id from match_tickets')).toEqual([{ id: input.ticketId }])
  })

  it('gives one ticket for two devices', async () => {
    const [hunter] = await createHunters(1)

    const [first, second] = await Promise.all(
      [hunter, hunter.otherDevice].map((device) => device.call('startSearch', createTicketInput())),
    )

    expect(second).toEqual(first)
    expect(await database.query(`select id from match_tickets where state = 'searching'`)).toEqual([
      { id: first.id },
    ])
  })

  it('does not revive a canceled search when either device replays its request', async () => {
    const [hunter] = await createHunters(1)
    const inputs = [createTicketInput(), createTicketInput()]
    for (const input of inputs) await hunter.call('startSearch', input)
    await hunter.call('cancelSearch', { ticketId: inputs[0].ticketId })

    for (const input of inputs) {
      expect((await hunter.otherDevice.call('startSearch', input)).state).toBe('canceled')
    }
    expect((await getTicket(hunter)).state).toBe('canceled')
  })

  it('gives one outcome when a cancel races a match, and the others keep their position', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const [canceler, second, third, last] = await createHunters(4)
      const tickets = await startSearches([canceler, second, third])

      const [outcome] = await Promise.all([
        canceler.call('cancelSearch', { ticketId: tickets[0].id }),
        last.call('startSearch', createTicketInput()),
      ])

      const otherTickets = await Promise.all([second, third].map(getTicket))
      const party = await getParty(canceler)
      if (outcome.state === 'canceled') {
        expect(party).toBeNull()
        expect(otherTickets).toEqual(tickets.slice(1))
      } else {
        expect(outcome).toMatchObject({ state: 'matched', partyId: party.id })
        expect(party.members).toHaveLength(4)
      }
      await clearHunts()
    }
  })

  it('cancels the ticket of a hunter who posts', async () => {
    const [hunter] = await createHunters(1)
    await startSearches([hunter])

    await hunter.otherDevice.call('createPost', createPostInput())

    const rows = await database.query(
      'select state, ticket.xmin = member.xmin as same_transaction from match_tickets ticket join party_members member using (user_id)',
    )
    expect(rows).toEqual([{ state: 'canceled', same_transaction: true }])
  })

  it('cancels the ticket of a hunter who joins', async () => {
    const [hunter, leader] = await createHunters(2)
    const { post } = await createParty([leader])
    await startSearches([hunter])

    await hunter.otherDevice.call('joinPost', { id: post.id })

    expect((await getTicket(hunter)).state).toBe('canceled')
  })

  it('keeps the ticket of a hunter whose join is refused', async () => {
    const [hunter, leader] = await createHunters(2)
    const { post } = await createParty([leader], { rankMin: 100 })
    const [ticket] = await startSearches([hunter])

    await expectRefusal(hunter.otherDevice.call('joinPost', { id: post.id }), 'rank_out_of_range')

    expect(await getTicket(hunter)).toEqual(ticket)
  })

  it('matches tickets made four minutes apart', async () => {
    const [early, late] = await createHunters(2)
    const socket = await early.connect()
    await startSearches([early])
    await database.query('update match_tickets set created_at = created_at - 240000')

    const [ticket] = await startSearches([late])

    const party = await socket.waitFor('party.update')
    expect(party.id).toBe(ticket.partyId)
    expect(listIds(party.members)).toEqual([early.id, late.id])
  })

  it('seats a hunter once when a match races two joins', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const [hunter, second, third, last, ...leaders] = await createHunters(6)
      const posted = await Promise.all(leaders.map((leader) => createParty([leader])))
      await startSearches([hunter, second, third])

      const [, ...joins] = await Promise.allSettled([
        last.call('startSearch', createTicketInput()),
        hunter.call('joinPost', { id: posted[0].post.id }),
        hunter.otherDevice.call('joinPost', { id: posted[1].post.id }),
      ])

      const { ticket, party } = await hunter.call('getHuntState')
      const grantedPartyIds = [ticket.partyId, ...joins.map(({ value }) => value?.id)].filter(
        Boolean,
      )
      expect(grantedPartyIds).toEqual([party.id])
      expect(new Set(listErrorCodes(joins))).toEqual(new Set(['already_in_party']))
      await clearHunts()
    }
  })

  it('never leaves a hunter both searching and seated when a search races a join', async () => {
    for (let round = 0; round < RACE_ROUND_COUNT; round++) {
      const [hunter, leader] = await createHunters(2)
      const { post } = await createParty([leader])

      await Promise.allSettled([
        hunter.call('startSearch', createTicketInput()),
        hunter.otherDevice.call('joinPost', { id: post.id }),
      ])

      const { ticket, party } = await hunter.call('getHuntState')
      expect(party.id).toBe(post.partyId)
      expect(ticket?.state).not.toBe('searching')
    }
  })

  it('gives the last seat to one of fifty hunters and refuses the other 49 as full', async () => {
    const party = await createParty(await createHunters(3))
    const joiners = await createHunters(50)

    const results = await Promise.allSettled(
      joiners.map((joiner) => joiner.call('joinPost', { id: party.post.id })),
    )

    expect(listErrorCodes(results)).toEqual(Array(49).fill('party_full'))
    expect((await storage.stores.parties.find(party.id)).members).toHaveLength(4)
  })

  it.each([
    ['a fifth seat', 'update party_members set seat_index = 4', 'party_members_seat_index_check'],
    [
      'a second party for a hunter',
      'insert into party_members table party_members',
      'party_members_pkey',
    ],
    ['a leader who is not a member', 'delete from party_members', 'leader_is_member'],
    [
      'a second running ticket',
      `update match_tickets set state = 'searching'`,
      'match_tickets_user_id_idx',
    ],
  ])('has a database constraint against %s', async (_title, statement, constraint) => {
    const [leader, searcher] = await createHunters(2)
    await createParty([leader])
    await startSearches([searcher, searcher])

    await expect(database.query(statement)).rejects.toMatchObject({ constraint })
  })

  // Last, because it kills one of the two processes.
  it('strands no one when a process is killed in the middle of a match', async () => {
    const [remainingProcess, killedProcess] = processes
    const [last, ...waiting] = (await createHunters(4)).map((hunter) =>
      hunter.via(remainingProcess),
    )
    await startSearches(waiting)
    // Locking a waiting ticket stalls the match after it has written the party and its members.
    const blocker = new Client({ connectionString: database.url })
    await blocker.connect()
    await blocker.query('begin; select from match_tickets for update')
    const input = createTicketInput()
    const lostRequest = last
      .via(killedProcess)
      .call('startSearch', input)
      .catch((error) => error)
    await waitUntil(
      async () =>
        (
          await database.query(
            `select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'`,
          )
        ).length,
      'the match to stall',
    )

    await killedProcess.stop('SIGKILL')
    await blocker.end()

    expect(await lostRequest).toMatchObject({ code: 'ECONNRESET' })
    const { partyId } = await last.call('startSearch', input)
    for (const hunter of waiting) expect((await getParty(hunter)).id).toBe(partyId)
    expect(await database.query('select id from parties')).toEqual([{ id: partyId }])
  })
})
