import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useLayoutEffect, useState, type ReactElement, type Ref } from 'react'

import { Retained } from '../../atoms'
import { ListCell } from './ListCell'

/** How far past the viewport rows are kept mounted. */
export const DRAW_DISTANCE_DP = 250

/**
 * FlashList resizes its layout table while it renders, and throws if React then abandons that
 * render. A new length therefore waits for the blocking render that follows a commit.
 */
function useIsLengthCommitted(length: number | undefined): boolean {
  const [committedLength, setCommittedLength] = useState(length)
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The second render is the purpose.
  useLayoutEffect(() => setCommittedLength(length), [length])
  return length === committedLength
}

/** A FlashList that takes no updates while its screen is covered. */
export function FocusAwareList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const isFocused = useIsFocused()
  const isLengthCommitted = useIsLengthCommitted(listProps.data?.length)
  return (
    <Retained isActive={isFocused && isLengthCommitted}>
      <FlashList CellRendererComponent={ListCell} drawDistance={DRAW_DISTANCE_DP} {...listProps} />
    </Retained>
  )
}
