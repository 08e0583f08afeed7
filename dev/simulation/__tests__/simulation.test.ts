import { randomUUID } from 'node:crypto'

import { getPartyRoomId } from '../../../core/chat/room-id'
import { startBackend } from '../../../test/server/backend'
import { createParty, createTicketInput } from '../../../test/server/parties'
import { waitUntil } from '../../../test/server/wait-until'
import { startSimulation } from '..'
import { isSimulated } from '../names'

describe('simulated hunters', () => {
  let backend, stopSimulation, hunter, socket

  beforeEach(async () => {
    backend = await startBackend({ clock: Date })
    stopSimulation = await startSimulation(backend, 1)
    hunter = await backend.createHunter()
    socket = await hunter.connect()
  })
  afterEach(async () => {
    await stopSimulation()
    await backend.close()
  })

  async function postAndWaitForJoin() {
    await createParty([hunter])
    return socket.waitFor('party.update', (party) => party.members.length === 2)
  }

  it('fill the party of a hunter who searches alone, at any rank and in any region', async () => {
    await hunter.call(
      'startSearch',
      createTicketInput({ questId: null, hunterRank: 3, region: 'OCE' }),
    )
    await backend.advanceTime(5_000)

    const party = await waitUntil(async () => {
      await backend.advanceTime(0)
      return socket.listReceived('party.update').find(({ members }) => members.length === 4)
    })

    expect(party.members.filter(isSimulated)).toHaveLength(3)
  })

  it('answer in the party chat', async () => {
    const roomId = getPartyRoomId((await postAndWaitForJoin()).id)

    await socket.request('send', { clientId: randomUUID(), roomId, body: 'Hello' })

    const reply = await socket.waitFor(
      'message',
      ({ kind, sender }) => kind === 'text' && sender.id !== hunter.id,
    )
    expect(isSimulated(reply.sender)).toBe(true)
  })

  it('vote yes', async () => {
    const { id: partyId } = await postAndWaitForJoin()

    await hunter.call('startVote', { partyId, requestId: randomUUID(), question: 'Ready?' })

    const { vote, members } = await socket.waitFor(
      'vote.update',
      (party) => party.vote.yes.length > 0,
    )
    expect(vote.yes).toEqual([members[1].id])
  })
})
