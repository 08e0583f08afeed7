import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { ResolvedSocket, Socket } from '../../../../core/builds'
import { SocketMark } from '../../../components/art'

interface SocketMarksProps {
  sockets: readonly (Socket & Partial<Pick<ResolvedSocket, 'decoration'>>)[]
}

export function SocketMarks({ sockets }: SocketMarksProps): ReactElement {
  return (
    <View className="flex-row gap-0.5">
      {sockets.map(({ type, size, decoration }, slot) => (
        <SocketMark
          key={slot}
          kind={type}
          size={size}
          color={decoration?.color}
          label={`Size ${size} ${type} slot`}
        />
      ))}
    </View>
  )
}
