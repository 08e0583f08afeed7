export interface BusMessage {
  topic: string
  payload: unknown
}

export interface BusListener {
  onMessage: (message: BusMessage) => void
  /** Messages from another process may have been lost. */
  onGap: () => void
  onError: (error: unknown) => void
}

/** Delivers each message, at most once, to every server process including its publisher. */
export interface Bus {
  start(listener: BusListener): Promise<void>
  publish(message: BusMessage): void
  close(): Promise<void>
}

/** A named kind of bus message. `payloadType` exists only at compile time. */
export interface Topic<Payload> {
  name: string
  payloadType?: Payload
}

export function defineTopic<Payload>(name: string): Topic<Payload> {
  return { name }
}
