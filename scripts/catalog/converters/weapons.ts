import {
  GOGMA_FOCUSES,
  SHARPNESS_COLORS,
  WEAPON_ELEMENTS,
  WEAPON_TYPES,
} from '../../../core/catalog/enums'
import type { CatalogRecord, SharpnessColor, Weapon, WeaponType } from '../../../core/catalog/types'
import {
  toDisplayName,
  toRank,
  toSkillLevels,
  toSockets,
  toStatusKey,
  type SourceCounts,
  type SourceRecipe,
} from '../conversions'
import { findOriginMonsterId } from '../gear-origins'
import { parseEnum, requireValue, type Source } from '../source'
import { readArtianTable, type SourceArtianType } from './artian'
import { createTraitsConverter, type SourceTraits } from './weapon-traits'

interface SourceWeapon extends SourceTraits {
  /** Unique only within `kind`. */
  game_id: number
  kind: WeaponType
  name: string
  rarity: number
  attack_raw: number
  affinity: number
  defense: number
  slots: number[]
  skills: SourceCounts
  specials: (
    | { kind: 'element'; element: string; raw: number }
    | { kind: 'status'; status: string; raw: number }
  )[]
  sharpness?: Record<SharpnessColor, number>
  handicraft?: number[]
  series_id: number | null
  crafting: {
    zenny_cost: number
    inputs: SourceCounts
    previous_id: number | null
    row: number
    column: number
  }
}

/** In the order of the game's upgrade trees, with the Artians last. */
function readWeapons(source: Source, type: WeaponType): SourceWeapon[] {
  const fileName = type.split('-').map(toDisplayName).join('')
  return source
    .read<SourceWeapon[]>(`mhdb/weapons/${fileName}.json`)
    .sort(
      (a, b) =>
        Number(a.series_id === null) - Number(b.series_id === null) ||
        a.crafting.row - b.crafting.row ||
        a.crafting.column - b.crafting.column,
    )
}

/** `handicraft[0]` extends the top color and `handicraft[1]` starts the next. */
function convertSharpness({ sharpness, handicraft = [] }: SourceWeapon): Weapon['sharpness'] {
  if (!sharpness) return null
  const base = SHARPNESS_COLORS.map((color) => sharpness[color])
  const topIndex = base.findLastIndex((points) => points > 0)
  return { base, max: base.map((points, index) => points + (handicraft[index - topIndex] ?? 0)) }
}

function convertElement({ specials: [special] }: SourceWeapon): Weapon['element'] {
  if (!special) return null
  const key = special.kind === 'element' ? special.element : toStatusKey(special.status)
  return { kind: parseEnum(WEAPON_ELEMENTS, key), value: special.raw }
}

function convertArtian(weapon: SourceWeapon, artianTypes: SourceArtianType[]): Weapon['artian'] {
  if (weapon.series_id !== null) return null
  const { artian, gogma } = requireValue(
    artianTypes.find(({ kind }) => kind === weapon.kind),
    `Artian table for ${weapon.kind}`,
  )
  const gogmaFocus = GOGMA_FOCUSES.find((focus) => gogma[focus].game_id === weapon.game_id) ?? null
  const row = gogmaFocus ? gogma[gogmaFocus] : artian[weapon.rarity]
  return { gogmaFocus, elementValue: requireValue(row, `Artian row for ${weapon.name}`).element }
}

export function convertWeapons(
  source: Source,
  monsters: CatalogRecord[],
): { weapons: Weapon[]; recipes: SourceRecipe[] } {
  const trees = source.read<{ game_id: number; name: string }[]>('mhdb/WeaponSeries.json')
  const artianTypes = readArtianTable(source).weapon_types
  const convertTraits = createTraitsConverter(source)
  const rows = WEAPON_TYPES.flatMap((type) => readWeapons(source, type)).map((row) => ({
    ...row,
    id: source.ids.assign('weapon', `${row.kind}/${row.game_id}`),
  }))

  const weapons = rows.map((row): Weapon => {
    const treeName =
      trees.find((tree) => tree.game_id === row.series_id)?.name.replace(/ Tree$/, '') ?? null
    const parentKey = row.crafting.previous_id
    return {
      id: row.id,
      name: row.name,
      type: row.kind,
      rarity: row.rarity,
      rank: toRank(row.rarity),
      attack: row.attack_raw,
      affinity: row.affinity,
      defense: row.defense,
      element: convertElement(row),
      sockets: toSockets(row.slots),
      skills: toSkillLevels(source, row.skills),
      sharpness: convertSharpness(row),
      artian: convertArtian(row, artianTypes),
      treeName,
      monsterId: treeName && findOriginMonsterId(monsters, treeName),
      parentId:
        parentKey === null ? null : source.ids.resolve('weapon', `${row.kind}/${parentKey}`),
      traits: convertTraits(row),
    }
  })
  const recipes = rows.map(({ id, crafting }) => ({
    id,
    zenny: crafting.zenny_cost,
    inputs: crafting.inputs,
  }))
  return { weapons, recipes }
}
