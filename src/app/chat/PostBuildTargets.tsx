import { useMutation } from '@tanstack/react-query'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useState, type ReactElement } from 'react'

import type { RoomIdentity } from '../../../core/contract/chat'
import { Button, Icon, Spinner, Text } from '../../components/atoms'
import { Row, RowGroup, Section } from '../../components/molecules'
import { useIsSignedIn } from '../../features/account/session-store'
import { getRoomTitle } from '../../features/chat/format'
import { postBuild } from '../../features/chat/post'
import { usePostTargets } from '../../features/chat/use-post-targets'
import { showErrorToast, useIsOffline } from '../../features/connection'
import { showToast } from '../../features/feedback/toasts'
import { OfflineBanner } from '../account/OfflineBanner'
import { RoomAvatar } from './RoomAvatar'

const FIRST_TARGET_COUNT = 4
const MORE_TARGET_COUNT = 20

interface PostBuildTargetsProps {
  buildCode: string
  /** Resolves with the build's image in base64. */
  capturePng: () => Promise<string>
  onPosted: () => void
}

function TargetList({ buildCode, capturePng, onPosted }: PostBuildTargetsProps): ReactElement {
  const rooms = usePostTargets()
  const [shownCount, setShownCount] = useState(FIRST_TARGET_COUNT)
  const post = useMutation({
    mutationFn: async (room: RoomIdentity) => postBuild(room.id, buildCode, await capturePng()),
    onError: showErrorToast,
    onSuccess(_result, room) {
      showToast({ tone: 'success', message: `Build sent to ${getRoomTitle(room.id, room)}` })
      onPosted()
    },
  })

  if (rooms.length === 0) {
    return (
      <Text tone="muted">
        Join a party or add a friend, and you can send them this build from here.
      </Text>
    )
  }
  return (
    <>
      <RowGroup>
        {rooms.slice(0, shownCount).map((room) => (
          <Row
            key={room.id}
            title={getRoomTitle(room.id, room)}
            accessibilityLabel={`Send to ${getRoomTitle(room.id, room)}`}
            leading={<RoomAvatar room={room} />}
            trailing={
              post.isPending && post.variables.id === room.id ? (
                <Spinner />
              ) : (
                <Icon source={SendHorizontal} tone="brand" />
              )
            }
            onPress={() => {
              if (!post.isPending) post.mutate(room)
            }}
          />
        ))}
      </RowGroup>
      {rooms.length > shownCount && (
        <Button
          label="Show more"
          variant="plain"
          size="compact"
          onPress={() => setShownCount(shownCount + MORE_TARGET_COUNT)}
        />
      )}
    </>
  )
}

/** The share sheet's list of chats. Renders nothing for a guest. */
export function PostBuildTargets(props: PostBuildTargetsProps): ReactElement | null {
  const isSignedIn = useIsSignedIn()
  const isOffline = useIsOffline()
  if (!isSignedIn) return null
  return (
    <Section title="Send to a chat">
      {isOffline ? <OfflineBanner /> : <TargetList {...props} />}
    </Section>
  )
}
