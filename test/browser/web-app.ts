import fastifyStatic from '@fastify/static'
import Fastify from 'fastify'
import { execSync } from 'node:child_process'
import { join } from 'node:path'

const PROJECT_DIRECTORY = join(__dirname, '../..')

/** Exports the dev entry as an optimized web build and serves it on a free loopback port. */
export async function serveWebApp(): Promise<{ url: string; close: () => Promise<void> }> {
  execSync('npm run -s export:web', {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const server = Fastify({ forceCloseConnections: true })
  await server.register(fastifyStatic, { root: join(PROJECT_DIRECTORY, 'dev/dist') })
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'))
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() }
}
