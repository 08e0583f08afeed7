import { useNavigation } from '@react-navigation/native'
import Pin from 'lucide-react-native/icons/pin'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { getArmor } from '../../../../core/catalog'
import { Chip, Icon } from '../../../components/atoms'
import { formatCount } from '../../../features/formatting/numbers'
import { setArmorPinned, useInventoryStore } from '../../../features/inventory/inventory-store'
import type { SearchRequest } from '../../../features/optimizer/search-request'
import type { WeaponChoice } from '../../../features/optimizer/use-search-request'
import type { RootNavigation } from '../../../navigation/routes'
import { WeaponChip } from './WeaponChip'

interface QueryChipsProps {
  request: SearchRequest
  editorWeaponId: string | null
  onChooseWeapon: (choice: WeaponChoice) => void
  onOpenOptions: () => void
}

/** The chips wrap rather than scroll, so that no restriction on the search is out of sight. */
export function QueryChips({
  request,
  editorWeaponId,
  onChooseWeapon,
  onOpenOptions,
}: QueryChipsProps): ReactElement {
  const navigation = useNavigation<RootNavigation>()
  const hasDecorationCounts = useInventoryStore(
    ({ decorationCounts }) => Object.keys(decorationCounts).length > 0,
  )
  const { minFreeSlots, excludedArmorIds } = request

  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      <WeaponChip
        choice={request.pinnedWeapon ? 'kept' : request.weaponType}
        editorWeaponId={editorWeaponId}
        onChange={onChooseWeapon}
      />
      <Chip
        label={formatCount(request.talismans.length, 'talisman')}
        onPress={() => navigation.navigate('TalismanBox')}
      />
      <Chip
        label={minFreeSlots > 0 ? `${minFreeSlots}+ free slots` : 'Free slots'}
        onPress={onOpenOptions}
      />
      {request.isLowRankOnly && <Chip isSelected label="Low rank" onPress={onOpenOptions} />}
      {request.isTranscended && <Chip isSelected label="Transcended" onPress={onOpenOptions} />}
      {hasDecorationCounts && (
        <Chip
          isSelected
          label="Limited decorations"
          onPress={() => navigation.navigate('DecorationCounts')}
        />
      )}
      {excludedArmorIds.length > 0 && (
        <Chip
          isSelected
          label={`${excludedArmorIds.length} excluded`}
          onPress={() => navigation.navigate('ExcludedArmor')}
        />
      )}
      {request.pinnedArmorIds.map(getArmor).map(({ id, name }) => (
        <Chip
          key={id}
          isSelected
          label={name}
          accessibilityLabel={`Remove the pin on ${name}`}
          leading={<Icon source={Pin} size={14} tone="brand" />}
          trailingIcon={X}
          onPress={() => setArmorPinned(id, false)}
        />
      ))}
    </View>
  )
}
