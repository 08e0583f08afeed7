import { computeTotals, MAX_BUILD_NAME_LENGTH, resolveLoadout } from '../../../core/builds'
import type { Loadout, PieceKind, ResolvedPiece } from '../../../core/builds'
import {
  ARMOR_PART_LABELS,
  ELEMENT_LABELS,
  findSkill,
  GOGMA_FOCUS_LABELS,
  WEAPON_TYPE_LABELS,
} from '../../../core/catalog'
import type { ReinforcementKind, SkillLevel, Weapon, WeaponElement } from '../../../core/catalog'

const ELEMENT_DISPLAY_FACTOR = 10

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

/** Rounds to at most `fractionDigits`, and uses a true minus sign. */
export function formatNumber(value: number, fractionDigits = 0): string {
  return String(Number(value.toFixed(fractionDigits))).replace('-', '−')
}

export function formatSigned(value: number, fractionDigits = 0): string {
  const text = formatNumber(value, fractionDigits)
  return value > 0 && text !== '0' ? `+${text}` : text
}

/** Converts a true element or status value to the figure that the game shows. */
export function getDisplayedElement(trueValue: number): number {
  return Math.round(trueValue * ELEMENT_DISPLAY_FACTOR)
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`
}

/** A no-break space keeps each level on the line of its skill. */
export function formatSkillLevels(skills: readonly SkillLevel[]): string {
  return skills
    .flatMap(({ skillId, level }) => {
      const skill = findSkill(skillId)
      return skill ? `${skill.name}\u00a0${level}` : []
    })
    .join(' · ')
}

/** "Critical Jewel III [3]" becomes "Critical III", for use beside a mark that shows the size. */
export function shortenDecorationName(name: string): string {
  return name.replace(/ (Jewel|Jwl)\b| \[\d\]$/g, '')
}

export function describeWeapon(weapon: Weapon, rolledElement?: WeaponElement | null): string {
  const { artian, element } = weapon
  const details = [
    artian && (artian.gogmaFocus ? GOGMA_FOCUS_LABELS[artian.gogmaFocus] : 'Artian'),
    artian && rolledElement && ELEMENT_LABELS[rolledElement],
    element && `${ELEMENT_LABELS[element.kind]} ${getDisplayedElement(element.value)}`,
    formatSkillLevels(weapon.skills),
  ]
  return details.filter(Boolean).join(' · ') || 'No element'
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
