import type {
  ArmorPart,
  DamageType,
  GogmaFocus,
  LocaleId,
  MonsterEffect,
  MonsterVariant,
  QuestGoal,
  QuestKind,
  Rank,
  RewardSource,
  SkillCategory,
  SkillKind,
  Species,
  WeaponElement,
  WeaponType,
} from './enums'

export const WEAPON_TYPE_LABELS: Record<WeaponType, string> = {
  'great-sword': 'Great Sword',
  'long-sword': 'Long Sword',
  'sword-shield': 'Sword & Shield',
  'dual-blades': 'Dual Blades',
  hammer: 'Hammer',
  'hunting-horn': 'Hunting Horn',
  lance: 'Lance',
  gunlance: 'Gunlance',
  'switch-axe': 'Switch Axe',
  'charge-blade': 'Charge Blade',
  'insect-glaive': 'Insect Glaive',
  'light-bowgun': 'Light Bowgun',
  'heavy-bowgun': 'Heavy Bowgun',
  bow: 'Bow',
}

export const ARMOR_PART_LABELS: Record<ArmorPart, string> = {
  head: 'Head',
  chest: 'Chest',
  arms: 'Arms',
  waist: 'Waist',
  legs: 'Legs',
}

export const ELEMENT_LABELS: Record<WeaponElement, string> = {
  fire: 'Fire',
  water: 'Water',
  thunder: 'Thunder',
  ice: 'Ice',
  dragon: 'Dragon',
  poison: 'Poison',
  paralysis: 'Paralysis',
  sleep: 'Sleep',
  blast: 'Blast',
}

export const DAMAGE_TYPE_LABELS: Record<DamageType, string> = {
  sever: 'Sever',
  blunt: 'Blunt',
  shot: 'Shot',
}

export const RANK_LABELS: Record<Rank, string> = { low: 'Low rank', high: 'High rank' }

export const SKILL_KIND_LABELS: Record<SkillKind, string> = {
  weapon: 'Weapon skill',
  armor: 'Armor skill',
  set: 'Set bonus',
  group: 'Group skill',
}

export const SKILL_CATEGORY_LABELS: Record<SkillCategory, string> = {
  attack: 'Attack',
  affinity: 'Affinity',
  element: 'Element',
  sharpness: 'Sharpness',
  ranged: 'Ranged',
  offense: 'Offense',
  defense: 'Defense',
  health: 'Health',
  stamina: 'Stamina',
  item: 'Items',
  gathering: 'Gathering',
  utility: 'Utility',
  set: 'Set bonus',
  group: 'Group skill',
}

export const SPECIES_LABELS: Record<Species, string> = {
  amphibian: 'Amphibian',
  'bird-wyvern': 'Bird wyvern',
  'brute-wyvern': 'Brute wyvern',
  cephalopod: 'Cephalopod',
  construct: 'Construct',
  'demi-elder': 'Demi elder',
  'elder-dragon': 'Elder dragon',
  'fanged-beast': 'Fanged beast',
  'flying-wyvern': 'Flying wyvern',
  herbivore: 'Herbivore',
  leviathan: 'Leviathan',
  machine: 'Machine',
  neopteron: 'Neopteron',
  temnoceran: 'Temnoceran',
  wingdrake: 'Wingdrake',
}

export const LOCALE_LABELS: Record<LocaleId, string> = {
  'windward-plains': 'Windward Plains',
  'scarlet-forest': 'Scarlet Forest',
  'oilwell-basin': 'Oilwell Basin',
  'iceshard-cliffs': 'Iceshard Cliffs',
  'ruins-of-wyveria': 'Ruins of Wyveria',
  'wounded-hollow': 'Wounded Hollow',
  'rimechain-peak': 'Rimechain Peak',
  'dragontorch-shrine': 'Dragontorch Shrine',
  'forgotten-machineworks': 'Forgotten Machineworks',
}

export const MONSTER_VARIANT_LABELS: Record<MonsterVariant, string> = {
  normal: 'Normal',
  frenzied: 'Frenzied',
  tempered: 'Tempered',
  'arch-tempered': 'Arch-tempered',
  savage: 'Savage',
}

export const MONSTER_EFFECT_LABELS: Record<MonsterEffect, string> = {
  stun: 'Stun',
  exhaust: 'Exhaust',
  flash: 'Flash',
  sonic: 'Sonic',
}

export const REWARD_SOURCE_LABELS: Record<RewardSource, string> = {
  target: 'Target rewards',
  carve: 'Carves',
  'severed-carve': 'Severed part carves',
  'broken-part': 'Broken part',
  'broken-fragment': 'Broken fragments',
  wound: 'Destroyed wounds',
  'tempered-wound': 'Destroyed tempered wounds',
  'rotten-carve': 'Rotten carves',
  'rotten-severed-carve': 'Rotten severed part carves',
  'crystallized-carve': 'Crystallized carves',
}

export const QUEST_KIND_LABELS: Record<QuestKind, string> = {
  assignment: 'Assignment',
  optional: 'Optional',
  event: 'Event',
  arena: 'Arena',
  challenge: 'Challenge',
}

export const QUEST_GOAL_LABELS: Record<QuestGoal, string> = {
  hunt: 'Hunt',
  slay: 'Slay',
  capture: 'Capture',
  repel: 'Repel',
  'slay-small': 'Slay small monsters',
  deliver: 'Deliver',
}

export const GOGMA_FOCUS_LABELS: Record<GogmaFocus, string> = {
  attack: 'Attack focus',
  affinity: 'Affinity focus',
  element: 'Element focus',
}
