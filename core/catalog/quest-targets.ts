import { MONSTER_VARIANT_LABELS } from './labels'
import { getMonster, getSmallMonster } from './tables'
import type { Monster, MonsterVariant, Quest, QuestTarget } from './types'

function formatMonsterName(name: string, variant: MonsterVariant): string {
  return variant === 'normal' ? name : `${MONSTER_VARIANT_LABELS[variant]} ${name}`
}

export function formatQuestTarget({ monsterId, isLarge, variant, form }: QuestTarget): string {
  const { name } = isLarge ? getMonster(monsterId) : getSmallMonster(monsterId)
  const formNames = { alpha: `Alpha ${name}`, clone: `${name} Clone` }
  return formatMonsterName(form ? formNames[form] : name, variant)
}

/** Returns an empty string for a quest without targets. */
export function formatQuestTargets(quest: Quest): string {
  return quest.targets
    .map((target) => formatQuestTarget(target) + (target.count > 1 ? ` ×${target.count}` : ''))
    .join(', ')
}

/** Returns the first large target of `quest`. */
export function findQuestMonster(quest: Quest): Monster | undefined {
  const target = quest.targets.find(({ isLarge }) => isLarge)
  return target && getMonster(target.monsterId)
}
