/** In the order of the game's own menus. */
export const WEAPON_TYPES = [
  'great-sword',
  'long-sword',
  'sword-shield',
  'dual-blades',
  'hammer',
  'hunting-horn',
  'lance',
  'gunlance',
  'switch-axe',
  'charge-blade',
  'insect-glaive',
  'light-bowgun',
  'heavy-bowgun',
  'bow',
] as const
export type WeaponType = (typeof WEAPON_TYPES)[number]

export const ARMOR_PARTS = ['head', 'chest', 'arms', 'waist', 'legs'] as const
export type ArmorPart = (typeof ARMOR_PARTS)[number]

export const ELEMENTS = ['fire', 'water', 'thunder', 'ice', 'dragon'] as const
export type Element = (typeof ELEMENTS)[number]

export const STATUSES = ['poison', 'paralysis', 'sleep', 'blast'] as const
export type Status = (typeof STATUSES)[number]

/** What a weapon deals besides raw damage. */
export const WEAPON_ELEMENTS = [...ELEMENTS, ...STATUSES] as const
export type WeaponElement = Element | Status

export const DAMAGE_TYPES = ['sever', 'blunt', 'shot'] as const
export type DamageType = (typeof DAMAGE_TYPES)[number]

/** From dullest to sharpest. */
export const SHARPNESS_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'white',
  'purple',
] as const
export type SharpnessColor = (typeof SHARPNESS_COLORS)[number]

export const RANKS = ['low', 'high'] as const
export type Rank = (typeof RANKS)[number]

export const SOCKET_TYPES = ['weapon', 'armor'] as const
export type SocketType = (typeof SOCKET_TYPES)[number]

export const SKILL_KINDS = ['weapon', 'armor', 'set', 'group'] as const
export type SkillKind = (typeof SKILL_KINDS)[number]

export const SKILL_CATEGORIES = [
  'attack',
  'affinity',
  'element',
  'sharpness',
  'ranged',
  'offense',
  'defense',
  'health',
  'stamina',
  'item',
  'gathering',
  'utility',
  'set',
  'group',
] as const
export type SkillCategory = (typeof SKILL_CATEGORIES)[number]

export const SPECIES = [
  'amphibian',
  'bird-wyvern',
  'brute-wyvern',
  'cephalopod',
  'construct',
  'demi-elder',
  'elder-dragon',
  'fanged-beast',
  'flying-wyvern',
  'herbivore',
  'leviathan',
  'machine',
  'neopteron',
  'temnoceran',
  'wingdrake',
] as const
export type Species = (typeof SPECIES)[number]

export const LOCALE_IDS = [
  'windward-plains',
  'scarlet-forest',
  'oilwell-basin',
  'iceshard-cliffs',
  'ruins-of-wyveria',
  'wounded-hollow',
  'rimechain-peak',
  'dragontorch-shrine',
  'forgotten-machineworks',
] as const
export type LocaleId = (typeof LOCALE_IDS)[number]

export const MONSTER_VARIANTS = [
  'normal',
  'frenzied',
  'tempered',
  'arch-tempered',
  'savage',
] as const
export type MonsterVariant = (typeof MONSTER_VARIANTS)[number]

export const MONSTER_EFFECTS = ['stun', 'exhaust', 'flash', 'sonic'] as const
export type MonsterEffect = (typeof MONSTER_EFFECTS)[number]

export const REWARD_SOURCES = [
  'target',
  'carve',
  'severed-carve',
  'broken-part',
  'broken-fragment',
  'wound',
  'tempered-wound',
  'rotten-carve',
  'rotten-severed-carve',
  'crystallized-carve',
] as const
export type RewardSource = (typeof REWARD_SOURCES)[number]

export const QUEST_KINDS = ['assignment', 'optional', 'event', 'arena', 'challenge'] as const
export type QuestKind = (typeof QUEST_KINDS)[number]

export const QUEST_GOALS = ['hunt', 'slay', 'capture', 'repel', 'slay-small', 'deliver'] as const
export type QuestGoal = (typeof QUEST_GOALS)[number]

export const GOGMA_FOCUSES = ['attack', 'affinity', 'element'] as const
export type GogmaFocus = (typeof GOGMA_FOCUSES)[number]

export const REINFORCEMENT_KINDS = ['attack', 'affinity', 'element', 'sharpness', 'ammo'] as const
export type ReinforcementKind = (typeof REINFORCEMENT_KINDS)[number]

export const REINFORCEMENT_LEVELS = ['I', 'II', 'III', 'EX'] as const
export type ReinforcementLevel = (typeof REINFORCEMENT_LEVELS)[number]

export const ICON_COLORS = [
  'white',
  'gray',
  'ivory',
  'brown',
  'red',
  'vermilion',
  'orange',
  'yellow',
  'lemon',
  'green',
  'moss-green',
  'sage-green',
  'emerald',
  'sky',
  'blue',
  'ultramarine',
  'blue-purple',
  'purple',
  'dark-purple',
  'pink',
  'rose',
] as const
export type IconColor = (typeof ICON_COLORS)[number]

export const MATERIAL_ICONS = [
  'armor-sphere',
  'bone',
  'bug',
  'certificate',
  'claw',
  'coin',
  'crystal',
  'extract',
  'gem',
  'hide',
  'honey',
  'medulla',
  'mystery-artian',
  'mystery-material',
  'ore',
  'plant',
  'plate',
  'powder',
  'question',
  'scale',
  'shell',
  'skull',
  'tail',
  'unknown',
  'wing',
] as const
export type MaterialIcon = (typeof MATERIAL_ICONS)[number]

/** In the order that equally good search results are listed. */
export const CATALOG_KINDS = [
  'monster',
  'skill',
  'small-monster',
  'armor-set',
  'weapon',
  'decoration',
  'talisman',
  'armor',
  'material',
  'quest',
] as const
export type CatalogKind = (typeof CATALOG_KINDS)[number]
