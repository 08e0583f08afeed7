import type { WeaponType } from '../catalog'
import type { DamageSwitches } from './damage/conditions'
import { computeDamage } from './damage/damage'
import { resolveLoadout } from './resolve'
import { computeTotals } from './totals'
import type { NamedLoadout } from './types'

const TOP_SKILL_COUNT = 3

/** What a build's card shows. The weapon fields and `effectiveRaw` are null without a weapon. */
export interface BuildSummary {
  name: string
  weaponName: string | null
  weaponType: WeaponType | null
  weaponRarity: number | null
  /** Rounded to an integer. */
  effectiveRaw: number | null
  topSkills: { name: string; level: number }[]
}

export function summarizeBuild(build: NamedLoadout, switches?: DamageSwitches): BuildSummary {
  const { weapon } = resolveLoadout(build)
  const damage = computeDamage(build, switches)
  return {
    name: build.name,
    weaponName: weapon?.name ?? null,
    weaponType: weapon?.type ?? null,
    weaponRarity: weapon?.rarity ?? null,
    effectiveRaw: damage && Math.round(damage.effectiveRaw),
    topSkills: computeTotals(build)
      .skills.slice(0, TOP_SKILL_COUNT)
      .map(({ skill, level }) => ({ name: skill.name, level })),
  }
}
