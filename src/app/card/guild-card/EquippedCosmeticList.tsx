import { useNavigation } from '@react-navigation/native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import type { EquippedCosmetics } from '../../../../core/contract/hunter'
import { COSMETIC_ITEMS } from '../../../../core/progression'
import { Chip } from '../../../components/atoms'
import { Section } from '../../../components/molecules'
import type { RootNavigation } from '../../../navigation/routes'

export function EquippedCosmeticList({
  equipped,
}: {
  equipped: EquippedCosmetics
}): ReactElement | null {
  const navigation = useNavigation<RootNavigation>()
  const items = COSMETIC_ITEMS.filter((item) => equipped[item.slot] === item.id)
  if (items.length === 0) return null
  return (
    <Section title="Wearing" detail="Tap to try on">
      <View className="flex-row flex-wrap gap-x-2">
        {items.map((item) => (
          <Chip
            key={item.id}
            label={item.name}
            trailingIcon={ChevronRight}
            onPress={() => navigation.navigate('CosmeticPreview', { itemId: item.id })}
          />
        ))}
      </View>
    </Section>
  )
}
