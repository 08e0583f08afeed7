import { useIsFocused } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { parseRoomId } from '../../../../core/chat/room-id'
import type { RoomDetails } from '../../../../core/contract/chat'
import { Button } from '../../../components/atoms'
import { FocusAwareList } from '../../../components/molecules'
import { MAX_TIMELINE_LENGTH, trimTimeline } from '../../../features/chat/timeline'
import { loadOlderMessages, updateTimeline } from '../../../features/chat/timeline-query'
import type { TimelineRow } from '../../../features/chat/timeline-rows'
import { useReadMarker } from '../../../features/chat/use-read-marker'
import { JumpToNewest } from './JumpToNewest'
import { MessageRow, type MessageHandlers } from './MessageRow'
import { useFollowNewest } from './use-follow-newest'
import { useSeenMessage } from './use-seen-message'

const ANCHORED = { startRenderingFromBottom: true }
/** Anchoring's own scroll corrections would fight with following the end. */
const UNANCHORED = { ...ANCHORED, disabled: true }
const VIEWABILITY = { viewAreaCoveragePercentThreshold: 20, minimumViewTime: 0 }

interface MessageListProps extends MessageHandlers {
  room: RoomDetails
  rows: TimelineRow[]
  hasOlder: boolean
  startsAtUnread: boolean
  canWrite: boolean
}

function getRowType({ message, isOwn, isGroupStart }: TimelineRow): string {
  return message.buildCode ? 'build' : `${message.kind}-${isOwn}-${isGroupStart}`
}

function findUnreadIndex(rows: readonly TimelineRow[]): number | undefined {
  const index = rows.findIndex((row) => row.isFirstUnread)
  return index === -1 ? undefined : index
}

export function MessageList({
  room,
  rows,
  hasOlder,
  startsAtUnread,
  canWrite,
  ...handlers
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null)
  const [initialIndex] = useState(() => (startsAtUnread ? findUnreadIndex(rows) : undefined))
  const { isFollowing, jumpToNewest, listProps } = useFollowNewest(
    listRef,
    initialIndex === undefined,
  )
  const [seenMessage, recordViewableRows] = useSeenMessage(rows)
  const olderPage = useMutation({ mutationFn: () => loadOlderMessages(room.id) })
  useReadMarker(room, seenMessage, useIsFocused())

  const lastQueuedAt = rows.at(-1)?.outboxEntry?.queuedAt
  useEffect(() => {
    if (lastQueuedAt) jumpToNewest()
  }, [lastQueuedAt, jumpToNewest])

  const shouldTrim = isFollowing && rows.length > MAX_TIMELINE_LENGTH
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
      <FocusAwareList
        ref={listRef}
        testID="message-list"
        data={rows}
        initialScrollIndex={initialIndex}
        keyExtractor={(row) => row.message.id}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <MessageRow {...item} {...handlers} isDirect={isDirect} canWrite={canWrite} />
        )}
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
        maintainVisibleContentPosition={isFollowing ? UNANCHORED : ANCHORED}
        onStartReached={loadOlder}
        onStartReachedThreshold={1}
        {...listProps}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={recordViewableRows}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isFollowing && (
        <JumpToNewest
          unseenCount={
            rows.filter((row) => !row.isOwn && row.message.sequence > seenSequence).length
          }
          onPress={jumpToNewest}
        />
      )}
    </View>
  )
}
