import type { ReactElement } from 'react'
import { Pressable } from 'react-native'

/** Dims the page behind a sheet or dialog. Screen readers use the modal's own close control. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress()}
      className="absolute inset-0 bg-scrim"
    />
  )
}
