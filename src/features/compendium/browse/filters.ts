import { MAX_SOCKET_SIZE } from '../../../../core/builds/types'
import {
  ARMOR_PART_LABELS,
  ELEMENT_LABELS,
  ELEMENTS,
  getMonster,
  listMonsters,
  listSkills,
  LOCALE_LABELS,
  QUEST_KIND_LABELS,
  RANK_LABELS,
  SKILL_CATEGORY_LABELS,
  SKILL_KIND_LABELS,
  SPECIES_LABELS,
  WEAPON_TYPE_LABELS,
  type CatalogEntry,
  type CatalogRecord,
  type Weapon,
} from '../../../../core/catalog'

export interface FilterOption {
  value: string
  label: string
}

interface Filter {
  label: string
  listOptions: () => FilterOption[]
  matches: (entry: CatalogEntry, value: string) => boolean
}

const MAX_RARITY = 8
const MAX_STARS = 10

/** Other elemental ammo is named after its element. */
const ELEMENT_BY_AMMO_NAME: Record<string, string> = { Flaming: 'fire', Freeze: 'ice' }

function listLabeled(labels: Record<string, string>): FilterOption[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }))
}

function listNamed(records: readonly CatalogRecord[]): FilterOption[] {
  return records.map(({ id, name }) => ({ value: id, label: name }))
}

/** From `maxValue` down to 1, since most hunters look for endgame gear. */
function listDescending(maxValue: number, formatLabel: (value: number) => string): FilterOption[] {
  return Array.from({ length: maxValue }, (_, index) => ({
    value: String(maxValue - index),
    label: formatLabel(maxValue - index),
  }))
}

/** A bowgun has no element of its own, so its ammo stands for it. */
function listWeaponElements({ element, traits }: Weapon): string[] {
  return (
    traits.ammo?.map(({ name }) => ELEMENT_BY_AMMO_NAME[name] ?? name.toLowerCase()) ?? [
      element?.kind ?? 'none',
    ]
  )
}

export function listEntrySkillIds({ kind, record }: CatalogEntry): string[] {
  const skillIds = 'skills' in record ? record.skills.map(({ skillId }) => skillId) : []
  return kind === 'armor' ? [...skillIds, ...record.bonusIds] : skillIds
}

export const FILTERS = {
  weaponType: {
    label: 'Type',
    listOptions: () => listLabeled(WEAPON_TYPE_LABELS),
    matches: ({ kind, record }, value) => kind === 'weapon' && record.type === value,
  },
  element: {
    label: 'Element',
    listOptions: () => listLabeled({ ...ELEMENT_LABELS, none: 'No element' }),
    matches: ({ kind, record }, value) =>
      kind === 'weapon' && listWeaponElements(record).includes(value),
  },
  strongAgainst: {
    label: 'Strong against',
    listOptions: () => listNamed(listMonsters()),
    matches: ({ kind, record }, value) =>
      kind === 'weapon' &&
      getMonster(value).weakElements.some((element) =>
        listWeaponElements(record).includes(element),
      ),
  },
  part: {
    label: 'Piece',
    listOptions: () => listLabeled(ARMOR_PART_LABELS),
    matches: ({ kind, record }, value) => kind === 'armor' && record.part === value,
  },
  skill: {
    label: 'Skill',
    listOptions: () => listNamed(listSkills()),
    matches: (entry, value) => listEntrySkillIds(entry).includes(value),
  },
  socket: {
    label: 'Slot',
    listOptions: () => listDescending(MAX_SOCKET_SIZE, (size) => `Fits size ${size}`),
    matches: ({ record }, value) =>
      'sockets' in record && record.sockets.some((size) => size >= Number(value)),
  },
  socketType: {
    label: 'Goes in',
    listOptions: () => listLabeled({ weapon: 'Weapon slots', armor: 'Armor slots' }),
    matches: ({ kind, record }, value) => kind === 'decoration' && record.socketType === value,
  },
  size: {
    label: 'Size',
    listOptions: () => listDescending(MAX_SOCKET_SIZE, (size) => `Size ${size}`),
    matches: ({ kind, record }, value) => kind === 'decoration' && record.size === Number(value),
  },
  rank: {
    label: 'Rank',
    listOptions: () => listLabeled(RANK_LABELS),
    matches: ({ record }, value) => 'rank' in record && record.rank === value,
  },
  rarity: {
    label: 'Rarity',
    listOptions: () => listDescending(MAX_RARITY, (rarity) => `Rarity ${rarity}`),
    matches: ({ record }, value) => 'rarity' in record && record.rarity === Number(value),
  },
  skillKind: {
    label: 'Kind',
    listOptions: () => listLabeled(SKILL_KIND_LABELS),
    matches: ({ kind, record }, value) => kind === 'skill' && record.kind === value,
  },
  skillCategory: {
    label: 'Effect',
    listOptions: () =>
      listLabeled(SKILL_CATEGORY_LABELS).filter(({ value }) => !(value in SKILL_KIND_LABELS)),
    matches: ({ kind, record }, value) => kind === 'skill' && record.category === value,
  },
  weakness: {
    label: 'Weak to',
    listOptions: () => ELEMENTS.map((value) => ({ value, label: ELEMENT_LABELS[value] })),
    matches: ({ kind, record }, value) =>
      kind === 'monster' && record.weakElements.some((element) => element === value),
  },
  species: {
    label: 'Species',
    listOptions: () => listLabeled(SPECIES_LABELS),
    matches: ({ record }, value) => 'species' in record && record.species === value,
  },
  locale: {
    label: 'Locale',
    listOptions: () => listLabeled(LOCALE_LABELS),
    matches: ({ kind, record }, value) =>
      kind === 'quest'
        ? record.localeId === value
        : 'localeIds' in record && record.localeIds.some((id) => id === value),
  },
  stars: {
    label: 'Stars',
    listOptions: () => listDescending(MAX_STARS, (stars) => `${stars}★`),
    matches: ({ kind, record }, value) => kind === 'quest' && record.stars === Number(value),
  },
  target: {
    label: 'Target',
    listOptions: () => listNamed(listMonsters()),
    matches: ({ kind, record }, value) =>
      kind === 'quest' && record.targets.some(({ monsterId }) => monsterId === value),
  },
  questKind: {
    label: 'Kind',
    listOptions: () => listLabeled(QUEST_KIND_LABELS),
    matches: ({ kind, record }, value) => kind === 'quest' && record.kind === value,
  },
} satisfies Record<string, Filter>

export type FilterKey = keyof typeof FILTERS
