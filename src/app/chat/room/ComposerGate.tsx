import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import Ban from 'lucide-react-native/icons/ban'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactNode } from 'react'

import { isPublicRoom, parseRoomId } from '../../../../core/chat/room-id'
import type { RoomDetails } from '../../../../core/contract/chat'
import type { Account } from '../../../../core/contract/hunter'
import { Notice } from '../../../components/molecules'
import { CHAT_ERROR_MESSAGES } from '../../../features/chat/error-messages'
import { showErrorToast } from '../../../features/connection'
import { useServerTime } from '../../../features/connection/use-server-time'
import { unblockHunter } from '../../../features/social/relation-actions'

const MUTE_CHECK_INTERVAL_MS = 5_000

interface ComposerGateProps {
  room: RoomDetails | null
  account: Account
  children: ReactNode
}

/** Shows `children`, or the reason that the hunter cannot write here. */
export function ComposerGate({ room, account, children }: ComposerGateProps): ReactNode {
  const now = useServerTime(MUTE_CHECK_INTERVAL_MS)
  if (!room) return children
  const isPublic = isPublicRoom(room.id)
  const { mutedUntil } = isPublic ? account : room
  const { peer } = room

  if (mutedUntil !== null && mutedUntil > now) {
    const scope = isPublic ? 'A moderator muted you in public rooms' : 'An officer muted you here'
    return (
      <Notice
        tone="highlight"
        icon={VolumeX}
        message={`${scope}. You can write again in ${formatDistanceStrict(mutedUntil, now)}.`}
      />
    )
  }
  if (peer && room.isPeerBlocked) {
    return (
      <Notice
        icon={Ban}
        message={`You blocked ${peer.displayName}.`}
        action={{ label: 'Unblock', onPress: () => void unblockHunter(peer).catch(showErrorToast) }}
      />
    )
  }
  if (!peer && parseRoomId(room.id)?.kind === 'dm')
    return <Notice message={CHAT_ERROR_MESSAGES.recipient_deleted} />
  return children
}
