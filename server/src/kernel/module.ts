import type { InputOf, Operation, OutputOf, Route } from '../../../core/contract/define'
import type { Account } from '../../../core/contract/hunter'
import type { AppNotification } from '../../../core/contract/notification'
import type { ErasureRow } from '../accounts/tables'
import type { Connection } from '../realtime/connection'
import type { Context } from './context'

export interface PublicRequest<Input> {
  input: Input
  /** An IPv4 address, or the /64 network of an IPv6 one. */
  clientAddress: string
}

export interface HunterRequest<Input> extends PublicRequest<Input> {
  /** The caller, read without a lock when the request arrived. */
  hunter: Account
  sessionId: string
}

export interface SocketRequest<Input> {
  input: Input
  connection: Connection
}

type Awaitable<Value> = Value | Promise<Value>

type RouteHandler<Definition extends Route> = (
  request: NonNullable<Definition['access']> extends 'public'
    ? PublicRequest<InputOf<Definition>>
    : HunterRequest<InputOf<Definition>>,
) => Awaitable<OutputOf<Definition>>

type ClientEventHandlers<Events extends Record<string, Operation>> = {
  [Name in keyof Events]: (
    request: SocketRequest<InputOf<Events[Name]>>,
  ) => Awaitable<OutputOf<Events[Name]>>
}

export interface ModuleHooks {
  /** Runs before the socket's `auth` is acknowledged. */
  onConnect?(connection: Connection): Awaitable<void>
  onDisconnect?(connection: Connection): Awaitable<void>
  /** Bus messages may have been lost: discard or reload whatever this process caches. */
  onBusGap?(): Awaitable<void>
  /** Acts on deadlines. Every process calls it about once a second, so it must be safe to race. */
  sweep?: () => Promise<void>
  /** Deletes expired rows. Every process calls it about once a minute. */
  purge?: () => Promise<void>
  /** Runs in the transaction that deletes the account, before the hunter's row goes. */
  deleteAccount?(tx: Context, hunter: Account, options: { eraseMessages: boolean }): Promise<void>
  /** Erases a bounded part of a deleted account's rows. It is called again while any area has more. */
  eraseBatch?(tx: Context, erasure: ErasureRow): Promise<{ hasMore: boolean }>
  /** This area's sections of the hunter's data export. */
  exportData?(hunter: Account): Promise<Record<string, unknown>>
  /** Delivers a notification raised by `Context.notify`, after its transaction has committed. */
  notify?(userId: string, notification: AppNotification): Promise<void>
  /** Stops the module's own timers and awaits its work in progress. */
  close?(): Awaitable<void>
}

/** One area of the server: a handler for each route and client event of its contract, and hooks. */
export type ServerModule<
  Routes extends Record<string, Route>,
  Events extends Record<string, Operation> = never,
> = ModuleHooks & {
  routes: { [Name in keyof Routes]: RouteHandler<Routes[Name]> }
} & ([Events] extends [never] ? unknown : { clientEvents: ClientEventHandlers<Events> })

/** A module as the dispatchers see it, with its input types erased. */
export interface AnyModule extends ModuleHooks {
  routes: Record<string, (request: never) => unknown>
  clientEvents?: Record<string, (request: never) => unknown>
}

/** Calls one hook on every module at once, and waits for them all. */
export async function callHooks(
  modules: readonly ModuleHooks[],
  callHook: (module: ModuleHooks) => Awaitable<void>,
): Promise<void> {
  await Promise.all(modules.map(async (module) => callHook(module)))
}
