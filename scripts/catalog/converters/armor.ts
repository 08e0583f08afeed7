import { ARMOR_PARTS } from '../../../core/catalog/enums'
import type {
  Armor,
  ArmorPart,
  ArmorSet,
  CatalogRecord,
  Element,
  Skill,
} from '../../../core/catalog/types'
import {
  compareNames,
  toRank,
  toSkillLevels,
  toSockets,
  type SourceCounts,
  type SourceRecipe,
} from '../conversions'
import { findOriginMonsterId } from '../gear-origins'
import { requireValue, type Source } from '../source'

interface SourcePiece {
  kind: ArmorPart
  name: string
  defense: { base: number }
  resistances: Record<Element, number>
  slots: number[]
  skills: SourceCounts
  crafting: { price: number; inputs: SourceCounts }
}

interface SourceSet {
  game_id: number
  name: string
  rarity: number
  pieces: SourcePiece[]
}

interface Transcendence {
  slot_cap: number
  rarities: {
    rarity: number
    defense_gain: number
    transcended_defense_gain: number | null
    slot_gain: number[]
  }[]
}

interface ConvertedArmor {
  armor: Armor[]
  armorSets: ArmorSet[]
  recipes: SourceRecipe[]
}

/** No source field marks the sets that the game refuses to split. */
const FULL_SET_ONLY_NAMES = ['Akuma α']

/** The source's own `defense.max` is 2 too high from rarity 5, so upgrades are computed from the base. */
function computeUpgrades(
  piece: SourcePiece,
  rarity: number,
  transcendence: Transcendence,
): Pick<Armor, 'defense' | 'sockets' | 'transcendedSockets'> {
  const gains = requireValue(
    transcendence.rarities.find((row) => row.rarity === rarity),
    `upgrade row for rarity ${rarity}`,
  )
  const { base } = piece.defense
  const sockets = toSockets(piece.slots)
  return {
    defense: {
      base,
      max: base + gains.defense_gain,
      transcended: base + (gains.transcended_defense_gain ?? gains.defense_gain),
    },
    sockets,
    transcendedSockets: toSockets(
      gains.slot_gain.map((gain, index) =>
        Math.min(transcendence.slot_cap, (sockets[index] ?? 0) + gain),
      ),
    ),
  }
}

export function convertArmor(
  source: Source,
  skills: Skill[],
  monsters: CatalogRecord[],
): ConvertedArmor {
  const transcendence = source.read<Transcendence>('transcendence.json')
  const bonusIds = new Set(skills.filter((skill) => skill.tiers.length > 0).map(({ id }) => id))
  const sets = source
    .read<SourceSet[]>('mhdb/Armor.json')
    .filter((set) => set.pieces.length > 0)
    .sort((a, b) => a.rarity - b.rarity || compareNames(a, b))
  const converted: ConvertedArmor = { armor: [], armorSets: [], recipes: [] }

  for (const { game_id: setKey, name, rarity, pieces } of sets) {
    const setId = source.ids.assign('set', setKey)
    const family = name.replace(/ [αβγ]$/, '')
    const rank = toRank(rarity)
    const armorIds: string[] = []
    pieces.sort((a, b) => ARMOR_PARTS.indexOf(a.kind) - ARMOR_PARTS.indexOf(b.kind))

    for (const piece of pieces) {
      const id = source.ids.assign('armor', `${setKey}/${piece.kind}`)
      const levels = toSkillLevels(source, piece.skills)
      armorIds.push(id)
      converted.recipes.push({ id, zenny: piece.crafting.price, inputs: piece.crafting.inputs })
      converted.armor.push({
        id,
        name: piece.name,
        setId,
        part: piece.kind,
        rarity,
        rank,
        ...computeUpgrades(piece, rarity, transcendence),
        resistances: piece.resistances,
        skills: levels.filter(({ skillId }) => !bonusIds.has(skillId)),
        bonusIds: levels.map(({ skillId }) => skillId).filter((skillId) => bonusIds.has(skillId)),
        isFullSetOnly: FULL_SET_ONLY_NAMES.includes(name),
      })
    }
    const monsterId = findOriginMonsterId(monsters, family)
    converted.armorSets.push({ id: setId, name, family, rarity, rank, armorIds, monsterId })
  }
  return converted
}
