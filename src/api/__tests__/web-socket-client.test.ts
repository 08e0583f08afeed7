import { once } from 'node:events'
import { WebSocket, WebSocketServer } from 'ws'

import { createWebSocketClient } from '../web-socket-client'

// Node 20 has no global WebSocket.
globalThis.WebSocket = WebSocket

describe('the WebSocket client', () => {
  let server, connection, listener

  async function connect(answer, timeoutMs) {
    server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
    server.on('connection', (socket) =>
      socket.on('message', (bytes) => answer(socket, JSON.parse(bytes))),
    )
    await once(server, 'listening')
    await new Promise((onOpen) => {
      listener = { onOpen, onEvent: jest.fn(), onClose: jest.fn() }
      connection = createWebSocketClient(
        `http://127.0.0.1:${server.address().port}`,
        timeoutMs,
      ).connect(listener)
    })
  }
  afterEach(() => {
    connection.close()
    server.close()
  })

  it('matches replies to requests by id', async () => {
    await connect((socket, { id, data }) =>
      setTimeout(() => socket.send(JSON.stringify({ id, data })), data.delayMs),
    )
    const inputs = [{ delayMs: 20 }, { delayMs: 0 }]
    expect(await Promise.all(inputs.map((input) => connection.request('ping', input)))).toEqual(
      inputs,
    )
  })

  it.each([
    ['closes the socket', (socket) => socket.close()],
    ['never replies', () => {}],
  ])('fails the request and reports one close when the server %s', async (_description, answer) => {
    await connect(answer, 1_000)
    await expect(connection.request('ping', {})).rejects.toMatchObject({ code: 'unavailable' })
    expect(listener.onClose).toHaveBeenCalledTimes(1)
  })
})
