import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'

/** Forwards a loopback port to the database, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set()
  const server = createServer((socket) => {
    sockets.add(socket)
    pipeline(socket, connect(target), socket, () => sockets.delete(socket))
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()
  url.host = `127.0.0.1:${port}`

  return {
    url: url.href,
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      server.close()
      for (const socket of sockets) socket.destroy()
    },
  }
}
