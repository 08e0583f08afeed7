/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate every data file at start-up; require defers each to its first use. */
import { createGroupLookup, createTable } from './collections'
import type {
  Armor,
  ArmorSet,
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
} = createTable<Weapon>('weapon', () => require('./data/weapons.json'))

export const {
  list: listArmor,
  find: findArmor,
  get: getArmor,
} = createTable<Armor>('armor piece', () => require('./data/armor.json'))

export const {
  list: listArmorSets,
  find: findArmorSet,
  get: getArmorSet,
} = createTable<ArmorSet>('armor set', () => require('./data/armor-sets.json'))

export const {
  list: listDecorations,
  find: findDecoration,
  get: getDecoration,
} = createTable<Decoration>('decoration', () => require('./data/decorations.json'))

export const {
  list: listTalismans,
  find: findTalisman,
  get: getTalisman,
} = createTable<CraftedTalisman>('talisman', () => require('./data/talismans.json'))

export const {
  list: listSkills,
  find: findSkill,
  get: getSkill,
} = createTable<Skill>('skill', () => require('./data/skills.json'))

export const {
  list: listMonsters,
  find: findMonster,
  get: getMonster,
} = createTable<Monster>('large monster', () => require('./data/monsters.json'))

export const { get: getMonsterDetails } = createTable<MonsterDetails>('large monster', () =>
  require('./data/monster-details.json'),
)

export const {
  list: listSmallMonsters,
  find: findSmallMonster,
  get: getSmallMonster,
} = createTable<SmallMonster>('small monster', () => require('./data/small-monsters.json'))

export const {
  list: listQuests,
  find: findQuest,
  get: getQuest,
} = createTable<Quest>('quest', () => require('./data/quests.json'))

export const {
  list: listMaterials,
  find: findMaterial,
  get: getMaterial,
} = createTable<Material>('material', () => require('./data/materials.json'))

/** Keyed by the id of the crafted item. A weapon or talisman recipe covers one upgrade step. */
export const { list: listRecipes, find: findRecipe } = createTable<Recipe & { id: string }>(
  'recipe',
  () => require('./data/recipes.json'),
)

export const listWeaponsOfType = createGroupLookup(listWeapons, (weapon) => [weapon.type])

export const listArmorOfPart = createGroupLookup(listArmor, (armor) => [armor.part])

const listSkillsNamed = createGroupLookup(listSkills, (skill) => [skill.name])

export function findSkillByName(englishName: string): Skill | undefined {
  return listSkillsNamed(englishName)[0]
}

export function listSkillTranslations(): readonly SkillTranslation[] {
  return require('./data/skill-translations.json')
}

export function listHornMelodies(): readonly HornMelody[] {
  return require('./data/horn-melodies.json')
}

export function getArtianRules(): ArtianRules {
  return require('./data/artian-rules.json')
}

export function getDamageRules(): DamageRules {
  return require('./data/damage-rules.json')
}

export function listDamageModifiers(): readonly DamageModifier[] {
  return require('./data/damage-modifiers.json')
}

/** Keyed by English skill name. Written for this app, so the generator leaves the file alone. */
export function getSkillDescriptions(): Readonly<Record<string, SkillDescription>> {
  return require('./skill-descriptions.json')
}
