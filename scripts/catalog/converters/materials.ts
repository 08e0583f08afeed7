import { ICON_COLORS, MATERIAL_ICONS } from '../../../core/catalog/enums'
import type { Material } from '../../../core/catalog/types'
import { compareNames, type SourceRecipe } from '../conversions'
import { parseEnum, type Source } from '../source'
import { readLargeMonsters } from './monster-details'

interface SourceItem {
  game_id: number
  name: string
  rarity: number
  icon: string
  icon_color: string
}

/** Keeps the items that a recipe uses or a large monster drops. */
export function convertMaterials(source: Source, recipes: SourceRecipe[]): Material[] {
  const usedKeys = new Set([
    ...recipes.flatMap(({ inputs }) => Object.keys(inputs).map(Number)),
    ...readLargeMonsters(source).flatMap(({ rewards }) => rewards.map((row) => row.item_id)),
  ])
  return source
    .read<SourceItem[]>('mhdb/Item.json')
    .filter((item) => usedKeys.has(item.game_id))
    .sort(compareNames)
    .map((item) => ({
      id: source.ids.assign('material', item.game_id),
      name: item.name,
      rarity: item.rarity,
      icon: parseEnum(MATERIAL_ICONS, item.icon),
      color: parseEnum(ICON_COLORS, item.icon_color),
    }))
}
