import PackageOpen from 'lucide-react-native/icons/package-open'
import { useMemo, useState, type ReactElement } from 'react'

import { resolveLoadout } from '../../../../core/builds'
import { IconButton } from '../../../components/atoms'
import { getMainWeapon } from '../../../features/account/session-store'
import { getDraftLoadout } from '../../../features/builds/draft-store'
import { PIECE_LABELS } from '../../../features/builds/format'
import {
  listArmorOptions,
  listTalismanOptions,
  listWeaponOptions,
} from '../../../features/builds/picker-options'
import { useInventoryStore } from '../../../features/inventory/inventory-store'
import type { ScreenProps } from '../../../navigation/routes'
import { WeaponTypeChip } from '../parts/WeaponTypeChip'
import { PickerPage } from './PickerPage'

export function EquipmentPickerScreen({
  route,
  navigation,
}: ScreenProps<'EquipmentPicker'>): ReactElement {
  const { pieceKind } = route.params
  // A snapshot, so that the list does not reorder while the screen closes after a choice.
  const [loadout] = useState(getDraftLoadout)
  const { weapon, pieces } = resolveLoadout(loadout)
  const [weaponType, setWeaponType] = useState(weapon?.type ?? getMainWeapon())
  const appraisedTalismans = useInventoryStore((state) => state.appraisedTalismans)
  const unownedCraftedIds = useInventoryStore((state) => state.unownedCraftedIds)
  const equippedName = pieces.find(({ kind }) => kind === pieceKind)?.name

  const options = useMemo(() => {
    if (pieceKind === 'weapon') return listWeaponOptions(loadout, weaponType)
    if (pieceKind === 'talisman')
      return listTalismanOptions(loadout, appraisedTalismans, unownedCraftedIds)
    return listArmorOptions(loadout, pieceKind)
  }, [pieceKind, loadout, weaponType, appraisedTalismans, unownedCraftedIds])

  return (
    <PickerPage
      title={PIECE_LABELS[pieceKind]}
      subtitle={equippedName ? `Replacing ${equippedName}` : undefined}
      actions={
        pieceKind === 'talisman' && (
          <IconButton
            icon={PackageOpen}
            label="Open the talisman box"
            onPress={() => navigation.navigate('TalismanBox')}
          />
        )
      }
      itemKind={pieceKind === 'weapon' || pieceKind === 'talisman' ? pieceKind : 'armor'}
      loadout={loadout}
      options={options}
      leadingChip={
        pieceKind === 'weapon' && (
          <WeaponTypeChip label="Type" value={weaponType} onChange={setWeaponType} />
        )
      }
      onClearLeadingChip={
        pieceKind === 'weapon' && weaponType ? () => setWeaponType(null) : undefined
      }
    />
  )
}
