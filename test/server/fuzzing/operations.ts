import { clientEvents, routes } from '../../../core/contract'
import { buildHttpRequest } from '../../../core/contract/wire'
import { connectNodeSocket } from '../../../dev/client/node-socket'

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009

/** A path holds only well-formed text. */
function toPathParameter(value) {
  return (typeof value === 'string' ? value : String(JSON.stringify(value))).toWellFormed()
}

async function callRoute(backend, token, route, input) {
  const fields = Object.entries(input).map(([name, value]) => [
    name,
    route.path.includes(`:${name}`) ? toPathParameter(value) : value,
  ])
  const { body } = await backend.servers[0].http.inject({
    ...buildHttpRequest(route, Object.fromEntries(fields)),
    headers: { authorization: `Bearer ${token}` },
  })
  return JSON.parse(body || 'null')
}

async function sendEvent(backend, token, event, input) {
  const socket = await connectNodeSocket(backend.url, event === 'auth' ? undefined : token)
  const reply = await socket.request(event, input).catch((error) => ({ error: error.toBody() }))
  await socket.close()
  const isOversized = (await socket.closed) === MESSAGE_TOO_BIG_CLOSE_CODE
  return isOversized ? { error: { code: 'payload_too_large' } } : reply
}

/** Every route and client event. `send` resolves with the reply, or with `{ error }` for a refusal. */
export const OPERATIONS = [
  ...Object.entries(routes).map(([name, route]) => ({
    name,
    schema: route.schema,
    send: (backend, token, input) => callRoute(backend, token, route, input),
  })),
  ...Object.entries(clientEvents).map(([name, { schema }]) => ({
    name,
    schema,
    send: (backend, token, input) => sendEvent(backend, token, name, input),
  })),
]
