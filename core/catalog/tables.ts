/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every data file at start-up; require defers each to its first use. */
import { createGroupLookup, createTable } from './lookups'
import type {
  Armor,
  ArmorSet,
  ArmorUpgradeCost,
  ArtianRules,
  CraftedTalisman,
  DamageModifier,
  DamageRules,
  Decoration,
  HornMelody,
  Material,
  Monster,
  MonsterDetails,
  Quest,
  Recipe,
  Skill,
  SkillDescription,
  SkillTranslation,
  SmallMonster,
  Weapon,
} from './types'

export const {
  list: listWeapons,
  find: findWeapon,
  get: getWeapon,
} = createTable('weapon', () => require('./data/weapons.json') as Weapon[])

export const {
  list: listArmor,
  find: findArmor,
  get: getArmor,
} = createTable('armor piece', () => require('./data/armor.json') as Armor[])

export const {
  list: listArmorSets,
  find: findArmorSet,
  get: getArmorSet,
} = createTable('armor set', () => require('./data/armor-sets.json') as ArmorSet[])

export const {
  list: listDecorations,
  find: findDecoration,
  get: getDecoration,
} = createTable('decoration', () => require('./data/decorations.json') as Decoration[])

export const {
  list: listTalismans,
  find: findTalisman,
  get: getTalisman,
} = createTable('talisman', () => require('./data/talismans.json') as CraftedTalisman[])

export const {
  list: listSkills,
  find: findSkill,
  get: getSkill,
} = createTable('skill', () => require('./data/skills.json') as Skill[])

export const {
  list: listMonsters,
  find: findMonster,
  get: getMonster,
} = createTable('large monster', () => require('./data/monsters.json') as Monster[])

export const { get: getMonsterDetails } = createTable(
  'large monster',
  () => require('./data/monster-details.json') as MonsterDetails[],
)

export const {
  list: listSmallMonsters,
  find: findSmallMonster,
  get: getSmallMonster,
} = createTable('small monster', () => require('./data/small-monsters.json') as SmallMonster[])

export const {
  list: listQuests,
  find: findQuest,
  get: getQuest,
} = createTable('quest', () => require('./data/quests.json') as Quest[])

export const {
  list: listMaterials,
  find: findMaterial,
  get: getMaterial,
} = createTable('material', () => require('./data/materials.json') as Material[])

/** Keyed by the id of the crafted item. A weapon or talisman recipe covers one upgrade step. */
export const { list: listRecipes, find: findRecipe } = createTable(
  'recipe',
  () => require('./data/recipes.json') as (Recipe & { id: string })[],
)

export const listWeaponsOfType = createGroupLookup(listWeapons, (weapon) => [weapon.type])

export const listArmorOfPart = createGroupLookup(listArmor, (armor) => [armor.part])

const listSkillsNamed = createGroupLookup(listSkills, (skill) => [skill.name])

export function findSkillByName(englishName: string): Skill | undefined {
  return listSkillsNamed(englishName)[0]
}

export function listSkillTranslations(): readonly SkillTranslation[] {
  return require('./data/skill-translations.json') as SkillTranslation[]
}

export function listHornMelodies(): readonly HornMelody[] {
  return require('./data/horn-melodies.json') as HornMelody[]
}

export function listArmorUpgradeCosts(): readonly ArmorUpgradeCost[] {
  return require('./data/armor-upgrade-costs.json') as ArmorUpgradeCost[]
}

export function getArtianRules(): ArtianRules {
  return require('./data/artian-rules.json') as ArtianRules
}

export function getDamageRules(): DamageRules {
  return require('./data/damage-rules.json') as DamageRules
}

export function listDamageModifiers(): readonly DamageModifier[] {
  return require('./data/damage-modifiers.json') as DamageModifier[]
}

/** Keyed by English skill name. Written for this app, so the generator leaves the file alone. */
export function getSkillDescriptions(): Readonly<Record<string, SkillDescription>> {
  return require('./skill-descriptions.json') as Record<string, SkillDescription>
}
