import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { useBottomInset } from '../../components/templates'
import { useSessionStore } from '../../features/account/session-store'
import { useOutboxStore } from '../../features/chat/outbox'
import { createUnloadedRoom, EMPTY_TIMELINE } from '../../features/chat/timeline'
import { useTimeline } from '../../features/chat/timeline-query'
import { findWriteRestriction } from '../../features/chat/write-restriction'
import { useServerTime } from '../../features/connection/use-server-time'
import { Conversation } from './room/Conversation'
import { Composer } from './room/Composer'
import { RestrictionNotice } from './room/RestrictionNotice'
import { isRoomRefused, RoomPlaceholder } from './room/RoomPlaceholder'

const KEYBOARD_GAP = 8
const MUTE_CHECK_INTERVAL_MS = 5_000

/** A room's messages and composer. It fills its parent, which must reach the screen's bottom edge. */
export function RoomView({ roomId }: { roomId: string }): ReactElement | null {
  const account = useSessionStore((state) => state.account)
  const bottomInset = useBottomInset()
  const { data, error, refetch } = useTimeline(roomId)
  const now = useServerTime(MUTE_CHECK_INTERVAL_MS)
  const hasUnsent = useOutboxStore(({ entries }) =>
    entries.some(({ message }) => message.roomId === roomId),
  )
  // KeyboardAvoidingView misreads its position when the party's overview collapses mid-animation.
  const { height: keyboardTranslateY } = useReanimatedKeyboardAnimation()
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, KEYBOARD_GAP - bottomInset - keyboardTranslateY.get()),
  }))
  if (!account) return null

  const isRefused = isRoomRefused(error)
  const { room, ...timeline } = data && !isRefused ? data : EMPTY_TIMELINE
  const restriction = room && findWriteRestriction(room, account, now)
  return (
    <View className="flex-1 overflow-hidden border-t border-raised">
      <Animated.View testID="room" style={[{ flex: 1 }, keyboardStyle]}>
        {room || hasUnsent ? (
          <Conversation
            key={room?.id}
            room={room ?? createUnloadedRoom(roomId)}
            {...timeline}
            account={account}
            canWrite={!isRefused && !restriction}
          />
        ) : (
          <View className="flex-1 justify-center overflow-hidden">
            <RoomPlaceholder error={error} onRetry={() => void refetch()} />
          </View>
        )}
        {!isRefused && (
          <View
            className="border-t border-raised bg-page px-4 pt-2"
            style={{ paddingBottom: bottomInset }}
          >
            {restriction ? (
              <RestrictionNotice restriction={restriction} />
            ) : (
              <Composer roomId={roomId} />
            )}
          </View>
        )}
      </Animated.View>
    </View>
  )
}
