import type { ClientEventInput, ClientEventName, ClientEventOutput } from '../../core/contract'
import type { EventFrame } from '../../core/contract/wire'

export interface SocketListener {
  onOpen(): void
  onEvent(frame: EventFrame): void
  /** Called once, however the socket ends, unless `SocketConnection.close` ended it. */
  onClose(): void
}

export interface SocketConnection {
  /** Resolves with the server's acknowledgment, or rejects with an `ApiError`. */
  request<Name extends ClientEventName>(
    event: Name,
    data: ClientEventInput<Name>,
  ): Promise<ClientEventOutput<Name>>
  close(): void
}

/** Opens one socket at a time. Authentication and reconnection are the caller's. */
export interface SocketClient {
  connect(listener: SocketListener): SocketConnection
}
