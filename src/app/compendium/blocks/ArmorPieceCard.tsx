import Shield from 'lucide-react-native/icons/shield'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { ElementMark } from '../../../components/art'
import { Card, Icon, Text } from '../../../components/atoms'
import type { Rating, RowModel } from '../../../features/compendium/model'
import type { OpenLink } from '../use-open-link'
import { RowContent } from './EntryRow'
import { EFFECT_TONES } from './RatingGrid'

interface ArmorPieceCardProps {
  row: RowModel
  defense: string
  resistances: Required<Rating>[]
  onOpen: OpenLink
}

export function ArmorPieceCard({
  row,
  defense,
  resistances,
  onOpen,
}: ArmorPieceCardProps): ReactElement {
  const { link } = row
  return (
    <Card padding="tile" onPress={link && (() => onOpen(link))} className="gap-2">
      <View className="flex-row items-center gap-3">
        <RowContent row={row} />
      </View>
      <View className="flex-row flex-wrap items-center gap-1 border-t border-raised pt-2">
        <Icon source={Shield} size={14} tone="muted" />
        <Text variant="caption" weight="semibold" isTabular className="grow">
          {defense}
        </Text>
        {resistances.map(({ label, mark, value, effect }) => (
          <View key={mark} className="min-w-[13%] flex-row items-center gap-0.5">
            <ElementMark element={mark} size={14} label={`${label} resistance`} />
            <Text variant="caption" weight="semibold" tone={EFFECT_TONES[effect]} isTabular>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  )
}
