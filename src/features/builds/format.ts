import {
  computeTotals,
  MAX_BUILD_NAME_LENGTH,
  resolveLoadout,
  type Loadout,
  type PieceKind,
  type ResolvedPiece,
} from '../../../core/builds'
import {
  ARMOR_PART_LABELS,
  ELEMENT_LABELS,
  GOGMA_FOCUS_LABELS,
  WEAPON_TYPE_LABELS,
  type ReinforcementKind,
  type Weapon,
  type WeaponElement,
} from '../../../core/catalog'
import { formatSkillLevels, getDisplayedElement } from '../formatting/equipment'
import { joinParts } from '../formatting/text'

export const PIECE_LABELS: Record<PieceKind, string> = {
  weapon: 'Weapon',
  ...ARMOR_PART_LABELS,
  talisman: 'Talisman',
}

/** Names the stat of a reinforcement or of a Gogma focus. */
export const ARTIAN_STAT_LABELS: Record<ReinforcementKind, string> = {
  attack: 'Attack',
  affinity: 'Affinity',
  element: 'Element',
  sharpness: 'Sharpness',
  ammo: 'Ammo',
}

export function describeWeapon(weapon: Weapon, rolledElement?: WeaponElement | null): string {
  const { artian, element } = weapon
  const details = [
    artian && (artian.gogmaFocus ? GOGMA_FOCUS_LABELS[artian.gogmaFocus] : 'Artian'),
    artian && rolledElement && ELEMENT_LABELS[rolledElement],
    element && `${ELEMENT_LABELS[element.kind]} ${getDisplayedElement(element.value)}`,
    formatSkillLevels(weapon.skills),
  ]
  return joinParts(...details) || 'No element'
}

/** The line under the name of a piece. */
export function describePiece(loadout: Loadout, piece: ResolvedPiece): string {
  if (piece.isUnknown) return 'Not in this version of Whetstone'
  if (piece.name === null) return 'Empty'
  const weapon = piece.kind === 'weapon' ? resolveLoadout(loadout).weapon : null
  if (weapon) return describeWeapon(weapon, loadout.artian?.element)
  return formatSkillLevels(piece.skills) || 'No skills'
}

/** Cuts `name` between code points so that it and `suffix` fit a build name. */
function fitBuildName(name: string, suffix = ''): string {
  const codePoints = [...name]
  while (codePoints.join('').length + suffix.length > MAX_BUILD_NAME_LENGTH) codePoints.pop()
  return codePoints.join('').trimEnd() + suffix
}

export function suggestBuildName(loadout: Loadout): string {
  const { weapon } = resolveLoadout(loadout)
  const skillName = computeTotals(loadout).skills[0]?.skill.name ?? 'New'
  return fitBuildName(
    `${skillName} ${weapon ? WEAPON_TYPE_LABELS[weapon.type].toLowerCase() : 'build'}`,
  )
}

export function getCopyName(name: string): string {
  return fitBuildName(name, ' copy')
}
