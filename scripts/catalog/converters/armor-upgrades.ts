import type { ArmorUpgradeCost } from '../../../core/catalog/types'
import { sumBy } from '../../../core/common/collections'
import { requireValue, type Source } from '../source'

interface SourceUpgrades {
  rarity: number
  steps: { level: number; point_cost: number; zenny_cost: number }[]
}

interface SourceLevelCaps {
  rarities: { rarity: number; max_level: number }[]
}

/** The source has one step for all the transcended levels together, so they are left out. */
export function convertArmorUpgradeCosts(source: Source): ArmorUpgradeCost[] {
  const { rarities } = source.read<SourceLevelCaps>('transcendence.json')
  return source.read<SourceUpgrades[]>('mhdb/ArmorUpgrade.json').map(({ rarity, steps }) => {
    const { max_level: maxLevel } = requireValue(
      rarities.find((row) => row.rarity === rarity),
      `level cap for rarity ${rarity}`,
    )
    const ordinarySteps = steps.filter(({ level }) => level <= maxLevel)
    if (ordinarySteps.length !== maxLevel - 1)
      throw new Error(
        `rarity=${rarity} has ${ordinarySteps.length} steps for max_level=${maxLevel}`,
      )
    return {
      rarity,
      points: sumBy(ordinarySteps, (step) => step.point_cost),
      zenny: sumBy(ordinarySteps, (step) => step.zenny_cost),
    }
  })
}
