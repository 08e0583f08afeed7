import { Children, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Text, Touchable } from '../../../components/atoms'
import { CosmeticThumbnail, type CosmeticThumbnailProps } from './CosmeticThumbnail'

interface CosmeticTileProps extends CosmeticThumbnailProps {
  name: string
  role?: 'button' | 'radio'
  isSelected: boolean
  onPress: () => void
  /** The price or progress, under the name. */
  children?: ReactNode
}

export function CosmeticTile({
  name,
  role = 'button',
  isSelected,
  onPress,
  children,
  ...thumbnailProps
}: CosmeticTileProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      className={`grow overflow-hidden rounded-card border ${isSelected ? 'border-brand bg-brand-wash' : 'border-border bg-surface'}`}
    >
      <CosmeticThumbnail {...thumbnailProps} />
      <View className="grow justify-between gap-1 px-3 py-2.5">
        <Text variant="label" isFixedSize>
          {name}
        </Text>
        {children}
      </View>
    </Touchable>
  )
}

/** Two columns of tiles, equal in height within each row. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className="w-1/2 p-1.5">{child}</View>
      ))}
    </View>
  )
}
