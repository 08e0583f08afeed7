import { useIsFocused } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View, type NativeScrollEvent } from 'react-native'

import { isPublicRoom, parseRoomId } from '../../../../core/chat/room-id'
import type { RoomDetails } from '../../../../core/contract/chat'
import { Button } from '../../../components/atoms'
import { MAX_TIMELINE_LENGTH, trimTimeline } from '../../../features/chat/timeline'
import { loadOlderMessages, updateTimeline } from '../../../features/chat/timeline-query'
import type { TimelineRow } from '../../../features/chat/timeline-rows'
import { useReadMarker } from '../../../features/chat/use-read-marker'
import { JumpToNewest } from './JumpToNewest'
import { MessageRow, type MessageHandlers } from './MessageRow'
import { useSeenMessage } from './use-seen-message'

/** Within this fraction of the list's height from its end, new messages scroll into view. */
const END_THRESHOLD = 0.2
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  // An animation falls behind in a busy room, and the list then stops following.
  animateAutoScrollToBottom: false,
}
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 0 }

interface MessageListProps extends MessageHandlers {
  room: RoomDetails
  rows: TimelineRow[]
  hasOlder: boolean
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + END_THRESHOLD)
}

function getRowType({ message, isOwn, isGroupStart }: TimelineRow): string {
  return message.buildCode ? 'build' : `${message.kind}-${isOwn}-${isGroupStart}`
}

/** A private room opens where the hunter stopped reading, and a public one at its newest message. */
function findInitialIndex(roomId: string, rows: readonly TimelineRow[]): number | undefined {
  const index = rows.findIndex((row) => row.isFirstUnread)
  return index === -1 || isPublicRoom(roomId) ? undefined : index
}

export function MessageList({ room, rows, hasOlder, ...handlers }: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null)
  const [initialIndex] = useState(() => findInitialIndex(room.id, rows))
  const [isAtEnd, setIsAtEnd] = useState(true)
  const [seenMessage, recordViewableRows] = useSeenMessage(rows)
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(room.id) })
  useReadMarker(room, seenMessage, useIsFocused())

  const lastQueuedAt = rows.at(-1)?.outboxEntry?.queuedAt
  useEffect(() => {
    if (lastQueuedAt) listRef.current?.scrollToEnd({ animated: false })
  }, [lastQueuedAt])

  const shouldTrim = isAtEnd && rows.length > MAX_TIMELINE_LENGTH
  useEffect(() => {
    if (shouldTrim) updateTimeline(room.id, trimTimeline)
  }, [shouldTrim, room.id])

  function loadOlder(): void {
    if (hasOlder && !olderPage.isPending) olderPage.mutate()
  }

  const isDirect = parseRoomId(room.id)?.kind === 'dm'
  const seenSequence = seenMessage?.sequence ?? room.readSequence ?? 0
  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        initialScrollIndex={initialIndex}
        keyExtractor={(row) => row.message.id}
        getItemType={getRowType}
        renderItem={({ item }) => <MessageRow {...item} {...handlers} isDirect={isDirect} />}
        ListHeaderComponent={
          <View className="h-11 items-center">
            {hasOlder && (
              <Button
                label="Earlier messages"
                variant="plain"
                size="compact"
                isBusy={olderPage.isPending}
                onPress={loadOlder}
              />
            )}
          </View>
        }
        ListFooterComponent={<View className="h-3" />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={recordViewableRows}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <JumpToNewest
          unseenCount={
            rows.filter((row) => !row.isOwn && row.message.sequence > seenSequence).length
          }
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
    </View>
  )
}
