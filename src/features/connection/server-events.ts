import { useEffect, useEffectEvent } from 'react'

import type { ServerEventName, ServerEvents } from '../../../core/contract'
import type { EventFrame } from '../../../core/contract/wire'
import type { Unsubscribe } from '../../native/ports'

const frameListeners = new Set<(frame: EventFrame) => void>()

export function dispatchServerEvent(frame: EventFrame): void {
  for (const listener of [...frameListeners]) listener(frame)
}

/** The subscription lasts across reconnections and sessions. */
export function onServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (data: ServerEvents[Name]) => void,
): Unsubscribe {
  const handleFrame = ({ event, data }: EventFrame): void => {
    if (event === name) listener(data as ServerEvents[Name])
  }
  frameListeners.add(handleFrame)
  return () => void frameListeners.delete(handleFrame)
}

export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (data: ServerEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent(listener)
  useEffect(() => onServerEvent(name, (data) => handleEvent(data)), [name])
}
