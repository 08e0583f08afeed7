import type { ViewToken } from '@shopify/flash-list'
import { useCallback, useState } from 'react'

import type { Message } from '../../../../core/contract/chat'
import type { TimelineRow } from '../../../features/chat/timeline-rows'

type ViewabilityListener = (change: { viewableItems: ViewToken<TimelineRow>[] }) => void

/** Returns the newest message from someone else that has been on screen, and the list's listener. */
export function useSeenMessage(
  rows: readonly TimelineRow[],
): [Message | null, ViewabilityListener] {
  // The list reports only changes of index, and a reloaded page puts new rows at the old ones.
  const [lastViewableIndex, setLastViewableIndex] = useState(-1)
  const [seenMessage, setSeenMessage] = useState<Message | null>(null)

  const message = rows.findLast((row, index) => index <= lastViewableIndex && !row.isOwn)?.message
  if (message && message.sequence > (seenMessage?.sequence ?? 0)) setSeenMessage(message)

  const recordViewableRows = useCallback<ViewabilityListener>(
    ({ viewableItems }) => setLastViewableIndex(viewableItems.at(-1)?.index ?? -1),
    [],
  )
  return [seenMessage, recordViewableRows]
}
