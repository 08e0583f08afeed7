import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DecorationGlyph } from '../../../components/art'
import { Card, Text, type Tone } from '../../../components/atoms'
import {
  computeFigures,
  listSwapChanges,
  type LoadoutFigures,
} from '../../../features/builds/comparison'
import { useDamageSwitches } from '../../../features/builds/damage-switches-store'
import type { PickerOption } from '../../../features/builds/picker-options'
import { PieceGlyph } from '../parts/PieceGlyph'
import { SocketMarks } from '../parts/SocketMarks'

interface PickerOptionCardProps {
  option: PickerOption
  currentFigures: LoadoutFigures
  onPress: () => void
}

function Note({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <Text variant="caption" weight="semibold" tone={tone}>
      {label}
    </Text>
  )
}

export function PickerOptionCard({
  option,
  currentFigures,
  onPress,
}: PickerOptionCardProps): ReactElement {
  const switches = useDamageSwitches()
  const changes = listSwapChanges(currentFigures, computeFigures(option.equip(), switches))
  return (
    <Card
      padding="tile"
      isSelected={option.isEquipped}
      onPress={onPress}
      className="flex-row gap-2.5"
      testID="picker-option"
    >
      {option.glyph.kind === 'decoration' ? (
        <DecorationGlyph color={option.glyph.color} size={32} />
      ) : (
        <PieceGlyph
          {...option.glyph}
          rarity={option.rarity}
          isAppraised={option.rarity === null}
          size={32}
        />
      )}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {option.name}
          </Text>
          <SocketMarks sockets={option.sockets} />
        </View>
        <Text variant="caption" tone="muted">
          {option.describe() || 'No skills'}
        </Text>
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5 pt-1.5">
          {option.isEquipped && <Note label="Equipped" tone="brand" />}
          {!option.isEquipped && changes.length === 0 && <Note label="Same totals" tone="muted" />}
          {changes.map(({ label, isIncrease }, index) => (
            <Note key={index} label={label} tone={isIncrease ? 'increase' : 'decrease'} />
          ))}
          {option.warning !== undefined && <Note label={option.warning} tone="accent" />}
        </View>
      </View>
    </Card>
  )
}
