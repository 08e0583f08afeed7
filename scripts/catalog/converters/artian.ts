import { WEAPON_ELEMENTS, WEAPON_TYPES } from '../../../core/catalog/enums'
import type {
  ArtianRules,
  GogmaFocus,
  ReinforcementKind,
  ReinforcementLevel,
  WeaponElement,
  WeaponType,
} from '../../../core/catalog/types'
import { createRecord } from '../../../core/common/collections'
import { toDisplayName } from '../conversions'
import { requireValue, type Source } from '../source'

interface SourceArtianRow {
  game_id: number
  element: number
}

export interface SourceArtianType {
  kind: WeaponType
  artian: Record<number, SourceArtianRow>
  gogma: Record<GogmaFocus, SourceArtianRow>
  three_match_element: number
  element_reinforcement: { I: number; II: number; EX: number }
  sharpness_reinforcement?: { I: number; I_on_gogma: number; EX: number }
  ammo_reinforcement?: { I: number; EX: number }
}

type SourceLimits = Record<'attack' | 'affinity' | 'element' | 'sharpness_or_ammo', number>

interface SourceArtianTable {
  part_bonus: { attack: number; affinity: number }
  elements: {
    table: Record<
      WeaponElement | 'none',
      {
        offset: number
        gunlance_shell: string
        switch_axe_phial: string
        charge_blade_phial: string
      }
    >
  }
  reinforcements: {
    count: number
    attack: Record<ReinforcementLevel, number>
    affinity: Record<ReinforcementLevel, number>
    artian_most_of_a_kind: SourceLimits
    gogma_most_of_a_kind: SourceLimits
    gogma_most_ex_of_a_kind: { value: number }
  }
  gogma_skills: Record<'set_bonuses' | 'group_skills', { skill_id: number }[]>
  weapon_types: SourceArtianType[]
}

const PART_COUNT = 3

export function readArtianTable(source: Source): SourceArtianTable {
  return source.read<SourceArtianTable>('artian.json')
}

function convertLimits({
  sharpness_or_ammo: limit,
  ...limits
}: SourceLimits): Record<ReinforcementKind, number> {
  return { ...limits, sharpness: limit, ammo: limit }
}

function convertWeaponType(
  table: SourceArtianTable,
  type: WeaponType,
): ArtianRules['weaponTypes'][WeaponType] {
  const row = requireValue(
    table.weapon_types.find(({ kind }) => kind === type),
    `Artian table for ${type}`,
  )
  const { attack, affinity } = table.reinforcements
  const { sharpness_reinforcement: sharpness, ammo_reinforcement: ammo } = row
  const element = row.element_reinforcement.I > 0 ? row.element_reinforcement : undefined
  return {
    threeMatchElementBonus: row.three_match_element,
    artian: {
      attack: { I: attack.I },
      affinity: { I: affinity.I },
      element: element && { I: element.I },
      sharpness: sharpness && { I: sharpness.I },
      ammo: ammo && { I: ammo.I },
    },
    gogma: {
      attack,
      affinity,
      element,
      sharpness: sharpness && { I: sharpness.I_on_gogma, EX: sharpness.EX },
      ammo,
    },
  }
}

export function convertArtianRules(source: Source): ArtianRules {
  const table = readArtianTable(source)
  const { reinforcements, elements, gogma_skills: gogmaSkills } = table
  const resolveSkill = (row: { skill_id: number }): string =>
    source.ids.resolve('skill', row.skill_id)
  return {
    partCount: PART_COUNT,
    partBonus: table.part_bonus,
    elementOffsets: createRecord(WEAPON_ELEMENTS, (element) => elements.table[element].offset),
    elementTraits: createRecord([...WEAPON_ELEMENTS, 'none'], (element) => ({
      gunlanceShelling: toDisplayName(elements.table[element].gunlance_shell),
      switchAxePhial: toDisplayName(elements.table[element].switch_axe_phial),
      chargeBladePhial: toDisplayName(elements.table[element].charge_blade_phial),
    })),
    reinforcementCount: reinforcements.count,
    maxReinforcements: {
      artian: convertLimits(reinforcements.artian_most_of_a_kind),
      gogma: convertLimits(reinforcements.gogma_most_of_a_kind),
    },
    maxExReinforcementsPerKind: reinforcements.gogma_most_ex_of_a_kind.value,
    gogmaSetBonusIds: gogmaSkills.set_bonuses.map(resolveSkill),
    gogmaGroupSkillIds: gogmaSkills.group_skills.map(resolveSkill),
    weaponTypes: createRecord(WEAPON_TYPES, (type) => convertWeaponType(table, type)),
  }
}
