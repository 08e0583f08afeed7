import {
  computeDamage,
  computeTotals,
  getSkillLevel,
  resolveLoadout,
  sumSkillPoints,
  type Build,
  type DamageSwitches,
} from '../../../core/builds'
import {
  findWeapon,
  getSkill,
  listSkills,
  WEAPON_TYPE_LABELS,
  type Weapon,
  type WeaponType,
} from '../../../core/catalog'
import { sortByKey } from '../../../core/common/collections'
import { memoize, memoizeByIdentity } from '../../../core/common/memoize'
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

const getSkillNames = memoizeByIdentity((build: Build) => {
  const names: string[] = []
  sumSkillPoints(resolveLoadout(build)).forEach((points, skillId) => {
    const skill = getSkill(skillId)
    if (getSkillLevel(skill, points) > 0) names.push(getNormalizedName(skill))
  })
  return names.join(' ')
})

const getWeaponText = memoizeByIdentity((weapon: Weapon) =>
  normalizeText(`${weapon.name} ${WEAPON_TYPE_LABELS[weapon.type]}`),
)

const getAllSkillNames = memoize(() => listSkills().map(getNormalizedName))

/** Adding up a build's skills is the slow part, so it is skipped whenever it cannot matter. */
function createWordMatcher(word: string): (build: Build) => boolean {
  const isPartOfSkillName = getAllSkillNames().some((name) => name.includes(word))
  return (build) => {
    if (getNormalizedName(build).includes(word)) return true
    const weapon = findWeapon(build.weaponId ?? '')
    if (weapon && getWeaponText(weapon).includes(word)) return true
    return isPartOfSkillName && getSkillNames(build).includes(word)
  }
}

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
  const wordMatchers = normalizeText(query).split(/\s+/).filter(Boolean).map(createWordMatcher)
  const matches = builds.filter(
    (build) =>
      (weaponType === null || findWeapon(build.weaponId ?? '')?.type === weaponType) &&
      wordMatchers.every((matchesWord) => matchesWord(build)),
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
