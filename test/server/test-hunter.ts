import { randomUUID } from 'node:crypto'

import type { ServerEventName, ServerEvents } from '../../core/contract'
import type { Account } from '../../core/contract/hunter'
import type { EventFrame } from '../../core/contract/wire'
import { createApiCaller, type ApiCaller } from '../../dev/client/http-caller'
import { connectNodeSocket, type NodeSocket } from '../../dev/client/node-socket'
import { findOrCreateHunter, type NewHunter } from '../../server/src/accounts/hunters'
import { createSession } from '../../server/src/accounts/sessions'
import type { Context } from '../../server/src/kernel/context'
import { waitUntil } from './wait-until'

export interface TestSocket extends NodeSocket {
  /** Resolves with the oldest matching event that no earlier call returned, past or future. */
  waitFor<Name extends ServerEventName>(
    event: Name,
    predicate?: (data: ServerEvents[Name]) => boolean,
  ): Promise<ServerEvents[Name]>
  listReceived<Name extends ServerEventName>(event: Name): ServerEvents[Name][]
}

export interface TestHunter extends Account {
  token: string
  sessionId: string
  call: ApiCaller
  connect(): Promise<TestSocket>
  /** The same session, talking to another server. */
  via(server: { url: string }): TestHunter
}

export async function connectTestSocket(serverUrl: string, token?: string): Promise<TestSocket> {
  const frames: EventFrame[] = []
  const consumedFrames = new Set<EventFrame>()
  const listFrames = <Name extends ServerEventName>(event: Name) =>
    frames.filter((frame) => frame.event === event) as { event: Name; data: ServerEvents[Name] }[]

  return {
    ...(await connectNodeSocket(serverUrl, token, (frame) => frames.push(frame))),
    listReceived: (event) => listFrames(event).map((frame) => frame.data),
    async waitFor(event, predicate = () => true) {
      const match = await waitUntil(
        () =>
          listFrames(event).find((frame) => !consumedFrames.has(frame) && predicate(frame.data)),
        `a '${event}' event`,
      )
      consumedFrames.add(match)
      return match.data
    },
  }
}

let hunterCount = 0

/** Inserts a signed-in hunter: EU, HR 50, on PC with crossplay, unless `fields` says otherwise. */
export async function createTestHunter(
  context: Pick<Context, 'stores' | 'clock'>,
  server: { url: string },
  fields: Partial<NewHunter> = {},
): Promise<TestHunter> {
  const account = await findOrCreateHunter(context, {
    email: `${randomUUID()}@example.test`,
    displayName: `Hunter ${++hunterCount}`,
    region: 'EU',
    hunterRank: 50,
    platform: 'pc',
    mainWeapon: 'hammer',
    ...fields,
  })
  const session = await createSession(context, account.id)
  const via = ({ url }: { url: string }): TestHunter => ({
    ...account,
    ...session,
    call: createApiCaller(url, session.token),
    connect: () => connectTestSocket(url, session.token),
    via,
  })
  return via(server)
}
