import type { Bus, BusListener, BusMessage } from '../../server/src/kernel/bus'

/** Servers whose buses share one `listeners` set hear each other. */
export function createMemoryBus(listeners = new Set<BusListener>()): Bus {
  let ownListener: BusListener
  return {
    async start(listener) {
      ownListener = listener
      listeners.add(listener)
    },
    publish(message) {
      const json = JSON.stringify(message)
      for (const listener of listeners) listener.onMessage(JSON.parse(json) as BusMessage)
    },
    async close() {
      listeners.delete(ownListener)
    },
  }
}
