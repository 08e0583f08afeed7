import {
  computeDamage,
  computeTotals,
  getSkillLevel,
  resolveLoadout,
  sumSkillPoints,
  type Build,
  type DamageSwitches,
} from '../../../core/builds'
import { findWeapon, getSkill, WEAPON_TYPE_LABELS, type WeaponType } from '../../../core/catalog'
import { sortByKey } from '../../../core/common/collections'
import { memoizeByIdentity } from '../../../core/common/memoize'
import { removeAccents } from '../../../core/common/strings'

export type BuildSortOrder = 'recent' | 'name' | 'effective-raw' | 'defense'

export interface BuildListOptions {
  query: string
  weaponType: WeaponType | null
  sortOrder: BuildSortOrder
}

/** Ignores case, accents, character width and the kind of apostrophe. */
function normalizeText(text: string): string {
  return removeAccents(text).replace(/['’]/g, '').toLowerCase()
}

// Builds are immutable, so a value derived from one lasts until an edit replaces it.
const getNormalizedName = memoizeByIdentity((named: { name: string }) => normalizeText(named.name))

const getSearchText = memoizeByIdentity((build: Build) => {
  const resolved = resolveLoadout(build)
  const { weapon } = resolved
  const terms = [getNormalizedName(build)]
  if (weapon) terms.push(getNormalizedName(weapon), WEAPON_TYPE_LABELS[weapon.type].toLowerCase())
  sumSkillPoints(resolved).forEach((points, skillId) => {
    const skill = getSkill(skillId)
    if (getSkillLevel(skill, points) > 0) terms.push(getNormalizedName(skill))
  })
  return terms.join(' ')
})

const getDefense = memoizeByIdentity((build: Build) => computeTotals(build).defense)

const getEffectiveRawLookup = memoizeByIdentity((switches: DamageSwitches) =>
  memoizeByIdentity((build: Build) => computeDamage(build, switches)?.effectiveRaw ?? 0),
)

/** `builds` must be in order of last edit. With the default options, no build is resolved. */
export function selectBuilds(
  builds: readonly Build[],
  { query, weaponType, sortOrder }: BuildListOptions,
  switches: DamageSwitches,
): Build[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean)
  const matches = builds.filter(
    (build) =>
      (weaponType === null || findWeapon(build.weaponId ?? '')?.type === weaponType) &&
      words.every((word) => getSearchText(build).includes(word)),
  )
  switch (sortOrder) {
    case 'recent':
      return matches
    case 'name':
      return sortByKey(matches, getNormalizedName)
    case 'effective-raw':
      return sortByKey(matches, (build) => -getEffectiveRawLookup(switches)(build))
    case 'defense':
      return sortByKey(matches, (build) => -getDefense(build))
  }
}
