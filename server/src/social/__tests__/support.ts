import { listIds } from '../../../../test/server/assertions'

export const listFriendIds = async (hunter) => listIds(await hunter.call('listFriends'))
export const listReceived = async (hunter) => (await hunter.call('listInvites')).received
export const listSent = async (hunter) => (await hunter.call('listInvites')).sent
export const getGuild = async (hunter) => (await hunter.call('getOwnGuild')).guild

/** Counts the outcomes of racing requests by error code, with 'ok' for a success. */
export async function countOutcomes(requests) {
  const counts = {}
  for (const { reason } of await Promise.allSettled(requests)) {
    const outcome = reason?.code ?? 'ok'
    counts[outcome] = (counts[outcome] ?? 0) + 1
  }
  return counts
}

/** Resolves once `socket` has received every event that was sent before the call. */
export async function flushEvents(backend, socket) {
  await backend.settle()
  await socket.request('ping')
}
