import { DAMAGE_TYPES, ELEMENTS, getDamageRules, type Hitzone } from '../../../../core/catalog'
import { groupBy } from '../../../../core/common/collections'
import type { HitzoneRow } from '../model'

const VERY_WEAK_RAW = 65
const WEAK_ELEMENT = 15
const VERY_WEAK_ELEMENT = 25

const SIDE_PATTERN = /\b(Left|Right|L|R) | \((Left|Right|Middle)\)/
const LIMB_PATTERN = /(leg|arm|wing|claw|blade)$/i

/** Veils, crystals and plates are named with a colon or parentheses, and are present for only part of a fight. */
const TEMPORARY_PATTERN = /[:(]/

const HEAD_TO_TAIL_PATTERNS = [
  /Head/,
  /Nose|Mouth|Tongue|Antenna/,
  /Neck/,
  /Chest|Torso|Belly|Back/,
  /Wing/,
  /Foreleg|Arm|Claw|Chainblade/,
  /Leg/,
  /Tail/,
]

function isPermanent({ part }: Hitzone): boolean {
  return !TEMPORARY_PATTERN.test(part)
}

function getDisplayOrder(hitzone: Hitzone): number {
  const lastIndex = HEAD_TO_TAIL_PATTERNS.length
  if (!isPermanent(hitzone)) return lastIndex + 1
  const index = HEAD_TO_TAIL_PATTERNS.findIndex((pattern) => pattern.test(hitzone.part))
  return index === -1 ? lastIndex : index
}

/** Merges left and right parts that take equal damage, and orders the parts from head to tail. */
export function mergeHitzones(hitzones: readonly Hitzone[]): Hitzone[] {
  const getBaseName = ({ part }: Hitzone): string => part.replace(SIDE_PATTERN, '')
  const groups = groupBy(hitzones, (hitzone) => [
    `${getBaseName(hitzone)}/${Object.values(hitzone.values).join()}`,
  ])
  return Array.from(groups.values(), ([first, ...others]) =>
    others.length > 0 ? { ...first, part: getBaseName(first).replace(LIMB_PATTERN, '$1s') } : first,
  ).sort((a, b) => getDisplayOrder(a) - getDisplayOrder(b))
}

/** Returns the permanent parts, softest first by the sum of the three damage types. */
export function rankTargets(hitzones: readonly Hitzone[]): Hitzone[] {
  const sumRaw = ({ values }: Hitzone): number => values.sever + values.blunt + values.shot
  return hitzones.filter(isPermanent).sort((a, b) => sumRaw(b) - sumRaw(a))
}

function getHeat(
  value: number,
  weakValue: number,
  veryWeakValue: number,
): HitzoneRow['cells'][number]['heat'] {
  if (value >= veryWeakValue) return 'very-weak'
  return value >= weakValue ? 'weak' : 'none'
}

export function buildHitzoneRow({ part, values }: Hitzone): HitzoneRow {
  const { weakPointHitzone } = getDamageRules()
  return {
    part,
    cells: [
      ...DAMAGE_TYPES.map((column) => ({
        column,
        value: values[column],
        heat: getHeat(values[column], weakPointHitzone, VERY_WEAK_RAW),
      })),
      ...ELEMENTS.map((column) => ({
        column,
        value: values[column],
        heat: getHeat(values[column], WEAK_ELEMENT, VERY_WEAK_ELEMENT),
      })),
    ],
  }
}
