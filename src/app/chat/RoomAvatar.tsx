import Flag from 'lucide-react-native/icons/flag'
import Swords from 'lucide-react-native/icons/swords'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { parseRoomId } from '../../../core/chat/room-id'
import type { RoomIdentity } from '../../../core/contract/chat'
import { Icon } from '../../components/atoms'
import { HunterAvatar } from '../card/HunterAvatar'

/** The picture of a direct, party or guild room. */
export function RoomAvatar({ room }: { room: RoomIdentity }): ReactElement {
  const kind = parseRoomId(room.id)?.kind
  if (kind === 'dm') return <HunterAvatar hunter={room.peer} />
  const isParty = kind === 'party'
  return (
    <View
      className={`size-10 items-center justify-center rounded-full ${isParty ? 'bg-highlight-wash' : 'bg-brand-wash'}`}
    >
      <Icon source={isParty ? Swords : Flag} tone={isParty ? 'highlight' : 'brand'} />
    </View>
  )
}
