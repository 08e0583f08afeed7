import { dequal } from 'dequal'

import {
  APPRAISED_TALISMAN_NAME,
  countDecoration,
  canFitDecoration,
  createCraftedTalisman,
  equipArmor,
  equipTalisman,
  equipWeapon,
  getArmorSocketSizes,
  setDecoration,
  type Loadout,
  type PieceKind,
  type ResolvedSocket,
  type Socket,
  type Talisman,
} from '../../../core/builds'
import {
  getSkill,
  listArmorOfPart,
  listDecorations,
  listTalismans,
  listWeapons,
  listWeaponsOfType,
  type ArmorPart,
  type Equipment,
  type IconColor,
  type Rank,
  type SocketType,
  type WeaponType,
} from '../../../core/catalog'
import { formatSkillLevels } from '../formatting/equipment'
import { formatNumber } from '../formatting/numbers'
import { joinParts } from '../formatting/text'
import { describeWeapon } from './format'

/** One row of a picker: a catalog item or an appraised talisman. */
export interface PickerOption {
  id: string
  name: string
  rank: Rank
  /** Null for an appraised talisman, which is not in the catalog. */
  rarity: number | null
  /** Includes set bonuses and group skills. */
  skillIds: string[]
  /** For a decoration, the socket that it needs. */
  sockets: Socket[]
  isEquipped: boolean
  glyph: { kind: PieceKind; weaponType?: WeaponType } | { kind: 'decoration'; color: IconColor }
  warning?: string
  describe: () => string
  /** The loadout that choosing this option gives. */
  equip: () => Loadout
}

function getCatalogFields(
  item: Equipment,
  socketType: SocketType,
  socketSizes: readonly number[],
): Pick<PickerOption, 'id' | 'name' | 'rank' | 'rarity' | 'skillIds' | 'sockets' | 'describe'> {
  return {
    id: item.id,
    name: item.name,
    rank: item.rank,
    rarity: item.rarity,
    skillIds: item.skills.map(({ skillId }) => skillId),
    sockets: socketSizes.map((size) => ({ type: socketType, size })),
    describe: () => formatSkillLevels(item.skills),
  }
}

export function listWeaponOptions(loadout: Loadout, weaponType: WeaponType | null): PickerOption[] {
  return (weaponType ? listWeaponsOfType(weaponType) : listWeapons()).map((weapon) => ({
    ...getCatalogFields(weapon, 'weapon', weapon.sockets),
    isEquipped: weapon.id === loadout.weaponId,
    glyph: { kind: 'weapon', weaponType: weapon.type },
    describe: () =>
      `${weapon.attack} attack · ${formatNumber(weapon.affinity)}% · ${describeWeapon(weapon)}`,
    equip: () => equipWeapon(loadout, weapon),
  }))
}

export function listArmorOptions(loadout: Loadout, part: ArmorPart): PickerOption[] {
  return listArmorOfPart(part).map((armor) => {
    const fields = getCatalogFields(
      armor,
      'armor',
      getArmorSocketSizes(armor, loadout.isTranscended),
    )
    return {
      ...fields,
      skillIds: [...fields.skillIds, ...armor.bonusIds],
      isEquipped: loadout.armorIds.includes(armor.id),
      glyph: { kind: part },
      warning: armor.isFullSetOnly ? 'Equips all five pieces' : undefined,
      describe: () =>
        joinParts(fields.describe(), ...armor.bonusIds.map((id) => getSkill(id).name)),
      equip: () => equipArmor(loadout, armor),
    }
  })
}

export function listTalismanOptions(
  loadout: Loadout,
  appraised: readonly Talisman[],
  unownedCraftedIds: readonly string[],
): PickerOption[] {
  const appraisedOptions = appraised.map((talisman, index): PickerOption => ({
    id: `appraised-${index}`,
    name: APPRAISED_TALISMAN_NAME,
    rank: 'high',
    rarity: null,
    skillIds: talisman.skills.map(({ skillId }) => skillId),
    sockets: talisman.sockets,
    isEquipped: dequal(talisman, loadout.talisman),
    glyph: { kind: 'talisman' },
    describe: () => formatSkillLevels(talisman.skills),
    equip: () => equipTalisman(loadout, talisman),
  }))
  const craftedOptions = listTalismans().map((crafted): PickerOption => ({
    ...getCatalogFields(crafted, 'armor', []),
    isEquipped: crafted.id === loadout.talisman?.craftedId,
    glyph: { kind: 'talisman' },
    warning: unownedCraftedIds.includes(crafted.id) ? 'Not owned' : undefined,
    equip: () => equipTalisman(loadout, createCraftedTalisman(crafted)),
  }))
  return [...appraisedOptions, ...craftedOptions]
}

function describeShortage(ownedCount: number, usedCount: number): string | undefined {
  if (usedCount < ownedCount) return undefined
  return ownedCount === 0 ? 'Not owned' : 'Every copy you own is in use'
}

/** Only the decorations that fit `socket`. */
export function listDecorationOptions(
  loadout: Loadout,
  socket: ResolvedSocket,
  ownedCounts: Readonly<Record<string, number>>,
): PickerOption[] {
  const emptied = setDecoration(loadout, socket, null)
  return listDecorations()
    .filter((decoration) => canFitDecoration(decoration, socket))
    .map((decoration) => ({
      ...getCatalogFields(decoration, decoration.socketType, [decoration.size]),
      isEquipped: decoration === socket.decoration,
      glyph: { kind: 'decoration', color: decoration.color },
      warning: describeShortage(
        ownedCounts[decoration.id] ?? Infinity,
        countDecoration(emptied, decoration.id),
      ),
      equip: () => setDecoration(loadout, socket, decoration.id),
    }))
}
