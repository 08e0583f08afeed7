import { createGroupLookup } from './lookups'
import {
  findTalisman,
  findWeapon,
  getMonsterDetails,
  listArmor,
  listArmorSets,
  listDecorations,
  listMonsters,
  listQuests,
  listRecipes,
  listTalismans,
  listWeapons,
} from './tables'
import type { Equipment, Reward, RewardTable } from './types'

export interface Drop extends Reward {
  monsterId: string
  table: RewardTable
}

function getSkillIds({ skills }: Equipment): string[] {
  return skills.map(({ skillId }) => skillId)
}

function listDrops(): Drop[] {
  return listMonsters().flatMap(({ id: monsterId }) =>
    getMonsterDetails(monsterId).rewardTables.flatMap((table) =>
      table.rewards.map(({ materialId, amount, chance }) => ({
        materialId,
        amount,
        chance,
        monsterId,
        table,
      })),
    ),
  )
}

export const listWeaponsWithSkill = createGroupLookup(listWeapons, getSkillIds)

export const listArmorWithSkill = createGroupLookup(listArmor, (armor) =>
  getSkillIds(armor).concat(armor.bonusIds),
)

export const listDecorationsWithSkill = createGroupLookup(listDecorations, getSkillIds)

export const listTalismansWithSkill = createGroupLookup(listTalismans, getSkillIds)

export const listWeaponUpgrades = createGroupLookup(listWeapons, ({ parentId }) => [parentId])

export const listWeaponsOfMonster = createGroupLookup(listWeapons, ({ monsterId }) => [monsterId])

export const listArmorSetsOfMonster = createGroupLookup(listArmorSets, ({ monsterId }) => [
  monsterId,
])

export const listArmorSetsOfFamily = createGroupLookup(listArmorSets, ({ family }) => [family])

export const listTalismansOfFamily = createGroupLookup(listTalismans, ({ family }) => [family])

export const listQuestsOfMonster = createGroupLookup(listQuests, ({ targets }) =>
  targets.map(({ monsterId }) => monsterId),
)

export const listRecipesWithMaterial = createGroupLookup(listRecipes, ({ materials }) =>
  materials.map(({ materialId }) => materialId),
)

export const listDropsOfMaterial = createGroupLookup(listDrops, ({ materialId }) => [materialId])

/** Returns the ids of every item crafted on the way to `itemId`, first to last, `itemId` included. */
export function listUpgradePath(itemId: string): string[] {
  const talisman = findTalisman(itemId)
  if (talisman) {
    return listTalismansOfFamily(talisman.family)
      .filter(({ tier }) => tier <= talisman.tier)
      .map(({ id }) => id)
  }
  const parentId = findWeapon(itemId)?.parentId
  return parentId ? [...listUpgradePath(parentId), itemId] : [itemId]
}
