import { ICON_COLORS, SOCKET_TYPES } from '../../../core/catalog/enums'
import type { CraftedTalisman, Decoration } from '../../../core/catalog/types'
import {
  compareNames,
  toRank,
  toSkillLevels,
  type SourceCounts,
  type SourceRecipe,
} from '../conversions'
import { parseEnum, type Source } from '../source'

interface SourceDecoration {
  game_id: number
  name: string
  rarity: number
  level: number
  skills: SourceCounts
  allowed_on: string
  icon_color: string
}

interface SourceTalismanLine {
  game_id: number
  is_random: boolean
  ranks: {
    name: string
    rarity: number
    level: number
    price: number
    skills: SourceCounts
    recipe: { inputs: SourceCounts }
  }[]
}

export function convertDecorations(source: Source): Decoration[] {
  return source
    .read<SourceDecoration[]>('mhdb/Accessory.json')
    .sort(compareNames)
    .map((decoration) => ({
      id: source.ids.assign('decoration', decoration.game_id),
      name: decoration.name,
      rarity: decoration.rarity,
      rank: toRank(decoration.rarity),
      socketType: parseEnum(SOCKET_TYPES, decoration.allowed_on),
      size: decoration.level,
      color: parseEnum(ICON_COLORS, decoration.icon_color),
      skills: toSkillLevels(source, decoration.skills),
    }))
}

export function convertTalismans(source: Source): {
  talismans: CraftedTalisman[]
  recipes: SourceRecipe[]
} {
  const rows = source
    .read<SourceTalismanLine[]>('mhdb/Amulet.json')
    .filter((line) => !line.is_random)
    .flatMap((line) => line.ranks.map((row) => ({ ...row, key: `${line.game_id}/${row.level}` })))
    .sort(compareNames)
    .map((row) => ({ ...row, id: source.ids.assign('talisman', row.key) }))
  return {
    talismans: rows.map(({ id, name, rarity, level, skills }) => ({
      id,
      name,
      family: name.replace(/ [IV]+$/, ''),
      tier: level,
      rarity,
      rank: toRank(rarity),
      skills: toSkillLevels(source, skills),
    })),
    recipes: rows.map(({ id, price, recipe }) => ({ id, zenny: price, inputs: recipe.inputs })),
  }
}
