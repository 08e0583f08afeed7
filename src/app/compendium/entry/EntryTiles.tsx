import Crosshair from 'lucide-react-native/icons/crosshair'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ElementMark, getElementColor } from '../../../components/art'
import { Icon } from '../../../components/atoms'
import { StatTile } from '../../../components/molecules'
import type { Tile } from '../../../features/compendium/model'
import { useTheme } from '../../../theme'

const MARK_SIZE = 18

function EntryTile({ mark, ...tile }: Tile): ReactElement {
  const { mode } = useTheme()
  if (!mark) return <StatTile {...tile} />
  if (mark === 'aim')
    return (
      <StatTile
        {...tile}
        tone="accent"
        leading={<Icon source={Crosshair} size={MARK_SIZE} tone="accent" />}
      />
    )
  return (
    <StatTile
      {...tile}
      color={getElementColor(mark, mode)}
      leading={<ElementMark element={mark} size={MARK_SIZE} />}
    />
  )
}

export function EntryTiles({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {tiles.map((tile) => (
        <EntryTile key={tile.label} {...tile} />
      ))}
    </View>
  )
}
