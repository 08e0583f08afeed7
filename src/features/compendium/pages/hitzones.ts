import { DAMAGE_TYPES, ELEMENTS, getDamageRules, type Hitzone } from '../../../../core/catalog'
import { groupBy } from '../../../../core/catalog/collections'
import type { HitzoneRow } from '../model'

export interface NamedHitzone extends Hitzone {
  part: string
}

export const UNNAMED_PART = 'Unnamed zone'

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

function isPermanent({ part }: NamedHitzone): boolean {
  return part !== UNNAMED_PART && !TEMPORARY_PATTERN.test(part)
}

function getDisplayOrder(hitzone: NamedHitzone): number {
  const lastIndex = HEAD_TO_TAIL_PATTERNS.length
  if (!isPermanent(hitzone)) return lastIndex + (hitzone.part === UNNAMED_PART ? 2 : 1)
  const index = HEAD_TO_TAIL_PATTERNS.findIndex((pattern) => pattern.test(hitzone.part))
  return index === -1 ? lastIndex : index
}

/** Merges left and right parts that take equal damage, drops unnamed copies of named parts, and orders head to tail. */
export function mergeHitzones(hitzones: readonly Hitzone[]): NamedHitzone[] {
  const getValuesKey = ({ values }: Hitzone): string => Object.values(values).join()
  const getBaseName = ({ part }: Hitzone): string => part?.replace(SIDE_PATTERN, '') ?? UNNAMED_PART
  const namedKeys = hitzones.filter(({ part }) => part).map(getValuesKey)
  const distinct = hitzones.filter(
    (hitzone) => hitzone.part ?? !namedKeys.includes(getValuesKey(hitzone)),
  )
  const groups = groupBy(distinct, (hitzone) => [
    `${getBaseName(hitzone)}/${getValuesKey(hitzone)}`,
  ])
  return Array.from(groups.values(), ([first, ...others]) => {
    const part = others.length > 0 ? getBaseName(first).replace(LIMB_PATTERN, '$1s') : first.part
    return { ...first, part: part ?? UNNAMED_PART }
  }).sort((a, b) => getDisplayOrder(a) - getDisplayOrder(b))
}

/** Returns the permanent parts, softest first by the sum of the three damage types. */
export function rankTargets(hitzones: readonly NamedHitzone[]): NamedHitzone[] {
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

export function buildHitzoneRow({ part, values }: NamedHitzone): HitzoneRow {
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
