import {
  ELEMENT_LABELS,
  ELEMENTS,
  findMonster,
  findRecipe,
  getMonster,
  getSkill,
  RANK_LABELS,
  type Armor,
  type CatalogEntry,
  type Rank,
  type SkillLevel,
} from '../../../../core/catalog'
import { groupBy, sumBy } from '../../../../core/common/collections'
import { formatInteger, formatSigned } from '../../formatting/numbers'
import { buildNote, buildSection } from '../blocks'
import type { Block, Hero, PageAction, Rating } from '../model'
import { buildRow } from '../rows'
import { formatRewardSource, rankDrops } from './drops'

type GearEntry = CatalogEntry & { record: { rarity: number; rank: Rank } }

export function buildGearHero(
  entry: GearEntry,
  eyebrow: string,
  monsterId: string | null = null,
): Hero {
  const { rarity, rank } = entry.record
  return {
    entry,
    eyebrow,
    badge: `Rarity ${rarity}`,
    caption: RANK_LABELS[rank],
    localeId: monsterId ? findMonster(monsterId)?.homeLocaleId : undefined,
  }
}

export function createEquipAction(itemIds: string[]): PageAction {
  return { type: 'equip', label: itemIds.length > 1 ? 'Add set to build' : 'Add to build', itemIds }
}

/** Sums repeated skills, as the pieces of one set have. */
export function buildSkillSection(title: string, skills: readonly SkillLevel[]): Block[] {
  const totals = Array.from(
    groupBy(skills, ({ skillId }) => [skillId]),
    ([skillId, grants]) => ({
      skill: getSkill(skillId),
      level: sumBy(grants, ({ level }) => level),
    }),
  )
  const rows = totals
    .sort((a, b) => b.level - a.level)
    .map(({ skill, level }) => ({
      ...buildRow(skill),
      value: `${level}/${skill.maxLevel}`,
      pips: { level, maxLevel: skill.maxLevel },
    }))
  return buildSection(title, rows)
}

function describeBestDrop(materialId: string): string | undefined {
  const [drop] = rankDrops(materialId)
  return (
    drop &&
    `${getMonster(drop.monsterId).name} · ${formatRewardSource(drop.table)}\u00a0${drop.chance}%`
  )
}

/** Sums the recipes of `itemIds`. */
export function buildMaterialSection(title: string, itemIds: readonly string[]): Block[] {
  const recipes = itemIds.flatMap((id) => findRecipe(id) ?? [])
  if (recipes.length === 0) return [buildNote('No materials are listed for this.')]
  const usesByMaterial = groupBy(
    recipes.flatMap(({ materials }) => materials),
    ({ materialId }) => [materialId],
  )
  const rows = Array.from(usesByMaterial, ([id, uses]) => ({
    id,
    amount: sumBy(uses, ({ amount }) => amount),
  }))
    .sort((a, b) => b.amount - a.amount)
    .map((total) => ({
      ...buildRow(total),
      subtitle: describeBestDrop(total.id),
      value: `×${total.amount}`,
    }))
  const zenny = sumBy(recipes, (recipe) => recipe.zenny)
  return buildSection(title, rows, `${formatInteger(zenny)} zenny`)
}

export function buildOriginSection(monsterId: string | null): Block[] {
  return buildSection('Monster', monsterId ? [buildRow({ id: monsterId })] : [])
}

function getResistanceEffect(value: number): Rating['effect'] {
  if (value === 0) return 'neutral'
  return value > 0 ? 'good' : 'bad'
}

export function rateResistances(pieces: readonly Armor[]): Required<Rating>[] {
  return ELEMENTS.map((element) => {
    const total = sumBy(pieces, ({ resistances }) => resistances[element])
    return {
      label: ELEMENT_LABELS[element],
      mark: element,
      value: formatSigned(total),
      effect: getResistanceEffect(total),
    }
  })
}
