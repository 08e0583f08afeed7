import Lock from 'lucide-react-native/icons/lock'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'

import { hasErrorCode } from '../../../../core/contract/errors'
import { EmptyView, ErrorView, LoadingView } from '../../../components/molecules'
import { describeError, useConnectionStore } from '../../../features/connection'

interface RoomPlaceholderProps {
  error: Error | null
  onRetry: () => void
}

export function isRoomRefused(error: Error | null): boolean {
  return hasErrorCode(error, 'not_room_member', 'invalid_request')
}

/** Rendered instead of the messages until they have loaded. */
export function RoomPlaceholder({ error, onRetry }: RoomPlaceholderProps): ReactElement {
  const status = useConnectionStore((state) => state.status)
  if (isRoomRefused(error)) {
    return <EmptyView icon={Lock} title="Members only" hint="You aren’t a member of this room." />
  }
  if (status === 'offline') {
    return (
      <EmptyView
        icon={WifiOff}
        title="No connection"
        hint="Messages will load as soon as you are back online."
      />
    )
  }
  if (!error || status === 'connecting') return <LoadingView message="Loading messages" />
  return (
    <ErrorView title="Couldn’t load messages" message={describeError(error)} onRetry={onRetry} />
  )
}
