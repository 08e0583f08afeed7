import { randomUUID } from 'node:crypto'

import { listDeliveredBodies, sendText } from '../../../../test/server/chat'
import { describeOnEachStore } from '../../../../test/server/suite'
import { createEvents } from '../../realtime/events'
import { publicMessageTopic } from '../public-feed'
import { appendMessage } from '../rooms'

describeOnEachStore(
  'sending messages',
  (backend) => {
    async function joinWorld(serverIndex = 0) {
      const socket = await (
        await backend.createHunter()
      )
        .via(backend.servers[serverIndex])
        .connect()
      await socket.request('join', { roomId: 'world' })
      return socket
    }

    it('delivers concurrent sends from two processes once each, in sequence', async () => {
      const sockets = await Promise.all(
        Array.from({ length: 12 }, (_, index) => joinWorld(index % 2)),
      )
      const sent = await Promise.all(
        sockets.map((socket, index) => sendText(socket, 'world', `Hello ${index}`)),
      )

      sent.sort((a, b) => a.sequence - b.sequence)
      expect(sent.map(({ sequence }) => sequence)).toEqual(sockets.map((_, index) => index + 1))
      for (const socket of sockets.slice(0, 2)) {
        expect(await listDeliveredBodies(backend, socket)).toEqual(sent.map(({ body }) => body))
      }
    })

    it('restores the order when the bus delivers a message late', async () => {
      const socket = await joinWorld()
      const delayed = await backend.context.transaction((tx) =>
        appendMessage({ ...tx, events: createEvents(() => {}) }, null, {
          id: randomUUID(),
          roomId: 'world',
          kind: 'text',
          body: 'First',
        }),
      )
      await sendText(socket, 'world', 'Second')
      backend.context.events.publish(publicMessageTopic, { message: delayed, blockerIds: [] })

      expect(await listDeliveredBodies(backend, socket)).toEqual(['First', 'Second'])
    })

    it('stores a send once when it is repeated on two processes', async () => {
      const [reader, sender] = [await joinWorld(), await backend.createHunter()]
      const sockets = await Promise.all(
        backend.servers.map((server) => sender.via(server).connect()),
      )
      const message = { clientId: randomUUID(), roomId: 'world', body: 'Once' }
      const [first, second] = await Promise.all(
        sockets.map((socket) => socket.request('send', message)),
      )

      expect(second).toEqual(first)
      expect(await listDeliveredBodies(backend, reader)).toEqual(['Once'])
    })

    it('spends no sequence and no rate limit on a late repeat', async () => {
      const socket = await joinWorld()
      const { id } = await sendText(socket, 'world', 'First')
      await backend.advanceTime(5_000)
      await socket.request('send', { clientId: id, roomId: 'world', body: 'First' })
      expect(await sendText(socket, 'world', 'Second')).toMatchObject({ sequence: 2 })
    })

    it('refuses the client id of another hunter’s message', async () => {
      const { id } = await sendText(await joinWorld(), 'world', 'Mine')
      const send = (await joinWorld()).request('send', {
        clientId: id,
        roomId: 'world',
        body: 'Yours',
      })
      await expect(send).rejects.toMatchObject({ code: 'invalid_request' })
    })

    it('stops delivering a public room after leave', async () => {
      const socket = await joinWorld()
      await socket.request('leave', { roomId: 'world' })
      await sendText(await joinWorld(), 'world', 'Anyone?')
      expect(await listDeliveredBodies(backend, socket)).toEqual([])
    })

    it('allows one message a second across processes and rooms', async () => {
      const sender = await backend.createHunter()
      await sendText(await sender.connect(), 'world', 'One')
      await backend.advanceTime(400)
      await expect(
        sendText(await sender.via(backend.servers[1]).connect(), 'EU', 'Two'),
      ).rejects.toMatchObject({
        code: 'rate_limited',
        details: { retryAfterMs: 600 },
      })
    })

    it('allows twenty messages a minute', async () => {
      const socket = await joinWorld()
      for (let index = 0; index < 20; index++) {
        await sendText(socket, 'world', 'Again')
        await backend.advanceTime(1_000)
      }
      await expect(sendText(socket, 'world', 'Again')).rejects.toMatchObject({
        code: 'rate_limited',
        details: { retryAfterMs: 40_000 },
      })
    })

    it('refuses empty, invisible and overlong bodies', async () => {
      const socket = await joinWorld()
      for (const body of ['', ' \n', '\u200b\u3164\u2800', 'a'.repeat(501), '🐉'.repeat(501)]) {
        await expect(sendText(socket, 'world', body)).rejects.toMatchObject({
          code: 'invalid_request',
        })
      }
    })

    it('counts an emoji or a kanji as one character', async () => {
      const body = '🐉狩'.repeat(250)
      expect(await sendText(await joinWorld(), 'world', body)).toMatchObject({ body })
    })

    it('refuses a slur in a public room', async () => {
      await expect(sendText(await joinWorld(), 'JP', 'you r3tard')).rejects.toMatchObject({
        code: 'text_not_allowed',
      })
    })

    it('shows other hunters no private field of the sender', async () => {
      const reader = await joinWorld(1)
      await sendText(await joinWorld(), 'world', 'Hello')
      const { sender } = await reader.waitFor('message')
      expect(Object.keys(sender).sort()).toEqual([
        'displayName',
        'equipped',
        'hunterId',
        'hunterRank',
        'id',
        'level',
        'mainWeapon',
      ])
    })
  },
  { serverCount: 2 },
)
